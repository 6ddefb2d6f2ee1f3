import { act, screen } from "@testing-library/react-native";

import { addBag, addShot, editRecord, listShots } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { fillField, pressButton } from "@/test/support/app/screenActions";
import { listDrafts } from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let bagId: string;

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app);
	await addShot(app, bagId);
});

async function startFormTimer(fields: Record<string, string> = {}) {
	await renderApp(app);
	await pressButton("New shot");
	for (const [label, text] of Object.entries(fields)) await fillField(label, text);
	await pressButton("Start timer");
}

function advanceTime(durationMs: number) {
	return act(async () => app.device.clock.advanceTime(durationMs));
}

async function restartAndResume(downtimeMs: number) {
	await screen.unmountAsync();
	app.device.clock.timeMs += downtimeMs;
	await renderApp(app);
	await pressButton("Resume");
}

async function saveAndReadShot() {
	await pressButton("Save shot");
	await screen.findByLabelText("Shot summary");
	return (await listShots(app))[0];
}

it("counts the time for which the phone was locked", async () => {
	await startFormTimer();
	// No timer fires on a locked phone.
	app.device.clock.timeMs += 20_000;
	await advanceTime(10_000);
	expect(screen.getByRole("timer", { name: "30.0 seconds" })).toBeOnTheScreen();
});

it("keeps the screen awake until it stops", async () => {
	await startFormTimer();
	expect(app.device.screenLock.isPrevented).toBe(true);
	await advanceTime(30_000);
	await pressButton("Stop timer");
	expect(app.device.screenLock.isPrevented).toBe(false);
});

it("keeps running after a double tap on Start", async () => {
	await startFormTimer();
	await advanceTime(150);
	await pressButton("Stop timer");
	expect(screen.getByRole("button", { name: "Stop timer" })).toBeOnTheScreen();
});

it("saves the time, a corrected yield and the form's other values", async () => {
	await startFormTimer({ Notes: "New basket" });
	await advanceTime(31_000);
	await pressButton("Stop timer");
	await pressButton("Increase yield");
	expect(await saveAndReadShot()).toMatchObject({
		time_s: 31,
		time_source: "timer",
		yield_g: 37,
		notes: "New basket",
	});
});

it("returns to the unchanged form on Close", async () => {
	await startFormTimer({ Time: "29" });
	await advanceTime(5_000);
	await pressButton("Close");
	expect(await screen.findByLabelText("Time")).toHaveDisplayValue("29");
});

it("stops on the full form when the shot has no bag", async () => {
	await editRecord(app, "bags", bagId, { status: "completed" });
	await startFormTimer();
	await advanceTime(31_000);
	await pressButton("Stop timer");
	expect(await screen.findByRole("button", { name: /^Bag: Choose a bag/ })).toBeOnTheScreen();
});

describe("after a restart", () => {
	it("is still running", async () => {
		await startFormTimer();
		await restartAndResume(24_000);
		expect(await screen.findByRole("timer", { name: "24.0 seconds" })).toBeOnTheScreen();
	});

	it("saves the time at which it was stopped", async () => {
		await startFormTimer();
		await advanceTime(31_000);
		await pressButton("Stop timer");
		await restartAndResume(43_000);
		expect(await screen.findByLabelText("Time")).toHaveDisplayValue("31");
		expect(await saveAndReadShot()).toMatchObject({ time_s: 31 });
	});

	it("discards the shot only after a confirmation", async () => {
		await startFormTimer();
		await restartAndResume(24_000);
		await screen.findByRole("timer");
		await pressButton("Close");
		await pressButton("Discard");
		await screen.findByRole("button", { name: "New shot" });
		expect(await act(() => listDrafts(app))).toEqual([]);
	});
});

describe("past 120 s", () => {
	it("says so, and saves a typed time", async () => {
		await startFormTimer({ Time: "29" });
		await restartAndResume(121_000);
		expect(await screen.findByText(/The timer ran past 120 s/)).toBeOnTheScreen();
		await pressButton("Enter the time");
		expect(await saveAndReadShot()).toMatchObject({ time_s: 29, time_source: "typed" });
	});

	it("lets the screen lock", async () => {
		await startFormTimer();
		await advanceTime(121_000);
		expect(app.device.screenLock.isPrevented).toBe(false);
	});
});
