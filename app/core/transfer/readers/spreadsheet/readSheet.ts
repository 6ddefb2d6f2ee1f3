import { range } from "d3-array";

import { isMissingValue, type LogRow } from "../../log/log.model";
import type { ProgressTracker } from "../../ProgressTracker";
import { buildTable, type TableRow } from "./buildTable";
import { isUnitCell, isUnitRow } from "./headerUnits";
import { identifyRows } from "./identifyRows";

const SAMPLE_SIZE = 50;

/** The table of a CSV file, or of one or more sheets of a workbook. */
export interface Sheet {
	headers: string[];
	rows: (LogRow & { isFirstInSheet?: boolean })[];
	titleRowCount: number;
}

export async function readSheet(rows: TableRow[], progress: ProgressTracker): Promise<Sheet> {
	const table = buildTable(rows);
	const sheet = { ...(await identifyRows(table, progress)), titleRowCount: table.titleRowCount };
	const unitCells = sheet.rows[0]?.cells ?? [];
	if (!isUnitRow(unitCells)) return sheet;
	// Only now, because the rows' ids depend on the headers.
	const headers = sheet.headers.map((header, index) => {
		const unit = unitCells[index] ?? "";
		return isUnitCell(unit) ? `${header} ${unit}` : header;
	});
	return { ...sheet, headers, rows: sheet.rows.slice(1) };
}

export function sampleColumns(rows: LogRow[], columnCount: number): string[][] {
	const shotRows = rows.filter((row) => row.rejectionReason === undefined);
	return range(columnCount).map((index) => {
		const values: string[] = [];
		for (const { cells } of shotRows) {
			const cell = cells[index];
			if (cell && !isMissingValue(cell)) values.push(cell);
			if (values.length === SAMPLE_SIZE) break;
		}
		return values;
	});
}
