import { type AdviceContext, describeFaults } from "./adviceContext";
import { findRecipeChanges, hasSameRecipe } from "./comparability";
import type { Advice } from "./dialIn.model";
import { findGrindDirection, isSettingOnDial } from "./grindMove";
import { findFlowFault } from "./target";
import { findBestShot, getVerdict } from "./verdict";

/** Points back to the bag's best shot after a worse one, unless that recipe has stopped working. */
export function adviseBestShot(context: AdviceContext): Advice | null {
	const { shot, bagShots, target, flowFault, model, dial, predictTime } = context;
	const bestShot = findBestShot(bagShots.filter((earlierShot) => getVerdict(earlierShot) === "loved"));
	const isWorse = flowFault !== null || shot.rating !== null || getVerdict(shot) === "missed";
	if (!bestShot || !isWorse || !isSettingOnDial(model, dial, bestShot.grind)) return null;

	const lastRepeat = bagShots.find(
		(other) => hasSameRecipe(other, bestShot) && getVerdict(other) !== "unknown",
	);
	if (lastRepeat && getVerdict(lastRepeat) !== "loved") return null;

	if (hasSameRecipe(shot, bestShot)) {
		if (flowFault || getVerdict(shot) !== "missed") return null;
		const reason = `${describeFaults(context)} with the recipe of your best shot, so stir, tamp level and try it once more.`;
		return { kind: "puckPreparation", changes: {}, reason };
	}

	const changes = findRecipeChanges(shot, bestShot);
	const grindDirection = changes.grind ? findGrindDirection(model, shot.grind, changes.grind) : undefined;
	const changesFlow = changes.grind !== undefined || changes.dose_g !== undefined;
	const worsensFlow = grindDirection === (flowFault === "fast" ? "coarser" : "finer");
	if (flowFault && (!changesFlow || worsensFlow)) return null;
	if (findFlowFault({ ...bestShot, ...predictTime(changes) }, target)) return null;
	const reason = `${describeFaults(context)}, so go back to your best shot from this bag.`;
	return { kind: "change", changes, grindDirection, reason };
}
