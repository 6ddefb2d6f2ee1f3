import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { saveTemperatureUnit } from "@/app/core/preferences/usecases/saveTemperatureUnit";
import type { ShotFormValues } from "@/app/core/shots/shotFormValues";
import { deleteShot } from "@/app/core/shots/usecases/deleteShot";
import { pickDraftPhoto } from "@/app/core/photos/usecases/draftPhoto";
import { loadSetupChanges } from "@/app/core/shots/usecases/prefillShotForm";
import { saveShot } from "@/app/core/shots/usecases/saveShot";
import {
	addBag,
	addEquipment,
	addSetup,
	addShot,
	editRecord,
	findBag,
	listShots,
} from "@/test/support/app/journalActions";
import {
	createTemporaryPhoto,
	editDraft,
	findShot,
	openDraft,
	PHOTO_BYTES,
	VALID_RECIPE_VALUES,
} from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let bagId: string;

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app);
});

async function openValidDraft(changes: Partial<ShotFormValues> = {}) {
	return editDraft(await openDraft(app, { bagId }), { ...VALID_RECIPE_VALUES, ...changes });
}

async function saveNewShot(changes?: Partial<ShotFormValues>) {
	const draft = await openValidDraft(changes);
	await app.store.dispatch(saveShot(draft));
	return (await findShot(app, draft.shotId))!;
}

async function saveEdit(shotId: string, changes: Partial<ShotFormValues>) {
	await app.store.dispatch(saveShot(editDraft(await openDraft(app, { shotId }), changes)));
	return (await findShot(app, shotId))!;
}

describe("a new shot", () => {
	it("is pulled at the time of saving", async () => {
		const draft = await openValidDraft();
		app.device.clock.timeMs = Date.parse("2026-03-11T08:05:00.000Z");
		await app.store.dispatch(saveShot(draft));
		expect((await findShot(app, draft.shotId))?.pulled_at).toBe("2026-03-11T08:05:00.000Z");
	});

	it("is ordered by the time that the user set", async () => {
		const todayShot = await saveNewShot();
		const yesterdayShot = await saveNewShot({ pulled_at: "2026-03-10T07:00:00.000Z" });
		expect((await listShots(app)).map((shot) => shot.id)).toEqual([todayShot.id, yesterdayShot.id]);
	});

	it("leaves 195.7 g after three 18.1 g doses from 250 g", async () => {
		for (let count = 0; count < 3; count++) await saveNewShot({ dose_g: "18.1" });
		expect((await findBag(app, bagId))?.remainingGrams).toBe(195.7);
	});

	it("is created once when it is saved twice", async () => {
		const draft = await openValidDraft();
		await Promise.all([app.store.dispatch(saveShot(draft)), app.store.dispatch(saveShot(draft))]);
		expect(await listShots(app)).toHaveLength(1);
	});

	it("is refused when its bag was deleted while the form was open", async () => {
		const draft = await openValidDraft();
		await app.store.dispatch(deleteRecord({ table: "bags", id: bagId }));
		await expect(app.store.dispatch(saveShot(draft))).rejects.toThrow("That bag has been deleted");
	});
});

describe("an edit", () => {
	it("corrects both bags when the shot moves", async () => {
		const otherBagId = await addBag(app);
		await saveEdit(await addShot(app, bagId), { bag_id: otherBagId });
		expect((await findBag(app, bagId))?.remainingGrams).toBe(250);
		expect((await findBag(app, otherBagId))?.remainingGrams).toBe(232);
	});

	it("keeps a completed bag", async () => {
		const completedBagId = await addBag(app, { status: "completed" });
		const shot = await saveEdit(await addShot(app, completedBagId), { yield_g: "40" });
		expect(shot).toMatchObject({ bag_id: completedBagId, yield_g: 40 });
	});

	it("keeps the equipment as it was after the setup has changed", async () => {
		const grinderId = await addEquipment(app);
		const setupId = await addSetup(app, { grinder_id: await addEquipment(app) });
		const shotId = await addShot(app, bagId, { setup_id: setupId, equipment_ids: [grinderId] });
		expect((await saveEdit(shotId, { notes: "Sweet" })).equipment_ids).toEqual([grinderId]);
	});

	it("copies the equipment of a newly chosen setup", async () => {
		const grinderId = await addEquipment(app);
		const setupId = await addSetup(app, { grinder_id: grinderId });
		const shotId = await addShot(app, bagId);
		const changes = await app.store.dispatch(loadSetupChanges(setupId, await openDraft(app, { shotId })));
		expect((await saveEdit(shotId, changes)).equipment_ids).toEqual([grinderId]);
	});

	it("keeps a field that sync changed while the form was open", async () => {
		const shotId = await addShot(app, bagId);
		const draft = await openDraft(app, { shotId });
		await editRecord(app, "shots", shotId, { grind: "9" });
		await app.store.dispatch(saveShot(editDraft(draft, { rating: 4 })));
		expect(await findShot(app, shotId)).toMatchObject({ grind: "9", rating: 4 });
	});

	it("restores a shot that was deleted while the form was open", async () => {
		const shotId = await addShot(app, bagId);
		const draft = await openDraft(app, { shotId });
		await app.store.dispatch(deleteShot(shotId));
		await app.store.dispatch(saveShot(editDraft(draft, { notes: "Sweet" })));
		expect((await findShot(app, shotId))?.notes).toBe("Sweet");
	});
});

describe("in Fahrenheit", () => {
	beforeEach(() => app.store.dispatch(saveTemperatureUnit("°F")));

	it("does not rewrite the temperature in an edit of another field", async () => {
		const shotId = await addShot(app, bagId, { temp_c: 93.3 });
		expect((await saveEdit(shotId, { rating: 5 })).temp_c).toBe(93.3);
	});

	it("copies the exact temperature to the next shot", async () => {
		await addShot(app, bagId, { temp_c: 93.3 });
		expect((await saveNewShot()).temp_c).toBe(93.3);
	});
});

describe("a photo", () => {
	function pickPhoto() {
		app.device.photoPicker.pickedUri = createTemporaryPhoto(app);
		return app.store.dispatch(pickDraftPhoto("camera"));
	}

	function readPhoto(fileName: string | null | undefined) {
		return app.device.attachmentFiles.readFile(app.scope.accountId, fileName!);
	}

	it("leaves one file on the device, the shot's", async () => {
		const shot = await saveNewShot({ draftPhotoFileName: await pickPhoto() });
		expect(await app.device.attachmentFiles.listFileNames(app.scope.accountId)).toEqual([
			shot.photo?.fileName,
		]);
	});

	it("is not copied to the next shot", async () => {
		await saveNewShot({ draftPhotoFileName: await pickPhoto() });
		expect((await saveNewShot()).photo).toBeNull();
	});

	it("can be removed", async () => {
		const shot = await saveNewShot({ draftPhotoFileName: await pickPhoto() });
		expect((await saveEdit(shot.id, { isSavedPhotoRemoved: true })).photo).toBeNull();
	});

	it("stays in the draft when the save fails", async () => {
		const draftPhotoFileName = await pickPhoto();
		app.sqliteDriver.failingStatement = /COMMIT/;
		await expect(saveNewShot({ draftPhotoFileName })).rejects.toThrow();
		expect(await readPhoto(draftPhotoFileName)).toEqual(PHOTO_BYTES);
	});

	it("on a duplicate leaves the original unchanged", async () => {
		const original = await saveNewShot();
		const duplicate = await openDraft(app, { bagId, recipe: original });
		await app.store.dispatch(saveShot(editDraft(duplicate, { draftPhotoFileName: await pickPhoto() })));
		expect(await findShot(app, original.id)).toEqual(original);
	});
});

it("writes the shot before a read that is dispatched right after it", async () => {
	const draft = await openValidDraft();
	const [, shot] = await Promise.all([app.store.dispatch(saveShot(draft)), findShot(app, draft.shotId)]);
	expect(shot).toMatchObject({ id: draft.shotId });
});
