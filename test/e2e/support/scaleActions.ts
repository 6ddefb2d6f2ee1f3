import type { Page } from "@playwright/test";

import { openSettings } from "./accountActions";
import { pressButton } from "./pageActions";

/** Ends on the Shots tab. */
export async function pairScale(page: Page) {
	await openSettings(page, "Bluetooth scale");
	await pressButton(page, "Connect a scale");
	await pressButton(page, "BOOKOO SC 4021");
	await page.getByText("Connected", { exact: true }).waitFor();
	await pressButton(page, "Back");
	await page.getByRole("tab", { name: "Shots" }).click();
}

export async function runScaleAction(page: Page, label: string) {
	await page.getByLabel("Simulated scale").selectOption(label);
}
