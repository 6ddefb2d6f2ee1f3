import { parseGrindNumber } from "@/app/core/shots/grindSettings";
import { type CompassPoint, formatCompassLabel } from "@/contract/compass";
import { formatDecimal, roundDecimal } from "@/contract/decimal";
import type { ShotFields } from "@/contract/shot";

import { planChange } from "./adjustments";
import type { AdviceContext } from "./adviceContext";
import { computeLogFlowChange, hasSameGrind } from "./comparability";
import type { Advice, GrindChange } from "./dialIn.model";
import { predictLogFlowChange } from "./grinderModel";
import { formatGrindSetting, inferGrindStep } from "./grindScale";
import { hasCorrectiveYield, listReferenceShots, type TastedShot } from "./referenceShots";
import { getFaultAxis, isBalanced } from "./taste";

const YIELD_STEP_G = 0.5;
/** Within this tolerance, a difference in taste is attributed to the grind. */
const YIELD_TOLERANCE_FRACTION = 0.06;

/** A yield or setting, and the compass value that it gave on the fault axis. */
interface FaultSample {
	value: number;
	fault: number;
}

/**
 * The multiple of `step` nearest to where the fault crosses zero, which is the midpoint for equal faults.
 * Null when no multiple lies strictly between the two values.
 */
function interpolateValue(current: FaultSample, earlier: FaultSample, step: number): number | null {
	const countSteps = (value: number) => roundDecimal(value / step, 6);
	const minStepCount = Math.floor(countSteps(Math.min(current.value, earlier.value))) + 1;
	const maxStepCount = Math.ceil(countSteps(Math.max(current.value, earlier.value))) - 1;
	if (minStepCount > maxStepCount) return null;
	const fraction = current.fault / (current.fault - earlier.fault);
	const stepCount = Math.round(countSteps(current.value + fraction * (earlier.value - current.value)));
	return roundDecimal(Math.min(maxStepCount, Math.max(minStepCount, stepCount)) * step);
}

/** "34 g was under-extracted and 40 g over-extracted" */
function describeOvershoot(
	context: AdviceContext,
	reference: TastedShot,
	formatValue: (shot: ShotFields) => string,
) {
	const axis = getFaultAxis(context.taste);
	const formatFault = (taste: CompassPoint) =>
		formatCompassLabel({ extraction: 0, strength: 0, [axis]: taste[axis] }).toLowerCase();
	const earlierResult = `${formatValue(reference.shot)} was ${formatFault(reference.taste)}`;
	return `${earlierResult} and ${formatValue(context.shot)} ${formatFault(context.taste)}`;
}

function adviseYieldBetween(context: AdviceContext, reference: TastedShot): Advice | null {
	const { shot, taste } = context;
	if (!hasCorrectiveYield(reference, context)) return null;
	// When both shots are weak, or both strong, this change would add to the fault that they share.
	const worsensStrength = taste.extraction * taste.strength > 0;
	if (worsensStrength && taste.strength * reference.taste.strength > 0) return null;

	const formatYield = ({ yield_g }: ShotFields) => `${formatDecimal(yield_g)} g`;
	if (isBalanced(reference.taste)) {
		return {
			change: { kind: "yield", yield_g: reference.shot.yield_g },
			reason: `This bag was balanced at ${formatYield(reference.shot)}, so go back to it.`,
		};
	}
	const axis = getFaultAxis(taste);
	const yield_g = interpolateValue(
		{ value: shot.yield_g, fault: taste[axis] },
		{ value: reference.shot.yield_g, fault: reference.taste[axis] },
		YIELD_STEP_G,
	);
	const reason = `${describeOvershoot(context, reference, formatYield)}, so go between.`;
	return yield_g === null ? null : { change: { kind: "yield", yield_g }, reason };
}

function adviseGrindBetween(context: AdviceContext, reference: TastedShot): Advice | null {
	const { shot, taste, model, grinds } = context;
	const hasSimilarYield = Math.abs(reference.shot.yield_g / shot.yield_g - 1) <= YIELD_TOLERANCE_FRACTION;
	if (taste.extraction === 0 || !hasSimilarYield) return null;
	// The less extracted shot must not be the finer one, by its flow or by the model.
	const logFlowChanges = [
		computeLogFlowChange(shot, reference.shot),
		predictLogFlowChange(model, shot, reference.shot) ?? 0,
	];
	if (logFlowChanges.some((logFlowChange) => logFlowChange * taste.extraction < 0)) return null;

	const isUnderExtracted = taste.extraction < 0;
	const createChange = (setting: string | null): GrindChange => ({
		kind: "grind",
		direction: isUnderExtracted ? "finer" : "coarser",
		isSlight: false,
		setting,
		timeChangeSeconds: null,
	});
	if (isBalanced(reference.taste)) {
		const reason = `This bag was balanced at ${reference.shot.grind}, so go back to it.`;
		return { change: createChange(reference.shot.grind), reason };
	}

	// Grind moves strength with extraction, so it cannot correct a shot that is as weak as it is over-extracted.
	if ((taste.extraction + taste.strength) * taste.extraction <= 0) return null;

	const overshootText = describeOvershoot(context, reference, ({ grind }) => grind);
	const reason = `${overshootText}, so go between.`;
	const currentSetting = parseGrindNumber(shot.grind);
	const referenceSetting = parseGrindNumber(reference.shot.grind);
	if (currentSetting === null || referenceSetting === null) return { change: createChange(null), reason };

	const setting = interpolateValue(
		{ value: currentSetting, fault: taste.extraction },
		{ value: referenceSetting, fault: reference.taste.extraction },
		inferGrindStep(grinds),
	);
	if (setting !== null) return { change: createChange(formatGrindSetting(setting, grinds)), reason };

	// The settings are adjacent, and the grinder may have no position between them.
	const change = planChange(context, { direction: isUnderExtracted ? "longer" : "shorter", isSlight: true });
	return change && { change, reason: `Grind ${overshootText}, so fine-tune the yield.` };
}

/** Ends a cycle in which yield only exchanges under-extracted for weak, or over-extracted for strong. */
function adviseOnYieldTradeOff(context: AdviceContext, reference: TastedShot): Advice | null {
	const { taste } = context;
	// Yield moves extraction and strength in opposite directions, so only grind changes their sum.
	const tasteSum = taste.extraction + taste.strength;
	const referenceSum = reference.taste.extraction + reference.taste.strength;
	const callsForYield = taste.extraction * taste.strength <= 0;
	const fault = taste[getFaultAxis(taste)];
	const sumsAgreeWithFault = tasteSum * fault > 0 && referenceSum * fault > 0;
	if (!callsForYield || !sumsAgreeWithFault || !hasCorrectiveYield(reference, context)) return null;

	const change = planChange(context, { direction: tasteSum < 0 ? "finer" : "coarser", isSlight: true });
	const faults = tasteSum < 0 ? "under-extracted for weak" : "over-extracted for strong";
	return change && { change, reason: `Yield only traded ${faults}, so change the grind.` };
}

function adviseFromReference(context: AdviceContext, reference: TastedShot): Advice | null {
	const axis = getFaultAxis(context.taste);
	const hasSameFault = reference.taste[axis] * context.taste[axis] > 0;
	if (hasSameFault) return null;

	const isSameGrind = hasSameGrind(reference.shot, context.shot);
	const hasOnlyOtherFault = reference.taste[axis] === 0 && !isBalanced(reference.taste);
	if (hasOnlyOtherFault) return isSameGrind ? adviseOnYieldTradeOff(context, reference) : null;
	return isSameGrind ? adviseYieldBetween(context, reference) : adviseGrindBetween(context, reference);
}

/** Applies when a shot that differs only in yield, or only in grind, did not have this shot's fault. */
export function adviseOnOvershoot(context: AdviceContext): Advice | null {
	for (const reference of listReferenceShots(context)) {
		const advice = adviseFromReference(context, reference);
		if (advice) return advice;
	}
	return null;
}
