import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { addOwnShot, addTeammateShot } from "@/test/support/app/householdActions";
import { addBag, addPortionBatch, editRecord, listShots } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { pressButton } from "@/test/support/app/screenActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let bagId: string;
let decafId: string;

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app);
	decafId = await addBag(app, { name: "Huila Decaf" });
});

function expectCardText(pattern: RegExp) {
	return waitFor(() => expect(screen.getByLabelText("Up next")).toHaveTextContent(pattern));
}

it("advises a finer grind after a fast shot", async () => {
	await addOwnShot(app, bagId, { time_s: 18, grind: "14" });
	await renderApp(app);
	await expectCardText(
		/Grind(1\d(\.\d)?)Expect\d+–\d+sThe last one ran fast\. Turn the grinder from 14 to \1,/,
	);
});

it("states the assumed dial direction after a grinder's first shot", async () => {
	await addOwnShot(app, bagId, { time_s: 18, grind: "14" });
	await renderApp(app);
	await expectCardText(/from 14 to [\d.]+, if lower is finer on your grinder\./);
});

it("states no assumption once shots show the dial direction", async () => {
	for (const [grind, time_s] of [
		["10", 45],
		["12", 29],
		["14", 18],
		["10", 44],
		["14", 18],
	] as const) {
		await addOwnShot(app, bagId, { grind, time_s });
	}
	await renderApp(app);
	await expectCardText(/Turn the grinder from 14 to [\d.]+\.(?!.*is finer)/);
});

it("keeps the user's coffee, and says that a teammate moved the grinder", async () => {
	await addOwnShot(app, bagId, { grind: "14", rating: 5 });
	await addTeammateShot(app, decafId, { grind: "10" });
	await renderApp(app);
	await expectCardText(/Guji Hambela.*last used by a teammate: turn it from 10 to 14\./);
});

it("does not mention the grinder when a teammate left it at the same setting", async () => {
	await addOwnShot(app, bagId, { grind: "14", rating: 5 });
	await addTeammateShot(app, decafId, { grind: "14.0" });
	await renderApp(app);
	await expectCardText(/You liked the last one, so change nothing\.(?!.*grinder)/);
});

it("is absent when every bag is completed", async () => {
	await addOwnShot(app, bagId);
	for (const id of [bagId, decafId]) await editRecord(app, "bags", id, { status: "completed" });
	await renderApp(app);
	await screen.findByTestId("shot-row");
	await waitFor(() => expect(screen.queryByText("Up next")).not.toBeOnTheScreen());
});

it("counts another coffee's frozen portions on its chip", async () => {
	await addOwnShot(app, decafId);
	await addPortionBatch(app, decafId, { portion_count: 7 });
	await addOwnShot(app, bagId);
	await renderApp(app);
	const chip = await screen.findByRole("button", { name: /^Switch to Huila Decaf/ });
	expect(chip).toHaveTextContent(/· 7 portions$/);
});

it("tells a second bag of the coffee apart by its roast date", async () => {
	await addBag(app, { roast_date: "2025-02-02" });
	await addOwnShot(app, bagId);
	await renderApp(app);
	const chip = await screen.findByRole("button", { name: /^Switch to Guji Hambela/ });
	expect(chip).toHaveTextContent(/· roasted 2 Feb 2025 · unopened$/);
});

it("saves the advised recipe with the timed shot", async () => {
	await addOwnShot(app, bagId, { time_s: 18, grind: "14" });
	await renderApp(app);
	await pressButton("Pull this shot");
	await pressButton("Start timer");
	app.device.clock.timeMs += 27_000;
	await pressButton("Stop timer");
	await pressButton("Save shot");
	await screen.findByLabelText("Shot summary");

	const [shot] = await listShots(app);
	expect(shot).toMatchObject({ bag_id: bagId, time_s: 27 });
	expect(Number(shot?.grind)).toBeLessThan(14);
});

it("gives way to a bag filter, which New shot follows", async () => {
	await addOwnShot(app, decafId);
	await addOwnShot(app, bagId);
	await renderApp(app);
	await pressButton("Filter by bag: All bags");
	await fireEventAsync.press(await screen.findByRole("radio", { name: /Huila Decaf/ }));
	expect(screen.queryByText("Up next")).not.toBeOnTheScreen();

	await pressButton("New shot");
	expect(await screen.findByRole("button", { name: /^Bag: Huila Decaf/ })).toBeOnTheScreen();
});

describe("another coffee's chip", () => {
	beforeEach(async () => {
		await addOwnShot(app, decafId, { grind: "10", rating: 5, drink: "flat white" });
		await addOwnShot(app, bagId, { grind: "14" });
		await renderApp(app);
		await pressButton("Switch to Huila Decaf · flat white");
	});

	it("shows its recipe and the grinder's move", async () => {
		await expectCardText(/Huila Decaf.*last used for Guji Hambela: turn it from 14 to 10\./);
	});

	it("sets the bag of New shot", async () => {
		await pressButton("New shot");
		expect(await screen.findByRole("button", { name: /^Bag: Huila Decaf/ })).toBeOnTheScreen();
	});
});
