import { drawCupPhoto } from "@/dev/sample/drawCupPhoto";
import { seedSampleJournal } from "@/dev/sample/seedSampleJournal";

import { signIn } from "./support/accountActions";
import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/pageActions";
import { getShotRows, openNewShot, saveShot } from "./support/shotActions";

test("from sign-in to a shared photo, the app contacts only its own server", async ({
	account,
	backend,
	openDevice,
}) => {
	await seedSampleJournal(account);
	const device = await openDevice();
	const { page } = device;

	await signIn(page, account);
	await expect(getShotRows(page).first()).toBeVisible();
	for (const name of ["Bags", "Insights", "Equipment", "Settings", "Shots"])
		await page.getByRole("tab", { name }).click();
	await openNewShot(page);
	await device.pickPhoto(page.getByRole("button", { name: "Camera" }), await drawCupPhoto());
	await saveShot(page);
	await pressButton(page, "Share");
	await pressButton(page, "Create link");
	await pressButton(page, "Send");

	const appOrigin = new URL(page.url()).origin;
	const contactedOrigins = new Set(device.requestUrls.map((url) => new URL(url).origin));
	expect(contactedOrigins).toEqual(new Set([appOrigin, backend.apiUrl]));
});
