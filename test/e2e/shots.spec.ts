import { buildBag, buildSetup, buildShot } from "@/dev/sample/records";

import { getBagCard, openBagSegment, submitBagForm } from "./support/bagActions";
import { expect, test } from "./support/oneShotFixture";
import { getTextField } from "./support/pageActions";
import { fillRecipe, getShotRows, logShot, openNewShot, saveShot } from "./support/shotActions";

test("acceptance 2: first shot", async ({ account, openDevice }) => {
	await account.pushRecords([buildBag()]);
	const { page } = await openDevice({ account });
	await openBagSegment(page, "Unopened");
	await expect(getBagCard(page, "Guji Hambela")).toContainText("250 g");

	await page.getByRole("tab", { name: "Shots" }).click();
	await logShot(page, { Dose: "18", Yield: "36" });
	await expect(page.getByRole("group", { name: "Shot summary" })).toContainText("1:2.0");

	await page.getByRole("button", { name: "Back" }).click();
	await openBagSegment(page, "Open");
	await expect(getBagCard(page, "Guji Hambela")).toContainText("232 g");
});

test("acceptance 3: dose validation", async ({ device: { page } }) => {
	await openNewShot(page);
	await getTextField(page, "Dose").fill("45");
	await page.getByRole("button", { name: "Save shot" }).click();
	await expect(page.getByRole("alert")).toContainText("Dose must be between 5 and 30 g");

	await page.getByRole("button", { name: "Close" }).click();
	await page.getByRole("button", { name: "Discard" }).click();
	await expect(getShotRows(page)).toHaveCount(1);
});

test("a bag and a setup can be added without losing the form", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await openNewShot(page);
	await fillRecipe(page, { Yield: "45" });

	await page.getByRole("button", { name: "Bag: Choose a bag" }).click();
	await page.getByRole("button", { name: "Add bag" }).click();
	await submitBagForm(page, { name: "Huila Decaf" });
	await page.getByRole("button", { name: "Setup: No setup" }).click();
	await page.getByRole("button", { name: "New setup" }).click();
	await page.getByRole("textbox", { name: "Name" }).fill("Travel kit");
	await page.getByRole("button", { name: "Save setup" }).click();
	await expect(page.getByRole("button", { name: "Setup: Travel kit" })).toBeVisible();
	await saveShot(page);

	await expect(page.getByRole("group", { name: "Shot summary" })).toContainText(
		/Huila Decaf.*Travel kit.*1:2\.5/,
	);
});

test("changing the bag fills the untouched fields from its recipe", async ({ account, openDevice }) => {
	const [bag, decaf] = [buildBag(), buildBag({ name: "Huila Decaf" })];
	const decafShot = buildShot(decaf, { dose_g: 17, grind: "10", pulled_at: "2026-03-01T08:00:00Z" });
	await account.pushRecords([bag, decaf, buildShot(bag), decafShot]);
	const { page } = await openDevice({ account });
	await expect(getShotRows(page)).toHaveCount(2);

	await openNewShot(page);
	await getTextField(page, "Dose").fill("19");
	await page.getByRole("button", { name: "Bag: Guji Hambela" }).click();
	await page.getByRole("radio", { name: "Huila Decaf" }).click();

	await expect(getTextField(page, "Grind")).toHaveValue("10");
	await expect(getTextField(page, "Dose")).toHaveValue("19");
});

test("emptying a bag offers to complete it, and deleting the shot returns only what was left", async ({
	account,
	openDevice,
}) => {
	const bag = buildBag({ weight_g: 28 });
	await account.pushRecords([bag, buildShot(bag)]);
	const { page } = await openDevice({ account });
	await expect(getShotRows(page)).toHaveCount(1);

	await logShot(page);
	await expect(page.getByText("Mark completed?")).toBeVisible();

	await page.getByRole("button", { name: "Delete" }).click();
	await page.getByRole("button", { name: "Delete shot" }).click();
	await openBagSegment(page, "Open");
	await expect(getBagCard(page, "Guji Hambela")).toContainText("10 g");
});

test("a shot logged for yesterday evening is listed under that local day", async ({
	account,
	openDevice,
}) => {
	const bag = buildBag();
	await account.pushRecords([bag, buildShot(bag, { pulled_at: "2026-03-11T07:00:00-05:00" })]);
	const { page } = await openDevice({
		account,
		timezoneId: "America/Chicago",
		time: new Date("2026-03-11T09:00:00-05:00"),
	});
	await expect(getShotRows(page)).toHaveCount(1);

	await openNewShot(page);
	await page.getByRole("button", { name: "Date and time: Now" }).click();
	await page.getByLabel("Selected date").fill("2026-03-10T19:30");
	await page.getByRole("button", { name: "Done" }).click();
	await saveShot(page);
	await page.getByRole("button", { name: "Back" }).click();

	await expect(page.getByTestId("shot-list")).toHaveText(/Today.*7:00.*Yesterday.*19:30/);
});

test("the list narrows by bag, by setup and by search", async ({ account, openDevice }) => {
	const [bag, decaf, setup] = [buildBag(), buildBag({ name: "Huila Decaf" }), buildSetup()];
	const shots = [
		buildShot(decaf),
		buildShot(bag),
		buildShot(bag, {}, setup),
		buildShot(bag, { notes: "Crème brûlée" }, setup),
	];
	await account.pushRecords([setup, bag, decaf, ...shots]);
	const { page } = await openDevice({ account });
	await expect(getShotRows(page)).toHaveCount(4);

	await page.getByRole("button", { name: "All bags" }).click();
	await page.getByRole("radio", { name: "Guji Hambela" }).click();
	await expect(getShotRows(page)).toHaveCount(3);

	await page.getByRole("button", { name: "All setups" }).click();
	await page.getByRole("radio", { name: "Morning bar" }).click();
	await expect(getShotRows(page)).toHaveCount(2);

	await page.getByRole("button", { name: "Search" }).click();
	await page.getByRole("textbox", { name: "Search shots" }).fill("CREME");
	await expect(getShotRows(page)).toHaveCount(1);
});

test("a filter also replaces the rows below the screen", async ({ account, openDevice }) => {
	const [bag, decaf] = [buildBag(), buildBag({ name: "Huila Decaf" })];
	const shots = Array.from({ length: 30 }, (_, index) => buildShot(index % 2 === 0 ? bag : decaf));
	await account.pushRecords([bag, decaf, ...shots]);
	const { page } = await openDevice({ account });
	await expect(getShotRows(page).nth(9)).toBeAttached();

	await page.getByRole("button", { name: "All bags" }).click();
	await page.getByRole("radio", { name: "Huila Decaf" }).click();

	await expect(getShotRows(page).filter({ hasText: "Guji Hambela" })).toHaveCount(0);
});

test("a search keeps its focus while its results scroll to the top", async ({ account, openDevice }) => {
	const bag = buildBag();
	await account.pushRecords([bag, ...Array.from({ length: 20 }, () => buildShot(bag))]);
	const { page } = await openDevice({ account });
	await getShotRows(page).first().hover();
	await page.mouse.wheel(0, 900);
	await expect(page.getByTestId("shot-list-header")).not.toBeInViewport();

	await page.getByRole("button", { name: "Search" }).click();
	await page.keyboard.type("guji", { delay: 100 });

	await expect(page.getByTestId("shot-list-header")).toBeInViewport();
	await expect(page.getByRole("textbox", { name: "Search shots" })).toBeFocused();
});

test("an open shot says so when another device deletes it", async ({ account, openDevice }) => {
	const bag = buildBag();
	const shot = buildShot(bag);
	await account.pushRecords([bag, shot]);
	const device = await openDevice({ account });
	await getShotRows(device.page).click();

	await device.goOffline();
	const deletedAt = new Date().toISOString();
	await account.pushRecords([{ ...shot, updated_at: deletedAt, deleted_at: deletedAt }]);
	await device.goOnline();

	await expect(device.page.getByRole("heading", { name: "This shot was deleted" })).toBeVisible();
});

test("an empty bag picker shows its message", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await openNewShot(page);
	await page.getByRole("button", { name: "Bag: Choose a bag" }).click();
	await expect(page.getByText("You have no open or unopened bags.")).toBeInViewport({ ratio: 1 });
});
