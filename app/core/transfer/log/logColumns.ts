import type { EquipmentKind } from "@/contract/equipment";

import { formatListCell } from "../files/csvText";

/** The columns of Pucknote's own CSV, in order. Every other log is mapped onto them. */
export const LOG_COLUMNS = [
	{ field: "date", header: "Date" },
	{ field: "timeOfDay", header: "Time of day" },
	{ field: "roaster", header: "Roaster" },
	{ field: "coffee", header: "Coffee" },
	{ field: "dose", header: "Dose (g)" },
	{ field: "yield", header: "Yield (g)" },
	{ field: "ratio", header: "Ratio" },
	{ field: "time", header: "Time (s)" },
	{ field: "grind", header: "Grind" },
	{ field: "temperature", header: "Temperature (°C)" },
	{ field: "rating", header: "Rating" },
	{ field: "strength", header: "Compass strength" },
	{ field: "extraction", header: "Compass extraction" },
	{ field: "descriptors", header: "Descriptors" },
	{ field: "notes", header: "Notes" },
	{ field: "setup", header: "Setup" },
	{ field: "grinder", header: "Grinder" },
	{ field: "basket", header: "Basket" },
	{ field: "machine", header: "Machine" },
	{ field: "accessories", header: "Accessories" },
	{ field: "origin", header: "Origin" },
	{ field: "process", header: "Process" },
	{ field: "roastLevel", header: "Roast level" },
	{ field: "roastDate", header: "Roast date" },
	{ field: "bagWeight", header: "Bag weight (g)" },
	{ field: "bagId", header: "Pucknote bag ID" },
	{ field: "shotId", header: "Pucknote shot ID" },
	// A new column goes last, so that a spreadsheet's references to the others stay valid.
	{ field: "drink", header: "Drink" },
	{ field: "variety", header: "Variety" },
	{ field: "decaf", header: "Decaf" },
	{ field: "bagTastingNotes", header: "Bag tasting notes" },
	{ field: "bagPrice", header: "Bag price" },
	{ field: "currency", header: "Currency" },
	{ field: "bagRating", header: "Bag rating" },
	{ field: "wouldBuyAgain", header: "Would buy again" },
	{ field: "tds", header: "TDS (%)" },
	{ field: "extractionYield", header: "Extraction yield (%)" },
	{ field: "portionFreezeDate", header: "Portion frozen on" },
	{ field: "unfrozenDays", header: "Unfrozen age (days)" },
	{ field: "firstDrip", header: "First drip (s)" },
	{ field: "timeSource", header: "Timing" },
] as const;

export type LogField = (typeof LOG_COLUMNS)[number]["field"];

/** The index of each field's column. A field that is absent is not imported. */
export type ColumnMapping = Partial<Record<LogField, number>>;

export const LOG_HEADERS: string[] = LOG_COLUMNS.map((column) => column.header);

const GENERATED_FIELDS: LogField[] = [
	"extractionYield",
	"portionFreezeDate",
	"unfrozenDays",
	"timeSource",
	"bagId",
	"shotId",
];

/** The columns that the user can choose from. */
export const MAPPABLE_COLUMNS = LOG_COLUMNS.filter((column) => !GENERATED_FIELDS.includes(column.field));

export const STANDARD_COLUMN_MAPPING: ColumnMapping = Object.fromEntries(
	LOG_COLUMNS.map((column, index) => [column.field, index]),
);

/** Arranges `values` in the order of `LOG_COLUMNS`. */
export function buildLogCells(values: Partial<Record<LogField, string>>): string[] {
	return LOG_COLUMNS.map((column) => values[column.field] ?? "");
}

/** A second item of a kind is listed under accessories. */
export function buildEquipmentCells(items: { kind: EquipmentKind; name: string }[]) {
	const slotItems = ["grinder", "basket", "machine"].map((kind) => items.find((item) => item.kind === kind));
	const [grinder, basket, machine] = slotItems.map((item) => item?.name);
	const accessoryNames = items.filter((item) => !slotItems.includes(item)).map((item) => item.name);
	return { grinder, basket, machine, accessories: formatListCell(accessoryNames) };
}

/** Yield and time have no fallback, so no row can be imported without their columns. */
export function hasRequiredColumns(mapping: ColumnMapping): boolean {
	return (mapping.yield ?? mapping.ratio) !== undefined && mapping.time !== undefined;
}

export function findMappedColumn(mapping: ColumnMapping, columnIndex: number) {
	return LOG_COLUMNS.find((column) => mapping[column.field] === columnIndex);
}

/** Maps the column at `columnIndex` to `field`, or to no field when `field` is null. */
export function remapColumn(
	mapping: ColumnMapping,
	columnIndex: number,
	field: LogField | null,
): ColumnMapping {
	const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
	return Object.fromEntries(field === null ? otherEntries : [...otherEntries, [field, columnIndex]]);
}
