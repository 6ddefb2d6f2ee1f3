import type { CompassPoint } from "@/contract/compass";
import { roundDecimal } from "@/contract/decimal";
import type { ShotFields } from "@/contract/shot";

import type { AdviceContext } from "./adviceContext";
import { hasSameGrind } from "./comparability";
import { findOpposedDescriptors, inferTaste } from "./taste";

/** A smaller difference is the same yield, stopped a moment later. */
const MIN_YIELD_GAP_G = 1;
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

/** Whether the yield of `reference` lies in the direction that corrects the fault of `current`. */
export function hasCorrectiveYield(reference: TastedShot, current: TastedShot): boolean {
	const { extraction, strength } = current.taste;
	const correctiveSign = extraction === 0 ? Math.sign(strength) : -Math.sign(extraction);
	return roundDecimal(reference.shot.yield_g - current.shot.yield_g) * correctiveSign >= MIN_YIELD_GAP_G;
}

/** The earlier shots whose taste is evidence, newest first. Each recipe counts by its latest taste only. */
export function listReferenceShots({ shot, comparableShots }: AdviceContext): TastedShot[] {
	const references: TastedShot[] = [];
	for (const earlierShot of comparableShots) {
		const taste = inferTaste(earlierShot);
		if (!taste || findOpposedDescriptors(earlierShot) || !hasSimilarTemperature(earlierShot, shot)) continue;
		if (references.some((later) => hasSameRecipe(later.shot, earlierShot))) continue;
		references.push({ shot: earlierShot, taste });
	}
	return references;
}
