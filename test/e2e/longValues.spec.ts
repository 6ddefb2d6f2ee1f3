import type { Locator } from "@playwright/test";
import { subHours } from "date-fns/subHours";

import { buildBag, buildShot } from "@/dev/sample/records";

import { expect, test } from "./support/fixtures";
import { getButton, getTextField } from "./support/pageActions";
import { openNewShot } from "./support/shotActions";

const LONG_BAG_NAME = "Finca El Paraíso Double Anaerobic Thermal Shock Lychee Lot 7";

test.beforeEach(async ({ account }) => {
	const bag = buildBag();
	const longNameBag = buildBag({ name: LONG_BAG_NAME });
	const decafBag = buildBag({ name: "Huila Decaf" });
	await account.pushRecords([
		bag,
		longNameBag,
		decafBag,
		buildShot(bag, { yield_g: 120.5, grind: "2 turns + 14 clicks", rating: 5 }),
		buildShot(longNameBag, { drink: "flat white", pulled_at: subHours(new Date(), 1).toISOString() }),
		buildShot(decafBag, { pulled_at: subHours(new Date(), 2).toISOString() }),
	]);
});

/** Returns the input's width minus its text's, in pixels. */
function measureUnusedWidth(input: Locator): Promise<number> {
	return input.evaluate((element) => {
		const inputWidth = element.clientWidth;
		element.style.cssText += "width: auto; flex: none; field-sizing: content";
		return inputWidth - element.clientWidth;
	});
}

test("a five-character yield stays beside its unit in the shot form", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await expect(page.getByRole("group", { name: "Up next" })).toBeVisible();
	await openNewShot(page);
	await expect(getTextField(page, "Yield")).toHaveValue("120.5");

	const unusedWidth = await measureUnusedWidth(getTextField(page, "Yield"));

	expect(unusedWidth).toBeGreaterThanOrEqual(0);
	expect(unusedWidth).toBeLessThan(6);
});

test("an Up next chip truncates a long bag name", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	const chip = getButton(page, `Switch to ${LONG_BAG_NAME} · flat white`);

	await expect(chip.getByText("flat white")).toBeInViewport({ ratio: 1 });
	await expect(getButton(page, "Switch to Huila Decaf")).toBeInViewport();
});

test("a long grind setting wraps below Up next's other figures", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	const card = page.getByRole("group", { name: "Up next" });
	const getTop = async (label: string) => (await card.getByText(label, { exact: true }).boundingBox())!.y;

	const doseTop = await getTop("Dose");

	expect([await getTop("Stop at"), await getTop("Expect")]).toEqual([doseTop, doseTop]);
	expect(await getTop("Grind")).toBeGreaterThan(doseTop);
});

for (const width of [320, 360, 390]) {
	test(`the shot form's steppers share one layout at ${width} px`, async ({ account, openDevice }) => {
		const { page } = await openDevice({ account, viewport: { width, height: 844 } });
		await expect(page.getByRole("group", { name: "Up next" })).toBeVisible();
		await openNewShot(page);

		const labelOffsets = new Set<number>();
		for (const label of ["Dose", "Yield", "Time", "Temperature"]) {
			const labelBox = await page.getByText(label, { exact: true }).last().boundingBox();
			const inputBox = await getTextField(page, label).boundingBox();
			labelOffsets.add(Math.round(inputBox!.y - labelBox!.y));
		}

		expect([...labelOffsets]).toHaveLength(1);
	});
}

test("Start timer fits one line in the shot form at a width of 320", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account, viewport: { width: 320, height: 568 } });
	await openNewShot(page);

	const timerLabelBox = (await getButton(page, "Start timer").getByText("Start timer").boundingBox())!;
	const saveLabelBox = (await getButton(page, "Save shot").getByText("Save shot").boundingBox())!;

	expect(timerLabelBox.height).toBeCloseTo(saveLabelBox.height);
});
