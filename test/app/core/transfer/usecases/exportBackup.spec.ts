import { strToU8, unzipSync, zipSync } from "fflate";

import { GatewayError } from "@/app/core/errors/GatewayError";
import { addBag, addShot } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { setPhoto } from "@/test/support/app/syncActions";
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

async function addShotWithRemotePhoto() {
	const shotId = await addShot(app, bagId);
	const photo = {
		shotId,
		fileName: null,
		thumbnailFileName: null,
		photoPath: "remote.jpg",
		updatedAt: "2026-03-10T08:00:00.000Z",
	};
	await app.gateways.journal.runTransaction(app.scope, (transaction) =>
		transaction.putPhotos([{ ...photo, syncStatus: "synced" }]),
	);
	return shotId;
}

describe("exporting a backup", () => {
	it("downloads a photo that is only on the server", async () => {
		const shotId = await addShotWithRemotePhoto();
		jest.spyOn(app.gateways.sync, "downloadPhoto").mockResolvedValue(PHOTO_BYTES);

		await importFiles(otherApp, await shareBackup(app));

		expect(await readPhotoBytes(otherApp, shotId)).toEqual(PHOTO_BYTES);
	});

	it("counts the photos that it cannot download", async () => {
		await addShotWithPhoto();
		await addShotWithRemotePhoto();
		await addShotWithRemotePhoto();

		expect((await shareBackup(app)).missingPhotoCount).toBe(2);
	});

	it.each([
		["timeout", 1],
		["not_found", 2],
	] as const)("after a %s failure has tried %d of 2 downloads", async (code, expectedCount) => {
		await addShotWithRemotePhoto();
		await addShotWithRemotePhoto();
		const download = jest
			.spyOn(app.gateways.sync, "downloadPhoto")
			.mockRejectedValue(new GatewayError(code, code));

		await shareBackup(app);

		expect(download).toHaveBeenCalledTimes(expectedCount);
	});

	it("includes every page of a long journal", async () => {
		await importFiles(app, buildCsvFile("dose,yield,time,grind", "18,36,28,12\n".repeat(1001)));

		await importFiles(otherApp, await shareBackup(app));

		expect((await countRecords(otherApp)).shots).toBe(1001);
	});

	it("leaves no partial file when it fails", async () => {
		app.sqliteDriver.failingStatement = /has_photo/;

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
		otherApp.sqliteDriver.failingStatement = /INTO photos/;

		await expect(importFiles(otherApp, await shareBackup(app))).rejects.toThrow("SQLITE_FULL");

		expect(await countRecords(otherApp)).toMatchObject({ bags: 0, shots: 0 });
		expect(otherApp.device.photoFiles.files.size).toBe(0);
	});

	it("restores the rest and reports a damaged photo", async () => {
		await addShotWithPhoto();
		const backup = await shareBackup(app);
		backup.content.write("damaged", backup.content.indexOf(PHOTO_TEXT));

		expect(await importFiles(otherApp, backup)).toMatchObject({
			newCounts: { shots: 1, photos: 0 },
			damagedPhotoCount: 1,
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
			"pucknote.json": strToU8(JSON.stringify({ format: "pucknote-backup", version: 2 })),
		});

		await expect(previewFiles(app, { name: "backup.zip", content })).rejects.toThrow(
			"newer version of Pucknote",
		);
	});
});
