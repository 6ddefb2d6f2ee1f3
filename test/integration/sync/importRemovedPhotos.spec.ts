import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { formatAttachmentKey } from "@/contract/attachments";
import { formatRecordKey } from "@/contract/records";
import type { TestFile } from "@/test/fakes/InMemoryDocuments";
import { addBag, addShot } from "@/test/support/app/journalActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import { getPhotoKey, setPhoto, syncInOrder } from "@/test/support/app/syncActions";
import { drawJpeg } from "@/test/support/sync/drawJpeg";
import { registerServerHooks } from "@/test/support/sync/serverFixture";
import { startSyncedPhone } from "@/test/support/sync/startSyncedPhone";
import {
	countRecords,
	importFiles,
	importWithDeleted,
	shareBackup,
	undoLastImport,
} from "@/test/support/transfer/transferActions";

let phone: TestApp;
let otherPhone: TestApp;
let bagId: string;
let shotId: string;
let shotPhotoKey: string;
/** Holds the shot's and the bag's photo. */
let backup: TestFile;

const syncPhones = () => syncInOrder(phone, otherPhone, phone, otherPhone);

function deleteShot() {
	return phone.store.dispatch(deleteRecord({ table: "shots", id: shotId }));
}

function restoreShotWithPhoto() {
	return importFiles(phone, backup, {
		restoredKeys: [formatRecordKey({ table: "shots", id: shotId }), shotPhotoKey],
	});
}

async function expectCountsAfterSync(expectedCounts: { shots?: number; photos: number }, conflictCount = 0) {
	await syncPhones();
	for (const app of [phone, otherPhone]) {
		expect(await countRecords(app)).toMatchObject(expectedCounts);
		expect(app.store.getState().sync).toMatchObject({ pendingCount: 0, rejectedCount: 0, conflictCount });
	}
}

registerServerHooks(async ({ server, owner }) => {
	phone = await startSyncedPhone(server, owner);
	otherPhone = await startSyncedPhone(server, owner);
	bagId = await addBag(phone);
	shotId = await addShot(phone, bagId);
	shotPhotoKey = formatAttachmentKey(getPhotoKey(shotId));
	await setPhoto(phone, bagId, await drawJpeg(16), "bags");
	await setPhoto(phone, shotId, await drawJpeg(8));
	await syncPhones();
	backup = await shareBackup(phone);
	await setPhoto(phone, bagId, null, "bags");
	await setPhoto(phone, shotId, null);
});

describe.each(["unsynced", "synced"])("a backup's photos after their %s removal", (removalStatus) => {
	beforeEach(async () => {
		if (removalStatus === "synced") await syncPhones();
	});

	it("stay removed by default", async () => {
		await importFiles(phone, backup);

		await expectCountsAfterSync({ photos: 0 });
	});

	it("return on every phone when the user selects them", async () => {
		await importWithDeleted(phone, backup);

		await expectCountsAfterSync({ photos: 2 });
	});

	it("return individually", async () => {
		await importFiles(phone, backup, { restoredKeys: [shotPhotoKey] });

		await expectCountsAfterSync({ photos: 1 });
	});

	it("return together with a deleted shot", async () => {
		await deleteShot();

		await restoreShotWithPhoto();

		await expectCountsAfterSync({ shots: 1, photos: 1 });
	});
});

it("does not restore a selected photo over one that was added since", async () => {
	await setPhoto(phone, shotId, await drawJpeg(64));

	const { newCounts } = await importFiles(phone, backup, { restoredKeys: [shotPhotoKey] });

	expect(newCounts.photos).toBe(0);
});

describe("undoing an import that restored photos", () => {
	beforeEach(syncPhones);

	it("removes them from every phone", async () => {
		await importWithDeleted(phone, backup);
		await syncPhones();

		await undoLastImport(phone);

		await expectCountsAfterSync({ photos: 0 });
	});

	it("deletes a shot that was restored with its photo", async () => {
		await deleteShot();
		phone.device.clock.timeMs += 10_000;
		await restoreShotWithPhoto();
		await syncPhones();

		await undoLastImport(phone);

		await expectCountsAfterSync({ shots: 0, photos: 0 });
	});

	it("lets the shot be restored with its photo again before a sync", async () => {
		await deleteShot();
		phone.device.clock.timeMs += 10_000;
		await restoreShotWithPhoto();
		await undoLastImport(phone);

		await restoreShotWithPhoto();

		await expectCountsAfterSync({ shots: 1, photos: 1 });
	});

	it("leaves nothing pending for a shot that was deleted since", async () => {
		await importWithDeleted(phone, backup);
		await syncPhones();
		await deleteShot();

		await undoLastImport(phone);

		await expectCountsAfterSync({ shots: 0, photos: 0 });
	});

	it("keeps a later photo from another phone", async () => {
		await importWithDeleted(phone, backup);
		await syncPhones();
		otherPhone.device.clock.timeMs += 10_000;
		await setPhoto(otherPhone, shotId, await drawJpeg(64));
		phone.device.clock.timeMs += 20_000;

		await undoLastImport(phone);

		await expectCountsAfterSync({ photos: 1 });
	});

	it("moves an earlier, unseen photo from another phone to Review", async () => {
		await setPhoto(otherPhone, shotId, await drawJpeg(64));
		await syncInOrder(otherPhone);
		phone.device.clock.timeMs += 10_000;
		await importWithDeleted(phone, backup);

		await undoLastImport(phone);

		await expectCountsAfterSync({ photos: 0 }, 1);
	});
});
