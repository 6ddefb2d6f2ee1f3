import type { ColumnMapping } from "../../log/logColumns";
import { parseSmallNumber } from "../../log/numberCells";
import { normalizeHeader } from "./guessColumns";

const MEASURED_FIELDS = ["dose", "yield", "time", "temperature", "bagWeight"] as const;
// Anchored to the end, so that "Time (min:sec)" has no unit.
const HEADER_UNIT = /\b(fl oz|oz|lbs?|kg|ml|ms|mins?|minutes|f|fahrenheit)$/;
const UNIT_CELL = /^(?:g|gr|grams?|fl oz|oz|lbs?|kg|ml|ms|s|secs?|seconds|mins?|minutes|c|f|%)$/;
const HEADER_RATING_SCALE =
	/(?:\/|\b(?:out of|sur|su|sobre|max\.?)|\b[01] ?(?:-|–|to|bis|tot|[aà])) ?([1-9]\d{0,2})\b/i;

export function isUnitCell(cell: string): boolean {
	return UNIT_CELL.test(normalizeHeader(cell.toLowerCase()));
}

/** True for the second line of a header, such as "g, g, sec". */
export function isUnitRow(cells: string[]): boolean {
	return cells.filter(isUnitCell).length > 1 && cells.every((cell) => parseSmallNumber(cell, "g") === null);
}

export function listHeaderUnits(headers: string[], columns: ColumnMapping): (string | undefined)[] {
	return headers.map((header, index) =>
		MEASURED_FIELDS.some((field) => columns[field] === index)
			? HEADER_UNIT.exec(normalizeHeader(header.toLowerCase()))?.[0].replace(/^f(ahrenheit)?$/, "°F")
			: undefined,
	);
}

/** Returns a function that appends a header's unit to its column's numbers: "0.5" under "Time (min)" becomes "0.5 min". */
export function createUnitAppender(headers: string[], columns: ColumnMapping): (cells: string[]) => string[] {
	const units = listHeaderUnits(headers, columns);
	return (cells) =>
		cells.map((cell, index) =>
			units[index] && parseSmallNumber(cell) !== null ? `${cell} ${units[index]}` : cell,
		);
}

/** Reads 10 from "Rating (1-10)", "Score /10" or "Score out of 10". */
export function parseHeaderRatingScale(headers: string[], columns: ColumnMapping): number | undefined {
	const header = columns.rating === undefined ? undefined : headers[columns.rating];
	const match = HEADER_RATING_SCALE.exec(header ?? "");
	return match ? Number(match[1]) : undefined;
}
