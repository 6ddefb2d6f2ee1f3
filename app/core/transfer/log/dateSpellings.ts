import { parseDateCell, parseMonth, TIME_SUFFIX } from "./dateCells";

// Derived ids depend on the cells that `parseDateCell` accepts, so other spellings are rewritten here first.

const MAX_SPELLING_LENGTH = 120;
const LEAP_YEAR = 2024;

// The North American names are those of RFC 5322. A name with no dominant meaning, such as IST, is absent.
const ZONE_NAMES_BY_OFFSET = {
	"-08": "PST",
	"-07": "PDT MST",
	"-06": "MDT CST",
	"-05": "CDT EST",
	"-04": "EDT",
	"+00": "UTC GMT WET",
	"+01": "BST WEST CET MEZ",
	"+02": "CEST MESZ EET SAST",
	"+03": "EEST MSK",
	"+08": "AWST HKT SGT",
	"+09": "JST KST",
	"+10": "AEST",
	"+11": "AEDT",
	"+12": "NZST",
	"+13": "NZDT",
};
const OFFSETS_BY_ZONE_NAME = new Map(
	Object.entries(ZONE_NAMES_BY_OFFSET).flatMap(([offset, names]) =>
		names.split(" ").map((name) => [name, offset] as const),
	),
);

const ZONE_NAME_AFTER_OFFSET = /([+-]\d[\d:]*) ?(?:\(.*\)|\[.*\]|[A-Z]{2,4}T)$/;
const YEAR_AFTER_TIME = /^(.*?) (\d{1,2}:\d\d.*) (\d{4})$/;
const ZONE_NAME = / \(?([A-Z]{3,4})\)?$/;
const OFFSET_AFTER_TIME = /(:\d\d(?:\.\d+)?(?:\s?[ap]m)?) ?(?:GMT|UTC)? ?([+-])(\d{1,2}?):?(\d\d)?$/i;
const WORD_BEFORE_TIME = / (?:um|à|a las|alle|om) (?=\d)/i;
const LEADING_WORD = /^(\p{L}+)[.,\s]+(.*)$/u;

/** Rewrites "CET", "GMT+1" or "GMT+0100 (Central European Time)" at the end of `cell` as "+01:00". */
export function standardizeTime(cell: string): string {
	if (cell.length > MAX_SPELLING_LENGTH || !cell.includes(":")) return cell;
	return cell
		.replace(/ uhr\b/i, "")
		.replace("−", "-")
		.replace(ZONE_NAME_AFTER_OFFSET, "$1")
		.replace(ZONE_NAME, (text, name: string) => OFFSETS_BY_ZONE_NAME.get(name) ?? text)
		.replace(
			OFFSET_AFTER_TIME,
			(_text, time: string, sign: string, hours: string, minutes = "00") =>
				`${time}${sign}${hours.padStart(2, "0")}:${minutes}`,
		);
}

/** Rewrites a weekday in any language, a time zone and C's "Mar 3 07:41:10 2026" for `parseDateCell`. */
export function standardizeDate(cell: string): string {
	if (cell.length > MAX_SPELLING_LENGTH) return cell;
	const text = standardizeTime(cell.replace(YEAR_AFTER_TIME, "$1 $3 $2"))
		.replace(WORD_BEFORE_TIME, " ")
		.replace(/\b(?:mrz|mrt|maerz)\b/i, "mar");
	const [, word, remainder] = LEADING_WORD.exec(text) ?? [];
	if (!word || !remainder) return text;
	// "mar" is also Tuesday in French, Spanish and Italian.
	const isWeekday = Number.isNaN(parseMonth(word.toLowerCase())) || parseDateCell(remainder) !== null;
	return isWeekday ? remainder : text;
}

/** Rewrites "21 Mar 7:42" as "21 Mar 2026 7:42". */
export function insertYear(text: string, year: number | string): string {
	const timeIndex = TIME_SUFFIX.exec(text)?.index ?? text.length;
	return `${text.slice(0, timeIndex)} ${year}${text.slice(timeIndex)}`;
}

/** `text` is a result of `standardizeDate`. */
export function isDateWithoutYear(text: string): boolean {
	if (text.length > MAX_SPELLING_LENGTH || /\d{4}/.test(text)) return false;
	return parseDateCell(insertYear(text, LEAP_YEAR)) !== null;
}
