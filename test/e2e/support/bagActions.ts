import { expect, type Locator, type Page } from "@playwright/test";

export interface BagInput {
	roaster?: string;
	name?: string;
	weight?: string;
	/** A calendar date, such as "2026-03-01". */
	roastDate?: string;
}

export type BagSegment = "Open" | "Unopened" | "Completed";

const DEFAULT_BAG = { roaster: "Harbour Lane", name: "Guji Hambela", weight: "250" };

export async function pickDate(page: Page, fieldLabel: string, calendarDate: string) {
	await page.getByRole("button", { name: `${fieldLabel}:` }).click();
	const dialog = page.getByRole("dialog", { name: fieldLabel });
	await dialog.getByLabel("Selected date").fill(calendarDate);
	await dialog.getByRole("button", { name: "Done" }).click();
}

/** Fills and saves the bag form that is on screen. */
export async function submitBagForm(page: Page, input: BagInput = {}) {
	const { roaster, name, weight, roastDate } = { ...DEFAULT_BAG, ...input };
	await page.getByRole("textbox", { name: "Roaster" }).fill(roaster);
	await page.getByRole("textbox", { name: "Coffee name" }).fill(name);
	await page.getByRole("textbox", { name: "Weight" }).fill(weight);
	if (roastDate) await pickDate(page, "Roast date", roastDate);
	await saveBagForm(page);
}

export async function saveBagForm(page: Page) {
	const saveButton = page.getByRole("button", { name: "Save bag" });
	await saveButton.click();
	await expect(saveButton).toBeHidden();
}

/** Starts on any tab, and ends on the Unopened segment of the Bags tab. */
export async function addBag(page: Page, input: BagInput = {}) {
	await page.getByRole("tab", { name: "Bags" }).click();
	await page.getByRole("button", { name: "Add bag" }).click();
	await submitBagForm(page, input);
}

/** Starts on any tab. */
export async function openBagSegment(page: Page, segment: BagSegment) {
	await page.getByRole("tab", { name: "Bags" }).click();
	await page.getByRole("tab", { name: new RegExp(`^${segment}`) }).click();
}

export function getBagCard(page: Page, name = DEFAULT_BAG.name): Locator {
	return page.getByTestId("bag-card").filter({ hasText: name });
}

/** Starts on any tab. */
export async function openBagDetail(page: Page, segment: BagSegment = "Open", name = DEFAULT_BAG.name) {
	await openBagSegment(page, segment);
	await getBagCard(page, name).click();
}
