import { screen, userEvent } from "@testing-library/react-native";

import { addBag, addEquipment, addSetup, addShot } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { pressButton } from "@/test/support/app/screenActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
});

async function openShotDetail() {
	await renderApp(app);
	await userEvent.press(await screen.findByTestId("shot-row"));
	await screen.findByRole("heading", { name: "Pulled with" });
}

it("shows every field", async () => {
	const taste = { extraction: -2, strength: 2, descriptors: ["berry"], rating: 4, notes: "Sharp finish" };
	await addShot(app, await addBag(app), { ...taste, temp_c: 93, drink: "flat white" });
	await openShotDetail();
	const recipeTexts = ["18", "36", "1:2.0", "28", "12", /93 °C/, /flat white/];
	for (const text of [...recipeTexts, "Under-extracted, strong", "berry", "Sharp finish"]) {
		expect(screen.getByText(text)).toBeOnTheScreen();
	}
	expect(screen.getByRole("radio", { name: "4 stars" })).toBeChecked();
});

it("shows, months later, the day off roast on which the shot was pulled", async () => {
	const bagId = await addBag(app, { roast_date: "2025-10-01" });
	await addShot(app, bagId, { pulled_at: new Date(2025, 9, 10, 8).toISOString() });
	await openShotDetail();
	expect(screen.getByText(/day 9 off roast/)).toBeOnTheScreen();
});

it("shows the equipment as it was, not as the setup is now", async () => {
	const oldGrinderId = await addEquipment(app, { retired_at: "2026-03-11T07:00:00.000Z" });
	const setupId = await addSetup(app, { grinder_id: await addEquipment(app, { model: "Duo" }) });
	await addShot(app, await addBag(app), { setup_id: setupId, equipment_ids: [oldGrinderId] });
	await openShotDetail();
	expect(await screen.findByText("Niche Zero")).toBeOnTheScreen();
	expect(screen.queryByText("Niche Duo")).not.toBeOnTheScreen();
});

it("shows the shot when its bag cannot be read", async () => {
	await addShot(app, await addBag(app));
	jest.spyOn(app.gateways.bags, "findBag").mockRejectedValue(new Error("findBag failed."));
	await renderApp(app);
	await userEvent.press(await screen.findByTestId("shot-row"));
	await screen.findByRole("button", { name: "Compare with another shot" });
	expect(screen.getByLabelText("Shot summary")).toBeVisible();
});

it("shows a failed delete", async () => {
	await addShot(app, await addBag(app));
	await openShotDetail();
	app.sqliteDriver.failingStatement = /INTO records/;
	await pressButton("Delete");
	await pressButton("Delete shot");
	expect(await screen.findByText(/This shot couldn’t be deleted/)).toBeOnTheScreen();
});

describe("on an untasted shot", () => {
	beforeEach(async () => {
		await addShot(app, await addBag(app));
		await openShotDetail();
	});

	it("shows no advice card and no compass", () => {
		expect(screen.queryByLabelText("Next shot")).toBeNull();
		expect(screen.queryByLabelText("Taste")).toBeNull();
	});

	it("gives advice after one tap on Sour", async () => {
		await userEvent.press(screen.getByRole("checkbox", { name: "Sour" }));
		expect(await screen.findByLabelText("Next shot")).toHaveTextContent(/sour/);
		expect(screen.getByRole("checkbox", { name: "Sour" })).toBeChecked();
	});

	it("selects a word before its write finishes", async () => {
		jest.spyOn(app.gateways.journal, "runTransaction").mockReturnValueOnce(new Promise(() => {}));
		await userEvent.press(screen.getByRole("checkbox", { name: "Sour" }));
		expect(await screen.findByRole("checkbox", { name: "Sour", checked: true })).toBeOnTheScreen();
	});

	it("saves a rating", async () => {
		await userEvent.press(screen.getByRole("radio", { name: "5 stars" }));
		expect(await screen.findByRole("radio", { name: "5 stars", checked: true })).toBeOnTheScreen();
	});

	it("reports a taste that could not be saved", async () => {
		app.sqliteDriver.failingStatement = /INTO records/;
		await userEvent.press(screen.getByRole("checkbox", { name: "Sour" }));
		expect(await screen.findByText(/That change couldn’t be saved/)).toBeOnTheScreen();
		expect(screen.getByRole("checkbox", { name: "Sour" })).not.toBeChecked();
	});
});
