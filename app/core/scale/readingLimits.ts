import type { WeightSample } from "@/contract/weightCurve";

import { computeFlow, computeGain, selectWindow } from "./sampleWindows";

// A pump moves at most about 10 g/s, and a spout can release about 2 g at once.
const MAX_GRAMS_PER_SECOND = 10;
export const MAX_SURGE_GRAMS = 2;
export const NOISE_GRAMS = 0.5;
export const MAX_DRIP_GRAMS = 0.35;
export const STEADY_GRAMS = 0.2;
// A running machine that touches the scale or the cup shifts the reading by less than this, until it stops.
export const MAX_CONTACT_GRAMS = 10;
// A scale spreads a sudden load over about this long.
export const JUMP_SECONDS = 0.3;
// The lightest cup, of paper. It is above any first surge of coffee.
export const MIN_CUP_GRAMS = 4;
export const SETTLING_SECONDS = 0.55;
// A scale's own smoothing has converged by then, so a reading that still rises is flow.
export const MAX_SETTLING_SECONDS = 2;
// A hand touches the cup for about this long before the reading jumps.
const GRIP_SECONDS = 0.8;
const MAX_FLOW_GROWTH = 1.5;

export function isScaleZero(grams: number): boolean {
	return Math.abs(grams) < STEADY_GRAMS;
}

export function isCupStep(grams: number): boolean {
	return grams > MIN_CUP_GRAMS || grams < -MAX_CONTACT_GRAMS;
}

export function isContinuous(previous: WeightSample, next: WeightSample): boolean {
	const gain = next.grams - previous.grams;
	const maxGain = MAX_SURGE_GRAMS + MAX_GRAMS_PER_SECOND * (next.timeSeconds - previous.timeSeconds);
	return gain >= -NOISE_GRAMS && gain <= maxGain;
}

/** True if the continuous `readings` rose, and for longer than a sudden load does. */
export function hasFlow(readings: WeightSample[]): boolean {
	const loadedSeconds = (readings[0]?.timeSeconds ?? 0) + JUMP_SECONDS;
	const laterReadings = readings.filter(({ timeSeconds }) => timeSeconds >= loadedSeconds);
	return computeGain(readings) > STEADY_GRAMS && computeGain(laterReadings) > STEADY_GRAMS / 2;
}

/** Drops the last samples from the first one that the flow before them cannot explain. */
export function dropGripSamples(samples: WeightSample[]): WeightSample[] {
	const [anchor, ...recentSamples] = selectWindow(samples, GRIP_SECONDS);
	if (!anchor) return samples;
	const keptSamples = samples.slice(0, samples.length - recentSamples.length);
	const maxFlow = MAX_FLOW_GROWTH * computeFlow(keptSamples);
	let peakGrams = anchor.grams;
	for (const sample of recentSamples) {
		const maxGrams = anchor.grams + MAX_DRIP_GRAMS + maxFlow * (sample.timeSeconds - anchor.timeSeconds);
		const previous = keptSamples.at(-1) ?? anchor;
		const maxGain =
			MAX_DRIP_GRAMS +
			MAX_FLOW_GROWTH * computeFlow(keptSamples) * (sample.timeSeconds - previous.timeSeconds);
		if (
			sample.grams > Math.min(maxGrams, previous.grams + maxGain) ||
			sample.grams < peakGrams - STEADY_GRAMS
		)
			break;
		peakGrams = Math.max(peakGrams, sample.grams);
		keptSamples.push(sample);
	}
	return keptSamples;
}
