import { completeCareTask } from "@/app/core/care/usecases/completeCareTask";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { addCareTask, addEquipment, addRecord, editRecord } from "@/test/support/app/journalActions";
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
let taskId: string;

beforeEach(async () => {
	ownerPhone = await startSyncedPhone(server, owner);
	taskId = await addCareTask(ownerPhone, await addEquipment(ownerPhone));
	await syncInOrder(ownerPhone);
	memberPhone = await startSyncedPhone(server, await createTestMember(server, owner));
});

async function expectSyncedCompletionCount(expectedCount: number) {
	await syncInOrder(ownerPhone, memberPhone, ownerPhone);
	for (const { gateways, scope, store } of [ownerPhone, memberPhone]) {
		const page = await gateways.care.listCompletions(scope, taskId, { cursor: null, limit: 10 });
		expect(page.items).toHaveLength(expectedCount);
		expect(store.getState().sync).toMatchObject({ conflictCount: 0, rejectedCount: 0 });
	}
}

describe("two offline phones make no conflict", () => {
	it("when both complete a task", async () => {
		await ownerPhone.store.dispatch(completeCareTask(taskId));
		await memberPhone.store.dispatch(completeCareTask(taskId));
		await expectSyncedCompletionCount(2);
	});

	it("when one completes a task that the other edits", async () => {
		await editRecord(ownerPhone, "care_tasks", taskId, { interval_amount: 5000 });
		await memberPhone.store.dispatch(completeCareTask(taskId));
		await expectSyncedCompletionCount(1);
	});

	it("when one completes a task that the other deletes", async () => {
		await ownerPhone.store.dispatch(deleteRecord({ table: "care_tasks", id: taskId }));
		await memberPhone.store.dispatch(completeCareTask(taskId));
		await expectSyncedCompletionCount(0);
	});

	it("when both undo the same completion", async () => {
		const id = await addRecord(ownerPhone, "care_completions", { task_id: taskId });
		await syncInOrder(ownerPhone, memberPhone);
		await ownerPhone.store.dispatch(deleteRecord({ table: "care_completions", id }));
		await memberPhone.store.dispatch(deleteRecord({ table: "care_completions", id }));
		await expectSyncedCompletionCount(0);
	});
});
