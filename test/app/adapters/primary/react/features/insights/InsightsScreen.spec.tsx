import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { IDLE_TIMEOUT_MS } from "@/app/core/insights/insights.listeners";
import type { BagFields } from "@/contract/bag";
import { addOwnShot } from "@/test/support/app/householdActions";
import { addBag } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { pressButton, pressTab } from "@/test/support/app/screenActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { flushBackgroundWork, markJournalFetched } from "@/test/support/app/syncActions";

let app: TestApp;

beforeEach(async () => {
	app = await startTestApp();
	await markJournalFetched(app);
});

async function addRatedBag(shotRatings: number[], fields: Partial<BagFields>) {
	const bagId = await addBag(app, fields);
	for (const rating of shotRatings) await addOwnShot(app, bagId, { rating });
	return bagId;
}

async function openInsights() {
	await renderApp(app);
	await pressTab("Insights");
}

async function chooseOption(name: string) {
	await fireEventAsync.press(await screen.findByRole("radio", { name }));
}

it("says what to do in an empty journal", async () => {
	await openInsights();
	expect(await screen.findByText("No shots in the last 12 months")).toBeOnTheScreen();
});

describe("with five shots of one bag", () => {
	let bagId: string;

	beforeEach(async () => {
		bagId = await addRatedBag([2, 3, 5, 5, 5], {
			name: "Nyeri",
			origin: "Kenya",
			price: 20,
			currency: "EUR",
		});
	});

	it("shows what a shot costs", async () => {
		await openInsights();
		expect(await screen.findByText("€1.44")).toBeOnTheScreen();
	});

	it("states no finding", async () => {
		await openInsights();
		expect(await screen.findByText("Too early to name a favourite")).toBeOnTheScreen();
		expect(screen.getByText("1 bag dialled in, in 3 shots")).toBeOnTheScreen();
	});

	it("describes the chosen chart, by day, to a screen reader", async () => {
		await openInsights();
		await chooseOption("Spent");
		expect(
			screen.getByRole("img", { name: "Spent by day. Wed 11 Mar: €7.20. Other days: none" }),
		).toBeOnTheScreen();
	});

	it("opens a bar's shots by its accessibility action", async () => {
		await addOwnShot(app, bagId, { pulled_at: "2025-12-15T12:00:00.000Z", yield_g: 44 });
		await openInsights();
		const chart = await screen.findByRole("img", { name: /^Shots by month/ });
		await fireEventAsync(chart, "accessibilityAction", { nativeEvent: { actionName: "2025-12-01" } });
		expect(await screen.findByTestId("shot-row")).toHaveTextContent(/18 → 44 g/);
	});

	it("opens the bags that spending leaves out", async () => {
		await addRatedBag([3], { name: "A gift" });
		await openInsights();
		await pressButton("Spending leaves out 1 bag with no price");
		expect(await screen.findByText("A gift")).toBeOnTheScreen();
	});

	it("leaves an older shot out of 30 days", async () => {
		await addOwnShot(app, bagId, { pulled_at: "2025-12-15T12:00:00.000Z" });
		await openInsights();
		await screen.findByText("108");
		await pressButton("Period: 12 months");
		await chooseOption("30 days");
		expect(await screen.findByText("90")).toBeOnTheScreen();
	});

	it("lists no stale bag until the app is idle", async () => {
		const refreshSpy = jest.spyOn(app.gateways.insights, "listStaleBagIds");
		await renderApp(app);
		expect(refreshSpy).not.toHaveBeenCalled();

		// The first timeout also runs the retry of the offline sync, which restarts it.
		for (let index = 0; index < 2; index++) {
			await act(async () => app.device.clock.advanceTime(IDLE_TIMEOUT_MS));
			await act(flushBackgroundWork);
		}
		expect(refreshSpy).toHaveBeenCalled();
	});

	it("reads a change that was made on another tab only when it is opened again", async () => {
		await openInsights();
		await screen.findByText("90");
		const refreshSpy = jest.spyOn(app.gateways.insights, "listStaleBagIds");
		await pressTab("Shots");
		await fireEventAsync.press((await screen.findAllByTestId("shot-row"))[0]!);
		await pressButton("Delete");
		await pressButton("Delete shot");
		await act(flushBackgroundWork);
		expect(refreshSpy).not.toHaveBeenCalled();

		await pressTab("Insights");
		expect(await screen.findByText("72")).toBeOnTheScreen();
	});
});

it("shows the whole total of more bags than one query summarizes", async () => {
	for (let index = 0; index < 160; index++) await addRatedBag([3], {});
	await openInsights();
	expect(await screen.findByRole("img", { name: /^Shots by day/ })).toHaveAccessibleName(/160 shots/);
});

it("names a favourite origin, with its count, and opens its bags", async () => {
	for (const name of ["Nyeri", "Embu", "Kiambu"]) await addRatedBag([4], { name, origin: "Kenya" });
	for (const name of ["Cerrado", "Mogiana", "Bahia", "Santos"])
		await addRatedBag([3], { name, origin: "Brazil" });
	await openInsights();
	expect(await screen.findByText("You rate coffees from Kenya highest")).toBeOnTheScreen();
	await fireEventAsync.press(screen.getByText("3 bags"));
	expect(await screen.findAllByText(/last used/)).toHaveLength(3);
});
