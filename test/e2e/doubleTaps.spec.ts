import type { Locator, Page } from "@playwright/test";

import { buildBag, buildEquipment, buildShot } from "@/dev/sample/records";

import { getBagCard, openBagDetail, openBagSegment } from "./support/bagActions";
import { pushConflict } from "./support/conflicts";
import { expect, test } from "./support/fixtures";
import { getButton, getTextField, pressButton } from "./support/pageActions";
import { getShotRows, openNewShot } from "./support/shotActions";

/**
 * Taps the centre of `control` twice, `intervalMs` apart by the page's clock. The clock is paused, so the
 * interval holds on a slow machine. `firstResult` must appear between the taps.
 */
async function tapTwice(control: Locator, intervalMs: number, firstResult?: Locator) {
	const page = control.page();
	await control.tap({ trial: true });
	const { x, y, width, height } = (await control.boundingBox())!;
	await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
	await page.touchscreen.tap(x + width / 2, y + height / 2);
	await firstResult?.waitFor();
	await page.clock.runFor(intervalMs);
	await page.touchscreen.tap(x + width / 2, y + height / 2);
	await page.clock.resume();
}

/** A push follows the last write by 3 s, so any second action has run by then. */
function waitForPush(page: Page) {
	return page.waitForResponse(/sync\/push/);
}

for (const { label, nextLabel } of [
	{ label: "Open", nextLabel: "Mark completed" },
	{ label: "Freeze", nextLabel: "Thaw" },
]) {
	test(`a double tap on ${label} does not run ${nextLabel}`, async ({ account, openDevice }) => {
		await account.pushRecords([buildBag()]);
		const { page } = await openDevice({ account, time: new Date() });
		await openBagDetail(page, "Unopened");
		await tapTwice(getButton(page, label), 500, getButton(page, nextLabel));
		await waitForPush(page);
		await expect(getButton(page, nextLabel)).toBeVisible();
	});
}

for (const { label, nextLabel, retired_at } of [
	{ label: "Retire", nextLabel: "Restore", retired_at: null },
	{ label: "Restore", nextLabel: "Retire", retired_at: "2026-03-10T08:00:00.000Z" },
]) {
	test(`a double tap on ${label} does not run ${nextLabel}`, async ({ account, openDevice }) => {
		await account.pushRecords([buildEquipment({ kind: "basket", brand: "VST", model: "18 g", retired_at })]);
		const { page } = await openDevice({ account, time: new Date() });
		await page.getByRole("tab", { name: "Equipment" }).click();
		await page.getByRole("button", { name: /^VST/ }).click();
		await pressButton(page, "Edit item");
		await tapTwice(getButton(page, label), 200, getButton(page, nextLabel));
		await waitForPush(page);
		await expect(getButton(page, nextLabel)).toBeVisible();
	});
}

test("a double tap on Dismiss leaves the next conflict", async ({ account, openDevice }) => {
	const bag = buildBag();
	const shots = [buildShot(bag), buildShot(bag)];
	await account.pushRecords([bag, ...shots]);
	for (const shot of shots) await pushConflict(account, shot, { yield_g: 38 }, { yield_g: 42 });
	const { page } = await openDevice({ account, time: new Date() });
	await pressButton(page, "Review");
	const pageWithOneCard = page.locator("body").filter({ hasNot: getButton(page, "Dismiss").nth(1) });
	await getButton(page, "Dismiss").nth(1).waitFor();
	await tapTwice(getButton(page, "Dismiss").first(), 350, pageWithOneCard);
	await waitForPush(page);
	await expect(getButton(page, "Dismiss")).toHaveCount(1);
});

test("a double tap on New shot does not press Save shot", async ({ account, openDevice }) => {
	const bag = buildBag();
	await account.pushRecords([bag, buildShot(bag)]);
	const { page } = await openDevice({ account, time: new Date() });
	await getShotRows(page).waitFor();
	await tapTwice(getButton(page, "New shot"), 350, getButton(page, "Save shot"));
	await pressButton(page, "Close");
	await openBagSegment(page, "Open");
	await expect(getBagCard(page)).toContainText("232 g");
});

test.describe("in the shot form, both of two quick taps count", () => {
	let page: Page;

	test.beforeEach(async ({ account, openDevice }) => {
		const bag = buildBag();
		await account.pushRecords([bag, buildShot(bag, { dose_g: 18 })]);
		({ page } = await openDevice({ account, time: new Date() }));
		await getShotRows(page).waitFor();
		await openNewShot(page);
	});

	test("on a stepper", async () => {
		await tapTwice(getButton(page, "Increase dose"), 200);
		await expect(getTextField(page, "Dose")).toHaveValue("18.2");
	});

	for (const { control, role, name } of [
		{ control: "a star", role: "radio", name: "4 stars" },
		{ control: "a chip", role: "checkbox", name: "sweet" },
	] as const) {
		test(`on ${control}`, async () => {
			await tapTwice(page.getByRole(role, { name }), 200, page.getByRole(role, { name, checked: true }));
			await expect(page.getByRole(role, { name })).not.toBeChecked();
		});
	}
});
