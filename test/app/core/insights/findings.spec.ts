import { findFavourite } from "@/app/core/insights/findings";
import type { BagFields } from "@/contract/bag";
import { addOwnShot, addTeammateShot, TEAMMATE_ID } from "@/test/support/app/householdActions";
import { addBag, addPortionBatch, addShot } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { getInsights } from "@/test/support/insights/insightsActions";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
});

async function addRatedBag(shotRatings: (number | null)[], fields?: Partial<BagFields>) {
	const bagId = await addBag(app, fields);
	for (const rating of shotRatings) await addOwnShot(app, bagId, { rating });
	return bagId;
}

async function addOriginBags(origin: string, bagRatings: number[]) {
	for (const rating of bagRatings) await addRatedBag([rating], { origin });
}

describe("an origin's rating", () => {
	it("is 3.5 for a bag of three 5-star shots and a bag of one 2-star shot", async () => {
		await addRatedBag([5, 5, 5], { origin: "Kenya" });
		await addRatedBag([2], { origin: "Kenya" });
		expect((await getInsights(app)).ratingGroups).toMatchObject([{ rating: 3.5, bagCount: 2 }]);
	});

	it("takes a bag's verdict over its shots", async () => {
		await addRatedBag([2], { origin: "Kenya", rating: 5 });
		expect((await getInsights(app)).ratingGroups).toMatchObject([{ rating: 5 }]);
	});

	it("comes from a person's own shots, whatever the verdict", async () => {
		await addTeammateShot(app, await addRatedBag([4], { origin: "Kenya", rating: 5 }), { rating: 2 });
		expect((await getInsights(app, { personId: TEAMMATE_ID })).ratingGroups).toMatchObject([{ rating: 2 }]);
	});

	it("joins spellings that differ in case and accents", async () => {
		for (const origin of ["peru", "Perú", "PERU"]) await addRatedBag([4], { origin });
		expect((await getInsights(app)).ratingGroups).toMatchObject([{ label: "Perú", bagCount: 3 }]);
	});

	it("counts the bags that it leaves out", async () => {
		await addRatedBag([4], { origin: null });
		await addRatedBag([null], { origin: "Kenya" });
		expect((await getInsights(app)).bagCounts.ungrouped).toBe(2);
	});
});

describe("a favourite", () => {
	const getFinding = async () => findFavourite((await getInsights(app)).ratingGroups);

	beforeEach(() => addOriginBags("Brazil", [3, 3, 4]));

	it("is not named from two bags", async () => {
		await addOriginBags("Kenya", [5, 5]);
		expect(await getFinding()).toEqual({ kind: "tooFewBags" });
	});

	it("is the best origin with three bags, not a single better bag", async () => {
		await addOriginBags("Kenya", [4, 4, 5]);
		await addOriginBags("Panama", [5]);
		expect(await getFinding()).toMatchObject({ kind: "favourite", group: { label: "Kenya" } });
	});

	it("is not named for a lead of 0.17 stars", async () => {
		await addOriginBags("Kenya", [3, 3, 4, 4]);
		expect(await getFinding()).toEqual({ kind: "tie" });
	});
});

describe("ratings by roast age", () => {
	const listGroups = async () => (await getInsights(app, { dimension: "roastAge" })).ratingGroups;

	it("put a portion that was frozen on day 10 at 7–13 days, two months later", async () => {
		const bagId = await addBag(app, { roast_date: "2026-01-01" });
		const portion_batch_id = await addPortionBatch(app, bagId, { freeze_date: "2026-01-11" });
		await addOwnShot(app, bagId, { rating: 5, portion_batch_id });
		await addOwnShot(app, bagId, { rating: 3 });
		expect(await listGroups()).toMatchObject([
			{ label: "7–13 days", rating: 5 },
			{ label: "28+ days", rating: 3 },
		]);
	});

	it("leave out the shots before the first good one", async () => {
		await addRatedBag([1, 2, 5, 4], { roast_date: "2026-03-01" });
		expect(await listGroups()).toMatchObject([{ rating: 4.5 }]);
	});
});

describe("buy again", () => {
	const listCoffees = async () => (await getInsights(app)).coffeesToBuy;

	it("lists two bags of one coffee once, with their mean rating", async () => {
		await addRatedBag([5], { name: "Nyeri" });
		await addRatedBag([4], { name: "Nyeri" });
		expect(await listCoffees()).toMatchObject([{ name: "Nyeri", rating: 4.5, bagCount: 2 }]);
	});

	it("lists a 3-star coffee only with the verdict, and after a better one", async () => {
		await addRatedBag([3], { name: "House", would_buy_again: true });
		await addRatedBag([3], { name: "Decaf" });
		await addRatedBag([4], { name: "Nyeri" });
		expect(await listCoffees()).toMatchObject([{ name: "Nyeri" }, { name: "House" }]);
	});

	it("ranks a verdict above an equal rating without one", async () => {
		await addRatedBag([5], { name: "Nyeri", would_buy_again: true });
		await addRatedBag([5], { name: "House" });
		expect(await listCoffees()).toMatchObject([{ name: "Nyeri" }, { name: "House" }]);
	});

	it("follows the latest verdict", async () => {
		await addShot(app, await addBag(app, { would_buy_again: true }), {
			rating: 5,
			pulled_at: "2025-12-01T12:00:00.000Z",
		});
		await addRatedBag([5], { would_buy_again: false });
		expect(await listCoffees()).toEqual([]);
	});
});

describe("dialling in", () => {
	it("takes 2 shots when bags were first good on shots 3 and 1", async () => {
		await addRatedBag([1, 3, 4, 2]);
		await addRatedBag([5]);
		expect((await getInsights(app)).dialIn).toEqual({ bagCount: 2, meanShotCount: 2, trend: null });
	});

	it("is unknown when the shot before the first good one was not judged", async () => {
		await addRatedBag([null, null, 5]);
		expect((await getInsights(app)).dialIn).toBeNull();
	});

	it("is not credited to a teammate who joined a bag that was dialled in", async () => {
		await addTeammateShot(app, await addRatedBag([2, 5]), { rating: 5 });
		expect((await getInsights(app, { personId: TEAMMATE_ID })).dialIn).toBeNull();
	});

	it("compares the first five of ten bags with the latest five", async () => {
		for (let bagIndex = 0; bagIndex < 10; bagIndex++) {
			app.device.clock.timeMs = Date.UTC(2026, 1, 1 + bagIndex, 12);
			await addRatedBag(bagIndex < 5 ? [1, 2, 2, 5] : [2, 5]);
		}
		expect((await getInsights(app)).dialIn).toEqual({
			bagCount: 10,
			meanShotCount: 3,
			trend: { earliest: 4, latest: 2 },
		});
	});
});
