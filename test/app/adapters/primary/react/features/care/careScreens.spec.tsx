import { act, screen } from "@testing-library/react-native";

import { addCareTask, addEquipment } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { fillField, pressButton, pressTab } from "@/test/support/app/screenActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { markJournalFetched } from "@/test/support/app/syncActions";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
	app.device.clock.timeMs = new Date(2026, 2, 20, 8).getTime();
	await markJournalFetched(app);
	const machineId = await addEquipment(app, { kind: "machine", brand: "Lelit", model: "Bianca" });
	const created_at = new Date(2026, 2, 2).toISOString();
	await addCareTask(app, machineId, {
		name: "Descale",
		interval_unit: "days",
		interval_amount: 14,
		created_at,
	});
});

async function renderMachineScreen() {
	await renderApp(app);
	await pressTab("Equipment");
	await pressButton(/No shots yet/);
}

it("badges the Equipment tab, with no query during start", async () => {
	const listTasks = jest.spyOn(app.gateways.care, "listTasks");
	// Loading Reanimated replaces `requestAnimationFrame`, which would remove the spy.
	jest.requireActual("react-native-reanimated");
	const requestFrame = jest.spyOn(globalThis, "requestAnimationFrame").mockReturnValue(0);
	await renderApp(app);
	await screen.findByRole("tab", { name: "Equipment" });
	expect(listTasks).not.toHaveBeenCalled();
	await act(async () => requestFrame.mock.calls.forEach(([callback]) => callback(0)));
	requestFrame.mockRestore();
	expect(await screen.findByLabelText("1 task due")).toBeOnTheScreen();
});

it("offers only the presets that the item lacks", async () => {
	await renderMachineScreen();
	expect(await screen.findByRole("button", { name: "Add task: Backflush" })).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Add task: Descale" })).not.toBeOnTheScreen();
});

it("adds the user's own task", async () => {
	await renderMachineScreen();
	await pressButton("Your own task");
	await fillField("Task", "Grease the lever");
	await fillField("Every", "30");
	await pressButton("Save task");
	expect(await screen.findByText("In 30 days · added today")).toBeOnTheScreen();
});

it("edits a task's interval", async () => {
	await renderMachineScreen();
	await pressButton(/Due · 18 days since 2 Mar/);
	await fillField("Every", "20");
	await pressButton("Save task");
	expect(await screen.findByText("In 2 days · added 2 Mar")).toBeOnTheScreen();
});

it("deletes a task after confirmation", async () => {
	await renderMachineScreen();
	await pressButton(/Due · 18 days/);
	await pressButton("Delete this task");
	await pressButton("Delete");
	expect(await screen.findByRole("button", { name: "Add task: Descale" })).toBeOnTheScreen();
});
