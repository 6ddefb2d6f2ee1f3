import type { Account } from "@/dev/backend/account";
import { createUniqueEmail, type TemporaryBackend } from "@/dev/backend/temporaryBackend";
import { extractCode } from "@/dev/mail/mailCatcher";
import { buildBag, buildShot } from "@/dev/sample/records";

import {
	confirmSheet,
	expectJournal,
	fillCredentials,
	openSettings,
	pasteCode,
	signIn,
} from "./support/accountActions";
import type { Device } from "./support/Device";
import { expect, test } from "./support/fixtures";
import { getButton, getTextField, pressButton } from "./support/pageActions";
import { getShotRows, logShot } from "./support/shotActions";

async function countServerShots(account: Account) {
	return (await account.pullRecords()).filter(({ table }) => table === "shots").length;
}

/** Opens a device that is offline, with one synced shot and one pending shot. */
async function openOfflineDevice(
	account: Account,
	openDevice: (options: { account: Account }) => Promise<Device>,
) {
	const bag = buildBag();
	await account.pushRecords([bag, buildShot(bag)]);
	const device = await openDevice({ account });
	await expect(getShotRows(device.page)).toHaveCount(1);
	await device.goOffline();
	await logShot(device.page);
	await pressButton(device.page, "Back");
	return device;
}

/** Expires the device's session, which is the account's newest, and reconnects. */
async function reconnectWithExpiredSession(device: Device, backend: TemporaryBackend, account: Account) {
	await backend.queryRows(
		`UPDATE session_tokens SET access_expires_at = '2000-01-01', refresh_expires_at = '2000-01-01'
		WHERE session_id = (SELECT id FROM sessions WHERE user_id = $1 ORDER BY created_at DESC LIMIT 1)`,
		[account.session.user.id],
	);
	await device.goOnline();
	await expect(getButton(device.page, "Sign in")).toBeVisible();
}

test("sign-up with a typed code opens an empty journal", async ({ openDevice, backend }) => {
	const email = createUniqueEmail();
	const { page } = await openDevice();
	await pressButton(page, "Create account");
	await fillCredentials(page, { email, password: "eighteen grams in" });
	await pressButton(page, "Create account");
	await expect(page.getByRole("textbox", { name: "6-digit code" }).first()).toBeFocused();
	await page.keyboard.type(extractCode(await backend.mail.waitForMail(email)));
	await expect(page.getByText("No shots yet")).toBeVisible();
});

test("sign-in with a pasted code", async ({ openDevice, backend, account }) => {
	const { page } = await openDevice();
	await getTextField(page, "E-mail").fill(account.email);
	await pressButton(page, "E-mail me a code");
	await pasteCode(page, extractCode(await backend.mail.waitForMail(account.email)));
	await expectJournal(page);
});

test("tapping a later code cell and pressing Backspace deletes the last digit", async ({ openDevice }) => {
	const { page } = await openDevice();
	await getTextField(page, "E-mail").fill(createUniqueEmail());
	await pressButton(page, "E-mail me a code");
	const cells = page.getByRole("textbox", { name: "6-digit code" });
	await cells.first().pressSequentially("4");
	await cells.last().click();
	await expect(cells.nth(1)).toBeFocused();
	await page.keyboard.press("Backspace");
	await expect(cells.first()).toHaveValue("");
});

test("a password reset signs in, and the new password works on another device", async ({
	openDevice,
	backend,
	account,
}) => {
	const { page } = await openDevice();
	await pressButton(page, "Forgot password?");
	await getTextField(page, "E-mail").fill(account.email);
	await pressButton(page, "Send code");
	await pasteCode(page, extractCode(await backend.mail.waitForMail(account.email)));
	await getTextField(page, "New password").fill("thirty-six grams out");
	await pressButton(page, "Set new password");
	await expectJournal(page);

	const otherDevice = await openDevice();
	await signIn(otherDevice.page, { email: account.email, password: "thirty-six grams out" });
});

test("a password change whose response was lost finishes on Retry, although it ended the session", async ({
	openDevice,
	backend,
	account,
}) => {
	const device = await openDevice({ account });
	const { page } = device;
	await openSettings(page, "Account details");
	await page.getByRole("button", { name: "Change password" }).click();
	await confirmSheet(page, "Send code");
	await pasteCode(page, extractCode(await backend.mail.waitForMail(account.email)));
	await getTextField(page, "New password").fill("thirty-six grams out");
	await page.route("**/auth/reset/confirm", (route) => route.fetch().then(() => route.abort()), { times: 1 });
	await pressButton(page, "Set new password");
	await expect(page.getByText("may already have changed")).toBeVisible();

	const sessionExpired = page.waitForResponse("**/auth/accounts/*");
	await device.goOffline();
	await page.getByText("Connect to sign in").waitFor();
	await device.goOnline();
	await sessionExpired;
	await pressButton(page, "Retry");

	await expect(page.getByText("Password changed")).toBeVisible();
});

test("after expiry while offline, the journal stays editable and the same account resumes", async ({
	openDevice,
	backend,
	account,
}) => {
	const device = await openOfflineDevice(account, openDevice);
	const { page } = device;
	await reconnectWithExpiredSession(device, backend, account);
	await logShot(page);
	await pressButton(page, "Back");

	await pressButton(page, "Sign in");
	await signIn(page, account);
	await expect.poll(() => countServerShots(account)).toBe(3);
});

test("after expiry while offline, a different account neither sees nor destroys the pending work", async ({
	openDevice,
	backend,
	account,
}) => {
	const guest = await backend.createAccount();
	const device = await openOfflineDevice(account, openDevice);
	const { page } = device;
	await reconnectWithExpiredSession(device, backend, account);

	await pressButton(page, "Sign in");
	await signIn(page, guest);
	await expect(page.getByText("No shots yet")).toBeVisible();
	await openSettings(page, "Sign out");
	await confirmSheet(page, "Sign out");

	await signIn(page, account);
	await expect.poll(() => countServerShots(account)).toBe(2);
	expect(await guest.pullRecords()).toEqual([]);
});

test("an offline sign-out warns of pending work and erases the device's copy", async ({
	openDevice,
	account,
}) => {
	const device = await openOfflineDevice(account, openDevice);
	const { page } = device;
	await openSettings(page, "Sign out");
	await expect(page.getByRole("dialog")).toContainText("You’ll lose 1 change waiting to sync");
	await confirmSheet(page, "Sign out anyway");
	await expect(page.getByText("Connect to sign in")).toBeVisible();

	await device.goOnline();
	await expect(page.getByText("Connect to sign in")).toBeHidden();
	await signIn(page, account);
	await expect(getShotRows(page)).toHaveCount(1);
});

test("deleting an account passes its shared workspace to the other member", async ({
	openDevice,
	backend,
	account,
}) => {
	const member = await backend.createAccount();
	await member.joinTeam(account);
	const { page } = await openDevice({ account });
	await openSettings(page, "Account details");
	await page.getByRole("button", { name: "Delete account" }).click();
	await expect(page.getByText(`Passes to ${member.email}`)).toBeVisible();
	await getTextField(page, "Password").fill(account.password);
	await pressButton(page, "Delete my account");

	await fillCredentials(page, account);
	await pressButton(page, "Sign in");
	await expect(page.getByText("That e-mail and password don’t match.")).toBeVisible();
	expect(await member.sendRequest("GET", "/team")).toMatchObject({ owner_id: member.session.user.id });
});
