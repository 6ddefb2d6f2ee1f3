import { deleteUnusedAttachmentFiles } from "@/app/core/attachments/usecases/deleteUnusedAttachmentFiles";
import { getShotDraftKey } from "@/app/core/shots/shotDraft";
import type { ShotFormValues } from "@/app/core/shots/shotFormValues";
import { deleteShot } from "@/app/core/shots/usecases/deleteShot";
import { pickDraftPhoto } from "@/app/core/photos/usecases/draftPhoto";
import type { ShotFormRequest } from "@/app/core/shots/usecases/openShotForm";
import { saveShot } from "@/app/core/shots/usecases/saveShot";
import { discardShotDraft, storeShotDraft } from "@/app/core/shots/usecases/storeShotDraft";
import { addBag, addShot, editRecord } from "@/test/support/app/journalActions";
import {
	createTemporaryPhoto,
	editDraft,
	findShot,
	listDrafts,
	openDraft,
	PHOTO_BYTES,
} from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let bagId: string;
let shotId: string;

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app);
	shotId = await addShot(app, bagId);
});

/** Stores a draft, then kills and restarts the app. */
async function interruptForm(changes: Partial<ShotFormValues>, request?: ShotFormRequest) {
	await app.store.dispatch(storeShotDraft(editDraft(await openDraft(app, request), changes)));
	app = await startTestApp({ device: app.device, sqliteDriver: app.sqliteDriver });
}

it("restores a new shot, invalid text included", async () => {
	const changes = { dose_g: "1,2,3", notes: "Half a thought" };
	await interruptForm(changes);
	expect((await openDraft(app)).values).toMatchObject(changes);
});

it("restores an edit", async () => {
	await interruptForm({ notes: "Half a thought" }, { shotId });
	expect((await openDraft(app, { shotId })).values.notes).toBe("Half a thought");
});

it("does not restore an edit into a new shot", async () => {
	await interruptForm({ notes: "Half a thought" }, { shotId });
	expect((await openDraft(app)).values.notes).toBe("");
});

it("restores the most recent of two new shots", async () => {
	await interruptForm({ notes: "First" });
	app.device.clock.timeMs += 1000;
	await interruptForm({ notes: "Second" }, { bagId });
	expect((await openDraft(app)).values.notes).toBe("Second");
});

describe("a three-day-old draft", () => {
	const ENTERED_AT = "2026-03-11T07:42:00.000Z";
	const REOPENED_AT = "2026-03-14T19:00:00.000Z";

	beforeEach(async () => {
		app.device.clock.timeMs = Date.parse(ENTERED_AT);
		await interruptForm({ notes: "Half a thought" });
		app.device.clock.timeMs = Date.parse(REOPENED_AT);
	});

	async function saveForm(request: ShotFormRequest) {
		const draft = await openDraft(app, request);
		await app.store.dispatch(saveShot(draft));
		return findShot(app, draft.shotId);
	}

	it("gives neither its date nor its values to a new shot", async () => {
		expect(await saveForm({})).toMatchObject({ pulled_at: REOPENED_AT, notes: null });
	});

	it("stays stored when a new shot is saved", async () => {
		await saveForm({});
		expect(await listDrafts(app)).toMatchObject([{ values: { notes: "Half a thought" } }]);
	});

	it("is dated from when it was entered once it is resumed", async () => {
		const [draft] = await listDrafts(app);
		expect((await saveForm({ draftShotId: draft!.shotId }))?.pulled_at).toBe(ENTERED_AT);
	});
});

it("does not restore a draft into a new shot once its bag is completed", async () => {
	await interruptForm({ notes: "Half a thought" });
	await editRecord(app, "bags", bagId, { status: "completed" });
	expect((await openDraft(app)).values).toMatchObject({ bag_id: null, notes: "" });
});

it("recovers the photo that the camera returned after the kill", async () => {
	await interruptForm({ isPickingPhoto: true });
	app.device.photoPicker.interruptedUri = createTemporaryPhoto(app);
	const { draftPhotoFileName } = (await openDraft(app)).values;
	expect(await app.device.attachmentFiles.readFile(app.scope.accountId, draftPhotoFileName!)).toEqual(
		PHOTO_BYTES,
	);
});

it("does not override a duplicate", async () => {
	await interruptForm({ dose_g: "21" });
	expect((await openDraft(app, { bagId, recipe: (await findShot(app, shotId))! })).values.dose_g).toBe("18");
});

it("survives a duplicate being saved", async () => {
	await interruptForm({ dose_g: "21" });
	const duplicate = editDraft(await openDraft(app, { bagId, recipe: (await findShot(app, shotId))! }), {
		rating: 3,
	});
	await app.store.dispatch(storeShotDraft(duplicate));
	await app.store.dispatch(saveShot(duplicate));
	expect((await openDraft(app)).values.dose_g).toBe("21");
});

it("is deleted when its shot is saved", async () => {
	await interruptForm({ dose_g: "21" });
	await app.store.dispatch(saveShot(await openDraft(app)));
	expect(await listDrafts(app)).toEqual([]);
});

it("is deleted when its change is undone", async () => {
	const draft = await openDraft(app);
	await app.store.dispatch(storeShotDraft(editDraft(draft, { dose_g: "21", touchedInputs: ["dose_g"] })));
	await app.store.dispatch(storeShotDraft(editDraft(draft, { touchedInputs: ["dose_g"] })));
	expect(await listDrafts(app)).toEqual([]);
});

it("is deleted with its shot", async () => {
	await interruptForm({ rating: 3 }, { shotId });
	await app.store.dispatch(deleteShot(shotId));
	expect(await listDrafts(app)).toEqual([]);
});

it("deletes its photo when it is discarded", async () => {
	app.device.photoPicker.pickedUri = createTemporaryPhoto(app);
	await interruptForm({ draftPhotoFileName: await app.store.dispatch(pickDraftPhoto("library")) });
	await app.store.dispatch(discardShotDraft(await openDraft(app)));
	expect(await app.device.attachmentFiles.listFileNames(app.scope.accountId)).toEqual([]);
});

describe("the photo clean-up", () => {
	const FILE_NAME = "draft-1.jpg";

	beforeEach(() => app.device.attachmentFiles.writeFile(app.scope.accountId, FILE_NAME, PHOTO_BYTES));

	async function listFilesAfterCleanup() {
		await app.store.dispatch(deleteUnusedAttachmentFiles());
		return app.device.attachmentFiles.listFileNames(app.scope.accountId);
	}

	it("deletes a file that no draft holds", async () => {
		await interruptForm({ draftPhotoFileName: "draft-2.jpg" });
		expect(await listFilesAfterCleanup()).toEqual([]);
	});

	it("keeps a draft's file", async () => {
		await interruptForm({ draftPhotoFileName: FILE_NAME });
		expect(await listFilesAfterCleanup()).toEqual([FILE_NAME]);
	});

	it("keeps the file of a draft in another team", async () => {
		const draft = editDraft(await openDraft(app), { draftPhotoFileName: FILE_NAME });
		const otherScope = { ...app.scope, teamId: app.gateways.ids.createId() };
		await app.gateways.keyValues.writeValue(otherScope, getShotDraftKey(draft.shotId), draft);
		expect(await listFilesAfterCleanup()).toEqual([FILE_NAME]);
	});

	it("keeps a file while a photo is being picked", async () => {
		await interruptForm({ isPickingPhoto: true });
		expect(await listFilesAfterCleanup()).toEqual([FILE_NAME]);
	});
});
