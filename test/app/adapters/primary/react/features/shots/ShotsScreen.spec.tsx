import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { SCREEN_READ_TIMEOUT_MS } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import { storeShotDraft } from "@/app/core/shots/usecases/storeShotDraft";
import { addBag, addShot, listShots } from "@/test/support/app/journalActions";
import { recordIdleCallbacks } from "@/test/support/app/recordIdleCallbacks";
import { renderApp } from "@/test/support/app/renderApp";
import { fillField, pressButton } from "@/test/support/app/screenActions";
import { editDraft, openDraft } from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { flushBackgroundWork, markJournalFetched } from "@/test/support/app/syncActions";

let app: TestApp;

async function selectBagFilter(name: RegExp) {
	await pressButton(/^Filter by bag/);
	await fireEventAsync.press(await screen.findByRole("radio", { name }));
}

beforeEach(async () => {
	app = await startTestApp();
	const pulled_at = new Date(2026, 2, 11, 7, 42).toISOString();
	await addShot(app, await addBag(app), { pulled_at, extraction: 0, strength: 0 });
});

it("reads a row out with its recipe and its taste", async () => {
	await renderApp(app);
	expect(await screen.findByTestId("shot-row")).toHaveAccessibleName(
		"Guji Hambela, 18 → 36 g, 1:2.0, 28 s, 7:42 · grind 12, Balanced",
	);
});

it("turns Today into Yesterday at midnight", async () => {
	app.device.clock.timeMs = new Date(2026, 2, 11, 23, 59).getTime();
	await renderApp(app);
	await screen.findByRole("heading", { name: "Today" });
	await act(async () => app.device.clock.advanceTime(60_000));
	expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
});

it("offers all shots again when a search matches none", async () => {
	await renderApp(app);
	await pressButton("Search");
	await fillField("Search shots", "rhubarb");
	await pressButton("Show all shots");
	expect(await screen.findByTestId("shot-row")).toBeOnTheScreen();
});

it("closes the search with Show all shots", async () => {
	await renderApp(app);
	await pressButton("Search");
	await fillField("Search shots", "rhubarb");
	await pressButton("Show all shots");
	await screen.findByTestId("shot-row");
	expect(screen.queryByLabelText("Search shots")).not.toBeOnTheScreen();
});

it("shows a search's text while its rows load", async () => {
	await renderApp(app);
	await pressButton("Search");
	jest.spyOn(app.gateways.shots, "listShots").mockReturnValue(new Promise(() => undefined));
	await fillField("Search shots", "rhubarb");
	expect(screen.getByLabelText("Search shots")).toHaveDisplayValue("rhubarb");
});

it("reports a failed search instead of showing the previous rows", async () => {
	await renderApp(app);
	await pressButton("Search");
	app.sqliteDriver.failingStatement = /FROM live_shots record/;
	await fillField("Search shots", "rhubarb");
	expect(await screen.findByText("Your shots couldn’t be loaded")).toBeOnTheScreen();
});

describe("while a tapped shot's advice loads", () => {
	let finishLoading: () => void;

	beforeEach(async () => {
		await renderApp(app);
		const row = await screen.findByTestId("shot-row");
		jest
			.spyOn(app.gateways.dialIn, "listFreezeDates")
			.mockReturnValue(new Promise((resolve) => (finishLoading = () => resolve([]))));
		await fireEventAsync.press(row);
		await act(flushBackgroundWork);
	});

	it("stays on the list", () => {
		expect(screen.queryByLabelText("Shot summary")).not.toBeOnTheScreen();
	});

	it("opens the shot after the timeout", async () => {
		await act(async () => app.device.clock.advanceTime(SCREEN_READ_TIMEOUT_MS));
		expect(await screen.findByLabelText("Shot summary")).toBeOnTheScreen();
	});

	it("does not open the shot over a screen that was opened meanwhile", async () => {
		await fireEventAsync.press(screen.getByRole("tab", { name: "Bags" }));
		finishLoading();
		await act(flushBackgroundWork);
		expect(screen.queryByLabelText("Shot summary")).not.toBeOnTheScreen();
	});
});

it("gives each opening of New shot a shot of its own", async () => {
	await renderApp(app);
	for (const buttonName of ["New shot", "Save shot", "Back", "New shot", "Save shot", "Back"]) {
		await pressButton(buttonName);
	}
	expect(await listShots(app)).toHaveLength(3);
});

it("keeps the latest filter when an earlier one loads after it", async () => {
	await renderApp(app);
	let finishLoading!: () => void;
	jest
		.spyOn(app.gateways.shots, "listShots")
		.mockReturnValueOnce(
			new Promise((resolve) => (finishLoading = () => resolve({ items: [], nextCursor: null }))),
		);
	await selectBagFilter(/Guji Hambela/);
	await selectBagFilter(/All bags/);

	finishLoading();
	await act(flushBackgroundWork);

	expect(screen.getByRole("button", { name: "Filter by bag: All bags" })).toBeOnTheScreen();
});

describe("filtered by an open bag with no shots", () => {
	beforeEach(async () => {
		await addBag(app, { name: "Las Flores", status: "open" });
		await markJournalFetched(app);
		await renderApp(app);
		await selectBagFilter(/Las Flores/);
		await screen.findByRole("button", { name: "Show all shots" });
	});

	it("says that the bag has no shots", () => {
		expect(screen.getByRole("heading", { name: "No shots of this bag" })).toBeOnTheScreen();
	});

	it("starts a new shot of that bag", async () => {
		await pressButton("New shot");
		expect(await screen.findByRole("button", { name: /^Bag.*Las Flores/ })).toBeOnTheScreen();
	});
});

it("reads a bag's shots while its filter option is still being pressed", async () => {
	await renderApp(app);
	await pressButton(/^Filter by bag/);
	const option = await screen.findByRole("radio", { name: /Guji Hambela/ });
	await fireEventAsync(option, "touchStart");
	await act(flushBackgroundWork);
	jest.spyOn(app.gateways.shots, "listShots").mockReturnValue(new Promise(() => undefined));

	await fireEventAsync.press(option);

	expect(await screen.findByRole("button", { name: "Filter by bag: Guji Hambela" })).toBeOnTheScreen();
});

it("reports a failed read instead of showing an empty journal", async () => {
	app.sqliteDriver.failingStatement = /FROM live_shots record/;
	await renderApp(app);
	expect(await screen.findByText("Your shots couldn’t be loaded")).toBeOnTheScreen();
});

it("offers an unfinished shot under the date that it will be saved with", async () => {
	const interruptedAt = new Date(2026, 2, 8, 8, 15).toISOString();
	await app.store.dispatch(storeShotDraft(editDraft(await openDraft(app), { interruptedAt })));
	await renderApp(app);
	expect(await screen.findByText(/^Unfinished shot · .*8 Mar.*8:15$/)).toBeOnTheScreen();
});

describe("after the first paint", () => {
	const queryDoseInput = () => screen.queryByLabelText("Dose", { includeHiddenElements: true });
	let runIdleCallbacks: () => Promise<void>;

	beforeEach(async () => {
		runIdleCallbacks = recordIdleCallbacks();
		await renderApp(app);
		await screen.findByTestId("shot-row");
		await act(() => new Promise(requestAnimationFrame));
	});

	afterEach(() => jest.restoreAllMocks());

	it("preloads a new shot's form when idle", async () => {
		await runIdleCallbacks();
		expect(queryDoseInput()).toHaveDisplayValue("18");
	});

	it("keeps the list when the preloaded form crashes", async () => {
		jest.spyOn(app.gateways.bags, "findBag").mockResolvedValue({} as never);
		await runIdleCallbacks();
		await screen.findByText("Something went wrong", { includeHiddenElements: true });
		expect(screen.getByTestId("shot-row")).toBeOnTheScreen();
	});

	it("unmounts the preloaded form when idle again", async () => {
		await runIdleCallbacks();
		await screen.findByLabelText("Dose", { includeHiddenElements: true });
		await runIdleCallbacks();
		expect(queryDoseInput()).toBeNull();
	});
});
