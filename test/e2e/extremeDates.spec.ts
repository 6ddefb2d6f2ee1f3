import { buildBag, buildShot } from "@/dev/sample/records";

import { openBagDetail } from "./support/bagActions";
import { expect, test } from "./support/fixtures";
import { getButton, getTextField, pressButton } from "./support/pageActions";
import { getShotRows, openNewShot } from "./support/shotActions";

test("records dated at the end of 9999 open east of Greenwich", async ({ account, backend, openDevice }) => {
	const bag = buildBag();
	const shot = buildShot(bag);
	await account.pushRecords([bag, buildShot(bag), shot]);
	// A push refuses these dates, but release 1.0 stored them.
	const timestamp = "9999-12-31T23:59:59Z";
	await backend.queryRows("update shots set pulled_at = $1, created_at = $1 where id = $2", [
		timestamp,
		shot.id,
	]);
	await backend.queryRows("update bags set opened_at = $1, roast_date = '9999-12-31' where id = $2", [
		timestamp,
		bag.id,
	]);
	const device = await openDevice({ account, timezoneId: "Pacific/Auckland" });
	const { page } = device;

	await expect(page.getByRole("heading", { name: "Sat 1 Jan 10000" })).toBeVisible();
	await getShotRows(page).first().click();
	await pressButton(page, "Compare with another shot");
	await expect(page.getByRole("group", { name: /^Yield/ })).toBeVisible();

	await device.launchApp();
	await getShotRows(page).first().click();
	await pressButton(page, "Edit");
	await expect(getTextField(page, "Dose")).toBeVisible();

	await device.launchApp();
	await openBagDetail(page);
	await expect(getShotRows(page)).toHaveCount(2);
	await pressButton(page, "Edit bag");
	await expect(getButton(page, "Save bag")).toBeVisible();

	await device.launchApp();
	await openNewShot(page);
});
