import { screen, waitFor } from "@testing-library/react-native";

import { addBag } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { fillField, pressButton } from "@/test/support/app/screenActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
	await addBag(app, { name: "Sealed bag" });
	await addBag(app, { name: "Current bag", status: "open" });
	await addBag(app, { name: "Finished bag", status: "completed" });
});

async function openShotBagPicker() {
	await renderApp(app);
	await pressButton("New shot");
	await pressButton(/^Bag/);
	await screen.findByRole("radio", { name: "Sealed bag" });
}

const getBagOptions = () => screen.getAllByRole("radio", { name: / bag$/ });

it("offers a shot the open bags, then the unopened ones, and no completed bag", async () => {
	await openShotBagPicker();
	const options = getBagOptions();
	expect(options).toHaveLength(2);
	expect(options[0]).toHaveTextContent(/^Current bag/);
	expect(options[1]).toHaveTextContent(/^Sealed bag/);
});

it("shows the remaining grams before the roaster, whose name can be truncated", async () => {
	await openShotBagPicker();
	expect(screen.getByText(/ · 250 g left · Harbour Lane$/)).toBeOnTheScreen();
});

it("tells bags of one coffee apart by date and frozen state", async () => {
	const coffee = { name: "Sidama", status: "open" } as const;
	await addBag(app, { ...coffee, created_at: "2025-03-03T12:00:00.000Z" });
	await addBag(app, { ...coffee, roast_date: "2025-02-02" });
	await addBag(app, { ...coffee, roast_date: "2025-02-02", freeze_date: "2025-02-12" });
	await openShotBagPicker();
	for (const expectedText of ["Added 3 Mar 2025", "Roasted 2 Feb 2025", "Roasted 2 Feb 2025 · Frozen"]) {
		expect(screen.getByText(`${expectedText} · 250 g left · Harbour Lane`)).toBeOnTheScreen();
	}
});

it("can be searched once it has eight bags", async () => {
	for (let index = 0; index < 6; index++) await addBag(app, { name: "Spare bag" });
	await openShotBagPicker();
	await fillField("Search bags", "sealed");
	await waitFor(() => expect(getBagOptions().length).toBe(1));
	expect(screen.getByRole("radio", { name: "Sealed bag" })).toBeOnTheScreen();
});

it("does not say that an unfetched journal has no bags", async () => {
	await renderApp(await startTestApp());
	await pressButton("New shot");
	await pressButton(/^Bag/);
	expect(await screen.findByText("Your bags haven’t all been fetched yet.")).toBeOnTheScreen();
});
