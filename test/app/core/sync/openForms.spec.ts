import { bagFormSchema, buildBagEditValues } from "@/app/core/bags/bagForm";
import { saveBag } from "@/app/core/bags/usecases/saveBag";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { saveShot } from "@/app/core/shots/usecases/saveShot";
import { restoreConflict } from "@/app/core/sync/usecases/resolveConflict";
import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import { addBag, addShot, editRecord, findBag } from "@/test/support/app/journalActions";
import { editDraft, openDraft } from "@/test/support/app/shotFormActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import { findStoredRecord, startSyncedApp, syncInOrder } from "@/test/support/app/syncActions";

let app: TestApp;
let otherApp: TestApp;
let bagId: string;
let shotId: string;

beforeEach(async () => {
	const server = new InMemorySyncServer();
	app = await startSyncedApp(server);
	bagId = await addBag(app);
	shotId = await addShot(app, bagId, { temp_c: 93.33 });
	await syncInOrder(app);
	otherApp = await startSyncedApp(server);
});

async function saveAndSync(draft: ShotDraft) {
	await app.store.dispatch(saveShot(draft));
	await syncInOrder(app, otherApp);
	return (await findStoredRecord(otherApp, "shots", shotId))!;
}

describe("a shot form that is open while another device's notes arrive", () => {
	let draft: ShotDraft;

	beforeEach(async () => {
		draft = await openDraft(app, { shotId });
		await editRecord(otherApp, "shots", shotId, { notes: "Jammy" });
		await syncInOrder(otherApp, app);
	});

	it("keeps them for Review when it overwrites them", async () => {
		expect(await saveAndSync(editDraft(draft, { notes: "Sour" }))).toMatchObject({
			fields: { notes: "Sour" },
			conflicts: [{ fields: { notes: "Jammy" } }],
		});
	});

	it("lets the other device restore them", async () => {
		const shot = await saveAndSync(editDraft(draft, { notes: "Sour" }));
		await otherApp.store.dispatch(restoreConflict(shot, shot.conflicts![0]!.edit_id));
		await syncInOrder(otherApp, app);
		expect(await findStoredRecord(app, "shots", shotId)).toMatchObject({
			fields: { notes: "Jammy" },
			conflicts: [{ replacement: expect.anything(), fields: { notes: "Sour" } }],
		});
	});

	it.each([
		["another field", { grind: "9" }],
		["the same notes", { notes: "Jammy" }],
	])("raises no conflict when it saves %s", async (_name, changes) => {
		const shot = await saveAndSync(editDraft(draft, changes));
		expect(shot.fields.notes).toBe("Jammy");
		expect(shot.conflicts).toBeUndefined();
	});
});

it("raises no conflict for an edit of a value that the form rounds for display", async () => {
	const draft = await openDraft(app, { shotId });
	expect((await saveAndSync(editDraft(draft, { temperature: "90" }))).conflicts).toBeUndefined();
});

it("keeps for Review the origin that an open bag form overwrites", async () => {
	const originalBag = (await findBag(app, bagId))!;
	await editRecord(otherApp, "bags", bagId, { origin: "Kenya" });
	await syncInOrder(otherApp, app);
	const formOutput = bagFormSchema.parse({ ...buildBagEditValues(originalBag), origin: "Peru" });
	await app.store.dispatch(saveBag(bagId, originalBag, formOutput));
	expect((await findStoredRecord(app, "bags", bagId))?.conflicts).toMatchObject([
		{ fields: { origin: "Kenya" } },
	]);
});

it("raises no conflict for a Weight that keeps the Remaining set while the form was open", async () => {
	const originalBag = (await findBag(app, bagId))!;
	await editRecord(otherApp, "bags", bagId, {
		adjustment_g: -50,
		remaining_set_at: "2026-03-11T08:00:00.000Z",
	});
	await syncInOrder(otherApp, app);
	const formOutput = bagFormSchema.parse({ ...buildBagEditValues(originalBag), weight_g: "340" });
	await app.store.dispatch(saveBag(bagId, originalBag, formOutput));
	expect((await findStoredRecord(app, "bags", bagId))?.conflicts).toBeUndefined();
});
