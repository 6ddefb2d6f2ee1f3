import { pressButton } from "../support/pageActions";
import { openTransferScreen } from "../support/transferActions";
import { auditScreen, test } from "./audit";

test("a new account's empty screens are accessible", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await auditScreen("Shots, empty", page.getByText("No shots yet"));
	await page.getByRole("button", { name: "Your machine and grinder" }).click();
	await pressButton(page, "Save setup");
	await auditScreen("Quick setup, invalid", page.getByRole("alert"));
	await pressButton(page, "Close");
	await pressButton(page, "New shot");
	await pressButton(page, "Save shot");
	await auditScreen("New shot, empty", page.getByRole("alert"));
	await pressButton(page, "Close");

	await page.getByRole("tab", { name: "Bags" }).click();
	await auditScreen("Bags, empty", page.getByText("No open bags"));
	await page.getByRole("tab", { name: "Equipment" }).click();
	await auditScreen("Equipment, empty", page.getByText("No equipment yet"));
	await openTransferScreen(page, "Export");
	await auditScreen("Export, empty", page.getByText("Nothing to export yet"));
});
