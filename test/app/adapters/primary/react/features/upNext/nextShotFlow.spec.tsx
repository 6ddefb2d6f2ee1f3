import { act, fireEventAsync, render, screen } from "@testing-library/react-native";

import { FIRST_READ_TIMEOUT_MS } from "@/app/adapters/primary/react/features/startup/viewModels/useSplashScreen";
import { NativeDatePicker } from "@/app/adapters/primary/react/ui/datePicker/NativeDatePicker";
import { createApp } from "@/app/adapters/primary/wiring/createApp";
import { addOwnShot } from "@/test/support/app/householdActions";
import { addBag, listShots } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { pressButton } from "@/test/support/app/screenActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { flushBackgroundWork } from "@/test/support/app/syncActions";

let app: TestApp;
let bagId: string;

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app);
});

describe("while Up next loads at the start", () => {
	let resolveQuery: () => void;

	beforeEach(async () => {
		await addOwnShot(app, bagId);
		const pendingQuery = new Promise<[]>((resolve) => (resolveQuery = () => resolve([])));
		jest.spyOn(app.gateways.dialIn, "listFreezeDates").mockReturnValue(pendingQuery);
		const App = createApp(app.gateways, NativeDatePicker);
		render(<App />);
		await act(flushBackgroundWork);
	});

	const reachTimeout = () => act(async () => app.device.clock.advanceTime(FIRST_READ_TIMEOUT_MS));

	it("renders no screen", () => {
		expect(screen.queryByRole("heading")).not.toBeOnTheScreen();
	});

	it("renders the Shots tab without rows after the timeout", async () => {
		await reachTimeout();
		expect(screen.getByRole("heading", { name: "Shots" })).toBeOnTheScreen();
		expect(screen.queryByTestId("shot-row")).not.toBeOnTheScreen();
	});

	it("renders the first row together with Up next", async () => {
		await act(async () => resolveQuery());
		await screen.findByTestId("shot-row");
		expect(screen.getByLabelText("Up next")).toBeOnTheScreen();
	});
});

it("does not repeat the advice to keep a recipe in the form that Up next opens", async () => {
	await addOwnShot(app, bagId, { extraction: 0, strength: 0 });
	await renderApp(app);
	await pressButton("Pull this shot");
	await pressButton("Edit");

	await screen.findByLabelText("Grind");
	expect(screen.queryByText("Trying it")).not.toBeOnTheScreen();
});

it.each(["flat white", null])("duplicates the drink %p, not the bag's latest", async (drink) => {
	await addOwnShot(app, bagId, { drink, grind: "11" });
	await addOwnShot(app, bagId, { drink: "cortado" });
	app.device.clock.timeMs += 60_000;
	await renderApp(app);
	await fireEventAsync.press(await screen.findByText(/grind 11/));
	await pressButton("Duplicate as new shot");
	await pressButton("Save shot");
	await screen.findByLabelText("Shot summary");

	const drinks = (await listShots(app)).map((shot) => shot.drink);
	expect(drinks).toEqual([drink, "cortado", drink]);
});
