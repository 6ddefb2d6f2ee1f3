import { parseGrindNumber } from "@/app/core/shots/grindSettings";
import type { CompassPoint } from "@/contract/compass";
import { roundDecimal } from "@/contract/decimal";
import { SHOT_RANGES } from "@/contract/shot";

import type { AdviceContext } from "./adviceContext";
import type { GrindChange, GrindDirection, RecipeChange } from "./dialIn.model";
import type { GrinderModel } from "./grinderModel";
import { formatGrindSetting, inferGrindStep } from "./grindScale";

export interface Adjustment {
	direction: "longer" | "shorter" | GrindDirection;
	isSlight: boolean;
}

export const USUAL_TIME_S = { min: 25, max: 35 };
/** The time that a grind change aims for, after a shot outside `USUAL_TIME_S`. */
const TARGET_TIME_S = { finer: 28, coarser: 32 };
/** A faster shot is never ground coarser, and a slower one never finer. */
export const GRIND_TIME_LIMITS_S = { min: 15, max: 45 };
/** A yield change never moves away from espresso beyond these ratios. */
const RATIO_LIMITS = { min: 1, max: 4 };

const YIELD_FRACTION = { base: 0.05, perCompassUnit: 0.02 };
const LOG_TIME_CHANGE = { perCompassUnit: 0.05, maxPerCompassUnit: 0.15, max: Math.log(2) };
const SLIGHT_FACTOR = 0.5;
// Limits on extrapolation, as multiples of the model's `typicalAdjustment`.
const MAX_ADJUSTMENT_FACTOR = 3;
const OUTLIER_DISTANCE_FACTOR = 10;

function computeDistance({ extraction, strength }: CompassPoint): number {
	return Math.hypot(extraction, strength);
}

function planYieldChange({ shot, taste }: AdviceContext, { direction, isSlight }: Adjustment) {
	const fraction = YIELD_FRACTION.base + YIELD_FRACTION.perCompassUnit * computeDistance(taste);
	const slightFraction = Math.max(YIELD_FRACTION.base, fraction * SLIGHT_FACTOR);
	const grams = Math.max(1, shot.yield_g * (isSlight ? slightFraction : fraction));
	if (direction === "longer") {
		const maxYield = Math.min(SHOT_RANGES.yield_g.max, Math.floor(shot.dose_g * RATIO_LIMITS.max));
		return maxYield - shot.yield_g < 1 ? null : Math.min(maxYield, Math.round(shot.yield_g + grams));
	}
	const minYield = Math.max(SHOT_RANGES.yield_g.min, Math.ceil(shot.dose_g * RATIO_LIMITS.min));
	return shot.yield_g - minYield < 1 ? null : Math.max(minYield, Math.round(shot.yield_g - grams));
}

/** The magnitude of the change in log time that a grind change aims for. */
function computeTargetLogChange(
	{ shot, taste }: AdviceContext,
	{ direction, isSlight }: GrindChange,
): number {
	const distance = computeDistance(taste);
	const changeForTaste = LOG_TIME_CHANGE.perCompassUnit * distance * (isSlight ? SLIGHT_FACTOR : 1);
	const isTimeUnusual =
		direction === "finer" ? shot.time_s < USUAL_TIME_S.min : shot.time_s > USUAL_TIME_S.max;
	const changeForTime = isTimeUnusual ? Math.abs(Math.log(TARGET_TIME_S[direction] / shot.time_s)) : 0;
	return Math.max(changeForTaste, Math.min(changeForTime, LOG_TIME_CHANGE.maxPerCompassUnit * distance));
}

/** Whether `setting` is far from every other setting in `grinds`, as 125 typed for 12.5 is. */
function isOutlierSetting(setting: number, grinds: readonly string[], model: GrinderModel): boolean {
	const maxDistance = OUTLIER_DISTANCE_FACTOR * model.typicalAdjustment;
	return !grinds
		.map(parseGrindNumber)
		.some((other) => other !== null && other !== setting && Math.abs(other - setting) <= maxDistance);
}

function planGrindChange(
	context: AdviceContext,
	direction: GrindDirection,
	isSlight: boolean,
): GrindChange | null {
	const { shot, model, grinds } = context;
	const isFiner = direction === "finer";
	if (isFiner ? shot.time_s > GRIND_TIME_LIMITS_S.max : shot.time_s < GRIND_TIME_LIMITS_S.min) return null;

	const change: GrindChange = { kind: "grind", direction, isSlight, setting: null, timeChangeSeconds: null };
	const currentSetting = parseGrindNumber(shot.grind);
	if (model === null || currentSetting === null) return change;
	if (isOutlierSetting(currentSetting, grinds, model)) return change;

	const step = inferGrindStep(grinds);
	const logChangePerStep = Math.abs(model.logFlowSlope) * step;
	const stepCount = Math.min(
		Math.max(1, Math.round(computeTargetLogChange(context, change) / logChangePerStep)),
		Math.round((MAX_ADJUSTMENT_FACTOR * model.typicalAdjustment) / step),
		Math.floor(LOG_TIME_CHANGE.max / logChangePerStep),
	);
	if (stepCount === 0) return change;

	const dialSign = Math.sign(model.logFlowSlope) * (isFiner ? -1 : 1);
	const setting = Math.max(0, roundDecimal(currentSetting + dialSign * stepCount * step));
	if (setting === currentSetting) return null;

	const predictedTime = shot.time_s / Math.exp(model.logFlowSlope * (setting - currentSetting));
	const timeChange = predictedTime - shot.time_s;
	return {
		...change,
		setting: formatGrindSetting(setting, grinds),
		timeChangeSeconds: Math.abs(timeChange) < 1 ? null : Math.round(timeChange),
	};
}

/** Sizes `adjustment` for the shot. Returns null when the recipe is at its limit in that direction. */
export function planChange(context: AdviceContext, adjustment: Adjustment): RecipeChange | null {
	const { direction, isSlight } = adjustment;
	if (direction === "finer" || direction === "coarser") return planGrindChange(context, direction, isSlight);
	const yield_g = planYieldChange(context, adjustment);
	return yield_g === null ? null : { kind: "yield", yield_g };
}
