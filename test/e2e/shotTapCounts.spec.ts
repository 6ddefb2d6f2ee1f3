import { countInputEvents } from "./support/countInputEvents";
import { expect, test } from "./support/oneShotFixture";
import { openNewShot, saveShot, tapCompass, timeShot } from "./support/shotActions";

test("the same shot again takes 2 taps", async ({ device: { page } }) => {
	const counts = await countInputEvents(page);

	await openNewShot(page);
	await saveShot(page);

	await expect(page.getByRole("group", { name: "Shot summary" })).toContainText(/18g.*36g.*28s.*Grind12/);
	expect(await counts.jsonValue()).toEqual({ tapCount: 2, keystrokeCount: 0, scrollCount: 0 });
});

test("a timed shot with a compass reading takes 5 taps and no typing", async ({ device: { page } }) => {
	const counts = await countInputEvents(page);

	await openNewShot(page);
	await tapCompass(page, { x: 0.5, y: 0.5 });
	await timeShot(page, 31);
	await saveShot(page);

	await expect(page.getByRole("group", { name: "Shot summary" })).toContainText("31s");
	await expect(page.getByRole("group", { name: "Taste", exact: true })).toContainText("Balanced");
	expect(await counts.jsonValue()).toMatchObject({ tapCount: 5, keystrokeCount: 0 });
});

for (const viewport of [
	{ width: 390, height: 844 },
	{ width: 375, height: 667 },
]) {
	test(`from launch at ${viewport.width} × ${viewport.height}, a timed, tasted shot and its advice take 5 taps`, async ({
		device,
	}) => {
		const { page } = device;
		await page.setViewportSize(viewport);
		await device.launchApp();
		const counts = await countInputEvents(page);

		await page.getByRole("button", { name: "Pull this shot" }).tap();
		await timeShot(page, 28);
		await saveShot(page);
		await page.getByRole("checkbox", { name: "Sour", exact: true }).tap();

		const advice = page.getByRole("group", { name: "Next shot" });
		await expect(advice).toContainText("tasted sour");
		await expect(advice).toBeInViewport({ ratio: 1 });
		expect(await counts.jsonValue()).toEqual({ tapCount: 5, keystrokeCount: 0, scrollCount: 0 });
	});
}
