import Papa from "papaparse";

import type { ExportFile } from "../documents.gateway";

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = "\uFEFF";

// Text that a spreadsheet would run as a formula or turn into a date, such as the grind "1/2".
// Leading apostrophes are part of the pattern so that escaping is reversible.
const NEEDS_ESCAPE = /^'*(?:[=+\-@\t\r]|\d{1,2}[-/]\d{1,2}$)/;

export type CsvCell = string | number | null;

function appendText(file: ExportFile, text: string): void {
	file.appendBytes(new TextEncoder().encode(text));
}

export function appendCsvRows(file: ExportFile, rows: CsvCell[][]): void {
	if (rows.length > 0) appendText(file, `${Papa.unparse(rows, { escapeFormulae: NEEDS_ESCAPE })}\r\n`);
}

export function appendCsvHeader(file: ExportFile, headers: string[]): void {
	appendText(file, BYTE_ORDER_MARK);
	appendCsvRows(file, [headers]);
}

/** Removes the apostrophe that `appendCsvRows` puts before a formula-like cell. */
export function unescapeCell(cell: string): string {
	return cell.startsWith("'") && NEEDS_ESCAPE.test(cell) ? cell.slice(1) : cell;
}

const LIST_ITEM = /\s*"((?:[^"]|"")*)"\s*(?=[,;]|$)|[^,;]+/g;

/** Joins `items` into one cell. An item that contains a separator or a quote is quoted. */
export function formatListCell(items: string[]): string {
	return items.map((item) => (/[",;]/.test(item) ? `"${item.replaceAll('"', '""')}"` : item)).join(", ");
}

export function parseListCell(cell: string): string[] {
	if (cell === "") return [];
	const items = Array.from(
		cell.matchAll(LIST_ITEM),
		([item, quotedItem]) => quotedItem?.replaceAll('""', '"') ?? item,
	);
	return items.map((item) => item.trim()).filter(Boolean);
}
