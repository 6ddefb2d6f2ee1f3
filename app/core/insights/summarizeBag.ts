import { flatRollup, group, max, mean, sum } from "d3-array";
import { formatISO } from "date-fns/formatISO";

import { isGoodShot, hasRatingOrTaste } from "@/app/core/dialIn/verdict";
import { splitSearchTerms } from "@/app/core/journal/searchText";
import type { BagFields } from "@/contract/bag";
import { computeBagRating, computeCoffeeCost, getBagPrice, omitDialInShots } from "@/contract/bagFigures";
import type { CoffeeUseFields } from "@/contract/coffeeUse";
import { computeRoastAge } from "@/contract/roastAge";
import type { ShotFields } from "@/contract/shot";

import { BAG_DIMENSIONS, type Dimension, EVERYONE, type InsightsFilter, type Usage } from "./insights.model";

const ROAST_AGE_BANDS = [
	{ minDays: 0, label: "0–6 days" },
	{ minDays: 7, label: "7–13 days" },
	{ minDays: 14, label: "14–20 days" },
	{ minDays: 21, label: "21–27 days" },
	{ minDays: 28, label: "28+ days" },
];

// East of Greenwich a later instant can fall in the year 10000, whose dates do not sort as text.
const MAX_INSTANT_MS = Date.UTC(9999, 11, 31);

export interface BagRecords {
	bag: BagFields;
	/** Oldest first. */
	shots: ShotFields[];
	uses: CoffeeUseFields[];
	freezeDatesByBatchId: Map<string | null, string>;
}

/** What one bag adds to the figures of one person, or of `EVERYONE`. Dates are local. */
export interface BagSummary {
	personId: string;
	lastDate: string;
	coffeeKey: string;
	currency: string | null;
	rating: number | null;
	wouldBuyAgain: boolean | null;
	dialInShotCount: number | null;
	usage: (Usage & { unit: InsightsFilter["unit"]; date: string })[];
	ratings: { dimension: Dimension; key: string; label: string; rating: number }[];
}

function getLocalDate(timestamp: string): string {
	// `lightFormat` would parse its pattern again for every shot.
	return formatISO(Math.min(Date.parse(timestamp), MAX_INSTANT_MS), { representation: "date" });
}

/** Texts that differ only in case, accents or spacing get the same key. */
function buildGroupKey(text: string): string {
	return splitSearchTerms(text).join(" ");
}

function computeMeanRating(shots: ShotFields[]): number | null {
	return mean(shots, (shot) => shot.rating) ?? null;
}

/** The number of the first good shot. Null if the shot before it was not judged, since that may have been good too. */
function countDialInShots(shots: ShotFields[]): number | null {
	const firstGoodIndex = shots.findIndex(isGoodShot);
	const previousShot = shots[firstGoodIndex - 1];
	return firstGoodIndex === 0 || (previousShot && hasRatingOrTaste(previousShot)) ? firstGoodIndex + 1 : null;
}

function summarizeUsage({ bag, shots, uses }: BagRecords): BagSummary["usage"] {
	const entries = [
		...shots.map((shot) => ({ date: getLocalDate(shot.pulled_at), grams: shot.dose_g, isShot: true })),
		...uses.map((use) => ({
			date: use.use_date ?? getLocalDate(use.created_at),
			grams: use.amount_g,
			isShot: false,
		})),
	];
	const computeCost = (grams: number) => computeCoffeeCost(bag, grams)?.amount ?? 0;

	function sumEntries(unit: InsightsFilter["unit"], getStartDate: (date: string) => string) {
		return [...group(entries, (entry) => getStartDate(entry.date))].map(([date, dateEntries]) => {
			const shotEntries = dateEntries.filter((entry) => entry.isShot);
			const grams = sum(dateEntries, (entry) => entry.grams);
			const doseCost = computeCost(sum(shotEntries, (entry) => entry.grams));
			return { unit, date, shotCount: shotEntries.length, grams, cost: computeCost(grams), doseCost };
		});
	}

	return [...sumEntries("day", (date) => date), ...sumEntries("month", (date) => `${date.slice(0, 7)}-01`)];
}

function rateBagFields(bag: BagFields, rating: number | null): BagSummary["ratings"] {
	return BAG_DIMENSIONS.flatMap((dimension) => {
		const label = bag[dimension];
		return label && rating !== null ? [{ dimension, key: buildGroupKey(label), label, rating }] : [];
	});
}

function rateRoastAges({ bag, shots, freezeDatesByBatchId }: BagRecords): BagSummary["ratings"] {
	function findBandIndex(shot: ShotFields): number {
		const age = computeRoastAge(
			bag,
			new Date(shot.pulled_at),
			freezeDatesByBatchId.get(shot.portion_batch_id),
		);
		return age ? ROAST_AGE_BANDS.findLastIndex(({ minDays }) => age.unfrozenDays >= minDays) : -1;
	}

	return flatRollup(shots, computeMeanRating, findBandIndex).flatMap(([bandIndex, rating]) => {
		const label = ROAST_AGE_BANDS[bandIndex]?.label;
		return label && rating !== null ? [{ dimension: "roastAge", key: String(bandIndex), label, rating }] : [];
	});
}

/** Returns a summary for `EVERYONE` and for each author. A bag that was neither used nor completed has none. */
export function summarizeBag(records: BagRecords): BagSummary[] {
	const { bag, shots, uses } = records;
	const dialledInShots = omitDialInShots(shots);
	const personIds = new Set([EVERYONE, ...shots.flatMap((shot) => shot.author_id ?? [])]);

	return [...personIds].flatMap((personId) => {
		// A verdict and a use have no author, so they count only for the whole team.
		const isEveryone = personId === EVERYONE;
		const isIncluded = (shot?: ShotFields) => isEveryone || shot?.author_id === personId;
		const includedShots = shots.filter(isIncluded);
		const usage = summarizeUsage({ ...records, shots: includedShots, uses: isEveryone ? uses : [] });
		const lastDate = max(usage, ({ date }) => date) ?? (bag.completed_at && getLocalDate(bag.completed_at));
		if (!lastDate) return [];

		const ratingShots = dialledInShots.filter(isIncluded);
		const meanShotRating = computeMeanRating(ratingShots);
		const rating = isEveryone ? computeBagRating(bag, meanShotRating) : meanShotRating;
		return {
			personId,
			lastDate,
			coffeeKey: `${buildGroupKey(bag.roaster)}\n${buildGroupKey(bag.name)}`,
			currency: getBagPrice(bag)?.currency ?? null,
			rating,
			wouldBuyAgain: isEveryone ? bag.would_buy_again : null,
			dialInShotCount: isIncluded(shots[0]) ? countDialInShots(shots) : null,
			usage,
			ratings: [...rateBagFields(bag, rating), ...rateRoastAges({ ...records, shots: ratingShots })],
		};
	});
}
