import type { ShotFields } from "@/contract/shot";

import { findOpposedDescriptors, findTasteFault, inferTaste, type TasteFields } from "./taste";

const RATINGS = { top: 5, good: 4, neutral: 3 };

/** A liked shot has four stars and a fault. An unknown one has no taste, and three stars or none. */
type Verdict = "loved" | "liked" | "missed" | "unknown";

export type VerdictFields = TasteFields & Pick<ShotFields, "rating">;

export function getVerdict(shot: VerdictFields): Verdict {
	const rating = shot.rating ?? RATINGS.neutral;
	if (rating === RATINGS.top) return "loved";
	if (rating < RATINGS.neutral) return "missed";
	const hasFault = findTasteFault(shot) !== null || findOpposedDescriptors(shot) !== null;
	if (rating === RATINGS.good) return hasFault ? "liked" : "loved";
	if (hasFault) return "missed";
	return inferTaste(shot) ? "loved" : "unknown";
}

export function hasRatingOrTaste(shot: VerdictFields): boolean {
	return shot.rating !== null || getVerdict(shot) !== "unknown";
}

export function isGoodShot(shot: VerdictFields): boolean {
	const verdict = getVerdict(shot);
	return verdict === "loved" || verdict === "liked";
}

/** The highest-rated good shot. Of equals, one without a fault wins, then the newest. */
export function findBestShot<Shot extends ShotFields>(shotsFromNewest: readonly Shot[]): Shot | null {
	const getScore = (shot: Shot) =>
		(shot.rating ?? RATINGS.neutral) + (getVerdict(shot) === "loved" ? 0.5 : 0);
	const goodShots = shotsFromNewest.filter(isGoodShot);
	const bestScore = Math.max(...goodShots.map(getScore));
	return goodShots.find((shot) => getScore(shot) === bestScore) ?? null;
}
