import { isExists } from "date-fns/isExists";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

export type DateOrder = "dayFirst" | "monthFirst" | "yearFirst";

/** The calendar date under each order, or null where that order gives no real date. */
type DateReadings = Record<DateOrder, string | null>;

interface ParsedDate extends DateReadings {
	/** An ISO 8601 time of day, with its UTC offset if the cell has one. */
	time: string | null;
}

const MONTH_NAMES_BY_LANGUAGE = [
	"january february march april may june july august september october november december",
	"januar februar märz april mai juni juli august september oktober november dezember",
	"janvier février mars avril mai juin juillet août septembre octobre novembre décembre",
	"enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre",
	"gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre",
	"januari februari maart april mei juni juli augustus september oktober november december",
].map((names) => names.split(" "));
const MAX_DATE_LENGTH = 60;
export const TIME_SUFFIX =
	/(?:^|[\sT,]+)(?:at )?(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt)?([+-][01]\d(?::?[0-5]\d)?)?$/i;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b(?: of)?/;
export const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const SECONDS_PER_DAY = 24 * 60 * 60;

function padNumber(value: number): string {
	return String(value).padStart(2, "0");
}

function formatTimeMatch(match: RegExpExecArray): string | null {
	const [, hourText, minutes, seconds = "00", fraction = "0", meridiem, utcMarker, offset] = match;
	const hour = meridiem ? (Number(hourText) % 12) + (/p/i.test(meridiem) ? 12 : 0) : Number(hourText);
	if (Number(hourText) > 23 || Number(minutes) > 59 || Number(seconds) > 59) return null;
	const milliseconds = fraction.padEnd(3, "0").slice(0, 3);
	return `${padNumber(hour)}:${minutes}:${seconds}.${milliseconds}${offset ?? (utcMarker ? "Z" : "")}`;
}

/** Rewrites a spreadsheet's count of days in ISO 8601, without a time zone. */
function formatSerialNumber(cell: string): string {
	const elapsedSeconds = Math.round(Number(cell.replace(",", ".")) * SECONDS_PER_DAY);
	return new Date(SPREADSHEET_EPOCH_MS + elapsedSeconds * 1000).toISOString().replace("Z", "");
}

/**
 * Reads "7:42", "7.42", "7h42", "7 PM", "07:42:10+01:00" or a spreadsheet's fraction of a day as an ISO 8601 time.
 * Returns null for other text.
 */
export function parseTimeOfDay(cell: string): string | null {
	if (cell.length > MAX_DATE_LENGTH) return null;
	if (/^0[.,]\d+$/.test(cell)) return formatSerialNumber(cell).replace(/.*T/, "");
	const text = cell
		.replace(/ ?uhr$/i, "")
		.replace(/^(\d{1,2})[.h](?=\d\d)/, "$1:")
		.replace(/^\d{1,2}(?= ?[ap]m$)/i, "$&:00");
	const match = TIME_SUFFIX.exec(text);
	return match?.index === 0 ? formatTimeMatch(match) : null;
}

/** Reads a month's number, or its name abbreviated to three letters or more. Returns NaN for other text. */
export function parseMonth(text: string): number {
	if (text.length < 3) return Number(text);
	for (const names of MONTH_NAMES_BY_LANGUAGE) {
		const index = names.findIndex((name) => name.startsWith(text));
		if (index !== -1) return index + 1;
	}
	return NaN;
}

function buildCalendarDate(yearText: string, monthText: string, dayText: string): string | null {
	if (!/^(?:19|20)?\d\d$/.test(yearText)) return null;
	const year = Number(yearText.padStart(4, "20"));
	const month = parseMonth(monthText);
	const day = Number(dayText);
	return isExists(year, month - 1, day) ? `${year}-${padNumber(month)}-${padNumber(day)}` : null;
}

function parseDateReadings(text: string): DateReadings {
	const parts = text
		.toLowerCase()
		.replace(WEEKDAY_PREFIX, "")
		.replace(ORDINAL_SUFFIX, "$1")
		.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
		.split(/[\s,./年月日-]+/)
		.filter((part) => part !== "" && part !== "de");
	const [first = "", second = "", third = ""] = parts.length === 3 ? parts : [];
	if (/^\d{4}$/.test(first)) {
		const date = buildCalendarDate(first, second, third);
		return { dayFirst: date, monthFirst: date, yearFirst: date };
	}
	const dayFirst = buildCalendarDate(third, second, first);
	const monthFirst = buildCalendarDate(third, first, second);
	// A month's name determines its own date, and says nothing about the order of the numeric ones.
	if (/[a-z]/.test(first + second)) {
		const date = dayFirst ?? monthFirst;
		return { dayFirst: date, monthFirst: date, yearFirst: date };
	}
	return { dayFirst, monthFirst, yearFirst: buildCalendarDate(first, second, third) };
}

/** Rewrites a Unix time, or a spreadsheet's serial number of the years 2009 to 2064, in ISO 8601. */
function expandNumericDate(cell: string): string {
	if (/^\d{10}$/.test(cell)) return new Date(Number(cell) * 1000).toISOString();
	if (/^\d{13}$/.test(cell)) return new Date(Number(cell)).toISOString();
	if (!/^[45]\d{4}(?:[.,]\d+)?$/.test(cell)) return cell;
	// A whole serial number has no time of day.
	return formatSerialNumber(cell).replace("T00:00:00.000", "");
}

/** Returns null unless `cell` is a real date under at least one order. */
export function parseDateCell(cell: string): ParsedDate | null {
	if (cell === "" || cell.length > MAX_DATE_LENGTH) return null;
	const text = expandNumericDate(cell);
	const timeMatch = TIME_SUFFIX.exec(text);
	const time = timeMatch && formatTimeMatch(timeMatch);
	if (timeMatch && !time) return null;
	const readings = parseDateReadings(text.slice(0, timeMatch?.index));
	return (readings.dayFirst ?? readings.monthFirst) ? { ...readings, time } : null;
}

/** A date that is real under only one order is read in that order. Returns null when `cell` is no date. */
export function readDate(cell: string, order: DateOrder): { date: string; time: string | null } | null {
	const parsedDate = parseDateCell(cell);
	const date = parsedDate?.[order] ?? parsedDate?.dayFirst ?? parsedDate?.monthFirst;
	return parsedDate && date ? { date, time: parsedDate.time } : null;
}

/** A `time` without a UTC offset is in the device's time zone. */
export function buildInstant(date: string, time: string): Date {
	// parseISO multiplies fractional seconds as floats, which can lose a millisecond.
	const milliseconds = Number(/\.(\d{3})/.exec(time)?.[1] ?? 0);
	return new Date(parseISO(`${date}T${time.replace(/\.\d{3}/, "")}`).getTime() + milliseconds);
}

/** Keeps the written date, except that a UTC instant takes its date in the device's time zone. */
export function readCalendarDate(cell: string, order: DateOrder): string | null {
	const reading = readDate(cell, order);
	if (!reading) return null;
	const { date, time } = reading;
	return time?.endsWith("Z") ? lightFormat(buildInstant(date, time), "yyyy-MM-dd") : date;
}
