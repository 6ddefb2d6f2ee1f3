import { range } from "d3-array";

import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { formatCount } from "@/contract/counts";

import { DEFAULT_IMPORT_OPTIONS } from "../../import.model";
import type { ImportSource } from "../../ImportSource";
import type { ImportBatch } from "../../ImportBatch";
import { isMissingValue, type Log, type LogRow } from "../../log/log.model";
import { type ColumnMapping, findMappedColumn, hasRequiredColumns } from "../../log/logColumns";
import { readLog } from "../../log/readLog";
import { applyRowFix } from "../../log/rowFixes";
import type { ProgressTracker } from "../../ProgressTracker";
import { createFillDown } from "./fillDown";
import { guessColumns, matchOwnColumns, normalizeHeader } from "./guessColumns";
import { createUnitAppender, parseHeaderRatingScale } from "./headerUnits";
import { sampleColumns, type Sheet } from "./readSheet";

const MAX_METHOD_COUNT = 50;
const METHOD_HEADER =
	/^((brew|brewing|bruh|zet|extraction|prep|preparation) ?)?(methode?|metodo)( (of|de|di) \w+)?$|^(brewer|preparation|zubereitung(sart)?|brew(ing)? (type|style|device))$/;
// Unlike "filter" or "French", which also describe a roast, these can only be methods.
const BREWER_NAME = /^(aero.?press|(hario )?v60|chemex|french press|moka pot|pour.?over)$/i;

/** Finds it by its header, or else by a brewer's name. Returns -1 when there is none, or when it has too many distinct values for the user to tick. */
async function findMethodColumn({ headers, rows }: Sheet, columns: ColumnMapping, progress: ProgressTracker) {
	const methodNamesByColumn = await progress.mapItems("Reading columns", range(headers.length), (index) => {
		const names = new Set<string>();
		const hasFewNames = rows.every(
			({ cells }) => names.add(cells[index]?.toLowerCase() ?? "").size <= MAX_METHOD_COUNT,
		);
		return hasFewNames ? [...names] : null;
	});
	const headerIndex = headers.findIndex((header) => METHOD_HEADER.test(normalizeHeader(header)));
	if (headerIndex !== -1) return methodNamesByColumn[headerIndex] ? headerIndex : -1;
	return methodNamesByColumn.findIndex(
		(names, index) => index !== columns.notes && names?.some((name) => BREWER_NAME.test(name)),
	);
}

/** True for a row with values only in columns that are not imported, such as a counter or a checkbox. */
function isTemplateRow({ cells, rejectionReason }: LogRow, columns: ColumnMapping): boolean {
	if (rejectionReason || !hasRequiredColumns(columns)) return false;
	return Object.values(columns).every((index) => !cells[index] || isMissingValue(cells[index]));
}

/** Makes each row self-contained, by copying into it the values and units that it takes from above. */
async function resolveLog(
	headers: string[],
	rows: Sheet["rows"],
	batch: ImportBatch,
	progress: ProgressTracker,
): Promise<Log> {
	let fillDown = createFillDown(batch);
	const appendUnits = createUnitAppender(headers, batch.options.columns);
	const resolvedRows: LogRow[] = [];
	await progress.processItems("Reading cells", rows, (originalRow) => {
		if (originalRow.isFirstInSheet) fillDown = createFillDown(batch);
		if (isTemplateRow(originalRow, batch.options.columns)) return;
		// Before the fill, so that the rows below repeat a corrected value.
		const row = applyRowFix(originalRow, batch.options);
		resolvedRows.push(row.rejectionReason ? row : { ...row, cells: appendUnits(fillDown(row.cells)) });
	});
	return { rows: resolvedRows, ratingScale: parseHeaderRatingScale(headers, batch.options.columns) };
}

/** `today` is the calendar date that is proposed for a log without a date column. */
export async function openSpreadsheet(
	sheet: Sheet,
	today: string,
	progress: ProgressTracker,
): Promise<ImportSource> {
	const { headers, rows, titleRowCount } = sheet;
	if (rows.length === 0) throw new RuleViolationError("This file has a header but no shots.");

	const samples = sampleColumns(rows, headers.length);
	const ownColumns = matchOwnColumns(headers);
	const columns = ownColumns ?? guessColumns(headers, samples);

	const methodIndex = ownColumns ? -1 : await findMethodColumn(sheet, columns, progress);
	for (const row of rows) {
		const name = row.cells[methodIndex];
		if (name) row.method = { id: `method/${name.toLowerCase()}`, name };
	}

	const fallbacks = { ...DEFAULT_IMPORT_OPTIONS.fallbacks, date: columns.date === undefined ? today : "" };
	return {
		format: "spreadsheet",
		headers,
		columnExamples: samples.map((values) => values[0] ?? ""),
		defaultOptions: { ...DEFAULT_IMPORT_OPTIONS, columns, fallbacks },
		async readRecords(batch, readProgress) {
			const log = ownColumns
				? { rows, isVerbatim: true, isAllEspresso: true }
				: await resolveLog(headers, rows, batch, readProgress);
			await readLog(log, batch, readProgress);
			const unusedHeaders = headers.filter(
				(_, index) =>
					index !== methodIndex && samples[index]?.length && !findMappedColumn(batch.options.columns, index),
			);
			if (unusedHeaders.length > 0)
				batch.notices.push(`Columns that aren’t imported: ${unusedHeaders.join(", ")}.`);
			if (titleRowCount > 0) {
				batch.notices.push(
					`${formatCount(titleRowCount, "row above the table is", "rows above the table are")} skipped.`,
				);
			}
		},
	};
}
