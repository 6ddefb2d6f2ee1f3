import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { selectShareUrl } from "@/app/core/sharing/sharing.reducer";
import { createShareLink, disableShareLink } from "@/app/core/sharing/usecases/shareLinks";
import { syncNow } from "@/app/core/sync/usecases/syncNow";
import { drawCupPhoto } from "@/dev/sample/drawCupPhoto";
import { rejectRecord } from "@/test/support/app/rejectRecord";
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

test("sharing again after Disable creates a new link", async () => {
	const { phone, shotId, shareShot } = await startPhoneWithPendingShot();
	const firstPath = await shareShot();
	await phone.dispatch(disableShareLink(shotId));
	expect(await shareShot()).not.toBe(firstPath);
});
