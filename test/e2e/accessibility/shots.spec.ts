import { seedSampleJournal } from "@/dev/sample/seedSampleJournal";

import { getButton, getTextField, pressButton } from "../support/pageActions";
import { getShotRows, openNewShot, tapCompass, timeShot } from "../support/shotActions";
import { auditScreen, auditSheet, test } from "./audit";

test.beforeEach(({ account }) => seedSampleJournal(account));

test("the shot list is accessible", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await auditScreen("Shots", getShotRows(page).locator("img"));

	await pressButton(page, "Filter by bag: All bags");
	await auditSheet(page, "Filter by bag");
	await pressButton(page, "Filter by setup: All setups");
	await auditSheet(page, "Filter by setup");

	await pressButton(page, "Search");
	await page.getByLabel("Search shots").fill("robusta");
	await auditScreen("Shots, no matches", page.getByText("No shots match"));
});

test("the shot form is accessible", async ({ account, openDevice }) => {
	const device = await openDevice({ account });
	const { page } = device;
	await getShotRows(page).first().waitFor();
	await openNewShot(page);
	await auditScreen("New shot", page.getByText("Recent"));

	await page.getByRole("button", { name: /^Bag:/ }).click();
	await auditSheet(page, "Choose a bag");
	await page.getByRole("button", { name: /^Setup:/ }).click();
	await auditSheet(page, "Choose a setup");

	await tapCompass(page, { x: 0.3, y: 0.3 });
	await pressButton(page, "Your own");
	await device.setPhotoAccess("denied");
	await pressButton(page, "Camera");
	await getTextField(page, "Yield").fill("999");
	await pressButton(page, "Save shot");
	await auditScreen("New shot, invalid", page.getByText("Yield must be between"));
	await pressButton(page, "Close");
	await auditSheet(page, "Discard");
});

test("the timer and its result are accessible", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await pressButton(page, "Pull this shot");
	await auditScreen("Timer, ready", page.getByRole("timer"));

	await timeShot(page, 28);
	await pressButton(page, "Other drink");
	await auditScreen("Timer result", page.getByText("What came out"));
	await pressButton(page, "Close");
	await auditSheet(page, "Discard this shot?");
});

test("a shot's detail and comparison are accessible", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await getShotRows(page).nth(1).click();
	await auditScreen("Shot detail", page.getByRole("img", { name: "Shot photo" }));
	await pressButton(page, "Compass");
	await auditSheet(page, "Taste compass");
	await pressButton(page, "View photo full-screen");
	await auditScreen("Photo viewer", page.getByRole("dialog", { name: "Shot photo" }).getByRole("img"));
	await pressButton(page, "Close photo");
	await pressButton(page, "Delete");
	await auditSheet(page, "Delete this shot?");

	await pressButton(page, "Compare with another shot");
	await auditScreen("Compare shots", page.getByRole("group", { name: /^Yield/ }));
	await page.getByRole("button", { name: "Left shot" }).click();
	await auditSheet(page, "Choose a shot");
});

test("sharing and the public pages are accessible", async ({ account, openDevice }) => {
	const device = await openDevice({ account });
	const { page } = device;
	await getShotRows(page).nth(1).click();
	await pressButton(page, "Share");
	await pressButton(page, "Create link");
	await pressButton(page, "Copy");
	await auditScreen("Share sheet", page.getByText("Link copied"));

	const shareUrl = await device.readClipboard();
	const viewerPage = await device.context.newPage();
	await viewerPage.goto(shareUrl);
	await auditScreen("Share page", viewerPage.getByRole("heading", { name: "Guji Hambela" }));

	await pressButton(page, "Disable");
	await getButton(page, "Disable").waitFor({ state: "hidden" });
	await viewerPage.reload();
	await auditScreen("Share page, disabled", viewerPage.getByText("This shot is no longer shared"));
	await viewerPage.close();

	await device.goOffline();
	await pressButton(page, "Share");
	await auditSheet(page, "Share this shot");
});
