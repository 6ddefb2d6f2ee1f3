import { expect, type Page } from "@playwright/test";

import { getTextField, pressButton } from "./pageActions";

/** Text to type, by field label. */
type RecipeInput = Partial<Record<"Dose" | "Yield" | "Time" | "Grind" | "Temperature", string>>;

const DEFAULT_RECIPE: RecipeInput = { Dose: "18", Yield: "36", Time: "28", Grind: "12" };

export function getShotRows(page: Page) {
	return page.getByRole("button").and(page.getByTestId("shot-row"));
}

/** Starts on the Shots tab. */
export async function openNewShot(page: Page) {
	await pressButton(page, "New shot");
	await expect(getTextField(page, "Dose")).toBeVisible();
}

export async function fillRecipe(page: Page, recipe: RecipeInput = {}) {
	for (const [label, text] of Object.entries({ ...DEFAULT_RECIPE, ...recipe })) {
		await getTextField(page, label).fill(text);
	}
}

/** `x` and `y` are fractions of the compass's side, measured from its top left corner. */
export async function tapCompass(page: Page, { x, y }: { x: number; y: number }) {
	const compass = page.getByTestId("taste-compass");
	const { width, height } = (await compass.boundingBox())!;
	await compass.tap({ position: { x: x * width, y: y * height } });
}

/** Taps Start timer and Stop timer. The page's clock stays fixed afterwards. */
export async function timeShot(page: Page, seconds: number) {
	const startTimeMs = Date.now();
	await page.clock.setFixedTime(startTimeMs);
	await page.getByRole("button", { name: "Start timer" }).tap();
	const stopButton = page.getByRole("button", { name: "Stop timer" });
	await expect(stopButton).toBeVisible();
	await page.clock.setFixedTime(startTimeMs + seconds * 1000);
	await stopButton.tap();
}

/** Ends on Shot detail. */
export async function saveShot(page: Page) {
	await page.getByRole("button", { name: "Save shot" }).click();
	await expect(page.getByRole("button", { name: "Duplicate as new shot" })).toBeVisible();
}

/** Logs a shot of the default bag. Starts on the Shots tab and ends on Shot detail. */
export async function logShot(page: Page, recipe?: RecipeInput) {
	await openNewShot(page);
	await fillRecipe(page, recipe);
	await saveShot(page);
}
