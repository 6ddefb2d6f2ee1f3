import { pickRecipe } from "@/app/core/shots/recipe";

import { type AdviceContext, buildAdviceContext } from "./adviceContext";
import { adviseBestShot } from "./bestShotAdvice";
import type { Advice, GrinderHistory, HistoryShot, Suggestion } from "./dialIn.model";
import { adviseOnFlow, adviseOnRatio } from "./flowAdvice";
import { adviseOnDrift, adviseOnTimeJump, adviseOnWrongTurn } from "./flowTrends";
import { findGrindDirection, mayExceedDial } from "./grindMove";
import { describeAdvice, describeExpectation } from "./suggestionText";
import { adviseOnTaste } from "./tasteAdvice";
import { getMeasuredTime, isDripTimed } from "./timedShots";
import { getVerdict } from "./verdict";

function adviseKeeping({ shot, isOwnShot }: AdviceContext): Advice | null {
	if (getVerdict(shot) !== "loved") return null;
	return {
		kind: "keep",
		changes: {},
		reason: `${isOwnShot ? "You" : "Your teammate"} liked this one, so change nothing.`,
	};
}

function requestTaste({ shot }: AdviceContext): Advice {
	const untimedFinding = isDripTimed(shot) ? "It wasn’t timed from the pump’s start" : "It wasn’t timed";
	const finding = getMeasuredTime(shot) === null ? untimedFinding : "Its time and yield look fine";
	return { kind: "recordTaste", changes: {}, reason: `${finding}, so the taste decides what to change.` };
}

/** Suggests the shot to pull after `shot`. `history` holds the shots before it. */
export function suggestNextShot(shot: HistoryShot, history: GrinderHistory): Suggestion {
	const context = buildAdviceContext(shot, history);
	const advice =
		adviseKeeping(context) ??
		adviseBestShot(context) ??
		adviseOnRatio(context) ??
		adviseOnTimeJump(context) ??
		adviseOnDrift(context) ??
		adviseOnWrongTurn(context) ??
		adviseOnFlow(context) ??
		adviseOnTaste(context) ??
		requestTaste(context);

	const { target, model, bagShots, predictTime } = context;
	const { changes, grindDirection } = advice;
	const isMoveModelled =
		grindDirection === (changes.grind && findGrindDirection(model, shot.grind, changes.grind));
	const isBagTimed = [shot, ...bagShots].some((bagShot) => getMeasuredTime(bagShot) !== null);
	// The model ignores a time from the first drip, so it would predict from a flow that this shot contradicts.
	const isModelOutdated = isDripTimed(shot) && context.flowFault !== null;
	const prediction = isMoveModelled && isBagTimed && !isModelOutdated ? predictTime(changes) : null;
	const recipe = { ...pickRecipe(shot), ...changes };
	return {
		...advice,
		...describeAdvice(shot, advice),
		...describeExpectation({
			prediction,
			target,
			model,
			grindDirection: isMoveModelled ? grindDirection : undefined,
			isRangeAssumed: mayExceedDial(model, history.dial, recipe.grind, [shot, ...history.shots]),
			grinderId: history.grinderId,
		}),
		shotId: shot.id,
		recipe,
	};
}
