import { editRecord, listShots } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { buildCsvFile, importFiles, previewFiles } from "@/test/support/transfer/transferActions";
import { buildWorkbook, formatRows } from "@/test/support/transfer/workbookFixture";

describe.each([
	["without", [], []],
	["with", ["Date"], ["2026-03-01"]],
])("an imported sheet %s dates that is named after its coffee", (_name, dateHeaders, dateCells) => {
	const formatSheet = (...yields: number[]) =>
		formatRows(
			[...dateHeaders, "Dose", "Yield", "Seconds", "Grind"],
			...yields.map((yieldGrams) => [...dateCells, 18, yieldGrams, 28, 12]),
		);
	const [Guji, Huila] = [formatSheet(30, 31), formatSheet(40, 41, 42)];
	let app: TestApp;
	let huilaBagId: string;

	beforeEach(async () => {
		app = await startTestApp();
		await importFiles(app, buildWorkbook({ Guji, Huila }), { fallbacks: { date: "2026-03-01" } });
		huilaBagId = (await listShots(app))[0]!.bag_id;
	});

	it.each<[string, Record<string, string>, number]>([
		["it is renamed", { Guji, "Huila Decaf": Huila }, 5],
		["every sheet is renamed", { "Guji Hambela": Guji, "Huila Decaf": Huila }, 5],
		["the other sheet is removed", { Huila }, 3],
	])("is recognized after %s", async (_change, sheets, existingShotCount) => {
		const { plan } = await previewFiles(app, buildWorkbook(sheets));

		expect(plan).toMatchObject({ newRecords: [], rejectedRows: [], existingShotCount });
	});

	it("is recognized after it and its bag are given different names", async () => {
		await editRecord(app, "bags", huilaBagId, { name: "Colombia" });

		const { plan } = await previewFiles(app, buildWorkbook({ Guji, "Huila Decaf": Huila }));

		expect(plan.existingShotCount).toBe(5);
	});

	it("adds a new row to its bag after it is renamed", async () => {
		const file = buildWorkbook({ Guji, "Huila Decaf": formatSheet(40, 41, 42, 43) });

		const { plan } = await previewFiles(app, file);

		expect(plan.newRecords).toMatchObject([{ fields: { yield_g: 43, bag_id: huilaBagId } }]);
	});

	it("is not taken for another coffee's sheet that shares one row with it", async () => {
		const file = buildWorkbook({ Nyeri: formatSheet(40, 50), Kochere: formatSheet(51) });

		expect((await previewFiles(app, file)).plan.newCounts).toMatchObject({ shots: 3, bags: 2 });
	});
});

describe("a log of recipes alone", () => {
	const buildLog = (...yields: number[]) =>
		buildCsvFile("dose,yield,time,grind", ...yields.map((yieldGrams) => `18,${yieldGrams},28,12`));

	it("adds its new rows to the coffee that the user names", async () => {
		const app = await startTestApp();
		await importFiles(app, buildLog(36, 37));

		const { bags } = await previewFiles(app, buildLog(36, 37, 38), { fallbacks: { coffee: "Huila" } });

		expect(bags).toMatchObject([{ name: "Huila" }]);
	});

	it("does not join a bag whose only shot has the recipe of one row", async () => {
		const app = await startTestApp();
		await importFiles(app, buildCsvFile("coffee,dose,yield,time,grind", "Guji,18,36,28,12"));

		expect((await previewFiles(app, buildLog(36, 37))).plan.newCounts).toMatchObject({ shots: 2, bags: 1 });
	});
});
