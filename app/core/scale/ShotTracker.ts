import type { ClockGateway } from "@/app/core/device/device.gateway";
import type { WeightCurve } from "@/contract/weightCurve";

import { computeSecondsUntilStop } from "./pumpStop";
import { WEIGHT_TIMEOUT_MS } from "./ScaleConnection";
import { ShotDetector, type ShotProgress } from "./ShotDetector";

const STOP_HYSTERESIS_GRAMS = 6;

export interface TrackedShot extends ShotProgress {
	curve: WeightCurve | null;
	/** Once 0, it stays 0 within `STOP_HYSTERESIS_GRAMS` of the target, although the flow then falls. */
	secondsUntilStop: number | null;
	/** True after a gap in the samples. The other fields then keep their values from before the gap. */
	isInterrupted: boolean;
}

export const UNSTARTED_SHOT: TrackedShot = {
	phase: "waiting",
	netGrams: 0,
	flowGramsPerSecond: 0,
	firstDripSeconds: null,
	timeSeconds: 0,
	yieldGrams: null,
	curve: null,
	secondsUntilStop: null,
	isInterrupted: false,
};

/** Feeds a live scale to the detector for one shot. */
export class ShotTracker {
	private shot = UNSTARTED_SHOT;
	private detector: ShotDetector;
	private readonly originMs: number;
	private isFinished = false;
	private lastSampleMs: number | null = null;

	/** With a null `startedAtMs`, the first drip starts the shot. */
	constructor(
		private readonly clock: ClockGateway,
		private readonly startedAtMs: number | null,
		readonly targetGrams: number | null,
	) {
		this.detector = this.createDetector();
		this.originMs = startedAtMs ?? clock.getTime();
	}

	get isPourStarting(): boolean {
		return this.detector.isPourStarting;
	}

	/** `grams` is null while the scale is not connected. */
	addSample(grams: number | null): TrackedShot {
		if (this.isFinished || this.shot.isInterrupted || this.shot.phase === "ended") return this.shot;
		if (grams === null && this.lastSampleMs === null) return this.shot;
		const timeMs = this.clock.getTime();
		if (grams === null || timeMs - (this.lastSampleMs ?? this.originMs) > WEIGHT_TIMEOUT_MS) this.handleGap();
		if (grams === null || this.shot.isInterrupted) return this.shot;

		this.lastSampleMs = timeMs;
		const progress = this.detector.addSample({ timeSeconds: (timeMs - this.originMs) / 1000, grams });
		this.shot = {
			...progress,
			curve: this.detector.buildCurve(),
			secondsUntilStop: this.computeCountdown(progress),
			isInterrupted: false,
		};
		return this.shot;
	}

	recordSentTare(): void {
		this.detector.recordSentTare();
	}

	isYieldEstimated(): boolean {
		return this.detector.isYieldEstimated();
	}

	/** Ends the shot at its latest sample. */
	finish(): TrackedShot {
		this.isFinished = true;
		if (this.shot.isInterrupted) return this.shot;
		return { ...this.shot, ...this.detector.finish(), curve: this.detector.buildCurve() };
	}

	private computeCountdown(progress: ShotProgress): number | null {
		if (this.targetGrams === null) return null;
		const isNearTarget = this.targetGrams - progress.netGrams <= STOP_HYSTERESIS_GRAMS;
		if (this.shot.secondsUntilStop === 0 && isNearTarget) return 0;
		return computeSecondsUntilStop(progress, this.targetGrams);
	}

	private createDetector(): ShotDetector {
		return new ShotDetector({ isStartedByTap: this.startedAtMs !== null, targetGrams: this.targetGrams });
	}

	/** A change of weight across a gap could be espresso, a cup or a tare. */
	private handleGap(): void {
		const hasStarted = this.startedAtMs !== null || this.shot.phase !== "waiting";
		if (hasStarted) this.shot = { ...this.shot, isInterrupted: true };
		else this.detector = this.createDetector();
	}
}
