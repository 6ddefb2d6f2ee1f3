import { buildWorkbook, formatRows } from "@/test/support/transfer/workbookFixture";

import { expect, test } from "./support/fixtures";
import { chooseImportFile, confirmImport, openTransferScreen } from "./support/transferActions";

test("a workbook whose dates lack a year is imported once the year is given", async ({
	account,
	openDevice,
}) => {
	const { page } = await openDevice({ account });
	const Log = formatRows(["Date", "Dose", "Yield", "Time", "Grind", "Temp"], ["9-Feb", 18.5, 37, 28, 12, 21]);
	const { name, content } = buildWorkbook({ Log });
	await openTransferScreen(page, "Import");

	await chooseImportFile(page, { name, content: Buffer.from(content) });
	await page.getByRole("textbox", { name: "Year" }).fill("2025");
	await confirmImport(page);

	await expect(page.getByText("18.5 → 37 g").first()).toBeVisible();
});
