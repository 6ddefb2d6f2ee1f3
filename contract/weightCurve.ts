import { z } from "zod";

import { clampNumber } from "./clampNumber";
import { formatDecimal } from "./decimal";

export const CURVE_LIMITS = { byteCount: 16_384, seconds: 300, grams: 1000 };

const SAMPLES_PER_SECOND = 5;
const DECIGRAMS_PER_GRAM = 10;
const PEAK_FLOW_WINDOW_SECONDS = 2;

/** The weight in the cup in tenths of a gram, `hz` times a second from the start of the shot's time. */
const weightCurveSchema = z.object({
	hz: z.literal(SAMPLES_PER_SECOND),
	weights_dg: z
		.array(
			z
				.int()
				.min(0)
				.max(CURVE_LIMITS.grams * DECIGRAMS_PER_GRAM),
		)
		.min(2)
		.max(CURVE_LIMITS.seconds * SAMPLES_PER_SECOND + 1)
		.refine((weights) => weights.some((weight) => weight > 0)),
});

export type WeightCurve = z.output<typeof weightCurveSchema>;

export interface WeightSample {
	timeSeconds: number;
	grams: number;
}

export function interpolateGrams(before: WeightSample, after: WeightSample, timeSeconds: number): number {
	if (timeSeconds <= before.timeSeconds || after === before) return before.grams;
	const fraction = (timeSeconds - before.timeSeconds) / (after.timeSeconds - before.timeSeconds);
	return before.grams + fraction * (after.grams - before.grams);
}

/** Resamples `samples` of any rate, within `CURVE_LIMITS`. Returns null if they hold no weight to draw. */
export function buildWeightCurve(samples: readonly WeightSample[]): WeightCurve | null {
	const sortedSamples = samples
		.filter(({ timeSeconds, grams }) => Number.isFinite(timeSeconds) && Number.isFinite(grams))
		.sort((left, right) => left.timeSeconds - right.timeSeconds);
	const weights: number[] = [];
	for (const [index, before] of sortedSamples.entries()) {
		const after = sortedSamples[index + 1] ?? before;
		while (weights.length / SAMPLES_PER_SECOND <= Math.min(after.timeSeconds, CURVE_LIMITS.seconds)) {
			const grams = interpolateGrams(before, after, weights.length / SAMPLES_PER_SECOND);
			weights.push(Math.round(clampNumber(grams, { min: 0, max: CURVE_LIMITS.grams }) * DECIGRAMS_PER_GRAM));
		}
	}
	return weightCurveSchema.safeParse({ hz: SAMPLES_PER_SECOND, weights_dg: weights }).data ?? null;
}

export function listCurveSamples({ hz, weights_dg }: WeightCurve): WeightSample[] {
	return weights_dg.map((weight, index) => ({ timeSeconds: index / hz, grams: weight / DECIGRAMS_PER_GRAM }));
}

export function summarizeCurve({ hz, weights_dg }: WeightCurve) {
	const windowLength = hz * PEAK_FLOW_WINDOW_SECONDS;
	const gains = weights_dg.map((weight, index) => weight - (weights_dg[index - windowLength] ?? weight));
	return {
		durationSeconds: (weights_dg.length - 1) / hz,
		maxGrams: Math.max(...weights_dg) / DECIGRAMS_PER_GRAM,
		peakGramsPerSecond: Math.max(...gains) / DECIGRAMS_PER_GRAM / PEAK_FLOW_WINDOW_SECONDS,
	};
}

/** The chart's text alternative: the weight at each quarter of the curve. */
export function describeCurve(curve: WeightCurve): string {
	const samples = listCurveSamples(curve);
	const indexes = [0.25, 0.5, 0.75, 1].map((fraction) => Math.round(fraction * (samples.length - 1)));
	return samples
		.filter((_sample, index) => indexes.includes(index))
		.map(({ grams, timeSeconds }) => `${Math.round(grams)} g at ${Math.round(timeSeconds)} s`)
		.join(", ");
}

/** Returns text such as "first drip 5 s · peak 3.0 g/s". */
export function formatCurveFigures(curve: WeightCurve, firstDripSeconds: number | null): string {
	const peakText = `peak ${summarizeCurve(curve).peakGramsPerSecond.toFixed(1)} g/s`;
	return firstDripSeconds === null
		? peakText
		: `first drip ${formatDecimal(firstDripSeconds)} s · ${peakText}`;
}

export function encodeWeightCurve(curve: WeightCurve): Uint8Array<ArrayBuffer> {
	return new TextEncoder().encode(JSON.stringify(curve));
}

/** Returns null unless `bytes` hold a valid curve. */
export function decodeWeightCurve(bytes: Uint8Array): WeightCurve | null {
	try {
		return weightCurveSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
	} catch {
		return null;
	}
}
