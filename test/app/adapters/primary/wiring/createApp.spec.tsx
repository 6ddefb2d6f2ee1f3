import { screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "@/test/support/app/renderApp";
import { createTestGateways } from "@/test/support/app/startTestApp";

it("opens on Shots when a session is stored", async () => {
	await renderApp(createTestGateways());
	expect(screen.getByRole("heading", { name: "Shots" })).toBeOnTheScreen();
});

it("reports an unreadable database instead of showing an empty journal", async () => {
	const environment = createTestGateways();
	environment.sqliteDriver.failingStatement = /user_version/;
	await renderApp(environment);
	expect(await screen.findByText("Your journal couldn’t be opened")).toBeOnTheScreen();
});

it("opens the journal on Retry once the database is readable", async () => {
	const environment = createTestGateways();
	environment.sqliteDriver.failingStatement = /user_version/;
	await renderApp(environment);
	environment.sqliteDriver.failingStatement = null;
	await userEvent.press(await screen.findByRole("button", { name: "Retry" }));
	expect(await screen.findByRole("heading", { name: "Shots" })).toBeOnTheScreen();
});
