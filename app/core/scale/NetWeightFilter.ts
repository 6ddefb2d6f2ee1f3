import type { WeightSample } from "@/contract/weightCurve";

import { computeDuration, computeFlow, computeGain, computeLevel, selectWindow } from "./sampleWindows";

// A pump moves at most about 10 g/s, and a spout can release about 2 g at once.
const MAX_GRAMS_PER_SECOND = 10;
const MAX_SURGE_GRAMS = 2;
const NOISE_GRAMS = 0.5;
const MAX_DRIP_GRAMS = 0.35;
const STEADY_GRAMS = 0.2;
// A running machine that touches the scale or the cup shifts the reading by less than this, until it stops.
const MAX_CONTACT_GRAMS = 10;
// A scale spreads a sudden load over about this long.
const JUMP_SECONDS = 0.3;
// The lightest cup, of paper. It is above any first surge of coffee.
const MIN_CUP_GRAMS = 4;
const SETTLING_SECONDS = 0.55;
// A scale's own smoothing has converged by then, so a reading that still rises is flow.
const MAX_SETTLING_SECONDS = 2;
// A hand touches the cup for about this long before the reading jumps.
const GRIP_SECONDS = 0.8;
const MAX_FLOW_GROWTH = 1.5;

function isScaleZero(grams: number): boolean {
	return Math.abs(grams) < STEADY_GRAMS;
}

function isCupStep(grams: number): boolean {
	return grams > MIN_CUP_GRAMS || grams < -MAX_CONTACT_GRAMS;
}

function isContinuous(previous: WeightSample, next: WeightSample): boolean {
	const gain = next.grams - previous.grams;
	const maxGain = MAX_SURGE_GRAMS + MAX_GRAMS_PER_SECOND * (next.timeSeconds - previous.timeSeconds);
	return gain >= -NOISE_GRAMS && gain <= maxGain;
}

/** True if `samples` rose for longer than a sudden load does, and until just before `next`. */
function endsInFlow(samples: WeightSample[], next: WeightSample): boolean {
	const [first, ...laterSamples] = selectWindow(samples, JUMP_SECONDS, next.timeSeconds);
	const last = laterSamples.at(-1);
	return !!first && !!last && first.grams > NOISE_GRAMS && last.grams > first.grams;
}

/** Drops the last samples from the first one that the flow before them cannot explain. */
function dropGripSamples(samples: WeightSample[]): WeightSample[] {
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
		this.pendingReadings = [];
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
		// Flow that continues after the cup's weight has gone from the reading shows that no hand took the cup.
		const isCupTared = netGrams < -MAX_CONTACT_GRAMS && settled.grams >= -NOISE_GRAMS;
		const isFlowTared = Math.abs(settled.grams) <= NOISE_GRAMS && endsInFlow(this.samples, settled);
		const isUntouched = !isSteady && (isCupTared || isFlowTared);
		const samples = isUntouched ? this.samples : dropGripSamples(this.samples);
		const trusted = samples.at(-1) ?? settled;
		const gapFlow = isUntouched ? (computeFlow(samples) + computeFlow(readings)) / 2 : computeFlow(samples);
		const missedGrams = gapFlow * (settled.timeSeconds - trusted.timeSeconds);
		const expectedGrams = trusted.grams + missedGrams;
		const stepGrams = netGrams - expectedGrams;
		const isTare =
			Math.abs(settled.grams) <= NOISE_GRAMS + missedGrams &&
			(netGrams < trusted.grams - NOISE_GRAMS || stepGrams > MAX_CONTACT_GRAMS);

		if (isTare) {
			const hasCoffee = expectedGrams > 0 && (isPouring || !isSteady);
			this.setZero(hasCoffee ? settled.grams - (isSteady ? trusted.grams : expectedGrams) : 0);
			this.previousZeroGrams = this.zeroGrams;
		} else if (this.isLoadReleased(settled)) {
			this.setZero(this.previousZeroGrams);
		} else if (isPouring) {
			if (netGrams < trusted.grams - MAX_CONTACT_GRAMS) return;
			if (stepGrams <= MAX_CONTACT_GRAMS) this.loadGrams = 0;
			else if (Math.abs(stepGrams - this.loadGrams) > MAX_CONTACT_GRAMS) this.loadGrams = stepGrams;
		} else if (isSteady && isCupStep(computeLevel(readings) - this.zeroGrams - expectedGrams)) {
			this.previousZeroGrams = this.zeroGrams;
			this.setZero(computeLevel(readings));
			this.samples = [];
			return this.acceptReadings(readings.slice(-1));
		} else if (isCupStep(stepGrams + computeGain(readings))) {
			if (computeDuration(readings) < MAX_SETTLING_SECONDS) return;
			// The flow may have begun during the disturbance.
			const mayBeCoffee = isContinuous(this.samples.at(-1) ?? trusted, { ...settled, grams: netGrams });
			if (Math.abs(stepGrams) > MAX_CONTACT_GRAMS && !mayBeCoffee) this.setZero(settled.grams);
		}
		this.samples = samples;
		this.acceptReadings(readings);
	}
}
