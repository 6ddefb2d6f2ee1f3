import { sum } from "d3-array";

import { deriveId } from "../../derivedIds";
import { assertWithinLimit } from "../../importLimits";
import { insertYear, isDateWithoutYear, standardizeDate } from "../../log/dateSpellings";
import { findMappedColumn } from "../../log/logColumns";
import type { ProgressTracker } from "../../ProgressTracker";
import { guessColumns } from "./guessColumns";
import { listHeaderUnits, parseHeaderRatingScale } from "./headerUnits";
import { sampleColumns, type Sheet } from "./readSheet";

const STEP_LABEL = "Combining the sheets";
const YEAR = /\b(?:19|20)\d\d\b/;
const GENERIC_NAME =
	/^(?:sheet|tabelle|feuil(?:le)?|hoja|planilha|folha|foglio|blad|copy of|espresso|coffee|log|shots?|data|archive|week|q|\s)*$/i;

type NamedSheet = Sheet & { name: string };

interface Column {
	header: string;
	/** The guessed field with its unit or scale. Undefined for a column that is empty or not recognized. */
	meaning: string | undefined;
}

function guessSheetColumns({ headers, rows }: Sheet) {
	return guessColumns(headers, sampleColumns(rows, headers.length));
}

/** False for a name such as "Sheet2", "Shots 2025" or "March". */
function isCoffeeName(sheetName: string): boolean {
	const words = sheetName.replace(/[\d().,_–-]/g, " ").trim();
	return !GENERIC_NAME.test(words) && !isDateWithoutYear(standardizeDate(`1 ${words}`));
}

/** Adds to the rows, and to their ids, what only the sheet's name states: their coffee, or the year of their dates. */
async function applySheetName(sheet: NamedSheet, progress: ProgressTracker): Promise<NamedSheet> {
	const { name, headers } = sheet;
	const { date, coffee } = guessSheetColumns(sheet);
	const year = YEAR.exec(name)?.[0];
	const isCoffee = coffee === undefined && isCoffeeName(name);

	function addYear(cell: string, index: number): string {
		if (!year || index !== date) return cell;
		const text = standardizeDate(cell);
		return isDateWithoutYear(text) ? insertYear(text, year) : cell;
	}

	const rows = await progress.mapItems(STEP_LABEL, sheet.rows, (row) => {
		const cells = row.cells.map(addYear);
		const isYearAdded = year && date !== undefined && cells[date] !== row.cells[date];
		const shotId = isYearAdded ? deriveId(row.shotId, year) : row.shotId;
		if (!isCoffee) return { ...row, cells, shotId };
		return { ...row, cells: [name, ...cells], shotId: deriveId(shotId, name), standaloneShotId: row.shotId };
	});
	return { ...sheet, rows, headers: isCoffee ? ["Coffee", ...headers] : headers };
}

function listColumns(sheet: Sheet): Column[] {
	const mapping = guessSheetColumns(sheet);
	const units = listHeaderUnits(sheet.headers, mapping);
	return sheet.headers.map((header, index) => {
		const field = findMappedColumn(mapping, index)?.field;
		const unit = field === "rating" ? parseHeaderRatingScale(sheet.headers, mapping) : units[index];
		return { header, meaning: field && `${field}/${unit ?? ""}` };
	});
}

function isSameColumn(left: Column, right: Column): boolean {
	return left.meaning && right.meaning ? left.meaning === right.meaning : left.header === right.header;
}

/** Appends the sheet's new columns to `mergedColumns`. Returns the sheet's index of each merged column, or -1. */
function mergeColumns(mergedColumns: Column[], sheet: Sheet): number[] {
	const columns = listColumns(sheet);
	const indexes: number[] = [];
	for (const merged of mergedColumns) {
		indexes.push(
			columns.findIndex((column, index) => !indexes.includes(index) && isSameColumn(column, merged)),
		);
	}
	for (const [index, column] of columns.entries()) {
		if (indexes.includes(index)) continue;
		mergedColumns.push(column);
		indexes.push(index);
	}
	return indexes;
}

/** Concatenates the rows of `sheets` under one header. */
export async function mergeSheets(sheets: NamedSheet[], progress: ProgressTracker): Promise<Sheet> {
	assertWithinLimit(
		"rowCount",
		sum(sheets, ({ rows }) => rows.length),
	);
	const columns: Column[] = [];
	const rowsById = new Map<string, Sheet["rows"][number]>();
	for (const namedSheet of sheets) {
		const sheet = await applySheetName(namedSheet, progress);
		const indexes = mergeColumns(columns, sheet);
		assertWithinLimit("columnCount", columns.length);
		await progress.processItems(STEP_LABEL, sheet.rows, (sheetRow, rowIndex) => {
			const row = {
				...sheetRow,
				label: `${sheetRow.label} of “${sheet.name}”`,
				cells: indexes.map((index) => sheetRow.cells[index] ?? ""),
				isFirstInSheet: rowIndex === 0,
			};
			const earlierRow = rowsById.get(row.shotId);
			if (earlierRow) row.shotId = deriveId(row.shotId, sheet.name);
			// As in a copy of a sheet, or a filtered view of one.
			if (earlierRow?.cells.every((cell, index) => cell === row.cells[index])) {
				row.rejectionReason ??= `It repeats ${earlierRow.label}`;
			}
			rowsById.set(row.shotId, row);
		});
	}
	return {
		headers: columns.map(({ header }) => header),
		rows: [...rowsById.values()],
		titleRowCount: sum(sheets, ({ titleRowCount }) => titleRowCount),
	};
}
