import { parseDateCell, parseMonth, TIME_SUFFIX } from "./dateCells";
import { isZoneName, parseOffset } from "./timeZones";

// Derived ids depend on the cells that `parseDateCell` accepts, so other spellings are rewritten here first.

const MAX_SPELLING_LENGTH = 120;
const LEAP_YEAR = 2024;

// The Portuguese, Scandinavian, Austrian and unaccented names that `parseMonth` lacks.
const ALIASES_BY_MONTH = {
	jan: "jän jänner janeiro",
	feb: "fev fevr fevrier fevereiro feber",
	mar: "mrz mrt maerz março marts",
	may: "maj maio",
	jun: "junho",
	jul: "julho",
	aug: "aout augusti",
	sep: "setembro setiembre",
	oct: "out outubro",
	nov: "novembro",
	dec: "des desember dezembro decembre",
};
const MONTHS_BY_ALIAS = new Map(
	Object.entries(ALIASES_BY_MONTH).flatMap(([month, aliases]) =>
		aliases.split(" ").map((alias) => [alias, month] as const),
	),
);

// Most cells are in this form, which has nothing to rewrite.
const NUMERIC_DATE = /^[\d./-]*(?:\d[ T]\d\d?:\d\d(?::\d\d)?)?$/;
const TIME_AND_SUFFIX = /^(.*?\d:\d\d(?::\d\d(?:[.,]\d+)?)?(?:\s?[ap]m\b)?)(.*)$/i;
const DOTTED_MERIDIEM = /(\d\s?[ap])\.\s?m\b\.?/i;
const YEAR_AFTER_TIME = /^(.*?) (\d{1,2}:\d\d.*) (\d{4})$/;
const WORD_BEFORE_TIME = / (?:at|um|à|às|a las|alle|om|kl\.?) (?=\d)/i;
const TIME_WITHOUT_COLON = /([./ -]\d{2,4},? \d{1,2})(?:[.h](\d\d)(?:\.(\d\d))?$|(?= ?[ap]m\b))/i;
const LEADING_WORD = /^(\p{L}+)(?:-feira)?[.,\s]+(.*)$/u;
const TRAILING_WEEKDAY = / ?\(\p{L}+\.?\)$/u;

/** Splits `cell` after its time of day. `suffix` has no brackets. */
function splitAfterTime(cell: string): { text: string; suffix: string } {
	const standardCell = cell
		.replace(YEAR_AFTER_TIME, "$1 $3 $2")
		.replace(/ uhr\b/i, "")
		.replace(DOTTED_MERIDIEM, "$1m")
		.replace(WORD_BEFORE_TIME, " ")
		.replace(
			TIME_WITHOUT_COLON,
			(_text, prefix: string, minutes = "00", seconds = "00") => `${prefix}:${minutes}:${seconds}`,
		);
	const [, text = standardCell, suffix = ""] = TIME_AND_SUFFIX.exec(standardCell) ?? [];
	return { text, suffix: suffix.replace(/[\s()[\]]+/g, " ").trim() };
}

/** Returns the name of the time zone in `cell` if it has no fixed offset, as in "Europe/Berlin", and otherwise "". */
export function readZoneName(cell: string): string {
	if (cell.length > MAX_SPELLING_LENGTH || NUMERIC_DATE.test(cell)) return "";
	const { suffix } = splitAfterTime(cell);
	return isZoneName(suffix) && !parseOffset(suffix) ? suffix : "";
}

/** Rewrites the time zone at the end of `cell` as an offset such as "+01:00", or removes what `readZoneName` returns. */
export function standardizeTime(cell: string): string {
	if (cell.length > MAX_SPELLING_LENGTH) return cell;
	const { text, suffix } = splitAfterTime(cell);
	return text + (parseOffset(suffix) ?? (isZoneName(suffix) ? "" : suffix));
}

/** Rewrites a weekday, a month, a time zone and C's "Mar 3 07:41:10 2026" for `parseDateCell`. */
export function standardizeDate(cell: string): string {
	if (cell.length > MAX_SPELLING_LENGTH || NUMERIC_DATE.test(cell)) return cell;
	const text = standardizeTime(cell)
		.replace(TRAILING_WEEKDAY, "")
		.replace(/\b1er\b/, "1")
		.replace(/ ['’](?=\d\d\b)/, " ")
		.replace(/\p{L}+/gu, (word) => MONTHS_BY_ALIAS.get(word.toLowerCase()) ?? word);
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
