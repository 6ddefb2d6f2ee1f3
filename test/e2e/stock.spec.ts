import type { Page } from "@playwright/test";

import { buildBag, buildCoffeeUse, buildPortionBatch, buildShot } from "@/dev/sample/records";

import { openBagDetail } from "./support/bagActions";
import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/pageActions";
import { timeShot } from "./support/shotActions";

const bag = buildBag({ weight_g: 250, status: "open", roast_date: "2026-01-01" });

function getStockCard(page: Page) {
	return page.getByRole("group", { name: "Stock" });
}

test("a filter brew comes off the bag", async ({ account, openDevice }) => {
	await account.pushRecords([bag]);
	const { page } = await openDevice({ account });
	await openBagDetail(page);
	await pressButton(page, "Used elsewhere");
	await page.getByRole("textbox", { name: "Amount" }).fill("16");
	await pressButton(page, "Save use");
	await expect(getStockCard(page)).toContainText("In the bag234g");
});

test("a use can be corrected", async ({ account, openDevice }) => {
	await account.pushRecords([bag, buildCoffeeUse(bag, { amount_g: 160 })]);
	const { page } = await openDevice({ account });
	await openBagDetail(page);
	await getStockCard(page).getByRole("button", { name: "Filter" }).click();
	await page.getByRole("textbox", { name: "Amount" }).fill("16");
	await pressButton(page, "Save use");
	await expect(getStockCard(page)).toContainText("In the bag234g");
});

test("a deleted use goes back into the bag", async ({ account, openDevice }) => {
	await account.pushRecords([bag, buildCoffeeUse(bag)]);
	const { page } = await openDevice({ account });
	await openBagDetail(page);
	await getStockCard(page).getByRole("button", { name: "Filter" }).click();
	await pressButton(page, "Delete this use");
	await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
	await expect(getStockCard(page)).toContainText("In the bag250g");
});

test("freezing 10 × 18 g leaves 70 g in the bag", async ({ account, openDevice }) => {
	await account.pushRecords([bag]);
	const { page } = await openDevice({ account });
	await openBagDetail(page);
	await pressButton(page, "Freeze portions");
	await page.getByRole("textbox", { name: "Portions" }).fill("10");
	await pressButton(page, "Save batch");
	await expect(getStockCard(page)).toContainText("In the bag70gFrozen10 × 18g");
});

test("a shot takes a portion with no extra tap, at the age that it was frozen", async ({
	account,
	openDevice,
}) => {
	const batch = buildPortionBatch(bag, { portion_count: 12, freeze_date: "2026-01-15" });
	await account.pushRecords([bag, buildShot(bag), batch]);
	const { page } = await openDevice({ account });
	await pressButton(page, "Pull this shot");
	await timeShot(page, 28);
	await expect(page.getByRole("radio", { name: "Frozen portion · 12 left" })).toBeChecked();
	await pressButton(page, "Save shot");
	await expect(page.getByText("(14 unfrozen)")).toBeVisible();
});
