import { type DecimalUnit, parseDecimal, roundDecimal } from "@/contract/decimal";
import { SHOT_RANGES } from "@/contract/shot";
import { convertToCelsius, getTemperatureRange } from "@/contract/temperature";

import { CellError } from "./log.model";

// More digits than any scale shows, and fewer than the noise of a 32-bit float: 37.900001525879.
const FRACTION_DIGITS = 4;
const MAX_NUMBER_LENGTH = 40;
const FAHRENHEIT_RANGE = getTemperatureRange("°F");
const GRAMS_PER_UNIT: Record<string, number> = { kg: 1000, oz: 28.3495, lb: 453.592, ml: 1 };
const SECONDS_PER_UNIT: Record<string, number> = { ms: 0.001, min: 60, minute: 60 };
const SECONDS_SUFFIX = /(?:se[ckg][a-z]{0,6}\.?|["”])$/i;

/** Folds full-width digits, "℉" and the ordinal sign that some keyboards offer in place of a degree sign. */
function normalizeNumberText(cell: string): string {
	// `normalize` is a slow native call on Hermes, so plain ASCII skips it.
	return /^[ -~]*$/.test(cell) ? cell : cell.replace("º", "°").normalize("NFKC");
}

/** True for "1.8E+01". Without the sign it could be a grind setting, such as "2E1". */
export function hasExponent(cell: string): boolean {
	return /^-?\d(?:[.,]\d+)?e[-+]\d\d?$/i.test(cell);
}

/** For values that never reach 1,000, where "8.125" can only be a fraction. Returns null for other text. */
export function parseSmallNumber(cell: string, unit?: DecimalUnit): number | null {
	if (cell.length > MAX_NUMBER_LENGTH) return null;
	if (hasExponent(cell)) return roundDecimal(Number(cell.replace(",", ".")), FRACTION_DIGITS);
	const [, sign, magnitudeText = ""] = /^([-−+]?)(.*)$/.exec(normalizeNumberText(cell)) ?? [];
	const magnitude = parseDecimal(magnitudeText.replace(/^\d[.,]\d{3}(?!\d)/, "$&0"), unit);
	if (magnitude === null) return null;
	return roundDecimal(sign === "-" || sign === "−" ? -magnitude : magnitude, FRACTION_DIGITS);
}

/** Multiplies a number by the factor of its unit, which may be plural. Returns null without such a unit. */
function convertUnit(cell: string, factorsByUnit: Record<string, number>): number | null {
	const text = cell.toLowerCase();
	for (const [unit, factor] of Object.entries(factorsByUnit)) {
		if (!text.endsWith(unit) && !text.endsWith(`${unit}s`)) continue;
		const amount = parseSmallNumber(text.slice(0, text.lastIndexOf(unit)));
		if (amount !== null) return roundDecimal(amount * factor, FRACTION_DIGITS);
	}
	return null;
}

/** Reads "28", "28 s", "0.5 min", "0:28" or "00:00:28" as seconds. Returns null for other text. */
export function parseDuration(cell: string): number | null {
	// A spreadsheet takes a typed "0:28" for hours and minutes, and saves it as "00:28:00".
	const [, typedSeconds] = /^0?0:([1-5]\d):00$/.exec(cell) ?? [];
	if (typedSeconds) return Number(typedSeconds);
	const [, hours = "0", minutes, seconds] = /^(?:(\d{1,2}):)?(\d{1,2}):(\d\d(?:[.,]\d+)?)$/.exec(cell) ?? [];
	if (seconds === undefined)
		return parseSmallNumber(cell.replace(SECONDS_SUFFIX, ""), "s") ?? convertUnit(cell, SECONDS_PER_UNIT);
	const duration = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds.replace(",", "."));
	return roundDecimal(duration, FRACTION_DIGITS);
}

export function parseTemperature(cell: string): number | null {
	const degrees = parseSmallNumber(cell, "°C");
	const fahrenheit = parseSmallNumber(cell, "°F");
	if (fahrenheit === null) return degrees;
	const isFahrenheit = degrees === null || fahrenheit >= FAHRENHEIT_RANGE.min;
	return isFahrenheit ? convertToCelsius(fahrenheit, "°F") : degrees;
}

export function parseBagWeight(cell: string): number | null {
	const grams = convertUnit(cell, GRAMS_PER_UNIT);
	if (grams !== null) return Math.round(grams);
	// No bag weighs one gram, so "1,000" and "1.000" are both a thousand.
	return parseSmallNumber(cell.replace(/^([1-9])[.,'\s](\d{3})(?!\d)/, "$1$2"), "g");
}

function parseYield(cell: string): number | null {
	return parseSmallNumber(cell, "g") ?? convertUnit(cell, GRAMS_PER_UNIT);
}

/** Reads "2.1", "1:2.1" or "2.1:1" as yield ÷ dose. A result below 1 is refused, because it may be dose ÷ yield. */
export function readRatio(cell: string): number | null {
	if (cell === "") return null;
	const terms = cell.split(/[:/]/).map((term) => parseSmallNumber(term));
	const [first, second = 1] = terms;
	const ratio = first && second && (second === 1 ? first : second / first);
	if (!ratio || ratio < 1 || terms.length > 2) throw new CellError("Ratio", cell, "isn’t a ratio like 1:2");
	return ratio;
}

/** Each reader returns null for an empty cell, and throws a `CellError` for one that it cannot parse. */
function createNumberReader(label: string, parseCell: (cell: string) => number | null) {
	return (cell: string): number | null => {
		if (cell === "") return null;
		const value = parseCell(cell);
		if (value === null) throw new CellError(label, cell, "can’t be read as a number");
		return value;
	};
}

export const readDose = createNumberReader("Dose", (cell) => parseSmallNumber(cell, "g"));
export const readYield = createNumberReader("Yield", parseYield);
export const readDuration = createNumberReader("Time", parseDuration);

/** Converts "8", out of `scale`, or "8/10", "80%" or "★★★★" to whole stars. Returns null off the scale and for other text. */
export function parseRating(cell: string, scale: number = SHOT_RANGES.rating.max): number | null {
	const starCount = cell.match(/[★⭐]/g)?.length;
	if (starCount && !/\d/.test(cell)) return starCount;
	const [, valueText = cell, ownScale] =
		/^(-?[\d.,]+)\s*(?:(?:\/|out of|of|von|van|sur|su|de)\s*(\d+)|stars?|sterne?|[★⭐]\uFE0F?)$/i.exec(
			cell.replace(/%$/, "/100"),
		) ?? [];
	const maxValue = ownScale ? Number(ownScale) : scale;
	const value = parseSmallNumber(valueText);
	if (value === null || value <= 0 || value > maxValue) return null;
	return Math.max(SHOT_RANGES.rating.min, Math.round((value * SHOT_RANGES.rating.max) / maxValue));
}

/** Grind is text, so only how a number is encoded is changed: "1,50" becomes "1.50". */
export function normalizeGrind(cell: string): string {
	if (hasExponent(cell)) return String(parseSmallNumber(cell) ?? cell);
	if (!/^[\d０-９]+(?:[.,．][\d０-９]+)?$/.test(cell)) return cell;
	const text = normalizeNumberText(cell).replace(",", ".");
	return /\.\d{7,}$/.test(text) ? String(roundDecimal(Number(text), FRACTION_DIGITS)) : text;
}
