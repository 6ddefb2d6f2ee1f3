import type { Locator, Page } from "@playwright/test";
import axe from "axe-core";

import type { Device } from "../support/Device";
import { expect, test as baseTest } from "../support/fixtures";

declare const window: { axe: typeof axe };

/** Also fails on a console warning. */
export const test = baseTest.extend({
	async openDevice({ openDevice }, provide) {
		const devices: Device[] = [];
		await provide(async (options) => {
			const device = await openDevice(options);
			devices.push(device);
			return device;
		});
		expect(
			devices.flatMap((device) => device.consoleWarnings),
			"console warnings",
		).toEqual([]);
	},
});

async function listSeriousViolations(page: Page): Promise<string[]> {
	if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
	const violations = await page.evaluate(
		async (rules) =>
			(await window.axe.run({ rules, resultTypes: ["violations"], preload: false })).violations,
		// A native scroll view needs no tab stop.
		{ "scrollable-region-focusable": { enabled: false } },
	);
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Waits for `content` to appear, then reports each serious or critical axe-core violation on its page. */
export async function auditScreen(screenName: string, content: Locator) {
	await expect(content.filter({ visible: true }).first(), screenName).toBeVisible();
	expect.soft(await listSeriousViolations(content.page()), screenName).toEqual([]);
}

/** Audits the sheet named `title`, then closes it. */
export async function auditSheet(page: Page, title: string) {
	const sheet = page.getByRole("dialog", { name: title });
	await expect(sheet.getByRole("heading").first()).toBeInViewport();
	await auditScreen(title, sheet);
	await page.getByRole("button", { name: "Dismiss" }).click({ position: { x: 8, y: 8 } });
	await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(0);
}
