import { buildCareTask, buildEquipment } from "@/dev/sample/records";

import { getButton, pressButton } from "../support/pageActions";
import { auditScreen, auditSheet, test } from "./audit";

test("care tasks are accessible", async ({ account, openDevice }) => {
	const machine = buildEquipment({ kind: "machine", brand: "Lelit", model: "Bianca" });
	const task = buildCareTask(machine, {
		name: "Descale",
		interval_unit: "days",
		interval_amount: 90,
		created_at: "2025-01-01T08:00:00.000Z",
	});
	await account.pushRecords([machine, task]);
	const { page } = await openDevice({ account });
	await page.getByRole("tab", { name: "Equipment 1 task due" }).click();
	await pressButton(page, "Done: Descale, Lelit Bianca");
	await auditScreen("Equipment, with a task done", getButton(page, "Undo: Descale, Lelit Bianca"));
	await pressButton(page, "Undo: Descale, Lelit Bianca");
	await auditScreen("Equipment, with a task due", getButton(page, "Done: Descale, Lelit Bianca"));

	await page.getByTestId("equipment-row").click();
	await pressButton(page, "Add task: Backflush");
	await pressButton(page, "Done: Backflush");
	await auditScreen("Item", getButton(page, "Undo: Backflush"));

	await page.getByRole("button", { name: "Backflush Done today" }).click();
	await auditScreen("Edit task", getButton(page, "Remove Today"));
	await pressButton(page, "Delete this task");
	await auditSheet(page, "Delete “Backflush”");
});
