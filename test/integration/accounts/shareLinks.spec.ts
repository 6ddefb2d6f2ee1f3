import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { selectShareUrl } from "@/app/core/sharing/sharing.reducer";
import { createShareLink, disableShareLink } from "@/app/core/sharing/usecases/shareLinks";
import { syncNow } from "@/app/core/sync/usecases/syncNow";
import { drawCupPhoto } from "@/dev/sample/drawCupPhoto";
import { listShots } from "@/test/support/app/journalActions";
import { rejectRecord } from "@/test/support/app/rejectRecord";
import { setPhoto } from "@/test/support/app/syncActions";
import { createTestAccount } from "@/test/support/server/accounts";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

import { startPhone } from "./startPhone";

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

async function startPhoneWithPendingShot() {
	const phone = await startPhone(server, (await createTestAccount(server)).session);
	await phone.dispatch(syncNow());
	const shotId = await phone.addBagAndShot();

	/** Resolves to the path of the public page. */
	async function shareShot() {
		await phone.dispatch(createShareLink(shotId));
		return new URL(selectShareUrl(phone.getState(), shotId)!).pathname;
	}

	return { phone, shotId, shareShot };
}

test("a pending shot and its photo are synced before the link is created", async () => {
	const { phone, shotId, shareShot } = await startPhoneWithPendingShot();
	await phone.device.attachmentFiles.writeFile(
		phone.scope.accountId,
		"cup.jpg",
		new Uint8Array(await drawCupPhoto()),
	);
	await phone.dispatch(
		writeJournal((writer) => writer.setAttachment({ table: "shots", id: shotId, slot: "photo" }, "cup.jpg")),
	);
	const response = await server.request("GET", `${await shareShot()}/photo`);
	expect(response.headers["content-type"]).toBe("image/jpeg");
});

test("a rejected shot is not shared", async () => {
	const { phone, shotId, shareShot } = await startPhoneWithPendingShot();
	await rejectRecord(phone, { table: "shots", id: shotId });
	await expect(shareShot()).rejects.toThrow("This shot couldn’t be synced");
});

test("a shot with a rejected photo points to Review", async () => {
	const { phone, shotId, shareShot } = await startPhoneWithPendingShot();
	await setPhoto(phone, shotId, Uint8Array.of(1));
	await expect(shareShot()).rejects.toThrow("This shot couldn’t be synced. Review it");
});

test("a shot that waits for its rejected bag names the bag", async () => {
	const { phone, shareShot } = await startPhoneWithPendingShot();
	const [shot] = await listShots(phone);
	await rejectRecord(phone, { table: "bags", id: shot!.bag_id });
	await expect(shareShot()).rejects.toThrow("This shot’s bag couldn’t be synced. Review it");
});

test("a shot with an overdue photo upload is reported as still syncing", async () => {
	const { phone, shotId, shareShot } = await startPhoneWithPendingShot();
	await setPhoto(phone, shotId, await drawCupPhoto());
	jest.spyOn(phone.gateways.sync, "uploadAttachment").mockImplementation(() => {
		phone.device.clock.advanceTime(15_000);
		return new Promise(() => {});
	});
	await expect(shareShot()).rejects.toThrow("This shot is still syncing");
});

test("sharing again after Disable creates a new link", async () => {
	const { phone, shotId, shareShot } = await startPhoneWithPendingShot();
	const firstPath = await shareShot();
	await phone.dispatch(disableShareLink(shotId));
	expect(await shareShot()).not.toBe(firstPath);
});
