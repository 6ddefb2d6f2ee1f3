import type { ShotFields } from "@/contract/shot";

import type { AdviceContext } from "./adviceContext";
import { computeLogFlowChange, hasSameGrind } from "./comparability";
import { selectCompassRule } from "./compassRules";
import type { Advice } from "./dialIn.model";
import { predictLogFlowChange } from "./grinderModel";
import { findOpposedDescriptors, inferTaste, isBalanced } from "./taste";

/** A smaller gain in flow, about 5%, is treated as shot-to-shot noise. */
const MIN_LOG_FLOW_GAIN = 0.05;

function createPuckAdvice(reason: string): Advice {
	return { change: { kind: "puckPreparation" }, reason };
}

export function adviseOnOpposedTastes(shot: ShotFields): Advice | null {
	const descriptors = findOpposedDescriptors(shot);
	if (!descriptors) return null;
	return createPuckAdvice(
		`It was both ${descriptors.join(" and ")}, so stir the grounds, tamp level and don’t go finer yet.`,
	);
}

function needsFinerGrind(shot: ShotFields): boolean {
	const taste = inferTaste(shot);
	return taste !== null && !isBalanced(taste) && selectCompassRule(taste, shot.time_s).direction === "finer";
}

/** Detects a finer grind that ran faster than the shot before it. */
export function adviseOnFasterFlow({ shot, comparableShots, priorModel }: AdviceContext): Advice | null {
	const [previousShot] = comparableShots;
	if (!previousShot || hasSameGrind(previousShot, shot)) return null;
	// A larger yield raises the mean flow by itself, so the time must have fallen too.
	const isFaster =
		shot.time_s < previousShot.time_s && computeLogFlowChange(previousShot, shot) >= MIN_LOG_FLOW_GAIN;
	if (!isFaster) return null;

	const predictedChange = predictLogFlowChange(priorModel, previousShot, shot);
	if (predictedChange !== null && predictedChange < 0) {
		return createPuckAdvice(
			"A finer grind ran faster, so stir the grounds, tamp level and don’t go finer yet.",
		);
	}
	// The dial's direction is unknown, so the user may have turned it the wrong way.
	if (predictedChange === null && needsFinerGrind(previousShot)) {
		return createPuckAdvice(
			`Grind ${shot.grind} ran faster than ${previousShot.grind}: if it is finer, stir and tamp level; if not, turn the dial the other way.`,
		);
	}
	return null;
}
