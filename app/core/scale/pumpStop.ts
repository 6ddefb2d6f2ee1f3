import { DRIP_ALLOWANCE_SECONDS, type ShotProgress } from "./ShotDetector";

const REACTION_SECONDS = 0.4;
const MIN_GRAMS_PER_SECOND = 0.2;

/** Returns 0 when the pump should stop for the shot to end at `targetGrams`, and null while there is no flow. */
export function computeSecondsUntilStop(
	{ phase, netGrams, flowGramsPerSecond }: ShotProgress,
	targetGrams: number,
): number | null {
	if (phase !== "pouring") return null;
	if (netGrams >= targetGrams) return 0;
	if (flowGramsPerSecond < MIN_GRAMS_PER_SECOND) return null;
	return Math.max(
		(targetGrams - netGrams) / flowGramsPerSecond - (REACTION_SECONDS + DRIP_ALLOWANCE_SECONDS),
		0,
	);
}
