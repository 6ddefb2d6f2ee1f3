import type { Account } from "@/dev/backend/account";
import { drawCupPhoto } from "@/dev/sample/drawCupPhoto";
import { buildBag, buildShot } from "@/dev/sample/records";
import { buildBeanconquerorFile, buildBrew } from "@/test/support/transfer/beanconquerorFixture";

import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/pageActions";
import { getShotRows } from "./support/shotActions";
import {
	chooseImportFile,
	confirmImport,
	openTransferScreen,
	receiveSharedFile,
} from "./support/transferActions";

const LOG = {
	name: "log.csv",
	content:
		"Date;Coffee;Dose;Yield;Time;Grind\n2026-03-01 07:30;Guji;18,5;37;0:28;12\n2026-03-02 07:30;Guji;18;40;0:31;11\n",
};

async function pullLiveShots(account: Account) {
	const records = await account.pullRecords();
	return records.filter((record) => record.table === "shots" && record.deleted_at === null);
}

test("a spreadsheet with a corrected column is imported offline and syncs later", async ({
	account,
	openDevice,
}) => {
	const device = await openDevice({ account });
	const { page } = device;
	await openTransferScreen(page, "Import");
	await device.goOffline();

	await chooseImportFile(page, { ...LOG, content: LOG.content.replace("Yield", "Tasse") });
	await page.getByRole("button", { name: /^Tasse .*Not imported/ }).click();
	await page.getByRole("radio", { name: "Yield (g)" }).click();
	await confirmImport(page);

	await expect(page.getByText("18.5 → 37 g").first()).toBeVisible();
	await device.goOnline();
	await expect.poll(() => pullLiveShots(account)).toHaveLength(2);
});

test("the same file on a device in another time zone undoes no edit or delete", async ({
	account,
	openDevice,
}) => {
	const offlineDevice = await openDevice({ account, timezoneId: "Pacific/Auckland" });
	await openTransferScreen(offlineDevice.page, "Import");
	await offlineDevice.goOffline();
	const { page } = await openDevice({ account, timezoneId: "America/Los_Angeles" });
	await openTransferScreen(page, "Import");
	await chooseImportFile(page, LOG);
	await confirmImport(page);
	await expect.poll(() => pullLiveShots(account)).toHaveLength(2);
	const [editedShot, deletedShot] = await pullLiveShots(account);
	const bag = { ...buildBag(), id: String(editedShot!.fields.bag_id) };
	await account.pushRecords([
		{ ...buildShot(bag, { dose_g: 20, yield_g: 50 }), id: editedShot!.id },
		{ ...buildShot(bag), id: deletedShot!.id, deleted_at: new Date().toISOString() },
	]);

	await chooseImportFile(offlineDevice.page, LOG);
	await confirmImport(offlineDevice.page);
	await offlineDevice.goOnline();

	await expect(offlineDevice.page.getByText("20 → 50 g").first()).toBeVisible();
	expect(await pullLiveShots(account)).toMatchObject([{ fields: { yield_g: 50 } }]);
});

test("a left-out brew that is fixed on another device is deducted once", async ({ account, openDevice }) => {
	const brews = [buildBrew("valid"), buildBrew("typo", { brew_beverage_quantity: 365 })];
	const { page } = await openDevice({ account });
	await openTransferScreen(page, "Import");
	const file = buildBeanconquerorFile({ BREWS: brews });
	await chooseImportFile(page, file);
	await confirmImport(page);
	await expect.poll(() => pullLiveShots(account)).toHaveLength(1);

	const otherDevice = await openDevice({ account });
	await openTransferScreen(otherDevice.page, "Import");
	await chooseImportFile(otherDevice.page, file);
	await otherDevice.page.getByRole("button", { name: /^Brew of/ }).click();
	await otherDevice.page.getByRole("textbox", { name: "Yield (g)" }).fill("36");
	await expect(otherDevice.page.getByText("This row is ready to import.")).toBeVisible();
	await pressButton(otherDevice.page, "Done");
	await confirmImport(otherDevice.page);

	await otherDevice.page.getByRole("tab", { name: "Bags" }).click();
	await expect(otherDevice.page.getByText(/^214 g/).last()).toBeVisible();
});

test("a synced import is undone after a restart", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await openTransferScreen(page, "Import");
	await chooseImportFile(page, LOG);
	await confirmImport(page);
	await expect.poll(() => pullLiveShots(account)).toHaveLength(2);

	await page.reload();
	await openTransferScreen(page, "Import");
	await pressButton(page, "Undo the import of log.csv");
	await pressButton(page, "Undo import");

	await expect(page.getByText("Removed 2 shots, 1 bag.")).toBeVisible();
	await expect.poll(() => pullLiveShots(account)).toEqual([]);
});

test("a deleted shot is brought back by importing its file again", async ({ account, openDevice }) => {
	const { page } = await openDevice({ account });
	await openTransferScreen(page, "Import");
	await chooseImportFile(page, LOG);
	await confirmImport(page);
	await getShotRows(page).first().click();
	await pressButton(page, "Delete");
	await pressButton(page, "Delete shot");
	await expect.poll(() => pullLiveShots(account)).toHaveLength(1);

	await openTransferScreen(page, "Import");
	await chooseImportFile(page, LOG);
	await page.getByRole("checkbox", { name: /Guji/ }).click();
	await confirmImport(page);

	await expect.poll(() => pullLiveShots(account)).toHaveLength(2);
});

test("a backup carries a shot and its photo into another account", async ({
	account,
	backend,
	openDevice,
}) => {
	const bag = buildBag();
	const shot = buildShot(bag, { notes: 'Sweet, "jammy"\nand thick' });
	await account.pushRecords([bag, shot]);
	await account.uploadPhoto(shot.id, await drawCupPhoto());
	const { page } = await openDevice({ account });
	await openTransferScreen(page, "Export");
	const backup = await receiveSharedFile(page.getByRole("button", { name: "Export backup" }));

	const otherAccount = await backend.createAccount();
	const otherDevice = await openDevice({ account: otherAccount });
	await openTransferScreen(otherDevice.page, "Import");
	await chooseImportFile(otherDevice.page, backup);
	await confirmImport(otherDevice.page);

	await expect
		.poll(() => pullLiveShots(otherAccount))
		.toMatchObject([{ id: shot.id, fields: { notes: shot.fields.notes, photo_path: expect.any(String) } }]);
});

test("an exported CSV adds nothing when it is imported again", async ({ account, openDevice }) => {
	const bag = buildBag();
	await account.pushRecords([bag, buildShot(bag)]);
	const { page } = await openDevice({ account });
	await openTransferScreen(page, "Export");
	const csvFile = await receiveSharedFile(page.getByRole("button", { name: "Export CSV" }));
	await page.getByRole("button", { name: "Back", exact: true }).click();

	await openTransferScreen(page, "Import");
	await chooseImportFile(page, csvFile);

	await expect(page.getByText("There is nothing new to add.")).toBeVisible();
});
