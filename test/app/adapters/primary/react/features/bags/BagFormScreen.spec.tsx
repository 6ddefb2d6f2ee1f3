import { screen } from "@testing-library/react-native";

import { renderBagDetail, renderBagsTab } from "@/test/support/app/bagScreens";
import { addBag, addShot, findBag } from "@/test/support/app/journalActions";
import { fillField, pressButton } from "@/test/support/app/screenActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
});

describe("a new bag", () => {
	beforeEach(async () => {
		await renderBagsTab(app);
		await pressButton("Add bag");
		await fillField("Roaster", "North Kiln");
		await fillField("Coffee name", "Huila Decaf");
		await fillField("Weight", "250");
	});

	it("has a Remaining that follows Weight", async () => {
		await fillField("Weight", "340");
		expect(screen.getByLabelText("Remaining")).toHaveDisplayValue("340");
	});

	it.each(["Weight", "Remaining"])("has a Done button for the decimal pad of %s", (label) => {
		expect(screen.getByLabelText(label)).toHaveProp("enterKeyHint", "done");
	});

	it("keeps an edited Remaining when Weight changes", async () => {
		await fillField("Remaining", "120");
		await fillField("Weight", "340");
		expect(screen.getByLabelText("Remaining")).toHaveDisplayValue("120");
	});

	it("shows a failed write and keeps the values", async () => {
		app.sqliteDriver.failingStatement = /INSERT INTO records/;
		await pressButton("Save bag");
		expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
		expect(screen.getByLabelText("Coffee name")).toHaveDisplayValue("Huila Decaf");
	});

	it("asks before discarding the values", async () => {
		await pressButton("Close");
		expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
	});
});

describe("an existing bag", () => {
	it("keeps typed text through a status action", async () => {
		const bagId = await addBag(app);
		await renderBagDetail(app);
		await pressButton("Edit bag");
		await fillField("Origin", "Ethiopia");
		await pressButton("Open");
		await screen.findByText("This bag is open");
		await pressButton("Save bag");
		await screen.findByText("Ethiopia");
		expect(await findBag(app, bagId)).toMatchObject({ status: "open", origin: "Ethiopia" });
	});

	it("can be marked unopened while it has no shots", async () => {
		await addBag(app, { status: "open" });
		await renderBagDetail(app);
		await pressButton("Edit bag");
		await pressButton("Mark unopened");
		expect(await screen.findByText("This bag is unopened")).toBeOnTheScreen();
	});

	it("does not offer Mark unopened once it has a shot", async () => {
		await addShot(app, await addBag(app));
		await renderBagDetail(app);
		await pressButton("Edit bag");
		await screen.findByText("This bag is open");
		expect(screen.queryByRole("button", { name: "Mark unopened" })).not.toBeOnTheScreen();
	});
});
