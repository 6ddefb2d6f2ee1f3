import { greatest } from "d3-array";

import { readWorkbook } from "../../files/readWorkbook";
import type { ZipEntryFile } from "../../files/readZip";
import type { ImportSource } from "../../ImportSource";
import type { ProgressTracker } from "../../ProgressTracker";
import { buildTableRow, hasValues, locateHeader, type TableRow } from "./buildTable";
import { listKnownFields } from "./guessColumns";
import { openSpreadsheet } from "./openSpreadsheet";

function countRecipeFields(rows: TableRow[]): number {
	const fields = listKnownFields(rows[locateHeader(rows)?.rowIndex ?? 0]?.cells ?? []);
	return fields.filter((field) => ["dose", "yield", "grind"].includes(field)).length;
}

/** Opens the sheet whose header names most of a recipe, and among equals the longest. */
export async function openWorkbook(
	fileName: string,
	parts: ZipEntryFile[],
	today: string,
	progress: ProgressTracker,
): Promise<ImportSource> {
	const sheets = (await readWorkbook(fileName, parts, progress))
		.map(({ name, rows }) => ({
			name,
			rows: rows.map((cells, index) => buildTableRow(cells, index + 1)).filter(hasValues),
		}))
		.filter(({ rows }) => rows.length > 0)
		.sort((left, right) => right.rows.length - left.rows.length);
	const logSheet = greatest(sheets, ({ rows }) => countRecipeFields(rows));
	const otherNames = sheets.filter((sheet) => sheet !== logSheet).map((sheet) => sheet.name);
	const source = await openSpreadsheet(logSheet?.rows ?? [], today, progress);
	if (otherNames.length === 0) return source;
	return {
		...source,
		readRecords(batch, readProgress) {
			batch.notices.push(
				`Only the sheet “${logSheet?.name}” is imported. To import another (${otherNames.join(", ")}), save it as a file of its own.`,
			);
			return source.readRecords(batch, readProgress);
		},
	};
}
