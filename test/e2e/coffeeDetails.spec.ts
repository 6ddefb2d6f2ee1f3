import type { Page } from "@playwright/test";

import { drawBagPhoto } from "@/dev/sample/drawBagPhoto";
import { buildBag, buildShot } from "@/dev/sample/records";

import { getBagCard, openBagDetail, openBagSegment, saveBagForm, submitBagForm } from "./support/bagActions";
import { expect, test } from "./support/fixtures";
import { getButton, pressButton } from "./support/pageActions";
import { getShotRows, saveShot } from "./support/shotActions";

function getTextbox(page: Page, name: string) {
	return page.getByRole("textbox", { name, exact: true });
}

async function openNewBag(page: Page) {
	await page.getByRole("tab", { name: "Bags" }).click();
	await pressButton(page, "Add bag");
}

/** Opens it from a new bag that costs €20. */
async function openCurrencyPicker(page: Page) {
	await openNewBag(page);
	await pressButton(page, "More details");
	await getTextbox(page, "Price").fill("€20");
	await pressButton(page, "Currency: EUR");
}

test("a suggestion and a weight shortcut leave only the name to type", async ({ account, openDevice }) => {
	await account.pushRecords([buildBag({ roaster: "North Kiln" })]);
	const { page } = await openDevice({ account });
	await openNewBag(page);

	await pressButton(page, "Use North Kiln");
	await page.keyboard.type("Huila");
	await pressButton(page, "12 oz");
	await saveBagForm(page);

	await expect(getBagCard(page, "Huila")).toContainText(/North Kiln.*340 g/);
});

test("a price typed as 1,800 yen gives ¥130 a shot", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await openNewBag(page);

	await pressButton(page, "More details");
	await getTextbox(page, "Price").fill("1,800 yen");
	await submitBagForm(page);

	await expect(getBagCard(page)).toContainText("¥130 a shot");
});

test("the currency list fills its sheet", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });

	await openCurrencyPicker(page);

	await expect(page.getByRole("dialog").getByRole("radio").nth(10)).toBeInViewport();
});

test("a currency can be found by its country", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await openCurrencyPicker(page);

	await page.getByLabel("Search currencies").fill("australia");
	await page.getByRole("radio", { name: "AUD" }).click();

	await expect(page.getByText("A$20.00 for the bag")).toBeVisible();
});

test("a bag's photo reaches another device", async ({ account, openDevice }) => {
	const device = await openDevice({ account });
	await openNewBag(device.page);
	await pressButton(device.page, "More details");
	await device.pickPhoto(getButton(device.page, "Library"), await drawBagPhoto());
	await expect(getButton(device.page, "Remove photo")).toBeVisible();
	await Promise.all([device.page.waitForResponse(/bags\/.+\/photo/), submitBagForm(device.page)]);

	const { page } = await openDevice({ account });
	await openBagSegment(page, "Unopened");

	await expect(getBagCard(page).locator("img")).toBeVisible();
});

test("a new bag keeps its input when the app is killed behind the camera", async ({
	account,
	openDevice,
}) => {
	const device = await openDevice({ account });
	const { page } = device;
	await openNewBag(page);
	await getTextbox(page, "Coffee name").fill("Nyeri AA");
	await pressButton(page, "More details");
	await Promise.all([page.waitForEvent("filechooser"), pressButton(page, "Camera")]);

	await device.launchApp();
	await openNewBag(page);

	await expect(getTextbox(page, "Coffee name")).toHaveValue("Nyeri AA");
});

test("completing a bag records its verdict", async ({ account, openDevice }) => {
	await account.pushRecords([buildBag({ status: "open" })]);
	const { page } = await openDevice({ account });
	await openBagDetail(page);

	await pressButton(page, "Mark completed");
	const sheet = page.getByRole("dialog", { name: "How was Guji Hambela?" });
	await sheet.getByRole("radio", { name: "4 stars" }).click();
	await sheet.getByRole("radio", { name: "Would buy again" }).click();
	await sheet.getByRole("button", { name: "Mark completed" }).click();
	await pressButton(page, "Back");
	await openBagSegment(page, "Completed");

	await expect(getBagCard(page)).toContainText("Would buy again★ 4.0");
});

test("the favourite of 83 completed bags is three taps from the Bags tab", async ({
	account,
	openDevice,
}) => {
	const favourite = buildBag({
		name: "Nyeri AA",
		status: "completed",
		rating: 5,
		created_at: "2020-01-01T08:00:00.000Z",
	});
	const others = Array.from({ length: 82 }, () => buildBag({ status: "completed", rating: 3 }));
	await account.pushRecords([favourite, ...others]);
	const { page } = await openDevice({ account });

	await openBagSegment(page, "Completed");
	await pressButton(page, "Sort");
	await page.getByRole("radio", { name: "Rating" }).click();

	await expect(getBagCard(page, "Nyeri AA")).toBeInViewport();
});

test("with TDS switched on, 18 → 36 g at 10% shows a 20% extraction yield", async ({
	account,
	openDevice,
}) => {
	const bag = buildBag();
	await account.pushRecords([bag, buildShot(bag, { dose_g: 18, yield_g: 36 })]);
	const { page } = await openDevice({ account });
	await page.getByRole("tab", { name: "Settings" }).click();
	await page.getByRole("radiogroup", { name: "Record TDS" }).getByRole("radio", { name: "On" }).click();
	await page.getByRole("tab", { name: "Shots" }).click();

	await getShotRows(page).click();
	await page.getByRole("button", { name: /^Edit/ }).click();
	await getTextbox(page, "TDS").fill("10");
	await saveShot(page);

	await expect(page.getByText("TDS 10% · 20% extraction yield")).toBeVisible();
});
