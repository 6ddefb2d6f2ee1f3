import { mean, median, sum } from "d3-array";

import { interpolateGrams, type WeightSample } from "@/contract/weightCurve";

const FLOW_WINDOW_SECONDS = 1;
const LEVEL_WINDOW_SECONDS = 0.4;
// Absorbs floating-point error in differences of timestamps.
const TIME_EPSILON_SECONDS = 1e-6;

type Samples = readonly WeightSample[];

/** The index of the last sample at or before `timeSeconds`, or 0 if there is none. */
function findSampleIndex(samples: Samples, timeSeconds: number): number {
	const index = samples.findLastIndex((sample) => sample.timeSeconds <= timeSeconds + TIME_EPSILON_SECONDS);
	return Math.max(index, 0);
}

/** The shortest run of samples that spans `durationSeconds` up to `endSeconds`, at any sample rate. */
export function selectWindow(
	samples: Samples,
	durationSeconds: number,
	endSeconds = samples.at(-1)?.timeSeconds ?? 0,
): WeightSample[] {
	const startIndex = findSampleIndex(samples, endSeconds - durationSeconds);
	return samples.slice(startIndex, findSampleIndex(samples, endSeconds) + 1);
}

export function computeDuration(samples: Samples): number {
	return (samples.at(-1)?.timeSeconds ?? 0) - (samples[0]?.timeSeconds ?? 0);
}

export function computeGain(samples: Samples): number {
	return (samples.at(-1)?.grams ?? 0) - (samples[0]?.grams ?? 0);
}

export function interpolateWeight(samples: Samples, timeSeconds: number): number {
	const index = findSampleIndex(samples, timeSeconds);
	const before = samples[index];
	return before ? interpolateGrams(before, samples[index + 1] ?? before, timeSeconds) : 0;
}

/** The median weight just before `endSeconds`, which is by default the last sample's time. */
export function computeLevel(samples: Samples, endSeconds?: number): number {
	return median(selectWindow(samples, LEVEL_WINDOW_SECONDS, endSeconds), ({ grams }) => grams) ?? 0;
}

/** The least-squares slope of the last samples in grams per second, and never negative. */
export function computeFlow(samples: Samples): number {
	const recentSamples = selectWindow(samples, FLOW_WINDOW_SECONDS);
	if (computeDuration(recentSamples) === 0) return 0;
	const meanSeconds = mean(recentSamples, ({ timeSeconds }) => timeSeconds) ?? 0;
	const covariance = sum(recentSamples, ({ timeSeconds, grams }) => (timeSeconds - meanSeconds) * grams);
	const variance = sum(recentSamples, ({ timeSeconds }) => (timeSeconds - meanSeconds) ** 2);
	return Math.max(covariance / variance, 0);
}
