import { buildBag, buildShot } from "@/dev/sample/records";

import { auditScreen, auditSheet, test } from "./accessibility/audit";
import { confirmSheet, openSettings } from "./support/accountActions";
import { expect } from "./support/fixtures";
import { getButton, pressButton } from "./support/pageActions";
import { getShotRows } from "./support/shotActions";
import { receiveSharedFile } from "./support/transferActions";

test.beforeEach(async ({ account }) => {
	const bag = buildBag();
	await account.pushRecords([bag, buildShot(bag)]);
	await account.sendRequest("PATCH", "/team", { name: "Kitchen counter" });
});

test("a deleted account's other phone exports its journal, then erases it", async ({
	account,
	backend,
	openDevice,
}) => {
	const device = await openDevice({ account });
	const { page } = device;
	await getShotRows(page).waitFor();
	await account.joinTeam(await backend.createAccount());
	await openSettings(page);
	await page.getByText("Switch workspace").waitFor();

	await account.sendRequest("DELETE", "/account", { password: account.password });
	await device.launchApp();
	await auditScreen("Account deleted", page.getByText("This account has been deleted"));

	await pressButton(page, "Export");
	await auditScreen("Export, two workspaces", page.getByRole("radio", { name: "Kitchen counter" }));
	await pressButton(page, "Export CSV");
	await auditScreen("Export, not synced", page.getByRole("dialog"));
	const { content } = await receiveSharedFile(getButton(page, "Export anyway"));
	expect(content.toString()).toContain("Guji Hambela");

	await pressButton(page, "Back");
	await pressButton(page, "Erase from this phone");
	await auditScreen("Erase sheet", page.getByRole("dialog"));
	await confirmSheet(page, "Erase");
	await expect(page.getByText("Every shot makes the next one better.")).toBeVisible();
});

test("Delete account exports the workspace that will be erased, while another is open", async ({
	account,
	backend,
	openDevice,
}) => {
	await account.joinTeam(await backend.createAccount());
	const { page } = await openDevice({ account });
	await openSettings(page, "Account details");
	await page.getByRole("button", { name: "Delete account" }).click();
	await pressButton(page, "Export");

	const { name, content } = await receiveSharedFile(getButton(page, "Export CSV"));
	expect(name).toMatch(/-kitchen-counter\.csv$/);
	expect(content.toString()).toContain("Guji Hambela");
});

test("a new owner is told, sees whose shots they are, and deletes the workspace", async ({
	account,
	backend,
	openDevice,
}) => {
	const newOwner = await backend.createAccount();
	await newOwner.joinTeam(account);
	await account.sendRequest("DELETE", "/account", { password: account.password });
	const device = await openDevice({ account: newOwner });
	const { page } = device;
	await auditScreen("Shots, as the new owner", getShotRows(page).getByText("a former member"));

	await openSettings(page);
	await auditScreen("Settings, as the new owner", page.getByText("“Kitchen counter” has passed to you"));
	await pressButton(page, "Got it");
	await openSettings(page, "Kitchen counter");
	await page.getByRole("button", { name: "Delete workspace" }).click();
	await auditSheet(page, "Delete “Kitchen counter”?");

	await device.launchApp();
	await openSettings(page);
	await page.getByText("Switch workspace").waitFor();
	await expect(page.getByText("has passed to you")).toBeHidden();
	await openSettings(page, "Kitchen counter");
	await page.getByRole("button", { name: "Delete workspace" }).click();
	await confirmSheet(page, "Delete workspace");
	await expect(page.getByText("No shots yet")).toBeVisible();
	expect(await newOwner.sendRequest("GET", "/account")).toMatchObject({ teams: [{ is_inherited: false }] });
});
