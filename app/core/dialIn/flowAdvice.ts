import { convertToLogTime } from "@/app/core/shotTime/logTime";
import { clampNumber } from "@/contract/clampNumber";
import { roundDecimal } from "@/contract/decimal";
import { formatRatio } from "@/contract/ratio";
import { SHOT_RANGES } from "@/contract/shot";

import { type AdviceContext, describeFaults } from "./adviceContext";
import type { Adjustment, Advice, RecipeChanges } from "./dialIn.model";
import { MIN_EFFECT, planGrindMove } from "./grindMove";
import {
	CORRECTION_SIGNS,
	findMeasuredFlowFault,
	type FlowFault,
	getTargetTime,
	hasRatioFault,
	TIME_TOLERANCES,
} from "./target";

/** A basket takes about a gram more or less than its nominal dose. */
const DOSE_CHANGE_G = 1;

const GRIND_LIMITS = {
	fast: { dialEnd: "the dial is at its finest known setting", stepSize: "a step finer is too much" },
	slow: { dialEnd: "the dial is at its coarsest known setting", stepSize: "a step coarser is too much" },
};

/** The change of log time that remains to reach the target after `changes`. */
function computeRemainingEffect(
	{ shot, target, dripTarget, predictTime }: AdviceContext,
	changes: RecipeChanges,
): number {
	const predictedLogTime = convertToLogTime(predictTime(changes).time_s);
	if (!dripTarget) return convertToLogTime(getTargetTime(target)) - predictedLogTime;
	// The model ignores a time from the first drip, so it supplies only the effect of `changes`.
	const changeEffect = predictedLogTime - convertToLogTime(predictTime({}).time_s);
	return Math.log(getTargetTime(dripTarget) / shot.time_s) - changeEffect;
}

/** Null at the dial's end, and when the nearest step would miss the target by more than no move does. */
function planGrindCorrection(
	context: AdviceContext,
	fault: FlowFault,
	changes: RecipeChanges,
): Adjustment | null {
	const sign = CORRECTION_SIGNS[fault];
	const effectSize = Math.max(MIN_EFFECT, sign * computeRemainingEffect(context, changes));
	const move = planGrindMove(context, sign * effectSize);
	if (!move) return null;
	const adjustment = { ...move, changes: { ...changes, ...move.changes } };
	const moveEffect =
		computeRemainingEffect(context, changes) - computeRemainingEffect(context, adjustment.changes);
	return Math.abs(moveEffect) > 2 * effectSize ? null : adjustment;
}

/** Null if the dose has moved that way since the bag's first shot, or leaves `SHOT_RANGES`. */
function findCorrectedDose({ shot, bagShots }: AdviceContext, fault: FlowFault): number | null {
	const dose_g = roundDecimal(shot.dose_g + CORRECTION_SIGNS[fault] * DOSE_CHANGE_G);
	const fitsBasket = Math.abs(dose_g - (bagShots.at(-1) ?? shot).dose_g) <= 1.5 * DOSE_CHANGE_G;
	return fitsBasket && dose_g === clampNumber(dose_g, SHOT_RANGES.dose_g) ? dose_g : null;
}

function correctFlow(
	context: AdviceContext,
	fault: FlowFault,
	changes: RecipeChanges,
	finding: string,
): Advice {
	const adjustment = planGrindCorrection(context, fault, changes);
	if (adjustment) return { kind: "change", ...adjustment, reason: `${finding}.` };

	const isAtDialEnd = planGrindMove(context, CORRECTION_SIGNS[fault]) === null;
	const limit = `${finding}, but ${GRIND_LIMITS[fault][isAtDialEnd ? "dialEnd" : "stepSize"]}`;
	const dose_g = findCorrectedDose(context, fault);
	if (dose_g !== null) return { kind: "change", changes: { ...changes, dose_g }, reason: `${limit}.` };
	if (changes.yield_g !== undefined) return { kind: "change", changes, reason: `${limit}.` };
	return { kind: "puckPreparation", changes, reason: `${limit}, so stir the grounds and tamp level.` };
}

export function adviseOnFlow(context: AdviceContext): Advice | null {
	return context.flowFault && correctFlow(context, context.flowFault, {}, describeFaults(context));
}

/** Returns to the target's ratio, and corrects the flow that is expected at that yield. */
export function adviseOnRatio(context: AdviceContext): Advice | null {
	const { shot, target, flowFault, predictTime } = context;
	if (!hasRatioFault(shot, target, flowFault)) return null;
	const yield_g = clampNumber(Math.round(shot.dose_g * target.ratio), SHOT_RANGES.yield_g);
	const ratioClause = `${yield_g < shot.yield_g ? "went on to" : "stopped at"} ${formatRatio(shot)}`;
	const finding = describeFaults(context, ratioClause);
	const fault =
		flowFault ??
		findMeasuredFlowFault({ ...shot, yield_g, ...predictTime({ yield_g }) }, target, TIME_TOLERANCES.none);
	if (!fault) return { kind: "change", changes: { yield_g }, reason: `${finding}.` };
	return correctFlow(context, fault, { yield_g }, finding);
}
