import { sort, sum } from "d3-array";
import fc from "fast-check";

import {
	type BagSelection,
	DIMENSIONS,
	EVERYONE,
	type InsightsRequest,
	PERIODS,
	type Totals,
} from "@/app/core/insights/insights.model";
import { buildShotFilter } from "@/app/core/insights/timeline";
import { SeededRandom } from "@/dev/bench/SeededRandom";
import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import { listShots } from "@/test/support/app/journalActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import { flushBackgroundWork, startSyncedApp, syncInOrder } from "@/test/support/app/syncActions";
import { getInsights, listSelectedBags, TODAY } from "@/test/support/insights/insightsActions";
import { AUTHOR_IDS, runWriteStep, writeStep } from "@/test/support/insights/journalSteps";
import { recomputeInsights } from "@/test/support/insights/recomputeInsights";
import { setTimeZone } from "@/test/support/setTimeZone";

const HISTORY_COUNT = 15;
const SEED = 1;
const TIMEOUT_PER_HISTORY_MS = 20_000;

const round = fc.record({
	phoneIndex: fc.nat(1),
	// Null keeps the time zone, so that the round depends on the triggers alone.
	timeZone: fc.option(fc.constantFrom("UTC", "America/Los_Angeles", "Asia/Kathmandu", "Pacific/Kiritimati"), {
		freq: 2,
	}),
	writes: fc.array(writeStep, { maxLength: 12, size: "max" }),
	isSynced: fc.boolean(),
	request: fc.record({
		period: fc.constantFrom(...PERIODS),
		personId: fc.constantFrom(EVERYONE, EVERYONE, ...AUTHOR_IDS),
		dimension: fc.constantFrom(...DIMENSIONS),
		today: fc.constant(TODAY),
	}),
});

/** Compares numbers to six decimals, since the order of a sum changes its last bits. */
function expectCloseTo(actual: unknown, expected: unknown): void {
	const revive = (_key: string, value: unknown) =>
		typeof value === "number" ? expect.closeTo(value, 6) : value;
	expect(actual).toEqual(JSON.parse(JSON.stringify(expected), revive));
}

function pickTotals({ shotCount, grams, spending }: Totals): Totals {
	return { shotCount, grams, spending: sort(spending, ({ total }) => total.currency) };
}

async function expectRecomputedFigures(app: TestApp, request: InsightsRequest): Promise<void> {
	const { filter, totals, timeline, bagCounts, ratingGroups, coffeesToBuy, dialIn } = await getInsights(
		app,
		request,
	);
	const expected = recomputeInsights(app, request);
	const listBagIds = async (selection: BagSelection) =>
		(await listSelectedBags(app, filter, selection)).map((bag) => bag.id).sort();
	const sumBagValues = async (selection: BagSelection) =>
		sum(await listSelectedBags(app, filter, selection), (bag) => bag.value);
	const { dimension } = request;
	const periodRange = { startDate: filter.startDate, endDate: null };

	expectCloseTo(pickTotals(totals), expected.totals);
	expectCloseTo(
		sum(timeline.bars, (bar) => bar.grams),
		expected.totals.grams,
	);
	for (const range of [{ ...totals, ...periodRange }, ...timeline.bars.filter((bar) => bar.grams > 0)]) {
		const shots = await listShots(app, buildShotFilter(request.personId, range));
		expect(shots.map((shot) => shot.id).sort()).toEqual(expected.sumRange(range).shotIds);
		expectCloseTo(pickTotals(range), expected.sumRange(range).totals);
		expectCloseTo(await sumBagValues({ kind: "used", range }), range.grams);
		for (const { total } of range.spending) {
			expectCloseTo(await sumBagValues({ kind: "priced", range, currency: total.currency }), total.amount);
		}
	}

	expect(bagCounts).toEqual({
		total: expected.bagIds.length,
		unpriced: expected.unpricedBagIds.length,
		ungrouped: expected.ungroupedBagIds.length,
	});
	expect(await listBagIds({ kind: "priced", range: periodRange, currency: null })).toEqual(
		expected.unpricedBagIds,
	);
	expect(await listBagIds({ kind: "ungrouped", dimension })).toEqual(expected.ungroupedBagIds);

	const groups = sort(ratingGroups, ({ key }) => key).map(async ({ key, rating, bagCount }) => {
		const bagIds = await listBagIds({ kind: "group", dimension, key });
		expect(bagIds).toHaveLength(bagCount);
		return { key, rating, bagIds };
	});
	expectCloseTo(await Promise.all(groups), expected.groups);

	const coffees = sort(coffeesToBuy, ({ key }) => key).map(async ({ key, rating, bagId, bagCount }) => {
		const bagIds = await listBagIds({ kind: "coffee", key });
		expect(bagIds).toHaveLength(bagCount);
		return { key, rating, bagId, bagIds };
	});
	expectCloseTo(await Promise.all(coffees), expected.coffeesToBuy);

	expectCloseTo(dialIn, expected.dialIn);
	expect(await listBagIds({ kind: "dialledIn" })).toEqual(expected.dialledInBagIds);

	if (request.personId !== EVERYONE) return;
	for (const { id, rating } of expected.bags) {
		const bag = await app.gateways.bags.findBag(app.scope, id);
		if (bag) expectCloseTo(bag.overallRating, rating);
	}
}

it(
	"equals a plain recomputation across edits, deletes, syncs and time zones",
	async () => {
		const property = fc.asyncProperty(fc.array(round, { maxLength: 30, size: "max" }), async (rounds) => {
			setTimeZone("UTC");
			const server = new InMemorySyncServer();
			const phones = [await startSyncedApp(server), await startSyncedApp(server)];
			// Steps pick records in the order of their ids, so a seed must determine those too.
			const random = new SeededRandom(SEED);
			for (const { gateways } of phones) gateways.ids.createId = () => random.createId();
			for (const { phoneIndex, timeZone, writes, isSynced, request } of rounds) {
				const phone = phones[phoneIndex]!;
				if (timeZone) setTimeZone(timeZone);
				for (const step of writes) await runWriteStep(phone, step);
				if (isSynced) await syncInOrder(phone);
				await flushBackgroundWork();
				await expectRecomputedFigures(phone, request);
			}
		});
		await fc.assert(property, {
			numRuns: HISTORY_COUNT,
			seed: SEED,
			endOnFailure: true,
			includeErrorInReport: true,
		});
	},
	HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
);
