import type { BagSortOrder } from "@/app/core/bags/bags.gateway";
import type { PageCursor } from "@/app/core/journal/journal.model";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { addOwnShot } from "@/test/support/app/householdActions";
import { addBag, addShot, editRecord, findBag } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { getInsights } from "@/test/support/insights/insightsActions";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
});

/** Reads pages of one bag, so that every order also exercises its cursor. */
async function listBagNames(sortOrder: BagSortOrder, cursor: PageCursor | null = null): Promise<string[]> {
	const { items, nextCursor } = await app.gateways.bags.listBags(
		app.scope,
		{ sortOrder },
		{ cursor, limit: 1 },
	);
	const laterNames = nextCursor ? await listBagNames(sortOrder, nextCursor) : [];
	return [...items.map((bag) => bag.name), ...laterNames];
}

function deleteShot(id: string) {
	return app.store.dispatch(deleteRecord({ table: "shots", id }));
}

describe("a bag's rating", () => {
	describe.each([
		{ ratings: [1, 2, 3, 5], expected: 5 },
		{ ratings: [2, null, 4, 3, 5], expected: 4 },
		{ ratings: [2, 3], expected: 2.5 },
		{ ratings: [3, 3, 3, 3, 3, 3, 3, 3, 4], expected: 4 },
		{ ratings: [3, 3, 3, 3, 3, 3, 3, 3, 3, 4], expected: 3.1 },
	])("after shots rated $ratings", ({ ratings, expected }) => {
		let bagId: string;

		beforeEach(async () => {
			bagId = await addBag(app, { origin: "Kenya" });
			for (const rating of ratings) await addOwnShot(app, bagId, { rating });
		});

		it(`is ${expected} on its card`, async () => {
			expect(await findBag(app, bagId)).toMatchObject({ overallRating: expected });
		});

		it(`is ${expected} in Insights`, async () => {
			expect((await getInsights(app)).ratingGroups).toMatchObject([{ rating: expected }]);
		});
	});

	it("counts the earlier shots again once the only good shot is deleted", async () => {
		const bagId = await addBag(app);
		await addOwnShot(app, bagId, { rating: 2 });
		await deleteShot(await addOwnShot(app, bagId, { rating: 5 }));
		expect(await findBag(app, bagId)).toMatchObject({ overallRating: 2 });
	});

	it("is 4.5 for shots rated 4, 5 and not at all", async () => {
		const bagId = await addBag(app);
		for (const rating of [4, 5, null]) await addShot(app, bagId, { rating });
		expect(await findBag(app, bagId)).toMatchObject({ overallRating: 4.5 });
	});

	it("is the verdict once the bag has one", async () => {
		const bagId = await addBag(app);
		await addShot(app, bagId, { rating: 2 });
		await editRecord(app, "bags", bagId, { rating: 5 });
		expect(await findBag(app, bagId)).toMatchObject({ overallRating: 5 });
	});

	it("follows an edit of a shot's rating", async () => {
		const bagId = await addBag(app);
		await editRecord(app, "shots", await addShot(app, bagId, { rating: 2 }), { rating: 4 });
		expect(await findBag(app, bagId)).toMatchObject({ overallRating: 4 });
	});

	it("omits a shot that sync has erased", async () => {
		const bagId = await addBag(app);
		await addShot(app, bagId, { rating: 2 });
		const id = await addShot(app, bagId, { rating: 3 });
		await app.gateways.syncStore.runTransaction(app.scope, (transaction) =>
			transaction.eraseRecords([{ table: "shots", id }]),
		);
		expect(await findBag(app, bagId)).toMatchObject({ overallRating: 2 });
	});

	it("is null once its only rated shot is deleted", async () => {
		const bagId = await addBag(app);
		await deleteShot(await addShot(app, bagId, { rating: 2 }));
		expect(await findBag(app, bagId)).toMatchObject({ overallRating: null });
	});
});

describe("the cost of a shot from 250 g for €20", () => {
	const PRICE_FIELDS = { weight_g: 250, price: 20, currency: "EUR" };

	it("is €1.52 after doses of 18 g and 20 g", async () => {
		const bagId = await addBag(app, PRICE_FIELDS);
		for (const dose_g of [18, 20]) await addShot(app, bagId, { dose_g });
		expect(await findBag(app, bagId)).toMatchObject({ shotCost: { amount: 1.52, currency: "EUR" } });
	});

	it("is €1.44 for 18 g before its first shot", async () => {
		expect(await findBag(app, await addBag(app, PRICE_FIELDS))).toMatchObject({ shotCost: { amount: 1.44 } });
	});
});

describe("sorting", () => {
	it("by roast date lists the freshest first and undated bags last", async () => {
		await addBag(app, { name: "Fresh", roast_date: "2026-03-01" });
		await addBag(app, { name: "Undated" });
		await addBag(app, { name: "Old", roast_date: "2025-12-24" });
		expect(await listBagNames("roastDate")).toEqual(["Fresh", "Old", "Undated"]);
	});

	it("by rating ranks verdicts and shot ratings together, and unrated bags last", async () => {
		await addBag(app, { name: "Three", rating: 3 });
		await addBag(app, { name: "Unrated" });
		await addShot(app, await addBag(app, { name: "Four" }), { rating: 4 });
		await addBag(app, { name: "Five", rating: 5 });
		expect(await listBagNames("rating")).toEqual(["Five", "Four", "Three", "Unrated"]);
	});

	it("by rating breaks a tie by would_buy_again", async () => {
		await addBag(app, { name: "Again", rating: 4, would_buy_again: true });
		await addBag(app, { name: "Not again", rating: 4, would_buy_again: false });
		await addBag(app, { name: "Undecided", rating: 4 });
		expect(await listBagNames("rating")).toEqual(["Again", "Undecided", "Not again"]);
	});

	describe("by last use", () => {
		let earlierBagId: string;

		beforeEach(async () => {
			earlierBagId = await addBag(app, { name: "Earlier" });
			await addShot(app, earlierBagId, { pulled_at: "2026-03-01T08:00:00.000Z" });
			await addShot(app, await addBag(app, { name: "Later" }), { pulled_at: "2026-03-02T08:00:00.000Z" });
			await addBag(app, { name: "Unused" });
		});

		it("lists the latest shot first and unused bags last", async () => {
			expect(await listBagNames("lastUse")).toEqual(["Later", "Earlier", "Unused"]);
		});

		it("ignores a deleted shot", async () => {
			await deleteShot(await addShot(app, earlierBagId, { pulled_at: "2026-03-03T08:00:00.000Z" }));
			expect(await listBagNames("lastUse")).toEqual(["Later", "Earlier", "Unused"]);
		});

		it("counts coffee that was used elsewhere", async () => {
			const fields = { bag_id: earlierBagId, purpose: "filter", amount_g: 16, use_date: "2026-03-03" };
			const useId = app.gateways.ids.createId();
			await app.store.dispatch(writeJournal((writer) => writer.saveForm("coffee_uses", useId, fields, null)));
			expect(await listBagNames("lastUse")).toEqual(["Earlier", "Later", "Unused"]);
		});
	});
});
