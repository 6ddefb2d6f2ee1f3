import { millisecondsInDay } from "date-fns/constants";

import { SPREADSHEET_EPOCH_MS } from "../../log/dateCells";

/** Of ECMA-376 part 1, section 18.8.30, those for East Asian languages and Thai included. */
const BUILT_IN_DATE_FORMAT_RANGES = [
	[14, 22],
	[27, 36],
	[45, 47],
	[50, 58],
	[71, 81],
] as const;
// Literal text, padding, and a colour, condition or locale in brackets.
const IGNORED_FORMAT_PARTS = /"[^"]*"|[\\_*].|\[(?![hms]+\])[^[\]]*\]/gi;
const DAYS_FROM_1900_TO_1904 = 1462;

export function isBuiltInDateFormat(formatId: number): boolean {
	return BUILT_IN_DATE_FORMAT_RANGES.some(([min, max]) => min <= formatId && formatId <= max);
}

/** A workbook stores a date or a time as a number, which only its format tells from any other. */
export function isDateFormatCode(formatCode = ""): boolean {
	const placeholders = formatCode.replace(IGNORED_FORMAT_PARTS, "").replace(/s\]?[.,]0+/gi, "s");
	return /[ymdhs]/i.test(placeholders) && !/[0#?]/.test(placeholders);
}

/** `timestamp` is in ISO 8601. A workbook's dates have no time zone, and a bare time is on a day before 1905. */
export function formatDateCell(timestamp: string): string {
	const [date = "", time = "00:00:00"] = timestamp.replace(/(?:\.000)?Z?$/, "").split("T");
	if (/^(?:18|190[0-4])\d*-/.test(date)) return time;
	return time === "00:00:00" ? date : `${date} ${time}`;
}

export function formatSerialDate(serialNumber: number, isFrom1904: boolean): string {
	const dayCount = isFrom1904 ? serialNumber + DAYS_FROM_1900_TO_1904 : serialNumber;
	// Rounded to 10 ms, because a fraction of a day is inexact.
	const date = new Date(SPREADSHEET_EPOCH_MS + Math.round((dayCount * millisecondsInDay) / 10) * 10);
	return Number.isNaN(date.getTime()) ? String(serialNumber) : formatDateCell(date.toISOString());
}
