import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { addBag, addShot, editRecord, findBag, listShots } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { buildShotFields } from "@/test/support/recordFields";

let app: TestApp;
let bagId: string;

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app);
});

async function findStoredBag() {
	const keys = [{ table: "bags" as const, id: bagId }];
	const [record] = await app.gateways.journal.runTransaction(app.scope, (transaction) =>
		transaction.findRecords(keys),
	);
	return record;
}

it("marks a new record as pending", async () => {
	expect((await findBag(app, bagId))?.syncStatus).toBe("pending");
});

it("keeps a write across a restart", async () => {
	const restartedApp = await startTestApp({ device: app.device, sqliteDriver: app.sqliteDriver });
	expect((await findBag(restartedApp, bagId))?.name).toBe("Guji Hambela");
});

it("timestamps an edit after the previous version when the clock has gone back", async () => {
	const previousTimeMs = Date.parse((await findStoredBag())!.updated_at);
	app.device.clock.timeMs -= 60_000;
	await editRecord(app, "bags", bagId, { origin: "Ethiopia" });
	expect(Date.parse((await findStoredBag())!.updated_at)).toBe(previousTimeMs + 1);
});

it("rejects a record that fails validation", async () => {
	await expect(addShot(app, bagId, { dose_g: 45 })).rejects.toThrow("Dose must be between 5 and 30 g");
});

it("rolls back the shot when writing its photo fails", async () => {
	const shotId = app.device.ids.createId();
	app.sqliteDriver.failingStatement = /INTO attachments/;
	const write = writeJournal(async (writer) => {
		await writer.createRecord("shots", shotId, buildShotFields(bagId));
		await writer.setAttachment({ table: "shots", id: shotId, slot: "photo" }, "photo.jpg");
	});
	await expect(app.store.dispatch(write)).rejects.toThrow("SQLITE_FULL");
	expect(await listShots(app)).toEqual([]);
});

it("refuses to delete a record that a live shot references", async () => {
	await addShot(app, bagId);
	await expect(app.store.dispatch(deleteRecord({ table: "bags", id: bagId }))).rejects.toThrow(
		RuleViolationError,
	);
});

it("stores every one of many concurrent writes", async () => {
	await Promise.all(Array.from({ length: 20 }, () => addShot(app, bagId)));
	expect(await listShots(app)).toHaveLength(20);
});
