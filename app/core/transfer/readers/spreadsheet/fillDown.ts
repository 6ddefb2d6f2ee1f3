import type { ImportBatch } from "../../ImportBatch";
import { type LogField, MAPPABLE_COLUMNS } from "../../log/logColumns";

const DITTO_MARK = /^(?:-? ?(?:["“”„〃]+|'') ?-?|\^+|↑|same(?: as above)?|ditt?o|idem)$/i;

/** These repeat only from a row of the same coffee. */
const BAG_FIELDS: LogField[] = ["roaster", "origin", "process", "roastLevel", "roastDate", "bagWeight"];

/** The fields that people write only when they change. An empty yield, time or taste is never repeated. */
const REPEATABLE_FIELDS: LogField[] = [
	...BAG_FIELDS,
	"date",
	"coffee",
	"dose",
	"grind",
	"temperature",
	"setup",
	"grinder",
	"basket",
	"machine",
];

function isRepeatable(field: LogField, isNewCoffee: boolean): boolean {
	return REPEATABLE_FIELDS.includes(field) && !(isNewCoffee && BAG_FIELDS.includes(field));
}

/**
 * Returns a function to call with each row in order. It replaces a ditto mark with the value above it, and an
 * empty cell too if `options.isFillDownEnabled`. It lists the fields that have such empty cells in `batch`.
 */
export function createFillDown(batch: ImportBatch): (cells: string[]) => string[] {
	const { columns, isFillDownEnabled } = batch.options;
	const mappedColumns = MAPPABLE_COLUMNS.flatMap(({ field }) => {
		const index = columns[field];
		return index === undefined || field === "notes" ? [] : { field, index };
	});
	let previousCells: string[] = [];
	let previousCoffee = "";

	return (cells) => {
		const coffee = columns.coffee === undefined ? "" : (cells[columns.coffee] ?? "").toLowerCase();
		const isNewCoffee = coffee !== "" && coffee !== previousCoffee && !DITTO_MARK.test(coffee);
		if (isNewCoffee) previousCoffee = coffee;

		const filledCells = [...cells];
		for (const { field, index } of mappedColumns) {
			const cell = cells[index] ?? "";
			const cellAbove = previousCells[index] ?? "";
			const isFillable = cell === "" && cellAbove !== "" && isRepeatable(field, isNewCoffee);
			if (isFillable) batch.fillableFields.add(field);
			if (DITTO_MARK.test(cell) || (isFillable && isFillDownEnabled)) filledCells[index] = cellAbove;
		}
		previousCells = filledCells;
		return filledCells;
	};
}
