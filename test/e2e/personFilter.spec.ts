import { buildBag, buildShot } from "@/dev/sample/records";

import { auditSheet } from "./accessibility/audit";
import { expect, test } from "./support/fixtures";
import { test as oneShotTest } from "./support/oneShotFixture";
import { pressButton } from "./support/pageActions";
import { getShotRows } from "./support/shotActions";

test("Shots filters by person", async ({ account, backend, openDevice }) => {
	const bag = buildBag();
	await account.pushRecords([bag, buildShot(bag)]);
	const teammate = await backend.createAccount();
	await teammate.sendRequest("PATCH", "/account", { display_name: "Sam" });
	await teammate.joinTeam(account);
	await teammate.pushRecords([buildShot(bag, { yield_g: 40 })]);
	const { page } = await openDevice({ account });
	await pressButton(page, "Filter by person: Everyone");
	await auditSheet(page, "Filter by person");

	await pressButton(page, "Filter by person: Everyone");
	await page.getByRole("dialog").getByText("By Sam").click();

	await expect(getShotRows(page)).toHaveText([/18 → 40 g/]);
});

oneShotTest("a journal with one author has no person filter", async ({ device: { page } }) => {
	await expect(page.getByRole("button", { name: /^Filter by/ })).toHaveText([/All bags/, /All setups/]);
});
