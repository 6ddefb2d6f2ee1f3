import { fireEventAsync, screen, waitFor, within } from "@testing-library/react-native";

import { addBag, addEquipment, addSetup, addShot } from "@/test/support/app/journalActions";
import { rejectRecord } from "@/test/support/app/rejectRecord";
import { renderApp } from "@/test/support/app/renderApp";
import { fillField, pressButton, pressTab } from "@/test/support/app/screenActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { markJournalFetched } from "@/test/support/app/syncActions";

const RETIRED_AT = "2026-03-10T09:00:00.000Z";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
	await markJournalFetched(app);
});

async function renderEquipmentTab() {
	await renderApp(app);
	await pressTab("Equipment");
}

function findRow(sectionTitle: string, rowTitle: string) {
	return waitFor(() => within(screen.getByTestId(`${sectionTitle} entry`)).getByText(rowTitle));
}

async function renderForm(sectionTitle: string, rowTitle: string) {
	await renderEquipmentTab();
	await fireEventAsync.press(await findRow(sectionTitle, rowTitle));
	if (sectionTitle === "Grinders") await pressButton("Edit grinder");
}

describe("the Equipment tab", () => {
	it("lists a retired item under Retired and not under its kind", async () => {
		await addEquipment(app, { retired_at: RETIRED_AT });
		await renderEquipmentTab();
		expect(await findRow("Retired", "Niche Zero")).toBeOnTheScreen();
		expect(screen.queryByText("Grinders")).not.toBeOnTheScreen();
	});

	it("mounts only the rows near the viewport", async () => {
		for (let index = 0; index < 100; index++) await addEquipment(app);
		await renderEquipmentTab();
		expect((await screen.findAllByTestId("equipment-row")).length).toBeLessThan(40);
	});

	it("flags a setup that contains a retired item", async () => {
		await addSetup(app, { grinder_id: await addEquipment(app, { retired_at: RETIRED_AT }) });
		await renderEquipmentTab();
		expect(await screen.findByText("Niche Zero · contains retired item")).toBeOnTheScreen();
	});

	it("restores a retired setup", async () => {
		await addSetup(app, { retired_at: RETIRED_AT });
		await renderEquipmentTab();
		await pressButton("Restore Morning bar");
		expect(await findRow("Setups", "Morning bar")).toBeOnTheScreen();
	});

	it("marks the records that the server rejected", async () => {
		await rejectRecord(app, { table: "equipment", id: await addEquipment(app) });
		await rejectRecord(app, { table: "setups", id: await addSetup(app) });
		await renderEquipmentTab();
		expect(await screen.findByTestId("equipment-row")).toHaveTextContent(/Needs review/);
		expect(screen.getByTestId("setup-row")).toHaveTextContent(/Needs review/);
	});
});

describe("the item form", () => {
	it("adds an item under its kind", async () => {
		await renderEquipmentTab();
		await pressButton("Add item");
		await fireEventAsync.press(await screen.findByRole("radio", { name: "Basket" }));
		await fillField("Brand", "VST");
		await fillField("Model", "18 g");
		await pressButton("Save item");
		expect(await findRow("Baskets", "VST 18 g")).toBeOnTheScreen();
	});

	it("deletes an unused item after confirmation", async () => {
		await addEquipment(app);
		await renderForm("Grinders", "Niche Zero");
		await pressButton("Delete");
		await screen.findByText("Delete Niche Zero?");
		await pressButton("Delete");
		expect(await screen.findByText("No equipment yet")).toBeOnTheScreen();
	});

	it("says why an item used in a shot can't be deleted", async () => {
		await addShot(app, await addBag(app), { equipment_ids: [await addEquipment(app)] });
		await renderForm("Grinders", "Niche Zero");
		expect(await screen.findByText("Used in 1 shot, so it can only be retired.")).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: "Delete" })).not.toBeOnTheScreen();
	});

	it("names the setup that keeps an item from being deleted", async () => {
		await addSetup(app, { grinder_id: await addEquipment(app) });
		await renderForm("Grinders", "Niche Zero");
		expect(await screen.findByText("Remove it from “Morning bar” first.")).toBeOnTheScreen();
	});

	it("locks the kind of an item that a setup contains", async () => {
		await addSetup(app, { grinder_id: await addEquipment(app) });
		await renderForm("Grinders", "Niche Zero");
		expect(await screen.findByText(/^To change its kind/)).toBeOnTheScreen();
		expect(screen.queryByRole("radio", { name: "Basket" })).not.toBeOnTheScreen();
	});

	it("returns to the tab when an unused grinder becomes a basket", async () => {
		await addEquipment(app);
		await renderForm("Grinders", "Niche Zero");
		await fireEventAsync.press(await screen.findByRole("radio", { name: "Basket" }));
		await pressButton("Save item");
		expect(await findRow("Baskets", "Niche Zero")).toBeOnTheScreen();
	});

	it("keeps typed text through Retire", async () => {
		await addEquipment(app);
		await renderForm("Grinders", "Niche Zero");
		await fillField("Notes", "Sold in March");
		await pressButton("Retire");
		await screen.findByRole("button", { name: "Restore" });
		expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Sold in March");
	});
});

describe("the setup form", () => {
	it("still shows the setup's retired items", async () => {
		const grinderId = await addEquipment(app, { retired_at: RETIRED_AT });
		const accessoryId = await addEquipment(app, { kind: "accessory", model: "Cup", retired_at: RETIRED_AT });
		await addSetup(app, { grinder_id: grinderId, accessory_ids: [accessoryId] });
		await renderForm("Setups", "Morning bar");
		expect(await screen.findByText("Niche Zero (retired)")).toBeOnTheScreen();
		expect(screen.getByText("Niche Cup (retired)")).toBeOnTheScreen();
	});

	it("saves several accessories", async () => {
		await addEquipment(app, { kind: "accessory", brand: "", model: "Tamper" });
		await addEquipment(app, { kind: "accessory", brand: "", model: "Scale" });
		await addSetup(app);
		await renderForm("Setups", "Morning bar");
		await pressButton("Add accessories");
		await fireEventAsync.press(await screen.findByRole("checkbox", { name: "Tamper" }));
		await fireEventAsync.press(await screen.findByRole("checkbox", { name: "Scale" }));
		await pressButton("Done");
		await pressButton("Save setup");
		expect(await findRow("Setups", "Tamper · Scale")).toBeOnTheScreen();
	});

	it("moves a retired setup to Retired", async () => {
		await addSetup(app);
		await renderForm("Setups", "Morning bar");
		await pressButton("Retire");
		await pressButton("Close");
		expect(await findRow("Retired", "Morning bar")).toBeOnTheScreen();
	});
});
