import type { TestApp } from "@/test/support/app/startTestApp";
import { type TestAccount } from "@/test/support/server/accounts";
import { backUpTeams } from "@/test/support/server/teamBackup";
import type { TestServer } from "@/test/support/server/testServer";
import { OWNER_LEAD_MS, registerSharedJournalHooks } from "@/test/support/sync/sharedJournalFixture";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { listEditorIds } from "@/contract/conflicts";
import { dismissAllConflicts, listConflicts, restoreFirstConflict } from "@/test/support/app/reviewActions";
import { listDifferences } from "@/app/adapters/primary/react/features/sync/conflictTexts";
import type { BagFields } from "@/contract/bag";
import { SYNC_LIMITS } from "@/contract/limits";
import type { ShotFields } from "@/contract/shot";
import { editRecord, findBag } from "@/test/support/app/journalActions";
import { findShot } from "@/test/support/app/shotFormActions";
import { syncInOrder } from "@/test/support/app/syncActions";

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

async function editConcurrently(memberChanges: Partial<ShotFields>, ownerChanges: Partial<ShotFields>) {
	await editRecord(memberPhone, "shots", shotId, memberChanges);
	ownerPhone.device.clock.timeMs += OWNER_LEAD_MS;
	await editRecord(ownerPhone, "shots", shotId, ownerChanges);
}

async function countConflicts() {
	return {
		owner: (await listConflicts(ownerPhone)).length,
		member: (await listConflicts(memberPhone)).length,
	};
}

describe.each(syncOrders)("a member's note that syncs $order and loses to a rating", ({ syncPhones }) => {
	beforeEach(async () => {
		await editConcurrently({ notes: "Jammy" }, { rating: 5 });
		await syncPhones();
	});

	it("is not merged by itself", async () => {
		expect(await findShot(memberPhone, shotId)).toMatchObject({ notes: null, rating: 5 });
	});

	it("names the member as its editor", async () => {
		const { record, loser } = (await listConflicts(ownerPhone))[0]!;
		expect(listEditorIds(record, loser)).toEqual([member.userId]);
	});

	it("is restored beside the rating", async () => {
		await restoreFirstConflict(memberPhone);
		await syncMemberFirst();
		expect(await findShot(ownerPhone, shotId)).toMatchObject({ notes: "Jammy", rating: 5 });
	});

	it("leaves nothing to review once the owner restores it", async () => {
		await restoreFirstConflict(ownerPhone);
		await syncOwnerFirst();
		expect(await countConflicts()).toEqual({ owner: 0, member: 0 });
	});

	it("stays for the member when the owner dismisses it", async () => {
		await dismissAllConflicts(ownerPhone);
		await syncOwnerFirst();
		expect(await countConflicts()).toEqual({ owner: 0, member: 1 });
	});

	it("goes for everyone when the member dismisses it", async () => {
		await dismissAllConflicts(memberPhone);
		await syncMemberFirst();
		expect(await countConflicts()).toEqual({ owner: 0, member: 0 });
	});
});

describe("a note that Restore replaces", () => {
	beforeEach(async () => {
		await editConcurrently({ notes: "Jammy" }, { notes: "Sour" });
		await syncMemberFirst();
		await restoreFirstConflict(memberPhone);
	});

	it("comes back on Undo, before any sync", async () => {
		await restoreFirstConflict(memberPhone);
		expect((await findShot(memberPhone, shotId))?.notes).toBe("Sour");
	});

	it("names the restorer on its editor's phone", async () => {
		await syncMemberFirst();
		expect(await listConflicts(ownerPhone)).toMatchObject([
			{ loser: { replacement: { user_id: member.userId } } },
		]);
	});

	it("can be brought back by its editor after the restorer dismisses it", async () => {
		await dismissAllConflicts(memberPhone);
		await syncMemberFirst();
		await restoreFirstConflict(ownerPhone);
		expect((await findShot(ownerPhone, shotId))?.notes).toBe("Sour");
	});
});

describe("a member's conflict that the owner dismissed before a server restore", () => {
	beforeEach(async () => {
		const restoreBackup = await backUpTeams(server.database, owner.teamId);
		await editConcurrently({ notes: "Jammy" }, { rating: 5 });
		await syncMemberFirst();
		await dismissAllConflicts(ownerPhone);
		await syncOwnerFirst();
		await restoreBackup();
	});

	it.each(syncOrders)("stays when the member syncs $order", async ({ syncPhones }) => {
		await syncPhones();
		expect((await countConflicts()).member).toBe(1);
	});

	it("stays when the member has an unsent edit of the shot", async () => {
		await editRecord(memberPhone, "shots", shotId, { grind: "9" });
		await syncOwnerFirst();
		expect((await countConflicts()).member).toBe(1);
	});

	it("goes for good when the member dismisses it", async () => {
		await syncOwnerFirst();
		await dismissAllConflicts(memberPhone);
		await editRecord(ownerPhone, "shots", shotId, { grind: "9" });
		await syncMemberFirst();
		expect(await countConflicts()).toEqual({ owner: 0, member: 0 });
	});
});

it("undoes Delete again, with the later edit", async () => {
	await memberPhone.store.dispatch(deleteRecord({ table: "shots", id: shotId }));
	ownerPhone.device.clock.timeMs += OWNER_LEAD_MS;
	await editRecord(ownerPhone, "shots", shotId, { rating: 5 });
	await syncMemberFirst();
	await restoreFirstConflict(memberPhone);
	await syncMemberFirst();
	expect(await findShot(ownerPhone, shotId)).toBeNull();

	await restoreFirstConflict(ownerPhone);

	expect((await findShot(ownerPhone, shotId))?.rating).toBe(5);
});

it("restores the first of more offline edits than a version lists", async () => {
	await editRecord(memberPhone, "shots", shotId, { notes: "Jammy" });
	for (let index = 0; index < SYNC_LIMITS.priorEditCount; index++) {
		await editRecord(memberPhone, "shots", shotId, { grind: String(index) });
	}
	await editConcurrently({ grind: "9" }, { rating: 5 });
	await syncOwnerFirst();
	await restoreFirstConflict(memberPhone);
	expect(await findShot(memberPhone, shotId)).toMatchObject({ notes: "Jammy", grind: "9", rating: 5 });
});

describe("a bag's losing correction from 232 g to 154 g", () => {
	async function editBagConcurrently(ownerChanges: { origin: string } | { weight_g: number }) {
		await editRecord(memberPhone, "bags", bagId, { adjustment_g: -78 });
		ownerPhone.device.clock.timeMs += OWNER_LEAD_MS;
		await editRecord(ownerPhone, "bags", bagId, ownerChanges);
		await syncOwnerFirst();
	}

	it("is shown as grams remaining", async () => {
		await editBagConcurrently({ origin: "Peru" });
		const context = { names: {}, today: "2026-03-11", temperatureUnit: "°C" } as const;
		expect(listDifferences((await listConflicts(memberPhone))[0]!, context)).toEqual([
			{ label: "Remaining", kept: "232 g", other: "154 g" },
		]);
	});

	it("restores 154 g over a changed weight", async () => {
		await editBagConcurrently({ weight_g: 1000 });
		await restoreFirstConflict(memberPhone);
		expect((await findBag(memberPhone, bagId))?.remainingGrams).toBe(154);
	});
});

describe("a bag's restored", () => {
	async function restoreMemberEdit(memberChanges: Partial<BagFields>, ownerChanges: Partial<BagFields>) {
		await editRecord(memberPhone, "bags", bagId, memberChanges);
		ownerPhone.device.clock.timeMs += OWNER_LEAD_MS;
		await editRecord(ownerPhone, "bags", bagId, ownerChanges);
		await syncOwnerFirst();
		await restoreFirstConflict(memberPhone);
	}

	it("freeze does not take the other phone's thaw date", async () => {
		await restoreMemberEdit(
			{ freeze_date: "2026-03-05" },
			{ freeze_date: "2026-03-02", thaw_date: "2026-03-03" },
		);
		expect(await findBag(memberPhone, bagId)).toMatchObject({ freeze_date: "2026-03-05", thaw_date: null });
	});

	it("second freeze comes with its earlier period", async () => {
		const changes = {
			freeze_date: "2026-03-05",
			past_freezes: [{ freeze_date: "2026-02-01", thaw_date: "2026-03-01" }],
		};
		await restoreMemberEdit(changes, { freeze_date: "2026-03-02" });
		await syncInOrder(memberPhone, ownerPhone);
		expect(await findBag(ownerPhone, bagId)).toMatchObject(changes);
	});

	it("reopening does not take the other phone's completion date", async () => {
		await editRecord(ownerPhone, "bags", bagId, { status: "completed" });
		await syncOwnerFirst();
		await restoreMemberEdit({ status: "open" }, { completed_at: "2026-03-03T08:00:00.000Z" });
		expect(await findBag(memberPhone, bagId)).toMatchObject({ status: "open", completed_at: null });
	});
});
