import { buildBag } from "@/dev/sample/records";

import { getBagCard, openBagSegment } from "./support/bagActions";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/pageActions";

const viewport = { width: 375, height: 667 };

test("Add bag is at the bottom of the screen, with no bag behind it", async ({ account, openDevice }) => {
	await account.pushRecords(Array.from({ length: 8 }, () => buildBag({ status: "open" })));
	const { page } = await openDevice({ account, viewport });
	await openBagSegment(page, "Open");
	await expect(getBagCard(page).first()).toBeVisible();

	const { x, y, height } = (await getButton(page, "Add bag").boundingBox())!;
	const buttonCount = await page.evaluate(
		(point) => document.elementsFromPoint(point.x, point.y).filter(({ role }) => role === "button").length,
		{ x: x + height, y: y + height / 2 },
	);
	expect(y).toBeGreaterThan(viewport.height * 0.75);
	expect(buttonCount).toBe(1);
});

test("New shot is outside the first run's scrolling content", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account, viewport });
	const headingBox = (await page.getByText("No shots yet").boundingBox())!;
	const buttonBox = (await getButton(page, "New shot").boundingBox())!;
	expect(buttonBox.y + buttonBox.height).toBeLessThan(headingBox.y);
});
