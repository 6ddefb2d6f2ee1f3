import { isExists } from "date-fns/isExists";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

export const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The calendar date under each order, or null where that order gives no real date. */
type DateReadings = Record<DateOrder, string | null>;

export interface ParsedDate extends DateReadings {
	/** An ISO 8601 time of day, with its UTC offset if the cell has one. */
	time: string | null;
}

const MONTH_NAMES =
	"january february march april may june july august september october november december".split(" ");
const MAX_DATE_LENGTH = 60;
const TIME_SUFFIX =
	/(?:^|[\sT,]+)(?:at )?(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt)?([+-][01]\d(?::?[0-5]\d)?)?$/i;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b(?: of)?/;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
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

/** Reads "7:42", "7:42 PM" or "07:42:10+01:00" as an ISO 8601 time. Returns null for other text. */
export function parseTimeOfDay(cell: string): string | null {
	const match = cell.length <= MAX_DATE_LENGTH ? TIME_SUFFIX.exec(cell) : null;
	return match?.index === 0 ? formatTimeMatch(match) : null;
}

function buildCalendarDate(yearText: string, monthText: string, dayText: string): string | null {
	if (!/^(?:19|20)?\d\d$/.test(yearText)) return null;
	const year = Number(yearText.padStart(4, "20"));
	const monthNameIndex =
		monthText.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(monthText));
	const month = monthNameIndex === -1 ? Number(monthText) : monthNameIndex + 1;
	const day = Number(dayText);
	return isExists(year, month - 1, day) ? `${year}-${padNumber(month)}-${padNumber(day)}` : null;
}

function parseDateReadings(text: string): DateReadings {
	const parts = text
		.toLowerCase()
		.replace(WEEKDAY_PREFIX, "")
		.replace(ORDINAL_SUFFIX, "$1")
		.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
		.split(/[\s,./-]+/)
		.filter(Boolean);
	const [first = "", second = "", third = ""] = parts.length === 3 ? parts : [];
	if (/^\d{4}$/.test(first)) {
		const date = buildCalendarDate(first, second, third);
		return { dayFirst: date, monthFirst: date };
	}
	const dayFirst = buildCalendarDate(third, second, first);
	const monthFirst = buildCalendarDate(third, first, second);
	// A month's name settles its own date, and says nothing about the order of the numeric ones.
	const hasMonthName = /[a-z]/.test(first + second);
	return hasMonthName
		? { dayFirst: dayFirst ?? monthFirst, monthFirst: dayFirst ?? monthFirst }
		: { dayFirst, monthFirst };
}

/** Rewrites a Unix time, or a spreadsheet's serial number of the years 2009 to 2064, in ISO 8601. */
function expandNumericDate(cell: string): string {
	if (/^\d{10}$/.test(cell)) return new Date(Number(cell) * 1000).toISOString();
	if (/^\d{13}$/.test(cell)) return new Date(Number(cell)).toISOString();
	if (!/^[45]\d{4}(?:[.,]\d+)?$/.test(cell)) return cell;
	const elapsedSeconds = Math.round(Number(cell.replace(",", ".")) * SECONDS_PER_DAY);
	// A serial number has no time zone, and a whole one has no time of day.
	return new Date(SPREADSHEET_EPOCH_MS + elapsedSeconds * 1000)
		.toISOString()
		.replace(/(?:T00:00:00\.000)?Z$/, "");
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

/** Infers the order of day and month from all of a source's dates. */
export class DateOrderDetector {
	/** The first cell that reads as two different dates. */
	ambiguousCell: string | null = null;
	private readonly provenOrders = new Set<DateOrder>();

	get hasProof(): boolean {
		return this.provenOrders.size > 0;
	}

	/** Null when no date proves an order, or when two dates prove different ones. */
	get provenOrder(): DateOrder | null {
		const [order = null] = this.provenOrders.size === 1 ? this.provenOrders : [];
		return order;
	}

	addCell(cell: string): void {
		const date = parseDateCell(cell);
		if (!date || date.dayFirst === date.monthFirst) return;
		if (date.monthFirst === null) this.provenOrders.add("dayFirst");
		else if (date.dayFirst === null) this.provenOrders.add("monthFirst");
		else this.ambiguousCell ??= cell;
	}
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
