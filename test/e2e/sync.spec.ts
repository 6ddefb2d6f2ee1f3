import type { Page } from "@playwright/test";

import { expect, test } from "./support/oneShotFixture";
import { getButton, getTextField, pressButton } from "./support/pageActions";
import { getShotRows, logShot, saveShot } from "./support/shotActions";

/** Starts and ends on the Shots tab. */
async function editYield(page: Page, grams: string) {
	await getShotRows(page).click();
	await pressButton(page, "Edit");
	await getTextField(page, "Yield").fill(grams);
	await saveShot(page);
	await pressButton(page, "Back");
}

test("acceptance 5: offline save", async ({ account, device, openDevice }) => {
	const { page } = device;
	const banner = page.getByText("1 change waiting to sync");
	await device.goOffline();
	await logShot(page, { Yield: "41" });
	await pressButton(page, "Back");
	await expect(getShotRows(page).filter({ hasText: "41 g" })).toBeVisible();
	await expect(banner).toBeVisible();

	await device.goOnline();
	await expect(banner).toBeHidden();

	const secondDevice = await openDevice({ account });
	await expect(getShotRows(secondDevice.page).filter({ hasText: "41 g" })).toBeVisible();
});

test("the sync banner moves no control of the Shots tab", async ({ device }) => {
	const { page } = device;
	const banner = page.getByText("1 change waiting to sync");
	const controls = [
		getButton(page, "Pull this shot"),
		getButton(page, "New shot"),
		getShotRows(page).first(),
	];
	const measureControls = () => Promise.all(controls.map((control) => control.boundingBox()));
	await device.goOffline();
	await logShot(page, { Yield: "41" });
	await device.launchApp();
	await expect(banner).toBeVisible();
	const boxesWithBanner = await measureControls();

	await device.goOnline();
	await expect(banner).toBeHidden();

	expect(await measureControls()).toEqual(boxesWithBanner);
});

test("a shot saved offline syncs after a restart", async ({ account, device }) => {
	await device.goOffline();
	await logShot(device.page, { Yield: "41" });
	await device.launchApp();
	await expect(device.page.getByText("1 change waiting to sync")).toBeVisible();

	await device.goOnline();
	await expect
		.poll(async () => (await account.pullRecords()).map(({ fields }) => fields.yield_g))
		.toContain(41);
});

test("an edit that lost to another phone's is restored from Review", async ({
	account,
	device,
	openDevice,
}) => {
	const { page } = device;
	const secondDevice = await openDevice({ account });
	await device.goOffline();
	await editYield(page, "38");
	await editYield(secondDevice.page, "42");
	await expect
		.poll(async () => (await account.pullRecords()).map(({ fields }) => fields.yield_g))
		.toContain(42);

	await device.goOnline();
	await expect(getShotRows(page)).toContainText("42 g");
	await pressButton(page, "Review");
	await pressButton(page, "Restore");
	await pressButton(page, "Back");
	await expect(getShotRows(page)).toContainText("38 g");
});

test("a rejected edit is discarded from Review", async ({ backend, device }) => {
	const { page } = device;
	// The form lets no invalid value through, so the request is altered on its way.
	await device.context.route(`${backend.apiUrl}/sync/push*`, (route) =>
		route.continue({ postData: route.request().postData()?.replace('"yield_g":99', '"yield_g":999') }),
	);
	await editYield(page, "99");
	await expect(getShotRows(page)).toContainText("Needs review");

	await pressButton(page, "Review");
	await expect(page.getByText("Yield must be between 5 and 150 g")).toBeVisible();
	await pressButton(page, "Discard");
	await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
	await pressButton(page, "Back");
	await expect(getShotRows(page)).toContainText("36 g");
});
