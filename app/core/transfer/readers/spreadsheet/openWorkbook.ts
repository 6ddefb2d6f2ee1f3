import { greatest, range, sort } from "d3-array";

import { readWorkbook } from "../../files/workbook/readWorkbook";
import type { ZipEntryFile } from "../../files/readZip";
import type { ImportSource } from "../../ImportSource";
import type { LogField } from "../../log/logColumns";
import type { ProgressTracker } from "../../ProgressTracker";
import { buildTableRow, hasValues, locateHeader, type TableRow } from "./buildTable";
import { listKnownFields } from "./guessColumns";
import { mergeSheets } from "./mergeSheets";
import { openSpreadsheet } from "./openSpreadsheet";
import { readSheet, type Sheet } from "./readSheet";

interface Worksheet {
	name: string;
	rows: TableRow[];
	/** Those that its header names. */
	fields: LogField[];
}

/** Lists the sheets that have values, with every row as long as the sheet's longest. */
async function listWorksheets(fileName: string, parts: ZipEntryFile[], progress: ProgressTracker) {
	const worksheets: Worksheet[] = [];
	for (const { name, cellsByRowNumber, columnCount } of await readWorkbook(fileName, parts, progress)) {
		const columnIndexes = range(columnCount);
		const rows: TableRow[] = [];
		await progress.processItems("Reading rows", [...cellsByRowNumber], ([rowNumber, cells]) => {
			const paddedCells = columnIndexes.map((index) => cells[index] ?? "");
			const row = buildTableRow(paddedCells, rowNumber);
			if (hasValues(row)) rows.push(row);
		});
		const headerRow = rows[locateHeader(rows)?.rowIndex ?? 0];
		if (headerRow) worksheets.push({ name, rows, fields: listKnownFields(headerRow.cells) });
	}
	return worksheets;
}

function countRecipeFields({ fields }: Worksheet): number {
	return fields.filter((field) => ["dose", "yield", "grind"].includes(field)).length;
}

/**
 * Selects the longest sheet whose header names most of a recipe, and each other that has a yield or a ratio.
 * Beside a dated log, a sheet without dates is taken for a summary.
 */
function selectLogSheets(sheets: Worksheet[]): Worksheet[] {
	const mainSheet = greatest(
		sort(sheets, ({ rows }) => -rows.length),
		countRecipeFields,
	);
	const recipeSheets = sheets.filter(
		(sheet) => sheet === mainSheet || sheet.fields.includes("yield") || sheet.fields.includes("ratio"),
	);
	const isDated = (sheet: Worksheet | undefined) => sheet?.fields.includes("date");
	return isDated(mainSheet) ? recipeSheets.filter(isDated) : recipeSheets;
}

async function readSheets(worksheets: Worksheet[], progress: ProgressTracker): Promise<Sheet> {
	if (worksheets.length <= 1) return readSheet(worksheets[0]?.rows ?? [], progress);
	const sheets = [];
	for (const { name, rows } of worksheets) sheets.push({ ...(await readSheet(rows, progress)), name });
	return mergeSheets(sheets, progress);
}

function formatNames(sheets: Worksheet[]): string {
	return sheets.map(({ name }) => `“${name}”`).join(", ");
}

export async function openWorkbook(
	fileName: string,
	parts: ZipEntryFile[],
	today: string,
	progress: ProgressTracker,
): Promise<ImportSource> {
	const sheets = await listWorksheets(fileName, parts, progress);
	const logSheets = selectLogSheets(sheets);
	const otherSheets = sheets.filter((sheet) => !logSheets.includes(sheet));
	const source = await openSpreadsheet(await readSheets(logSheets, progress), today, progress);
	if (otherSheets.length === 0) return source;
	const importedText =
		logSheets.length === 1 ? `sheet ${formatNames(logSheets)} is` : `sheets ${formatNames(logSheets)} are`;
	return {
		...source,
		readRecords(batch, readProgress) {
			batch.notices.push(
				`Only the ${importedText} imported. To import another (${formatNames(otherSheets)}), save it as a file of its own.`,
			);
			return source.readRecords(batch, readProgress);
		},
	};
}
