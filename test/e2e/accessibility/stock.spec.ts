import { buildBag, buildCoffeeUse, buildPortionBatch, buildShot } from "@/dev/sample/records";

import { openBagDetail } from "../support/bagActions";
import { getButton, pressButton } from "../support/pageActions";
import { auditScreen, auditSheet, test } from "./audit";

test("a bag's stock and its forms are accessible", async ({ account, openDevice }) => {
	const bag = buildBag({ status: "open" });
	await account.pushRecords([bag, buildShot(bag), buildCoffeeUse(bag), buildPortionBatch(bag)]);
	const { page } = await openDevice({ account });
	await openBagDetail(page);
	await auditScreen("Bag detail, with stock", page.getByRole("button", { name: "Filter" }));

	await pressButton(page, "Used elsewhere");
	await pressButton(page, "Save use");
	await auditScreen("Used elsewhere, invalid", page.getByRole("alert"));
	await pressButton(page, "Close");

	await page.getByRole("button", { name: "Froze 10 portions" }).click();
	await auditScreen("Edit batch", getButton(page, "Save batch"));
	await pressButton(page, "Delete this batch");
	await auditSheet(page, "Delete this batch");
});
