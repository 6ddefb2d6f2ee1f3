import { expect, test } from "./support/oneShotFixture";
import { getTextField, pressButton } from "./support/pageActions";
import { pairScale, runScaleAction } from "./support/scaleActions";
import { saveShot } from "./support/shotActions";

test.beforeEach(async ({ device }) => {
	const { page } = device;
	await pairScale(page);
	await page.clock.install();
	await device.launchApp();
	await pressButton(page, "Pull this shot");
	await expect(page.getByText("BOOKOO SC 4021 · 82%")).toBeVisible();
});

test("a scale logs a shot with no typing", async ({ device: { page } }) => {
	await runScaleAction(page, "Weigh beans");
	await pressButton(page, "Use 18.2 g as the dose");
	await runScaleAction(page, "Set down a cup");
	await pressButton(page, "Start timer");
	await runScaleAction(page, "Start the pump");
	await page.clock.runFor(35_000);

	await expect(getTextField(page, "Yield")).toHaveValue("36.4");
	await saveShot(page);
	await expect(page.getByRole("group", { name: "Shot summary" })).toContainText(
		/Dose18\.2gYield36\.4gTime(2[7-9]|3\d)s/,
	);
});

test("the timer carries on when the link drops, and the shot is finished by hand", async ({
	device: { page },
}) => {
	await pressButton(page, "Start timer");
	await runScaleAction(page, "Start the pump");
	await page.clock.runFor(15_000);

	await runScaleAction(page, "Drop the link");
	await expect(page.getByText("The scale missed part of this shot")).toBeVisible();
	await page.clock.runFor(15_000);
	await expect(page.getByRole("timer")).toHaveText(/^[3-5]\d\./);
	await pressButton(page, "Stop timer");
	await getTextField(page, "Yield").fill("37");
	await saveShot(page);

	await expect(page.getByRole("group", { name: "Shot summary" })).toContainText(/Yield37gTime[3-5]\ds/);
});

test("a shot that overshoots leaves the next target unchanged", async ({ device: { page } }) => {
	await pressButton(page, "Start timer");
	await runScaleAction(page, "Start the pump");
	await page.clock.runFor(35_000);
	await expect(getTextField(page, "Yield")).toHaveValue("36.4");
	await saveShot(page);

	await pressButton(page, "Back");
	await pressButton(page, "Pull this shot");
	await expect(page.getByText(/^Stop at 36 g ·/)).toBeVisible();
});

test("typing over a time from the first drip makes it a time from the pump", async ({ device: { page } }) => {
	await runScaleAction(page, "Start the pump");
	await page.clock.runFor(35_000);
	await expect(page.getByText("from first drip")).toBeVisible();

	await getTextField(page, "Time").fill("27");
	await saveShot(page);
	await expect(page.getByRole("group", { name: "Shot summary" })).toContainText("Time27s");
});

test("the whole live curve is visible on the smallest phone", async ({ device: { page } }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await pressButton(page, "Start timer");
	await runScaleAction(page, "Start the pump");
	await page.clock.runFor(15_000);

	await expect(page.getByRole("img", { name: "Weight over time" })).toBeInViewport({ ratio: 1 });
});
