import { CACHE_LIMITS } from "@/app/core/attachments/attachmentCache";
import { openAttachment } from "@/app/core/attachments/usecases/downloadAttachments";
import { createFakeDevice } from "@/test/fakes/createFakeDevice";
import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import { addBag, addShot } from "@/test/support/app/journalActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import {
	findStoredPhoto,
	getPhotoKey,
	readPhotoFile,
	setPhoto,
	startSyncedApp,
	startUnmeteredApp,
	syncInOrder,
} from "@/test/support/app/syncActions";

const JPEG = Uint8Array.of(1, 2, 3);
const HOUR_MS = 60 * 60 * 1000;
const LARGE_FILE_BYTES = 50_000_000;
const LARGE_FILES_PER_CACHE = CACHE_LIMITS.maxBytes / LARGE_FILE_BYTES;

let server: InMemorySyncServer;
let author: TestApp;
let bagId: string;

beforeEach(async () => {
	server = new InMemorySyncServer();
	author = await startSyncedApp(server);
	bagId = await addBag(author);
});

/** Resolves to the shots' ids, oldest first. */
async function uploadPhotos(count: number): Promise<string[]> {
	const shotIds = [];
	for (let index = 0; index < count; index++) {
		const pulled_at = new Date((author.device.clock.timeMs += 1)).toISOString();
		shotIds.push(await addShot(author, bagId, { pulled_at }));
		await setPhoto(author, shotIds[index]!, JPEG);
	}
	server.clock.timeMs = author.device.clock.timeMs;
	await syncInOrder(author);
	server.requestNames.length = 0;
	return shotIds;
}

async function listIdsWithFile(app: TestApp, shotIds: string[], property: "fileName" | "thumbnailFileName") {
	const photos = await Promise.all(shotIds.map((shotId) => findStoredPhoto(app, shotId)));
	return shotIds.filter((_shotId, index) => photos[index]?.[property]);
}

function createDeviceWithLargeFiles() {
	const device = createFakeDevice();
	jest.spyOn(device.attachmentFiles, "readFileSize").mockResolvedValue(LARGE_FILE_BYTES);
	return device;
}

describe("on a metered connection", () => {
	it("downloads only thumbnails, 50 in a request", async () => {
		const shotIds = await uploadPhotos(60);
		const app = await startSyncedApp(server);
		expect(server.requestNames).toEqual(["pull", "downloadThumbnails", "downloadThumbnails"]);
		expect(await listIdsWithFile(app, shotIds, "thumbnailFileName")).toEqual(shotIds);
	});

	it("downloads the newest shots' thumbnails first", async () => {
		const shotIds = await uploadPhotos(3);
		const download = jest.spyOn(server, "downloadThumbnails");
		await startSyncedApp(server);
		expect(download.mock.lastCall?.[1].map(({ id }) => id)).toEqual(shotIds.reverse());
	});

	it("downloads a photo when it is opened, ahead of the thumbnails", async () => {
		const [shotId] = await uploadPhotos(1);
		void server.delayResponse("downloadThumbnails");
		const app = await startSyncedApp(server);
		await app.store.dispatch(openAttachment(getPhotoKey(shotId!)));
		expect(await readPhotoFile(app, shotId!)).toEqual(JPEG);
	});
});

describe("downloads that always fail", () => {
	it.each(["thumbnailFileName", "fileName"] as const)("block no other %s", async (property) => {
		const shotIds = await uploadPhotos(10);
		for (const shotId of shotIds.slice(2)) server.failingAttachmentIds.add(shotId);
		const app = await startUnmeteredApp(server);
		for (let index = 0; index < 3; index++) await syncInOrder(app);
		expect(await listIdsWithFile(app, shotIds, property)).toEqual(shotIds.slice(0, 2));
	});
});

describe("a full cache", () => {
	let app: TestApp;
	let shotIds: string[];
	beforeEach(async () => {
		shotIds = await uploadPhotos(LARGE_FILES_PER_CACHE + 2);
		app = await startUnmeteredApp(server, { device: createDeviceWithLargeFiles() });
		app.device.clock.timeMs += HOUR_MS;
	});

	it("holds the newest photos", async () => {
		expect(await listIdsWithFile(app, shotIds, "fileName")).toEqual(shotIds.slice(2));
	});

	it("downloads nothing at the next sync", async () => {
		server.requestNames.length = 0;
		await syncInOrder(app);
		expect(server.requestNames).toEqual(["pull"]);
	});

	it("evicts its oldest photo for a newer one", async () => {
		shotIds.push(...(await uploadPhotos(1)));
		await syncInOrder(app);
		expect(await listIdsWithFile(app, shotIds, "fileName")).toEqual(shotIds.slice(3));
	});

	it("evicts its oldest photo for one that is opened", async () => {
		await app.store.dispatch(openAttachment(getPhotoKey(shotIds[0]!)));
		expect(await listIdsWithFile(app, shotIds, "fileName")).toEqual([shotIds[0], ...shotIds.slice(3)]);
	});
});

describe("with little free space", () => {
	it("keeps a photo that it uploaded recently, which the server's backup may lack", async () => {
		const [shotId] = await uploadPhotos(1);
		author.device.attachmentFiles.capacityBytes = CACHE_LIMITS.minFreeBytes;
		await syncInOrder(author);
		expect(await readPhotoFile(author, shotId!)).toEqual(JPEG);
	});

	it("deletes older uploaded photos and keeps their thumbnails", async () => {
		const [shotId] = await uploadPhotos(1);
		author.device.clock.timeMs += 31 * 24 * HOUR_MS;
		author.device.attachmentFiles.capacityBytes = CACHE_LIMITS.minFreeBytes;
		await syncInOrder(author);
		expect(await author.gateways.attachmentFiles.listFileNames(author.scope.accountId)).toEqual([
			(await findStoredPhoto(author, shotId!))?.thumbnailFileName,
		]);
	});

	it.each(["internal_error", "too_large"] as const)("keeps a photo whose upload got %s", async (code) => {
		author.device.attachmentFiles.capacityBytes = 0;
		server.failures = { uploadAttachment: code };
		const shotId = await addShot(author, bagId);
		await setPhoto(author, shotId, JPEG);
		for (let index = 0; index < 4; index++) await syncInOrder(author).catch(() => undefined);
		expect(await readPhotoFile(author, shotId)).toEqual(JPEG);
	});

	it("downloads nothing in the background", async () => {
		await uploadPhotos(1);
		const device = createFakeDevice();
		device.attachmentFiles.capacityBytes = CACHE_LIMITS.minFreeBytesForThumbnails - 1;
		await startUnmeteredApp(server, { device });
		expect(device.attachmentFiles.files.size).toBe(0);
	});

	it("keeps the photo that is open", async () => {
		const [shotId] = await uploadPhotos(1);
		author.device.clock.timeMs += 31 * 24 * HOUR_MS;
		author.device.attachmentFiles.capacityBytes = CACHE_LIMITS.minFreeBytes;
		await author.store.dispatch(openAttachment(getPhotoKey(shotId!)));
		await syncInOrder(author);
		expect(await readPhotoFile(author, shotId!)).toEqual(JPEG);
	});
});
