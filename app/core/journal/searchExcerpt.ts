import type { TableName } from "@/contract/records";

import { findTermIndex, listSearchableTexts, normalizeSearchText } from "./searchText";

const MAX_LEADING_LENGTH = 18;
const MAX_TRAILING_LENGTH = 80;

/** A search term as the user's text spells it, with the text around it. */
export interface SearchExcerpt {
	table: TableName;
	before: string;
	match: string;
	after: string;
}

export function formatExcerpt({ before, match, after }: SearchExcerpt): string {
	return before + match + after;
}

/** Maps an index in the normalized `text` to `text` itself, whose length normalization can change. */
function findOriginalIndex(text: string, normalizedIndex: number): number {
	let [low, high] = [0, text.length];
	while (low < high) {
		const middle = Math.ceil((low + high) / 2);
		if (normalizeSearchText(text.slice(0, middle)).length <= normalizedIndex) low = middle;
		else high = middle - 1;
	}
	return low;
}

/** Cuts at a space where there is one, and never inside a surrogate pair. */
function truncateStart(text: string): string {
	if (text.length <= MAX_LEADING_LENGTH) return text;
	return `…${text.slice(-MAX_LEADING_LENGTH).replace(/^\S* |^[\udc00-\udfff]/, "")}`;
}

function truncateEnd(text: string): string {
	if (text.length <= MAX_TRAILING_LENGTH) return text;
	return `${text.slice(0, MAX_TRAILING_LENGTH).replace(/ \S*$|[\ud800-\udbff]$/, "")}…`;
}

/** The first match of the first of `terms` that a searchable field of the record holds. */
export function findSearchExcerpt(
	table: TableName,
	fields: Record<string, unknown>,
	terms: string[],
): SearchExcerpt | undefined {
	const texts = listSearchableTexts(table, fields).map((text) => text.replace(/\s+/g, " "));
	for (const term of terms) {
		for (const text of texts) {
			const index = findTermIndex(normalizeSearchText(text), term);
			if (index === -1) continue;
			const start = findOriginalIndex(text, index);
			// A term can end inside a character that normalizes to several, such as a Hangul syllable.
			const end = Math.max(findOriginalIndex(text, index + term.length), start + 1);
			return {
				table,
				before: truncateStart(text.slice(0, start)),
				match: text.slice(start, end),
				after: truncateEnd(text.slice(end)),
			};
		}
	}
	return undefined;
}
