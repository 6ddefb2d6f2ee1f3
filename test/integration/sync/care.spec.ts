import { addPresetTask } from "@/app/core/care/usecases/addPresetTask";
import { completeCareTask } from "@/app/core/care/usecases/completeCareTask";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { purgeTombstones } from "@/server/sync/purgeTombstones";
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
let equipmentId: string;
let taskId: string;

beforeEach(async () => {
	ownerPhone = await startSyncedPhone(server, owner);
	equipmentId = await addEquipment(ownerPhone);
	taskId = await addCareTask(ownerPhone, equipmentId);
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

describe("a preset", () => {
	const preset = { name: "Brush the chute", interval_unit: "days", interval_amount: 7 } as const;
	const addPreset = ({ store }: TestApp) => store.dispatch(addPresetTask(equipmentId, preset));

	async function listAddedTasks({ gateways, scope }: TestApp) {
		return (await gateways.care.listTasks(scope, equipmentId)).filter(({ id }) => id !== taskId);
	}

	let presetTaskId: string;
	const deletePresetTask = ({ store }: TestApp) =>
		store.dispatch(deleteRecord({ table: "care_tasks", id: presetTaskId }));

	beforeEach(async () => {
		await addPreset(ownerPhone);
		presetTaskId = (await listAddedTasks(ownerPhone))[0]!.id;
		memberPhone.device.clock.timeMs += 60_000;
	});

	it("gives one task when two offline phones add it", async () => {
		await addPreset(memberPhone);
		await syncInOrder(ownerPhone, memberPhone, ownerPhone);
		expect(await listAddedTasks(ownerPhone)).toMatchObject([preset]);
	});

	it("gives one task when a phone adds it twice", async () => {
		await addPreset(ownerPhone);
		expect(await listAddedTasks(ownerPhone)).toMatchObject([preset]);
	});

	it("keeps an edit when an offline phone adds it later", async () => {
		await editRecord(ownerPhone, "care_tasks", presetTaskId, { interval_amount: 3 });
		await addPreset(memberPhone);
		await syncInOrder(ownerPhone, memberPhone);
		expect(await listAddedTasks(memberPhone)).toMatchObject([{ interval_amount: 3 }]);
	});

	describe("that an offline phone adds while another phone deletes its own", () => {
		beforeEach(async () => {
			await addPreset(memberPhone);
			await memberPhone.store.dispatch(completeCareTask(presetTaskId));
			ownerPhone.device.clock.timeMs += 120_000;
			await deletePresetTask(ownerPhone);
			await syncInOrder(ownerPhone);
		});

		it.each([0, 31])("stays with its completion after %d days", async (days) => {
			server.clock.advanceTime({ days });
			await purgeTombstones(server.dependencies);
			await syncInOrder(memberPhone, ownerPhone);
			expect(await listAddedTasks(ownerPhone)).toMatchObject([
				{ lastCompletion: { id: expect.any(String) } },
			]);
		});

		it("leaves nothing to send or review", async () => {
			await syncInOrder(memberPhone);
			const expectedCounts = { pendingCount: 0, conflictCount: 0, rejectedCount: 0 };
			expect(memberPhone.store.getState().sync).toMatchObject(expectedCounts);
		});
	});

	it("stays deleted when the push that added it is repeated", async () => {
		const { journal } = ownerPhone.gateways;
		const pendingTasks = await journal.runTransaction(ownerPhone.scope, (transaction) =>
			transaction.findRecords([{ table: "care_tasks", id: presetTaskId }]),
		);
		await syncInOrder(ownerPhone, memberPhone);
		await deletePresetTask(memberPhone);
		await journal.runTransaction(ownerPhone.scope, (transaction) => transaction.putRecords(pendingTasks));
		await syncInOrder(memberPhone, ownerPhone);
		expect(await listAddedTasks(ownerPhone)).toEqual([]);
	});

	it("gives a task without history after its task was deleted", async () => {
		await ownerPhone.store.dispatch(completeCareTask(presetTaskId));
		await deletePresetTask(ownerPhone);
		await addPreset(ownerPhone);
		expect(await listAddedTasks(ownerPhone)).toMatchObject([{ lastCompletion: null }]);
	});

	it("gives a second task after its task was renamed", async () => {
		await editRecord(ownerPhone, "care_tasks", presetTaskId, { name: "Vacuum" });
		await addPreset(ownerPhone);
		expect(await listAddedTasks(ownerPhone)).toHaveLength(2);
	});
});
