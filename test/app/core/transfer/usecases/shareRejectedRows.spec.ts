import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { importBatch } from "@/app/core/transfer/usecases/importBatch";
import { shareRejectedRows } from "@/app/core/transfer/usecases/shareRejectedRows";
import type { TestFile } from "@/test/fakes/InMemoryDocuments";
import { findBag, listShots } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { buildBeanconquerorFile, buildBrew } from "@/test/support/transfer/beanconquerorFixture";
import {
	buildCsvFile,
	countRecords,
	getLastSharedFile,
	importFiles,
	previewFiles,
	shareBackup,
} from "@/test/support/transfer/transferActions";

const HEADER = "coffee,dose,yield,time,grind,rating";
const LOG = buildCsvFile(HEADER, "Guji,18,36,28,12,", "Guji,18,365,28,12,");
const BACKUP = buildBeanconquerorFile({ BREWS: [buildBrew("brew", { brew_beverage_quantity: 365 })] });

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

/** Imports `file` and returns its CSV of left-out rows, with a yield of 365 corrected to 36. */
async function importAndFixYield(file: TestFile): Promise<TestFile> {
	const { source, batch, plan } = await previewFiles(app, file);
	await app.store.dispatch(importBatch(batch));
	await app.store.dispatch(shareRejectedRows(source.headers, plan.rejectedRows));
	return buildCsvFile(getLastSharedFile(app).content.toString().replace(",365,", ",36,"));
}

async function getRemainingGrams(testApp: TestApp) {
	const [shot] = await listShots(testApp);
	return (await findBag(testApp, shot!.bag_id))?.remainingGrams;
}

describe("a spreadsheet's CSV of left-out rows", () => {
	it("adds a fixed row even when it now equals an imported one", async () => {
		await importFiles(app, await importAndFixYield(LOG));

		expect(await countRecords(app)).toMatchObject({ shots: 2, bags: 1 });
	});

	it("makes a fixed row count as already here in the original file", async () => {
		await importFiles(app, await importAndFixYield(LOG));

		expect((await previewFiles(app, LOG)).plan).toMatchObject({ existingShotCount: 2, rejectedRows: [] });
	});

	it("keeps the rating scale of the original file", async () => {
		const fixedFile = await importAndFixYield(
			buildCsvFile(HEADER, "Guji,18,36,28,12,9", "Guji,18,365,28,12,4"),
		);

		expect((await previewFiles(app, fixedFile)).shots).toMatchObject([{ rating: 2 }]);
	});

	it("leaves a summary row out again", async () => {
		const fixedFile = await importAndFixYield(buildCsvFile(HEADER, "Average,18,37,29,12,"));

		expect((await previewFiles(app, fixedFile)).rejections).toEqual(["Row 2: It’s a summary, not a shot"]);
	});

	it("leaves a shifted row out again after a spreadsheet dropped its empty last cell", async () => {
		const { content } = await importAndFixYield(buildCsvFile(HEADER, "Guji,18,5,36,28,4,"));

		const { rejections } = await previewFiles(app, buildCsvFile(String(content).replace(",4,\r\n", ",4")));

		expect(rejections).toEqual([expect.stringContaining("more cells than the header")]);
	});
});

describe("a left-out Beanconqueror brew that is fixed", () => {
	it("goes into the bag and equipment of its backup", async () => {
		await importFiles(app, await importAndFixYield(BACKUP));

		expect(await countRecords(app)).toMatchObject({ shots: 1, bags: 1, equipment: 2 });
	});

	it("counts as already here in its backup", async () => {
		await importFiles(app, await importAndFixYield(BACKUP));

		expect((await previewFiles(app, BACKUP)).plan).toMatchObject({ existingShotCount: 1, rejectedRows: [] });
	});

	it("is deducted from its bag once", async () => {
		await importFiles(app, await importAndFixYield(BACKUP));

		expect(await getRemainingGrams(app)).toBe(232);
	});

	it("is deducted once on a device that never read the Beanconqueror backup", async () => {
		const fixedFile = await importAndFixYield(BACKUP);
		const otherApp = await startTestApp();
		await importFiles(otherApp, await shareBackup(app));

		await importFiles(otherApp, fixedFile);

		expect(await getRemainingGrams(otherApp)).toBe(232);
	});

	it("returns its dose to the bag when it is deleted", async () => {
		await importFiles(app, await importAndFixYield(BACKUP));
		const [shot] = await listShots(app);

		await app.store.dispatch(deleteRecord({ table: "shots", id: shot!.id }));

		expect((await findBag(app, shot!.bag_id))?.remainingGrams).toBe(250);
	});
});
