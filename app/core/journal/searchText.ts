import { getRecordKind, type TableName } from "@/contract/records";

const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Letters that Unicode does not decompose into a base letter and a mark.
const LETTER_FOLDINGS: Record<string, string> = {
	ø: "o",
	ł: "l",
	đ: "d",
	ı: "i",
	ß: "ss",
	æ: "ae",
	œ: "oe",
	"’": "'",
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDINGS).join("")}]`, "g");

/**
 * The body of a character class, for a regular expression or GLOB: digits and the letters of Latin, Greek, Cyrillic
 * and Armenian. Other scripts, many of which join words or their prefixes, match at any position.
 */
export const WORD_CHARACTERS = "0-9a-z\u00df-\u0586\u1e00-\u1eff";
const WORD_CHARACTER = new RegExp(`[${WORD_CHARACTERS}]`);

/** Removes case and accents. */
export function normalizeSearchText(text: string): string {
	return text
		.toLowerCase()
		.normalize("NFD")
		.replace(COMBINING_MARKS, "")
		.replace(FOLDED_LETTERS, (letter) => LETTER_FOLDINGS[letter] ?? letter);
}

/** One text for each searchable field. */
export function listSearchableTexts(table: TableName, fields: Record<string, unknown>): string[] {
	return getRecordKind(table)
		.searchableFields.map((name) => [fields[name] ?? []].flat().join(", "))
		.filter(Boolean);
}

export function buildSearchText(table: TableName, fields: Record<string, unknown>): string {
	return normalizeSearchText(listSearchableTexts(table, fields).join(" "));
}

export function splitSearchTerms(query: string): string[] {
	return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

export function needsWordStart(term: string): boolean {
	return WORD_CHARACTER.test(term.charAt(0));
}

/** The index of the first match of `term` in the normalized `text`, or -1. */
export function findTermIndex(text: string, term: string): number {
	let index = text.indexOf(term);
	while (needsWordStart(term) && WORD_CHARACTER.test(text.charAt(index - 1))) {
		index = text.indexOf(term, index + 1);
	}
	return index;
}
