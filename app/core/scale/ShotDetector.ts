import { SHOT_RANGES } from "@/contract/shot";
import { buildWeightCurve, type WeightCurve, type WeightSample } from "@/contract/weightCurve";

import { isPourMeasured } from "./isPourMeasured";
import { NetWeightFilter } from "./NetWeightFilter";
import { computeDuration, computeFlow, computeGain, computeLevel, selectWindow } from "./sampleWindows";

const EMPTY_CUP_GRAMS = 0.5;
// A few drops: the smallest gain that is distinct from a scale's noise.
const MIN_GAIN_GRAMS = 0.2;
const MIN_POUR_GRAMS = 1;
const MIN_POUR_GRAMS_PER_SECOND = 0.5;
// A pour gains weight in each of these consecutive intervals, where a bump or an object gains it in one.
const POUR_INTERVALS = { count: 3, seconds: 0.5, minGainGrams: 0.05 };
const END_TIMEOUT_SECONDS = 3;
// Below this fraction of the target, no flow may be a pre-infusion pause, which lasts 30 s in a blooming shot.
const PAUSE = { maxTargetFraction: 0.6, timeoutSeconds: 40 };
// Reaches back from the first drip to before the pump began to shake the scale.
const READING_HISTORY_SECONDS = 15;
const MAX_MEDIAN_LAG_SECONDS = 0.5;
const DEFAULT_TARGET_GRAMS = 36;
/** The scale's lag and the drips from the spout add about this much of the flow after the pump has stopped. */
export const DRIP_ALLOWANCE_SECONDS = 0.6;

export interface ShotProgress {
	phase: "waiting" | "pouring" | "ended";
	netGrams: number;
	flowGramsPerSecond: number;
	/** From the tap. Null before the first drip, and for a shot that the first drip started. */
	firstDripSeconds: number | null;
	/** From the tap or else the first drip. Once the shot has ended, it runs to the end of the stream. */
	timeSeconds: number;
	/** Null until the shot has ended, and if nothing was poured. */
	yieldGrams: number | null;
}

interface ShotDetectorOptions {
	/** If true, the samples' `timeSeconds` count from the tap. Otherwise their origin is arbitrary. */
	isStartedByTap: boolean;
	targetGrams?: number | null;
}

function roundToTenth(value: number): number {
	return Math.round(value * 10) / 10;
}

/** Follows one shot through a scale's readings, at any sample rate. It recognises a tare from the readings. */
export class ShotDetector {
	private readonly filter = new NetWeightFilter();
	private readings: WeightSample[] = [];
	private readonly sentTareTimes: number[] = [];
	private phase: ShotProgress["phase"] = "waiting";
	private currentSeconds = 0;
	/** The last sample before the weight began to rise. */
	private restSample: WeightSample = { timeSeconds: 0, grams: 0 };
	private yieldGrams: number | null = null;

	constructor(private readonly options: ShotDetectorOptions) {}

	/** True while the weight rises as in a pour, but has not yet risen for long enough to change the phase. */
	get isPourStarting(): boolean {
		if (this.phase !== "waiting" || this.filter.isDisturbed) return false;
		return this.hasMinPourGain() && computeFlow(this.filter.samples) >= MIN_POUR_GRAMS_PER_SECOND;
	}

	/** True if the shot has ended with a yield that the readings do not confirm. */
	isYieldEstimated(): boolean {
		if (this.yieldGrams === null) return false;
		const endSeconds = this.listPourSamples().at(-1)?.timeSeconds ?? this.currentSeconds;
		return !isPourMeasured({
			readings: this.readings.filter(({ timeSeconds }) => timeSeconds <= endSeconds),
			sentTareTimes: this.sentTareTimes,
			firstDripSeconds: this.getFirstDripTime(),
			fullSample: this.listRisingSamples(this.yieldGrams).at(-1) ?? this.getLastSample(),
		});
	}

	recordSentTare(): void {
		this.sentTareTimes.push(this.currentSeconds);
	}

	addSample(reading: WeightSample): ShotProgress {
		if (this.phase === "ended" || !Number.isFinite(reading.grams)) return this.getProgress();
		this.currentSeconds = reading.timeSeconds;
		this.readings.push(reading);
		this.filter.addReading(reading, this.phase === "pouring");
		if (this.filter.isDisturbed) this.handleDisturbance();
		else this.updatePhase();
		return this.getProgress();
	}

	/** Ends the shot by hand. If coffee still flows into the cup, the yield includes what will drip. */
	finish(): ShotProgress {
		this.endShot(this.filter.isDisturbed ? 0 : computeFlow(this.filter.samples) * DRIP_ALLOWANCE_SECONDS);
		return this.getProgress();
	}

	private endShot(dripGrams = 0): void {
		if (this.phase === "pouring") {
			const samples = this.filter.listTrustedSamples();
			const lastGrams = samples.at(-1)?.grams ?? 0;
			const levelGrams = computeLevel(samples);
			// The median removes noise, but lags behind a weight that is still rising.
			const measuredGrams = Math.min(
				Math.max(lastGrams, levelGrams),
				levelGrams + computeFlow(samples) * MAX_MEDIAN_LAG_SECONDS,
			);
			this.yieldGrams = roundToTenth(measuredGrams + dripGrams);
		}
		this.phase = "ended";
	}

	getProgress(): ShotProgress {
		const { phase, yieldGrams } = this;
		const { isStartedByTap } = this.options;
		if (!this.hasPoured()) {
			const timeSeconds = isStartedByTap ? roundToTenth(this.currentSeconds) : 0;
			return { phase, netGrams: 0, flowGramsPerSecond: 0, firstDripSeconds: null, timeSeconds, yieldGrams };
		}
		const endSeconds = yieldGrams === null ? this.currentSeconds : this.findStreamEnd(yieldGrams);
		return {
			phase,
			netGrams: yieldGrams ?? Math.max(this.getLastSample().grams, 0),
			flowGramsPerSecond: phase === "pouring" ? computeFlow(this.filter.samples) : 0,
			firstDripSeconds: isStartedByTap ? roundToTenth(this.getFirstDripTime()) : null,
			timeSeconds: roundToTenth(endSeconds - this.getStartTime()),
			yieldGrams,
		};
	}

	/** Null before the first drip. */
	buildCurve(): WeightCurve | null {
		if (!this.hasPoured()) return null;
		const startSeconds = this.getStartTime();
		const samples = [{ ...this.restSample, grams: 0 }, ...this.listPourSamples()];
		return buildWeightCurve(
			samples.map(({ timeSeconds, grams }) => ({ timeSeconds: timeSeconds - startSeconds, grams })),
		);
	}

	private handleDisturbance(): void {
		const { timeSeconds, grams } = this.getLastSample();
		if (this.phase !== "pouring" || this.currentSeconds - timeSeconds < END_TIMEOUT_SECONDS) return;
		if (!this.filter.isCupLifted) return;
		if (grams >= SHOT_RANGES.yield_g.min) this.endShot();
		else this.phase = "waiting";
	}

	private updatePhase(): void {
		const sample = this.getLastSample();
		if (sample.grams < EMPTY_CUP_GRAMS && sample.grams - this.computePastLevel(1) < MIN_GAIN_GRAMS) {
			this.phase = "waiting";
			this.restSample = sample;
			this.filter.trimSamples(END_TIMEOUT_SECONDS);
			this.readings = selectWindow(this.readings, READING_HISTORY_SECONDS);
		} else if (this.phase === "waiting") {
			if (this.hasMinPourGain() && this.isRising()) this.phase = "pouring";
		} else if (sample.grams >= SHOT_RANGES.yield_g.min && this.hasFlowEnded()) {
			this.endShot();
		}
	}

	private hasMinPourGain(): boolean {
		return this.getLastSample().grams - this.restSample.grams >= MIN_POUR_GRAMS;
	}

	private isRising(): boolean {
		const { count, seconds, minGainGrams } = POUR_INTERVALS;
		const gains = Array.from(
			{ length: count },
			(_value, index) =>
				this.computePastLevel(index * seconds) - this.computePastLevel((index + 1) * seconds),
		);
		return (
			gains.every((gain) => gain >= minGainGrams) ||
			this.computePastLevel(count * seconds) >= SHOT_RANGES.yield_g.min
		);
	}

	private hasFlowEnded(): boolean {
		const levelGrams = this.computePastLevel(0);
		const targetGrams = this.options.targetGrams ?? DEFAULT_TARGET_GRAMS;
		const timeoutSeconds =
			levelGrams < targetGrams * PAUSE.maxTargetFraction ? PAUSE.timeoutSeconds : END_TIMEOUT_SECONDS;
		const weights = [
			this.getLastSample().grams,
			this.computePastLevel(timeoutSeconds / 2),
			this.computePastLevel(timeoutSeconds),
		];
		return weights.every((grams) => Math.abs(grams - levelGrams) < MIN_GAIN_GRAMS / 2);
	}

	/** The last time at which the flow was half of its mean. The drips after it count as yield, but not as time. */
	private findStreamEnd(yieldGrams: number): number {
		const samples = this.listPourSamples();
		const risingSamples = this.listRisingSamples(yieldGrams);
		const meanFlow = computeGain(risingSamples) / computeDuration(risingSamples);
		const endSample = risingSamples.findLast(({ timeSeconds }) => {
			const nearSamples = selectWindow(samples, 1, timeSeconds + 0.5);
			return computeGain(nearSamples) / computeDuration(nearSamples) >= meanFlow / 2;
		});
		return (endSample ?? this.getLastSample()).timeSeconds;
	}

	private hasPoured(): boolean {
		return this.phase === "pouring" || this.yieldGrams !== null;
	}

	private computePastLevel(ageSeconds: number): number {
		return computeLevel(this.filter.samples, this.currentSeconds - ageSeconds);
	}

	private getLastSample(): WeightSample {
		return this.filter.samples.at(-1) ?? this.restSample;
	}

	private listPourSamples(): WeightSample[] {
		return this.filter
			.listTrustedSamples()
			.filter(({ timeSeconds }) => timeSeconds > this.restSample.timeSeconds);
	}

	/** The samples of the pour, up to the one from which the cup stays full. */
	private listRisingSamples(yieldGrams: number): WeightSample[] {
		const samples = this.listPourSamples();
		const fullIndex = samples.findLastIndex(({ grams }) => grams < yieldGrams - MIN_GAIN_GRAMS) + 1;
		return samples.slice(0, fullIndex + 1);
	}

	private getFirstDripTime(): number {
		return (this.listPourSamples()[0] ?? this.restSample).timeSeconds;
	}

	private getStartTime(): number {
		return this.options.isStartedByTap ? 0 : this.getFirstDripTime();
	}
}
