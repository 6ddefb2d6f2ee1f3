import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { addShot, editRecord, listShots } from "@/test/support/app/journalActions";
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

describe("in an imported log whose rows have moved", () => {
	const FIRST_ROW = "2026-03-01,Guji,18,36,28,12";
	const MIDDLE_ROW = "2026-03-03,Guji,18,63,30,11";
	const LAST_ROW = "2026-03-05,Guji,18,40,33,10";
	const INSERTED_ROW = "2026-02-27,Guji,17,34,22,14";
	const previewRows = (...rows: string[]) => previewFiles(app, buildCsvFile(HEADER, ...rows));

	beforeEach(() => importFiles(app, buildCsvFile(HEADER, FIRST_ROW, MIDDLE_ROW, LAST_ROW)));

	it.each([
		["yield", ",63,", ",36,"],
		["yield and time", ",63,30,", ",36,31,"],
		["coffee", "Guji", "Huila"],
		["date", "03-03", "03-04"],
	])("a row with a corrected %s is left out", async (_field, oldText, newText) => {
		const correctedRow = MIDDLE_ROW.replace(oldText, newText);

		const { shots, rejections } = await previewRows(INSERTED_ROW, FIRST_ROW, correctedRow, LAST_ROW);

		expect(shots).toMatchObject([{ dose_g: 17 }]);
		expect(rejections).toEqual([expect.stringMatching(/^Row 4: .* correction of your shot of 3 Mar/)]);
	});

	it("the corrected newest row is left out after the order is reversed", async () => {
		const { rejections } = await previewRows(LAST_ROW.replace(",40,", ",41,"), MIDDLE_ROW, FIRST_ROW);

		expect(rejections).toEqual([expect.stringMatching(/^Row 2: .* correction of your shot of 5 Mar/)]);
	});

	it("a row that is inserted at the index of a corrected row is new", async () => {
		const insertedRow = INSERTED_ROW.replace("02-27", "03-03");

		const { shots } = await previewRows(FIRST_ROW, insertedRow, MIDDLE_ROW.replace(",63,", ",36,"), LAST_ROW);

		expect(shots).toMatchObject([{ dose_g: 17 }]);
	});

	it("an appended row with the recipe of a removed row is new", async () => {
		const { shots } = await previewRows(FIRST_ROW, LAST_ROW, MIDDLE_ROW.replace("03-03", "03-06"));

		expect(shots).toHaveLength(1);
	});

	it("a row that resembles a shot that was logged in the app is new", async () => {
		const pulled_at = new Date(2026, 2, 6).toISOString();
		const recipe = { dose_g: 18, yield_g: 36, time_s: 28, grind: "12" };
		await addShot(app, (await listShots(app))[0]!.bag_id, { ...recipe, pulled_at, created_at: pulled_at });

		const { shots } = await previewRows(FIRST_ROW, MIDDLE_ROW, LAST_ROW, "2026-03-06,Guji,18,36,29,12");

		expect(shots).toHaveLength(1);
	});
});

it("leaves out a corrected row that has moved in a log without dates", async () => {
	const buildLog = (...rows: string[]) => buildCsvFile("dose,yield,time,grind", ...rows);
	await importFiles(app, buildLog("18,36,28,12", "18,63,30,11"), { fallbacks: { date: "2026-03-01" } });

	const { shots } = await previewFiles(app, buildLog("17,34,22,14", "18,36,28,12", "18,36,30,11"));

	expect(shots).toMatchObject([{ dose_g: 17 }]);
});

it("leaves out a row with a corrected time of day", async () => {
	const buildLog = (timeOfDay: string) =>
		buildCsvFile(HEADER, "2026-03-01 07:30,Guji,18,36,28,12", `2026-03-02 ${timeOfDay},Guji,18,38,30,11`);
	await importFiles(app, buildLog("19:30"));

	expect((await previewFiles(app, buildLog("07:30"))).rejections).toHaveLength(1);
});
