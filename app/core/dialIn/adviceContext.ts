import type { Dial } from "@/app/core/grinders/dial.model";
import { limitToLikelyRange } from "@/app/core/grinders/dialPositions";
import type { ShotTimeModel, TimePrediction } from "@/app/core/shotTime/shotTime.model";
import type { CompassPoint } from "@/contract/compass";
import { computeRatio } from "@/contract/ratio";
import type { ShotFields } from "@/contract/shot";

import type { GrinderHistory, RecipeChanges, Target } from "./dialIn.model";
import { findDripTarget } from "./dripTarget";
import { findFlowFault, findTarget, type FlowFault, findMeasuredFlowFault, TIME_TOLERANCES } from "./target";
import { describeFault, findTasteFault } from "./taste";
import { convertToTimedShot, fitShots, getBrewerKey, isDripTimed } from "./timedShots";
import { isGoodShot } from "./verdict";

export interface AdviceContext {
	shot: ShotFields;
	/** False when the reader is looking at a teammate's shot. */
	isOwnShot: boolean;
	/** The author's earlier shots of the bag with the same grinder, basket and machine, newest first. */
	bagShots: ShotFields[];
	target: Target;
	/** Set if `shot` was timed from its first drip. Its time is then judged against this, not `target`. */
	dripTarget: Target | null;
	flowFault: FlowFault | null;
	tasteFault: CompassPoint | null;
	dial: Dial;
	model: ShotTimeModel;
	/** The time of `shot`, pulled again with `changes`. */
	predictTime(changes: RecipeChanges): TimePrediction;
}

/** A time just off target may be noise, unless the taste or the shot before says otherwise. */
function findConfirmedFlowFault(
	shot: ShotFields,
	lastShot: ShotFields | undefined,
	target: Target,
): FlowFault | null {
	const flowFault = findMeasuredFlowFault(shot, target, TIME_TOLERANCES.none);
	if (!flowFault) return null;
	const extraction = findTasteFault(shot)?.extraction ?? 0;
	if (extraction !== 0) {
		const isConfirmedByTaste = flowFault === (extraction < 0 ? "fast" : "slow");
		return isConfirmedByTaste ? flowFault : findFlowFault(shot, target, TIME_TOLERANCES.wide);
	}
	const isSecondMiss = lastShot && findMeasuredFlowFault(lastShot, target, TIME_TOLERANCES.none);
	return isSecondMiss ? flowFault : findFlowFault(shot, target);
}

export function buildAdviceContext(shot: ShotFields, history: GrinderHistory): AdviceContext {
	const conditions = convertToTimedShot(shot, history);
	const setupShots = history.shots.filter((other) => getBrewerKey(other, history) === conditions.brewerKey);
	const isAuthor = (accountId?: string | null) =>
		!accountId || !shot.author_id || accountId === shot.author_id;
	const ownShots = setupShots.filter(({ author_id }) => isAuthor(author_id));
	const bagShots = ownShots.filter(({ bag_id }) => bag_id === shot.bag_id);
	// A good shot is its own target, whatever its time and ratio.
	const targetShots = isGoodShot(shot) ? [shot] : bagShots;
	const target = findTarget(targetShots, ownShots, computeRatio(shot));
	const dripTarget = isDripTimed(shot) ? findDripTarget(targetShots, ownShots, target) : null;
	const model = fitShots([shot, ...history.shots], history);
	return {
		shot,
		isOwnShot: isAuthor(history.readerId),
		bagShots,
		target,
		dripTarget,
		flowFault: dripTarget
			? findFlowFault(shot, dripTarget)
			: findConfirmedFlowFault(shot, bagShots[0], target),
		tasteFault: findTasteFault(shot),
		dial: limitToLikelyRange(history.dial),
		model,
		predictTime: (changes) => model.predictTime({ ...conditions, ...changes }),
	};
}

/** "It ran fast and tasted sour". A `ratioClause` replaces the taste, which it explains. */
export function describeFaults({ flowFault, tasteFault }: AdviceContext, ratioClause?: string): string {
	const clauses = [
		flowFault && `ran ${flowFault}`,
		ratioClause ?? (tasteFault && `tasted ${describeFault(tasteFault)}`),
	];
	return `It ${clauses.filter(Boolean).join(" and ") || "fell short"}`;
}
