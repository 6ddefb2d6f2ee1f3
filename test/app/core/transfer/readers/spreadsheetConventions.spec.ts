import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { buildCsvFile, previewFiles } from "@/test/support/transfer/transferActions";

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

describe("a column that resembles a field", () => {
	it.each([
		["PI time", "8"],
		["Rest time", "12"],
		["Grounds out", "17.9"],
		["Extraction yield", "19.5"],
		["Machine setting", "2"],
		["Temp", "High"],
		["Cup weight", "120"],
		["Previous grind", "13"],
		["Acidity score", "2"],
	])("is not mapped: %s", async (header, cell) => {
		const file = buildCsvFile(`${header},In,Espresso out,Time,Clicks`, `${cell},18,36,28,12`);

		const { source } = await previewFiles(app, file);

		expect(source.defaultOptions.columns).toEqual({ dose: 1, yield: 2, time: 3, grind: 4 });
	});

	it("does not take a time of day with a decimal point for the shot's time", async () => {
		const file = buildCsvFile("Date,Time,In,Out,Seconds,Setting", "2026-03-01,7.30,18,36,28,12");

		expect((await previewFiles(app, file)).shots).toMatchObject([
			{ time_s: 28, pulled_at: new Date(2026, 2, 1, 7, 30).toISOString() },
		]);
	});

	it("prefers an actual value to the recipe's", async () => {
		const file = buildCsvFile("Dose,Yield,Actual yield,Time,Grind", "18,36,39,28,12");

		expect((await previewFiles(app, file)).shots).toMatchObject([{ yield_g: 39 }]);
	});

	it("takes a dose out for the yield", async () => {
		const file = buildCsvFile("Dose out,Dose in,Time,Grind", "28,14,31,12");

		expect((await previewFiles(app, file)).shots).toMatchObject([{ dose_g: 14, yield_g: 28 }]);
	});

	it("does not take a French roast date for the shot's date", async () => {
		const { source } = await previewFiles(app, buildCsvFile("Date de torréfaction;Dose", "2026-02-01;18"));

		expect(source.defaultOptions.columns).toEqual({ roastDate: 0, dose: 1 });
	});
});

describe("headers", () => {
	it.each([
		"Datum;Kaffee;Einwaage;Ausgabe (g);Zeit (s);Mahlgrad;Bemerkung",
		"Date;Café;Dose;Poids en tasse;Durée;Mouture;Commentaires",
		"Fecha;Café;Dosis;Rendimiento;Tiempo;Molienda;Notas",
		"Data;Miscela;Dose;Resa;Tempo;Macinatura;Note",
		"Datum;Bonen;In;Uit;Doorlooptijd;Maalgraad;Opmerkingen",
	])("are recognized in %s", async (header) => {
		const { source } = await previewFiles(app, buildCsvFile(header, "14.02.2026;Guji;18;36;28;12;ok"));

		const expectedColumns = { date: 0, coffee: 1, dose: 2, yield: 3, time: 4, grind: 5, notes: 6 };
		expect(source.defaultOptions.columns).toEqual(expectedColumns);
	});

	it("are found below Excel's delimiter line, even in an unknown language", async () => {
		const { source } = await previewFiles(
			app,
			buildCsvFile("sep=;", "粉量;抽出量", "18,5;36,5", "18,5;37,5"),
		);

		expect(source.headers).toEqual(["粉量", "抽出量"]);
	});

	it("are not needed for a column of serial dates", async () => {
		const file = buildCsvFile(",Time,In,Out,Duration,Setting", "46082,0.3125,18,36,28,12");

		expect((await previewFiles(app, file)).shots).toMatchObject([
			{ pulled_at: new Date(2026, 2, 1, 7, 30).toISOString() },
		]);
	});

	it.each([
		["Time (min)", "1.1", 66],
		["Time (ms)", "28500", 28.5],
		["Time (min)", "0:28", 28],
		["Time (min:sec)", "28", 28],
	])("give the unit: under %s, %s is %d seconds", async (header, cell, expected) => {
		const { shots } = await previewFiles(app, buildCsvFile(`Dose,Yield,Grind,${header}`, `18,36,12,${cell}`));

		expect(shots).toMatchObject([{ time_s: expected }]);
	});

	it("give the unit of a bag's weight", async () => {
		const file = buildCsvFile("Dose,Yield,Time,Grind,Bag size (oz)", "18,36,28,12,12");

		expect((await previewFiles(app, file)).bags).toMatchObject([{ weight_g: 340 }]);
	});

	it("cause a notice when the yield is a volume", async () => {
		const { plan } = await previewFiles(app, buildCsvFile("Dose,Yield (mL),Time,Grind", "18,40,28,12"));

		expect(plan.notices).toContain("A yield in millilitres is read as grams.");
	});

	it.each(["Score /10", "Rating (1-10)", "Rating out of 10"])("give the rating scale: %s", async (header) => {
		const { shots } = await previewFiles(
			app,
			buildCsvFile(`Dose,Yield,Time,Grind,${header}`, "18,36,28,12,4"),
		);

		expect(shots).toMatchObject([{ rating: 2 }]);
	});
});

describe("a ratio column", () => {
	it.each(["1:2.2", "2.2", "2.2:1", "1 / 2.2"])("gives the yield from %s", async (cell) => {
		const { shots } = await previewFiles(app, buildCsvFile("Dose,Time,Grind,Ratio", `18,28,12,${cell}`));

		expect(shots).toMatchObject([{ yield_g: 39.6 }]);
	});

	it("leaves out a row whose ratio may be inverted", async () => {
		const { rejections } = await previewFiles(app, buildCsvFile("Dose,Time,Grind,Ratio", "18,28,12,0.5"));

		expect(rejections).toEqual(["Row 2: Ratio “0.5” isn’t a ratio like 1:2"]);
	});

	it("does not fill an empty cell of a yield column", async () => {
		const file = buildCsvFile("Dose,Time,Grind,Ratio,Yield", "18,28,12,2,37", "18,28,12,2,");

		expect((await previewFiles(app, file)).rejections).toEqual(["Row 3: Yield is required"]);
	});
});

describe("values that repeat the row above", () => {
	function buildLog(secondRow: string) {
		const header = "date,roaster,coffee,dose,yield,time,grind,notes";
		return buildCsvFile(header, "2026-03-01,Harbour Lane,Guji,18,36,28,12,sour", secondRow);
	}

	it("are read from ditto marks", async () => {
		const { shots } = await previewFiles(app, buildLog('"""",〃,"""",ditto,38,30,same,'));

		expect(shots[1]).toMatchObject({ bag_id: shots[0]!.bag_id, dose_g: 18, grind: "12" });
	});

	it("are asked about when cells are empty", async () => {
		const { batch } = await previewFiles(app, buildLog("2026-03-01,,,18,38,30,,"));

		expect([...batch.fillableFields]).toEqual(["roaster", "coffee", "grind"]);
	});

	it("are not assumed for empty cells", async () => {
		expect((await previewFiles(app, buildLog(",,,,38,30,,"))).rejections).toEqual([
			"Row 3: Date is required",
		]);
	});

	it("are read from empty cells once the user says so", async () => {
		const { shots } = await previewFiles(app, buildLog(",,,,38,30,,"), { isFillDownEnabled: true });

		expect(shots[1]).toMatchObject({ bag_id: shots[0]!.bag_id, dose_g: 18, grind: "12", notes: null });
	});

	it("never include the yield", async () => {
		const { rejections } = await previewFiles(app, buildLog(",,,,,30,,"), { isFillDownEnabled: true });

		expect(rejections).toEqual(["Row 3: Yield is required"]);
	});

	it("never include the roaster of another coffee", async () => {
		const { bags } = await previewFiles(app, buildLog(",,Huila,,38,30,,"), { isFillDownEnabled: true });

		expect(bags[1]).toMatchObject({ name: "Huila", roaster: "Unknown roaster" });
	});

	it("are refused where a TSV file's unquoted ditto marks would merge two rows", async () => {
		const file = buildCsvFile("coffee\tdose\tyield\ttime\tgrind", '"\t18\t36\t28\t12', '"\t18\t38\t30\t11');

		await expect(previewFiles(app, file)).rejects.toThrow("Row 2 has a quotation mark");
	});
});

describe("summary rows", () => {
	function buildLog(...labels: string[]) {
		return buildCsvFile("name,dose,yield,time,grind", ...labels.map((label) => `${label},18,36,28,12`));
	}

	it.each([[["Avg."]], [["Average (Guji)"]], [["Durchschnitt"]], [["Moyenne", "Min", "Max"]]])(
		"are left out: %s",
		async (labels) => {
			expect((await previewFiles(app, buildLog("Guji", ...labels))).shots).toHaveLength(1);
		},
	);

	it.each(["Total Eclipse", "Max"])("do not include a row named %s", async (label) => {
		expect((await previewFiles(app, buildLog(label))).shots).toHaveLength(1);
	});
});
