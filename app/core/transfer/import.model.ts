import type { FieldsByTable, RecordKey, TableName } from "@/contract/records";

import type { DateOrder } from "./log/dateCells";
import type { ColumnMapping } from "./log/logColumns";

export type ImportFormat = "backup" | "beanconqueror" | "visualizer" | "spreadsheet";

export const FALLBACK_NAMES = ["date", "year", "dose", "grind", "coffee", "roaster", "bagWeight"] as const;
export type FallbackName = (typeof FALLBACK_NAMES)[number];

/** The text that replaces a row's cells, by column index. */
export type RowFix = Record<number, string>;

/** What the user can change in the preview. */
export interface ImportOptions {
	columns: ColumnMapping;
	/** Cell text for the rows that lack a value. Where it is empty, those rows are rejected. */
	fallbacks: Record<FallbackName, string>;
	/** A bag of the journal for the rows that name none. It takes precedence over `fallbacks.coffee`. */
	fallbackBagId: string | null;
	dateOrder: DateOrder | null;
	ratingScale: number | null;
	/** Whether a spreadsheet's empty cell repeats the value above it. */
	isFillDownEnabled: boolean;
	/** Overrides the guess of whether a brew method is espresso. */
	isEspressoByMethodId: Record<string, boolean>;
	/** By shot id, the rows that the user corrected or let in. */
	rowFixes: Record<string, RowFix | undefined>;
	/** By `formatRecordKey` or `formatAttachmentKey`, the deleted records and removed attachments to restore. */
	restoredKeys: string[];
}

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
	columns: {},
	fallbacks: {
		date: "",
		year: "",
		dose: "",
		grind: "",
		coffee: "Imported coffee",
		roaster: "Unknown roaster",
		bagWeight: "250",
	},
	fallbackBagId: null,
	dateOrder: null,
	ratingScale: null,
	isFillDownEnabled: false,
	isEspressoByMethodId: {},
	rowFixes: {},
	restoredKeys: [],
};

/** Where a record came from, to report it and to fix it. */
export interface SourceRow {
	/** Shown to the user, such as "Row 12". */
	label: string;
	cells: string[];
	/** True when an edited file, or another format of it, gives the same shot another id. */
	isMatchedByContent?: boolean;
	/** The shot's id if its sheet was imported alone, when the sheet's name gave no coffee. */
	standaloneShotId?: string;
}

export interface ImportRecord<Table extends TableName> {
	table: Table;
	id: string;
	fields: FieldsByTable[Table];
	row: SourceRow;
	/** Inferred from a shot's row, and so added only together with a shot that refers to it. */
	isImplied: boolean;
}

export interface RejectedRow extends RecordKey {
	row: SourceRow;
	/** Shown to the user. */
	reason: string;
	/** True when the row was not read, because it does not look like a shot. */
	isSkipped?: boolean;
}

export interface BrewMethod {
	id: string;
	name: string;
	rowCount: number;
	isEspresso: boolean;
}
