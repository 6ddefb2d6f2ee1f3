import { randomUUID } from "node:crypto";

import { deleteCoffeeUse } from "@/app/core/stock/usecases/deleteCoffeeUse";
import type { ServerRecord } from "@/contract/api/sync";
import { changeBagWeight, computeRemainingGrams } from "@/contract/bagStock";
import { editRecord, findBag } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { findStoredRecord, syncInOrder } from "@/test/support/app/syncActions";
import { signIn, type TestAccount, toTestAccount } from "@/test/support/server/accounts";
import { createInjectFetch } from "@/test/support/server/injectFetch";
import type { TestServer } from "@/test/support/server/testServer";
import { importFiles } from "@/test/support/transfer/transferActions";
import {
	loadReleaseDevice,
	readFixture,
	startUpgradedServer,
	UPGRADE_TIME_MS,
} from "@/test/support/upgrade/releaseFixtures";

// In the fixtures this bag weighs 250 g, and has one shot of 18 g and left-out brews of 15 g and 17 g.
const BAG_ID = "1ff53b63-5aa4-5dda-9696-1fb28bcc66f8";
const EDIT_TIMESTAMP = new Date(UPGRADE_TIME_MS - 1000).toISOString();

let server: TestServer;
let releaseDevice: Awaited<ReturnType<typeof loadReleaseDevice>>;
/** Syncs as release 1.0 does: it names no tables. */
let member: TestAccount;

beforeEach(async () => {
	server = await startUpgradedServer();
	releaseDevice = await loadReleaseDevice();
	member = toTestAccount(server, (await signIn(server, "member@example.com")).json());
});
afterEach(async () => {
	await server.stop();
	releaseDevice.deleteDevice();
});

async function startSyncedApp(options: Parameters<typeof startTestApp>[0]) {
	const app = await startTestApp({ ...options, apiUrl: server.url, fetch: createInjectFetch(server.app) });
	await syncInOrder(app);
	return app;
}

const startUpgradedPhone = () => startSyncedApp(releaseDevice);
const startNewPhone = () => startSyncedApp({ session: member.session });

function updateBagBeforeUpgrade(assignments: string) {
	const [database] = releaseDevice.sqliteDriver.files.values();
	database!.exec(`UPDATE records SET sync_status = 'pending', ${assignments} WHERE id = '${BAG_ID}'`);
}

async function listUses({ gateways, scope }: TestApp, bagId = BAG_ID) {
	const { items } = await gateways.stock.listCoffeeUses(scope, bagId, { cursor: null, limit: 10 });
	return items.sort((left, right) => left.amount_g - right.amount_g);
}

async function readStock(app: TestApp, bagId = BAG_ID) {
	const amounts = (await listUses(app, bagId)).map((use) => use.amount_g);
	return { grams: (await findBag(app, bagId))?.remainingGrams, amounts };
}

async function pullAsRelease(): Promise<ServerRecord> {
	const rows: ServerRecord[] = (await member.request("GET", "/sync/pull")).json().rows;
	return rows.find(({ id }) => id === BAG_ID)!;
}

async function pushAsRelease(changes: object, id = BAG_ID) {
	const bag = await pullAsRelease();
	const record = {
		...bag,
		id,
		fields: { deducted_shot_ids: null, ...bag.fields, ...changes },
		updated_at: EDIT_TIMESTAMP,
	};
	return (await member.request("POST", "/sync/push", [record])).json();
}

function importLeftOutBrew(app: TestApp) {
	return importFiles(app, readFixture("Beanconqueror.json"), { fallbacks: { grind: "12" } });
}

describe("the left-out brews become uses, with the same 200 g left,", () => {
	const EXPECTED_STOCK = { grams: 200, amounts: [15, 17] };

	it("on an upgraded phone that is offline", async () => {
		expect(await readStock(await startTestApp(releaseDevice))).toEqual(EXPECTED_STOCK);
	});

	it("on an upgraded phone that has synced", async () => {
		expect(await readStock(await startUpgradedPhone())).toEqual(EXPECTED_STOCK);
	});

	it("on a new phone, before any other has upgraded", async () => {
		expect(await readStock(await startNewPhone())).toEqual(EXPECTED_STOCK);
	});

	it("from a version 1 backup", async () => {
		const app = await startTestApp();
		await importFiles(app, readFixture("backup.zip"));
		expect(await readStock(app)).toEqual(EXPECTED_STOCK);
	});

	it("for a bag that the upgraded phone had not sent yet", async () => {
		await server.database.deleteFrom("coffee_uses").execute();
		updateBagBeforeUpgrade("base_updated_at = NULL");
		await startUpgradedPhone();
		expect(await readStock(await startNewPhone())).toEqual(EXPECTED_STOCK);
	});

	it("after release 1.0 edits the bag", async () => {
		const app = await startUpgradedPhone();
		await pushAsRelease({ notes: "Edited" });
		await syncInOrder(app);
		expect(await readStock(app)).toEqual(EXPECTED_STOCK);
	});
});

describe("an upgraded phone", () => {
	it("stores no lists", async () => {
		const bag = await findStoredRecord(await startUpgradedPhone(), "bags", BAG_ID);
		expect(JSON.stringify(bag)).not.toContain("deducted");
	});

	it("sends a pending Remaining of 150 g as 150 g", async () => {
		updateBagBeforeUpgrade(
			`updated_at = '${EDIT_TIMESTAMP}', fields = json_set(fields, '$.adjustment_g', -82)`,
		);
		await startUpgradedPhone();
		expect((await readStock(await startNewPhone())).grams).toBe(150);
	});

	it("replaces a use with its brew once that is imported as a shot", async () => {
		const app = await startUpgradedPhone();
		await importLeftOutBrew(app);
		expect(await readStock(app)).toEqual({ grams: 200, amounts: [15] });
	});

	it("does not bring back a use that was deleted before its upgrade", async () => {
		const newPhone = await startNewPhone();
		const [use] = await listUses(newPhone);
		await newPhone.store.dispatch(deleteCoffeeUse(use!));
		await syncInOrder(newPhone);
		await pushAsRelease({ notes: "Edited" });
		expect(await readStock(await startUpgradedPhone())).toEqual({ grams: 215, amounts: [17] });
	});
});

describe("release 1.0", () => {
	it("keeps its lists and adjustment when an upgraded phone edits the bag", async () => {
		const app = await startUpgradedPhone();
		await editRecord(app, "bags", BAG_ID, { notes: "Edited" });
		await syncInOrder(app);
		expect((await pullAsRelease()).fields).toMatchObject({
			notes: "Edited",
			adjustment_g: -32,
			deducted_doses_g: [15, 17],
		});
	});

	it("gets the lists with the winner of a repeated push", async () => {
		await pushAsRelease({ notes: "Edited" });
		const { accepted } = await pushAsRelease({ notes: "Edited" });
		expect(accepted).toMatchObject([{ winner: { fields: { deducted_doses_g: [15, 17] } } }]);
	});

	it("can import a bag, whose brews become uses", async () => {
		const bagId = randomUUID();
		const { accepted } = await pushAsRelease({ deducted_shot_ids: [randomUUID(), randomUUID()] }, bagId);
		expect(accepted).toEqual([{ id: bagId, table: "bags" }]);
		expect(await readStock(await startNewPhone(), bagId)).toEqual({ grams: 218, amounts: [15, 17] });
	});

	it("can set a Remaining that a later change of weight leaves alone", async () => {
		const bagId = randomUUID();
		await pushAsRelease({ adjustment_g: -100, deducted_shot_ids: null, deducted_doses_g: null }, bagId);
		const bag = await findBag(await startNewPhone(), bagId);
		expect(computeRemainingGrams(changeBagWeight(bag!, 1000), 0)).toBe(150);
	});

	it("can edit an imported bag, whose Remaining still follows its weight", async () => {
		await pushAsRelease({ notes: "Edited" });
		const bag = await findBag(await startNewPhone(), BAG_ID);
		expect(computeRemainingGrams(changeBagWeight(bag!, 1000), 18)).toBe(950);
	});

	it("can set Remaining to 150 g", async () => {
		await pushAsRelease({ adjustment_g: -82 });
		expect((await readStock(await startUpgradedPhone())).grams).toBe(150);
	});
});
