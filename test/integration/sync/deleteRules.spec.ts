import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { discardRejectedRecord } from "@/app/core/sync/usecases/discardRejection";
import { restoreConflict } from "@/app/core/sync/usecases/resolveConflict";
import { SYNC_LIMITS } from "@/contract/limits";
import type { TableName } from "@/contract/records";
import { purgeTombstones } from "@/server/sync/purgeTombstones";
import { addBag, addShot, editRecord, listShots } from "@/test/support/app/journalActions";
import { rejectRecord } from "@/test/support/app/rejectRecord";
import type { TestApp } from "@/test/support/app/startTestApp";
import { findStoredRecord, syncInOrder } from "@/test/support/app/syncActions";
import { createTestMember, type TestAccount } from "@/test/support/server/accounts";
import { buildDelete, pullRecord, pushRecords } from "@/test/support/server/syncClient";
import { backUpTeams } from "@/test/support/server/teamBackup";
import type { TestServer } from "@/test/support/server/testServer";
import { registerServerHooks } from "@/test/support/sync/serverFixture";
import { startSyncedPhone } from "@/test/support/sync/startSyncedPhone";
import { addJar, addLabel, addShotFromJar, JARS, LABELS } from "@/test/support/sync/testKindActions";
import { countRecords } from "@/test/support/transfer/transferActions";

jest.mock("@/contract/recordKinds", () => jest.requireActual("@/test/support/sync/testKinds"));
jest.mock("@/server/db/migrations", () => jest.requireActual("@/test/support/sync/testKindMigrations"));

const DAY_MS = 24 * 60 * 60 * 1000;

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

let firstPhone: TestApp;
let secondPhone: TestApp;
let bagId: string;
let jarId: string;
let labelId: string;

beforeEach(async () => {
	firstPhone = await startSyncedPhone(server, owner);
	bagId = await addBag(firstPhone);
	jarId = await addJar(firstPhone, bagId);
	labelId = await addLabel(firstPhone, jarId);
	await syncInOrder(firstPhone);
	secondPhone = await startSyncedPhone(server, await createTestMember(server, owner));
});

function deleteOnPhone(phone: TestApp, table: TableName, id: string) {
	return phone.store.dispatch(deleteRecord({ table, id }));
}

async function purgeAllTombstones() {
	const now = () => new Date(Date.now() + (SYNC_LIMITS.tombstoneRetentionDays + 1) * DAY_MS);
	await purgeTombstones({ ...server.dependencies, clock: { now } });
}

async function expectCountsAfterSync(expectedCounts: Record<string, number>) {
	await syncInOrder(firstPhone, secondPhone, firstPhone);
	for (const phone of [firstPhone, secondPhone]) {
		expect(await countRecords(phone)).toMatchObject(expectedCounts);
		expect(phone.store.getState().sync).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
	}
}

describe("cascade", () => {
	it("hides a deleted record's descendants before any sync", async () => {
		await deleteOnPhone(firstPhone, "bags", bagId);
		expect(await countRecords(firstPhone)).toMatchObject({ bags: 0, jars: 0, labels: 0 });
	});

	it("refuses a new record under a deleted ancestor", async () => {
		await deleteOnPhone(firstPhone, "bags", bagId);
		await expect(addLabel(firstPhone, jarId)).rejects.toThrow("That bag is no longer in your journal.");
	});

	it("follows a delete by a client that cannot see the children", async () => {
		const timestamp = new Date(Date.now() + 1000).toISOString();
		const deletion = buildDelete(await pullRecord(owner, { id: bagId }), 0);
		await pushRecords(owner, [{ ...deletion, updated_at: timestamp, deleted_at: timestamp }]);
		await expectCountsAfterSync({ bags: 0, jars: 0, labels: 0 });
	});

	it("leaves a parent deleted when a child arrives after the delete", async () => {
		await deleteOnPhone(firstPhone, "bags", bagId);
		await addJar(secondPhone, bagId);
		await expectCountsAfterSync({ bags: 0, jars: 0 });
	});

	it("does not open a bag for a child that is not a shot", async () => {
		expect((await pullRecord(owner, { id: bagId })).fields.status).toBe("unopened");
	});

	it("syncs a child whose parent was created and deleted offline", async () => {
		const newBagId = await addBag(firstPhone);
		await addLabel(firstPhone, await addJar(firstPhone, newBagId));
		await deleteOnPhone(firstPhone, "bags", newBagId);
		await expectCountsAfterSync({ bags: 1, jars: 1, labels: 1 });
	});

	it("brings the descendants back when a shot crosses the delete", async () => {
		await deleteOnPhone(firstPhone, "bags", bagId);
		await addShot(secondPhone, bagId);
		await expectCountsAfterSync({ bags: 1, jars: 1, labels: 1 });
	});

	it("brings the descendants back when the parent is restored in Review", async () => {
		await editRecord(secondPhone, "bags", bagId, { origin: "Kenya" });
		firstPhone.device.clock.timeMs += 60_000;
		await deleteOnPhone(firstPhone, "bags", bagId);
		await expectCountsAfterSync({ bags: 0, jars: 0 });

		const { conflicts } = (await findStoredRecord(secondPhone, "bags", bagId))!;
		await secondPhone.store.dispatch(restoreConflict({ table: "bags", id: bagId }, conflicts![0]!.edit_id));
		await expectCountsAfterSync({ bags: 1, jars: 1, labels: 1 });
	});

	it("does not bring back a child that was deleted itself", async () => {
		await deleteOnPhone(firstPhone, LABELS, labelId);
		await deleteOnPhone(firstPhone, "bags", bagId);
		await addShot(secondPhone, bagId);
		await expectCountsAfterSync({ bags: 1, jars: 1, labels: 0 });
	});

	it("keeps the delete when a restored server lacks parent and child", async () => {
		const restoreBackup = await backUpTeams(server.database, owner.teamId);
		const newBagId = await addBag(firstPhone);
		await addJar(firstPhone, newBagId);
		await syncInOrder(firstPhone);
		await deleteOnPhone(firstPhone, "bags", newBagId);
		await syncInOrder(firstPhone);
		await restoreBackup();
		await expectCountsAfterSync({ bags: 1, jars: 1 });
	});

	it("purges the descendants with their parent", async () => {
		await deleteOnPhone(firstPhone, "bags", bagId);
		await syncInOrder(firstPhone);
		await purgeAllTombstones();
		const { rows } = (await owner.request("GET", "/sync/pull?tables=jars,labels")).json();
		const purgedRecord = expect.objectContaining({ fields: {}, deleted_at: expect.any(String) });
		expect(rows).toEqual([purgedRecord, purgedRecord]);
	});

	it("sends a purged parent again for a phone that went on using it", async () => {
		await deleteOnPhone(firstPhone, "bags", bagId);
		await syncInOrder(firstPhone);
		await purgeAllTombstones();
		await addJar(secondPhone, bagId);
		await expectCountsAfterSync({ bags: 1, jars: 1, labels: 0 });
	});

	it("discards the descendants of a discarded new record", async () => {
		const newBagId = await addBag(firstPhone);
		const newLabelId = await addLabel(firstPhone, await addJar(firstPhone, newBagId));
		await rejectRecord(firstPhone, { table: "bags", id: newBagId });
		await firstPhone.store.dispatch(discardRejectedRecord({ table: "bags", id: newBagId }));
		expect(await findStoredRecord(firstPhone, LABELS, newLabelId)).toBeUndefined();
	});
});

describe("unlink", () => {
	it("keeps the child of a deleted parent", async () => {
		await addShotFromJar(firstPhone, bagId, jarId);
		await deleteOnPhone(firstPhone, JARS, jarId);
		await expectCountsAfterSync({ shots: 1, jars: 0 });
	});

	it("leaves a parent deleted when a link arrives after the delete", async () => {
		await deleteOnPhone(firstPhone, JARS, jarId);
		await addShotFromJar(secondPhone, bagId, jarId);
		await expectCountsAfterSync({ shots: 1, jars: 0 });
	});

	it("keeps the link when the parent is restored", async () => {
		await addShotFromJar(firstPhone, bagId, jarId);
		await deleteOnPhone(firstPhone, JARS, jarId);
		await syncInOrder(firstPhone);
		await editRecord(firstPhone, JARS, jarId, {});
		await expectCountsAfterSync({ jars: 1 });
		expect(await listShots(secondPhone)).toMatchObject([{ jar_id: jarId }]);
	});

	it("clears the link when the parent is purged", async () => {
		await addShotFromJar(firstPhone, bagId, jarId);
		await deleteOnPhone(firstPhone, JARS, jarId);
		await syncInOrder(firstPhone);
		await purgeAllTombstones();
		await syncInOrder(firstPhone);
		expect(await listShots(firstPhone)).toMatchObject([{ jar_id: null }]);
	});

	it("clears a link that arrives after the purge", async () => {
		await deleteOnPhone(firstPhone, JARS, jarId);
		await syncInOrder(firstPhone);
		await purgeAllTombstones();
		await addShotFromJar(secondPhone, bagId, jarId);
		await expectCountsAfterSync({ jars: 0 });
		expect(await listShots(secondPhone)).toMatchObject([{ jar_id: null }]);
	});

	it("clears the link to a discarded new record", async () => {
		const newJarId = await addJar(firstPhone, bagId);
		await addShotFromJar(firstPhone, bagId, newJarId);
		await rejectRecord(firstPhone, { table: JARS, id: newJarId });
		await firstPhone.store.dispatch(discardRejectedRecord({ table: JARS, id: newJarId }));
		expect(await listShots(firstPhone)).toMatchObject([{ jar_id: null }]);
	});
});
