import type { BagFields } from "./bag";
import { roundDecimal } from "./decimal";

type BagStock = Pick<BagFields, "weight_g" | "adjustment_g">;

/** `dosedGrams` is the sum of the doses of the bag's live shots. */
export function computeRemainingGrams(bag: BagStock, dosedGrams: number): number {
	return Math.max(0, roundDecimal(bag.weight_g + bag.adjustment_g - dosedGrams));
}

/** Returns the `adjustment_g` for which `computeRemainingGrams` gives `remainingGrams`. */
export function computeAdjustmentGrams(
	weightGrams: number,
	dosedGrams: number,
	remainingGrams: number,
): number {
	return roundDecimal(remainingGrams - weightGrams + dosedGrams);
}

export function countShotsLeft(remainingGrams: number, doseGrams: number): number {
	return Math.floor(roundDecimal(remainingGrams / doseGrams, 6));
}
