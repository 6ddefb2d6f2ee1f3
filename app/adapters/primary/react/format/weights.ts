import { formatDecimal } from "@/contract/decimal";

const GRAMS_PER_KILOGRAM = 1000;

/** Whole grams below a kilogram, and tenths of a kilogram from there. */
export function splitWeight(grams: number): { value: string; unit: string } {
	return Math.round(grams) < GRAMS_PER_KILOGRAM
		? { value: formatDecimal(grams, 0), unit: "g" }
		: { value: formatDecimal(grams / GRAMS_PER_KILOGRAM, 1), unit: "kg" };
}

/** "90 g" or "7.4 kg" */
export function formatWeight(grams: number): string {
	const { value, unit } = splitWeight(grams);
	return `${value} ${unit}`;
}
