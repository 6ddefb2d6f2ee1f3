import type { Page } from "@playwright/test";

import { getPlotPosition } from "@/app/adapters/primary/react/features/taste/compassGeometry";
import type { CompassPoint } from "@/contract/compass";
import { buildBag, buildEquipment, buildSetup, buildShot } from "@/dev/sample/records";

import { openBagDetail } from "./support/bagActions";
import { expect, test } from "./support/fixtures";
import { getTextField, pressButton } from "./support/pageActions";
import { fillRecipe, getShotRows, openNewShot, saveShot, tapCompass } from "./support/shotActions";

function getNextShotCard(page: Page) {
	return page.getByRole("group", { name: "Next shot" });
}

async function finishShot(page: Page, seconds: string, taste: CompassPoint) {
	await getTextField(page, "Time").fill(seconds);
	await tapCompass(page, getPlotPosition(taste, 1));
	await saveShot(page);
}

test("a bag is dialled in over four shots through Try it, offline", async ({ account, openDevice }) => {
	await account.pushRecords([buildBag()]);
	const device = await openDevice({ account });
	const { page } = device;
	await openBagDetail(page, "Unopened");
	await device.goOffline();

	await pressButton(page, "Pull the first shot");
	await fillRecipe(page, { Yield: "34", Grind: "15" });
	await finishShot(page, "19", { extraction: -4, strength: -3 });
	await expect(getNextShotCard(page)).toContainText("Grind finer: 15 → 13");
	await expect(getNextShotCard(page)).toContainText(/Expect \d+–\d+ s/);

	await pressButton(page, "Try it");
	await expect(getTextField(page, "Grind")).toHaveValue("13");
	await expect(page.getByText("was 15", { exact: true })).toBeInViewport();
	await finishShot(page, "27", { extraction: -2, strength: 2 });
	await expect(getNextShotCard(page)).toContainText("Pull longer: 34 → 38 g");

	await pressButton(page, "Try it");
	await expect(getTextField(page, "Yield")).toHaveValue("38");
	await finishShot(page, "30", { extraction: 2, strength: -1 });
	await expect(getNextShotCard(page)).toContainText("so go between them");

	await pressButton(page, "Try it");
	await expect(getTextField(page, "Yield")).toHaveValue("36");
	await finishShot(page, "29", { extraction: 0, strength: 0 });
	await expect(getNextShotCard(page)).toContainText("Keep it");

	await pressButton(page, "Back");
	await expect(page.getByRole("group", { name: "Dial-in" })).toContainText("Dialled in on shot 4");
	await expect(
		page.getByRole("img", { name: "Time by shot, ending with 19 s, 27 s, 30 s, 29 s" }),
	).toBeVisible();
	await expect(getShotRows(page).filter({ hasText: "−2 g yield · −1 s" })).toBeVisible();
});

test("the form applies its advice only when asked, and moves no input", async ({ account, openDevice }) => {
	const bag = buildBag();
	await account.pushRecords([bag, buildShot(bag, { yield_g: 34, extraction: -2, strength: 2 })]);
	const { page } = await openDevice({ account });
	await expect(getShotRows(page)).toHaveCount(1);
	await openNewShot(page);
	const grindBox = await getTextField(page, "Grind").boundingBox();
	await expect(getTextField(page, "Yield")).toHaveValue("34");

	await pressButton(page, "Try it");

	await expect(getTextField(page, "Yield")).toHaveValue("38");
	expect(await getTextField(page, "Grind").boundingBox()).toEqual(grindBox);
});

test("a new bag starts from what worked for the same coffee", async ({ account, openDevice }) => {
	const grinder = buildEquipment();
	const setup = buildSetup({ grinder_id: grinder.id });
	const earlierBag = buildBag({ status: "completed" });
	await account.pushRecords([
		grinder,
		setup,
		earlierBag,
		buildShot(earlierBag, { grind: "4,5" }, setup),
		buildBag(),
	]);
	const { page } = await openDevice({ account });
	await openBagDetail(page, "Unopened");
	await expect(page.getByRole("group", { name: "Starting recipe" })).toContainText(
		"What worked for this coffee last time",
	);

	await pressButton(page, "Try it");

	await expect(getTextField(page, "Grind")).toHaveValue("4,5");
});

test("a shot is compared with a shot of another bag", async ({ account, openDevice }) => {
	const bag = buildBag();
	const decaf = buildBag({ name: "Huila Decaf" });
	await account.pushRecords([bag, decaf, buildShot(bag, { yield_g: 38 }), buildShot(decaf, { yield_g: 34 })]);
	const { page } = await openDevice({ account });
	await openBagDetail(page);

	await pressButton(page, "Compare shots");
	await pressButton(page, "Left shot: Choose a shot");
	await page.getByRole("radio", { name: "Huila Decaf" }).click();

	await expect(page.getByRole("group", { name: "Yield: 34 g versus 38 g" })).toContainText("+4 g");
});

test("a shot to compare is chosen by its taste", async ({ account, openDevice }) => {
	const bag = buildBag();
	await account.pushRecords([
		bag,
		buildShot(bag, { yield_g: 40, extraction: 0, strength: 0, pulled_at: "2026-03-01T08:00:00.000Z" }),
		buildShot(bag, { yield_g: 34, pulled_at: "2026-03-02T08:00:00.000Z" }),
		buildShot(bag, { yield_g: 36 }),
	]);
	const { page } = await openDevice({ account });
	await openBagDetail(page);
	await pressButton(page, "Compare shots");

	await page.getByRole("button", { name: "Left shot" }).click();
	await page.getByRole("radio", { name: "Balanced" }).click();

	await expect(page.getByRole("group", { name: "Yield: 40 g versus 36 g" })).toBeVisible();
});

test("a search for a shot to compare shows the matched text", async ({ account, openDevice }) => {
	const bag = buildBag();
	await account.pushRecords([bag, buildShot(bag, { notes: "Like iced tea" }), buildShot(bag)]);
	const { page } = await openDevice({ account });
	await openBagDetail(page);
	await pressButton(page, "Compare shots");

	await page.getByRole("button", { name: "Left shot" }).click();
	await page.getByRole("textbox", { name: "Search by bag or notes" }).fill("tea");

	await expect(page.getByRole("radio", { name: "Like iced tea" })).toBeVisible();
});
