import { DEFAULT_CONFLICT_COUNT, type PushRecord } from "@/contract/api/sync";
import { SYNC_LIMITS } from "@/contract/limits";
import { addBag, editRecord, findBag } from "@/test/support/app/journalActions";
import { dismissAllConflicts, listConflicts, readReview } from "@/test/support/app/reviewActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import { findStoredRecord, syncInOrder } from "@/test/support/app/syncActions";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import type { TestAccount } from "@/test/support/server/accounts";
import {
	buildBag,
	buildEdit,
	pullRecord,
	pushRecords,
	pushSequentially,
} from "@/test/support/server/syncClient";
import type { TestServer } from "@/test/support/server/testServer";
import { registerServerHooks } from "@/test/support/sync/serverFixture";
import { startSyncedPhone } from "@/test/support/sync/startSyncedPhone";

jest.mock(
	"@/contract/limits",
	() => jest.requireActual("@/test/support/sync/largeNoteLimits").LARGE_NOTE_LIMITS,
);

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

function buildConcurrentEdits(bag: PushRecord, editCount: number) {
	return Array.from({ length: editCount }, (_, index) =>
		buildEdit(bag, index + 1, { origin: `Origin ${index}` }),
	);
}

async function overwriteBag(phone: TestApp, bagId: string, changes: Partial<StoredRecord>) {
	const record = { ...(await findStoredRecord(phone, "bags", bagId))!, ...changes };
	await phone.gateways.journal.runTransaction(phone.scope, (transaction) => transaction.putRecords([record]));
}

describe("twelve conflicts on a record", () => {
	const bag = buildBag();
	beforeEach(() => pushSequentially(owner, bag, ...buildConcurrentEdits(bag, 13)));

	it("are all in Review", async () => {
		expect(await listConflicts(await startSyncedPhone(server, owner))).toHaveLength(12);
	});

	it("reach a client that does not ask for all ten at a time", async () => {
		const record = await pullRecord(owner, bag);
		const resolved_edit_ids = record.conflicts?.map(({ edit_id }) => edit_id);
		expect(resolved_edit_ids).toHaveLength(DEFAULT_CONFLICT_COUNT);

		const { accepted } = await pushRecords(owner, [{ ...record, conflicts: undefined, resolved_edit_ids }]);

		expect(accepted[0]?.winner?.conflicts?.map(({ fields }) => fields.origin)).toEqual([
			"Origin 0",
			"Origin 1",
		]);
	});
});

describe("a bag of 645 kB, with six conflicts of its size", () => {
	const bag = buildBag({
		notes: "甘".repeat(215_000),
	});
	const edits = buildConcurrentEdits(bag, 7);
	let phone: TestApp;
	beforeEach(async () => {
		await pushSequentially(owner, bag, ...edits);
		phone = await startSyncedPhone(server, owner);
	});

	it("shows each of them in turn", async () => {
		const shownOrigins = [];
		while (phone.store.getState().sync.conflictCount > 0) {
			shownOrigins.push(...(await listConflicts(phone)).map(({ loser }) => loser.fields.origin));
			await dismissAllConflicts(phone);
			await syncInOrder(phone);
		}
		expect(shownOrigins.sort()).toEqual(edits.slice(0, 6).map(({ fields }) => fields.origin));
	});

	it("syncs an edit from a phone that has stored them all", async () => {
		const conflicts = edits.slice(0, 6).map((edit) => ({ ...edit, edit_id: edit.edit_id! }));
		await overwriteBag(phone, bag.id, { conflicts });
		await editRecord(phone, "bags", bag.id, { process: "Washed twice" });
		await syncInOrder(phone);
		expect((await pullRecord(owner, bag)).fields.process).toBe("Washed twice");
	});

	it("refuses a seventh instead of dropping one", async () => {
		const { rejected } = await pushRecords(owner, [buildEdit(bag, 10, { origin: "Peru" })]);
		expect(rejected).toMatchObject([{ reason: expect.stringContaining("too many conflicting changes") }]);
	});
});

describe("a record that is too large for a push", () => {
	const remoteBag = buildBag();
	let phone: TestApp;
	let largeBagId: string;
	let smallBagId: string;
	beforeEach(async () => {
		phone = await startSyncedPhone(server, owner);
		largeBagId = await addBag(phone);
		const fields = { ...remoteBag.fields, padding: "x".repeat(SYNC_LIMITS.pushBodyBytes) };
		await overwriteBag(phone, largeBagId, { fields });
		smallBagId = await addBag(phone);
		await pushRecords(owner, [remoteBag]);
		await syncInOrder(phone);
	});

	it("goes to Review", async () => {
		expect((await readReview(phone)).rejections).toMatchObject([
			{ record: { id: largeBagId, rejectionReason: "It’s too large for the server" } },
		]);
	});

	it("blocks no other record", async () => {
		expect((await findBag(phone, smallBagId))?.syncStatus).toBe("synced");
	});

	it("does not block the pull", async () => {
		expect(await findBag(phone, remoteBag.id)).not.toBeNull();
	});
});
