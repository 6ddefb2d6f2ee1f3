import { findTermIndex, normalizeSearchText, splitSearchTerms } from "@/app/core/journal/searchText";

const MAX_SUGGESTION_COUNT = 8;

/** Returns the `recentValues` that complete `text`, each in its latest spelling, or none once `text` is one of them. */
export function suggestValues(recentValues: string[], text: string): string[] {
	if (recentValues.includes(text.trim())) return [];
	const terms = splitSearchTerms(text);
	const valuesByKey = new Map<string, string>();
	for (const value of recentValues) {
		const key = normalizeSearchText(value);
		if (!valuesByKey.has(key) && terms.every((term) => findTermIndex(key, term) !== -1)) {
			valuesByKey.set(key, value);
		}
	}
	return [...valuesByKey.values()].slice(0, MAX_SUGGESTION_COUNT);
}
