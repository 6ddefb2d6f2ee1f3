import type { CompassPoint } from "@/contract/compass";
import { roundDecimal } from "@/contract/decimal";
import type { ShotFields } from "@/contract/shot";

import type { AdviceContext } from "./adviceContext";
import { computeLogFlowChange, hasSameGrind } from "./comparability";
import { findOpposedDescriptors, inferTaste, isBalanced } from "./taste";

/** Yields that differ by less count as equal. */
const MIN_YIELD_GAP_G = 1;
/** Shots with the same target yield differ by less than this. */
export const YIELD_NOISE_G = 2;
/** A larger change in both flow and time, at one setting, comes from the puck or the coffee. */
const LOG_CHANGE_TOLERANCE = Math.log(1.25);
const TEMPERATURE_TOLERANCE_C = 1;

export interface TastedShot {
	shot: ShotFields;
	taste: CompassPoint;
}

function hasSimilarTemperature(first: ShotFields, second: ShotFields): boolean {
	if (first.temp_c === null || second.temp_c === null) return true;
	return Math.abs(first.temp_c - second.temp_c) <= TEMPERATURE_TOLERANCE_C;
}

function hasSameRecipe(first: ShotFields, second: ShotFields): boolean {
	return hasSameGrind(first, second) && Math.abs(first.yield_g - second.yield_g) < MIN_YIELD_GAP_G;
}

/** The grams from the yield of `current` to that of `reference`. Positive when they correct its fault. */
export function computeCorrectiveYieldGap(reference: TastedShot, current: TastedShot): number {
	const { extraction, strength } = current.taste;
	const correctiveSign = extraction === 0 ? Math.sign(strength) : -Math.sign(extraction);
	return roundDecimal(reference.shot.yield_g - current.shot.yield_g) * correctiveSign;
}

/** Whether yield accounts for the difference in taste between two shots of the same grind. */
export function isExplainedByYield(reference: TastedShot, current: TastedShot): boolean {
	// A larger yield raises the mean flow by itself, so a similar time is enough.
	const logChanges = [
		computeLogFlowChange(reference.shot, current.shot),
		Math.log(current.shot.time_s / reference.shot.time_s),
	];
	const hasSimilarFlowOrTime = logChanges.some((logChange) => Math.abs(logChange) <= LOG_CHANGE_TOLERANCE);
	return hasSimilarFlowOrTime && computeCorrectiveYieldGap(reference, current) >= MIN_YIELD_GAP_G;
}

/**
 * The earlier shots whose taste is evidence, from the newest back to the latest balanced one.
 * Each recipe counts by its latest taste only.
 */
export function listReferenceShots({ shot, comparableShots }: AdviceContext): TastedShot[] {
	const references: TastedShot[] = [];
	for (const earlierShot of comparableShots) {
		const taste = inferTaste(earlierShot);
		if (!taste || findOpposedDescriptors(earlierShot) || !hasSimilarTemperature(earlierShot, shot)) continue;
		const isSuperseded = references.some((later) => hasSameRecipe(later.shot, earlierShot));
		if (!isSuperseded) references.push({ shot: earlierShot, taste });
		if (isBalanced(taste)) break;
	}
	return references;
}
