import type { WeightCurve } from "@/contract/weightCurve";
import type { EquipmentKind } from "@/contract/equipment";

import type { SourceRow } from "../import.model";
import type { ColumnMapping, LogField } from "./logColumns";

export interface EquipmentReference {
	id: string;
	kind: EquipmentKind;
	name: string;
}

export interface LogMethod {
	id: string;
	name: string;
	/** The default answer. Without it, `name` decides. */
	isEspresso?: boolean;
}

/** One shot of a spreadsheet or of another app, as text cells. */
export interface LogRow extends SourceRow {
	shotId: string;
	/** True once `cells` hold the user's corrections. */
	isFixed?: boolean;
	/** Set by a reader that already knows why the row cannot be imported. */
	rejectionReason?: string;
	/** Set by a reader that adds bags itself. Otherwise the bag is inferred from the cells. */
	bagId?: string;
	/** The batch of that bag from which the shot took a frozen portion. */
	portionBatchId?: string;
	/** The notes of an inferred bag. */
	bagNotes?: string;
	/** Set by a reader that adds equipment itself. Otherwise it is inferred from the cells. */
	equipment?: EquipmentReference[];
	/** A brew method that the user classifies as espresso or not. */
	method?: LogMethod;
	/** From `buildWeightCurve`. */
	curve?: WeightCurve | null;
}

export interface Log {
	rows: LogRow[];
	/** The highest possible rating, where the source states it. */
	ratingScale?: number;
	/** True when the text is exactly what the user typed into an app, and has no spreadsheet's formatting. */
	isVerbatim?: boolean;
	/** True when no row can be another kind of brew, whatever its ratio. */
	isAllEspresso?: boolean;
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

// "#DIV/0!" and "#NAME?" in any language, and LibreOffice's "Err:502".
const FORMULA_ERROR = /^(?:#[^\sa-z]{2,12}[!?]|#NV|Err:\d{3})$/;

export function isMissingValue(cell: string): boolean {
	return /^(?:[-–—?]+|#?n\/?a|nan|null)$/i.test(cell) || FORMULA_ERROR.test(cell);
}

export type CellReader = (row: SourceRow, field: LogField) => string;

/** The reader returns "" for an unmapped field, and for a marker such as "n/a" unless `isVerbatim` is true. */
export function createCellReader(mapping: ColumnMapping, isVerbatim = false): CellReader {
	return (row, field) => {
		const columnIndex = mapping[field];
		if (columnIndex === undefined) return "";
		const cell = row.cells[columnIndex] ?? "";
		return !isVerbatim && isMissingValue(cell) ? "" : cell;
	};
}
