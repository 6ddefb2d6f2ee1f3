import { buildBag, buildShot } from "@/dev/sample/records";

import type { Device } from "./support/Device";
import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/pageActions";
import { getShotRows } from "./support/shotActions";

test.beforeEach(async ({ account }) => {
	const bag = buildBag();
	await account.pushRecords([bag, buildShot(bag)]);
});

/** Starts on Shot detail, and leaves the sheet open. */
async function copyShareLink(device: Device): Promise<string> {
	await pressButton(device.page, "Share");
	await pressButton(device.page, "Create link");
	await pressButton(device.page, "Copy");
	await expect(device.page.getByText("Link copied")).toBeVisible();
	return device.readClipboard();
}

test("acceptance 8: disable share link", async ({ openDevice, account, page: viewerPage }) => {
	const device = await openDevice({ account });
	await getShotRows(device.page).click();
	await viewerPage.goto(await copyShareLink(device));
	await expect(viewerPage.getByRole("heading", { name: "Guji Hambela" })).toBeVisible();

	await pressButton(device.page, "Disable");
	await expect(device.page.getByText("Link disabled")).toBeVisible();
	await viewerPage.reload();
	await expect(viewerPage.getByText("This shot is no longer shared")).toBeVisible();
});

test("acceptance 9: share offline", async ({ openDevice, account }) => {
	const device = await openDevice({ account });
	await getShotRows(device.page).click();
	await device.goOffline();
	await pressButton(device.page, "Share");
	await expect(device.page.getByText("Sharing needs a connection")).toBeVisible();
});
