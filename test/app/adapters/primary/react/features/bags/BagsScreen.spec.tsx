import { screen } from "@testing-library/react-native";

import { renderBagsTab } from "@/test/support/app/bagScreens";
import { addBag } from "@/test/support/app/journalActions";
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
