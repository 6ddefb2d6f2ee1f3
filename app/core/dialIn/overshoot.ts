import { type CompassPoint, formatCompassLabel } from "@/contract/compass";
import { formatDecimal } from "@/contract/decimal";
import type { ShotFields } from "@/contract/shot";

import { planChange } from "./adjustments";
import type { AdviceContext } from "./adviceContext";
import { hasSameGrind } from "./comparability";
import type { Advice } from "./dialIn.model";
import { adviseGrindBetween, adviseOnGrindOvershoot, selectGrindDirection } from "./grindOvershoot";
import { interpolateValue } from "./interpolation";
import {
	computeCorrectiveYieldGap,
	isExplainedByYield,
	listReferenceShots,
	type TastedShot,
	YIELD_NOISE_G,
} from "./referenceShots";
import { computeGrindError, getFaultAxis, isBalanced } from "./taste";

const YIELD_STEP_G = 0.5;

/** Returns the advice of `rule` for the newest reference shot to which it applies. */
function findReferenceAdvice(
	context: AdviceContext,
	rule: (context: AdviceContext, reference: TastedShot) => Advice | null,
): Advice | null {
	for (const reference of listReferenceShots(context)) {
		const advice = rule(context, reference);
		if (advice) return advice;
	}
	return null;
}

function formatYield({ yield_g }: ShotFields): string {
	return `${formatDecimal(yield_g)} g`;
}

function formatFault(taste: CompassPoint, axis: keyof CompassPoint): string {
	return formatCompassLabel({ extraction: 0, strength: 0, [axis]: taste[axis] }).toLowerCase();
}

/** "34 g was under-extracted and 40 g over-extracted" */
function describeYieldFaults({ shot, taste }: AdviceContext, reference: TastedShot): string {
	const axis = getFaultAxis(taste);
	const referenceAxis = reference.taste[axis] === 0 ? getFaultAxis(reference.taste) : axis;
	const earlierResult = `${formatYield(reference.shot)} was ${formatFault(reference.taste, referenceAxis)}`;
	return `${earlierResult} and ${formatYield(shot)} ${formatFault(taste, axis)}`;
}

function adviseBalancedYield(context: AdviceContext, reference: TastedShot): Advice | null {
	if (computeCorrectiveYieldGap(reference, context) < YIELD_NOISE_G) return null;
	return {
		change: { kind: "yield", yield_g: reference.shot.yield_g },
		reason: `This bag was balanced at ${formatYield(reference.shot)}, so go back to it.`,
	};
}

function adviseYieldBetween(context: AdviceContext, reference: TastedShot): Advice | null {
	const { shot, taste } = context;
	// When both shots are weak, or both strong, this change would add to the fault that they share.
	const worsensStrength = taste.extraction * taste.strength > 0;
	if (worsensStrength && taste.strength * reference.taste.strength > 0) return null;

	const axis = getFaultAxis(taste);
	const yield_g = interpolateValue(
		{ value: shot.yield_g, error: taste[axis] },
		{ value: reference.shot.yield_g, error: reference.taste[axis] },
		YIELD_STEP_G,
	);
	const reason = `${describeYieldFaults(context, reference)}, so go between.`;
	return yield_g === null ? null : { change: { kind: "yield", yield_g }, reason };
}

/** Ends a cycle in which yield only exchanges under-extracted for weak, or over-extracted for strong. */
function adviseOnYieldCycle(context: AdviceContext, reference: TastedShot): Advice | null {
	const { taste } = context;
	const hasSameGrindError = computeGrindError(taste) * computeGrindError(reference.taste) > 0;
	const hasGrindRule = taste.extraction * taste.strength > 0;
	if (!hasSameGrindError || hasGrindRule) return null;

	const grindBetweenAdvice = findReferenceAdvice(context, adviseGrindBetween);
	if (grindBetweenAdvice) return grindBetweenAdvice;

	const change = planChange(context, { direction: selectGrindDirection(taste), isSlight: true });
	const reason = `${describeYieldFaults(context, reference)}, so yield alone won’t balance it.`;
	return change && { change, reason };
}

function adviseOnYieldOvershoot(context: AdviceContext, reference: TastedShot): Advice | null {
	if (!isExplainedByYield(reference, context)) return null;
	if (isBalanced(reference.taste)) return adviseBalancedYield(context, reference);
	const axis = getFaultAxis(context.taste);
	if (reference.taste[axis] === 0) return adviseOnYieldCycle(context, reference);
	return reference.taste[axis] * context.taste[axis] < 0 ? adviseYieldBetween(context, reference) : null;
}

function adviseFromReference(context: AdviceContext, reference: TastedShot): Advice | null {
	return hasSameGrind(reference.shot, context.shot)
		? adviseOnYieldOvershoot(context, reference)
		: adviseOnGrindOvershoot(context, reference);
}

/** Applies when a recent shot with another yield or grind did not have this shot's fault. */
export function adviseOnOvershoot(context: AdviceContext): Advice | null {
	return findReferenceAdvice(context, adviseFromReference);
}
