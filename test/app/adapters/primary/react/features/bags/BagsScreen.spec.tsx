import { screen } from "@testing-library/react-native";

import { renderBagsTab } from "@/test/support/app/bagScreens";
import { addBag, addPortionBatch, addShot } from "@/test/support/app/journalActions";
import { rejectRecord } from "@/test/support/app/rejectRecord";
import { fillField, pressButton, pressTab } from "@/test/support/app/screenActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { markJournalFetched } from "@/test/support/app/syncActions";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
	await markJournalFetched(app);
});

it("offers Add bag when there are no bags", async () => {
	await renderBagsTab(app);
	expect(await screen.findByText("No open bags")).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Add bag" })).toBeOnTheScreen();
});

it("shows a bag's roaster, name, roast date, age and remaining grams", async () => {
	app.device.clock.timeMs = new Date("2026-03-11T12:00").getTime();
	await addBag(app, { roast_date: "2026-03-01", status: "open" });
	await renderBagsTab(app);
	expect(await screen.findByTestId("bag-card")).toHaveTextContent(
		["HL", "Harbour Lane", "Guji Hambela", "Roasted 1 Mar · 10 days ago", "250 g"].join(""),
	);
});

it("shows a bag's rating and the cost of a shot", async () => {
	await addShot(app, await addBag(app, { price: 16, currency: "EUR" }), { dose_g: 18, rating: 4 });
	await renderBagsTab(app);
	expect(await screen.findByText("★ 4.0 · 1 shot · €1.15 a shot")).toBeOnTheScreen();
});

it("warns when a bag is about to run out", async () => {
	await addShot(app, await addBag(app, { weight_g: 60 }), { dose_g: 18 });
	await renderBagsTab(app);
	expect(await screen.findByText("Runs out in 2 shots")).toBeOnTheScreen();
});

it("shows the age of the portions once a bag has no loose dose", async () => {
	const bagId = await addBag(app, { weight_g: 126, roast_date: "2026-02-01", status: "open" });
	await addPortionBatch(app, bagId, { portion_count: 7, portion_g: 18, freeze_date: "2026-02-15" });
	await renderBagsTab(app);
	expect(await screen.findByTestId("bag-card")).toHaveTextContent(
		/Frozen on day 14.*7 frozen portions of 18 g/,
	);
});

it("lists only the bags of the selected segment", async () => {
	await addBag(app, { name: "Huila Decaf", status: "open" });
	await addBag(app, { name: "House Espresso", status: "completed" });
	await renderBagsTab(app);
	await pressTab("Completed 1");
	expect(await screen.findByText("House Espresso")).toBeOnTheScreen();
	expect(screen.queryByText("Huila Decaf")).not.toBeOnTheScreen();
});

it("switches to Open when the last unopened bag is opened", async () => {
	await addBag(app);
	await renderBagsTab(app);
	await pressTab("Unopened 1");
	await pressButton(/Guji Hambela/);
	await pressButton("Open");
	await pressButton("Back");
	expect(await screen.findByRole("tab", { name: "Open 1", selected: true })).toBeOnTheScreen();
});

it("counts a search's matches in each segment", async () => {
	await addBag(app, { name: "Huila Decaf", status: "open" });
	await addBag(app, { name: "Nariño", status: "completed" });
	await renderBagsTab(app);
	await pressButton("Search");
	await fillField("Search bags", "narino");
	expect(await screen.findByRole("tab", { name: "Open 0" })).toBeOnTheScreen();
	expect(screen.getByRole("tab", { name: "Completed 1" })).toBeOnTheScreen();
});

it("marks a bag that the server rejected", async () => {
	await rejectRecord(app, { table: "bags", id: await addBag(app) });
	await renderBagsTab(app);
	expect(await screen.findByTestId("bag-card")).toHaveTextContent(/Needs review/);
});

it("offers Retry after a failed read", async () => {
	await addBag(app, { status: "open" });
	app.sqliteDriver.failingStatement = /AS effective_status/;
	await renderBagsTab(app);
	await screen.findByText("Your bags couldn’t be loaded");
	app.sqliteDriver.failingStatement = null;
	await pressButton("Retry");
	expect(await screen.findByText("Guji Hambela")).toBeOnTheScreen();
});
