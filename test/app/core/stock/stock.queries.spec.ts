import { stockQueries } from "@/app/core/stock/stock.queries";
import { addBag, addCoffeeUse, addPortionBatch, addShot } from "@/test/support/app/journalActions";
import { explainQuery } from "@/test/support/app/queryPlans";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

const TODAY = "2026-03-20";

let app: TestApp;
let completedBagId: string;
let bagId: string;

beforeEach(async () => {
	app = await startTestApp();
	completedBagId = await addBag(app, { weight_g: 1000, status: "completed" });
	bagId = await addBag(app, { weight_g: 360 });
});

const getMarchTimestamp = (day: number) => new Date(2026, 2, day, 8).toISOString();

async function addDailyShots(firstDay: number, lastDay: number) {
	for (let day = firstDay; day <= lastDay; day++) {
		await addShot(app, completedBagId, { dose_g: 18, pulled_at: getMarchTimestamp(day) });
	}
}

function getCoffeeAtHome() {
	return app.store.dispatch(stockQueries.endpoints.getCoffeeAtHome.initiate(TODAY)).unwrap();
}

describe("360 g at home", () => {
	it("last 20 days at 18 g a day", async () => {
		await addDailyShots(1, 20);
		expect(await getCoffeeAtHome()).toEqual({ grams: 360, dayCount: 20 });
	});

	it("last 20 days in a journal of four days too", async () => {
		await addDailyShots(17, 20);
		expect((await getCoffeeAtHome()).dayCount).toBe(20);
	});

	it("have no estimate in a journal of two days", async () => {
		await addDailyShots(19, 20);
		expect((await getCoffeeAtHome()).dayCount).toBeNull();
	});

	it("have no estimate after 14 days without coffee", async () => {
		await addDailyShots(1, 6);
		expect((await getCoffeeAtHome()).dayCount).toBeNull();
	});

	it.each([
		{ purpose: "filter", expectedDayCount: 10 },
		{ purpose: "gift", expectedDayCount: 20 },
	])(
		"last $expectedDayCount days when as much again is used for a $purpose",
		async ({ purpose, expectedDayCount }) => {
			await addDailyShots(1, 20);
			await addCoffeeUse(app, completedBagId, {
				purpose,
				amount_g: 14 * 18,
				use_date: TODAY,
				created_at: getMarchTimestamp(20),
			});
			expect((await getCoffeeAtHome()).dayCount).toBe(expectedDayCount);
		},
	);

	it("include the frozen portions", async () => {
		await addPortionBatch(app, bagId);
		expect((await getCoffeeAtHome()).grams).toBe(360);
	});
});

describe("query plans", () => {
	it("sum the bags at home from the status index", async () => {
		const plan = await explainQuery(app, () => app.gateways.stock.sumGramsAtHome(app.scope));
		expect(plan).toContain("bags_by_status (team_id=? AND status=?)");
		expect(plan).not.toMatch(/_by_time|SCAN/);
	});

	it("sum the bags at home without reading their shots", async () => {
		const plan = await explainQuery(app, () => app.gateways.stock.sumGramsAtHome(app.scope));
		expect(plan).toContain("bag_totals USING PRIMARY KEY (team_id=? AND bag_id=?)");
		expect(plan).not.toContain("shots_by_");
	});

	it("read only the period's shots and uses for the pace", async () => {
		const period = { start: new Date(0), end: new Date(1) };
		const plan = await explainQuery(app, () => app.gateways.stock.readConsumption(app.scope, period));
		expect(plan).toContain("shots_by_time (team_id=? AND sort_value>? AND sort_value<?)");
		expect(plan).toContain("coffee_uses_by_time (team_id=? AND sort_value>?)");
	});

	it("list a bag's uses from its index, without sorting", async () => {
		const page = { cursor: null, limit: 3 };
		const plan = await explainQuery(app, () => app.gateways.stock.listCoffeeUses(app.scope, bagId, page));
		expect(plan).toContain("coffee_uses_by_bag_id (<expr>=? AND team_id=?)");
		expect(plan).not.toContain("TEMP B-TREE");
	});
});
