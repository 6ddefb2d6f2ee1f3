import { isGoodShot, hasRatingOrTaste } from "@/app/core/dialIn/verdict";
import type { DateRange, InsightsRequest } from "@/app/core/insights/insights.model";
import { FIELD_DEFAULTS, type FieldsByTable, type TableName } from "@/contract/records";
import { computeRoastAge } from "@/contract/roastAge";

import type { TestApp } from "../app/startTestApp";

// Computes every figure of Insights from the stored records, without the summaries or any code of `core/insights`.

/** The first dates of the periods that end on `TODAY`. */
const START_DATES = { "30days": "2026-02-10", "12months": "2025-04-01", all: "" };

const computeSum = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const listDistinct = <Value>(values: Value[]) => [...new Set(values)];
const buildKey = (text: string) => text.toLowerCase().replace("ú", "u");

function computeMean(values: (number | null)[]): number | null {
	const numbers = values.filter((value) => value !== null);
	return numbers.length > 0 ? computeSum(numbers) / numbers.length : null;
}

function getLocalDate(timestamp: string): string {
	const offsetMs = new Date(timestamp).getTimezoneOffset() * 60_000;
	return new Date(Date.parse(timestamp) - offsetMs).toISOString().slice(0, 10);
}

/** `shots` is oldest first. */
function omitDialInShots<Shot extends FieldsByTable["shots"]>(shots: Shot[]): Shot[] {
	const firstGoodAt = shots.find(({ rating }) => (rating ?? 0) >= 4)?.pulled_at ?? "";
	const dialInShots = shots.filter(({ pulled_at, rating }) => pulled_at < firstGoodAt && rating !== null);
	return dialInShots.length > 8 ? shots : shots.filter((shot) => !dialInShots.includes(shot));
}

function selectRecords({ sqliteDriver, scope }: TestApp, table: TableName) {
	return sqliteDriver.files
		.get(`${scope.accountId}.db`)!
		.all("SELECT id, fields, deleted_at FROM records WHERE table_name = ? ORDER BY sort_value, id", [table]);
}

export function listLiveRecords<Table extends TableName>(app: TestApp, table: Table) {
	return selectRecords(app, table)
		.filter((row) => row.deleted_at === null)
		.map((row) => ({ ...(JSON.parse(String(row.fields)) as FieldsByTable[Table]), id: String(row.id) }));
}

/** The bags that the person used in the period, least recently used first. */
function listBags(app: TestApp, { personId, period }: InsightsRequest) {
	const isEveryone = personId === "";
	const storedShotIds = selectRecords(app, "shots").map((row) => row.id);
	const allShots = listLiveRecords(app, "shots");
	const liveBags = listLiveRecords(app, "bags");
	const hasLiveBag = ({ bag_id }: { bag_id: string }) => liveBags.some(({ id }) => id === bag_id);
	const allUses = listLiveRecords(app, "coffee_uses").filter(
		(use) => hasLiveBag(use) && !storedShotIds.includes(use.shot_id),
	);
	const batches = listLiveRecords(app, "portion_batches").filter(hasLiveBag);
	const missingBagIds = listDistinct(allShots.filter((shot) => !hasLiveBag(shot)).map((shot) => shot.bag_id));
	const missingBags = missingBagIds.map((id) => ({
		...(FIELD_DEFAULTS.bags as FieldsByTable["bags"]),
		id,
		roaster: "",
		name: "",
	}));

	const bags = [...liveBags, ...missingBags].map((bag) => {
		const teamShots = allShots.filter((shot) => shot.bag_id === bag.id);
		const shots = teamShots.filter((shot) => isEveryone || shot.author_id === personId);
		const uses = allUses.filter((use) => isEveryone && use.bag_id === bag.id);
		const entries = [
			...shots.map((shot) => ({ date: getLocalDate(shot.pulled_at), grams: shot.dose_g, shotId: shot.id })),
			...uses.map((use) => ({
				date: use.use_date ?? getLocalDate(use.created_at),
				grams: use.amount_g,
				shotId: null,
			})),
		].map((entry) => ({
			...entry,
			bagId: bag.id,
			currency: bag.price === null ? null : bag.currency,
			cost: ((bag.price ?? 0) / bag.weight_g) * entry.grams,
		}));
		const dates = entries.map((entry) => entry.date).sort();

		const goodIndex = teamShots.findIndex(isGoodShot);
		const isDialInKnown = goodIndex === 0 || (goodIndex > 0 && hasRatingOrTaste(teamShots[goodIndex - 1]!));
		const dialledInShots = omitDialInShots(teamShots).filter((shot) => shots.includes(shot));
		const ageRatings = dialledInShots.flatMap((shot) => {
			const batch = batches.find(({ id, bag_id }) => id === shot.portion_batch_id && bag_id === bag.id);
			const age = computeRoastAge(bag, new Date(shot.pulled_at), batch?.freeze_date);
			return age ? { week: Math.min(4, Math.floor(age.unfrozenDays / 7)), rating: shot.rating } : [];
		});
		return {
			...bag,
			entries,
			ageRatings,
			lastDate: dates.at(-1) ?? (isEveryone && bag.completed_at ? getLocalDate(bag.completed_at) : null),
			rating: (isEveryone ? bag.rating : null) ?? computeMean(dialledInShots.map((shot) => shot.rating)),
			would_buy_again: isEveryone ? bag.would_buy_again : null,
			coffeeKey: buildKey(`${bag.roaster}\n${bag.name}`),
			dialInShotCount: isDialInKnown && shots[0] === teamShots[0] ? goodIndex + 1 : null,
		};
	});
	return bags
		.filter(({ lastDate }) => lastDate !== null && lastDate >= START_DATES[period])
		.sort((left, right) => (left.lastDate + left.id < right.lastDate + right.id ? -1 : 1));
}

type Bags = ReturnType<typeof listBags>;

function sumEntries(bags: Bags, { startDate, endDate }: DateRange) {
	const entries = bags
		.flatMap((bag) => bag.entries)
		.filter(({ date }) => (startDate === null || date >= startDate) && (endDate === null || date < endDate));
	const currencies = listDistinct(entries.flatMap((entry) => entry.currency ?? [])).sort();
	const spending = currencies.map((currency) => {
		const pricedEntries = entries.filter((entry) => entry.currency === currency);
		const shotCost = computeMean(pricedEntries.filter((entry) => entry.shotId).map((entry) => entry.cost));
		return {
			total: { currency, amount: computeSum(pricedEntries.map((entry) => entry.cost)) },
			perShot: shotCost === null ? null : { currency, amount: shotCost },
		};
	});
	const shotIds = entries.flatMap((entry) => entry.shotId ?? []).sort();
	return {
		totals: { shotCount: shotIds.length, grams: computeSum(entries.map((entry) => entry.grams)), spending },
		shotIds,
		unpricedBagIds: listDistinct(
			entries.filter((entry) => !entry.currency).map((entry) => entry.bagId),
		).sort(),
	};
}

function groupRatings(bags: Bags, { dimension }: InsightsRequest) {
	const ratings = bags
		.flatMap((bag) => {
			if (dimension !== "roastAge")
				return { bagId: bag.id, key: buildKey(bag[dimension] ?? ""), rating: bag.rating };
			return [0, 1, 2, 3, 4].map((week) => {
				const weekRatings = bag.ageRatings.filter((shot) => shot.week === week).map((shot) => shot.rating);
				return { bagId: bag.id, key: String(week), rating: computeMean(weekRatings) };
			});
		})
		.filter(({ key, rating }) => key !== "" && rating !== null);
	const keys = listDistinct(ratings.map(({ key }) => key)).sort();
	return keys.map((key) => {
		const members = ratings.filter((member) => member.key === key);
		return {
			key,
			rating: computeMean(members.map(({ rating }) => rating)),
			bagIds: members.map(({ bagId }) => bagId).sort(),
		};
	});
}

function listCoffeesToBuy(bags: Bags) {
	const keys = listDistinct(bags.filter((bag) => bag.name !== "").map((bag) => bag.coffeeKey)).sort();
	return keys.flatMap((key) => {
		const members = bags.filter((bag) => bag.coffeeKey === key);
		const rating = computeMean(members.map((bag) => bag.rating));
		const verdict = members.findLast((bag) => bag.would_buy_again !== null)?.would_buy_again;
		const isListed = verdict ?? (rating ?? 0) > 3.999_999;
		return isListed
			? { key, rating, bagId: members.at(-1)!.id, bagIds: members.map((bag) => bag.id).sort() }
			: [];
	});
}

function countDialInShots(bags: Bags) {
	const counts = bags.flatMap((bag) => bag.dialInShotCount ?? []);
	if (counts.length === 0) return null;
	const trend = { earliest: computeMean(counts.slice(0, 5)), latest: computeMean(counts.slice(-5)) };
	return {
		bagCount: counts.length,
		meanShotCount: computeMean(counts),
		trend: counts.length >= 10 ? trend : null,
	};
}

export function recomputeInsights(app: TestApp, request: InsightsRequest) {
	const bags = listBags(app, request);
	const groups = groupRatings(bags, request);
	const bagIds = bags.map((bag) => bag.id).sort();
	return {
		...sumEntries(bags, { startDate: START_DATES[request.period], endDate: null }),
		sumRange: (range: DateRange) => sumEntries(bags, range),
		bags,
		bagIds,
		groups,
		ungroupedBagIds: bagIds.filter((id) => !groups.some((group) => group.bagIds.includes(id))),
		coffeesToBuy: listCoffeesToBuy(bags),
		dialIn: countDialInShots(bags),
		dialledInBagIds: bags
			.filter((bag) => bag.dialInShotCount !== null)
			.map((bag) => bag.id)
			.sort(),
	};
}
