import { appForegrounded } from "@/app/core/device/device.reducer";
import { downloadPhoto } from "@/app/core/photos/usecases/downloadPhotos";
import { discardRejectedPhoto } from "@/app/core/sync/usecases/discardRejection";
import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import { addBag, addShot } from "@/test/support/app/journalActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import {
	findStoredPhoto,
	flushBackgroundWork,
	readPhotoFile,
	setPhoto,
	startSyncedApp,
	syncInOrder,
} from "@/test/support/app/syncActions";

const FIRST_JPEG = Uint8Array.of(1);
const SECOND_JPEG = Uint8Array.of(2);

let server: InMemorySyncServer;
let app: TestApp;
let bagId: string;
let shotId: string;

beforeEach(async () => {
	server = new InMemorySyncServer();
	app = await startSyncedApp(server);
	bagId = await addBag(app);
	await syncInOrder(app);
	shotId = await addShot(app, bagId);
	await setPhoto(app, shotId, FIRST_JPEG);
});

function listFileNames({ gateways, scope }: TestApp) {
	return gateways.photoFiles.listFileNames(scope.accountId);
}

describe("uploading", () => {
	it("counts a shot and its photo as one change", async () => {
		await flushBackgroundWork();
		expect(app.store.getState().sync.pendingCount).toBe(1);
	});

	it("keeps the device's own file instead of downloading it", async () => {
		await syncInOrder(app);
		expect((await findStoredPhoto(app, shotId))?.syncStatus).toBe("synced");
		expect(server.requestNames).not.toContain("downloadPhoto");
	});

	it("holds back no record while it is slow", async () => {
		const delay = server.delayResponse("uploadPhoto");
		app.store.dispatch(appForegrounded());
		await delay;
		const laterBagId = await addBag(app);
		app.device.clock.advanceTime(3000);
		await flushBackgroundWork();
		expect(server.records.has(laterBagId)).toBe(true);
	});

	it("is retried after a failure", async () => {
		server.failures = { uploadPhoto: "timeout" };
		await expect(syncInOrder(app)).rejects.toMatchObject({ code: "timeout" });
		server.failures = {};
		app.device.clock.advanceTime(5000);
		await flushBackgroundWork();
		expect((await findStoredPhoto(app, shotId))?.syncStatus).toBe("synced");
	});

	it("sends a photo that replaces the one in flight", async () => {
		const delay = server.delayResponse("uploadPhoto");
		const sync = syncInOrder(app);
		const releaseResponse = await delay;
		await setPhoto(app, shotId, SECOND_JPEG);
		releaseResponse();
		await sync;
		expect(await readPhotoFile(await startSyncedApp(server), shotId)).toEqual(SECOND_JPEG);
	});

	it("corrects a timestamp from a clock that is a day ahead", async () => {
		app.device.clock.timeMs += 24 * 60 * 60 * 1000;
		await setPhoto(app, shotId, SECOND_JPEG);
		await syncInOrder(app);
		expect(server.records.get(shotId)?.fields.photo_updated_at).toBe(
			new Date(server.clock.getTime()).toISOString(),
		);
	});
});

describe("a photo that always fails", () => {
	/** Resolves to the id of the newest shot, whose photo is transferred first. */
	async function addNewerPhotos() {
		let newestShotId = shotId;
		for (let index = 0; index < 5; index++) {
			app.device.clock.timeMs += 1;
			newestShotId = await addShot(app, bagId);
			await setPhoto(app, newestShotId, SECOND_JPEG);
		}
		return newestShotId;
	}

	it("blocks no other upload", async () => {
		server.failingPhotoShotIds.add(await addNewerPhotos());
		await expect(syncInOrder(app)).rejects.toMatchObject({ code: "internal_error" });
		expect((await findStoredPhoto(app, shotId))?.syncStatus).toBe("synced");
	});

	it("blocks no other download", async () => {
		const newestShotId = await addNewerPhotos();
		await syncInOrder(app);
		server.failingPhotoShotIds.add(newestShotId);
		expect(await readPhotoFile(await startSyncedApp(server), shotId)).toEqual(FIRST_JPEG);
	});

	it("ends the run when it is the third", async () => {
		await addNewerPhotos();
		server.failures = { uploadPhoto: "network" };
		await expect(syncInOrder(app)).rejects.toMatchObject({ code: "network" });
		expect(server.requestNames.filter((name) => name === "uploadPhoto")).toHaveLength(3);
	});
});

describe("a refused photo", () => {
	beforeEach(async () => {
		await syncInOrder(app);
		await setPhoto(app, shotId, SECOND_JPEG);
		server.failures = { uploadPhoto: "invalid_photo" };
		await syncInOrder(app);
	});

	it("asks for Review", () => {
		expect(app.store.getState().sync).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
	});

	it("gives way to the server's photo on Discard", async () => {
		await app.store.dispatch(discardRejectedPhoto(shotId));
		await syncInOrder(app);
		expect(await readPhotoFile(app, shotId)).toEqual(FIRST_JPEG);
	});
});

describe("another device", () => {
	it("fetches all thumbnails before any photo", async () => {
		for (let index = 0; index < 5; index++) await setPhoto(app, await addShot(app, bagId), FIRST_JPEG);
		await syncInOrder(app);
		server.requestNames.length = 0;
		await startSyncedApp(server);
		expect(server.requestNames).toEqual([
			"pull",
			...Array(6).fill("downloadThumbnail"),
			...Array(6).fill("downloadPhoto"),
		]);
	});

	it("fetches one photo at a time after a failure", async () => {
		await setPhoto(app, await addShot(app, bagId), SECOND_JPEG);
		await syncInOrder(app);
		server.failures = { downloadPhoto: "timeout" };
		const otherApp = await startSyncedApp(server);
		server.failures = {};
		server.requestNames.length = 0;
		void server.delayResponse("downloadPhoto");
		await syncInOrder(otherApp);
		expect(server.requestNames).toEqual(["pull", "downloadPhoto"]);
	});

	it("fetches one photo on demand while the others wait", async () => {
		await syncInOrder(app);
		void server.delayResponse("downloadThumbnail");
		const otherApp = await startSyncedApp(server);
		await otherApp.store.dispatch(downloadPhoto(shotId));
		expect(await readPhotoFile(otherApp, shotId)).toEqual(FIRST_JPEG);
	});

	it.each([
		["replacement", SECOND_JPEG],
		["removal", null],
	])("follows a %s", async (_name, jpeg) => {
		await syncInOrder(app);
		const otherApp = await startSyncedApp(server);
		await setPhoto(app, shotId, jpeg);
		await syncInOrder(app, otherApp);
		expect(await readPhotoFile(otherApp, shotId)).toEqual(jpeg);
	});

	it("takes the server's photo when its own has an equal timestamp", async () => {
		await syncInOrder(app);
		const otherApp = await startSyncedApp(server);
		await setPhoto(app, shotId, SECOND_JPEG);
		await setPhoto(otherApp, shotId, Uint8Array.of(3));
		await syncInOrder(app, otherApp);
		expect(await readPhotoFile(otherApp, shotId)).toEqual(SECOND_JPEG);
	});
});

describe("the clean-up of files", () => {
	it("runs while a full disk makes every download fail", async () => {
		const otherApp = await startSyncedApp(server);
		const { photoFiles } = otherApp.gateways;
		await photoFiles.writeFile(otherApp.scope.accountId, "unused.jpg", SECOND_JPEG);
		jest.spyOn(photoFiles, "writeFile").mockRejectedValue(new Error("No space left on device"));
		otherApp.device.clock.advanceTime(24 * 60 * 60 * 1000);
		await syncInOrder(app, otherApp);
		expect(await listFileNames(otherApp)).toEqual([]);
	});

	it("deletes a replaced photo after the next day's sync", async () => {
		await setPhoto(app, shotId, SECOND_JPEG);
		app.device.clock.advanceTime(24 * 60 * 60 * 1000);
		await syncInOrder(app);
		expect(await listFileNames(app)).toEqual([(await findStoredPhoto(app, shotId))?.fileName]);
	});
});
