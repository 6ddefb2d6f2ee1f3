import { mergeServerRecord } from "@/app/core/sync/rules/serverRecords";
import { discardRejectedRecord } from "@/app/core/sync/usecases/discardRejection";
import { dismissConflict, restoreConflict } from "@/app/core/sync/usecases/resolveConflict";
import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import {
	addBag,
	addEquipment,
	addShot,
	editRecord,
	findBag,
	listShots,
} from "@/test/support/app/journalActions";
import { readReview } from "@/test/support/app/reviewActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import { findStoredRecord, startSyncedApp, syncInOrder } from "@/test/support/app/syncActions";
import { buildBag } from "@/test/support/server/syncClient";

let server: InMemorySyncServer;
let app: TestApp;

beforeEach(async () => {
	server = new InMemorySyncServer();
	app = await startSyncedApp(server);
	server.requestNames.length = 0;
});

const INVALID = { code: "invalid", reason: "Origin can be at most 4 characters" };

describe("a rejected edit", () => {
	let bagId: string;
	beforeEach(async () => {
		bagId = await addBag(app, { origin: "Peru" });
		await syncInOrder(app);
		await editRecord(app, "bags", bagId, { origin: "Kenya" });
		server.rejections.set(bagId, INVALID);
		await syncInOrder(app);
		server.rejections.clear();
	});

	it("is listed with its reason", async () => {
		expect((await readReview(app)).rejections).toMatchObject([
			{ record: { id: bagId, rejectionReason: INVALID.reason } },
		]);
	});

	it("is not sent again by itself", async () => {
		await syncInOrder(app);
		expect(app.store.getState().sync).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
	});

	it.each([
		["fixed", { origin: "Java" }],
		["saved unchanged", {}],
	])("syncs once it is %s", async (_name, changes) => {
		await editRecord(app, "bags", bagId, changes);
		await syncInOrder(app);
		expect((await findBag(app, bagId))?.syncStatus).toBe("synced");
	});

	it("returns to the server's newest version on Discard", async () => {
		const otherApp = await startSyncedApp(server);
		await editRecord(otherApp, "bags", bagId, { origin: "Java" });
		await syncInOrder(otherApp, app);
		await app.store.dispatch(discardRejectedRecord({ table: "bags", id: bagId }));
		expect((await findBag(app, bagId))?.origin).toBe("Java");
	});
});

describe("a rejected new bag with a shot", () => {
	let bagId: string;
	let shotId: string;
	beforeEach(async () => {
		bagId = await addBag(app);
		shotId = await addShot(app, bagId);
		server.rejections.set(bagId, INVALID);
		server.rejections.set(shotId, {
			code: "missing_parent",
			reason: "",
			missing: [{ table: "bags", id: bagId }],
		});
		await syncInOrder(app);
	});

	it("is the only item, and names the shot as its dependent", async () => {
		expect((await readReview(app)).rejections).toMatchObject([
			{ record: { id: bagId }, dependents: [{ id: shotId }] },
		]);
	});

	it("lets the shot sync once it is fixed", async () => {
		server.rejections.clear();
		await editRecord(app, "bags", bagId, { origin: "Peru" });
		await syncInOrder(app);
		expect(server.records.has(shotId)).toBe(true);
	});

	it("takes the shot with it on Discard", async () => {
		await app.store.dispatch(discardRejectedRecord({ table: "bags", id: bagId }));
		expect(await listShots(app)).toEqual([]);
	});
});

it("keeps a shot when its rejected new equipment is discarded", async () => {
	const equipmentId = await addEquipment(app);
	server.rejections.set(equipmentId, INVALID);
	await syncInOrder(app);
	await addShot(app, await addBag(app), { equipment_ids: [equipmentId] });
	await app.store.dispatch(discardRejectedRecord({ table: "equipment", id: equipmentId }));
	expect(await listShots(app)).toMatchObject([{ equipment_ids: [] }]);
});

describe("a conflict", () => {
	let otherApp: TestApp;
	let bagId: string;
	beforeEach(async () => {
		bagId = await addBag(app);
		await syncInOrder(app);
		otherApp = await startSyncedApp(server);
		await editRecord(app, "bags", bagId, { origin: "Kenya" });
		otherApp.device.clock.advanceTime(1000);
		await editRecord(otherApp, "bags", bagId, { origin: "Peru" });
		await syncInOrder(app, otherApp, app);
	});

	async function resolveConflict(createUseCase: typeof dismissConflict) {
		const { record, loser } = (await readReview(app)).conflicts[0]!;
		await app.store.dispatch(createUseCase(record, loser.edit_id));
	}

	it("is shown on both devices", () => {
		expect([app, otherApp].map(({ store }) => store.getState().sync.conflictCount)).toEqual([1, 1]);
	});

	it.each([
		["Restore", restoreConflict, "Kenya", [{ replacement: expect.anything(), fields: { origin: "Peru" } }]],
		["Dismiss", dismissConflict, "Peru", undefined],
	])(
		"is settled for the whole team by %s",
		async (_name, createUseCase, expectedOrigin, expectedConflicts) => {
			await resolveConflict(createUseCase);
			await syncInOrder(app, otherApp);
			expect(await findStoredRecord(otherApp, "bags", bagId)).toMatchObject({
				fields: { origin: expectedOrigin },
				conflicts: expectedConflicts,
			});
		},
	);

	it("overwrites no other device's edit when it is dismissed", async () => {
		await editRecord(otherApp, "bags", bagId, { origin: "Java" });
		app.device.clock.timeMs += 60_000;
		await resolveConflict(dismissConflict);
		await syncInOrder(otherApp, app);
		expect(await findStoredRecord(app, "bags", bagId)).toMatchObject({
			fields: { origin: "Java" },
			conflicts: undefined,
		});
	});

	it("outlasts a pull from a restored server while its record is unsynced", async () => {
		await editRecord(app, "bags", bagId, { notes: "Gift" });
		const restoredBag = { ...buildBag(), id: bagId };
		expect(mergeServerRecord(await findStoredRecord(app, "bags", bagId), restoredBag).conflicts).toHaveLength(
			1,
		);
	});

	it("outlasts an ordinary edit", async () => {
		await editRecord(app, "bags", bagId, { notes: "Gift" });
		await syncInOrder(app);
		expect(app.store.getState().sync.conflictCount).toBe(1);
	});
});
