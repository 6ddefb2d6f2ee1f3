import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { countPortionsLeft } from "@/contract/portionStock";
import { addBag, addCoffeeUse, addPortionBatch, addShot, findBag } from "@/test/support/app/journalActions";
import type { TestApp } from "@/test/support/app/startTestApp";
import { syncInOrder } from "@/test/support/app/syncActions";
import { createTestMember, type TestAccount } from "@/test/support/server/accounts";
import type { TestServer } from "@/test/support/server/testServer";
import { registerServerHooks } from "@/test/support/sync/serverFixture";
import { startSyncedPhone } from "@/test/support/sync/startSyncedPhone";

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

let ownerPhone: TestApp;
let memberPhone: TestApp;
let bagId: string;
let portion_batch_id: string;

beforeEach(async () => {
	ownerPhone = await startSyncedPhone(server, owner);
	bagId = await addBag(ownerPhone, { weight_g: 250, roast_date: "2026-01-01" });
	portion_batch_id = await addPortionBatch(ownerPhone, bagId, {
		portion_count: 10,
		freeze_date: "2026-01-15",
	});
	await syncInOrder(ownerPhone);
	memberPhone = await startSyncedPhone(server, await createTestMember(server, owner));
});

async function expectSyncedStock(expected: { remainingGrams: number; portionCount: number }) {
	await syncInOrder(ownerPhone, memberPhone, ownerPhone);
	for (const phone of [ownerPhone, memberPhone]) {
		const { remainingGrams, portionBatches } = (await findBag(phone, bagId))!;
		expect({ remainingGrams, portionCount: countPortionsLeft(portionBatches) }).toEqual(expected);
		expect(phone.store.getState().sync).toMatchObject({ conflictCount: 0, rejectedCount: 0 });
	}
}

describe("two offline phones with a 250 g bag and 10 × 18 g frozen", () => {
	it("leave 8 portions when each pulls one", async () => {
		await addShot(ownerPhone, bagId, { portion_batch_id });
		await addShot(memberPhone, bagId, { portion_batch_id });
		await expectSyncedStock({ remainingGrams: 214, portionCount: 8 });
	});

	it("leave 198 g after a 16 g filter brew and a gift of two portions", async () => {
		await addCoffeeUse(ownerPhone, bagId, { amount_g: 16 });
		await addCoffeeUse(memberPhone, bagId, {
			purpose: "gift",
			amount_g: 36,
			portion_batch_id,
			portion_count: 2,
		});
		await expectSyncedStock({ remainingGrams: 198, portionCount: 8 });
	});

	it("have 13 portions when they freeze one and two more", async () => {
		await addPortionBatch(ownerPhone, bagId, { portion_count: 1 });
		await addPortionBatch(memberPhone, bagId, { portion_count: 2 });
		await expectSyncedStock({ remainingGrams: 250, portionCount: 13 });
	});

	it("take the next batch's portion when both pull the last of an older one", async () => {
		const olderBatchId = await addPortionBatch(ownerPhone, bagId, {
			portion_count: 1,
			freeze_date: "2026-01-10",
		});
		await syncInOrder(ownerPhone, memberPhone);
		await addShot(ownerPhone, bagId, { portion_batch_id: olderBatchId });
		await addShot(memberPhone, bagId, { portion_batch_id: olderBatchId });
		await expectSyncedStock({ remainingGrams: 214, portionCount: 9 });
	});

	it("keep a shot whose batch the other deletes", async () => {
		await ownerPhone.store.dispatch(deleteRecord({ table: "portion_batches", id: portion_batch_id }));
		await addShot(memberPhone, bagId, { portion_batch_id });
		await expectSyncedStock({ remainingGrams: 232, portionCount: 0 });
	});
});

it("shows a portion's age on the share page, without the frozen days", async () => {
	const shotId = await addShot(ownerPhone, bagId, { portion_batch_id });
	await syncInOrder(ownerPhone);
	const { token } = (await owner.request("POST", `/shots/${shotId}/share`)).json();
	expect((await server.request("GET", `/s/${token}`)).body).toContain("14 days off roast");
});
