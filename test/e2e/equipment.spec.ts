import type { Page } from "@playwright/test";

import type { Account } from "@/dev/backend/account";
import { buildBag, buildEquipment, buildSetup, buildShot } from "@/dev/sample/records";

import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/pageActions";
import { getShotRows } from "./support/shotActions";

/** Seeds three shots pulled with a Niche Zero, and a second grinder that no shot used. */
async function seedJournal(account: Account) {
	const usedGrinder = buildEquipment({ brand: "Niche", model: "Zero" });
	const unusedGrinder = buildEquipment({ brand: "1Zpresso", model: "JX-Pro" });
	const setup = buildSetup({ name: "Morning bar", grinder_id: usedGrinder.id });
	const bag = buildBag();
	const shots = [34, 36, 38].map((yield_g) => buildShot(bag, { yield_g }, setup));
	await account.pushRecords([usedGrinder, unusedGrinder, setup, bag, ...shots]);
}

async function expectEveryShotToShow(page: Page, equipmentName: string) {
	await page.getByRole("tab", { name: "Shots" }).click();
	await expect(getShotRows(page)).toHaveCount(3);
	for (const row of await getShotRows(page).all()) {
		await row.click();
		await expect(page.getByRole("button", { name: "Duplicate as new shot" })).toBeVisible();
		await expect(page.getByText(equipmentName, { exact: true }).filter({ visible: true })).toBeVisible();
		await pressButton(page, "Back");
	}
}

/** Starts and ends on the Equipment tab. */
async function expectGrinderOptions(page: Page, expectedNames: string[]) {
	await pressButton(page, "New setup");
	await pressButton(page, "Grinder: Choose");
	const options = page.getByRole("dialog", { name: "Choose a grinder" }).getByRole("radio");
	await expect.poll(async () => (await options.allTextContents()).sort()).toEqual(expectedNames);
	await page.getByRole("button", { name: "Dismiss" }).click({ position: { x: 10, y: 10 } });
	await pressButton(page, "Close");
}

test("acceptance 6: retire grinder", async ({ account, openDevice }) => {
	await seedJournal(account);
	const { page } = await openDevice({ account });

	await page.getByRole("tab", { name: "Equipment" }).click();
	await page.getByRole("button", { name: "Niche Zero 3 shots" }).click();
	await pressButton(page, "Edit grinder");
	await pressButton(page, "Retire");
	await pressButton(page, "Close");
	await pressButton(page, "Back");
	await expect(page.getByTestId("Retired entry")).toContainText("Niche Zero");
	await expectGrinderOptions(page, ["1Zpresso JX-Pro"]);
	await expectEveryShotToShow(page, "Niche Zero");

	await page.getByRole("tab", { name: "Equipment" }).click();
	await pressButton(page, "Restore Niche Zero");
	await expectGrinderOptions(page, ["1Zpresso JX-Pro", "Niche Zero"]);
});

test("a dial corrected on one phone sets the step on another", async ({ account, openDevice }) => {
	await seedJournal(account);
	const { page } = await openDevice({ account });
	await page.getByRole("tab", { name: "Equipment" }).click();
	await page.getByRole("button", { name: "Niche Zero 3 shots" }).click();
	await pressButton(page, "Smallest step: 1");
	await page.getByRole("textbox", { name: "Smallest step" }).fill("0,25");
	const pushResponse = page.waitForResponse(
		(response) => response.request().method() === "POST" && response.url().includes("/push"),
	);
	await pressButton(page, "Save dial");
	await pushResponse;

	const { page: otherPage } = await openDevice({ account });
	await expect(getShotRows(otherPage)).toHaveCount(3);
	await pressButton(otherPage, "New shot");
	await pressButton(otherPage, "Recent setting 12");
	await pressButton(otherPage, "Decrease grind");
	await expect(otherPage.getByRole("textbox", { name: "Grind" })).toHaveValue("11.75");
});

test("editing a setup changes no past shot", async ({ account, openDevice }) => {
	await seedJournal(account);
	const { page } = await openDevice({ account });

	await page.getByRole("tab", { name: "Equipment" }).click();
	await page.getByRole("button", { name: "Morning bar" }).click();
	await pressButton(page, "Grinder: Niche Zero");
	await page.getByRole("radio", { name: "1Zpresso JX-Pro" }).click();
	await pressButton(page, "Save setup");

	await expect(page.getByRole("button", { name: "Morning bar 1Zpresso JX-Pro" })).toBeVisible();
	await expectEveryShotToShow(page, "Niche Zero");
});

test("missing items can be added from a setup's pickers without losing the form", async ({
	account,
	openDevice,
}) => {
	const { page } = await openDevice({ account });
	await page.getByRole("tab", { name: "Equipment" }).click();
	await pressButton(page, "New setup");
	await page.getByRole("textbox", { name: "Name" }).fill("Travel kit");

	await pressButton(page, "Grinder: Choose");
	await pressButton(page, "New grinder");
	await page.getByRole("textbox", { name: "Model" }).fill("JX-Pro");
	await pressButton(page, "Save item");
	await pressButton(page, "Add accessories");
	await pressButton(page, "New accessory");
	await page.getByRole("textbox", { name: "Model" }).fill("Puck screen");
	await pressButton(page, "Save item");
	await expect(page.getByRole("button", { name: "Remove Puck screen" })).toBeVisible();
	await pressButton(page, "Save setup");

	await expect(
		page.getByRole("button", { name: "Travel kit JX-Pro · Puck screen", exact: true }),
	).toBeVisible();
});
