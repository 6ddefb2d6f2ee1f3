import { seedSampleJournal } from "@/dev/sample/seedSampleJournal";

import { getBagCard, openBagSegment } from "./support/bagActions";
import { expect, test } from "./support/fixtures";
import { recordTopPositions } from "./support/recordTopPositions";
import { getShotRows } from "./support/shotActions";

test.beforeEach(({ account }) => seedSampleJournal(account));

test("Shot detail's taste question stays in position while the bag loads", async ({
	account,
	openDevice,
}) => {
	const { page } = await openDevice({ account });
	const positions = await recordTopPositions(page, '[aria-label="How did it taste?"]');

	await getShotRows(page).filter({ hasText: "Huila Decaf" }).first().click();
	await expect(page.getByRole("heading", { name: "Pulled with" })).toBeVisible();

	expect(await positions.jsonValue()).toHaveLength(1);
});

test("Bag detail's shots never show in the position of the Stock card", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await openBagSegment(page, "Open");
	await expect(getShotRows(page)).toHaveCount(0);
	const positions = await recordTopPositions(page, '[data-testid="shot-row"]:not([aria-hidden="true"] *)');

	await getBagCard(page).click();
	const stockBox = await page.getByRole("group", { name: "Stock" }).boundingBox();
	await expect.poll(() => positions.jsonValue()).not.toEqual([]);

	expect(Math.min(...(await positions.jsonValue()))).toBeGreaterThan(stockBox!.y + stockBox!.height);
});
