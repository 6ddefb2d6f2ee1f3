import { expect, type Page } from "@playwright/test";

import type { Credentials } from "@/dev/backend/account";

import { getTextField, pressButton } from "./pageActions";

export async function fillCredentials(page: Page, { email, password }: Credentials) {
	await getTextField(page, "E-mail").fill(email);
	await getTextField(page, "Password").fill(password);
}

export async function expectJournal(page: Page) {
	await expect(page.getByRole("tab", { name: "Shots" })).toBeVisible();
}

/** Starts on Sign-in. */
export async function signIn(page: Page, credentials: Credentials) {
	await fillCredentials(page, credentials);
	await pressButton(page, "Sign in");
	await expectJournal(page);
}

export async function pasteCode(page: Page, code: string) {
	await page.getByRole("textbox", { name: "6-digit code" }).first().click();
	await page.evaluate((text) => navigator.clipboard.writeText(text), code);
	await page.keyboard.press("ControlOrMeta+V");
}

/** Starts on any tab. With `rowName`, it also opens that row. */
export async function openSettings(page: Page, rowName?: string) {
	await page.getByRole("tab", { name: "Settings" }).click();
	if (rowName) await page.getByRole("button", { name: rowName }).click();
}

export async function confirmSheet(page: Page, buttonName: string) {
	await page.getByRole("dialog").getByRole("button", { name: buttonName, exact: true }).click();
}
