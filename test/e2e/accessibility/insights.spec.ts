import { seedSampleJournal } from "@/dev/sample/seedSampleJournal";

import { pressButton } from "../support/pageActions";
import { auditScreen, auditSheet, test } from "./audit";

test("Insights and the lists behind its figures are accessible", async ({ account, openDevice }) => {
	await seedSampleJournal(account);
	const { page } = await openDevice({ account });
	await page.getByRole("tab", { name: "Insights" }).click();
	await auditScreen("Insights", page.getByText("You rate coffees from Kenya highest"));
	await pressButton(page, "Period: 12 months");
	await auditSheet(page, "Period");

	await page.getByRole("button", { name: /^Kenya/ }).click();
	await auditScreen("Bags behind a figure", page.getByRole("button", { name: /last used/ }));
	await pressButton(page, "Back");
	await page.getByRole("img", { name: /^Shots by month/ }).click({ position: { x: 260, y: 60 } });
	await auditScreen("Shots behind a bar", page.getByRole("button", { name: /18 → 36 g/ }));
});
