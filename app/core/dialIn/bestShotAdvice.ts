import type { ShotFields } from "@/contract/shot";

import { type AdviceContext, describeFaults } from "./adviceContext";
import { findRecipeChanges, hasSameRecipe } from "./comparability";
import type { Adjustment, Advice } from "./dialIn.model";
import { findGrindDirection, isSettingOnDial } from "./grindMove";
import { findFlowFault } from "./target";
import { findBestShot, getVerdict } from "./verdict";

/** The bag's best shot, if its recipe was loved when it was last tasted. */
function findProvenShot({ shot, bagShots, model, dial }: AdviceContext): ShotFields | null {
	const bestShot = findBestShot([shot, ...bagShots]);
	if (!bestShot || bestShot === shot || !isSettingOnDial(model, dial, bestShot.grind)) return null;
	const verdicts = bagShots.filter((other) => hasSameRecipe(other, bestShot)).map(getVerdict);
	return verdicts.find((verdict) => verdict !== "unknown") === "loved" ? bestShot : null;
}

/** False if the bag has drifted, so that going back would leave the time off target. */
function restoresFlow(
	{ shot, target, flowFault, predictTime }: AdviceContext,
	{ changes, grindDirection }: Adjustment,
): boolean {
	const changesFlow = changes.grind !== undefined || changes.dose_g !== undefined;
	const worsensFlow = grindDirection === (flowFault === "fast" ? "coarser" : "finer");
	if (flowFault && (!changesFlow || worsensFlow)) return false;
	return findFlowFault({ ...shot, ...changes, ...predictTime(changes) }, target) === null;
}

/** Points back to the bag's best shot after a worse one, unless that recipe has stopped working. */
export function adviseBestShot(context: AdviceContext): Advice | null {
	const { shot, flowFault, model } = context;
	const bestShot = findProvenShot(context);
	const isMiss = getVerdict(shot) === "missed";
	const isWorse = isMiss || flowFault !== null || shot.rating !== null;
	if (!bestShot || !isWorse) return null;

	const bestShotName = context.isOwnShot ? "your best shot" : "your teammate’s best shot";
	if (hasSameRecipe(shot, bestShot)) {
		const reason = `${describeFaults(context)} with the recipe of ${bestShotName}, so stir, tamp level and try it once more.`;
		return isMiss && !flowFault ? { kind: "puckPreparation", changes: {}, reason } : null;
	}

	const changes = findRecipeChanges(shot, bestShot);
	const grindDirection = changes.grind ? findGrindDirection(model, shot.grind, changes.grind) : undefined;
	if (!restoresFlow(context, { changes, grindDirection })) return null;
	const reason = `${describeFaults(context)}, so go back to ${bestShotName} from this bag.`;
	return { kind: "change", changes, grindDirection, reason };
}
