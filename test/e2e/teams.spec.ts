import { createUniqueEmail } from "@/dev/backend/temporaryBackend";
import { buildBag, buildShot } from "@/dev/sample/records";

import { confirmSheet, openSettings } from "./support/accountActions";
import { expect, test } from "./support/fixtures";
import { getButton, getTextField, pressButton } from "./support/pageActions";
import { getShotRows, logShot } from "./support/shotActions";

test.beforeEach(async ({ account }) => {
	const bag = buildBag();
	await account.pushRecords([bag, buildShot(bag)]);
	await account.sendRequest("PATCH", "/team", { name: "Kitchen counter" });
});

test("invite, accept, shared shot and removal", async ({ openDevice, backend, account: owner }) => {
	test.slow();
	const memberEmail = createUniqueEmail("member");
	const { page: ownerPage } = await openDevice({ account: owner });

	await test.step("the owner invites an address that has no account yet", async () => {
		await openSettings(ownerPage, "Members");
		await getTextField(ownerPage, "Their e-mail").fill(memberEmail);
		await pressButton(ownerPage, "Send invitation");
		expect((await backend.mail.waitForMail(memberEmail)).text).toContain("Kitchen counter");
		await expect(getTextField(ownerPage, "Their e-mail")).toHaveValue("");
		await pressButton(ownerPage, "Back");
	});

	const member = await backend.createAccount({ email: memberEmail });
	const memberDevice = await openDevice({ account: member });
	const memberPage = memberDevice.page;

	await test.step("the member accepts and sees the owner's shot", async () => {
		await openSettings(memberPage);
		await pressButton(memberPage, "Accept");
		await expect(getShotRows(memberPage)).toHaveCount(1);
	});

	await test.step("the owner sees who pulled the member's shot", async () => {
		await logShot(memberPage, { Yield: "40" });
		await pressButton(memberPage, "Back");
		await expect.poll(() => owner.pullRecords()).toHaveLength(3);
		await pressButton(ownerPage, "Sync now");
		await ownerPage.getByRole("tab", { name: "Shots" }).click();
		await expect(getShotRows(ownerPage).filter({ hasText: "18 → 40 g" })).toContainText(
			memberEmail.replace("@example.com", ""),
		);
	});

	await test.step("the owner removes the member, who has an unsynced shot", async () => {
		await memberDevice.goOffline();
		await logShot(memberPage, { Yield: "44" });
		await pressButton(memberPage, "Back");
		await openSettings(ownerPage, "Members");
		await getButton(ownerPage, `Remove ${memberEmail}`).click();
		await confirmSheet(ownerPage, "Remove");
		await expect(ownerPage.getByText("Member removed")).toBeVisible();
	});

	await test.step("the member is told, also after an offline restart, and moves the shot", async () => {
		await memberDevice.goOnline();
		await expect(
			memberPage.getByRole("heading", { name: "You’re no longer in “Kitchen counter”" }),
		).toBeVisible();
		await getButton(memberPage, "Move to my workspace").waitFor();
		await memberDevice.goOffline();
		await memberDevice.launchApp();
		await pressButton(memberPage, "Move to my workspace");
		await expect(getShotRows(memberPage)).toHaveText([/18 → 44 g/]);
	});

	await test.step("the shot and its bag sync to the member's own workspace", async () => {
		await memberDevice.goOnline();
		await expect.poll(() => member.pullRecords()).toHaveLength(2);
	});
});

test("the owner renames the team", async ({ openDevice, account }) => {
	const { page } = await openDevice({ account });
	await openSettings(page, "Kitchen counter");
	await getTextField(page, "Team name").fill("Office bar");
	await pressButton(page, "Save");
	await expect(page.getByRole("button", { name: "Office bar" })).toBeVisible();
});

test("the owner withdraws an invitation", async ({ openDevice, account }) => {
	await account.sendRequest("POST", "/team/invitations", { email: createUniqueEmail("guest") });
	const { page } = await openDevice({ account });
	await openSettings(page, "1 member · 1 invited");
	await page.getByRole("button", { name: "Withdraw" }).click();
	await expect.poll(() => account.sendRequest("GET", "/team")).toMatchObject({ invitations: [] });
});

test("a member switches to their own workspace and back", async ({ openDevice, backend, account }) => {
	const member = await backend.createAccount();
	const ownTeamName = member.session.team.name;
	await member.joinTeam(account);
	const { page } = await openDevice({ account: member });
	await openSettings(page, "Switch workspace");
	await page.getByRole("button", { name: ownTeamName }).click();
	await expect(page.getByText("No shots yet")).toBeVisible();

	await openSettings(page, "Switch workspace");
	await page.getByRole("button", { name: "Kitchen counter" }).click();
	await expect(getShotRows(page)).toHaveCount(1);
});

test("a shot left in another workspace syncs on reconnecting", async ({ openDevice, backend, account }) => {
	const member = await backend.createAccount();
	const ownTeamName = member.session.team.name;
	await member.joinTeam(account);
	const device = await openDevice({ account: member });
	const { page } = device;
	await getShotRows(page).waitFor();
	await getButton(page, "Workspace: Kitchen counter").waitFor();
	await device.goOffline();
	await logShot(page);
	await pressButton(page, "Back");
	await pressButton(page, "Workspace: Kitchen counter");
	await page.getByRole("button", { name: ownTeamName }).click();
	await getButton(page, `Workspace: ${ownTeamName}`).waitFor();
	await expect(page.getByText("1 change waiting to sync")).toBeVisible();

	await device.goOnline();
	await expect(page.getByText("1 change waiting to sync")).toBeHidden();
	await expect.poll(() => account.pullRecords()).toHaveLength(3);
});

test("a member leaves the team", async ({ openDevice, backend, account }) => {
	const member = await backend.createAccount();
	await member.joinTeam(account);
	const { page } = await openDevice({ account: member });
	await openSettings(page, "Kitchen counter");
	await pressButton(page, "Leave team");
	await confirmSheet(page, "Leave team");
	await expect(page.getByText("No shots yet")).toBeVisible();
	expect(await account.sendRequest("GET", "/team")).toMatchObject({ members: [{ email: account.email }] });
});
