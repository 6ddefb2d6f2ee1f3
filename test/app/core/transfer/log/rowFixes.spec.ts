import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { listShots } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { buildBeanconquerorFile, buildBrew } from "@/test/support/transfer/beanconquerorFixture";
import {
	buildCsvFile,
	countRecords,
	importFiles,
	importWithFix,
	previewFiles,
	shareBackup,
	undoLastImport,
} from "@/test/support/transfer/transferActions";
import { readRemainingGrams } from "@/test/support/upgrade/readJournal";

const HEADER = "date;coffee;dose;yield;time;grind";
const LOG = buildCsvFile(
	HEADER,
	"2026-01-07;Guji;18;36;45;8",
	"2026-01-07;Guji;18;36;36;9",
	"2026-01-07;Guji;180;36;29;10",
);
const BACKUP = buildBeanconquerorFile({ BREWS: [buildBrew("brew", { brew_beverage_quantity: 365 })] });
const FILTER_BREW = { method_of_preparation: "dripper", grind_weight: 30 };

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

describe("a spreadsheet's row that is fixed in the preview", () => {
	it("keeps its position in its day", async () => {
		await importWithFix(app, LOG, { dose: "18" });

		expect((await listShots(app)).map((shot) => shot.grind)).toEqual(["10", "9", "8"]);
	});

	it("keeps that position when the other rows were imported earlier", async () => {
		await importFiles(app, LOG);

		await importWithFix(app, LOG, { dose: "18" });

		expect((await listShots(app)).map((shot) => shot.grind)).toEqual(["10", "9", "8"]);
	});

	it("is read with the corrected columns, the rating scale and the bag of the other rows", async () => {
		const file = buildCsvFile(
			"dose;yield;time;grind;rating;tasse",
			"18;36;28;12;9;40",
			"180;36;28;12;4;41,2",
		);
		const columns = { dose: 0, time: 2, grind: 3, rating: 4, yield: 5 };

		await importWithFix(app, file, { dose: "18,5 " }, { columns, fallbacks: { coffee: "Guji" } });

		const [fixedShot, otherShot] = await listShots(app);
		expect(fixedShot).toMatchObject({ dose_g: 18.5, yield_g: 41.2, rating: 2, bag_id: otherShot!.bag_id });
	});

	it("passes its corrected value to the rows that repeat it", async () => {
		const file = buildCsvFile(HEADER, "2026-01-07;Guji;180;36;28;9", "2026-01-07;Guji;same;38;30;9");

		await importWithFix(app, file, { dose: "18" });

		expect(await listShots(app)).toMatchObject([{ dose_g: 18 }, { dose_g: 18 }]);
	});

	it("is added even when it then equals an imported row", async () => {
		const file = buildCsvFile(HEADER, "2026-01-07;Guji;18;36;28;9", "2026-01-07;Guji;180;36;28;9");
		await importFiles(app, file);

		await importWithFix(app, file, { dose: "18" });

		expect(await countRecords(app)).toMatchObject({ shots: 2, bags: 1 });
	});

	it("counts as already here when the file is chosen again", async () => {
		await importWithFix(app, LOG, { dose: "18" });

		expect((await previewFiles(app, LOG)).plan).toMatchObject({ existingShotCount: 3, rejectedRows: [] });
	});
});

it("imports a brew that is not espresso once the user lets it in", async () => {
	await importWithFix(app, buildBeanconquerorFile({ BREWS: [buildBrew("brew", FILTER_BREW)] }), {});

	expect(await listShots(app)).toMatchObject([{ dose_g: 30 }]);
});

it("deducts a filter brew that only a newer Beanconqueror backup has", async () => {
	await importFiles(app, buildBeanconquerorFile());

	await importFiles(
		app,
		buildBeanconquerorFile({ BREWS: [buildBrew("brew"), buildBrew("filter", FILTER_BREW)] }),
	);

	expect(await readRemainingGrams(app)).toEqual({ Guji: 202 });
});

describe("a left-out Beanconqueror brew that is fixed later", () => {
	beforeEach(async () => {
		await importFiles(app, BACKUP);
		await importWithFix(app, BACKUP, { yield: "36" });
	});

	async function deleteShot() {
		const [shot] = await listShots(app);
		await app.store.dispatch(deleteRecord({ table: "shots", id: shot!.id }));
	}

	it("goes into the bag and equipment of its backup", async () => {
		expect(await countRecords(app)).toMatchObject({ shots: 1, bags: 1, equipment: 2 });
	});

	it("is deducted from its bag once", async () => {
		expect(await readRemainingGrams(app)).toEqual({ Guji: 232 });
	});

	it("is still deducted after the second import is undone", async () => {
		await undoLastImport(app);

		expect(await readRemainingGrams(app)).toEqual({ Guji: 232 });
	});

	it("returns its dose to the bag when it is deleted", async () => {
		await deleteShot();

		expect(await readRemainingGrams(app)).toEqual({ Guji: 250 });
	});

	it("is not deducted again by a backup made after it was deleted", async () => {
		await deleteShot();
		const otherApp = await startTestApp();

		await importFiles(otherApp, await shareBackup(app));

		expect(await readRemainingGrams(otherApp)).toEqual({ Guji: 250 });
	});
});
