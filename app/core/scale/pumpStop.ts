import type { ShotProgress } from "./ShotDetector";

// The reaction time, the scale's lag and the drips from the spout add about this much of the current flow.
const DRIP_ALLOWANCE_SECONDS = 1;
const MIN_GRAMS_PER_SECOND = 0.2;

/** Returns 0 when the pump should stop for the shot to end at `targetGrams`, and null while there is no flow. */
export function computeSecondsUntilStop(
	{ phase, netGrams, flowGramsPerSecond }: ShotProgress,
	targetGrams: number,
): number | null {
	if (phase !== "pouring") return null;
	if (netGrams >= targetGrams) return 0;
	if (flowGramsPerSecond < MIN_GRAMS_PER_SECOND) return null;
	return Math.max((targetGrams - netGrams) / flowGramsPerSecond - DRIP_ALLOWANCE_SECONDS, 0);
}
