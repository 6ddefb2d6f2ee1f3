import { readFile } from "node:fs/promises";

import { expect, type Locator, type Page } from "@playwright/test";

export interface TransferFile {
	name: string;
	content: string | Buffer;
}

export async function openTransferScreen(page: Page, screenName: "Import" | "Export") {
	await page.getByRole("tab", { name: "Settings" }).click();
	await page.getByRole("button", { name: new RegExp(`^${screenName}`) }).click();
}

export async function chooseImportFile(page: Page, { name, content }: TransferFile) {
	const [fileChooser] = await Promise.all([
		page.waitForEvent("filechooser"),
		page.getByRole("button", { name: "Choose files" }).click(),
	]);
	await fileChooser.setFiles({ name, mimeType: "application/octet-stream", buffer: Buffer.from(content) });
}

/** Imports the previewed shots and goes to the Shots tab. */
export async function confirmImport(page: Page) {
	await page.getByRole("button", { name: /^Import [\d,]+ shots?$/ }).click();
	await expect(page.getByRole("heading", { name: "Import finished" })).toBeVisible();
	await page.getByRole("button", { name: "See your shots" }).click();
}

/** Presses `button` and returns the file that the app hands to the share sheet. */
export async function receiveSharedFile(button: Locator) {
	const [download] = await Promise.all([button.page().waitForEvent("download"), button.click()]);
	return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
