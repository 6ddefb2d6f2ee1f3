import type { BagFields } from "./bag";
import { roundDecimal } from "./decimal";

type BagStock = Pick<BagFields, "weight_g" | "adjustment_g">;

/** `consumedGrams` is the sum of the bag's doses and uses, less each use's `offset_g`. */
export function computeRemainingGrams(bag: BagStock, consumedGrams: number): number {
	return Math.max(0, roundDecimal(bag.weight_g + bag.adjustment_g - consumedGrams));
}

/** Returns the `adjustment_g` for which `computeRemainingGrams` gives `remainingGrams`. */
export function computeAdjustmentGrams(
	weightGrams: number,
	consumedGrams: number,
	remainingGrams: number,
): number {
	return roundDecimal(remainingGrams - weightGrams + consumedGrams);
}

/** Returns the stock of `bag` at `weightGrams`. The remaining grams follow the weight unless the user set them. */
export function changeBagWeight(bag: BagFields, weightGrams: number): BagStock {
	const offsetGrams = bag.remaining_set_at === null ? 0 : bag.weight_g - weightGrams;
	return { weight_g: weightGrams, adjustment_g: roundDecimal(bag.adjustment_g + offsetGrams) };
}

export function countShotsLeft(remainingGrams: number, doseGrams: number): number {
	return Math.floor(roundDecimal(remainingGrams / doseGrams, 6));
}
