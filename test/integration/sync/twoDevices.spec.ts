import type { Socket } from "node:net";

import type { Fetch } from "@/app/adapters/secondary/http/HttpClient";
import { requestFailed } from "@/app/core/account/account.reducer";
import { openAttachment } from "@/app/core/attachments/usecases/downloadAttachments";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { selectSyncPhase } from "@/app/core/sync/sync.selector";
import { SYNC_LIMITS } from "@/contract/limits";
import { purgeTombstones } from "@/server/sync/purgeTombstones";
import { addBag, addShot, editRecord, findBag } from "@/test/support/app/journalActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import { findStoredRecord, getPhotoKey, setPhoto, syncInOrder } from "@/test/support/app/syncActions";
import { createTestMember, type TestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { createInjectFetch } from "@/test/support/server/injectFetch";
import { pullRecord } from "@/test/support/server/syncClient";
import { backUpTeams } from "@/test/support/server/teamBackup";
import type { TestServer } from "@/test/support/server/testServer";
import { addManyShots } from "@/test/support/sync/addManyShots";
import { drawJpeg } from "@/test/support/sync/drawJpeg";
import { registerServerHooks } from "@/test/support/sync/serverFixture";
import { startSyncedPhone } from "@/test/support/sync/startSyncedPhone";

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

let firstPhone: TestApp;
let secondPhone: TestApp;
let bagId: string;

beforeEach(async () => {
	firstPhone = await startSyncedPhone(server, owner);
	bagId = await addBag(firstPhone, { weight_g: 250 });
	await syncInOrder(firstPhone);
	secondPhone = await startSyncedPhone(server, await createTestMember(server, owner));
});

describe("two offline phones", () => {
	it("each pull 18 g from 250 g, and both end with two shots and 214 g", async () => {
		await addShot(firstPhone, bagId, { dose_g: 18 });
		await addShot(secondPhone, bagId, { dose_g: 18 });
		await syncInOrder(firstPhone, secondPhone, firstPhone);
		for (const phone of [firstPhone, secondPhone]) {
			expect(await findBag(phone, bagId)).toMatchObject({ shotCount: 2, remainingGrams: 214 });
		}
	});

	it("keep an origin edited on one while the other logs a shot", async () => {
		await editRecord(firstPhone, "bags", bagId, { origin: "Kenya" });
		secondPhone.device.clock.timeMs += 60_000;
		await addShot(secondPhone, bagId);
		await syncInOrder(secondPhone, firstPhone, secondPhone);
		expect(await findStoredRecord(secondPhone, "bags", bagId)).toMatchObject({
			fields: { origin: "Kenya", status: "open" },
			conflicts: undefined,
		});
	});
});

describe("a phone that was away while a bag was deleted and purged", () => {
	beforeEach(async () => {
		await firstPhone.store.dispatch(deleteRecord({ table: "bags", id: bagId }));
		await syncInOrder(firstPhone);
		server.clock.advanceTime({ days: 31 });
		await purgeTombstones(server.dependencies);
	});

	it("learns of the delete", async () => {
		await syncInOrder(secondPhone);
		expect(await findBag(secondPhone, bagId)).toBeNull();
	});

	it("brings the bag back, without a notice, if it logged a shot from it", async () => {
		await addShot(secondPhone, bagId);
		await syncInOrder(secondPhone, firstPhone);
		expect(await findBag(firstPhone, bagId)).toMatchObject({ name: "Guji Hambela", shotCount: 1 });
		expect(firstPhone.store.getState().sync.conflictCount).toBe(0);
	});
});

describe("a server restored from an older backup", () => {
	let shotId: string;
	beforeEach(async () => {
		const restoreBackup = await backUpTeams(server.database, owner.teamId);
		shotId = await addShot(firstPhone, bagId);
		await setPhoto(firstPhone, shotId, await drawJpeg(8));
		await syncInOrder(firstPhone, secondPhone);
		await secondPhone.store.dispatch(openAttachment(getPhotoKey(shotId)));
		await restoreBackup();
		await syncInOrder(secondPhone);
	});

	it("gets a shot back from any phone, with its author", async () => {
		expect((await pullRecord(owner, { id: shotId })).fields.author_id).toBe(owner.userId);
	});

	it("gets a photo back from a phone that downloaded it", async () => {
		expect(formatOutcome(await owner.request("GET", `/photos/${shotId}`))).toBe("200");
	});
});

it("pulls smaller pages after a timeout", async () => {
	const fetch = jest.fn(createInjectFetch(server.app));
	const slowPhone = await startSyncedPhone(server, await createTestMember(server, owner), fetch);
	await addManyShots(firstPhone, bagId, 120);
	await syncInOrder(firstPhone);

	fetch.mockClear();
	slowPhone.store.dispatch(requestFailed({ code: "timeout" }));
	await syncInOrder(slowPhone);
	expect(fetch.mock.calls.filter(([url]) => url.includes("/sync/pull"))).toHaveLength(3);
	expect((await findBag(slowPhone, bagId))?.shotCount).toBe(120);
});

it("exchanges under 1 kB, headers included, when there is nothing to sync", async () => {
	const sockets: Socket[] = [];
	server.app.server.on("connection", (socket) => sockets.push(socket));
	const countBytes = () =>
		sockets.reduce((sum, { bytesRead, bytesWritten }) => sum + bytesRead + bytesWritten, 0);
	const injectRequest = createInjectFetch(server.app);
	const phone = await startSyncedPhone(server, owner, (url, init) =>
		(url.includes("/sync/") ? fetch : injectRequest)(url, init),
	);

	const initialByteCount = countBytes();
	await syncInOrder(phone);
	expect(countBytes()).toBeGreaterThan(initialByteCount);
	expect(countBytes() - initialByteCount).toBeLessThan(1000);
});

describe("on the wire", () => {
	let fetchSpy: jest.MockedFunction<Fetch>;
	let phone: TestApp;
	beforeEach(async () => {
		fetchSpy = jest.fn(createInjectFetch(server.app));
		phone = await startSyncedPhone(server, await createTestMember(server, owner), fetchSpy);
		fetchSpy.mockClear();
	});

	it("a device does not download a large push of its own", async () => {
		await addManyShots(phone, bagId, 2 * SYNC_LIMITS.pullRowCount);
		await syncInOrder(phone);
		expect(fetchSpy.mock.calls.filter(([url]) => url.includes("/sync/pull"))).toHaveLength(1);
	});

	it.each([200, 408, 429, 502])(
		"an HTML page with status %d pauses sync and keeps the change",
		async (status) => {
			await addShot(phone, bagId);
			fetchSpy.mockImplementation(
				async () => new Response("<h1>Wi-Fi</h1>", { status, headers: { "content-type": "text/html" } }),
			);
			await expect(syncInOrder(phone)).rejects.toMatchObject({ code: "unexpected_response" });
			expect(selectSyncPhase(phone.store.getState())).toBe("paused");
			expect(phone.store.getState().sync.pendingCount).toBe(1);
		},
	);
});
