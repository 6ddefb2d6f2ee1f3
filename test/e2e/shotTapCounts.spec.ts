import type { Page } from "@playwright/test";

import { expect, test } from "./support/oneShotFixture";
import { openNewShot, saveShot, tapCompass } from "./support/shotActions";

/** Returns a handle to the counts of the input events that reach the page from now on. */
function countInputEvents(page: Page) {
	return page.evaluateHandle(() => {
		const counts = { tapCount: 0, keystrokeCount: 0 };
		addEventListener("pointerdown", () => counts.tapCount++, { capture: true });
		addEventListener("input", () => counts.keystrokeCount++, { capture: true });
		return counts;
	});
}

test("the same shot again takes 2 taps", async ({ device: { page } }) => {
	const counts = await countInputEvents(page);

	await openNewShot(page);
	await saveShot(page);

	await expect(page.getByRole("group", { name: "Shot summary" })).toContainText(/18g.*36g.*28s.*Grind12/);
	expect(await counts.jsonValue()).toEqual({ tapCount: 2, keystrokeCount: 0 });
});

test("a timed shot with a compass reading takes 5 taps and no typing", async ({ device: { page } }) => {
	const counts = await countInputEvents(page);
	const startTimeMs = Date.now();

	await openNewShot(page);
	await tapCompass(page, { x: 0.5, y: 0.5 });
	await page.clock.setFixedTime(startTimeMs);
	await page.getByRole("button", { name: "Start timer" }).tap();
	await page.clock.setFixedTime(startTimeMs + 31_000);
	await page.getByRole("button", { name: "Stop timer" }).tap();
	await saveShot(page);

	await expect(page.getByRole("group", { name: "Shot summary" })).toContainText("31s");
	await expect(page.getByRole("group", { name: "Taste", exact: true })).toContainText("Balanced");
	expect(await counts.jsonValue()).toEqual({ tapCount: 5, keystrokeCount: 0 });
});
