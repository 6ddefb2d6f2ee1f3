import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { buildCsvFile, previewFiles } from "@/test/support/transfer/transferActions";

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

/** Each row has a valid recipe after its own cells. */
function buildLog(header: string, ...rows: string[]) {
	return buildCsvFile(`${header},Dose,Yield,Seconds,Grind`, ...rows.map((row) => `${row},18,36,28,12`));
}

describe("an invalid optional value", () => {
	it.each([
		["Temp", "21.5", "Temperature: 21.5"],
		["Temp (°F)", "85", "Temperature: 85 °F"],
		["Rating", "3-4", "Rating: 3-4"],
		["Rating (1-5)", "44", "Rating: 44"],
		["Drink", "x".repeat(41), `Drink: ${"x".repeat(41)}`],
	])("under %s goes into the shot's notes", async (header, cell, notes) => {
		const { shots } = await previewFiles(app, buildLog(header, cell));

		expect(shots).toMatchObject([{ notes, temp_c: null, rating: null, drink: null }]);
	});

	it("is named in the preview", async () => {
		const { plan } = await previewFiles(app, buildLog("Temp", "21", "22", "93"));

		expect(plan.notices).toContain(
			"Values that Pucknote can’t use go into the shot’s notes: Temperature (2).",
		);
	});

	it("does not cost the other descriptors", async () => {
		const { shots } = await previewFiles(app, buildLog("Tags", "plum; far more bitter than yesterday's"));

		expect(shots).toMatchObject([
			{ descriptors: ["plum"], notes: "Descriptors: far more bitter than yesterday's" },
		]);
	});

	it("goes into the bag's notes when it describes the bag", async () => {
		const { bags } = await previewFiles(app, buildLog("Bag size", "large"));

		expect(bags).toMatchObject([{ weight_g: 250, notes: "Bag weight: large" }]);
	});

	it("is truncated with a notice when it is an overlong note", async () => {
		const { shots, plan } = await previewFiles(app, buildLog("Notes", "x".repeat(2001)));

		expect(shots[0]?.notes).toHaveLength(2000);
		expect(plan.notices).toContain("The notes of 1 shot are cut at 2,000 characters.");
	});

	it("does not rescale the other ratings", async () => {
		const { shots } = await previewFiles(app, buildLog("Rating", "2", "44", "5"));

		expect(shots.map((shot) => shot.rating)).toEqual([2, null, 5]);
	});
});

describe("a time zone without a fixed offset", () => {
	it.each([
		["2026-02-14 07:30 Europe/Berlin", "2026-02-14T06:30:00.000Z"],
		["2026-03-08 03:30 America/New_York", "2026-03-08T07:30:00.000Z"],
	])("gives the instant of %s", async (cell, pulled_at) => {
		expect((await previewFiles(app, buildLog("Date", cell))).shots).toMatchObject([
			{ pulled_at, notes: null },
		]);
	});

	it.each(["IST", "Europe/Atlantis"])("goes into the notes when it is %s", async (zoneName) => {
		const { shots } = await previewFiles(app, buildLog("Date", `2026-02-14 07:30 ${zoneName}`));

		expect(shots).toMatchObject([
			{ pulled_at: new Date(2026, 1, 14, 7, 30).toISOString(), notes: `Time zone: ${zoneName}` },
		]);
	});
});

describe("a column with an unknown header", () => {
	it("is the date when it holds full dates", async () => {
		const { shots } = await previewFiles(app, buildLog("Wann", "14.02.2026"));

		expect(shots[0]?.pulled_at).toBe(new Date(2026, 1, 14).toISOString());
	});

	it.each([
		["Kaufdatum", "14.02.2026"],
		["Einstellung", "1.2.10"],
	])("is not the date when it is %s with %s", async (header, cell) => {
		const { batch } = await previewFiles(app, buildLog(header, cell));

		expect(batch.options.columns.date).toBeUndefined();
	});

	it("is the method when it names a brewer", async () => {
		const { rejections } = await previewFiles(app, buildLog("Made with", "Lever", "Aero-Press", "Stovetop"));

		expect(rejections).toEqual(["Row 3: Not espresso: Aero-Press", "Row 4: Not espresso: Stovetop"]);
	});
});

it.each([
	"Café,Dose,Rendimento,Tempo,Moagem",
	"Boon,Dosering,Opbrengst,Tijd,Maling",
	"Chicchi,Dose,Peso in tazza,Secondi,Macinatura",
	"Kaffeebohne,Gramm rein,Gramm raus,Laufzeit,Mahlgrad",
	"Bag #,WEIGHTIN,WEIGHTOUT,Time,Grind",
])("reads the header %s", async (header) => {
	const { shots, bags } = await previewFiles(app, buildCsvFile(header, "Guji,18,36,28,12"));

	expect(shots).toMatchObject([{ dose_g: 18, yield_g: 36, time_s: 28, grind: "12" }]);
	expect(bags).toMatchObject([{ name: "Guji" }]);
});

it.each([
	["Rating", "8 out of 10"],
	["Rating", "80%"],
	["Note sur 20", "16"],
])("reads 4 stars under %s from %s", async (header, cell) => {
	expect((await previewFiles(app, buildLog(header, cell))).shots).toMatchObject([{ rating: 4 }]);
});

it("takes a row with only a counter, a formula and a checkbox for an empty row", async () => {
	const file = buildCsvFile("#,Dose,Yield,Ratio,Time,Grind,WDT", "1,18,36,2,28,12,SANT", "2,,,1:,,,FALSKT");

	expect(await previewFiles(app, file)).toMatchObject({ shots: [{ dose_g: 18 }], rejections: [] });
});

it("makes one bag of a name with decomposed and composed accents", async () => {
	const { bags } = await previewFiles(app, buildLog("Coffee", "Nari\u006e\u0303o", "Nari\u00f1o"));

	expect(bags).toHaveLength(1);
});

describe("a date without a year", () => {
	it("is left out until the year is given", async () => {
		const { batch, rejections } = await previewFiles(app, buildLog("Day", "9-Feb"));

		expect(batch.missingCounts.year).toBe(1);
		expect(rejections).toEqual(["Row 2: Date “9-Feb” needs a year"]);
	});

	it("takes the given year", async () => {
		const { shots } = await previewFiles(app, buildLog("Date", "9-Feb"), { fallbacks: { year: "2025" } });

		expect(shots[0]?.pulled_at).toBe(new Date(2025, 1, 9).toISOString());
	});

	it("takes the next year once the log crosses a New Year", async () => {
		const file = buildLog("Date", "29-Dec", "31-Dec", "2-Jan", "9-Sep");

		const { shots } = await previewFiles(app, file, { fallbacks: { year: "2024" } });

		expect(shots.map((shot) => new Date(shot.pulled_at).getFullYear())).toEqual([2024, 2024, 2025, 2025]);
	});

	it("takes the year that puts it between the rows around it", async () => {
		const { shots } = await previewFiles(app, buildLog("Date", "12/30/2025", "1/2 7:00", "1/4/2026"));

		expect(shots[1]?.pulled_at).toBe(new Date(2026, 0, 2, 7).toISOString());
	});
});

describe("an unquoted comma in every date", () => {
	it.each(["14/02/2026, 07:30", "Feb 14, 2026, 7:30 AM"])("is rejoined in %s", async (cell) => {
		const { shots } = await previewFiles(app, buildLog("Date", cell));

		expect(shots).toMatchObject([{ dose_g: 18, pulled_at: new Date(2026, 1, 14, 7, 30).toISOString() }]);
	});

	it("is rejoined under an unknown header", async () => {
		const { shots } = await previewFiles(app, buildLog("Zeitstempel", "14.2.2026, 07:30"));

		expect(shots).toMatchObject([{ dose_g: 18, pulled_at: new Date(2026, 1, 14, 7, 30).toISOString() }]);
	});

	it("is rejoined beside a date without a comma", async () => {
		const { shots } = await previewFiles(app, buildLog("Date", "14/02/2026, 07:30", "15/02/2026"));

		expect(shots).toMatchObject([{ dose_g: 18 }, { dose_g: 18 }]);
	});

	it("is not assumed when the time has a column of its own", async () => {
		const { rejections } = await previewFiles(app, buildLog("Date,Time", "2026-02-14,07:30,17"));

		expect(rejections).toEqual([expect.stringContaining("more cells than the header")]);
	});
});

describe("a brew with the ratio of filter coffee", () => {
	const file = buildCsvFile("Preparation method,Dose,Yield,Time,Grind", "Travel kit,12,140,80,20");

	it("is left out whatever its method is called", async () => {
		expect((await previewFiles(app, file)).rejections).toEqual([
			"Row 2: Not espresso: Brews longer than 1:7",
		]);
	});

	it("is imported once the user ticks it", async () => {
		const { shots } = await previewFiles(app, file, { isEspressoByMethodId: { "ratio/long": true } });

		expect(shots).toHaveLength(1);
	});
});

describe("a real log", () => {
	it("has no row where only formulas and checkboxes were filled down", async () => {
		const file = buildCsvFile(
			"Dose,Yield,Ratio,WDT",
			"18,36,2,TRUE",
			",,#DIV/0!,FALSE",
			",,#WERT!,",
			",,0.00,",
		);

		expect((await previewFiles(app, file)).rejections).toEqual([expect.stringContaining("Row 2")]);
	});

	it("can give a bag's details on any of its rows", async () => {
		const { bags } = await previewFiles(
			app,
			buildLog("Coffee,Bag weight,Origin", "Huila,,", "Huila,500,Colombia"),
		);

		expect(bags).toMatchObject([{ weight_g: 500, origin: "Colombia" }]);
	});

	it.each([
		["inWeight", "18", "dose"],
		["bean_id", "7", "coffee"],
		["Kaffeesorte", "Huila", "coffee"],
		["grinder_id", "K6", "grinder"],
		["Dial", "12", "grind"],
		["Zeitpunkt", "14.02.2026 07:30", "date"],
		["First drip", "6", "firstDrip"],
	])("has its column %s, which holds %s, mapped to %s", async (header, cell, field) => {
		const { source } = await previewFiles(app, buildCsvFile(`${header},Yield,Seconds`, `${cell},36,28`));

		expect(source.defaultOptions.columns).toEqual({ [field]: 0, yield: 1, time: 2 });
	});
});

describe("Pucknote's own CSV", () => {
	const file = buildCsvFile(
		"Date,Dose (g),Yield (g),Time (s),Grind,Bag weight (g),Pucknote shot ID,First drip (s),Timing",
		"2026-02-14,12,140,80,20,1.234,,6.5,scale",
	);

	it("has no thousands separator in a bag's weight", async () => {
		expect((await previewFiles(app, file)).bags).toMatchObject([{ weight_g: 1.234 }]);
	});

	it("says how each shot was timed", async () => {
		expect((await previewFiles(app, file)).shots).toMatchObject([
			{ first_drip_s: 6.5, time_source: "scale" },
		]);
	});

	it("holds only shots, whatever their ratio", async () => {
		expect((await previewFiles(app, file)).shots).toHaveLength(1);
	});
});

describe("a row of units below the header", () => {
	const file = buildCsvFile("Dose,Yield,Time,Grind,Bag weight", "g,(g),[min],-,oz", "18,36,0.5,12,12");

	it("is not listed as a left-out shot", async () => {
		expect((await previewFiles(app, file)).rejections).toEqual([]);
	});

	it.each([
		["Weight in", "gr"],
		["In (g)", "g"],
		["Kaffee", "gram"],
	])("leaves the header %s with the unit %s as the dose", async (header, unit) => {
		const log = buildCsvFile(`${header},Yield,Time,Grind`, `${unit},g,s,`, "18,36,28,12");

		expect((await previewFiles(app, log)).shots).toMatchObject([{ dose_g: 18 }]);
	});

	it("leaves the header Tid with the unit s as the time", async () => {
		const log = buildCsvFile("Dose,Yield,Tid,Grind", "g,g,s,", "18,36,28,12");

		expect((await previewFiles(app, log)).shots).toMatchObject([{ time_s: 28 }]);
	});

	it("applies to its columns", async () => {
		expect(await previewFiles(app, file)).toMatchObject({
			shots: [{ time_s: 30 }],
			bags: [{ weight_g: 340 }],
		});
	});
});

it("reads a grind in full-width digits as its number", async () => {
	const { shots } = await previewFiles(app, buildCsvFile("dose,yield,time,grind", "18,36,28,１２．５"));

	expect(shots).toMatchObject([{ grind: "12.5" }]);
});

it("reads numbers in exponent notation", async () => {
	const { shots } = await previewFiles(
		app,
		buildCsvFile("in,out,time,grind", "1.85E+01,3.6e+01,2.8E+01,1.2E+01"),
	);

	expect(shots).toMatchObject([{ dose_g: 18.5, yield_g: 36, time_s: 28, grind: "12" }]);
});
