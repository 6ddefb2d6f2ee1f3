import type { Device } from "./support/Device";
import { expect, test } from "./support/oneShotFixture";
import { pressButton } from "./support/pageActions";
import { getShotRows, openNewShot, saveShot, tapCompass } from "./support/shotActions";

const DRAG_STEP_COUNT = 12;

/** Fractions of the compass's side, measured from its top left corner. */
interface Position {
	x: number;
	y: number;
}

/** Drags with touch events, which scroll the page as a finger does. Returns the scrolled distance. */
async function dragOnCompass({ page, context }: Device, start: Position, end: Position): Promise<number> {
	const compass = page.getByTestId("taste-compass");
	await compass.evaluate((element) => element.scrollIntoView({ block: "center" }));
	const box = (await compass.boundingBox())!;
	const session = await context.newCDPSession(page);
	for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
		const progress = step / DRAG_STEP_COUNT;
		const x = box.x + box.width * (start.x + (end.x - start.x) * progress);
		const y = box.y + box.height * (start.y + (end.y - start.y) * progress);
		await session.send("Input.dispatchTouchEvent", {
			type: step === 0 ? "touchStart" : "touchMove",
			touchPoints: [{ x, y }],
		});
	}
	await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
	return box.y - (await compass.boundingBox())!.y;
}

function getAxis({ page }: Device, name: "Extraction" | "Strength") {
	return page.getByRole("slider", { name });
}

test("acceptance 4: compass", async ({ device }) => {
	const { page } = device;
	await getShotRows(page).click();
	await page.getByRole("button", { name: "Edit" }).click();

	await tapCompass(page, { x: 0.18, y: 0.18 });
	await expect(page.getByText("Under-extracted, strong")).toBeVisible();

	await saveShot(page);
	await expect(page.getByRole("group", { name: "Taste", exact: true })).toContainText(
		"Under-extracted, strong",
	);
	await pressButton(page, "Compass");
	await expect(getAxis(device, "Extraction")).toHaveAttribute("aria-valuenow", "-4");
	await expect(getAxis(device, "Strength")).toHaveAttribute("aria-valuenow", "4");
});

test("the compass on Shot detail sets the taste words", async ({ device: { page } }) => {
	await getShotRows(page).click();
	await pressButton(page, "Compass");
	await tapCompass(page, { x: 0.8, y: 0.8 });
	await pressButton(page, "Done");
	await expect(page.getByRole("checkbox", { checked: true })).toHaveText(["Bitter", "Weak"]);
});

test("the taste words and their advice fit a 375 × 667 screen", async ({ device: { page } }) => {
	await page.setViewportSize({ width: 375, height: 667 });
	await getShotRows(page).click();
	await page.getByRole("checkbox", { name: "Sour" }).tap();
	for (const name of ["Shot summary", "How did it taste?", "Next shot"]) {
		await expect(page.getByRole("group", { name })).toBeInViewport({ ratio: 1 });
	}
});

test("a double tap on a taste word leaves it selected", async ({ device: { page } }) => {
	await getShotRows(page).click();
	await page.getByRole("checkbox", { name: "Strong" }).dblclick({ delay: 50 });
	await page.getByRole("checkbox", { name: "Sour" }).click();
	await expect(page.getByRole("checkbox", { checked: true })).toHaveText(["Sour", "Strong"]);
});

test("Clear resets both axes", async ({ device }) => {
	await openNewShot(device.page);
	await tapCompass(device.page, { x: 0.8, y: 0.8 });
	await device.page.getByRole("button", { name: "Clear", exact: true }).click();
	await expect(getAxis(device, "Extraction")).toHaveAttribute("aria-valuetext", "Not set");
	await expect(getAxis(device, "Strength")).toHaveAttribute("aria-valuetext", "Not set");
});

test("a long press sets the compass", async ({ device }) => {
	await openNewShot(device.page);
	const compass = device.page.getByTestId("taste-compass");
	await compass.evaluate((element) => element.scrollIntoView({ block: "center" }));
	await compass.click({ delay: 800 });
	await expect(getAxis(device, "Extraction")).toHaveAttribute("aria-valuetext", "0. Balanced");
});

test("a sideways drag sets the compass", async ({ device }) => {
	await openNewShot(device.page);
	await dragOnCompass(device, { x: 0.3, y: 0.5 }, { x: 0.9, y: 0.5 });
	await expect(getAxis(device, "Extraction")).toHaveAttribute("aria-valuenow", "5");
});

test("a vertical drag from the marker moves it and does not scroll", async ({ device }) => {
	await openNewShot(device.page);
	await tapCompass(device.page, { x: 0.5, y: 0.5 });
	await expect(device.page.getByText("Balanced")).toBeVisible();
	expect(await dragOnCompass(device, { x: 0.5, y: 0.5 }, { x: 0.5, y: 0.1 })).toBe(0);
	await expect(getAxis(device, "Strength")).toHaveAttribute("aria-valuenow", "5");
});

test("any other vertical drag scrolls the form and sets nothing", async ({ device }) => {
	await openNewShot(device.page);
	expect(await dragOnCompass(device, { x: 0.3, y: 0.9 }, { x: 0.3, y: 0.3 })).toBeGreaterThan(0);
	await expect(getAxis(device, "Strength")).toHaveAttribute("aria-valuetext", "Not set");
});
