import { flatRollup, group, max, mean, sum } from "d3-array";
import { formatISO } from "date-fns/formatISO";

import { hasRatingOrTaste, isGoodShot, type VerdictFields } from "@/app/core/dialIn/verdict";
import { splitSearchTerms } from "@/app/core/journal/searchText";
import type { BagFields } from "@/contract/bag";
import { computeCoffeeCost, getBagPrice } from "@/contract/bagFigures";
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

export type SummarizedShot = VerdictFields &
	Pick<ShotFields, "pulled_at" | "dose_g" | "author_id" | "portion_batch_id">;

export interface BagRecords {
	bag: BagFields;
	/** The rating on the bag's card. */
	overallRating: number | null;
	/** The ratings of earlier shots count in no mean. Null if all count. */
	dialledInAt: string | null;
	/** Oldest first. */
	shots: SummarizedShot[];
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
	usageByUnit: Record<InsightsFilter["unit"], (Usage & { date: string })[]>;
	ratings: { dimension: Dimension; key: string; label: string; rating: number }[];
}

/** A shot or a use. */
interface UsageEntry {
	date: string;
	grams: number;
	isShot: boolean;
}

interface ShotEntry extends UsageEntry {
	authorId: string | null;
	/** Null for a dial-in shot. */
	rating: number | null;
	/** An index of `ROAST_AGE_BANDS`, or -1 if the age is unknown. */
	bandIndex: number;
}

function getLocalDate(timestamp: string): string {
	// `lightFormat` would parse its pattern again for every shot.
	return formatISO(Math.min(Date.parse(timestamp), MAX_INSTANT_MS), { representation: "date" });
}

/** Texts that differ only in case, accents or spacing get the same key. */
function buildGroupKey(text: string): string {
	return splitSearchTerms(text).join(" ");
}

function computeMeanRating(shots: ShotEntry[]): number | null {
	return mean(shots, (shot) => shot.rating) ?? null;
}

/** The number of the first good shot. Null if the shot before it was not judged, since that may have been good too. */
function countDialInShots(shots: SummarizedShot[]): number | null {
	const firstGoodIndex = shots.findIndex(isGoodShot);
	const previousShot = shots[firstGoodIndex - 1];
	return firstGoodIndex === 0 || (previousShot && hasRatingOrTaste(previousShot)) ? firstGoodIndex + 1 : null;
}

function buildShotEntry(
	{ bag, dialledInAt, freezeDatesByBatchId }: BagRecords,
	shot: SummarizedShot,
): ShotEntry {
	const age = computeRoastAge(bag, new Date(shot.pulled_at), freezeDatesByBatchId.get(shot.portion_batch_id));
	return {
		date: getLocalDate(shot.pulled_at),
		grams: shot.dose_g,
		isShot: true,
		authorId: shot.author_id,
		rating: dialledInAt !== null && shot.pulled_at < dialledInAt ? null : shot.rating,
		bandIndex: age ? ROAST_AGE_BANDS.findLastIndex(({ minDays }) => age.unfrozenDays >= minDays) : -1,
	};
}

function buildUseEntry(use: CoffeeUseFields): UsageEntry {
	return { date: use.use_date ?? getLocalDate(use.created_at), grams: use.amount_g, isShot: false };
}

function summarizeUsage(bag: BagFields, entries: UsageEntry[]): BagSummary["usageByUnit"] {
	const computeCost = (grams: number) => computeCoffeeCost(bag, grams)?.amount ?? 0;

	function sumEntries(getStartDate: (entry: UsageEntry) => string) {
		return [...group(entries, getStartDate)].map(([date, dateEntries]) => {
			const shotEntries = dateEntries.filter((entry) => entry.isShot);
			const grams = sum(dateEntries, (entry) => entry.grams);
			const doseCost = computeCost(sum(shotEntries, (entry) => entry.grams));
			return { date, shotCount: shotEntries.length, grams, cost: computeCost(grams), doseCost };
		});
	}

	return { day: sumEntries(({ date }) => date), month: sumEntries(({ date }) => `${date.slice(0, 7)}-01`) };
}

function rateBagFields(bag: BagFields, rating: number | null): BagSummary["ratings"] {
	return BAG_DIMENSIONS.flatMap((dimension) => {
		const label = bag[dimension];
		return label && rating !== null ? [{ dimension, key: buildGroupKey(label), label, rating }] : [];
	});
}

function rateRoastAges(shots: ShotEntry[]): BagSummary["ratings"] {
	return flatRollup(shots, computeMeanRating, (shot) => shot.bandIndex).flatMap(([bandIndex, rating]) => {
		const label = ROAST_AGE_BANDS[bandIndex]?.label;
		return label && rating !== null ? [{ dimension: "roastAge", key: String(bandIndex), label, rating }] : [];
	});
}

/** Returns a summary for `EVERYONE` and for each author. A bag that was neither used nor completed has none. */
export function summarizeBag(records: BagRecords): BagSummary[] {
	const { bag, shots, overallRating } = records;
	const shotEntries = shots.map((shot) => buildShotEntry(records, shot));
	const useEntries = records.uses.map(buildUseEntry);
	const coffeeKey = `${buildGroupKey(bag.roaster)}\n${buildGroupKey(bag.name)}`;
	const dialInShotCount = countDialInShots(shots);
	const personIds = new Set([EVERYONE, ...shots.flatMap((shot) => shot.author_id ?? [])]);

	return [...personIds].flatMap((personId) => {
		// A verdict and a use have no author, so they count only for the whole team.
		const isEveryone = personId === EVERYONE;
		const includedShots = shotEntries.filter((shot) => isEveryone || shot.authorId === personId);
		const usageByUnit = summarizeUsage(bag, isEveryone ? [...includedShots, ...useEntries] : includedShots);
		const lastDate =
			max(usageByUnit.day, ({ date }) => date) ?? (bag.completed_at && getLocalDate(bag.completed_at));
		if (!lastDate) return [];

		const rating = isEveryone ? overallRating : computeMeanRating(includedShots);
		return {
			personId,
			lastDate,
			coffeeKey,
			currency: getBagPrice(bag)?.currency ?? null,
			rating,
			wouldBuyAgain: isEveryone ? bag.would_buy_again : null,
			dialInShotCount: isEveryone || shots[0]?.author_id === personId ? dialInShotCount : null,
			usageByUnit,
			ratings: [...rateBagFields(bag, rating), ...rateRoastAges(includedShots)],
		};
	});
}
