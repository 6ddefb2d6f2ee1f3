import { millisecondsInDay, millisecondsInSecond } from "date-fns/constants";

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
const DATE_PLACEHOLDER = /[ymdhs]|aaa/i;
const NUMBER_PLACEHOLDER = /[0#?]|general|standard/i;
const ISO_DATE = /^(\d{4}-\d\d-\d\d)?T?(?:(\d\d:\d\d):([\d.]+))?Z?$/;
const DAYS_FROM_1900_TO_1904 = 1462;

export function isBuiltInDateFormat(formatId: number): boolean {
	return BUILT_IN_DATE_FORMAT_RANGES.some(([min, max]) => min <= formatId && formatId <= max);
}

/** A workbook stores a date or a time as a number, which only its format tells from any other. */
export function isDateFormatCode(formatCode = ""): boolean {
	const placeholders = formatCode.replace(IGNORED_FORMAT_PARTS, "").replace(/s\]?[.,]0+/gi, "s");
	return placeholders
		.split(";")
		.some((section) => DATE_PLACEHOLDER.test(section) && !NUMBER_PLACEHOLDER.test(section));
}

/** A workbook's dates have no time zone, and a bare time is on a day before 1905. Null for an invalid `timeMs`. */
function formatDate(timeMs: number): string | null {
	// Rounded to 10 ms, because a fraction of a day is inexact.
	const roundedDate = new Date(Math.round(timeMs / 10) * 10);
	if (Number.isNaN(roundedDate.getTime())) return null;
	const [date = "", time = ""] = roundedDate
		.toISOString()
		.replace(/(?:\.000)?Z$/, "")
		.split("T");
	if (roundedDate.getUTCFullYear() < 1905) return time;
	return time === "00:00:00" ? date : `${date} ${time}`;
}

/** `text` is a date, a time or both in ISO 8601, as Excel's Strict format stores them. */
export function formatIsoDate(text: string): string {
	const match = ISO_DATE.exec(text);
	if (!match) return text;
	const [, date = "1900-01-01", hoursAndMinutes = "00:00", seconds = "0"] = match;
	return (
		formatDate(Date.parse(`${date}T${hoursAndMinutes}:00Z`) + Number(seconds) * millisecondsInSecond) ?? text
	);
}

export function formatSerialDate(serialNumber: number, isFrom1904: boolean): string {
	const dayCount = isFrom1904 ? serialNumber + DAYS_FROM_1900_TO_1904 : serialNumber;
	return formatDate(SPREADSHEET_EPOCH_MS + dayCount * millisecondsInDay) ?? String(serialNumber);
}
