import { GatewayError } from "@/app/core/errors/GatewayError";
import type { TestFile } from "@/test/fakes/InMemoryDocuments";
import { addShot, editRecord, listShots } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { findStoredPhoto, setPhoto, syncInOrder } from "@/test/support/app/syncActions";
import { backUpTeams } from "@/test/support/server/teamBackup";
import type { TestServer } from "@/test/support/server/testServer";
import { drawJpeg } from "@/test/support/sync/drawJpeg";
import { registerServerHooks } from "@/test/support/sync/serverFixture";
import { startSyncedPhone } from "@/test/support/sync/startSyncedPhone";
import {
	buildCsvFile,
	countRecords,
	importFiles,
	shareBackup,
	undoLastImport,
} from "@/test/support/transfer/transferActions";

const CSV_FILE = buildCsvFile("date,coffee,dose,yield,time,grind", "2026-03-01,Guji,18,36,28,12");
const LOW_DISK_CAPACITY_BYTES = 400_000_000;

let server: TestServer;
let phone: TestApp;
let otherPhone: TestApp;
let shotId: string;
let bagId: string;
/** Holds the shot and the bag of `CSV_FILE`, each with a photo. */
let backup: TestFile;

const syncPhones = () => syncInOrder(phone, otherPhone, phone, otherPhone);
const rateShot = () => editRecord(otherPhone, "shots", shotId, { rating: 5 });

async function expectPhotoCountAfterSync(photoCount: number) {
	await syncPhones();
	for (const app of [phone, otherPhone]) {
		expect(await countRecords(app)).toMatchObject({ photos: photoCount });
		expect(app.store.getState().sync).toMatchObject({ pendingCount: 0, conflictCount: 0 });
	}
}

registerServerHooks(async (fixture) => {
	const source = await startTestApp();
	await importFiles(source, CSV_FILE);
	({ id: shotId, bag_id: bagId } = (await listShots(source))[0]!);
	await setPhoto(source, shotId, await drawJpeg(8));
	await setPhoto(source, bagId, await drawJpeg(16), "bags");
	backup = await shareBackup(source);

	server = fixture.server;
	phone = await startSyncedPhone(server, fixture.owner);
	otherPhone = await startSyncedPhone(server, fixture.owner);
	await importFiles(phone, backup);
});

describe("undoing an import before its photos are uploaded", () => {
	beforeEach(async () => {
		const uploadError = new GatewayError("rate_limited", "uploadAttachment is rate limited");
		const uploadSpy = jest.spyOn(phone.gateways.sync, "uploadAttachment").mockRejectedValue(uploadError);
		await expect(syncInOrder(phone)).rejects.toBe(uploadError);
		uploadSpy.mockRestore();
		await syncInOrder(otherPhone);
	});

	it.each([
		{ change: "edited the shot", makeChange: rateShot, photoCount: 2 },
		{ change: "used the bag", makeChange: () => addShot(otherPhone, bagId), photoCount: 1 },
	])("keeps $photoCount of them if another phone $change", async ({ makeChange, photoCount }) => {
		await makeChange();

		await undoLastImport(phone);

		await expectPhotoCountAfterSync(photoCount);
	});
});

describe("undoing a synced import and importing its records again", () => {
	beforeEach(syncPhones);

	it.each(["synced", "unsynced"])("keeps the photos after another phone's %s edit", async (status) => {
		await rateShot();
		if (status === "synced") await syncInOrder(otherPhone);
		await undoLastImport(phone);

		await importFiles(phone, CSV_FILE);

		await expectPhotoCountAfterSync(2);
	});

	it("keeps evicted photos when the server is restored to before the undo", async () => {
		const restoreServer = await backUpTeams(server.database, phone.scope.teamId);
		await undoLastImport(phone);
		await importFiles(phone, backup);
		phone.device.attachmentFiles.capacityBytes = LOW_DISK_CAPACITY_BYTES;
		await syncPhones();
		expect(await findStoredPhoto(phone, shotId)).toMatchObject({ fileName: null });

		await restoreServer();

		await expectPhotoCountAfterSync(2);
	});
});
