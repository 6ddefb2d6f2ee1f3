import type { WeightSample } from "@/contract/weightCurve";

import {
	dropGripSamples,
	hasFlow,
	isContinuous,
	isCupStep,
	isScaleZero,
	JUMP_SECONDS,
	MAX_CONTACT_GRAMS,
	MAX_SETTLING_SECONDS,
	MAX_SURGE_GRAMS,
	MIN_CUP_GRAMS,
	NOISE_GRAMS,
	SETTLING_SECONDS,
	STEADY_GRAMS,
} from "./readingLimits";
import { computeDuration, computeFlow, computeGain, computeLevel, selectWindow } from "./sampleWindows";

/**
 * Converts a scale's readings to the weight of the coffee alone. Coffee only adds weight, at a limited rate. Any
 * other change is a disturbance, whose readings are withheld until they settle and show its cause.
 */
export class NetWeightFilter {
	/** Net weights, oldest first, with a gap for each disturbance. */
	samples: WeightSample[] = [];
	/** The reading of the empty cup. */
	private zeroGrams = 0;
	private previousZeroGrams = 0;
	/** An object that was added during the pour, such as a spoon. */
	private loadGrams = 0;
	/** The change of the reading across the last disturbance, and whether it was read as a new cup. */
	private lastShift = { grams: 0, isCup: false };
	/** The jump that began `pendingReadings`. A tare is a disturbance's only jump, where a bump has several. */
	private jump = { isFirst: false, isDownward: false, isAfterFlow: false };
	private lastAcceptedReading: WeightSample = { timeSeconds: 0, grams: 0 };
	/** The last `JUMP_SECONDS` of continuous readings. */
	private recentReadings: WeightSample[] = [];
	/** The readings since the last jump. Empty when there is no disturbance. */
	private pendingReadings: WeightSample[] = [];

	get isDisturbed(): boolean {
		return this.pendingReadings.length > 0;
	}

	/** During a pour, only the readings of a scale without its cup stay pending after they have settled. */
	get isCupLifted(): boolean {
		return computeDuration(this.pendingReadings) >= SETTLING_SECONDS;
	}

	/** `samples`, without those that led up to the current disturbance. */
	listTrustedSamples(): WeightSample[] {
		return this.isDisturbed ? dropGripSamples(this.samples) : this.samples;
	}

	addReading(reading: WeightSample, isPouring: boolean): void {
		const previous = this.recentReadings.at(-1);
		const isJump = this.recentReadings.some((recent) => !isContinuous(recent, reading));
		this.recentReadings = isJump ? [reading] : selectWindow([...this.recentReadings, reading], JUMP_SECONDS);
		if (!previous) this.setZero(reading.grams);

		if (isJump) {
			this.jump = {
				isFirst: !this.isDisturbed,
				isDownward: !!previous && reading.grams < previous.grams,
				isAfterFlow: hasFlow(this.pendingReadings),
			};
			this.pendingReadings = [reading];
		} else if (!this.isDisturbed) {
			// The tare of a small residue is no jump, so only the readings at the scale's own zero reveal it.
			if (!isPouring && previous && isScaleZero(previous.grams) && isScaleZero(reading.grams))
				this.setZero(0);
			this.acceptReadings([reading]);
		} else {
			this.pendingReadings.push(reading);
			if (computeDuration(this.pendingReadings) >= SETTLING_SECONDS) this.resolveDisturbance(isPouring);
		}
	}

	trimSamples(durationSeconds: number): void {
		this.samples = selectWindow(this.samples, durationSeconds);
	}

	private setZero(grams: number): void {
		// The scale's own zero averages many readings, so it is more exact than one of them.
		this.zeroGrams = isScaleZero(grams) ? 0 : grams;
		this.loadGrams = 0;
	}

	private acceptReadings(readings: WeightSample[]): void {
		for (const { timeSeconds, grams } of readings) {
			this.samples.push({ timeSeconds, grams: grams - this.zeroGrams - this.loadGrams });
		}
		this.lastAcceptedReading = readings.at(-1) ?? this.lastAcceptedReading;
		this.pendingReadings = [];
	}

	/** True if a rising weight fell in one jump to zero, plus what flowed until `settled`. */
	private isFlowTared(settled: WeightSample): boolean {
		const gapSeconds = settled.timeSeconds - this.lastAcceptedReading.timeSeconds;
		return (
			this.jump.isFirst &&
			this.jump.isDownward &&
			computeGain(selectWindow(this.samples, JUMP_SECONDS / 2)) > 0 &&
			Math.abs(settled.grams) <= NOISE_GRAMS + computeFlow(this.pendingReadings) * gapSeconds
		);
	}

	/** True if the load that was read as a cup, such as a finger, is removed while the coffee's weight remains. */
	private isLoadReleased({ timeSeconds, grams }: WeightSample): boolean {
		const last = this.samples.at(-1);
		if (!last) return false;
		const hasFallen = grams - this.zeroGrams < last.grams - MIN_CUP_GRAMS;
		const released = { timeSeconds, grams: grams - this.previousZeroGrams };
		return (
			hasFallen && (Math.abs(released.grams - last.grams) < MAX_SURGE_GRAMS || isContinuous(last, released))
		);
	}

	/** Leaves the readings pending while the cup is off the scale, or a new cup's reading is still converging. */
	private resolveDisturbance(isPouring: boolean): void {
		const readings = this.pendingReadings;
		const [settled] = readings;
		if (!settled) return;
		const isSteady = Math.abs(computeGain(selectWindow(readings, SETTLING_SECONDS))) <= STEADY_GRAMS;
		const netGrams = settled.grams - this.zeroGrams;
		const shiftGrams = settled.grams - this.lastAcceptedReading.grams;
		// A load takes away as much as it added, whatever was poured meanwhile.
		const isShiftReversed =
			this.lastShift.grams > MIN_CUP_GRAMS && Math.abs(shiftGrams + this.lastShift.grams) < MAX_SURGE_GRAMS;
		const isContactReleased = isShiftReversed && this.lastShift.grams <= MAX_CONTACT_GRAMS;
		// Flow that continues after the cup's weight has gone from the reading shows that no hand took the cup.
		const isCupTared = netGrams < -MAX_CONTACT_GRAMS && settled.grams >= -NOISE_GRAMS;
		const isUntouched = !isSteady && (isCupTared || this.isFlowTared(settled));
		const samples = isUntouched ? this.samples : dropGripSamples(this.samples);
		const trusted = samples.at(-1) ?? settled;
		const gapFlow = isUntouched ? (computeFlow(samples) + computeFlow(readings)) / 2 : computeFlow(samples);
		const missedGrams = gapFlow * (settled.timeSeconds - trusted.timeSeconds);
		const expectedGrams = trusted.grams + missedGrams;
		const stepGrams = netGrams - expectedGrams;
		const isTare =
			!isContactReleased &&
			Math.abs(settled.grams) <= NOISE_GRAMS + missedGrams &&
			(netGrams < trusted.grams - NOISE_GRAMS || stepGrams > MAX_CONTACT_GRAMS);
		// If the weight rose under a press or after its release, what remains is coffee and not a paper cup.
		const isPressDuringFlow =
			this.jump.isDownward &&
			(this.jump.isAfterFlow || hasFlow(readings)) &&
			Math.abs(shiftGrams) <= MAX_CONTACT_GRAMS;

		if (isTare) {
			const hasCoffee = expectedGrams > 0 && (isPouring || !isSteady);
			this.setZero(hasCoffee ? settled.grams - (isSteady ? trusted.grams : expectedGrams) : 0);
			this.previousZeroGrams = this.zeroGrams;
		} else if (this.isLoadReleased(settled) || (isShiftReversed && this.lastShift.isCup)) {
			this.setZero(this.previousZeroGrams);
		} else if (isPouring) {
			if (netGrams < trusted.grams - MAX_CONTACT_GRAMS) return;
			if (stepGrams <= MAX_CONTACT_GRAMS) this.loadGrams = 0;
			else if (Math.abs(stepGrams - this.loadGrams) > MAX_CONTACT_GRAMS) this.loadGrams = stepGrams;
		} else if (
			!isPressDuringFlow &&
			isSteady &&
			isCupStep(computeLevel(readings) - this.zeroGrams - expectedGrams)
		) {
			this.lastShift = { grams: shiftGrams, isCup: true };
			this.previousZeroGrams = this.zeroGrams;
			this.setZero(computeLevel(readings));
			this.samples = [];
			return this.acceptReadings(readings.slice(-1));
		} else if (!isPressDuringFlow && isCupStep(stepGrams + computeGain(readings))) {
			if (computeDuration(readings) < MAX_SETTLING_SECONDS) return;
			// The flow may have begun during the disturbance.
			const mayBeCoffee = isContinuous(this.samples.at(-1) ?? trusted, { ...settled, grams: netGrams });
			if (Math.abs(stepGrams) > MAX_CONTACT_GRAMS && !mayBeCoffee) this.setZero(settled.grams);
		}
		this.lastShift = { grams: shiftGrams, isCup: false };
		this.samples = samples;
		this.acceptReadings(readings);
	}
}
