import { getButton, pressButton } from "../support/pageActions";
import { chooseImportFile, openTransferScreen } from "../support/transferActions";
import { auditScreen, auditSheet, test } from "./audit";

/** Has no grind column, an unknown column and an invalid row, which each add a section to the preview. */
const LOG = {
	name: "log.csv",
	content: [
		"Date,Coffee,Dose,Yield,Time,Rating,Cup",
		"2026-03-01 07:30,Guji Hambela,18,36,28,4,Glass",
		"2026-03-02 07:30,Guji Hambela,18,40,31,5,Glass",
		"2026-03-03 07:30,Guji Hambela,18,400,30,3,Glass",
	].join("\n"),
};

test("import and export are accessible", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await openTransferScreen(page, "Import");
	await chooseImportFile(page, { name: "backup.json", content: "{" });
	await auditScreen("Import, unreadable file", page.getByRole("alert"));

	await chooseImportFile(page, LOG);
	await page.getByRole("textbox", { name: "Grind" }).fill("12");
	await auditScreen("Import preview", getButton(page, "Import 2 shots"));
	await page.getByRole("button", { name: /^Cup/ }).click();
	await auditSheet(page, "What is “Cup”?");
	await page.getByRole("button", { name: /^Row 4/ }).click();
	await auditScreen("Import, fix a row", page.getByRole("dialog", { name: "Row 4" }));
	await pressButton(page, "Done");
	await pressButton(page, "Import 2 shots");
	await auditScreen("Import finished", getButton(page, "See your shots"));
	await pressButton(page, "See your shots");

	await openTransferScreen(page, "Export");
	await auditScreen("Export", getButton(page, "Export backup"));
	await pressButton(page, "Back");

	await openTransferScreen(page, "Import");
	await auditScreen("Import, past imports", getButton(page, "Undo the import of log.csv"));
	await pressButton(page, "Undo the import of log.csv");
	await auditSheet(page, "Undo this import?");
	await pressButton(page, "Undo the import of log.csv");
	await pressButton(page, "Undo import");
	await auditScreen("Import undone", getButton(page, "Done"));
});
