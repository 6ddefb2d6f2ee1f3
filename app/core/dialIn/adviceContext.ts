import type { CompassPoint } from "@/contract/compass";
import type { ShotFields } from "@/contract/shot";

import { getSeriesKey, hasSameDose } from "./comparability";
import type { ShotHistory } from "./dialIn.model";
import { fitGrinderModel, type GrinderModel } from "./grinderModel";

/** Coffee changes as it ages, so only this many of the bag's earlier shots are compared by taste. */
const COMPARED_SHOT_COUNT = 5;

export interface AdviceContext {
	shot: ShotFields;
	taste: CompassPoint;
	/** Recent shots with the bag, equipment and dose of `shot`, newest first. */
	comparableShots: ShotFields[];
	/** The settings used on the grinder, starting with that of `shot`. */
	grinds: string[];
	model: GrinderModel | null;
	/** Fitted without `shot`, so that an anomalous shot is judged by independent evidence. */
	priorModel: GrinderModel | null;
}

export function buildAdviceContext(
	{ shot, grinderId, earlierShots }: ShotHistory,
	taste: CompassPoint,
): AdviceContext {
	const seriesKey = getSeriesKey(shot);
	const seriesShots = earlierShots.filter((earlierShot) => getSeriesKey(earlierShot) === seriesKey);
	// Without a grinderId, nothing shows that another bag went through the same grinder.
	const grinderShots =
		grinderId === null
			? seriesShots
			: earlierShots.filter((earlierShot) => earlierShot.equipment_ids.includes(grinderId));
	return {
		shot,
		taste,
		comparableShots: seriesShots
			.slice(0, COMPARED_SHOT_COUNT)
			.filter((earlierShot) => hasSameDose(earlierShot, shot)),
		grinds: [...new Set([shot, ...grinderShots].map(({ grind }) => grind))],
		model: fitGrinderModel([shot, ...grinderShots]),
		priorModel: fitGrinderModel(grinderShots),
	};
}
