import { isMissingValue, type LogRow } from "../../log/log.model";
import type { ProgressTracker } from "../../ProgressTracker";
import { buildTable, type TableRow } from "./buildTable";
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
	return { ...(await identifyRows(table, progress)), titleRowCount: table.titleRowCount };
}

export function sampleColumns(rows: LogRow[], columnCount: number): string[][] {
	const samples = Array.from({ length: columnCount }, (): string[] => []);
	for (const { cells } of rows.filter((row) => row.rejectionReason === undefined)) {
		samples.forEach((values, index) => {
			const cell = cells[index];
			if (cell && values.length < SAMPLE_SIZE && !isMissingValue(cell)) values.push(cell);
		});
	}
	return samples;
}
