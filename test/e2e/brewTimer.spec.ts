import { expect, test } from "./support/oneShotFixture";
import { getButton, getTextField, pressButton } from "./support/pageActions";
import { openNewShot, saveShot } from "./support/shotActions";

test("the timer survives a restart, and saves the time that it shows", async ({ device }) => {
	const { page } = device;
	const startTimeMs = Date.now();
	await openNewShot(page);
	await getTextField(page, "Notes").fill("Half a thought");
	await page.clock.setFixedTime(startTimeMs);
	await pressButton(page, "Start timer");
	await page.clock.setFixedTime(startTimeMs + 5_000);
	await expect(page.getByRole("timer")).toHaveText("5.0s");
	await expect(page.getByTestId("double-tap-blocker")).toHaveCount(0);

	await page.clock.setFixedTime(startTimeMs + 31_000);
	await device.launchApp();
	await pressButton(page, "Resume");
	await expect(page.getByRole("timer")).toHaveText("31.0s");
	await pressButton(page, "Stop timer");
	await expect(getTextField(page, "Time")).toHaveValue("31");
	await page.clock.setFixedTime(startTimeMs + 74_000);
	await saveShot(page);

	await expect(page.getByRole("group", { name: "Shot summary" })).toContainText("31s");
	await expect(page.getByText("Half a thought")).toBeVisible();
});

test("a double tap on Stop timer does not save the shot", async ({ device: { page } }) => {
	await pressButton(page, "Pull this shot");
	await pressButton(page, "Start timer");
	await expect(page.getByRole("timer")).toHaveText(/^[1-9]/);

	await getButton(page, "Stop timer").dblclick({ delay: 100 });

	await pressButton(page, "Increase yield");
	await expect(getTextField(page, "Yield")).toHaveValue("37");
});
