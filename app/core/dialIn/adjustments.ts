import { formatGrindSetting, parseGrindNumber } from "@/app/core/shots/grindSettings";
import type { CompassPoint } from "@/contract/compass";
import { roundDecimal } from "@/contract/decimal";
import { SHOT_RANGES } from "@/contract/shot";

import type { AdviceContext } from "./adviceContext";
import type { GrindChange, GrindDirection, RecipeChange } from "./dialIn.model";
import type { GrinderModel } from "./grinderModel";
import { inferGrindStep } from "./grindScale";

export interface Adjustment {
	direction: "longer" | "shorter" | GrindDirection;
	isSlight: boolean;
}

export const USUAL_TIME_S = { min: 25, max: 35 };
/** The time that a grind change aims for, after a shot outside `USUAL_TIME_S`. */
const TARGET_TIME_S = { finer: 28, coarser: 32 };

const YIELD_FRACTION = { base: 0.05, perCompassUnit: 0.02 };
const LOG_TIME_CHANGE = { perCompassUnit: 0.05, maxPerCompassUnit: 0.15, max: Math.log(2) };
const SLIGHT_FACTOR = 0.5;
// Limits on extrapolation, as multiples of the model's `typicalAdjustment`.
const MAX_ADJUSTMENT_FACTOR = 3;
const OUTLIER_DISTANCE_FACTOR = 10;

function computeDistance({ extraction, strength }: CompassPoint): number {
	return Math.hypot(extraction, strength);
}

function planYieldChange(
	{ shot, taste }: AdviceContext,
	{ direction, isSlight }: Adjustment,
): RecipeChange | null {
	const fraction = YIELD_FRACTION.base + YIELD_FRACTION.perCompassUnit * computeDistance(taste);
	const slightFraction = Math.max(YIELD_FRACTION.base, fraction * SLIGHT_FACTOR);
	const grams = Math.max(1, shot.yield_g * (isSlight ? slightFraction : fraction));
	const yield_g =
		direction === "longer"
			? Math.min(SHOT_RANGES.yield_g.max, Math.round(shot.yield_g + grams))
			: Math.max(SHOT_RANGES.yield_g.min, Math.round(shot.yield_g - grams));
	return yield_g === shot.yield_g ? null : { kind: "yield", yield_g };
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

/** Keeps the predicted time within a factor of two of `time_s`, and within `SHOT_RANGES`. */
function computeMaxLogChange(time_s: number, direction: GrindDirection): number {
	const timeLimit = direction === "finer" ? SHOT_RANGES.time_s.max : SHOT_RANGES.time_s.min;
	return Math.min(LOG_TIME_CHANGE.max, Math.abs(Math.log(timeLimit / time_s)));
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
	const change: GrindChange = { kind: "grind", direction, isSlight, setting: null, timeChangeSeconds: null };
	const currentSetting = parseGrindNumber(shot.grind);
	if (model === null || currentSetting === null) return change;
	if (isOutlierSetting(currentSetting, grinds, model)) return change;

	const step = inferGrindStep(grinds);
	const logChangePerStep = Math.abs(model.logFlowSlope) * step;
	const stepCount = Math.min(
		Math.max(1, Math.round(computeTargetLogChange(context, change) / logChangePerStep)),
		Math.round((MAX_ADJUSTMENT_FACTOR * model.typicalAdjustment) / step),
		Math.floor(computeMaxLogChange(shot.time_s, direction) / logChangePerStep),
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
	return planYieldChange(context, adjustment);
}
