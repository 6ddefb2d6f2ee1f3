import Papa from "papaparse";

import { RuleViolationError } from "@/app/core/errors/RuleViolationError";

import { unescapeCell } from "../../files/csvText";
import { SAVE_AS_CSV_ADVICE } from "../../files/sourceFile";
import { assertWithinLimit, IMPORT_LIMITS } from "../../importLimits";
import { parseSmallNumber } from "../../log/numberCells";
import type { ProgressTracker } from "../../ProgressTracker";
import { countKnownHeaders } from "./guessColumns";

const DELIMITERS = [",", ";", "\t", "|"];
// Excel reads a first line such as "sep=;" as the file's delimiter, and does not count it as a row.
const DELIMITER_LINE = /^"?sep=(.)"?\1*\n/i;
// TSV files are often written without quoting, so two ditto marks (") parse as one cell that spans their rows.
const MERGED_TSV_ROWS = /^\t.*\n|^\n.*\t/;
const HEADER_SEARCH_LENGTH = 64 * 1024;
const HEADER_SEARCH_ROW_COUNT = 30;
const CHUNK_LENGTH = 256 * 1024;

interface TableRow {
	/** As a spreadsheet numbers it: from 1, counting empty rows. */
	rowNumber: number;
	cells: string[];
}

export interface Table {
	/** Generated names when the first row is already data. */
	headerCells: string[];
	rows: TableRow[];
	/** The non-empty rows above the header. */
	titleRowCount: number;
}

class UnclosedQuoteError extends RuleViolationError {
	constructor(rowNumber: number) {
		super(
			`Row ${rowNumber} has a quotation mark (") that isn’t closed at the end of its cell. Fix it and choose the file again.`,
		);
	}
}

export function formatColumnName(columnIndex: number): string {
	return `Column ${columnIndex + 1}`;
}

function countNumbers(cells: string[]): number {
	return cells.filter((cell) => parseSmallNumber(cell.trim(), "g") !== null).length;
}

/** Finds the delimiter and the non-empty row that name the most fields. Papa Parse's own guess fails on a title. */
function locateHeader(text: string, delimiters: string[]): { delimiter: string; rowIndex: number } | null {
	let bestMatch = null;
	let bestFieldCount = 1;
	for (const delimiter of delimiters) {
		const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
			delimiter,
			skipEmptyLines: "greedy",
		});
		for (const [rowIndex, cells] of data.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
			const leadingCells = cells.slice(0, IMPORT_LIMITS.columnCount);
			const fieldCount = countKnownHeaders(leadingCells) - countNumbers(leadingCells);
			if (fieldCount <= bestFieldCount) continue;
			bestFieldCount = fieldCount;
			bestMatch = { delimiter, rowIndex };
		}
	}
	return bestMatch;
}

/** Returns the non-empty rows. Without `delimiter`, Papa Parse guesses it. */
function parseRows(
	text: string,
	delimiter: string | undefined,
	progress: ProgressTracker,
): Promise<TableRow[]> {
	const rows: TableRow[] = [];
	let rowNumber = 0;
	let scannedLength = 0;

	async function addChunk({ data, errors, meta }: Papa.ParseResult<string[]>) {
		// An unbalanced quote merges the rows after it into one cell, so none of them can be trusted.
		const quoteError = errors.find((error) => error.type === "Quotes" && (error.row ?? 0) < data.length);
		if (quoteError) throw new UnclosedQuoteError(rowNumber + (quoteError.row ?? 0) + 1);
		// Papa Parse scans an unfinished row again with each chunk, which is quadratic in the row's length.
		assertWithinLimit("rowLength", scannedLength - meta.cursor);
		scannedLength += CHUNK_LENGTH;
		for (const rawCells of data) {
			rowNumber += 1;
			assertWithinLimit("columnCount", rawCells.length);
			if (meta.delimiter === "\t" && rawCells.some((cell) => MERGED_TSV_ROWS.test(cell)))
				throw new UnclosedQuoteError(rowNumber);
			const cells = rawCells.map((cell) => unescapeCell(cell.trim()));
			if (cells.some(Boolean)) rows.push({ rowNumber, cells });
		}
		assertWithinLimit("rowCount", rows.length - HEADER_SEARCH_ROW_COUNT);
		await progress.reportProgress("Reading the file", meta.cursor / text.length);
	}

	return new Promise((resolve, reject) => {
		Papa.parse<string[]>(text, {
			delimiter,
			chunkSize: CHUNK_LENGTH,
			chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
				parser.pause();
				addChunk(result)
					.then(() => parser.resume())
					.catch(reject);
			},
			complete: () => resolve(rows),
		});
	});
}

export async function parseTable(fileText: string, progress: ProgressTracker): Promise<Table> {
	const fullText = fileText.replace(/\r\n?/g, "\n");
	const [delimiterLine = "", statedDelimiter] = DELIMITER_LINE.exec(fullText) ?? [];
	const text = fullText.slice(delimiterLine.length);
	const header = locateHeader(text, statedDelimiter ? [statedDelimiter] : DELIMITERS);
	const rows = await parseRows(text, header?.delimiter ?? statedDelimiter, progress);

	const firstIndex = header?.rowIndex ?? rows.findIndex((row) => row.cells.filter(Boolean).length > 1);
	const firstRow = rows[firstIndex];
	// NUL is valid UTF-8, so a binary or UTF-16 file can get this far.
	if (!firstRow || firstRow.cells.some((cell) => cell.includes("\0"))) {
		throw new RuleViolationError(`No table of shots was found in this file. ${SAVE_AS_CSV_ADVICE}`);
	}
	const hasHeader = header !== null || countNumbers(firstRow.cells) === 0;
	const dataRows = rows.slice(hasHeader ? firstIndex + 1 : firstIndex);
	assertWithinLimit("rowCount", dataRows.length);
	const headerCells = hasHeader ? firstRow.cells : firstRow.cells.map((_, index) => formatColumnName(index));
	return { headerCells, rows: dataRows, titleRowCount: firstIndex };
}
