import type { ShotFields } from "@/contract/shot";

import type { Target } from "./dialIn.model";
import { CONVENTIONAL_TARGET, selectGoodShots, summarizeTimedShots } from "./target";
import { isDripTimed } from "./timedShots";

/** The fraction of a shot's time that follows its first drip, with a long pre-infusion and with none. */
const POUR_FRACTIONS = { min: 0.6, max: 0.9 };

/**
 * The target for a time from the first drip. It follows the good shots that were timed that way. Without one, it
 * is wide enough for any usual delay of the first drip, so that only a gusher or a choked shot misses it.
 */
export function findDripTarget(
	bagShots: readonly ShotFields[],
	setupShots: readonly ShotFields[],
	pumpTarget: Target,
): Target {
	const goodShots = selectGoodShots(bagShots.filter(isDripTimed), setupShots.filter(isDripTimed));
	return (
		summarizeTimedShots(goodShots) ?? {
			ratio: pumpTarget.ratio,
			// A longer `pumpTarget` than the conventional one may be all pre-infusion.
			low_s: Math.min(pumpTarget.low_s, CONVENTIONAL_TARGET.low_s) * POUR_FRACTIONS.min,
			high_s: pumpTarget.high_s * POUR_FRACTIONS.max,
		}
	);
}
