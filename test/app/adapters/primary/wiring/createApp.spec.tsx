import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { SheetProvider } from "@/app/adapters/primary/react/ui/SheetProvider";
import { renderApp } from "@/test/support/app/renderApp";
import { pressButton, pressTab } from "@/test/support/app/screenActions";
import { createTestGateways } from "@/test/support/app/startTestApp";

jest.mock("@/app/adapters/primary/react/ui/SheetProvider", () => {
	const sheets = jest.requireActual("@/app/adapters/primary/react/ui/SheetProvider");
	return { ...sheets, SheetProvider: jest.fn(sheets.SheetProvider) };
});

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

describe("in another time zone", () => {
	let environment: ReturnType<typeof createTestGateways>;

	beforeEach(async () => {
		jest.mocked(AppState.addEventListener).mockClear();
		environment = createTestGateways();
		await renderApp(environment);
	});

	async function resumeInOtherTimeZone() {
		environment.device.runtime.hasTimeZoneChanged = true;
		const { calls, results } = jest.mocked(AppState.addEventListener).mock;
		const activeCalls = calls.filter((_, index) => results[index]!.value.remove.mock.calls.length === 0);
		await act(async () => activeCalls.forEach(([, listener]) => listener("active")));
	}

	it("the app reloads on its return to a tab", async () => {
		await resumeInOtherTimeZone();
		await waitFor(() => expect(environment.device.runtime.reloadCount).toBe(1));
	});

	it("the app reloads only once an open screen is closed", async () => {
		await pressTab("Settings");
		await pressButton(/^Import/);
		await resumeInOtherTimeZone();
		expect(environment.device.runtime.reloadCount).toBe(0);

		await pressButton("Back");
		await waitFor(() => expect(environment.device.runtime.reloadCount).toBe(1));
	});
});

describe("the log", () => {
	afterEach(() => void Reflect.deleteProperty(globalThis, "HermesInternal"));

	async function listOperations({ gateways, scope }: ReturnType<typeof createTestGateways>) {
		return (await gateways.log.listEntries(scope.accountId)).map(({ operation }) => operation);
	}

	it("has an uncaught error before React Native's handler ends the app", async () => {
		const environment = createTestGateways();
		const operationsAtExit = new Promise((resolve) =>
			ErrorUtils.setGlobalHandler(() => resolve(listOperations(environment))),
		);
		await renderApp(environment);

		ErrorUtils.getGlobalHandler()(new TypeError("Handler failed"), true);

		expect(await operationsAtExit).toContain("uncaught error");
	});

	it("has an unhandled promise rejection", async () => {
		jest.spyOn(console, "error").mockImplementation(() => undefined);
		const enablePromiseRejectionTracker = jest.fn();
		Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
		const environment = createTestGateways();
		await renderApp(environment);

		enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(0, new Error("Rejected"));

		expect(await listOperations(environment)).toContain("unhandled rejection");
	});

	it("has a render error from outside the screens", async () => {
		// React logs every error that a boundary catches.
		jest.spyOn(console, "error").mockImplementation(() => undefined);
		jest.mocked(SheetProvider).mockImplementation(() => {
			throw new Error("Render failed");
		});
		const environment = createTestGateways();

		await renderApp(environment);

		expect(await listOperations(environment)).toContain("screen Root");
	});
});
