import { addBag, addShot } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { flushBackgroundWork } from "@/test/support/app/syncActions";
import { getInsights } from "@/test/support/insights/insightsActions";

const RECENT_SHOT = { pulled_at: "2026-03-05T12:00:00.000Z" };

let app: TestApp;
let recentBagId: string;
let oldBagId: string;

beforeEach(async () => {
	app = await startTestApp();
	recentBagId = await addBag(app);
	oldBagId = await addBag(app);
	await addShot(app, recentBagId, RECENT_SHOT);
	await addShot(app, oldBagId, { pulled_at: "2020-03-05T12:00:00.000Z" });
});

function getDatabase() {
	return app.sqliteDriver.files.get(`${app.scope.accountId}.db`)!;
}

function listStaleBagIds() {
	return getDatabase()
		.all("SELECT bag_id FROM stale_bags", [])
		.map((row) => row.bag_id);
}

/** Returns the plan steps of every statement that a read of Insights executes. */
async function explainInsights(): Promise<string[]> {
	await flushBackgroundWork();
	const querySpy = jest.spyOn(getDatabase(), "all");
	await getInsights(app);
	const calls = [...querySpy.mock.calls];
	querySpy.mockRestore();
	return calls
		.flatMap(([statement, parameters]) => getDatabase().all(`EXPLAIN QUERY PLAN ${statement}`, parameters))
		.map((step) => String(step.detail));
}

it("summarizes only the bags of the requested period", async () => {
	await getInsights(app);
	expect(listStaleBagIds()).toEqual([oldBagId]);
});

it("marks only its own bag when a shot is saved", async () => {
	await getInsights(app, { period: "all" });
	await addShot(app, recentBagId, RECENT_SHOT);
	expect(listStaleBagIds()).toEqual([recentBagId]);
});

it("reads records only by id while the summaries are current", async () => {
	await getInsights(app);
	const steps = (await explainInsights()).filter((step) => /\b(records|child)\b/.test(step));
	expect(steps).toEqual([expect.stringContaining("(id=? AND table_name=? AND team_id=?)")]);
});

it("bounds each search of the records and the summaries by an id or a date", async () => {
	await getInsights(app);
	await addShot(app, recentBagId, RECENT_SHOT);
	const steps = (await explainInsights()).filter((step) => /^(SEARCH|SCAN) (records|child|bag_)/.test(step));
	expect(steps).not.toEqual([]);
	expect(steps.filter((step) => !/\(id=|bag_id=|\(<expr>=|date>/.test(step))).toEqual([]);
});
