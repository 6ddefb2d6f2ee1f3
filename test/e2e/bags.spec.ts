import type { Page } from "@playwright/test";

import { buildBag, buildSetup, buildShot } from "@/dev/sample/records";

import { addBag, getBagCard, openBagDetail, openBagSegment, saveBagForm } from "./support/bagActions";
import { expect, test } from "./support/fixtures";
import { getTextField, pressButton } from "./support/pageActions";
import { fillRecipe, getShotRows, saveShot } from "./support/shotActions";

const OLDER_PULLED_AT = "2026-03-01T08:00:00.000Z";

/** Starts on the detail of a bag without shots, and ends on Shot detail. */
async function pullFirstShot(page: Page, dose: string) {
	await pressButton(page, "Pull the first shot");
	await fillRecipe(page, { Dose: dose });
	await saveShot(page);
}

async function deleteAndConfirm(page: Page) {
	await page.getByRole("button", { name: /^Delete/ }).click();
	await page
		.getByRole("dialog")
		.getByRole("button", { name: /^Delete/ })
		.click();
}

test("acceptance 1: new account, first bag", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await expect(page.getByText("No shots yet — add a bag, then pull your first shot.")).toBeVisible();

	await addBag(page, { weight: "250" });

	await expect(page.getByRole("tab", { name: "Unopened 1", selected: true })).toBeVisible();
	await expect(getBagCard(page)).toContainText("250 g");
});

test("acceptance 7: latest recipe", async ({ account, openDevice }) => {
	const bag = buildBag();
	const setup = buildSetup({ name: "Morning bar" });
	const newerShot = buildShot(bag, { dose_g: 18, yield_g: 38, time_s: 30, grind: "12.5" }, setup);
	const olderShot = buildShot(bag, {
		dose_g: 17,
		yield_g: 34,
		time_s: 23,
		grind: "14",
		pulled_at: OLDER_PULLED_AT,
	});
	await account.pushRecords([setup, bag, newerShot, olderShot]);
	const { page } = await openDevice({ account });
	const latestRecipe = page.getByRole("group", { name: "Latest recipe" });

	await openBagDetail(page);
	await expect(latestRecipe).toContainText(
		["Morning bar", "Dose18g", "Yield38g", "Time30s", "Grind12.5"].join(""),
	);

	await getShotRows(page).filter({ hasText: "18 → 38 g" }).click();
	await deleteAndConfirm(page);
	await expect(latestRecipe).toContainText(
		["No setup", "Dose17g", "Yield34g", "Time23s", "Grind14"].join(""),
	);
});

test("three 18.1 g shots from 250 g leave 195.7 g", async ({ account, openDevice }) => {
	const bag = buildBag({ weight_g: 250 });
	await account.pushRecords([bag, buildShot(bag, { dose_g: 18.1 }), buildShot(bag, { dose_g: 18.1 })]);
	const { page } = await openDevice({ account });

	await openBagDetail(page);
	await pressButton(page, "Pull this again");
	await saveShot(page);
	await pressButton(page, "Back");

	await expect(page.getByTestId("bag-summary")).toContainText("195.7 g");
});

test("an 18 g shot after Remaining is set to 120 g leaves 102 g, offline", async ({
	account,
	openDevice,
}) => {
	await account.pushRecords([buildBag()]);
	const device = await openDevice({ account });
	const { page } = device;
	await openBagDetail(page, "Unopened");
	await device.goOffline();

	await pressButton(page, "Edit bag");
	await page.getByRole("textbox", { name: "Remaining" }).fill("120");
	await saveBagForm(page);
	await pullFirstShot(page, "18");
	await pressButton(page, "Back");

	await expect(page.getByTestId("bag-summary")).toContainText("102 g");
});

test("an 18 g shot from 10 g offers Mark completed, and deleting it restores 10 g", async ({
	account,
	openDevice,
}) => {
	await account.pushRecords([buildBag({ weight_g: 250, adjustment_g: -240, status: "open" })]);
	const { page } = await openDevice({ account });
	const summary = page.getByTestId("bag-summary");

	await openBagDetail(page);
	await pullFirstShot(page, "18");
	await expect(page.getByRole("button", { name: "Mark completed" })).toBeVisible();
	await pressButton(page, "Back");
	await expect(summary.getByText("0 g", { exact: true })).toBeVisible();
	await expect(page.getByText("Mark completed?")).toBeVisible();

	await getShotRows(page).click();
	await deleteAndConfirm(page);
	await expect(summary.getByText("10 g", { exact: true })).toBeVisible();
	await expect(page.getByText("Mark completed?")).toBeHidden();
});

test("moving a shot to another bag corrects both bags", async ({ account, openDevice }) => {
	const sourceBag = buildBag({ name: "Guji Hambela", status: "open" });
	await account.pushRecords([
		sourceBag,
		buildBag({ name: "Huila Decaf" }),
		buildShot(sourceBag, { dose_g: 18 }),
	]);
	const { page } = await openDevice({ account });

	await getShotRows(page).click();
	await page.getByRole("button", { name: /^Edit/ }).click();
	await page.getByRole("button", { name: /^Bag/ }).click();
	await page.getByRole("radio", { name: "Huila Decaf" }).click();
	await saveShot(page);
	await pressButton(page, "Back");

	await openBagSegment(page, "Open");
	await expect(getBagCard(page, "Guji Hambela")).toContainText("250 g");
	await expect(getBagCard(page, "Huila Decaf")).toContainText("232 g");
});

test("the best-rated shot can be repeated beside the latest", async ({ account, openDevice }) => {
	const bag = buildBag();
	const bestShot = buildShot(bag, { yield_g: 41, rating: 5, pulled_at: OLDER_PULLED_AT });
	await account.pushRecords([bag, bestShot, buildShot(bag, { yield_g: 33, rating: 2 })]);
	const { page } = await openDevice({ account });

	await openBagDetail(page);
	await pressButton(page, "Repeat best shot");

	await expect(getTextField(page, "Yield")).toHaveValue("41");
});

test.describe("Pull this again on a completed bag", () => {
	let page: Page;

	test.beforeEach(async ({ account, openDevice }) => {
		const completedBag = buildBag({ name: "Guji Hambela", status: "completed" });
		const openBag = buildBag({ name: "Huila Decaf" });
		const shots = [buildShot(completedBag, { yield_g: 41 }), buildShot(openBag, { yield_g: 33 })];
		await account.pushRecords([completedBag, openBag, ...shots]);
		({ page } = await openDevice({ account }));
		await openBagDetail(page, "Completed");
		await pressButton(page, "Pull this again");
	});

	test("can reopen the bag for the shot", async () => {
		await pressButton(page, "Reopen and pull");
		await saveShot(page);
		await pressButton(page, "Back");

		await expect(page.getByRole("heading", { name: "2 shots" })).toBeVisible();
		await expect(page.getByRole("button", { name: "Mark completed" })).toBeVisible();
	});

	test("can use the recipe with another bag", async () => {
		await pressButton(page, "Use another bag");
		await page.getByRole("button", { name: /^Bag/ }).click();
		await page.getByRole("radio", { name: "Huila Decaf" }).click();

		await expect(page.getByRole("button", { name: /^Bag.*Huila Decaf/ })).toBeVisible();
		await expect(getTextField(page, "Yield")).toHaveValue("41");
	});
});

test("each new bag is shown under Unopened, whichever segment it was added from", async ({
	account,
	openDevice,
}) => {
	const { page } = await openDevice({ account });
	await addBag(page, { name: "Guji Hambela" });
	await openBagSegment(page, "Completed");

	await addBag(page, { name: "Huila Decaf" });

	await expect(getBagCard(page, "Huila Decaf")).toBeVisible();
});

test("a bag that another device deletes during an edit is restored by saving", async ({
	account,
	openDevice,
}) => {
	const bag = buildBag();
	await account.pushRecords([bag]);
	const device = await openDevice({ account });
	const { page } = device;
	await openBagDetail(page, "Unopened");
	await device.goOffline();
	await pressButton(page, "Edit bag");
	await page.getByRole("textbox", { name: "Origin" }).fill("Ethiopia");

	const deletedAt = new Date().toISOString();
	await account.pushRecords([{ ...bag, updated_at: deletedAt, deleted_at: deletedAt }]);
	await device.goOnline();
	await expect(page.getByText("This bag was deleted on another phone. Saving adds it back.")).toBeVisible();
	await saveBagForm(page);

	await expect
		.poll(() => account.pullRecords())
		.toMatchObject([{ id: bag.id, deleted_at: null, fields: { origin: "Ethiopia" } }]);
});
