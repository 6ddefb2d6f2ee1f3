import type { Page } from "@playwright/test";

import { buildBag, buildShot } from "@/dev/sample/records";

import type { Device } from "./support/Device";
import { expect, test } from "./support/fixtures";
import { getButton, pressButton } from "./support/pageActions";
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

/** Keeps share link requests pending until the returned function is called. */
async function deferShareRequests(page: Page): Promise<() => void> {
	let resumeRequests: () => void;
	const resumption = new Promise<void>((resolve) => (resumeRequests = resolve));
	await page.route(
		(url) => url.pathname.endsWith("/share"),
		(route) => resumption.then(() => route.continue()),
	);
	return () => resumeRequests();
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

test("the share sheet keeps its height from the lookup to the new link", async ({ openDevice, account }) => {
	const { page } = await openDevice({ account });
	const getSheetHeight = () => page.getByRole("dialog").evaluate((sheet) => sheet.clientHeight);
	await getShotRows(page).click();
	const resumeRequests = await deferShareRequests(page);
	await pressButton(page, "Share");
	await expect(page.getByText("Checking for a link…")).toBeVisible();
	const initialHeight = await getSheetHeight();

	resumeRequests();
	await expect(getButton(page, "Create link")).toBeVisible();
	expect(await getSheetHeight()).toBe(initialHeight);

	await pressButton(page, "Create link");
	await expect(getButton(page, "Copy")).toBeVisible();
	expect(await getSheetHeight()).toBe(initialHeight);
});
