import { SHOT_RANGES } from "@/contract/shot";

import type { ShotProgress } from "./ShotDetector";

const MAX_RESTING_GRAMS_PER_SECOND = 0.2;
const DOSE_TOLERANCE_GRAMS = 3;

/** `grams` to a tenth, or null if it is not a valid dose. */
export function convertToDose(grams: number | null): number | null {
	if (grams === null || grams < SHOT_RANGES.dose_g.min || grams > SHOT_RANGES.dose_g.max) return null;
	return Math.round(grams * 10) / 10;
}

/** Coffee that is poured or ground onto the scale has the curve of a shot, and ends near the dose. */
export function hasStoppedNearDose(
	{ netGrams, flowGramsPerSecond }: ShotProgress,
	doseGrams: number,
): boolean {
	return (
		flowGramsPerSecond <= MAX_RESTING_GRAMS_PER_SECOND &&
		Math.abs(netGrams - doseGrams) <= DOSE_TOLERANCE_GRAMS
	);
}
