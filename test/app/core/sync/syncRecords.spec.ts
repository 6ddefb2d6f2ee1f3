import { sessionOpened } from "@/app/core/account/account.reducer";
import { signOut } from "@/app/core/account/usecases/signOut";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { openWorkspace } from "@/app/core/team/usecases/openWorkspace";
import { isPurged } from "@/contract/versions";
import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import {
	addBag,
	addEquipment,
	addShot,
	editRecord,
	findBag,
	listShots,
} from "@/test/support/app/journalActions";
import { buildSession, type TestApp } from "@/test/support/app/startTestApp";
import { findStoredRecord, startSyncedApp, syncInOrder } from "@/test/support/app/syncActions";
import { addManyShots } from "@/test/support/sync/addManyShots";

let server: InMemorySyncServer;
let app: TestApp;

beforeEach(async () => {
	server = new InMemorySyncServer();
	app = await startSyncedApp(server);
	server.requestNames.length = 0;
});

const DAY_MS = 24 * 60 * 60 * 1000;

/** Runs `action` between the server's handling of a request and the arrival of its response. */
async function syncWhile(requestName: "push" | "pull", action: () => Promise<unknown>) {
	const delay = server.delayResponse(requestName);
	const sync = syncInOrder(app);
	const releaseResponse = await delay;
	await action();
	releaseResponse();
	await sync;
}

describe("pushing", () => {
	it("sends parents before their children, and deletes them after", async () => {
		const deletedBagId = await addBag(app);
		await app.store.dispatch(deleteRecord({ table: "bags", id: deletedBagId }));
		const bagId = await addBag(app);
		const shotId = await addShot(app, bagId);
		const equipmentId = await addEquipment(app);
		await syncInOrder(app);
		expect([...server.records.keys()]).toEqual([equipmentId, bagId, shotId, deletedBagId]);
	});

	it.each([
		["count", 1500, null],
		["bytes", 400, "x".repeat(2000)],
	])("splits a push by %s", async (_limit, shotCount, notes) => {
		await addManyShots(app, await addBag(app), shotCount, notes);
		await syncInOrder(app);
		expect(server.requestNames.filter((name) => name === "push")).toHaveLength(2);
		expect(server.records.size).toBe(shotCount + 1);
	});

	it("sends smaller batches after a timeout", async () => {
		await addManyShots(app, await addBag(app), 199);
		server.maxPushRecordCount = 60;
		await expect(syncInOrder(app)).rejects.toMatchObject({ code: "timeout" });
		await syncInOrder(app);
		expect(server.records.size).toBe(200);
	});

	it("reports the progress of a large push", async () => {
		await addManyShots(app, await addBag(app), 1499);
		await syncWhile("pull", async () => {
			expect(app.store.getState().sync.progress).toEqual({
				direction: "push",
				completedCount: 1000,
				totalCount: 1500,
			});
		});
	});

	it("keeps a record pending that is edited while its push is in flight", async () => {
		const bagId = await addBag(app);
		await syncWhile("push", () => editRecord(app, "bags", bagId, { origin: "Kenya" }));
		expect(await findBag(app, bagId)).toMatchObject({ origin: "Kenya", syncStatus: "pending" });
	});

	it("takes the winner from the response, even if no pull follows", async () => {
		const bagId = await addBag(app);
		await syncInOrder(app);
		const otherApp = await startSyncedApp(server);
		await editRecord(app, "bags", bagId, { origin: "Kenya" });
		otherApp.device.clock.advanceTime(1000);
		await editRecord(otherApp, "bags", bagId, { origin: "Peru" });
		await syncInOrder(otherApp);
		server.failures = { pull: "network" };
		await expect(syncInOrder(app)).rejects.toMatchObject({ code: "network" });
		expect(await findBag(app, bagId)).toMatchObject({ origin: "Peru", syncStatus: "synced" });
	});
});

describe("pulling", () => {
	it("keeps a record that is edited while the pull is in flight", async () => {
		const bagId = await addBag(app);
		await syncWhile("pull", () => editRecord(app, "bags", bagId, { origin: "Kenya" }));
		expect(await findBag(app, bagId)).toMatchObject({ origin: "Kenya", syncStatus: "pending" });
	});

	it("stores every page", async () => {
		await addManyShots(app, await addBag(app), 7);
		await syncInOrder(app);
		server.pageSize = 3;
		expect(await listShots(await startSyncedApp(server))).toHaveLength(7);
	});

	it("keeps a newer server's unknown field through an edit", async () => {
		const bagId = await addBag(app);
		await syncInOrder(app);
		server.records.get(bagId)!.fields.altitude_m = 1900;
		const otherApp = await startSyncedApp(server);
		await editRecord(otherApp, "bags", bagId, { origin: "Kenya" });
		expect((await findStoredRecord(otherApp, "bags", bagId))?.fields.altitude_m).toBe(1900);
	});

	it("fetches a page again when storing it fails", async () => {
		const otherApp = await startSyncedApp(server);
		const bagId = await addBag(otherApp);
		app.sqliteDriver.failingStatement = /INSERT INTO records/;
		await expect(syncInOrder(otherApp, app)).rejects.toThrow("SQLITE_FULL");
		app.sqliteDriver.failingStatement = null;
		await syncInOrder(app);
		expect(await findBag(app, bagId)).not.toBeNull();
	});
});

describe("a late response is dropped", () => {
	let bagId: string;
	beforeEach(async () => {
		const otherApp = await startSyncedApp(server);
		bagId = await addBag(otherApp);
		await syncInOrder(otherApp);
	});

	it("after a workspace switch", async () => {
		const sync = syncWhile("pull", () => app.store.dispatch(openWorkspace(buildSession().team)));
		await expect(sync).rejects.toMatchObject({ code: "session_changed" });
		expect(await findBag(app, bagId)).toBeNull();
	});

	it("after a sign-out, even if the same account signs in again", async () => {
		const session = JSON.parse(app.device.sessionStorage.serializedSession!);
		const sync = syncWhile("pull", async () => {
			await app.store.dispatch(signOut());
			await app.gateways.database.openDatabase(app.scope.accountId);
			app.store.dispatch(sessionOpened(session));
		});
		await expect(sync).rejects.toMatchObject({ code: "session_changed" });
	});
});

describe("a wrong clock", () => {
	it("that is a day ahead is corrected within the same sync", async () => {
		app.device.clock.timeMs += DAY_MS;
		const bagId = await addBag(app);
		await syncInOrder(app);
		expect(Date.parse(server.records.get(bagId)!.updated_at)).toBe(server.clock.getTime());
	});

	it("that is a day behind does not affect edits after a sync", async () => {
		app.device.clock.timeMs -= DAY_MS;
		await syncInOrder(app);
		const bag = await findStoredRecord(app, "bags", await addBag(app));
		expect(Date.parse(bag!.updated_at)).toBe(server.clock.getTime());
	});
});

describe("the purge on the device", () => {
	it.each([
		[29, false],
		[31, true],
	])("after %d days erases a tombstone's fields: %s", async (dayCount, isErased) => {
		const bagId = await addBag(app);
		await app.store.dispatch(deleteRecord({ table: "bags", id: bagId }));
		await syncInOrder(app);
		server.clock.advanceTime(dayCount * DAY_MS);
		await syncInOrder(app);
		expect(isPurged((await findStoredRecord(app, "bags", bagId))!)).toBe(isErased);
	});
});
