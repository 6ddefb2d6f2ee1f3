import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { addOwnShot } from "@/test/support/app/householdActions";
import { addBag, listShots } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { pressButton } from "@/test/support/app/screenActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";

let app: TestApp;
let bagId: string;

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app);
});

it("renders the first row together with Up next", async () => {
	await addOwnShot(app, bagId);
	let resolveQuery = () => {};
	const pendingQuery = new Promise<[]>((resolve) => (resolveQuery = () => resolve([])));
	jest.spyOn(app.gateways.dialIn, "listFreezeDates").mockReturnValue(pendingQuery);
	await renderApp(app);
	await expect(screen.findByTestId("shot-row", {}, { timeout: 500 })).rejects.toThrow();

	await act(async () => resolveQuery());

	await screen.findByTestId("shot-row");
	expect(screen.getByLabelText("Up next")).toBeOnTheScreen();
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
