import { median, pairs, range } from "d3-array";

import type { WeightSample } from "@/contract/weightCurve";

import { MAX_DRIP_GRAMS } from "./readingLimits";
import { interpolateWeight } from "./sampleWindows";

const INTERVAL_SECONDS = 0.5;
// An interval's expected gain is the median of its own and of this many on each side.
const NEIGHBOUR_COUNT = 2;
const MIN_STEP_GRAMS = 0.8;
// A late reading moves up to this fraction of an interval's gain.
const MAX_JITTER_FRACTION = 0.5;

/** Lists the weight that came or went suddenly, by interval. In a sum, a press and its release cancel each other. */
export function listSteps(readings: WeightSample[]): WeightSample[] {
	const times = range(readings[0]?.timeSeconds ?? 0, readings.at(-1)?.timeSeconds ?? 0, INTERVAL_SECONDS);
	const gains = times.map(
		(seconds) =>
			interpolateWeight(readings, seconds + INTERVAL_SECONDS) - interpolateWeight(readings, seconds),
	);
	const residuals = gains.map((gain, index) => {
		const nearIndexes = range(index - NEIGHBOUR_COUNT, index + NEIGHBOUR_COUNT + 1);
		const expectedGain = median(nearIndexes, (nearIndex) => gains[nearIndex] ?? 0) ?? 0;
		const isStalled = Math.abs(gain) <= MAX_DRIP_GRAMS;
		return { timeSeconds: times[index]!, grams: isStalled ? 0 : gain - expectedGain, expectedGain };
	});
	// A step can straddle two intervals.
	const stepPairs = pairs(residuals).filter(
		([first, second]) =>
			Math.abs(first.grams + second.grams) >
			Math.max(MIN_STEP_GRAMS, first.expectedGain * MAX_JITTER_FRACTION),
	);
	return [...new Set(stepPairs.flat())];
}
