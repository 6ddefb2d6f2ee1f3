import { uploadAttachments } from "@/app/core/attachments/usecases/uploadAttachments";
import { appForegrounded } from "@/app/core/device/device.reducer";
import { GatewayError } from "@/app/core/errors/GatewayError";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { selectIsSyncPaused } from "@/app/core/sync/sync.reducer";
import { selectSyncPhase } from "@/app/core/sync/sync.selector";
import { discardRejectedAttachment } from "@/app/core/sync/usecases/discardRejection";
import { syncRecords } from "@/app/core/sync/usecases/syncRecords";
import { leaveTeam } from "@/app/core/team/usecases/leaveTeam";
import { InMemorySyncServer } from "@/test/fakes/InMemorySyncServer";
import { addBag, addShot } from "@/test/support/app/journalActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import {
	findStoredPhoto,
	flushBackgroundWork,
	getPhotoKey,
	readPhotoFile,
	setPhoto,
	startUnmeteredApp,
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
	app = await startUnmeteredApp(server);
	bagId = await addBag(app);
	await syncInOrder(app);
	shotId = await addShot(app, bagId);
	await setPhoto(app, shotId, FIRST_JPEG);
});

function listFileNames({ gateways, scope }: TestApp) {
	return gateways.attachmentFiles.listFileNames(scope.accountId);
}

async function advanceTime(...delaysMs: number[]) {
	for (const delayMs of delaysMs) {
		app.device.clock.advanceTime(delayMs);
		await flushBackgroundWork();
	}
}

/** Resolves to its shot's id. It is the newest, so it is transferred first. */
async function addNewestPhoto() {
	app.device.clock.timeMs += 1;
	const newShotId = await addShot(app, bagId);
	await setPhoto(app, newShotId, SECOND_JPEG);
	return newShotId;
}

describe("uploading", () => {
	it("counts a shot and its photo as one change", async () => {
		await flushBackgroundWork();
		expect(app.store.getState().sync.pendingCount).toBe(1);
	});

	it("keeps the device's own file instead of downloading it", async () => {
		await syncInOrder(app);
		expect((await findStoredPhoto(app, shotId))?.syncStatus).toBe("synced");
		expect(server.requestNames).not.toContain("downloadAttachment");
	});

	it("holds back no record while it is slow", async () => {
		const delay = server.delayResponse("uploadAttachment");
		app.store.dispatch(appForegrounded());
		await delay;
		const laterBagId = await addBag(app);
		app.device.clock.advanceTime(3000);
		await flushBackgroundWork();
		expect(server.records.has(laterBagId)).toBe(true);
	});

	it("is retried after a failure", async () => {
		server.failures = { uploadAttachment: "timeout" };
		await expect(syncInOrder(app)).rejects.toMatchObject({ code: "timeout" });
		server.failures = {};
		app.device.clock.advanceTime(5000);
		await flushBackgroundWork();
		expect((await findStoredPhoto(app, shotId))?.syncStatus).toBe("synced");
	});

	it("sends a photo that replaces the one in flight", async () => {
		const delay = server.delayResponse("uploadAttachment");
		const sync = syncInOrder(app);
		const releaseResponse = await delay;
		await setPhoto(app, shotId, SECOND_JPEG);
		releaseResponse();
		await sync;
		expect(await readPhotoFile(await startUnmeteredApp(server), shotId)).toEqual(SECOND_JPEG);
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

describe("an upload without a response for 15 s", () => {
	let uploadSpy: jest.SpyInstance;
	let rejectUpload: (error: Error) => void;

	beforeEach(async () => {
		uploadSpy = jest
			.spyOn(server, "uploadAttachment")
			.mockReturnValueOnce(new Promise((_resolve, reject) => (rejectUpload = reject)));
		await addNewestPhoto();
		await advanceTime(3000, 15_000);
	});

	it("holds back no older photo", async () => {
		expect((await findStoredPhoto(app, shotId))?.syncStatus).toBe("synced");
	});

	it("holds back no photo that is added later", async () => {
		const laterShotId = await addNewestPhoto();
		await advanceTime(3000);
		expect((await findStoredPhoto(app, laterShotId))?.syncStatus).toBe("synced");
	});

	it("shows as pending, not as syncing", () => {
		expect(selectSyncPhase(app.store.getState())).toBe("pending");
	});

	it("is not repeated by the next sync", async () => {
		uploadSpy.mockClear();
		await syncInOrder(app);
		expect(uploadSpy).not.toHaveBeenCalled();
	});

	it("is retried after its timeout", async () => {
		rejectUpload(new GatewayError("timeout", "The upload is set to time out"));
		await flushBackgroundWork();
		expect(selectSyncPhase(app.store.getState())).toBe("idle");
	});

	it("keeps the user from leaving its team", async () => {
		await expect(app.store.dispatch(leaveTeam())).rejects.toThrow("A photo is still uploading");
	});
});

it.each([
	{ hangingCount: 3, expectedSeconds: 90 },
	{ hangingCount: 4, expectedSeconds: 330 },
])(
	"uploads a photo behind $hangingCount hanging ones in $expectedSeconds s",
	async ({ hangingCount, expectedSeconds }) => {
		const uploadSpy = jest.spyOn(server, "uploadAttachment");
		for (let index = 0; index < hangingCount; index++) {
			uploadSpy.mockReturnValueOnce(new Promise(() => undefined));
			await addNewestPhoto();
		}
		await advanceTime(3000, ...Array(expectedSeconds / 15).fill(15_000));
		expect((await findStoredPhoto(app, shotId))?.syncStatus).toBe("synced");
	},
);

describe("five uploads on a slow connection", () => {
	let uploadSpy: jest.SpyInstance;

	beforeEach(async () => {
		const uploadAttachment = server.uploadAttachment.bind(server);
		uploadSpy = jest.spyOn(server, "uploadAttachment").mockImplementation(async (...parameters) => {
			await new Promise<void>((resolve) => app.device.clock.startTimer(resolve, 120_000));
			return uploadAttachment(...parameters);
		});
		for (let index = 0; index < 4; index++) await addNewestPhoto();
	});

	it("start no fourth within a minute of the third", async () => {
		await advanceTime(...Array(6).fill(15_000));
		expect(uploadSpy).toHaveBeenCalledTimes(3);
	});

	it("sync with one request each", async () => {
		await advanceTime(...Array(20).fill(15_000));
		expect(selectSyncPhase(app.store.getState())).toBe("idle");
		expect(uploadSpy).toHaveBeenCalledTimes(5);
	});
});

describe("photos that always fail", () => {
	async function addFailingPhotos(count: number) {
		for (let index = 0; index < count; index++) server.failingAttachmentIds.add(await addNewestPhoto());
	}

	it("block no other upload of the same run", async () => {
		await addFailingPhotos(3);
		await expect(syncInOrder(app)).rejects.toMatchObject({ code: "internal_error" });
		expect((await findStoredPhoto(app, shotId))?.syncStatus).toBe("synced");
	});

	it("end a run at the fifth in a row", async () => {
		await addFailingPhotos(8);
		await expect(syncInOrder(app)).rejects.toMatchObject({ code: "internal_error" });
		expect(server.requestNames.filter((name) => name === "uploadAttachment")).toHaveLength(5);
	});

	it("follow the other uploads in the next run", async () => {
		await addFailingPhotos(8);
		await advanceTime(3000, 5000);
		expect((await findStoredPhoto(app, shotId))?.syncStatus).toBe("synced");
	});

	it("move to Review at the third failure, and stop pausing sync", async () => {
		await addFailingPhotos(3);
		await advanceTime(3000, 5000, 30_000);
		expect(app.store.getState().sync).toMatchObject({ pendingCount: 0, rejectedCount: 3 });
		expect(selectIsSyncPaused(app.store.getState())).toBe(false);
	});

	it("leave Review without the user once the server accepts them", async () => {
		await addFailingPhotos(1);
		await advanceTime(3000, 5000, 30_000);
		server.failingAttachmentIds.clear();
		await advanceTime(60 * 60 * 1000);
		await syncInOrder(app);
		expect(app.store.getState().sync).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
	});

	it("count no failure while records cannot sync either", async () => {
		await app.store.dispatch(syncRecords());
		server.failures = { uploadAttachment: "network", pull: "network" };
		await expect(app.store.dispatch(uploadAttachments())).rejects.toMatchObject({ code: "network" });
		expect((await findStoredPhoto(app, shotId))?.failureCount).toBe(0);
	});
});

describe("a refused photo", () => {
	beforeEach(async () => {
		await syncInOrder(app);
		await setPhoto(app, shotId, SECOND_JPEG);
		server.failures = { uploadAttachment: "invalid_photo" };
		await syncInOrder(app);
	});

	it("asks for Review", () => {
		expect(app.store.getState().sync).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
	});

	it("is not sent again by the next sync", async () => {
		server.requestNames.length = 0;
		await syncInOrder(app);
		expect(server.requestNames).not.toContain("uploadAttachment");
	});

	it("is sent again when its form is saved unchanged", async () => {
		server.failures = {};
		await app.store.dispatch(
			writeJournal((writer) => writer.saveForm("shots", shotId, {}, { originalFields: {} })),
		);
		await syncInOrder(app);
		expect(await readPhotoFile(await startUnmeteredApp(server), shotId)).toEqual(SECOND_JPEG);
	});

	it("gives way to the server's photo on Discard", async () => {
		await app.store.dispatch(discardRejectedAttachment(getPhotoKey(shotId)));
		await syncInOrder(app);
		expect(await readPhotoFile(app, shotId)).toEqual(FIRST_JPEG);
	});
});

describe("another device", () => {
	it.each([
		["replacement", SECOND_JPEG],
		["removal", null],
	])("follows a %s", async (_name, jpeg) => {
		await syncInOrder(app);
		const otherApp = await startUnmeteredApp(server);
		await setPhoto(app, shotId, jpeg);
		await syncInOrder(app, otherApp);
		expect(await readPhotoFile(otherApp, shotId)).toEqual(jpeg);
	});

	it("takes the server's photo when its own has an equal timestamp", async () => {
		await syncInOrder(app);
		const otherApp = await startUnmeteredApp(server);
		await setPhoto(app, shotId, SECOND_JPEG);
		await setPhoto(otherApp, shotId, Uint8Array.of(3));
		await syncInOrder(app, otherApp);
		expect(await readPhotoFile(otherApp, shotId)).toEqual(SECOND_JPEG);
	});
});

describe("the clean-up of files", () => {
	it("runs while a full disk makes every download fail", async () => {
		const otherApp = await startUnmeteredApp(server);
		const { attachmentFiles } = otherApp.gateways;
		await attachmentFiles.writeFile(otherApp.scope.accountId, "unused.jpg", SECOND_JPEG);
		jest.spyOn(attachmentFiles, "writeFile").mockRejectedValue(new Error("No space left on device"));
		otherApp.device.clock.advanceTime(24 * 60 * 60 * 1000);
		await syncInOrder(app, otherApp);
		expect(await listFileNames(otherApp)).toEqual([]);
	});

	it("deletes a replaced photo after the next day's sync", async () => {
		await setPhoto(app, shotId, SECOND_JPEG);
		app.device.clock.advanceTime(24 * 60 * 60 * 1000);
		await syncInOrder(app);
		const photo = await findStoredPhoto(app, shotId);
		expect(await listFileNames(app)).toEqual([photo?.fileName, photo?.thumbnailFileName]);
	});
});
