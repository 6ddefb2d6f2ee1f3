import { extent, pairs, sum } from "d3-array";

import type { WeightSample } from "@/contract/weightCurve";

import { listSteps } from "./listSteps";
import { MAX_DRIP_GRAMS, NOISE_GRAMS, STEADY_GRAMS } from "./readingLimits";
import { computeDuration, selectWindow } from "./sampleWindows";

const REST = { minSeconds: 0.9, toleranceGrams: 0.3 };
// A tare hides what lands while it runs, so one this close before the first drip may have hidden the real one.
const MAX_TARE_SECONDS = 1;
// A spout fills and then releases its coffee at once. `maxGrams` is between the largest such surge and the lightest cup.
const FIRST_SURGE = { seconds: 2.5, maxGrams: 3.75 };
// Coffee keeps flowing after its first drip, where an object has come to rest by then.
const OBJECT_SETTLING_SECONDS = 1.6;
const MAX_LASTING_STEP_GRAMS = 1.2;

interface Pour {
	/** The unfiltered readings, oldest first, up to the last one before a hand took the cup. */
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

function isSteady(readings: WeightSample[], endSeconds: number): boolean {
	const recentReadings = selectWindow(readings, REST.minSeconds, endSeconds);
	const [minGrams = 0, maxGrams = 0] = extent(recentReadings, ({ grams }) => grams);
	return maxGrams - minGrams <= STEADY_GRAMS;
}

/** True if, after the reading `empty`, weight came or went for good other than by the flow and its first surge. */
function hasLastingStep(readings: WeightSample[], empty: WeightSample, firstDripSeconds: number): boolean {
	const earlyReadings = readings.filter(
		({ timeSeconds }) =>
			timeSeconds >= empty.timeSeconds && timeSeconds <= firstDripSeconds + OBJECT_SETTLING_SECONDS,
	);
	const flowStart = earlyReadings.findLast(({ timeSeconds }) => isSteady(readings, timeSeconds)) ?? empty;
	const steps = listSteps(readings.filter(({ timeSeconds }) => timeSeconds >= flowStart.timeSeconds));
	const surgeEndSeconds = Math.max(flowStart.timeSeconds, firstDripSeconds) + FIRST_SURGE.seconds;
	const surgeGrams = sum(steps, ({ timeSeconds, grams }) => (timeSeconds < surgeEndSeconds ? grams : 0));
	const lastingGrams = flowStart.grams - empty.grams + sum(steps, ({ grams }) => grams) - surgeGrams;
	return Math.abs(surgeGrams) > FIRST_SURGE.maxGrams || Math.abs(lastingGrams) > MAX_LASTING_STEP_GRAMS;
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
	const rest = shotReadings.findLast(
		({ timeSeconds }) => timeSeconds < firstDripSeconds && isAtRest(shotReadings, timeSeconds, emptyGrams),
	);
	return rest !== undefined && !hasLastingStep(readings, { ...rest, grams: emptyGrams }, firstDripSeconds);
}
