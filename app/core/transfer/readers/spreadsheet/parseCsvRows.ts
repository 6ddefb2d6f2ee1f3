import { greatest } from "d3-array";
import Papa from "papaparse";

import { RuleViolationError } from "@/app/core/errors/RuleViolationError";

import { assertWithinLimit } from "../../importLimits";
import type { ProgressTracker } from "../../ProgressTracker";
import { buildTableRow, hasValues, HEADER_SEARCH_ROW_COUNT, locateHeader, type TableRow } from "./buildTable";

const DELIMITERS = [",", ";", "\t", "|"];
// Excel reads a first line such as "sep=;" as the file's delimiter, and does not count it as a row.
const DELIMITER_LINE = /^"?sep=(.)"?\1*\n/i;
// TSV files are often written without quoting, so two ditto marks (") parse as one cell that spans their rows.
const MERGED_TSV_ROWS = /^\t.*\n|^\n.*\t/;
const HEADER_SEARCH_LENGTH = 64 * 1024;
const CHUNK_LENGTH = 256 * 1024;

class UnclosedQuoteError extends RuleViolationError {
	constructor(rowNumber: number) {
		super(
			`Row ${rowNumber} has a quotation mark (") that isn’t closed at the end of its cell. Fix it and choose the file again.`,
		);
	}
}

/** Finds the delimiter under which a header names the most fields. Papa Parse's own guess fails on a title. */
function findDelimiter(text: string): string | undefined {
	const candidates = DELIMITERS.flatMap((delimiter) => {
		const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {
			delimiter,
			skipEmptyLines: "greedy",
		});
		const header = locateHeader(data.map((cells) => ({ cells })));
		return header ? { ...header, delimiter } : [];
	});
	return greatest(candidates, ({ fieldCount }) => fieldCount)?.delimiter;
}

/** Without `delimiter`, Papa Parse guesses it. */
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
			const row = buildTableRow(rawCells, rowNumber);
			if (hasValues(row)) rows.push(row);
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

/** Returns the non-empty rows of a CSV or TSV file. */
export function parseCsvRows(fileText: string, progress: ProgressTracker): Promise<TableRow[]> {
	const fullText = fileText.replace(/\r\n?/g, "\n");
	const [delimiterLine = "", statedDelimiter] = DELIMITER_LINE.exec(fullText) ?? [];
	const text = fullText.slice(delimiterLine.length);
	return parseRows(text, statedDelimiter ?? findDelimiter(text), progress);
}
