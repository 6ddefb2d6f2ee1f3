import { screen } from "@testing-library/react-native";

import { addBag, addSetup, addShot } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { pressButton } from "@/test/support/app/screenActions";
import { startTestApp } from "@/test/support/app/startTestApp";

beforeEach(async () => {
	const app = await startTestApp();
	await addSetup(app, { name: "Morning bar" });
	await addSetup(app, { name: "Travel kit", retired_at: "2026-03-10T09:00:00.000Z" });
	await addShot(app, await addBag(app));
	await renderApp(app);
});

it("offers a shot no retired setup", async () => {
	await pressButton("New shot");
	await pressButton(/^Setup/);
	await screen.findByRole("radio", { name: "Morning bar" });
	expect(screen.queryByRole("radio", { name: "Travel kit" })).not.toBeOnTheScreen();
});

it("offers the filter a retired setup", async () => {
	await pressButton(/All setups/);
	expect(await screen.findByRole("radio", { name: "Travel kit" })).toBeOnTheScreen();
});
