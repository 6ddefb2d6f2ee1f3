import { formatSetting } from "@/app/core/grinders/dialPositions";
import type { ShotFields } from "@/contract/shot";

import type { AdviceContext } from "./adviceContext";
import { findRecipeChanges, hasSameGrind } from "./comparability";
import type { Advice } from "./dialIn.model";
import { MIN_EFFECT, planGrindMove } from "./grindMove";
import {
	CORRECTION_SIGNS,
	findFlowFault,
	type FlowFault,
	SIMILAR_RATIO_FRACTION,
	TIME_TOLERANCES,
} from "./target";
import { getMeasuredTime } from "./timedShots";

/** Coffee drifts by less than this factor in time. A larger jump comes from the puck. */
const MAX_DRIFT_FACTOR = 1.6;
/** A turn of this many ordinary adjustments shows on the clock, despite noise. */
const CLEAR_TURN_ADJUSTMENT_COUNT = 2;

/** The bag's earlier shots whose times compare with this one's, newest first. */
function listComparableShots({ shot, bagShots }: AdviceContext): ShotFields[] {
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

/** Applies to a setting that was on target earlier in the bag. */
export function adviseOnDrift(context: AdviceContext, fault: FlowFault): Advice | null {
	const { shot, target } = context;
	const earlierShots = listShotsSinceLastTurn(context);
	const isOnTarget = (earlierShot: ShotFields) => !findFlowFault(earlierShot, target, TIME_TOLERANCES.none);
	const isJump = ({ time_s }: ShotFields) =>
		Math.max(time_s / shot.time_s, shot.time_s / time_s) > MAX_DRIFT_FACTOR;
	const describeTimes = ({ time_s }: ShotFields) =>
		`from ${Math.round(time_s)} s to ${Math.round(shot.time_s)} s`;

	const [lastShot, secondLastShot] = earlierShots;
	if (lastShot && secondLastShot && isJump(lastShot) && [lastShot, secondLastShot].every(isOnTarget)) {
		const reason = `The same setting jumped ${describeTimes(lastShot)}, so stir, tamp level and try it once more.`;
		return { kind: "puckPreparation", changes: {}, reason };
	}
	const firstShot = earlierShots.findLast(isOnTarget);
	if (!firstShot || isJump(firstShot)) return null;
	const move = planGrindMove(context, CORRECTION_SIGNS[fault] * MIN_EFFECT);
	return (
		move && {
			kind: "change",
			...move,
			reason: `This bag has drifted ${describeTimes(firstShot)} at this setting.`,
		}
	);
}

/** Until the dial's direction is known, a clear turn that did not help is mirrored. */
export function adviseOnWrongTurn(context: AdviceContext, fault: FlowFault): Advice | null {
	const { shot, target, model, dial } = context;
	const [lastShot] = listComparableShots(context);
	if (model.slope.isDirectionKnown || !lastShot || findFlowFault(lastShot, target) !== fault) return null;
	const position = model.findPosition(shot.grind);
	const lastPosition = model.findPosition(lastShot.grind);
	if (position === null || lastPosition === null) return null;

	const turn = position - lastPosition;
	const timeChange = shot.time_s - lastShot.time_s * Math.sqrt(shot.yield_g / lastShot.yield_g);
	const hasHelped = timeChange * CORRECTION_SIGNS[fault] > 0;
	if (hasHelped || Math.abs(turn) < CLEAR_TURN_ADJUSTMENT_COUNT * model.adjustmentSize) return null;

	const grindDirection = fault === "fast" ? "finer" : "coarser";
	return {
		kind: "change",
		changes: { grind: formatSetting(dial, lastPosition - turn) },
		grindDirection,
		reason: `Going from ${lastShot.grind} to ${shot.grind} didn’t help, so ${grindDirection} is probably the other way.`,
	};
}
