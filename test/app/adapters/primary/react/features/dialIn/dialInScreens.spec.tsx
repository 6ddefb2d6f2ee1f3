import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { renderBagDetail } from "@/test/support/app/bagScreens";
import { addBag, addEquipment, addShot } from "@/test/support/app/journalActions";
import { renderApp } from "@/test/support/app/renderApp";
import { fillField, pressButton, pressTab } from "@/test/support/app/screenActions";
import { startTestApp } from "@/test/support/app/startTestApp";
import { getDayTimestamp, type ShotOverrides, TASTES } from "@/test/support/dialInShots";

async function startAppWithShot(overrides: ShotOverrides) {
	const app = await startTestApp();
	await addShot(app, await addBag(app), overrides);
	return app;
}

async function openShotPicker() {
	await pressButton("Compare shots");
	await pressButton(/^Right shot/);
}

describe("Bag detail", () => {
	it("switches its chart from time to ratio", async () => {
		await renderBagDetail(await startAppWithShot(TASTES.under));
		await fireEventAsync(await screen.findByTestId("shot-chart"), "layout", {
			nativeEvent: { layout: { width: 180 } },
		});

		await pressTab("Ratio");

		expect(screen.getByLabelText("Ratio by shot, ending with 1:2.0")).toBeOnTheScreen();
	});

	it("draws earlier shots with the same taste as one faint point", async () => {
		const app = await startTestApp();
		const bagId = await addBag(app);
		for (let index = 0; index < 9; index++) await addShot(app, bagId, TASTES.under);

		await renderBagDetail(app);

		expect(
			await screen.findAllByTestId("earlier-compass-point", { includeHiddenElements: true }),
		).toHaveLength(1);
	});

	it("asks for a missing taste by opening the shot", async () => {
		await renderBagDetail(await startAppWithShot({}));

		await pressButton("Add taste");

		expect(await screen.findByRole("heading", { name: "How did it taste?" })).toBeOnTheScreen();
	});

	it("lists the shots when the advice fails to load", async () => {
		const app = await startAppWithShot(TASTES.under);
		jest.spyOn(app.gateways.grinders, "listGrinderShots").mockRejectedValue(new Error("disk I/O error"));

		await renderBagDetail(app);

		expect(await screen.findByText("The advice couldn’t be loaded.")).toBeOnTheScreen();
		expect(screen.getByRole("heading", { name: "1 shot" })).toBeOnTheScreen();
	});
});

describe("with shots from two grinders", () => {
	beforeEach(async () => {
		const app = await startTestApp();
		const bagId = await addBag(app);
		for (const [index, [model, grind]] of [
			["Zero", "22"],
			["Duo", "1.8"],
		].entries()) {
			const equipment_ids = [await addEquipment(app, { brand: "Niche", model })];
			await addShot(app, bagId, { equipment_ids, grind, pulled_at: getDayTimestamp(index) });
		}
		await renderBagDetail(app);
	});

	it("Bag detail shows no change of setting", async () => {
		expect(await screen.findByText("other grinder · grind 1.8")).toBeOnTheScreen();
	});

	it("Compare names each setting's grinder", async () => {
		await pressButton("Compare shots");

		expect(
			await screen.findByLabelText("Grind (different grinders): 22 on Niche Zero versus 1.8 on Niche Duo"),
		).toBeOnTheScreen();
	});
});

describe("a time from the first drip", () => {
	beforeEach(async () => {
		await renderBagDetail(await startAppWithShot({ time_s: 21, time_source: "first_drip" }));
	});

	it("is labelled in the shot's row", async () => {
		expect(await screen.findByTestId("shot-row")).toHaveTextContent(/21 s from drip/);
	});

	it("is labelled in the Compare picker", async () => {
		await openShotPicker();

		expect(await screen.findByText("Guji Hambela · 1:2.0 · 21 s from drip · grind 12")).toBeOnTheScreen();
	});
});

describe("a search in the Compare picker", () => {
	beforeEach(async () => {
		const app = await startAppWithShot({});
		await renderBagDetail(app);
		await act(async () => addShot(app, await addBag(app, { name: "Red Brick" })));
		await openShotPicker();
	});

	it("shows a matched bag name once", async () => {
		await fillField("Search by bag or notes", "brick");

		expect(await screen.findByText("Red Brick · 1:2.0 · 28 s · grind 12")).toBeOnTheScreen();
	});

	it("says what to search for when nothing matches", async () => {
		await fillField("Search by bag or notes", "Sep");

		expect(await screen.findByText(/Try a coffee, a roaster or a word from your notes/)).toBeOnTheScreen();
	});
});

describe("the shot form", () => {
	it("keeps a measured time when the advice is applied", async () => {
		await renderApp(await startAppWithShot(TASTES.under));
		await pressButton("New shot");
		await fillField("Time", "31");

		await pressButton("Try it");

		await screen.findByDisplayValue("39");
		expect(screen.getByLabelText("Time")).toHaveDisplayValue("31");
	});

	it("has no Try it while the form already holds the advised recipe", async () => {
		await renderApp(await startAppWithShot({ extraction: 0, strength: 0 }));

		await pressButton("New shot");

		await screen.findByText("Already set");
		expect(screen.queryByRole("button", { name: "Try it" })).toBeNull();
	});

	it("offers Try it once the form differs from the advised recipe", async () => {
		await renderApp(await startAppWithShot({ extraction: 0, strength: 0 }));
		await pressButton("New shot");

		await pressButton("Increase yield");

		expect(await screen.findByRole("button", { name: "Try it" })).toBeOnTheScreen();
	});

	it("gives no advice when the user chose to repeat a recipe", async () => {
		await renderBagDetail(await startAppWithShot(TASTES.under));

		await pressButton("Pull this again");

		await screen.findByRole("button", { name: "Save shot" });
		expect(screen.queryByRole("button", { name: "Try it" })).toBeNull();
	});
});
