import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { editRecord, listShots } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import {
	buildCsvFile,
	importFiles,
	importWithFix,
	previewFiles,
} from "@/test/support/transfer/transferActions";

const HEADER = "date,coffee,dose,yield,time,grind";

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

describe.each([
	["without", ""],
	["with", " 07:30"],
])("in an imported log %s times of day", (_name, timeOfDay) => {
	const buildRow = (day: string) => `2026-03-${day}${timeOfDay},Guji,18,36,28,12`;
	const buildLog = (...rows: string[]) => buildCsvFile(HEADER, ...rows);
	const [firstRow, lastRow] = [buildRow("01"), buildRow("02")];
	const correctedRow = lastRow.replace(",36,", ",38,");
	const correctedLog = buildLog(firstRow, correctedRow);
	let lastShotId: string;

	beforeEach(async () => {
		await importFiles(app, buildLog(firstRow, lastRow));
		lastShotId = (await listShots(app))[0]!.id;
	});

	it.each([
		["date", "03-02", "03-05"],
		["coffee", "Guji", "Huila"],
		["yield", ",36,", ",38,"],
	])("a row with a corrected %s is left out", async (_field, oldText, newText) => {
		const { plan, rejections } = await previewFiles(
			app,
			buildLog(firstRow, lastRow.replace(oldText, newText)),
		);

		expect(plan.newRecords).toEqual([]);
		expect(rejections).toEqual([
			"Row 3: It looks like a correction of your shot of 2 Mar 2026 (18 → 36 g in 28 s). To apply it, edit that shot",
		]);
	});

	it("a corrected first row is left out", async () => {
		const file = buildLog(firstRow.replace(",36,", ",38,"), lastRow);

		expect((await previewFiles(app, file)).rejections).toHaveLength(1);
	});

	it("a corrected row is a shot of its own when the user lets it in", async () => {
		await importWithFix(app, correctedLog, {});

		expect(await listShots(app)).toHaveLength(3);
	});

	it("a corrected row is recognized once its shot has the correction", async () => {
		await editRecord(app, "shots", lastShotId, { yield_g: 38 });

		expect((await previewFiles(app, correctedLog)).plan).toMatchObject({
			existingShotCount: 2,
			rejectedRows: [],
		});
	});

	it("a corrected row is new once its shot is deleted", async () => {
		await app.store.dispatch(deleteRecord({ table: "shots", id: lastShotId }));

		expect((await previewFiles(app, correctedLog)).shots).toHaveLength(1);
	});

	it("a similar row that is inserted before a shot's row is new", async () => {
		expect((await previewFiles(app, buildLog(firstRow, correctedRow, lastRow))).shots).toHaveLength(1);
	});

	it("a row that is appended after the oldest is dropped is new", async () => {
		expect((await previewFiles(app, buildLog(lastRow, buildRow("03")))).shots).toHaveLength(1);
	});
});

it("leaves out a corrected row of a log without dates that is imported on another day", async () => {
	const buildLog = (lastRow: string) => buildCsvFile("dose,yield,time,grind", "18,36,28,12", lastRow);
	await importFiles(app, buildLog("18,63,30,11"), { fallbacks: { date: "2026-03-01" } });

	expect((await previewFiles(app, buildLog("18,36,30,11"))).rejections).toHaveLength(1);
});
