import type { BagFilter } from "@/app/core/bags/bags.gateway";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { addBag, addShot, editRecord, findBag, listShots } from "@/test/support/app/journalActions";
import { explainQuery } from "@/test/support/app/queryPlans";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

const FIRST_PAGE = { cursor: null, limit: 30 };

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
});

async function listBagNames(filter: BagFilter) {
	const page = await app.gateways.bags.listBags(app.scope, filter, FIRST_PAGE);
	return page.items.map((bag) => bag.name);
}

describe("remaining grams", () => {
	it("are exactly 195.7 after three 18.1 g shots from 250 g", async () => {
		const bagId = await addBag(app, { weight_g: 250 });
		for (const dose_g of [18.1, 18.1, 18.1]) await addShot(app, bagId, { dose_g });
		expect(await findBag(app, bagId)).toMatchObject({ remainingGrams: 195.7, shotCount: 3 });
	});

	it("stop at 0 when a dose exceeds them", async () => {
		const bagId = await addBag(app, { weight_g: 10 });
		await addShot(app, bagId, { dose_g: 18 });
		expect(await findBag(app, bagId)).toMatchObject({ remainingGrams: 0 });
	});

	it("return to 10 when the 18 g shot that exceeded them is deleted", async () => {
		const bagId = await addBag(app, { weight_g: 10 });
		const shotId = await addShot(app, bagId, { dose_g: 18 });
		await app.store.dispatch(deleteRecord({ table: "shots", id: shotId }));
		expect(await findBag(app, bagId)).toMatchObject({ remainingGrams: 10 });
	});

	it("change by the difference when a dose is edited", async () => {
		const bagId = await addBag(app, { weight_g: 250 });
		await editRecord(app, "shots", await addShot(app, bagId, { dose_g: 18 }), { dose_g: 20 });
		expect(await findBag(app, bagId)).toMatchObject({ remainingGrams: 230 });
	});

	it("are corrected in both bags when a shot moves", async () => {
		const sourceBagId = await addBag(app, { weight_g: 250 });
		const targetBagId = await addBag(app, { weight_g: 250 });
		await editRecord(app, "shots", await addShot(app, sourceBagId, { dose_g: 18 }), { bag_id: targetBagId });
		expect(await findBag(app, sourceBagId)).toMatchObject({ remainingGrams: 250 });
		expect(await findBag(app, targetBagId)).toMatchObject({ remainingGrams: 232 });
	});
});

describe("with a bag of each status", () => {
	beforeEach(async () => {
		await addBag(app, { name: "Sealed" });
		await addBag(app, { name: "Opened by hand", status: "open", created_at: "2026-03-01T08:00:00.000Z" });
		await addShot(app, await addBag(app, { name: "Opened by a shot" }));
		await addBag(app, { name: "Nariño", status: "completed" });
		await app.store.dispatch(deleteRecord({ table: "bags", id: await addBag(app, { name: "Deleted" }) }));
	});

	it.each([
		["open", ["Opened by a shot", "Opened by hand"]],
		["unopened", ["Sealed"]],
		["completed", ["Nariño"]],
	] as const)("lists the %s bags, newest first", async (status, expectedNames) => {
		expect(await listBagNames({ status })).toEqual(expectedNames);
	});

	it("counts the bags of each status", async () => {
		expect(await app.gateways.bags.countBagsByStatus(app.scope)).toEqual({
			open: 2,
			unopened: 1,
			completed: 1,
		});
	});

	it("searches without case or accents", async () => {
		expect(await listBagNames({ searchQuery: "NARINO harbour" })).toEqual(["Nariño"]);
	});

	it("counts only the bags that match a search", async () => {
		expect(await app.gateways.bags.countBagsByStatus(app.scope, "narino")).toEqual({
			open: 0,
			unopened: 0,
			completed: 1,
		});
	});

	it("lists none of them for another team", async () => {
		const page = await app.gateways.bags.listBags({ ...app.scope, teamId: "other-team" }, {}, FIRST_PAGE);
		expect(page.items).toEqual([]);
	});
});

it("reads a bag as opened no later than its earliest shot", async () => {
	const bagId = await addBag(app, { status: "open", opened_at: "2026-03-10T08:00:00.000Z" });
	await addShot(app, bagId, { pulled_at: "2026-03-02T08:00:00.000Z" });
	expect(await findBag(app, bagId)).toMatchObject({ opened_at: "2026-03-02T08:00:00.000Z" });
});

it("pages through bags with the same created_at without a gap or a repeat", async () => {
	const bagIds = [await addBag(app), await addBag(app), await addBag(app)];
	const firstPage = await app.gateways.bags.listBags(app.scope, {}, { cursor: null, limit: 2 });
	const secondPage = await app.gateways.bags.listBags(
		app.scope,
		{},
		{ cursor: firstPage.nextCursor, limit: 2 },
	);
	expect([...firstPage.items, ...secondPage.items].map((bag) => bag.id).sort()).toEqual(bagIds.sort());
});

describe("the top-rated shot", () => {
	it("is the bag's own highest-rated shot", async () => {
		const bagId = await addBag(app);
		const bestShotId = await addShot(app, bagId, { rating: 4, pulled_at: "2026-03-01T08:00:00.000Z" });
		await addShot(app, bagId, { rating: 3, pulled_at: "2026-03-02T08:00:00.000Z" });
		await addShot(app, await addBag(app), { rating: 5 });
		expect(await app.gateways.bags.findTopRatedShotId(app.scope, bagId)).toBe(bestShotId);
	});

	it("is the newer of two equally rated shots", async () => {
		const bagId = await addBag(app);
		const newerShotId = await addShot(app, bagId, { rating: 5, pulled_at: "2026-03-02T08:00:00.000Z" });
		await addShot(app, bagId, { rating: 5, pulled_at: "2026-03-01T08:00:00.000Z" });
		expect(await app.gateways.bags.findTopRatedShotId(app.scope, bagId)).toBe(newerShotId);
	});

	it("is null when no shot is rated", async () => {
		const bagId = await addBag(app);
		await addShot(app, bagId);
		expect(await app.gateways.bags.findTopRatedShotId(app.scope, bagId)).toBeNull();
	});
});

describe("query plans", () => {
	it.each([
		["added", "bag_totals_by_creation"],
		["roastDate", "bag_totals_by_roast_date"],
		["rating", "bag_totals_by_rating"],
		["lastUse", "bag_totals_by_last_use"],
	] as const)("seek a page in the order %s in %s, without sorting the bags", async (sortOrder, indexName) => {
		const page = { cursor: { sortValue: "3", id: "bag-id" }, limit: 30 };
		const plan = await explainQuery(app, () =>
			app.gateways.bags.listBags(app.scope, { status: "completed", sortOrder }, page),
		);
		expect(plan).toContain(`${indexName} (team_id=? AND status=? AND (`);
		expect(plan).not.toMatch(/SCAN (totals|records)|TEMP B-TREE FOR (LAST TERM OF )?ORDER BY/);
	});

	it("read a bag's totals by primary key", async () => {
		const plan = await explainQuery(app, () => findBag(app, "bag-id"));
		expect(plan).toContain("SEARCH totals USING PRIMARY KEY (team_id=? AND bag_id=?)");
		expect(plan).not.toMatch(/SCAN (totals|records)/);
	});

	it("find a bag's latest dose without reading a shot row", async () => {
		const plan = await explainQuery(app, () => findBag(app, "bag-id"));
		expect(plan).toContain("USING COVERING INDEX shots_by_bag (bag_id=? AND team_id=?)");
		expect(plan).not.toMatch(/USING INDEX shots_(?!by_portion_batch_id)/);
	});

	it.each(["coffee_uses_by_bag_id", "portion_batches_by_bag_id", "shots_by_portion_batch_id"])(
		"look a bag's stock up in %s",
		async (indexName) => {
			expect(await explainQuery(app, () => findBag(app, "bag-id"))).toContain(
				`${indexName} (<expr>=? AND team_id=?)`,
			);
		},
	);

	it("read no records of other bags for a bag's stock", async () => {
		expect(await explainQuery(app, () => findBag(app, "bag-id"))).not.toContain("_by_time");
	});

	it("list a bag's shots from the bag index, without sorting", async () => {
		const plan = await explainQuery(app, () => listShots(app, { bagId: "bag-id" }));
		expect(plan).toContain("shots_by_bag (bag_id=? AND team_id=?)");
		expect(plan).not.toContain("TEMP B-TREE");
	});

	it("find the top-rated shot from the rating index, without sorting", async () => {
		const plan = await explainQuery(app, () => app.gateways.bags.findTopRatedShotId(app.scope, "bag-id"));
		expect(plan).toContain("shots_by_rating (bag_id=? AND team_id=?");
		expect(plan).not.toContain("TEMP B-TREE");
	});
});
