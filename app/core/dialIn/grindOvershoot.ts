import { formatGrindSetting, parseGrindNumber } from "@/app/core/shots/grindSettings";
import type { CompassPoint } from "@/contract/compass";

import type { AdviceContext } from "./adviceContext";
import { computeLogFlowChange, hasSameGrind } from "./comparability";
import type { Advice, GrindChange, GrindDirection } from "./dialIn.model";
import { predictLogFlowChange } from "./grinderModel";
import { inferGrindStep } from "./grindScale";
import { interpolateValue } from "./interpolation";
import { type TastedShot, YIELD_NOISE_G } from "./referenceShots";
import { computeGrindError, isBalanced } from "./taste";

export function selectGrindDirection(taste: CompassPoint): GrindDirection {
	return computeGrindError(taste) < 0 ? "finer" : "coarser";
}

function createGrindChange(taste: CompassPoint, setting: string | null): GrindChange {
	return {
		kind: "grind",
		direction: selectGrindDirection(taste),
		isSlight: true,
		setting,
		timeChangeSeconds: null,
	};
}

/** Whether the setting of `reference` lies in the direction that corrects the grind error of `shot`. */
function hasCorrectiveGrind({ shot, taste, model }: AdviceContext, reference: TastedShot): boolean {
	if (hasSameGrind(shot, reference.shot)) return false;
	const measuredChange = computeLogFlowChange(shot, reference.shot);
	const predictedChange = predictLogFlowChange(model, shot, reference.shot) ?? measuredChange;
	return [measuredChange, predictedChange].every((change) => change * computeGrindError(taste) > 0);
}

/** Null when a setting is not a number, or no known step lies between the two. */
function interpolateSetting({ shot, taste, grinds }: AdviceContext, reference: TastedShot): string | null {
	const currentSetting = parseGrindNumber(shot.grind);
	const referenceSetting = parseGrindNumber(reference.shot.grind);
	if (currentSetting === null || referenceSetting === null) return null;
	const setting = interpolateValue(
		{ value: currentSetting, error: computeGrindError(taste) },
		{ value: referenceSetting, error: computeGrindError(reference.taste) },
		inferGrindStep(grinds),
	);
	return setting === null ? null : formatGrindSetting(setting, grinds);
}

/** Applies when one of the two shots was too coarse and the other too fine. */
export function adviseGrindBetween(context: AdviceContext, reference: TastedShot): Advice | null {
	const { shot, taste } = context;
	const grindError = computeGrindError(taste);
	const hasOppositeError = grindError * computeGrindError(reference.taste) < 0;
	if (!hasOppositeError || !hasCorrectiveGrind(context, reference)) return null;

	const setting = interpolateSetting(context, reference);
	// The grinder may have no position between the two, so a yield change that improves both axes comes first.
	if (setting === null && taste.extraction * taste.strength < 0) return null;

	const [coarseShot, fineShot] = grindError < 0 ? [shot, reference.shot] : [reference.shot, shot];
	const action = setting === null ? "go between if your grinder can" : "go between";
	return {
		change: createGrindChange(taste, setting),
		reason: `Grind ${coarseShot.grind} was too coarse and ${fineShot.grind} too fine, so ${action}.`,
	};
}

function adviseBalancedGrind(context: AdviceContext, reference: TastedShot): Advice | null {
	const { shot, taste, model } = context;
	const isDirectionKnown = predictLogFlowChange(model, shot, reference.shot) !== null;
	const hasSimilarYield = Math.abs(reference.shot.yield_g - shot.yield_g) < YIELD_NOISE_G;
	if (!isDirectionKnown || !hasSimilarYield || !hasCorrectiveGrind(context, reference)) return null;
	return {
		change: createGrindChange(taste, reference.shot.grind),
		reason: `This bag was balanced at grind ${reference.shot.grind}, so go back to it.`,
	};
}

/** `reference` must have another setting than `context.shot`. */
export function adviseOnGrindOvershoot(context: AdviceContext, reference: TastedShot): Advice | null {
	if (isBalanced(reference.taste)) return adviseBalancedGrind(context, reference);
	const hasOppositeExtraction = context.taste.extraction * reference.taste.extraction < 0;
	return hasOppositeExtraction ? adviseGrindBetween(context, reference) : null;
}
