import { normalizeSearchText } from "@/app/core/journal/searchText";

import { type ColumnMapping, LOG_COLUMNS, type LogField } from "../../log/logColumns";
import { COLUMN_RULES } from "./columnRules";

// Where several columns match a field, the shot's own measured value wins over a planned or related one.
const PREFERRED_HEADER = /\b(actual|measured|overall)\b/;
const SECONDARY_HEADER =
	/target|desired|planned|expected|recipe|recommended|goal|next|previous|soll|ziel|roaster|^cup weight/;

/** "Dose(g)", "dose_g" and "doseG" all become "dose g", and "Bag #" becomes "bag no". */
export function normalizeHeader(header: string): string {
	return normalizeSearchText(header.replace(/([a-z])([A-Z])/g, "$1 $2"))
		.replace("#", " no ")
		.replace(/[^a-z0-9%]+/g, " ")
		.trim();
}

/** Lists the distinct fields that `cells` name, each cell naming at most one. */
export function listKnownFields(cells: string[]): LogField[] {
	const fields = cells
		.map(normalizeHeader)
		.flatMap(
			(header) =>
				COLUMN_RULES.find((rule) => rule.patterns?.some((pattern) => pattern.test(header)))?.field ?? [],
		);
	return [...new Set(fields)];
}

/** Returns the mapping of a CSV that Pucknote wrote, or null for any other. */
export function matchOwnColumns(headers: string[]): ColumnMapping | null {
	const normalizedHeaders = headers.map(normalizeHeader);
	const mapping: ColumnMapping = {};
	for (const { field, header } of LOG_COLUMNS) {
		const columnIndex = normalizedHeaders.indexOf(normalizeHeader(header));
		if (columnIndex !== -1) mapping[field] = columnIndex;
	}
	return mapping.shotId === undefined ? null : mapping;
}

/** `samples` holds some non-empty values of each column. A column without any is never mapped. */
export function guessColumns(headers: string[], samples: string[][]): ColumnMapping {
	const columns = headers.map((header, index) => ({
		index,
		header: normalizeHeader(header),
		values: samples[index] ?? [],
	}));
	const mapping: ColumnMapping = {};
	for (const { field, patterns, exclusion, acceptsCell } of COLUMN_RULES) {
		if (mapping[field] !== undefined) continue;
		if (field === "ratio" && mapping.yield !== undefined) continue;
		const candidates = columns
			.filter(({ index, values }) => values.length > 0 && !Object.values(mapping).includes(index))
			.filter(({ header }) => !exclusion?.test(header))
			.filter(({ values }) => !acceptsCell || values.filter(acceptsCell).length * 2 >= values.length);
		const matches =
			patterns?.flatMap((pattern) => candidates.filter(({ header }) => pattern.test(header))) ?? candidates;
		const match =
			matches.find(({ header }) => PREFERRED_HEADER.test(header)) ??
			matches.find(({ header }) => !SECONDARY_HEADER.test(header)) ??
			matches[0];
		if (match) mapping[field] = match.index;
	}
	return mapping;
}
