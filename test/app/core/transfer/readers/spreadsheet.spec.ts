import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { buildCsvFile, previewFiles } from "@/test/support/transfer/transferActions";

const HEADER = "date,coffee,dose,yield,time,grind,notes";

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

describe("a spreadsheet as people save it", () => {
	const row = "2026-03-01 07:30,Guji,18.5,37,28,2.5,sour";

	it.each([
		["commas", `${HEADER}\n${row}`],
		["tabs", `${HEADER}\n${row}`.replaceAll(",", "\t")],
		["semicolons and decimal commas", `${HEADER}\n${row}`.replaceAll(",", ";").replaceAll(".", ",")],
		["a byte order mark", `\uFEFF${HEADER}\n${row}`],
		["mixed line endings", `${HEADER}\r${row}\r\n\n`],
		["a title above the header", `My espresso log: dose and time\n\n${HEADER}\n${row}`],
		["empty rows", `,,,,,,\n${HEADER}\n\n,,,,,,\n${row}\n`],
		["capital letters", `${HEADER.toUpperCase()}\n${row}`],
		["units and spaces", `${HEADER}\n1 Mar 2026 7:30 AM, Guji , 18.5 g,37g,0:28,2.5,sour`],
		["float noise", `${HEADER}\n2026-03-01 07:30,Guji,18.500000001,36.999998474,28,2.5000000476837,sour`],
	])("gives the same shot with %s", async (_description, content) => {
		const { shots } = await previewFiles(app, buildCsvFile(content));

		const pulled_at = new Date(2026, 2, 1, 7, 30).toISOString();
		expect(shots).toMatchObject([
			{ pulled_at, dose_g: 18.5, yield_g: 37, time_s: 28, grind: "2.5", notes: "sour" },
		]);
	});

	it("reads multi-line cells that span the parser's chunks", async () => {
		const notes = `${"sour, ".repeat(150)}\n"thin"`;
		const rows = Array.from(
			{ length: 1000 },
			() => `2026-03-01,Guji,18,36,28,12,"${notes.replaceAll('"', '""')}"`,
		);

		const { shots } = await previewFiles(app, buildCsvFile(HEADER, ...rows));

		expect(shots.filter((shot) => shot.notes === notes)).toHaveLength(1000);
	});
});

describe("guessing columns", () => {
	it("takes neither a grinder's output for the yield nor its run time for the shot's", async () => {
		const file = buildCsvFile(
			"grind_setting,grind_duration_s,grinder_output_g,puck_dose_g,brew_duration_s,final_yield_g",
			"3E,9.6,18.4,18,31,36",
		);

		expect((await previewFiles(app, file)).shots).toMatchObject([
			{ grind: "3E", dose_g: 18, time_s: 31, yield_g: 36 },
		]);
	});

	it("prefers a measured value to a target", async () => {
		const file = buildCsvFile("In,Target yield,Out,Seconds,Setting", "18,36,38.2,28,12");

		expect((await previewFiles(app, file)).shots).toMatchObject([{ dose_g: 18, yield_g: 38.2 }]);
	});

	it.each([
		["2026-03-01 07:30", "date"],
		["7:30", "timeOfDay"],
		["0:28", "time"],
	])("maps a column named time that holds %s to %s", async (cell, field) => {
		const { source } = await previewFiles(app, buildCsvFile("time,dose", `${cell},18`));

		expect(source.defaultOptions.columns).toEqual({ [field]: 0, dose: 1 });
	});

	it("keeps the first row of a file without a header once the user names its columns", async () => {
		const file = buildCsvFile("36,18,28,12", "40,19,30,11");

		const { shots } = await previewFiles(app, file, { columns: { yield: 0, dose: 1, time: 2, grind: 3 } });

		expect(shots.map((shot) => shot.dose_g)).toEqual([18, 19]);
	});

	it("names the columns that are not imported", async () => {
		const { plan } = await previewFiles(
			app,
			buildCsvFile("dose,yield,time,grind,pressure", "18,36,28,12,9.1"),
		);

		expect(plan.notices).toContain("Columns that aren’t imported: pressure.");
	});
});

describe("rows that cannot be imported", () => {
	it.each([
		["2026-03-01,Guji,18,365,28,12,", "Yield must be between 5 and 150 g"],
		["2026-03-01,Guji,18,36,n/a,12,", "Time is required"],
		["2026-03-01,Guji,lots,36,28,12,", "Dose “lots” can’t be read as a number"],
		["someday,Guji,18,36,28,12,", "Date “someday” isn’t a date like 2024-02-09"],
		["Average,,18,36,28,12,", "It’s a summary, not a shot"],
		[
			"2026-03-01,Guji,18,5,36,28,12,",
			"It has more cells than the header, so its values may be in the wrong columns",
		],
	])("reports %s", async (row, reason) => {
		const { shots, rejections } = await previewFiles(app, buildCsvFile(HEADER, "", row));

		expect({ shots, rejections }).toEqual({ shots: [], rejections: [`Row 3: ${reason}`] });
	});

	it("reports a shifted row after a spreadsheet has padded the header", async () => {
		const { rejections } = await previewFiles(
			app,
			buildCsvFile(`${HEADER},`, "2026-03-01,Guji,18,5,36,28,12,sour"),
		);

		expect(rejections).toEqual([expect.stringContaining("more cells than the header")]);
	});

	it("refuses a file in which an unclosed quote would swallow rows", async () => {
		const file = buildCsvFile(HEADER, '2026-03-01,Guji,18,36,28,12,"sour', "2026-03-02,Guji,18,36,28,12,");

		await expect(previewFiles(app, file)).rejects.toThrow("Row 2 has a quotation mark");
	});

	it("leaves out the rows of a filter method", async () => {
		const file = buildCsvFile(
			"method,dose,yield,time,grind",
			"Portafilter,18,36,28,12",
			"AeroPress,15,140,90,30",
		);

		expect((await previewFiles(app, file)).rejections).toEqual(["Row 3: Not espresso: AeroPress"]);
	});
});
