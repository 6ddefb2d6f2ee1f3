import { buildBag, buildShot } from "@/dev/sample/records";

import { expect, test } from "./support/fixtures";
import { getTextField, pressButton } from "./support/pageActions";
import { getShotRows, saveShot } from "./support/shotActions";

test("a shot rated while shown in °F syncs with its °C value unchanged", async ({ account, openDevice }) => {
	const bag = buildBag();
	const shot = buildShot(bag, { temp_c: 93.3 });
	await account.pushRecords([bag, shot]);
	const { page } = await openDevice({ account });
	await page.getByRole("tab", { name: "Settings" }).click();
	await page.getByRole("radio", { name: "°F" }).click();
	await page.getByRole("tab", { name: "Shots" }).click();
	await getShotRows(page).click();
	await pressButton(page, "Edit");
	await expect(getTextField(page, "Temperature")).toHaveValue("199.9");

	await page.getByRole("radio", { name: "4 stars" }).click();
	await saveShot(page);

	await expect
		.poll(async () => (await account.pullRecords()).find(({ id }) => id === shot.id)?.fields)
		.toMatchObject({ rating: 4, temp_c: 93.3 });
});
