import { strToU8, unzipSync, zipSync } from "fflate";

import { buildPendingAttachment } from "@/app/core/attachments/attachment.model";
import { GatewayError } from "@/app/core/errors/GatewayError";
import { BACKUP_VERSION } from "@/app/core/transfer/backupFormat";
import { addBag, addShot } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { getPhotoKey, setPhoto } from "@/test/support/app/syncActions";
import {
	buildCsvFile,
	countRecords,
	importFiles,
	previewFiles,
	readPhotoBytes,
	shareBackup,
} from "@/test/support/transfer/transferActions";

const PHOTO_TEXT = "photo content";
const PHOTO_BYTES = Uint8Array.from(strToU8(PHOTO_TEXT));

let app: TestApp;
let otherApp: TestApp;
let bagId: string;
beforeEach(async () => {
	app = await startTestApp();
	otherApp = await startTestApp();
	bagId = await addBag(app);
});

async function addShotWithPhoto(bytes = PHOTO_BYTES) {
	const shotId = await addShot(app, bagId);
	await setPhoto(app, shotId, bytes);
	return shotId;
}

async function addShotWithRemotePhoto(pulled_at = "2026-03-10T08:00:00.000Z") {
	const shotId = await addShot(app, bagId, { pulled_at });
	const photo = buildPendingAttachment(getPhotoKey(shotId), null, "2026-03-10T08:00:00.000Z");
	await app.gateways.journal.runTransaction(app.scope, (transaction) =>
		transaction.putAttachments([{ ...photo, path: "remote.jpg", syncStatus: "synced" }]),
	);
	return shotId;
}

/** Resolves to the shots' ids, oldest first. */
async function addRemotePhotos(count: number) {
	const shotIds = [];
	for (let index = 0; index < count; index++) {
		shotIds.push(await addShotWithRemotePhoto(new Date(Date.UTC(2026, 0, 1 + index)).toISOString()));
	}
	return shotIds;
}

function mockDownloadTimeouts(isHanging: (shotId: string) => boolean) {
	const { clock } = app.device;
	// Progress reports wait for a timer, which the fake clock would not fire.
	jest.spyOn(clock, "startTimer").mockImplementation((callback) => {
		queueMicrotask(callback);
		return () => {};
	});
	return jest.spyOn(app.gateways.sync, "downloadAttachment").mockImplementation(async (_scope, { id }) => {
		if (!isHanging(id)) return PHOTO_BYTES;
		clock.timeMs += 30_000;
		throw new GatewayError("timeout", `The download for shot ${id} is set to time out`);
	});
}

describe("exporting a backup", () => {
	it("downloads a photo that is only on the server", async () => {
		const shotId = await addShotWithRemotePhoto();
		jest.spyOn(app.gateways.sync, "downloadAttachment").mockResolvedValue(PHOTO_BYTES);

		await importFiles(otherApp, await shareBackup(app));

		expect(await readPhotoBytes(otherApp, shotId)).toEqual(PHOTO_BYTES);
	});

	it("counts the photos that it cannot download", async () => {
		await addShotWithPhoto();
		await addShotWithRemotePhoto();
		await addShotWithRemotePhoto();

		expect((await shareBackup(app)).missingAttachments).toHaveLength(2);
	});

	it("includes every photo when one download fails once", async () => {
		await addRemotePhotos(5);
		jest
			.spyOn(app.gateways.sync, "downloadAttachment")
			.mockResolvedValue(PHOTO_BYTES)
			.mockRejectedValueOnce(new GatewayError("unavailable", "Status 503"));

		await importFiles(otherApp, await shareBackup(app));

		expect((await countRecords(otherApp)).photos).toBe(5);
	});

	it("lacks only the photos whose downloads always time out", async () => {
		const newestShotIds = (await addRemotePhotos(10)).slice(-3);
		mockDownloadTimeouts((id) => newestShotIds.includes(id));

		const { missingAttachments } = await shareBackup(app);

		expect(missingAttachments.map(({ id }) => id).sort()).toEqual(newestShotIds.sort());
	});

	it("does not wait for each photo's timeout when the server hangs", async () => {
		await addRemotePhotos(20);
		const download = mockDownloadTimeouts(() => true);

		await shareBackup(app);

		expect(download).toHaveBeenCalledTimes(4);
	});

	it("keeps no downloaded photo on the device", async () => {
		await addShotWithRemotePhoto();
		jest.spyOn(app.gateways.sync, "downloadAttachment").mockResolvedValue(PHOTO_BYTES);

		await shareBackup(app);

		expect(app.device.attachmentFiles.files.size).toBe(0);
	});

	it("includes every page of a long journal", async () => {
		await importFiles(app, buildCsvFile("dose,yield,time,grind", "18,36,28,12\n".repeat(1001)));

		await importFiles(otherApp, await shareBackup(app));

		expect((await countRecords(otherApp)).shots).toBe(1001);
	});

	it("leaves no partial file when it fails", async () => {
		app.sqliteDriver.failingStatement = /AS entries/;

		await expect(shareBackup(app)).rejects.toThrow("SQLITE_FULL");

		expect(app.device.documents.exportFileNames.size).toBe(0);
	});
});

describe("importing a backup", () => {
	it("reads no more than one photo at a time", async () => {
		const photoByteCount = 200_000;
		for (let index = 0; index < 5; index++) await addShotWithPhoto(new Uint8Array(photoByteCount));

		await importFiles(otherApp, await shareBackup(app));

		expect(Math.max(...otherApp.device.documents.readByteCounts)).toBe(photoByteCount);
	});

	it("does not bring back a photo that the user removed", async () => {
		const shotId = await addShotWithPhoto();
		const backup = await shareBackup(app);
		await setPhoto(app, shotId, null);

		await importFiles(app, backup);

		expect(await readPhotoBytes(app, shotId)).toBeNull();
	});

	it("leaves neither records nor photo files when it fails", async () => {
		await addShotWithPhoto();
		otherApp.sqliteDriver.failingStatement = /INTO attachments/;

		await expect(importFiles(otherApp, await shareBackup(app))).rejects.toThrow("SQLITE_FULL");

		expect(await countRecords(otherApp)).toMatchObject({ bags: 0, shots: 0 });
		expect(otherApp.device.attachmentFiles.files.size).toBe(0);
	});

	it("restores the rest and reports a damaged photo", async () => {
		await addShotWithPhoto();
		const backup = await shareBackup(app);
		backup.content.write("damaged", backup.content.indexOf(PHOTO_TEXT));

		expect(await importFiles(otherApp, backup)).toMatchObject({
			newCounts: { shots: 1, photos: 0 },
			damagedAttachments: [{ slot: "photo" }],
		});
	});

	it("says how many photos the backup lacks", async () => {
		await addShotWithRemotePhoto();

		const { plan } = await previewFiles(otherApp, await shareBackup(app));

		expect(plan.notices).toEqual([expect.stringContaining("1 photo is missing")]);
	});

	it("refuses a backup that lacks one of its record files", async () => {
		const entries = unzipSync((await shareBackup(app)).content, {
			filter: ({ name }) => name !== "records-1.json",
		});

		await expect(previewFiles(otherApp, { name: "backup.zip", content: zipSync(entries) })).rejects.toThrow(
			"damaged or incomplete",
		);
	});

	it("refuses a backup of a newer version", async () => {
		const content = zipSync({
			"pucknote.json": strToU8(JSON.stringify({ format: "pucknote-backup", version: BACKUP_VERSION + 1 })),
		});

		await expect(previewFiles(app, { name: "backup.zip", content })).rejects.toThrow(
			"newer version of Pucknote",
		);
	});
});
