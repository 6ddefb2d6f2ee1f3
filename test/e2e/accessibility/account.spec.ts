import { extractCode } from "@/dev/mail/mailCatcher";

import { fillCredentials, openSettings, pasteCode } from "../support/accountActions";
import { getButton, getTextField, pressButton } from "../support/pageActions";
import { auditScreen, auditSheet, test } from "./audit";

test("the sign-in screens are accessible", async ({ account, backend, openDevice }) => {
	const device = await openDevice();
	const { page } = device;
	await auditScreen("Sign in", getButton(page, "Sign in"));

	await pressButton(page, "Create account");
	await auditScreen("Create account", page.getByText("Start your journal"));
	await pressButton(page, "Create account");
	await auditScreen("Create account, invalid", page.getByRole("alert"));
	await pressButton(page, "Back");

	await fillCredentials(page, { email: account.email, password: "not the password" });
	await pressButton(page, "Sign in");
	await auditScreen("Sign in, refused", page.getByText("That e-mail and password don’t match."));

	await pressButton(page, "Forgot password?");
	await auditScreen("Reset password", getButton(page, "Send code"));
	await getTextField(page, "E-mail").fill(account.email);
	await pressButton(page, "Send code");
	await pasteCode(page, extractCode(await backend.mail.waitForMail(account.email)));
	await device.goOffline();
	await auditScreen("Code, offline", page.getByText("Connect to"));
});

test("the account screens are accessible", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await openSettings(page);
	await auditScreen("Settings", page.getByText("Up to date"));
	await pressButton(page, "Sign out");
	await auditSheet(page, "Sign out?");

	await page.getByRole("button", { name: "Account details" }).click();
	await auditScreen("Account", page.getByText("Change password"));
	await page.getByRole("button", { name: "Your name" }).click();
	await auditScreen("Your name", getTextField(page, "Name"));
	await pressButton(page, "Back");
	await page.getByRole("button", { name: "Change password" }).click();
	await auditSheet(page, "Change your password?");
	await page.getByRole("button", { name: "Delete account" }).click();
	await auditScreen(
		"Delete account",
		page.getByRole("button", { name: "Delete my account", disabled: false }),
	);
});
