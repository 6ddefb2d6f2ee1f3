import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { buildCsvFile, importFiles, previewFiles } from "@/test/support/transfer/transferActions";
import { buildWorkbook, formatRows } from "@/test/support/transfer/workbookFixture";

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

const HEADER = ["Dose", "Yield", "Seconds", "Grind"];
const RECIPE = [18.5, 36, 28, 12];

describe("an Excel workbook", () => {
	it("gives a shot for each row", async () => {
		const { shots } = await previewFiles(app, buildWorkbook({ Log: formatRows(HEADER, RECIPE) }));

		expect(shots).toMatchObject([{ dose_g: 18.5, yield_g: 36, time_s: 28, grind: "12" }]);
	});

	it("gives every row of a sheet that is read in many ranges", async () => {
		const grinds = Array.from({ length: 2000 }, (_, index) => `É${index}`);
		const Log = formatRows(HEADER, ...grinds.map((grind) => [18, 36, 28, grind]));

		const { shots } = await previewFiles(app, buildWorkbook({ Log }));

		expect(shots.map((shot) => shot.grind)).toEqual(grinds);
	});

	it("has its dates and times read in the device's time zone", async () => {
		const Log = formatRows(["Date", "Time", ...HEADER], [{ serial: 46082 }, { serial: 0.3125 }, ...RECIPE]);

		const { shots } = await previewFiles(app, buildWorkbook({ Log }));

		expect(shots[0]?.pulled_at).toBe(new Date(2026, 2, 1, 7, 30).toISOString());
	});

	it.each(["1", "true"])("counts its days from 1904 when date1904 is %s", async (value) => {
		const Log = formatRows(["Date", ...HEADER], [{ serial: 44620 }, ...RECIPE]);

		const { shots } = await previewFiles(
			app,
			buildWorkbook({ Log }, { propertiesXml: `<workbookPr date1904="${value}"/>` }),
		);

		expect(shots[0]?.pulled_at).toBe(new Date(2026, 2, 1).toISOString());
	});

	it("keeps the fraction of a second in a time that is formatted as one", async () => {
		const Log = formatRows(HEADER, [18, 36, { serial: 28.5 / 86_400 }, 12]);

		expect((await previewFiles(app, buildWorkbook({ Log }))).shots).toMatchObject([{ time_s: 28.5 }]);
	});

	it("adds nothing after its CSV was imported", async () => {
		await importFiles(app, buildCsvFile(`Date,${HEADER}`, `2026-03-01,${RECIPE}`));
		const Log = formatRows(["Date", ...HEADER], [{ serial: 46082 }, ...RECIPE]);

		expect((await previewFiles(app, buildWorkbook({ Log }))).plan.existingShotCount).toBe(1);
	});

	it("is read from the sheet with the recipes, and names the others", async () => {
		const Beans = formatRows(["Roaster", "Coffee", "Origin", "Process", "Price"], ["Oak"], ["Elm"]);

		const { plan } = await previewFiles(app, buildWorkbook({ Beans, Log: formatRows(HEADER, RECIPE) }));

		expect(plan.notices).toContainEqual(expect.stringMatching(/Only the sheet “Log” is imported.*Beans/));
	});

	it("can have a chart sheet", async () => {
		const file = buildWorkbook({ Log: formatRows(HEADER, RECIPE) }, { chartSheetNames: ["Chart"] });

		expect((await previewFiles(app, file)).shots).toHaveLength(1);
	});

	it("can have formatting down to its last cell", async () => {
		const Log = `${formatRows(HEADER, RECIPE)}<row r="1048576"><c r="XFD1048576" s="1"/></row>`;

		expect((await previewFiles(app, buildWorkbook({ Log }))).shots).toHaveLength(1);
	});

	it.each([
		["100,000 rows", '<row><c r="A999999"><v>1</v></c></row>'],
		["500 columns", '<row><c r="XFD1"><v>1</v></c></row>'],
		["5,000,000 cells", '<row><c r="SA99999"><v>1</v></c></row>'],
		["64 levels", "<group>".repeat(65)],
	])("is refused past %s", async (limitText, Log) => {
		await expect(previewFiles(app, buildWorkbook({ Log }))).rejects.toThrow(`up to ${limitText}`);
	});

	it("is refused when a cell refers to a missing string", async () => {
		const file = buildWorkbook({ Log: '<row><c t="s"><v>7</v></c></row>' });

		await expect(previewFiles(app, file)).rejects.toThrow("log.xlsx is damaged");
	});
});

describe("a workbook with several sheets of shots", () => {
	const formatDatedSheet = (date: string) => formatRows(["Date", ...HEADER], [date, ...RECIPE]);

	it("gives a bag for each sheet that is named after a coffee", async () => {
		const sheet = formatRows(HEADER, RECIPE);

		const { shots, bags } = await previewFiles(app, buildWorkbook({ Guji: sheet, Huila: sheet }));

		expect(shots).toHaveLength(2);
		expect(bags).toMatchObject([{ name: "Guji" }, { name: "Huila" }]);
	});

	it.each([
		["Shots 2025", "Shots 2026"],
		["Sheet1", "Sheet2"],
		["December", "Jan 26"],
	])("takes no coffee from the names %s and %s", async (firstName, secondName) => {
		const file = buildWorkbook({
			[firstName]: formatDatedSheet("2025-12-30"),
			[secondName]: formatDatedSheet("2026-01-02"),
		});

		const { shots, bags } = await previewFiles(app, file);

		expect(shots).toHaveLength(2);
		expect(bags).toMatchObject([{ name: "Imported coffee" }]);
	});

	it("takes a missing year from the sheet's name", async () => {
		const sheet = formatDatedSheet("5 Mar");

		const { shots } = await previewFiles(app, buildWorkbook({ 2024: sheet, 2025: sheet }));

		expect(shots.map(({ pulled_at }) => new Date(pulled_at).getFullYear())).toEqual([2024, 2025]);
	});

	it("matches columns that have other names and another order", async () => {
		const Huila = formatRows(["Grind setting", "Time (s)", "Out", "In"], [9, 31, 40, 20]);

		const { shots } = await previewFiles(app, buildWorkbook({ Guji: formatRows(HEADER, RECIPE), Huila }));

		expect(shots[1]).toMatchObject({ dose_g: 20, yield_g: 40, time_s: 31, grind: "9" });
	});

	it("names a column that is not imported because its scale differs", async () => {
		const Guji = formatRows([...HEADER, "Rating (1-5)"], [...RECIPE, 4]);
		const Huila = formatRows([...HEADER, "Rating (1-10)"], [...RECIPE, 4]);

		const { plan } = await previewFiles(app, buildWorkbook({ Guji, Huila }));

		expect(plan.notices).toContain("Columns that aren’t imported: Rating (1-10).");
	});

	it("repeats no value from the previous sheet", async () => {
		const Guji = formatRows([...HEADER, "Temperature"], [...RECIPE, 93]);
		const file = buildWorkbook({ Guji, Huila: formatRows(HEADER, RECIPE) });

		const { shots } = await previewFiles(app, file, { isFillDownEnabled: true });

		expect(shots).toMatchObject([{ temp_c: 93 }, { temp_c: null }]);
	});

	it("leaves out the rows of a copied sheet", async () => {
		const Log = formatDatedSheet("2026-03-01");

		const { rejections } = await previewFiles(app, buildWorkbook({ Log, "Log (2)": Log }));

		expect(rejections).toEqual(["Row 2 of “Log (2)”: It repeats Row 2 of “Log”"]);
	});

	it("names an undated sheet of recipes beside a dated log", async () => {
		const file = buildWorkbook({ Log: formatDatedSheet("2026-03-01"), Best: formatRows(HEADER, RECIPE) });

		expect((await previewFiles(app, file)).plan.notices).toContainEqual(expect.stringContaining("(“Best”)"));
	});

	it("adds a row whose values another coffee's sheet had in an earlier import", async () => {
		const sheet = formatRows(HEADER, RECIPE);
		await importFiles(app, buildWorkbook({ Guji: sheet, Huila: sheet }));

		const { shots, bags } = await previewFiles(
			app,
			buildWorkbook({ Nyeri: sheet, Guji: sheet, Huila: sheet }),
		);

		expect(bags).toMatchObject([{ name: "Nyeri" }]);
		expect(shots).toHaveLength(1);
	});

	it("adds a row whose values another year's sheet had in an earlier import", async () => {
		const sheet = formatDatedSheet("5 Mar");
		await importFiles(app, buildWorkbook({ 2022: sheet, 2023: sheet }));

		const { shots } = await previewFiles(app, buildWorkbook({ 2024: sheet, 2025: sheet }));

		expect(shots).toHaveLength(2);
	});

	it("adds only the new sheet after the first was imported alone", async () => {
		const Guji = formatDatedSheet("2026-03-01");
		await importFiles(app, buildWorkbook({ Guji }));

		const { plan } = await previewFiles(app, buildWorkbook({ Huila: formatDatedSheet("2026-03-02"), Guji }));

		expect(plan).toMatchObject({ newCounts: { shots: 1 }, existingShotCount: 1 });
	});
});
