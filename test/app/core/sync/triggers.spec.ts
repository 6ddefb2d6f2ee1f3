import { appBackgrounded, appForegrounded, connectionChanged } from "@/app/core/device/device.reducer";
import { jobFailed } from "@/app/core/sync/sync.reducer";
import { selectSyncPhase } from "@/app/core/sync/sync.selector";
import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import { ScriptedApi } from "@/test/fakes/ScriptedApi";
import { addBag } from "@/test/support/app/journalActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import { flushBackgroundWork, startSyncedApp, syncInOrder } from "@/test/support/app/syncActions";

let server: InMemorySyncServer;
let app: TestApp;

beforeEach(async () => {
	server = new InMemorySyncServer();
	// Without a response, the team refresh would fail as if the server could not be reached.
	const api = new ScriptedApi();
	api.setError("GET /account", "unavailable");
	app = await startSyncedApp(server, { fetch: api.fetch });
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

async function addBagOffline() {
	server.failures = { push: "network", pull: "network" };
	await setOnline(false);
	await addBag(app);
	await advanceTime(3000);
}

const getSyncPhase = () => selectSyncPhase(app.store.getState());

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

	it("when the connection returns", async () => {
		await addBagOffline();
		server.requestNames.length = 0;
		server.failures = {};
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

describe("while the system reports no connection", () => {
	it("a sync that cannot connect leaves the app offline", async () => {
		await addBagOffline();
		expect(getSyncPhase()).toBe("offline");
	});

	it("a write reaches a server that can be reached", async () => {
		await setOnline(false);
		const bagId = await addBag(app);
		await advanceTime(3000);
		expect(server.records.has(bagId)).toBe(true);
	});

	it("a sync that succeeds puts the app online", async () => {
		await setOnline(false);
		await foregroundApp();
		expect(getSyncPhase()).toBe("idle");
	});

	it("a later sync that cannot connect puts it offline again", async () => {
		await setOnline(false);
		await foregroundApp();
		server.failures = { pull: "network" };
		await foregroundApp();
		expect(getSyncPhase()).toBe("offline");
	});

	it("a sync that started before the report leaves the app offline", async () => {
		const delay = server.delayResponse("pull");
		await foregroundApp();
		const releaseResponse = await delay;
		await setOnline(false);
		releaseResponse();
		await flushBackgroundWork();
		expect(getSyncPhase()).toBe("offline");
	});

	it("a failed attempt does not pause the sync that follows the reconnection", async () => {
		await addBagOffline();
		server.failures = {};
		void server.delayResponse("push");
		await setOnline(true);
		expect(getSyncPhase()).toBe("syncing");
	});
});

describe("after a failure", () => {
	beforeEach(async () => {
		server.failures = { push: "unavailable", pull: "unavailable" };
		await foregroundApp();
	});

	it("sync is paused", () => {
		expect(getSyncPhase()).toBe("paused");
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
		expect(getSyncPhase()).toBe("idle");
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
