import { sort } from "d3-array";

import { roundDecimal } from "@/contract/decimal";

import type { RatingGroup } from "./insights.model";

/** A finding needs this many bags, in each of the groups that it compares. */
export const MIN_FINDING_BAG_COUNT = 3;
export const TREND_BAG_COUNT = 5;
/** A smaller lead, in stars, counts as a tie. */
const MIN_RATING_LEAD = 0.2;

export type RatingFinding =
	{ kind: "tooFewBags" } | { kind: "tie" } | { kind: "favourite"; group: RatingGroup };

export function hasEnoughBags({ bagCount }: { bagCount: number }): boolean {
	return bagCount >= MIN_FINDING_BAG_COUNT;
}

/** Best first, with the groups that have too few bags after the others. */
export function rankGroups(groups: RatingGroup[]): RatingGroup[] {
	return sort(
		groups,
		(group) => !hasEnoughBags(group),
		(group) => -roundDecimal(group.rating),
		(group) => group.key,
	);
}

export function findFavourite(groups: RatingGroup[]): RatingFinding {
	const [best, runnerUp] = rankGroups(groups.filter(hasEnoughBags));
	if (!best || !runnerUp) return { kind: "tooFewBags" };
	const isTie = roundDecimal(best.rating - runnerUp.rating) < MIN_RATING_LEAD;
	return isTie ? { kind: "tie" } : { kind: "favourite", group: best };
}
