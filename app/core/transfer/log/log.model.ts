import type { WeightCurve } from "@/contract/weightCurve";
import type { EquipmentKind } from "@/contract/equipment";

import type { SourceRow } from "../import.model";
import type { ColumnMapping, LogField } from "./logColumns";

export interface EquipmentReference {
	id: string;
	kind: EquipmentKind;
	name: string;
}

/** One shot of a spreadsheet or of another app, as text cells. */
export interface LogRow extends SourceRow {
	shotId: string;
	/** Set by a reader that already knows why the row cannot be imported. */
	rejectionReason?: string;
	/** Set by a reader that adds bags itself. Otherwise the bag is inferred from the cells. */
	bagId?: string;
	/** Set by a reader that adds equipment itself. Otherwise it is inferred from the cells. */
	equipment?: EquipmentReference[];
	/** A brew method that the user classifies as espresso or not. */
	method?: { id: string; name: string };
	/** From `buildWeightCurve`. */
	curve?: WeightCurve | null;
}

export interface Log {
	rows: LogRow[];
	/** The highest possible rating, where the source states it. */
	ratingScale?: number;
	/** True when the text is exactly what the user typed into an app, and has no spreadsheet's formatting. */
	isVerbatim?: boolean;
}

const MAX_DISPLAY_LENGTH = 40;

export function truncateCell(cell: string): string {
	return cell.length > MAX_DISPLAY_LENGTH ? `${cell.slice(0, MAX_DISPLAY_LENGTH)}…` : cell;
}

/** Rejects one row. The message is shown to the user. */
export class RowError extends Error {
	override readonly name = "RowError";
}

export class CellError extends RowError {
	constructor(label: string, cell: string, problem: string) {
		super(`${label} “${truncateCell(cell)}” ${problem}`);
	}
}

export function isMissingValue(cell: string): boolean {
	return /^(?:[-–—?]+|#?n\/?a|nan|null)$/i.test(cell);
}

export type CellReader = (row: SourceRow, field: LogField) => string;

/** The reader returns "" for an unmapped field, and for a marker such as "n/a" unless `isVerbatim` is true. */
export function createCellReader(mapping: ColumnMapping, isVerbatim = false): CellReader {
	return (row, field) => {
		const columnIndex = mapping[field];
		const cell = columnIndex === undefined ? "" : (row.cells[columnIndex] ?? "");
		return !isVerbatim && isMissingValue(cell) ? "" : cell;
	};
}
