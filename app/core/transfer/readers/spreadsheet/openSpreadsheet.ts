import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { idSchema } from "@/contract/primitives";

import { formatCount } from "../../counts";
import { createIdDisambiguator, deriveId } from "../../derivedIds";
import { DEFAULT_IMPORT_OPTIONS, type ImportSource } from "../../import.model";
import { readDate } from "../../log/dateCells";
import { isMissingValue, type LogRow } from "../../log/log.model";
import { findMappedColumn } from "../../log/logColumns";
import { parseSmallNumber } from "../../log/numberCells";
import { readLog } from "../../log/readLog";
import type { ProgressTracker } from "../../ProgressTracker";
import { guessColumns, matchOwnColumns, normalizeHeader } from "./guessColumns";
import { formatColumnName, parseTable, type Table } from "./parseTable";

const SAMPLE_SIZE = 50;
const MAX_METHOD_COUNT = 50;
const METHOD_HEADER = /^(brew |brewing )?method$|^brewer$/;
const SUMMARY_LABEL = /^(?:(?:grand |sub)?totals?|sum|averages?|avg|mean|median):?$/i;

function assertIsShotLog({ headerCells, rows }: Table): void {
	const headers = headerCells.map(normalizeHeader);
	if (headers.includes("information type") && headers.includes("elapsed")) {
		throw new RuleViolationError(
			"This file is one shot's pressure curve, not a log of shots. In Visualizer, download the shot as JSON instead.",
		);
	}
	if (rows.length === 0) throw new RuleViolationError("This file has a header but no shots.");
}

/** Returns -1 when there is none, or when it has too many distinct values for the user to tick. */
function findMethodColumn({ headerCells, rows }: Table): number {
	const columnIndex = headerCells.findIndex((header) => METHOD_HEADER.test(normalizeHeader(header)));
	const methodNames = new Set(rows.map((row) => row.cells[columnIndex]?.toLowerCase()));
	return methodNames.size <= MAX_METHOD_COUNT ? columnIndex : -1;
}

function findRejectionReason(cells: string[], headerCells: string[]): string | undefined {
	// A spreadsheet pads the header to its longest row, so a value under that padding is an extra cell too.
	const hasExtraCells =
		cells.length > headerCells.length || cells.findLastIndex(Boolean) > headerCells.findLastIndex(Boolean);
	if (hasExtraCells) return "It has more cells than the header, so its values may be in the wrong columns";
	return SUMMARY_LABEL.test(cells.find(Boolean) ?? "") ? "It's a summary, not a shot" : undefined;
}

/** Spells a value the same way however a spreadsheet saved it: "18,0" as "18", "9.2.2024" as "2024-02-09". */
function canonicalizeCell(cell: string): string {
	const number = parseSmallNumber(cell);
	if (number !== null) return String(number);
	const reading = readDate(cell, "dayFirst");
	return reading ? `${reading.date} ${reading.time ?? ""}` : cell.toLowerCase();
}

/** Depends only on the row's own values: not on its position, the column order or the user's options. */
function deriveRowId(cells: string[], columnKeys: string[]): string {
	const values = cells.flatMap((cell, index) =>
		cell === "" ? [] : `${columnKeys[index]}=${canonicalizeCell(cell)}`,
	);
	return deriveId("row", ...values.sort());
}

function sampleColumns(rows: LogRow[], columnCount: number): string[][] {
	const samples = Array.from({ length: columnCount }, (): string[] => []);
	for (const { cells } of rows.filter((row) => row.rejectionReason === undefined)) {
		samples.forEach((values, index) => {
			const cell = cells[index];
			if (cell && values.length < SAMPLE_SIZE && !isMissingValue(cell)) values.push(cell);
		});
	}
	return samples;
}

/** `today` is the calendar date that is proposed for a log without a date column. */
export async function openSpreadsheet(
	text: string,
	today: string,
	progress: ProgressTracker,
): Promise<ImportSource> {
	const table = await parseTable(text, progress);
	assertIsShotLog(table);
	const headers = table.headerCells.map((cell, index) => cell || formatColumnName(index));
	const columnKeys = headers.map((header) => header.toLowerCase());
	const ownColumns = matchOwnColumns(headers);
	const methodIndex = findMethodColumn(table);

	const disambiguateId = createIdDisambiguator();
	const rows: LogRow[] = [];
	await progress.processItems("Identifying rows", table.rows, ({ rowNumber, cells }) => {
		const exportedId = ownColumns && idSchema.safeParse(cells[ownColumns.shotId ?? -1]).data;
		const methodName = cells[methodIndex];
		rows.push({
			label: `Row ${rowNumber}`,
			cells,
			shotId: disambiguateId(exportedId ?? deriveRowId(cells, columnKeys)),
			rejectionReason: findRejectionReason(cells, table.headerCells),
			method: methodName ? { id: `method/${methodName.toLowerCase()}`, name: methodName } : undefined,
		});
	});

	const samples = sampleColumns(rows, headers.length);
	const columns = ownColumns ?? guessColumns(headers, samples);
	const fallbacks = { ...DEFAULT_IMPORT_OPTIONS.fallbacks, date: columns.date === undefined ? today : "" };
	const { titleRowCount } = table;
	return {
		format: "spreadsheet",
		headers,
		columnExamples: samples.map((values) => values[0] ?? ""),
		defaultOptions: { ...DEFAULT_IMPORT_OPTIONS, columns, fallbacks },
		async readRecords(batch, readProgress) {
			await readLog({ rows, isVerbatim: ownColumns !== null }, batch, readProgress);
			const unusedHeaders = headers.filter(
				(_, index) =>
					index !== methodIndex && samples[index]?.length && !findMappedColumn(batch.options.columns, index),
			);
			if (unusedHeaders.length > 0)
				batch.notices.push(`Columns that aren't imported: ${unusedHeaders.join(", ")}.`);
			if (titleRowCount > 0) {
				batch.notices.push(
					`${formatCount(titleRowCount, "row above the table is", "rows above the table are")} skipped.`,
				);
			}
		},
	};
}
