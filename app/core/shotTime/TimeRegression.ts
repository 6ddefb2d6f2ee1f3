import { millisecondsInDay } from "date-fns/constants";

import { KalmanFilter, type State, type Terms } from "./KalmanFilter";
import { convertToLogTime, USUAL_TIME_S } from "./logTime";
import type { DialScale, ShotConditions } from "./shotTime.model";
import type { Gaussian } from "./statistics";

const REFERENCE_SHOT = { dose_g: 18, yield_g: 36 };

const PRIORS = {
	grinderLevel: { mean: convertToLogTime(USUAL_TIME_S), variance: 0.5 ** 2 },
	// Flow speeds up as the puck dissolves, so twice the yield takes far less than twice the time.
	yieldExponent: { mean: 0.5, variance: 0.25 ** 2 },
	// A deeper puck resists in proportion, and is also packed tighter.
	doseExponent: { mean: 1.5, variance: 0.75 ** 2 },
};

/** Variances of log time. */
const VARIANCES = {
	betweenShots: 0.13 ** 2,
	betweenBags: 0.3 ** 2,
	betweenBrewers: 0.15 ** 2,
	betweenTextSettings: 0.4 ** 2,
	/** For the bag, which ages, and for the grinder, which wears and follows the weather. */
	driftPerDay: 0.025 ** 2,
	/** Backlash, and a dial that is not quite linear. */
	driftPerAdjustment: 0.06 ** 2,
};

/** `VARIANCES.betweenShots` counts as much as this many of the user's own shots. */
const NOISE_PRIOR_WEIGHT = 8;
const OUTLIER_SQUARED_SCORE = 3 ** 2;
/** The chance that an outlier is a lasting change, such as a recalibration. */
const LASTING_CHANGE_PROBABILITY = 0.1;
/** A move that should double or halve the time cannot hide in the noise. */
const LARGE_MOVE_EFFECT = Math.log(2);
/** At 15% for each adjustment, this is three standard deviations between bags. */
const UNUSUAL_START_ADJUSTMENT_COUNT = 6;
/** So large that the bag's level is learnt again from one shot. */
const LEVEL_RESET_VARIANCE = 10;

/** log time = grinder + bag + brewer + slope × position + exponents × log yield and log dose + noise */
export class TimeRegression {
	private readonly filter = new KalmanFilter();
	private readonly grinderLevel = this.filter.addState(PRIORS.grinderLevel);
	private readonly yieldExponent = this.filter.addState(PRIORS.yieldExponent);
	private readonly doseExponent = this.filter.addState(PRIORS.doseExponent);
	private readonly slope: State;
	private readonly levels = new Map<string, State>();
	private readonly noise = { variance: VARIANCES.betweenShots, weight: NOISE_PRIOR_WEIGHT };
	private readonly lastBagShots = new Map<string, { ageingDay: number; position: number | null }>();
	private lastDay: number | undefined;

	constructor(private readonly scale: DialScale) {
		// Nearly flat: `estimateSlope` applies the slope's real prior afterwards.
		this.slope = this.filter.addState({ mean: 0, variance: 1 / scale.adjustmentSize ** 2 });
	}

	/** Takes shots oldest first. `weight` is 1 for a time that was certainly measured. */
	observeShot(shot: ShotConditions, logTime: number, weight: number): void {
		const { day, ageingDay, position, move, bagLevel, drift, terms } = this.encodeShot(shot);
		this.filter.addDrift(bagLevel, drift.bag);
		this.filter.addDrift(this.grinderLevel, drift.grinder);
		let expected = this.filter.estimateSum(terms);
		const error = logTime - expected.mean;
		const isNewBag = !this.lastBagShots.has(shot.bag_id);
		if (isNewBag ? this.isUnusualStart(position, error) : this.isFalseMove(move, error)) {
			this.filter.addDrift(bagLevel, LEVEL_RESET_VARIANCE);
			expected = this.filter.estimateSum(terms);
		}

		const noiseVariance = this.noise.variance / weight;
		const errorVariance = expected.variance + noiseVariance;
		const squaredScore = (logTime - expected.mean) ** 2 / errorVariance;
		// An outlier gets the extra noise that would explain it, and makes room for the next shot to confirm it.
		const outlierVariance = errorVariance * Math.max(0, squaredScore / OUTLIER_SQUARED_SCORE - 1);
		this.filter.observeSum(expected, { mean: logTime, variance: noiseVariance + outlierVariance });
		this.filter.addDrift(bagLevel, LASTING_CHANGE_PROBABILITY * OUTLIER_SQUARED_SCORE * outlierVariance);

		this.learnNoise(squaredScore, weight * (noiseVariance / errorVariance) ** 2);
		this.lastBagShots.set(shot.bag_id, { ageingDay, position });
		this.lastDay = day;
	}

	predictLogTime(shot: ShotConditions): Gaussian {
		const { drift, terms } = this.encodeShot(shot);
		const { mean, variance } = this.filter.estimateSum(terms);
		return { mean, variance: variance + drift.bag + drift.grinder + this.noise.variance };
	}

	getSlope(): Gaussian {
		return this.filter.estimateState(this.slope);
	}

	setSlope(slope: Gaussian): void {
		this.filter.reviseSum(this.filter.estimateSum([{ state: this.slope, weight: 1 }]), slope);
	}

	/**
	 * Whether a bag's first `position` is far from the other bags', with a time that no known slope explains, as
	 * after the dial is zeroed. Comparing its times with theirs can reverse the slope's sign.
	 */
	private isUnusualStart(position: number | null, error: number): boolean {
		const { medianPosition, adjustmentSize } = this.scale;
		const move = (position ?? medianPosition) - medianPosition;
		const isFar = Math.abs(move) > UNUSUAL_START_ADJUSTMENT_COUNT * adjustmentSize;
		return isFar && (!this.isSlopeKnown() || this.isFalseMove(move, error));
	}

	private isSlopeKnown(): boolean {
		const { mean, variance } = this.getSlope();
		return mean ** 2 / variance > OUTLIER_SQUARED_SCORE;
	}

	/**
	 * Whether a large `move` had less than a third of its known effect, as when 21 is typed for 12 or the dial
	 * is zeroed. Such a shot has too much leverage to show as an outlier, and would flatten the slope.
	 */
	private isFalseMove(move: number, error: number): boolean {
		const effect = this.getSlope().mean * move;
		return this.isSlopeKnown() && Math.abs(effect) > LARGE_MOVE_EFFECT && (effect + error) / effect < 1 / 3;
	}

	/** Keeps a weighted mean of the noise variances that the prediction errors imply. */
	private learnNoise(squaredScore: number, weight: number): void {
		const impliedVariance = this.noise.variance * Math.min(squaredScore, OUTLIER_SQUARED_SCORE);
		this.noise.weight += weight;
		this.noise.variance += (weight / this.noise.weight) * (impliedVariance - this.noise.variance);
	}

	private getOrAddLevel(key: string, variance: number): State {
		const level = this.levels.get(key) ?? this.filter.addState({ mean: 0, variance });
		this.levels.set(key, level);
		return level;
	}

	/** The regression's terms for `shot`, and the variance that drift has added since the last shots. */
	private encodeShot({
		bag_id,
		brewerKey,
		pulled_at,
		grind,
		dose_g,
		yield_g,
		frozenDays = 0,
	}: ShotConditions) {
		const day = Date.parse(pulled_at) / millisecondsInDay;
		const ageingDay = day - frozenDays;
		const position = this.scale.findPosition(grind);
		const bagLevel = this.getOrAddLevel(`bag ${bag_id}`, VARIANCES.betweenBags);
		const terms: Terms = [
			{ state: this.grinderLevel, weight: 1 },
			{ state: bagLevel, weight: 1 },
			{ state: this.getOrAddLevel(`brewer ${brewerKey}`, VARIANCES.betweenBrewers), weight: 1 },
			{ state: this.yieldExponent, weight: Math.log(yield_g / REFERENCE_SHOT.yield_g) },
			{ state: this.doseExponent, weight: Math.log(dose_g / REFERENCE_SHOT.dose_g) },
			position === null
				? {
						state: this.getOrAddLevel(`setting ${grind.toLowerCase()}`, VARIANCES.betweenTextSettings),
						weight: 1,
					}
				: { state: this.slope, weight: position - this.scale.medianPosition },
		];

		const lastBagShot = this.lastBagShots.get(bag_id) ?? { ageingDay, position };
		const move = position === null ? 0 : position - (lastBagShot.position ?? position);
		const bagDrift =
			VARIANCES.driftPerDay * Math.abs(ageingDay - lastBagShot.ageingDay) +
			(VARIANCES.driftPerAdjustment * Math.abs(move)) / this.scale.adjustmentSize;
		const drift = {
			bag: Math.min(bagDrift, VARIANCES.betweenBags),
			grinder: VARIANCES.driftPerDay * Math.abs(day - (this.lastDay ?? day)),
		};
		return { day, ageingDay, position, move, bagLevel, drift, terms };
	}
}
