import { deleteUnusedAttachmentFiles } from "@/app/core/attachments/usecases/deleteUnusedAttachmentFiles";
import { meteringChanged } from "@/app/core/device/device.reducer";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { retryRejections } from "@/app/core/sync/usecases/retryRejections";
import { editRecord } from "@/test/support/app/journalActions";
import { listConflicts } from "@/test/support/app/reviewActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import { setPhoto, syncInOrder } from "@/test/support/app/syncActions";
import type { TestAccount } from "@/test/support/server/accounts";
import { backUpTeams } from "@/test/support/server/teamBackup";
import type { TestServer } from "@/test/support/server/testServer";
import { drawJpeg } from "@/test/support/sync/drawJpeg";
import { OWNER_LEAD_MS, registerSharedJournalHooks } from "@/test/support/sync/sharedJournalFixture";
import { readImageWidth } from "@/test/support/upgrade/readJournal";

let server: TestServer;
let owner: TestAccount;
let ownerPhone: TestApp;
let memberPhone: TestApp;
let shotId: string;
let restoreBackup: () => Promise<void>;

const { syncOwnerFirst, syncOrders } = registerSharedJournalHooks((fixture) => {
	({ server, owner, ownerPhone, memberPhone, shotId } = fixture);
});

const MEMBER_WIDTH = 16;
const addOwnerPhoto = async () => setPhoto(ownerPhone, shotId, await drawJpeg(24));
const deleteShot = () => ownerPhone.store.dispatch(deleteRecord({ table: "shots", id: shotId }));

async function takeBackup() {
	restoreBackup = await backUpTeams(server.database, owner.teamId);
}

/** Resolves to the width of each photo in Review, as the server sends it. */
async function listLosingWidths() {
	const widths = [];
	for (const { loser } of await listConflicts(ownerPhone)) {
		if (!loser.attachment) continue;
		const query = new URLSearchParams({ path: loser.attachment.path });
		widths.push(await readImageWidth((await owner.request("GET", `/photos/${shotId}?${query}`)).rawPayload));
	}
	return widths;
}

beforeEach(async () => {
	await takeBackup();
	await editRecord(memberPhone, "shots", shotId, { rating: 4 });
	await setPhoto(memberPhone, shotId, await drawJpeg(MEMBER_WIDTH));
	await syncInOrder(memberPhone);
	ownerPhone.device.clock.timeMs += OWNER_LEAD_MS;
});

describe.each([
	{ change: "photo", makeChange: addOwnerPhoto, isInBackup: false },
	{ change: "photo", makeChange: addOwnerPhoto, isInBackup: true },
	{ change: "delete", makeChange: deleteShot, isInBackup: false },
	{ change: "delete", makeChange: deleteShot, isInBackup: true },
])(
	"a photo that lost to a $change after the backup (isInBackup: $isInBackup)",
	({ makeChange, isInBackup }) => {
		it.each(syncOrders)("returns to Review when its phone syncs $order", async ({ syncPhones }) => {
			if (isInBackup) await takeBackup();
			await makeChange();
			await syncOwnerFirst();
			for (const { store } of [ownerPhone, memberPhone]) await store.dispatch(deleteUnusedAttachmentFiles());

			await restoreBackup();
			await syncPhones();

			expect(await listLosingWidths()).toEqual([MEMBER_WIDTH]);
		});
	},
);

describe("a photo in Review that a restored server refuses for its quota", () => {
	beforeEach(async () => {
		await addOwnerPhoto();
		await syncOwnerFirst();
		await restoreBackup();
		const { quotaBytes } = server.settings;
		server.settings.quotaBytes = { ...quotaBytes, attachments: 0 };
		await syncInOrder(ownerPhone);
		server.settings.quotaBytes = quotaBytes;
	});

	it("is not sent again by the next sync", async () => {
		const uploadSpy = jest.spyOn(ownerPhone.gateways.sync, "uploadAttachment");
		await syncInOrder(ownerPhone);
		expect(uploadSpy).not.toHaveBeenCalled();
	});

	it("is sent again after a day", async () => {
		ownerPhone.device.clock.timeMs += 24 * 60 * 60 * 1000;
		await syncInOrder(ownerPhone);
		expect(await listLosingWidths()).toEqual([MEMBER_WIDTH]);
	});

	it("is sent again by retryRejections", async () => {
		await ownerPhone.store.dispatch(retryRejections());
		expect(await listLosingWidths()).toEqual([MEMBER_WIDTH]);
	});
});

it("keeps a rolled-back photo that loses before its phone can return it", async () => {
	await restoreBackup();
	await addOwnerPhoto();
	await syncOwnerFirst();
	expect(await listLosingWidths()).toEqual([MEMBER_WIDTH]);
});

it("raises no conflict between a photo and its downloaded copy", async () => {
	ownerPhone.store.dispatch(meteringChanged({ isMetered: false }));
	await syncInOrder(ownerPhone);
	await restoreBackup();
	await syncOwnerFirst();
	expect(await listLosingWidths()).toEqual([]);
});

it("refuses to store a photo under the path of another record", async () => {
	const query = new URLSearchParams({ path: `/photos/${owner.teamId}?v=${"0".repeat(32)}` });
	const response = await owner.request("PUT", `/photos/${shotId}?${query}`, await drawJpeg(8));
	expect(response.statusCode).toBe(400);
});
