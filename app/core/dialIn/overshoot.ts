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
import { findOpposedDescriptors, inferTaste, isBalanced } from "./taste";

const MIN_YIELD_GAP_G = 1;
const YIELD_MIDPOINT_STEP_G = 0.5;
/** Within these tolerances, a difference in taste is attributed to the other variable. */
const YIELD_TOLERANCE_FRACTION = 0.06;
const TEMPERATURE_TOLERANCE_C = 1;

/** An earlier shot that was balanced, or on the other side of balanced. */
interface Reference {
	shot: ShotFields;
	taste: CompassPoint;
}

function computeMidpoint(first: number, second: number, step: number): number {
	return roundDecimal(Math.round((first + second) / 2 / step) * step);
}

/** Extraction is corrected before strength. */
function getFaultAxis(taste: CompassPoint): keyof CompassPoint {
	return taste.extraction === 0 ? "strength" : "extraction";
}

/** "34 g was under-extracted and 40 g over-extracted" */
function describeOvershoot(
	context: AdviceContext,
	reference: Reference,
	formatValue: (shot: ShotFields) => string,
) {
	const axis = getFaultAxis(context.taste);
	const formatFault = (taste: CompassPoint) =>
		formatCompassLabel({ extraction: 0, strength: 0, [axis]: taste[axis] }).toLowerCase();
	const earlierResult = `${formatValue(reference.shot)} was ${formatFault(reference.taste)}`;
	return `${earlierResult} and ${formatValue(context.shot)} ${formatFault(context.taste)}`;
}

function adviseYieldBetween(context: AdviceContext, reference: Reference): Advice | null {
	const { shot, taste } = context;
	const requiredSign = taste.extraction === 0 ? Math.sign(taste.strength) : -Math.sign(taste.extraction);
	if (roundDecimal(reference.shot.yield_g - shot.yield_g) * requiredSign < MIN_YIELD_GAP_G) return null;
	// When both shots are weak, or both strong, this change would add to the fault that they share.
	const worsensStrength = taste.strength * requiredSign < 0;
	if (worsensStrength && taste.strength * reference.taste.strength > 0) return null;

	const formatYield = ({ yield_g }: ShotFields) => `${formatDecimal(yield_g)} g`;
	if (isBalanced(reference.taste)) {
		return {
			change: { kind: "yield", yield_g: reference.shot.yield_g },
			reason: `This bag was balanced at ${formatYield(reference.shot)}, so go back to it.`,
		};
	}
	return {
		change: {
			kind: "yield",
			yield_g: computeMidpoint(shot.yield_g, reference.shot.yield_g, YIELD_MIDPOINT_STEP_G),
		},
		reason: `${describeOvershoot(context, reference, formatYield)}, so go between.`,
	};
}

function adviseGrindBetween(context: AdviceContext, reference: Reference): Advice | null {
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

	const overshootText = describeOvershoot(context, reference, ({ grind }) => grind);
	const reason = `${overshootText}, so go between.`;
	const currentSetting = parseGrindNumber(shot.grind);
	const referenceSetting = parseGrindNumber(reference.shot.grind);
	if (currentSetting === null || referenceSetting === null) return { change: createChange(null), reason };

	const midpoint = computeMidpoint(currentSetting, referenceSetting, inferGrindStep(grinds));
	if (midpoint !== currentSetting && midpoint !== referenceSetting) {
		return { change: createChange(formatGrindSetting(midpoint, grinds)), reason };
	}
	// The settings are adjacent, and the grinder may have no position between them.
	const change = planChange(context, { direction: isUnderExtracted ? "longer" : "shorter", isSlight: true });
	return change && { change, reason: `Grind ${overshootText}, so fine-tune the yield.` };
}

function hasSimilarTemperature(first: ShotFields, second: ShotFields): boolean {
	if (first.temp_c === null || second.temp_c === null) return true;
	return Math.abs(first.temp_c - second.temp_c) <= TEMPERATURE_TOLERANCE_C;
}

function hasSameRecipe(first: ShotFields, second: ShotFields): boolean {
	return hasSameGrind(first, second) && Math.abs(first.yield_g - second.yield_g) < MIN_YIELD_GAP_G;
}

/** Newest first. Of several shots with one recipe, only the latest tasted one counts. */
function listReferences({ shot, taste, comparableShots }: AdviceContext): Reference[] {
	const tastedShots: Reference[] = [];
	for (const earlierShot of comparableShots) {
		const earlierTaste = inferTaste(earlierShot);
		if (!earlierTaste || findOpposedDescriptors(earlierShot) || !hasSimilarTemperature(earlierShot, shot))
			continue;
		if (tastedShots.some((later) => hasSameRecipe(later.shot, earlierShot))) continue;
		tastedShots.push({ shot: earlierShot, taste: earlierTaste });
	}
	const axis = getFaultAxis(taste);
	return tastedShots.filter((earlier) => isBalanced(earlier.taste) || earlier.taste[axis] * taste[axis] < 0);
}

/** Applies when a single change, of yield or of grind, took the taste past balanced. */
export function adviseOnOvershoot(context: AdviceContext): Advice | null {
	for (const reference of listReferences(context)) {
		const advice = hasSameGrind(reference.shot, context.shot)
			? adviseYieldBetween(context, reference)
			: adviseGrindBetween(context, reference);
		if (advice) return advice;
	}
	return null;
}
