import { createUniqueEmail } from "@/dev/backend/temporaryBackend";
import { buildBag, buildShot } from "@/dev/sample/records";

import { openSettings } from "../support/accountActions";
import { getButton, getTextField, pressButton } from "../support/pageActions";
import { getShotRows, logShot } from "../support/shotActions";
import { auditScreen, auditSheet, test } from "./audit";

test.beforeEach(async ({ account }) => {
	const bag = buildBag();
	await account.pushRecords([bag, buildShot(bag)]);
	await account.sendRequest("PATCH", "/team", { name: "Kitchen counter" });
});

test("an owner's team screens are accessible", async ({ account, backend, openDevice }) => {
	const member = await backend.createAccount();
	await member.sendRequest("POST", "/team/invitations", { email: account.email });
	await member.joinTeam(account);
	await account.sendRequest("POST", "/team/invitations", { email: createUniqueEmail("guest") });
	const { page } = await openDevice({ account });

	await openSettings(page);
	await auditScreen("Settings, invited", getButton(page, "Accept"));
	await page.getByRole("button", { name: "Kitchen counter" }).click();
	await auditScreen("Team, as owner", getTextField(page, "Team name"));
	await pressButton(page, "Back");

	await openSettings(page, "Members");
	await auditScreen("Members", page.getByRole("button", { name: "Withdraw" }));
	await pressButton(page, `Remove ${member.email}`);
	await auditSheet(page, "Remove this member?");
});

test("a member's team screens are accessible", async ({ account, backend, openDevice }) => {
	const member = await backend.createAccount();
	await member.joinTeam(account);
	const { page } = await openDevice({ account: member });

	await openSettings(page, "Kitchen counter");
	await auditScreen("Team, as member", page.getByText(account.email));
	await pressButton(page, "Leave team");
	await auditSheet(page, "Leave");
	await pressButton(page, "Back");

	await openSettings(page, "Switch workspace");
	await auditScreen("Workspaces", page.getByText("Current"));
});

test("the removal notice is accessible", async ({ account, backend, openDevice }) => {
	const member = await backend.createAccount();
	await member.joinTeam(account);
	const device = await openDevice({ account: member });
	const { page } = device;
	await getShotRows(page).waitFor();
	await device.goOffline();
	await logShot(page);
	await pressButton(page, "Back");
	await auditScreen("Shots, offline in a team", page.getByText("waiting to sync"));

	await account.sendRequest("DELETE", `/team/members/${member.session.user.id}`);
	await device.goOnline();
	await auditScreen("Removal notice", getButton(page, "Move to my workspace"));
	await pressButton(page, "Erase instead");
	await auditSheet(page, "Erase what never synced?");
});
