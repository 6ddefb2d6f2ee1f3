import { screen, userEvent } from "@testing-library/react-native";

import { addBag, addEquipment, addShot } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { fillField, pressButton, pressTab } from "@/test/support/app/screenActions";
import { startTestApp } from "@/test/support/app/startTestApp";

async function renderGrinder(shots: [grind: string, time_s: number][]) {
	const app = await startTestApp();
	const equipment_ids = [await addEquipment(app)];
	const bagId = await addBag(app);
	for (const [index, [grind, time_s]] of shots.entries()) {
		await addShot(app, bagId, { equipment_ids, grind, time_s, pulled_at: `2026-03-01T0${index}:00:00.000Z` });
	}
	await renderApp(app);
	await pressTab("Equipment");
	await userEvent.press(await screen.findByText("Niche Zero"));
	await screen.findByRole("heading", { name: "Dial" });
}

it("shows how much the grinder has ground", async () => {
	await renderGrinder([
		["12", 28],
		["12", 29],
	]);
	expect(screen.getByText("2 shots · 36 g ground")).toBeOnTheScreen();
});

it("asks for a second setting before it draws a chart", async () => {
	await renderGrinder([["12", 28]]);
	expect(screen.getByText(/^Time shots at two different settings/)).toBeOnTheScreen();
});

it("describes the chart for a screen reader in the dial's notation", async () => {
	await renderGrinder([
		["3C", 22],
		["2I", 33],
	]);
	expect(
		screen.getByLabelText(/^Time by grind setting\. Expect \d+–\d+ s at 2I, \d+–\d+ s at 3C$/),
	).toBeOnTheScreen();
});

it("calls a curve from two shots a rough estimate", async () => {
	await renderGrinder([
		["14", 22],
		["12", 33],
	]);
	expect(screen.getByText(/^A rough estimate from 2 timed shots/)).toBeOnTheScreen();
});

it("learns from the times that a higher number is finer", async () => {
	await renderGrinder([
		["10", 18],
		["12", 27],
		["14", 40],
		["11", 22],
		["13", 33],
	]);
	expect(screen.getByRole("button", { name: "Finer is: A higher number" })).toBeOnTheScreen();
});

it("replaces the chart with an explanation once the dial is free text", async () => {
	await renderGrinder([
		["14", 22],
		["12", 33],
	]);
	await userEvent.press(screen.getByRole("radio", { name: "Free text" }));
	expect(await screen.findByText(/^Free text has no steps to measure/)).toBeOnTheScreen();
});

it("shows the range that the settings suggest", async () => {
	await renderGrinder([
		["3.0", 14],
		["1.0", 30],
	]);
	expect(screen.getByRole("button", { name: "Range: Probably 1.0 to 3.0" })).toBeOnTheScreen();
});

it("saves a corrected range", async () => {
	await renderGrinder([["12", 28]]);
	await pressButton("Range: 1 and up");
	await fillField("Lowest setting", "0");
	await fillField("Highest setting", "50");
	await pressButton("Save dial");
	expect(await screen.findByRole("button", { name: "Range: 0 to 50" })).toBeOnTheScreen();
});
