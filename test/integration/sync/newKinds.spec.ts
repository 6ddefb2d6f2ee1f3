import { randomUUID } from "node:crypto";

import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { DEFAULT_SYNC_TABLES } from "@/contract/api/sync";
import { TABLE_NAMES } from "@/contract/records";
import { addBag, listShots } from "@/test/support/app/journalActions";
import { explainQuery } from "@/test/support/app/queryPlans";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { syncInOrder } from "@/test/support/app/syncActions";
import type { TestAccount } from "@/test/support/server/accounts";
import {
	buildBag,
	buildEdit,
	buildShot,
	pullPage,
	pullRecord,
	pushRecords,
} from "@/test/support/server/syncClient";
import type { TestServer } from "@/test/support/server/testServer";
import { registerServerHooks } from "@/test/support/sync/serverFixture";
import { startSyncedPhone } from "@/test/support/sync/startSyncedPhone";
import { addJar, addLabel, addShotFromJar, JARS, LABELS } from "@/test/support/sync/testKindActions";
import {
	countRecords,
	importFiles,
	previewFiles,
	shareBackup,
} from "@/test/support/transfer/transferActions";

jest.mock("@/contract/recordKinds", () => jest.requireActual("@/test/support/sync/testKinds"));
jest.mock("@/server/db/migrations", () => jest.requireActual("@/test/support/sync/testKindMigrations"));

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

let phone: TestApp;
let bagId: string;
let jarId: string;

beforeEach(async () => {
	phone = await startSyncedPhone(server, owner);
	bagId = await addBag(phone);
	jarId = await addJar(phone, bagId);
	await syncInOrder(phone);
});

it("orders the tables by their references, not by their declaration", () => {
	const tables = TABLE_NAMES.filter((table) => ["bags", JARS, LABELS].includes(table));
	expect(tables).toEqual(["bags", JARS, LABELS]);
});

it("reads a new kind through indexes, with no device migration", async () => {
	const plan = await explainQuery(phone, () => countRecords(phone));
	expect(plan).toContain("INDEX labels_by_time");
	expect(plan).not.toMatch(/SCAN (child|records)/);
});

describe("a client that names no tables", () => {
	it("pulls no new kind, and reaches the checkpoint in one page", async () => {
		const page = await pullPage(owner);
		expect(page).toMatchObject({ rows: [{ id: bagId }], has_more: false, cursor: page.checkpoint });
	});

	it("keeps a link that its edit leaves out", async () => {
		const shot = buildShot({ id: bagId });
		await pushRecords(owner, [{ ...shot, fields: { ...shot.fields, jar_id: jarId } }]);
		await pushRecords(owner, [buildEdit(shot, 1, { dose_g: 19 })]);
		expect((await pullRecord(owner, shot)).fields).toMatchObject({ dose_g: 19, jar_id: jarId });
	});

	it("can send a link to a record that a restored server lacks", async () => {
		const shot = buildShot({ id: bagId });
		const response = await pushRecords(owner, [
			{ ...shot, fields: { ...shot.fields, jar_id: randomUUID() } },
		]);
		expect(response).toMatchObject({ accepted: [{ id: shot.id }], rejected: [] });
	});
});

it.each([
	["jars,unknown", ["jars"]],
	["unknown", []],
])("answers a pull of the tables %j with those that the server has", async (tables, expectedTables) => {
	const { rows } = await pullPage(owner, { tables });
	expect(rows.map(({ table }) => table)).toEqual(expectedTables);
});

describe("an app whose update added kinds", () => {
	beforeEach(() =>
		phone.gateways.syncStore.runTransaction(phone.scope, async (transaction) => {
			await transaction.eraseRecords([{ table: JARS, id: jarId }]);
			await transaction.writeSyncState({
				...(await transaction.readSyncState()),
				pulledTables: DEFAULT_SYNC_TABLES,
			});
		}),
	);

	it("fetches their records from before its cursor, and the other changes after it", async () => {
		await pushRecords(owner, [buildBag()]);
		await syncInOrder(phone);
		expect(await countRecords(phone)).toMatchObject({ jars: 1, bags: 2 });
	});

	it("downloads only those records, and only once", async () => {
		const pullSpy = jest.spyOn(phone.gateways.sync, "pullRecords");
		await syncInOrder(phone, phone);
		const pages = await Promise.all(pullSpy.mock.results.map(({ value }) => value));
		expect(pages.flatMap(({ rows }) => rows)).toMatchObject([{ id: jarId }]);
	});
});

describe("a backup", () => {
	it("restores a new kind and the links to it", async () => {
		await addLabel(phone, jarId);
		await addShotFromJar(phone, bagId, jarId);
		const otherApp = await startTestApp();
		await importFiles(otherApp, await shareBackup(phone));
		expect(await countRecords(otherApp)).toMatchObject({ bags: 1, jars: 1, labels: 1 });
		expect(await listShots(otherApp)).toMatchObject([{ jar_id: jarId }]);
	});

	it("reports a record whose ancestor the user deleted", async () => {
		const otherApp = await startTestApp();
		await importFiles(otherApp, await shareBackup(phone));
		await otherApp.store.dispatch(deleteRecord({ table: "bags", id: bagId }));
		const labelId = await addLabel(phone, jarId);
		const { rejections } = await previewFiles(otherApp, await shareBackup(phone));
		expect(rejections).toEqual([`label ${labelId}: Its jar was deleted from your journal`]);
	});
});
