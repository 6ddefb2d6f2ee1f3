/** Rounds away binary floating-point noise: 195.70000000000002 becomes 195.7. */
export function roundDecimal(value: number, fractionDigits = 2): number {
	// Adding 0 turns -0 into 0.
	if (Number.isInteger(value)) return value + 0;
	const scale = 10 ** fractionDigits;
	return Math.round(Number((value * scale).toPrecision(15))) / scale + 0;
}

export function formatDecimal(value: number, fractionDigits = 2): string {
	return String(roundDecimal(value, fractionDigits));
}

const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Returns "1,200". `toLocaleString` is too slow for list rows, because it loads locale data. */
export function formatInteger(value: number): string {
	return String(value).replace(THOUSANDS_BOUNDARY, ",");
}

const DECIMAL_WITH_UNIT = /^(\d+[.,]?\d*|[.,]\d+)\s*(\D*)$/;
// "1,000" is one thousand in English and one in German.
const AMBIGUOUS_GROUPING = /^[1-9][.,]\d{3}$/;

const UNIT_SPELLINGS = {
	g: ["g", "gr", "gram", "grams"],
	s: ["s", "sec", "secs", "second", "seconds"],
	"%": ["%"],
	"°C": ["°c", "c", "°"],
	"°F": ["°f", "f", "°"],
};

export type DecimalUnit = keyof typeof UNIT_SPELLINGS;

/**
 * Reads a non-negative number as people type it: "18,5", " 18.5 ", "18." or "18 g".
 * Returns null for any other text, including a suffix that is not a spelling of `unit`.
 */
export function parseDecimal(text: string, unit?: DecimalUnit): number | null {
	const [, digits, suffix] = DECIMAL_WITH_UNIT.exec(text.trim().toLowerCase()) ?? [];
	if (digits === undefined || AMBIGUOUS_GROUPING.test(digits)) return null;
	const allowedSuffixes = unit ? UNIT_SPELLINGS[unit] : [];
	if (suffix && !allowedSuffixes.includes(suffix.replaceAll(" ", ""))) return null;
	return Number(digits.replace(",", "."));
}
