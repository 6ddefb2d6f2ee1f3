import { formatSetting } from "@/app/core/grinders/dialPositions";
import type { ShotFields } from "@/contract/shot";

import type { AdviceContext } from "./adviceContext";
import { findRecipeChanges, hasSameGrind } from "./comparability";
import type { Advice, Target } from "./dialIn.model";
import { MIN_EFFECT, planGrindMove } from "./grindMove";
import { CORRECTION_SIGNS, findFlowFault, SIMILAR_RATIO_FRACTION, TIME_TOLERANCES } from "./target";
import { getMeasuredTime } from "./timedShots";

/** Coffee drifts by less than this factor in time. A larger jump comes from the puck. */
const MAX_DRIFT_FACTOR = 1.6;
/** A turn of this many ordinary adjustments shows on the clock, despite noise. */
const CLEAR_TURN_ADJUSTMENT_COUNT = 2;

/** The bag's earlier shots whose times compare with this one's, newest first. */
function listComparableShots({ shot, bagShots }: AdviceContext): ShotFields[] {
	if (getMeasuredTime(shot) === null) return [];
	return bagShots.filter(
		(other) => getMeasuredTime(other) !== null && !findRecipeChanges(shot, other).dose_g,
	);
}

/** The shots of this drink since the setting last changed. */
function listShotsSinceLastTurn(context: AdviceContext): ShotFields[] {
	const shots = listComparableShots(context);
	const turnIndex = shots.findIndex((earlierShot) => !hasSameGrind(earlierShot, context.shot));
	return shots
		.slice(0, turnIndex === -1 ? undefined : turnIndex)
		.filter(({ yield_g }) => Math.abs(yield_g / context.shot.yield_g - 1) <= SIMILAR_RATIO_FRACTION);
}

function isOnTarget(shot: ShotFields, target: Target): boolean {
	return findFlowFault(shot, target, TIME_TOLERANCES.none) === null;
}

function isTimeJump(from: ShotFields, to: ShotFields): boolean {
	return Math.max(from.time_s / to.time_s, to.time_s / from.time_s) > MAX_DRIFT_FACTOR;
}

function describeTimes(from: ShotFields, to: ShotFields): string {
	return `from ${Math.round(from.time_s)} s to ${Math.round(to.time_s)} s`;
}

/** Applies to one shot that is far off after two on target at the same setting. */
export function adviseOnTimeJump(context: AdviceContext): Advice | null {
	const { shot, target, flowFault } = context;
	const [lastShot, secondLastShot] = listShotsSinceLastTurn(context);
	if (!flowFault || !lastShot || !secondLastShot || !isTimeJump(lastShot, shot)) return null;
	if (!isOnTarget(lastShot, target) || !isOnTarget(secondLastShot, target)) return null;
	const reason = `The same setting jumped ${describeTimes(lastShot, shot)}, so stir, tamp level and try it once more.`;
	return { kind: "puckPreparation", changes: {}, reason };
}

/** Applies to a setting that was on target earlier in the bag. */
export function adviseOnDrift(context: AdviceContext): Advice | null {
	const { shot, target, flowFault } = context;
	const firstShot = listShotsSinceLastTurn(context).findLast((other) => isOnTarget(other, target));
	if (!flowFault || !firstShot || isTimeJump(firstShot, shot)) return null;
	const move = planGrindMove(context, CORRECTION_SIGNS[flowFault] * MIN_EFFECT);
	const reason = `This bag has drifted ${describeTimes(firstShot, shot)} at this setting.`;
	return move && { kind: "change", ...move, reason };
}

/** Until the dial's direction is known, a clear turn that did not help is mirrored. */
export function adviseOnWrongTurn(context: AdviceContext): Advice | null {
	const { shot, target, flowFault, model, dial } = context;
	const [lastShot] = listComparableShots(context);
	if (model.slope.isDirectionKnown || !flowFault) return null;
	if (!lastShot || findFlowFault(lastShot, target) !== flowFault) return null;
	const position = model.findPosition(shot.grind);
	const lastPosition = model.findPosition(lastShot.grind);
	if (position === null || lastPosition === null) return null;

	const turn = position - lastPosition;
	const timeChange = shot.time_s - lastShot.time_s * Math.sqrt(shot.yield_g / lastShot.yield_g);
	const hasHelped = timeChange * CORRECTION_SIGNS[flowFault] > 0;
	if (hasHelped || Math.abs(turn) < CLEAR_TURN_ADJUSTMENT_COUNT * model.adjustmentSize) return null;

	const grindDirection = flowFault === "fast" ? "finer" : "coarser";
	return {
		kind: "change",
		changes: { grind: formatSetting(dial, lastPosition - turn) },
		grindDirection,
		reason: `Going from ${lastShot.grind} to ${shot.grind} didn’t help, so ${grindDirection} is probably the other way.`,
	};
}
