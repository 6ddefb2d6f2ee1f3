import Papa from "papaparse";

import { CARE_CSV } from "@/app/core/transfer/csvFormats/careCsv";
import { exportCsv } from "@/app/core/transfer/usecases/exportCsv";
import { addCareTask, addEquipment, addRecord } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { getLastSharedFile, importFiles, shareBackup } from "@/test/support/transfer/transferActions";

const COMPLETED_AT = new Date(2026, 1, 2, 23).toISOString();

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
	const created_at = new Date(2026, 0, 5).toISOString();
	const task_id = await addCareTask(app, await addEquipment(app), { name: "=Clean", created_at });
	await addRecord(app, "care_completions", { task_id, created_at: COMPLETED_AT });
});

it("a backup restores a task and when it was done", async () => {
	const otherApp = await startTestApp();
	await importFiles(otherApp, await shareBackup(app));
	expect(await otherApp.gateways.care.listTasks(otherApp.scope)).toMatchObject([
		{ name: "=Clean", interval_amount: 3000, lastCompletion: { created_at: COMPLETED_AT } },
	]);
});

it("the care CSV has a row for each task and completion", async () => {
	const file = await app.store.dispatch(exportCsv(CARE_CSV, { id: app.scope.teamId, name: "Home" }));
	await file.openShareSheet();
	expect(Papa.parse(getLastSharedFile(app).content.toString(), { skipEmptyLines: true }).data).toEqual([
		["Date", "What", "Equipment", "Task", "Every", "Unit"],
		["2026-01-05", "Added", "Niche Zero", "'=Clean", "3000", "grams"],
		["2026-02-02", "Done", "Niche Zero", "'=Clean", "3000", "grams"],
	]);
});
