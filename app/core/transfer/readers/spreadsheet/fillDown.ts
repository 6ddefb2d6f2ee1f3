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

/**
 * Returns a function to call with each row in order. It replaces a ditto mark with the value above it, and an
 * empty cell too if `options.isFillDownEnabled`. It lists the fields that have such empty cells in `batch`.
 */
export function createFillDown(batch: ImportBatch): (cells: string[]) => string[] {
	const { columns, isFillDownEnabled } = batch.options;
	let previousCells: string[] = [];
	let previousCoffee = "";

	return (cells) => {
		const coffee = columns.coffee === undefined ? "" : (cells[columns.coffee] ?? "").toLowerCase();
		const isNewCoffee = coffee !== "" && coffee !== previousCoffee && !DITTO_MARK.test(coffee);
		if (isNewCoffee) previousCoffee = coffee;

		const filledCells = [...cells];
		for (const { field } of MAPPABLE_COLUMNS) {
			const index = columns[field];
			if (index === undefined || field === "notes") continue;
			const cell = cells[index] ?? "";
			const cellAbove = previousCells[index] ?? "";
			const isRepeatable = REPEATABLE_FIELDS.includes(field) && !(isNewCoffee && BAG_FIELDS.includes(field));
			const isFillable = cell === "" && cellAbove !== "" && isRepeatable;
			if (isFillable) batch.fillableFields.add(field);
			if (DITTO_MARK.test(cell) || (isFillable && isFillDownEnabled)) filledCells[index] = cellAbove;
		}
		previousCells = filledCells;
		return filledCells;
	};
}
