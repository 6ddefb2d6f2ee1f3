import { seedSampleJournal } from "@/dev/sample/seedSampleJournal";

import { getBagCard, openBagDetail, openBagSegment } from "../support/bagActions";
import { getButton, pressButton } from "../support/pageActions";
import { auditScreen, auditSheet, test } from "./audit";

test.beforeEach(({ account }) => seedSampleJournal(account));

test("the bag list and form are accessible", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await openBagSegment(page, "Open");
	await auditScreen("Bags", getBagCard(page));
	await pressButton(page, "Sort");
	await auditSheet(page, "Sort by");

	await pressButton(page, "Add bag");
	await pressButton(page, "Save bag");
	await auditScreen("New bag, invalid", page.getByRole("alert"));
	await pressButton(page, "Close");

	await getBagCard(page).click();
	await pressButton(page, "Edit bag");
	await auditScreen("Edit bag", getButton(page, "Save bag"));
	await pressButton(page, "Currency: EUR");
	await auditSheet(page, "Currency");
	await pressButton(page, "Mark completed");
	await auditSheet(page, "How was Guji Hambela?");
});

test("a bag's detail is accessible in each status", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await openBagDetail(page);
	await auditScreen("Bag detail, open", getButton(page, "Compare shots"));
	await pressButton(page, "Back");

	await openBagDetail(page, "Unopened", "Tarrazú Honey");
	await auditScreen("Bag detail, frozen", getButton(page, "Pull the first shot"));
	await pressButton(page, "Delete");
	await auditSheet(page, "Delete Tarrazú Honey");
	await pressButton(page, "Back");

	await openBagDetail(page, "Completed", "Antigua Bourbon");
	await auditScreen("Bag detail, completed", getButton(page, "Compare shots"));
	await pressButton(page, "Pull this again");
	await auditSheet(page, "This bag is completed");
});

test("the equipment screens are accessible", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await page.getByRole("tab", { name: "Equipment" }).click();
	await auditScreen("Equipment", page.getByText("Travel kit"));

	await pressButton(page, "Add item");
	await pressButton(page, "Save item");
	await auditScreen("New item, invalid", page.getByRole("alert"));
	await pressButton(page, "Close");
	await page.getByTestId("Grinders entry").getByRole("button").click();
	await auditScreen("Grinder", page.getByRole("img", { name: /^Time by grind setting/ }));
	await pressButton(page, "Range: 0 to 50");
	await auditScreen("Edit dial", getButton(page, "Save dial"));
	await pressButton(page, "Close");
	await pressButton(page, "Edit grinder");
	await auditScreen("Edit item", getButton(page, "Retire"));
	await pressButton(page, "Close");
	await pressButton(page, "Back");

	await page.getByRole("button", { name: "Morning bar" }).click();
	await auditScreen("Edit setup", getButton(page, "Retire"));
	await page.getByRole("button", { name: /^Grinder:/ }).click();
	await auditSheet(page, "Choose a grinder");
	await page.getByRole("button", { name: "Add accessories" }).click();
	await auditSheet(page, "Choose accessories");
});
