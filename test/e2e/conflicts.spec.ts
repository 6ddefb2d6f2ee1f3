import type { Page } from "@playwright/test";

import { drawCupPhoto } from "@/dev/sample/drawCupPhoto";

import type { Device } from "./support/Device";
import { expect, test as baseTest } from "./support/oneShotFixture";
import { getButton, getTextField, pressButton } from "./support/pageActions";
import { getShotRows, saveShot } from "./support/shotActions";

/** `memberDevice` is a teammate's phone that has pulled the owner's shot and gone offline. */
const test = baseTest.extend<{ memberDevice: Device }>({
	async memberDevice({ account, backend, device: _ownerDevice, openDevice }, provide) {
		const member = await backend.createAccount();
		await member.joinTeam(account);
		const memberDevice = await openDevice({ account: member });
		await getShotRows(memberDevice.page).waitFor();
		await memberDevice.goOffline();
		await provide(memberDevice);
	},
});

/** Starts and ends on the Shots tab. */
async function editShot(page: Page, changeForm: () => Promise<void>) {
	await getShotRows(page).click();
	await pressButton(page, "Edit");
	await changeForm();
	await saveShot(page);
	await pressButton(page, "Back");
}

function editField({ page }: Device, label: string, text: string) {
	return editShot(page, () => getTextField(page, label).fill(text));
}

function addPhoto(device: Device, width: number) {
	const { page } = device;
	return editShot(page, async () => {
		await device.pickPhoto(getButton(page, "Camera"), await drawCupPhoto({ width, height: 600 }));
		await page.getByTestId("photo").last().waitFor();
	});
}

test("a member restores a note that the owner dismissed, and keeps the owner's yield", async ({
	account,
	device,
	memberDevice,
}) => {
	const { page } = memberDevice;
	await editField(memberDevice, "Notes", "Jammy, with a long finish");
	await editField(device, "Yield", "42");
	await expect
		.poll(async () => (await account.pullRecords()).some(({ fields }) => fields.yield_g === 42))
		.toBe(true);
	await memberDevice.goOnline();
	await getButton(page, "Review").waitFor();

	await device.launchApp();
	await pressButton(device.page, "Review");
	await expect(device.page.getByText(/^If you dismiss it, it stays in Review for /)).toBeVisible();
	const dismissal = device.page.waitForResponse(/\/sync\/push/);
	await pressButton(device.page, "Dismiss");
	await dismissal;

	const pull = page.waitForResponse(/\/sync\/pull/);
	await memberDevice.launchApp();
	await pull;
	await pressButton(page, "Review");
	await expect(page.getByText(/^Edited by you · /)).toBeVisible();
	await pressButton(page, "Restore");
	await expect(page.getByText("Nothing to review")).toBeVisible();
	await pressButton(page, "Back");
	await expect(getShotRows(page)).toContainText("42 g");
	await getShotRows(page).click();
	await expect(page.getByText("Jammy, with a long finish").last()).toBeVisible();
});

test("a photo added offline that loses to another is restored from Review", async ({
	account,
	device,
	memberDevice,
}) => {
	const { page } = memberDevice;
	await addPhoto(memberDevice, 400);
	await addPhoto(device, 800);
	await expect
		.poll(async () => (await account.pullRecords()).some(({ fields }) => fields.photo_path))
		.toBe(true);

	await memberDevice.goOnline();
	await pressButton(page, "Review");
	const losingPhoto = page.getByRole("img", { name: "Photo to restore" });
	await expect(losingPhoto).toHaveJSProperty("naturalWidth", 400);
	await pressButton(page, "Restore");

	await expect(losingPhoto).toHaveJSProperty("naturalWidth", 800);
	await expect(page.getByRole("img", { name: "Current photo" })).toHaveJSProperty("naturalWidth", 400);
});
