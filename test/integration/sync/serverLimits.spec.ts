import { retryRejections } from "@/app/core/sync/usecases/retryRejections";
import { GIGABYTE } from "@/contract/byteCounts";
import { MAX_READ_BYTES } from "@/server/sync/writeTeam";
import { addBag, addShot, listShots } from "@/test/support/app/journalActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import { findStoredPhoto, readPhotoFile, setPhoto, syncInOrder } from "@/test/support/app/syncActions";
import type { TestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import type { TestServer } from "@/test/support/server/testServer";
import { drawJpeg } from "@/test/support/sync/drawJpeg";
import { registerServerHooks } from "@/test/support/sync/serverFixture";
import { startSyncedPhone } from "@/test/support/sync/startSyncedPhone";

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

function setQuotas({ records = GIGABYTE, attachments = GIGABYTE } = {}) {
	server.settings.quotaBytes = { records, attachments };
}

let phone: TestApp;
beforeEach(async () => {
	setQuotas();
	phone = await startSyncedPhone(server, owner);
});

describe.each(["records", "attachments"])(
	"a shot with a photo, when the quota for %s is used up",
	(quotaName) => {
		let shotId: string;
		let jpeg: Uint8Array<ArrayBuffer>;
		beforeEach(async () => {
			const bagId = await addBag(phone);
			await syncInOrder(phone);
			setQuotas({ [quotaName]: 0 });
			jpeg = new Uint8Array(await drawJpeg(8));
			shotId = await addShot(phone, bagId);
			await setPhoto(phone, shotId, jpeg);
			await syncInOrder(phone);
		});

		it("needs review", () => {
			expect(phone.store.getState().sync.rejectedCount).toBe(1);
		});

		it("stays whole on the phone", async () => {
			expect(await listShots(phone)).toMatchObject([{ id: shotId }]);
			expect(await readPhotoFile(phone, shotId)).toEqual(jpeg);
		});

		it("reaches the server on a retry once there is space", async () => {
			setQuotas();

			await phone.store.dispatch(retryRejections());

			expect(formatOutcome(await owner.request("GET", `/photos/${shotId}`))).toBe("200");
		});
	},
);

it("a refused photo names the quota", async () => {
	setQuotas({ attachments: 0 });
	const shotId = await addShot(phone, await addBag(phone));
	await setPhoto(phone, shotId, await drawJpeg(8));

	await syncInOrder(phone);

	expect((await findStoredPhoto(phone, shotId))?.rejectionReason).toBe(
		"Its photo doesn’t fit. Your team has used its 0 MB for photos. Remove some to free space.",
	);
});

it("a push that names too much stored data is sent in smaller batches", async () => {
	const bagIds = [await addBag(phone), await addBag(phone)];
	await syncInOrder(phone);
	await server.database
		.updateTable("bags")
		.set({ byte_count: MAX_READ_BYTES / 2 })
		.where("team_id", "=", owner.teamId)
		.execute();
	for (const bagId of bagIds) await addShot(phone, bagId);

	await syncInOrder(phone);

	expect(await listShots(phone)).toMatchObject([{ syncStatus: "synced" }, { syncStatus: "synced" }]);
});
