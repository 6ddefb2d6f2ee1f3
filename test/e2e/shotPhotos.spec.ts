import type { Page } from "@playwright/test";

import { drawCupPhoto } from "@/dev/sample/drawCupPhoto";

import type { Device } from "./support/Device";
import { expect, test } from "./support/oneShotFixture";
import { getTextField } from "./support/pageActions";
import { getShotRows, openNewShot, saveShot } from "./support/shotActions";

function getPhoto(page: Page) {
	return page.getByRole("img", { name: "Shot photo" });
}

async function takePhoto(device: Device, size: { width: number; height: number }) {
	await device.pickPhoto(device.page.getByRole("button", { name: "Camera" }), await drawCupPhoto(size));
}

test("acceptance 10: photo permission", async ({ device }) => {
	const { page } = device;
	await device.setPhotoAccess("denied");
	await openNewShot(page);

	await page.getByRole("button", { name: "Library" }).click();
	await expect(page.getByRole("alert")).toContainText("Photo access is denied");
	await page.getByRole("button", { name: "Open settings" }).click();
	await expect.poll(() => device.listSystemCalls()).toEqual([{ name: "openAppSettings" }]);

	await saveShot(page);
	await page.getByRole("button", { name: "Back" }).click();
	await expect(getShotRows(page)).toHaveCount(2);
	await expect(page.getByRole("button", { name: "with photo" })).toHaveCount(0);
});

test("a photo taken offline appears on a second device, at 1600 px", async ({
	device,
	account,
	openDevice,
	backend,
}) => {
	await device.goOffline();
	await openNewShot(device.page);
	await takePhoto(device, { width: 2400, height: 1800 });
	await saveShot(device.page);
	await expect(getPhoto(device.page)).toHaveJSProperty("naturalWidth", 1600);

	const upload = device.page.waitForResponse(
		(response) =>
			response.url().startsWith(`${backend.apiUrl}/photos/`) && response.request().method() === "PUT",
	);
	await device.goOnline();
	await upload;

	const { page } = await openDevice({ account });
	const row = page.getByRole("button", { name: "with photo" });
	await expect(row.locator("img")).toBeVisible();
	await row.click();
	await expect(getPhoto(page)).toHaveJSProperty("naturalWidth", 1600);
});

test("a photo that a proxy refuses waits in Review, and Fix sends it again", async ({ device, backend }) => {
	const { page } = device;
	const photoUrls = `${backend.apiUrl}/photos/*`;
	await page.route(photoUrls, (route) =>
		route.fulfill({ status: 413, contentType: "text/html", body: "Too Large" }),
	);
	await openNewShot(page);
	await takePhoto(device, { width: 800, height: 600 });
	await saveShot(page);
	await page.getByRole("button", { name: "Back" }).click();
	await page.getByRole("button", { name: "Review", exact: true }).click();
	await expect(page.getByText("Its photo is too large for the server")).toBeVisible();

	await page.unroute(photoUrls);
	const upload = page.waitForResponse((response) => response.request().method() === "PUT");
	await page.getByRole("button", { name: "Fix" }).click();
	await page.getByRole("button", { name: /^Save/ }).click();

	expect((await upload).status()).toBe(200);
});

test("a photo can be replaced and removed offline", async ({ device }) => {
	const { page } = device;
	await device.goOffline();
	await openNewShot(page);
	await takePhoto(device, { width: 800, height: 600 });
	await saveShot(page);

	await page.getByRole("button", { name: "Edit" }).click();
	await takePhoto(device, { width: 640, height: 480 });
	await saveShot(page);
	await expect(getPhoto(page)).toHaveJSProperty("naturalWidth", 640);

	await page.getByRole("button", { name: "Edit" }).click();
	await page.getByRole("button", { name: "Remove photo" }).click();
	await saveShot(page);
	await expect(getPhoto(page)).toHaveCount(0);
});

test("a half-entered shot comes back after a kill, with its photo", async ({ device }) => {
	const { page } = device;
	await openNewShot(page);
	await getTextField(page, "Notes").fill("Half a thought");
	await takePhoto(device, { width: 800, height: 600 });
	await expect(getPhoto(page)).toBeVisible();

	await Promise.all([page.waitForEvent("filechooser"), page.getByRole("button", { name: "Camera" }).click()]);
	await device.launchApp();
	await page.getByRole("button", { name: "Resume" }).click();

	await expect(getTextField(page, "Notes")).toHaveValue("Half a thought");
	await expect(getPhoto(page)).toHaveJSProperty("naturalWidth", 800);
});
