import { appBackgrounded, appForegrounded, connectionChanged } from "@/app/core/device/device.reducer";
import { jobFailed } from "@/app/core/sync/sync.reducer";
import { selectSyncPhase } from "@/app/core/sync/sync.selector";
import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import { addBag } from "@/test/support/app/journalActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import { flushBackgroundWork, startSyncedApp, syncInOrder } from "@/test/support/app/syncActions";

let server: InMemorySyncServer;
let app: TestApp;

beforeEach(async () => {
	server = new InMemorySyncServer();
	app = await startSyncedApp(server);
	server.requestNames.length = 0;
});

async function advanceTime(durationMs: number) {
	app.device.clock.advanceTime(durationMs);
	await flushBackgroundWork();
}

async function setOnline(isOnline: boolean) {
	app.store.dispatch(connectionChanged({ isOnline }));
	await flushBackgroundWork();
}

async function foregroundApp() {
	app.store.dispatch(appForegrounded());
	await flushBackgroundWork();
}

describe("a sync starts", () => {
	it("when the app comes to the foreground, with one request if there is nothing to do", async () => {
		await foregroundApp();
		expect(server.requestNames).toEqual(["pull"]);
	});

	it("3 s after the last of several writes", async () => {
		await addBag(app);
		await advanceTime(2000);
		await addBag(app);
		await advanceTime(2999);
		expect(server.requestNames).toEqual([]);
		await advanceTime(1);
		expect(server.requestNames).toEqual(["push", "pull"]);
	});

	it("when the app goes to the background within those 3 s", async () => {
		const bagId = await addBag(app);
		app.store.dispatch(appBackgrounded());
		await flushBackgroundWork();
		expect(server.records.has(bagId)).toBe(true);
	});

	it("when the connection returns, and not before", async () => {
		await setOnline(false);
		await addBag(app);
		await advanceTime(3000);
		expect(server.requestNames).toEqual([]);
		await setOnline(true);
		expect(server.requestNames).toEqual(["push", "pull"]);
	});

	it("when the app restarts with pending work", async () => {
		const bagId = await addBag(app);
		await startSyncedApp(server, app);
		expect(server.records.has(bagId)).toBe(true);
	});

	it("once for all the triggers that occur during another sync", async () => {
		const delay = server.delayResponse("pull");
		for (let triggerCount = 0; triggerCount < 3; triggerCount++) await foregroundApp();
		expect(server.requestNames).toEqual(["pull"]);
		const releaseResponse = await delay;
		releaseResponse();
		await flushBackgroundWork();
		expect(server.requestNames).toEqual(["pull", "pull"]);
	});
});

it("sends no request when the app goes to the background with nothing pending", async () => {
	app.store.dispatch(appBackgrounded());
	await flushBackgroundWork();
	expect(server.requestNames).toEqual([]);
});

describe("after a failure", () => {
	beforeEach(async () => {
		server.failures = { push: "unavailable", pull: "unavailable" };
		await foregroundApp();
	});

	it("sync is paused", () => {
		expect(selectSyncPhase(app.store.getState())).toBe("paused");
	});

	it("it retries after 5 s, 30 s and then every 5 min", async () => {
		for (const delayMs of [5000, 30_000, 300_000, 300_000]) {
			server.requestNames.length = 0;
			await advanceTime(delayMs - 1);
			expect(server.requestNames).toEqual([]);
			await advanceTime(1);
			expect(server.requestNames).toEqual(["pull"]);
		}
	});

	it("the longer backoff of downloads does not postpone the retry", async () => {
		app.store.dispatch(jobFailed("downloads"));
		app.store.dispatch(jobFailed("downloads"));
		await advanceTime(5000);
		expect(server.requestNames).toEqual(["pull", "pull"]);
	});

	it("a successful retry ends the pause", async () => {
		server.failures = {};
		await advanceTime(5000);
		expect(selectSyncPhase(app.store.getState())).toBe("idle");
	});

	it("a write is sent after 3 s, without waiting for the retry", async () => {
		await advanceTime(5000);
		server.failures = {};
		const bagId = await addBag(app);
		await advanceTime(3000);
		expect(server.records.has(bagId)).toBe(true);
	});

	it("a write stays pending", async () => {
		await addBag(app);
		await expect(syncInOrder(app)).rejects.toMatchObject({ code: "unavailable" });
		expect(app.store.getState().sync.pendingCount).toBe(1);
	});

	it("an expired session stops the retries", async () => {
		server.failures = { pull: "unauthorized" };
		await advanceTime(5000);
		await advanceTime(300_000);
		expect(server.requestNames).toEqual(["pull", "pull"]);
	});
});
