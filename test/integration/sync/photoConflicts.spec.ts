import type { TestApp } from "@/test/support/app/startTestApp";
import { createTestAccount, type TestAccount } from "@/test/support/server/accounts";
import type { TestServer } from "@/test/support/server/testServer";
import { OWNER_LEAD_MS, registerSharedJournalHooks } from "@/test/support/sync/sharedJournalFixture";
import { bagFormSchema, buildBagEditValues } from "@/app/core/bags/bagForm";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { saveBag } from "@/app/core/bags/usecases/saveBag";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { listEditorIds } from "@/contract/conflicts";
import { dismissAllConflicts, listConflicts, restoreFirstConflict } from "@/test/support/app/reviewActions";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { saveShot } from "@/app/core/shots/usecases/saveShot";
import { purgeTombstones } from "@/server/sync/purgeTombstones";
import { addBag, addShot, editRecord, findBag } from "@/test/support/app/journalActions";
import { editDraft, findShot, openDraft } from "@/test/support/app/shotFormActions";
import { setPhoto, syncInOrder } from "@/test/support/app/syncActions";
import { pullRecord } from "@/test/support/server/syncClient";
import { drawJpeg } from "@/test/support/sync/drawJpeg";
import { readImageWidth } from "@/test/support/upgrade/readJournal";

let server: TestServer;
let owner: TestAccount;
let member: TestAccount;
let ownerPhone: TestApp;
let memberPhone: TestApp;
let bagId: string;
let shotId: string;

const { syncOwnerFirst, syncMemberFirst, syncOrders } = registerSharedJournalHooks((fixture) => {
	({ server, owner, member, ownerPhone, memberPhone, bagId, shotId } = fixture);
});

/** The widths tell the photos apart. */
const MEMBER_WIDTH = 16;
const OWNER_WIDTH = 24;

async function readServerPhotoWidth() {
	const { statusCode, rawPayload } = await owner.request("GET", `/photos/${shotId}`);
	return statusCode === 200 ? readImageWidth(rawPayload) : null;
}

function listConflictFiles() {
	return server.database
		.selectFrom("conflict_files")
		.select("path")
		.where("team_id", "=", owner.teamId)
		.execute();
}

const addMemberPhoto = async () => setPhoto(memberPhone, shotId, await drawJpeg(MEMBER_WIDTH));
const addOwnerPhoto = async () => setPhoto(ownerPhone, shotId, await drawJpeg(OWNER_WIDTH));
const deleteShot = (phone = ownerPhone) => phone.store.dispatch(deleteRecord({ table: "shots", id: shotId }));

describe.each([
	{ change: "photo", makeChange: addOwnerPhoto, expectedWidth: OWNER_WIDTH },
	{ change: "removal", makeChange: () => setPhoto(ownerPhone, shotId, null), expectedWidth: null },
	{ change: "delete", makeChange: () => deleteShot(), expectedWidth: null },
])("after the owner's $change", ({ makeChange, expectedWidth }) => {
	describe.each(syncOrders)("a member's concurrent photo that syncs $order", ({ syncPhones }) => {
		beforeEach(async () => {
			await addMemberPhoto();
			ownerPhone.device.clock.timeMs += OWNER_LEAD_MS;
			await makeChange();
			await syncPhones();
		});

		it("loses", async () => {
			expect(await readServerPhotoWidth()).toBe(expectedWidth);
		});

		it("waits in Review as the member's", async () => {
			const conflicts = await listConflicts(memberPhone);
			expect(conflicts.map(({ record, loser }) => listEditorIds(record, loser))).toEqual([[member.userId]]);
		});

		it("can be restored on the other phone", async () => {
			await restoreFirstConflict(ownerPhone);
			await syncOwnerFirst();
			expect(await readServerPhotoWidth()).toBe(MEMBER_WIDTH);
		});
	});

	it("a photo that the owner had pulled is no conflict", async () => {
		await addMemberPhoto();
		await syncMemberFirst();
		await makeChange();
		await syncOwnerFirst();
		expect(await listConflicts(memberPhone)).toEqual([]);
	});
});

describe("a losing photo", () => {
	beforeEach(async () => {
		await addMemberPhoto();
		ownerPhone.device.clock.timeMs += OWNER_LEAD_MS;
		await addOwnerPhoto();
		await syncMemberFirst();
	});

	it("is swapped with the winner on Restore", async () => {
		const winnerPath = (await pullRecord(owner, { id: shotId })).fields.photo_path;
		await restoreFirstConflict(ownerPhone);
		await syncOwnerFirst();
		expect(await listConflicts(memberPhone)).toMatchObject([{ loser: { attachment: { path: winnerPath } } }]);
	});

	it("is not restored over a photo that has not synced", async () => {
		await setPhoto(memberPhone, shotId, await drawJpeg(8));
		await expect(restoreFirstConflict(memberPhone)).rejects.toThrow("hasn’t synced yet");
	});

	it("keeps its file when someone else dismisses it", async () => {
		await dismissAllConflicts(ownerPhone);
		await syncOwnerFirst();
		expect(await listConflictFiles()).toHaveLength(1);
	});

	it("is erased when its editor dismisses it", async () => {
		await dismissAllConflicts(memberPhone);
		await syncMemberFirst();
		expect(await listConflictFiles()).toEqual([]);
	});

	it("is not served to another team", async () => {
		const query = new URLSearchParams((await listConflictFiles())[0]);
		const nonMember = await createTestAccount(server);
		expect((await nonMember.request("GET", `/photos/${shotId}?${query}`)).statusCode).toBe(404);
	});

	it("is not listed for a client that did not ask for all conflicts", async () => {
		expect((await pullRecord(member, { id: shotId })).conflicts).toBeUndefined();
	});
});

describe("a form that removes the photo", () => {
	const saveRemoval = async (draft: ShotDraft) => {
		await ownerPhone.store.dispatch(saveShot(editDraft(draft, { isSavedPhotoRemoved: true })));
		await syncOwnerFirst();
	};

	beforeEach(async () => {
		await addOwnerPhoto();
		await syncOwnerFirst();
	});

	it("raises no conflict for the one that it loaded", async () => {
		await saveRemoval(await openDraft(ownerPhone, { shotId }));
		expect(await listConflicts(memberPhone)).toEqual([]);
	});

	it("keeps one that arrived while it was open", async () => {
		const draft = await openDraft(ownerPhone, { shotId });
		await addMemberPhoto();
		await syncMemberFirst();
		await saveRemoval(draft);
		expect(await listConflicts(memberPhone)).toHaveLength(1);
	});
});

describe("a bag form that removes the photo", () => {
	async function addMemberBagPhoto() {
		await member.request("PUT", `/bags/${bagId}/photo`, await drawJpeg(MEMBER_WIDTH));
		await syncInOrder(ownerPhone);
	}

	async function saveRemoval(loadedBag: Bag) {
		const output = bagFormSchema.parse({ ...buildBagEditValues(loadedBag), isSavedPhotoRemoved: true });
		ownerPhone.device.clock.timeMs += OWNER_LEAD_MS;
		await ownerPhone.store.dispatch(saveBag(bagId, loadedBag, output));
		await syncOwnerFirst();
	}

	it("raises no conflict for the one that it loaded", async () => {
		await addMemberBagPhoto();
		await saveRemoval((await findBag(ownerPhone, bagId))!);
		expect(await listConflicts(memberPhone)).toEqual([]);
	});

	it("keeps one that arrived while it was open", async () => {
		const loadedBag = (await findBag(ownerPhone, bagId))!;
		await addMemberBagPhoto();
		await saveRemoval(loadedBag);
		expect(await listConflicts(memberPhone)).toMatchObject([{ loser: { attachment: { slot: "photo" } } }]);
	});
});

it("raises no conflict for an unsent photo whose own phone deletes the shot", async () => {
	await addMemberPhoto();
	await deleteShot(memberPhone);
	await syncMemberFirst();
	expect(await listConflicts(memberPhone)).toEqual([]);
});

it("keeps an unsent photo whose shot is deleted again from Review", async () => {
	await deleteShot(memberPhone);
	ownerPhone.device.clock.timeMs += OWNER_LEAD_MS;
	await editRecord(ownerPhone, "shots", shotId, { rating: 5 });
	await syncMemberFirst();
	await addMemberPhoto();

	await restoreFirstConflict(memberPhone);
	await syncMemberFirst();

	expect(await listConflictFiles()).toHaveLength(1);
});

it("restores a photo from a phone that was away until its shot was purged", async () => {
	await addMemberPhoto();
	await deleteShot();
	await syncInOrder(ownerPhone);
	server.clock.advanceTime({ days: 31 });
	await purgeTombstones(server.dependencies);
	await syncInOrder(memberPhone);

	await restoreFirstConflict(memberPhone);
	await syncMemberFirst();

	expect(await findShot(ownerPhone, shotId)).toMatchObject({ dose_g: 18, photo: { syncStatus: "synced" } });
});

describe.each(syncOrders)(
	"a bag that is deleted unseen with its photo, and used by a shot that syncs $order",
	({ syncPhones }) => {
		beforeEach(async () => {
			const otherBagId = await addBag(ownerPhone);
			await syncOwnerFirst();
			await member.request("PUT", `/bags/${otherBagId}/photo`, await drawJpeg(MEMBER_WIDTH));
			await addShot(memberPhone, otherBagId);
			await ownerPhone.store.dispatch(deleteRecord({ table: "bags", id: otherBagId }));
			await syncPhones();
		});

		it("comes back without a conflict", async () => {
			expect(await listConflicts(memberPhone)).toEqual([]);
		});

		it("leaves no second copy of the photo", async () => {
			expect(await listConflictFiles()).toEqual([]);
		});
	},
);
