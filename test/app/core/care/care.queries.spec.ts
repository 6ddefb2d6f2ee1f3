import { careQueries } from "@/app/core/care/care.queries";
import { completeCareTask } from "@/app/core/care/usecases/completeCareTask";
import { saveCareTask } from "@/app/core/care/usecases/saveCareTask";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import {
	addBag,
	addCareTask,
	addEquipment,
	addRecord,
	addShot,
	editRecord,
} from "@/test/support/app/journalActions";
import { explainQuery } from "@/test/support/app/queryPlans";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

const getMarchTimestamp = (day: number, hour = 8) => new Date(2026, 2, day, hour).toISOString();

let app: TestApp;
let equipmentId: string;
let bagId: string;

beforeEach(async () => {
	app = await startTestApp();
	app.device.clock.timeMs = Date.parse(getMarchTimestamp(20));
	equipmentId = await addEquipment(app);
	bagId = await addBag(app);
});

/** The task is created late on 1 March. */
function addTask(interval_amount: number, interval_unit: string) {
	return addCareTask(app, equipmentId, {
		interval_amount,
		interval_unit,
		created_at: getMarchTimestamp(1, 23),
	});
}

/** Adds an 18 g shot on each of `days` in March. */
async function addShots(days: number[], equipment_ids = [equipmentId]) {
	for (const day of days)
		await addShot(app, bagId, { equipment_ids, dose_g: 18, pulled_at: getMarchTimestamp(day, 9) });
}

function listStatuses() {
	const request = careQueries.endpoints.listCareStatuses.initiate({ today: "2026-03-20" });
	return app.store.dispatch(request).unwrap();
}

it.each([
	[19, "days", 19, true],
	[20, "days", 19, false],
	[3, "shots", 3, true],
	[4, "shots", 3, false],
	[54, "grams", 54, true],
	[55, "grams", 54, false],
	[1, "litres", 0, false],
])(
	"after 19 days and three 18 g shots, a task of %d %s has %d elapsed (due: %s)",
	async (amount, unit, elapsedAmount, isDue) => {
		await addTask(amount, unit);
		await addShots([2, 3, 4]);
		expect(await listStatuses()).toMatchObject([{ elapsedAmount, isDue, isLowerBound: false }]);
	},
);

it("counts an item's shots across setups, and no other item's", async () => {
	const otherId = await addEquipment(app, { kind: "machine" });
	await addTask(50, "shots");
	await addShots([2]);
	await addShots([3], [equipmentId, otherId]);
	await addShots([4], [otherId]);
	expect(await listStatuses()).toMatchObject([{ elapsedAmount: 2 }]);
});

it("counts from the latest completion, whatever the order of entry", async () => {
	const task_id = await addTask(50, "shots");
	await addShots([2, 6, 12]);
	for (const day of [10, 5])
		await addRecord(app, "care_completions", { task_id, created_at: getMarchTimestamp(day) });
	expect(await listStatuses()).toMatchObject([{ elapsedAmount: 1, since: getMarchTimestamp(10) }]);
});

it("counts a new task from the end of the day that it was last done", async () => {
	await addShots([10, 11, 12]);
	const fields = { equipment_id: equipmentId, name: "Backflush", interval_unit: "shots", interval_amount: 2 };
	await app.store.dispatch(
		saveCareTask(app.gateways.ids.createId(), null, { ...fields, completionDate: "2026-03-10" }),
	);
	expect(await listStatuses()).toMatchObject([{ elapsedAmount: 2, isDue: true }]);
});

it("restarts a task on Done", async () => {
	await app.store.dispatch(completeCareTask(await addTask(7, "days")));
	expect(await listStatuses()).toMatchObject([{ elapsedAmount: 0, isDue: false, isJustDone: true }]);
});

it("makes a task due again on the day that it was done", async () => {
	await app.store.dispatch(completeCareTask(await addTask(1, "shots")));
	await addShots([20]);
	expect(await listStatuses()).toMatchObject([{ isDue: true, isJustDone: false }]);
});

it("omits a retired item's tasks", async () => {
	await addTask(7, "days");
	await editRecord(app, "equipment", equipmentId, { retired_at: getMarchTimestamp(10) });
	expect(await listStatuses()).toEqual([]);
});

it("omits a deleted item's tasks", async () => {
	await addTask(7, "days");
	await app.store.dispatch(deleteRecord({ table: "equipment", id: equipmentId }));
	expect(await listStatuses()).toEqual([]);
});

describe("the care adapter", () => {
	const readUsage = () =>
		app.gateways.care.readUsage(app.scope, { equipmentId, since: getMarchTimestamp(1), maxShotCount: 2 });

	it("stops counting at maxShotCount", async () => {
		await addShots([2, 3, 4]);
		expect(await readUsage()).toEqual({ shotCount: 2, groundGrams: 36 });
	});

	it("seeks to the shots after `since`", async () => {
		expect(await explainQuery(app, readUsage)).toContain(
			"shots_by_equipment (<expr>=? AND team_id=? AND sort_value>?)",
		);
	});

	it("finds each task's last completion by index", async () => {
		const plan = await explainQuery(app, () => app.gateways.care.listTasks(app.scope));
		expect(plan).toContain("care_completions_by_task_id (<expr>=? AND team_id=?)");
		expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
	});
});
