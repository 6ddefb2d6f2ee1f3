import { median, pairs, range, sum } from "d3-array";

import type { WeightSample } from "@/contract/weightCurve";

import { MAX_DRIP_GRAMS, NOISE_GRAMS } from "./readingLimits";
import { computeDuration, interpolateWeight, selectWindow } from "./sampleWindows";

const REST = { minSeconds: 0.9, toleranceGrams: 0.3 };
// A tare hides what lands while it runs, so one this close before the first drip may have hidden the real one.
const MAX_TARE_SECONDS = 1;
// A step is an interval whose gain is more than `minGrams` from the median of its neighbours' gains.
const STEP = { intervalSeconds: 0.5, neighbourCount: 2, minGrams: 1 };
// Between the largest first surge of coffee and the lightest cup.
const MAX_STEP_SUM_GRAMS = 3.5;

interface Pour {
	/** The unfiltered readings, oldest first. */
	readings: WeightSample[];
	/** When the app sent a tare, which leaves no trace in readings of zero. */
	sentTareTimes: number[];
	firstDripSeconds: number;
	/** The net weight at the time when the cup became full. */
	fullSample: WeightSample;
}

function isFallToZero([previous, next]: [WeightSample, WeightSample]): boolean {
	return Math.abs(next.grams) <= NOISE_GRAMS && previous.grams - Math.max(next.grams, 0) > MAX_DRIP_GRAMS;
}

function listVisibleTareTimes(readings: WeightSample[]): number[] {
	return pairs(readings)
		.filter(isFallToZero)
		.map(([, next]) => next.timeSeconds);
}

function isAtRest(readings: WeightSample[], endSeconds: number, expectedGrams: number): boolean {
	const recentReadings = selectWindow(readings, REST.minSeconds, endSeconds);
	return (
		computeDuration(recentReadings) >= REST.minSeconds &&
		recentReadings.every(({ grams }) => Math.abs(grams - expectedGrams) <= REST.toleranceGrams)
	);
}

/** The weight that came or went suddenly. A press and its release cancel each other. */
function sumSteps(readings: WeightSample[]): number {
	const { intervalSeconds, neighbourCount, minGrams } = STEP;
	const gains = range(readings[0]?.timeSeconds ?? 0, readings.at(-1)?.timeSeconds ?? 0, intervalSeconds).map(
		(seconds) =>
			interpolateWeight(readings, seconds + intervalSeconds) - interpolateWeight(readings, seconds),
	);
	return sum(gains, (gain, index) => {
		const nearIndexes = range(index - neighbourCount, index + neighbourCount + 1);
		const stepGrams = gain - (median(nearIndexes, (nearIndex) => gains[nearIndex] ?? 0) ?? 0);
		return Math.abs(stepGrams) > minGrams ? stepGrams : 0;
	});
}

/**
 * Checks `NetWeightFilter`'s result against the readings alone. A net weight is measured if the reading rose by that
 * much from a rest before the first drip, with no tare and no lasting step. Otherwise it is an estimate.
 */
export function isPourMeasured({ readings, sentTareTimes, firstDripSeconds, fullSample }: Pour): boolean {
	const shotReadings = readings.filter(({ timeSeconds }) => timeSeconds <= fullSample.timeSeconds);
	const tareTimes = [...sentTareTimes, ...listVisibleTareTimes(shotReadings)];
	if (tareTimes.some((seconds) => seconds >= firstDripSeconds - MAX_TARE_SECONDS)) return false;

	const emptyGrams = (shotReadings.at(-1)?.grams ?? 0) - fullSample.grams;
	const restIndex = shotReadings.findLastIndex(
		({ timeSeconds }) => timeSeconds < firstDripSeconds && isAtRest(shotReadings, timeSeconds, emptyGrams),
	);
	return restIndex >= 0 && Math.abs(sumSteps(shotReadings.slice(restIndex))) <= MAX_STEP_SUM_GRAMS;
}
