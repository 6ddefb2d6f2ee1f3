import { startApp } from "@/app/core/account/usecases/startApp";
import { appForegrounded } from "@/app/core/device/device.reducer";
import { preventScreenLock } from "@/app/core/device/usecases/preventScreenLock";
import { IDLE_TIMEOUT_MS, registerIdleSummaryListener } from "@/app/core/insights/insights.listeners";
import {
	BACKGROUND_BATCH_SIZE,
	BACKGROUND_DELAY_MS,
	MIN_BACKLOG_COUNT,
} from "@/app/core/insights/refreshSummaries";
import { prefetchShots } from "@/app/core/shots/usecases/prefetchShots";
import { jobStarted } from "@/app/core/sync/sync.reducer";
import { createStore } from "@/app/store/createStore";
import { addBag, addShot } from "@/test/support/app/journalActions";
import { createTestGateways, type TestApp } from "@/test/support/app/startTestApp";
import { flushBackgroundWork } from "@/test/support/app/syncActions";
import { getInsights } from "@/test/support/insights/insightsActions";
import { setTimeZone } from "@/test/support/setTimeZone";

const BAG_COUNT = MIN_BACKLOG_COUNT;

let app: TestApp;
/** Most recently used first. */
let bagIds: string[];

beforeEach(async () => {
	setTimeZone("UTC");
	const environment = createTestGateways();
	app = { ...environment, store: createStore(environment.gateways, [registerIdleSummaryListener]) };
	await app.store.dispatch(startApp());
	bagIds = [];
	for (let index = 0; index < BAG_COUNT; index++) {
		const bagId = await addBag(app);
		await addShot(app, bagId, { pulled_at: new Date(Date.UTC(2026, -index)).toISOString() });
		bagIds.push(bagId);
	}
});

async function advanceTime(durationMs: number) {
	app.device.clock.advanceTime(durationMs);
	await flushBackgroundWork();
}

async function runRemainingBatches() {
	for (let index = 0; index < BAG_COUNT; index += BACKGROUND_BATCH_SIZE)
		await advanceTime(BACKGROUND_DELAY_MS);
}

async function runIdlePeriod() {
	await advanceTime(IDLE_TIMEOUT_MS);
	await runRemainingBatches();
}

function listStaleBagIds() {
	return app.gateways.insights.listStaleBagIds(app.scope, null);
}

it("leaves no bag for the first read to summarize", async () => {
	await runIdlePeriod();
	const summarizeSpy = jest.spyOn(app.gateways.insights, "summarizeBags");
	expect((await getInsights(app, { period: "all" })).totals.shotCount).toBe(BAG_COUNT);
	expect(summarizeSpy).not.toHaveBeenCalled();
});

it("starts with one batch of the most recently used bags", async () => {
	await advanceTime(IDLE_TIMEOUT_MS);
	expect(await listStaleBagIds()).toEqual(bagIds.slice(BACKGROUND_BATCH_SIZE));
});

it("restarts the idle timeout when a shot is saved", async () => {
	await advanceTime(IDLE_TIMEOUT_MS - 1);
	await addShot(app, bagIds[0]!);
	await advanceTime(IDLE_TIMEOUT_MS - 1);
	expect(await listStaleBagIds()).toHaveLength(BAG_COUNT);
});

it("stops when a query starts", async () => {
	await advanceTime(IDLE_TIMEOUT_MS);
	app.store.dispatch(prefetchShots({}));
	await flushBackgroundWork();
	await runRemainingBatches();
	expect(await listStaleBagIds()).toHaveLength(BAG_COUNT - BACKGROUND_BATCH_SIZE);
});

it("summarizes nothing during a sync", async () => {
	app.store.dispatch(jobStarted("records"));
	await runIdlePeriod();
	expect(await listStaleBagIds()).toHaveLength(BAG_COUNT);
});

it("waits until the screen may lock again", async () => {
	const allowScreenLock = app.store.dispatch(preventScreenLock());
	await runIdlePeriod();
	expect(await listStaleBagIds()).toHaveLength(BAG_COUNT);

	allowScreenLock();
	await runIdlePeriod();
	expect(await listStaleBagIds()).toEqual([]);
});

it("leaves the bag of one saved shot to the next read", async () => {
	await runIdlePeriod();
	await addShot(app, bagIds[0]!);
	await runIdlePeriod();
	expect(await listStaleBagIds()).toEqual([bagIds[0]]);
});

it("summarizes every bag again in another time zone", async () => {
	await runIdlePeriod();
	setTimeZone("America/Los_Angeles");
	app.store.dispatch(appForegrounded());
	await runIdlePeriod();
	expect(await listStaleBagIds()).toEqual([]);
});

it("keeps no summary from a time zone that applied only to the later batches", async () => {
	await advanceTime(IDLE_TIMEOUT_MS);
	setTimeZone("America/Los_Angeles");
	await runRemainingBatches();
	setTimeZone("UTC");
	expect(await listStaleBagIds()).toEqual(bagIds);
});

it("logs a failed batch once, without a retry loop", async () => {
	app.sqliteDriver.failingStatement = /INSERT INTO bag_summaries/;
	await runIdlePeriod();
	await runIdlePeriod();
	expect(await app.gateways.log.listEntries(app.scope.accountId)).toMatchObject([
		{ operation: "bag summaries", count: 1 },
	]);
});
