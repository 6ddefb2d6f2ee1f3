import type { Page } from "@playwright/test";

import { buildBag, buildShot } from "@/dev/sample/records";

import { expect, test } from "./support/fixtures";

const FRAME_MS = 16;

/** Advances the page's paused clock by one frame for each step. */
async function swipeUp(page: Page) {
	await page.mouse.move(60, 835);
	await page.mouse.down();
	for (let y = 800; y >= 300; y -= 100) {
		await page.mouse.move(60, y);
		await page.clock.runFor(FRAME_MS);
	}
	await page.mouse.up();
}

for (const { name, bagCount } of [
	{ name: "a short picker", bagCount: 3 },
	{ name: "a picker with a search field", bagCount: 12 },
]) {
	test(`a swipe does not pull back ${name} that is closing`, async ({ account, openDevice }) => {
		const bags = Array.from({ length: bagCount }, () => buildBag({ status: "open" }));
		await account.pushRecords([...bags, buildShot(bags[0]!)]);
		const { page } = await openDevice({ account, time: new Date() });
		await page.getByRole("button", { name: "All bags" }).click();
		const option = page.getByRole("radio", { name: "All bags" });
		await option.click({ trial: true });
		await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);

		await option.dispatchEvent("click");
		await page.clock.runFor(FRAME_MS);
		await swipeUp(page);
		await page.clock.resume();

		await expect(page.getByText("Filter by bag")).toHaveCount(0);
	});
}
