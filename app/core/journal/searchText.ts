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

/** Removes case and accents. */
export function normalizeSearchText(text: string): string {
	return text
		.toLowerCase()
		.normalize("NFD")
		.replace(COMBINING_MARKS, "")
		.replace(FOLDED_LETTERS, (letter) => LETTER_FOLDINGS[letter] ?? letter);
}

export function buildSearchText(table: TableName, fields: Record<string, unknown>): string {
	const { searchableFields } = getRecordKind(table);
	return normalizeSearchText(searchableFields.flatMap((name) => fields[name] ?? []).join(" "));
}

export function splitSearchTerms(query: string): string[] {
	return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
