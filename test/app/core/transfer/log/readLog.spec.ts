import { addBag, addEquipment } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { buildCsvFile, previewFiles } from "@/test/support/transfer/transferActions";

const HEADER = "date,coffee,dose,yield,time,grind,notes";

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

function buildDatedLog(...dates: string[]) {
	return buildCsvFile(HEADER, ...dates.map((date) => `${date},Guji,18,36,28,12,`));
}

describe("the order of day and month", () => {
	it.each([
		["13.02.2024", new Date(2024, 1, 9)],
		["02.13.2024", new Date(2024, 8, 2)],
	])("comes from a %s elsewhere in the column", async (otherDate, expected) => {
		const { batch, shots } = await previewFiles(app, buildDatedLog("09.02.2024 0:00", otherDate));

		expect(batch.needsDateOrder).toBe(false);
		expect(shots[0]?.pulled_at).toBe(expected.toISOString());
	});

	it.each([
		["no date settles it", ["09.02.2024", "10.02.2024"]],
		["the column contradicts itself", ["09.02.2024", "13.02.2024", "02.13.2024"]],
	])("is asked when %s", async (_description, dates) => {
		const { batch } = await previewFiles(app, buildDatedLog(...dates));

		expect(batch.ambiguousDate?.cell).toBe("09.02.2024");
	});

	it("is asked with the year first when the last part changes more than the first", async () => {
		const { batch } = await previewFiles(app, buildDatedLog("26/02/09", "26/02/10"));

		expect(batch.ambiguousDate?.orders).toContain("yearFirst");
	});

	it("is not asked for two-digit years that stay the same", async () => {
		expect((await previewFiles(app, buildDatedLog("25/02/26", "26/02/26"))).batch.ambiguousDate).toBeNull();
	});

	it("is not asked for roast dates when the shots' dates have the year last", async () => {
		const file = buildCsvFile("date,roast date", "14/03/26,01/12/25", "15/03/26,01/03/26");

		expect((await previewFiles(app, file)).batch.ambiguousDate).toBeNull();
	});

	it("can have the year first", async () => {
		const { shots } = await previewFiles(app, buildDatedLog("26/02/09", "26/02/10"), {
			dateOrder: "yearFirst",
		});

		expect(shots[0]?.pulled_at).toBe(new Date(2026, 1, 9).toISOString());
	});

	it("follows the user's answer", async () => {
		const { shots } = await previewFiles(app, buildDatedLog("09.02.2024"), { dateOrder: "monthFirst" });

		expect(shots[0]?.pulled_at).toBe(new Date(2024, 8, 2).toISOString());
	});
});

describe("values that the file lacks", () => {
	const sparseLog = buildCsvFile("yield,time", "36,28", "38,30");

	it("counts what each fallback is needed for", async () => {
		const { batch } = await previewFiles(app, sparseLog);

		expect(batch.missingCounts).toEqual({
			date: 2,
			dose: 2,
			grind: 2,
			bag: 2,
			coffee: 1,
			roaster: 1,
			bagWeight: 1,
		});
	});

	it("invents no dose or grind", async () => {
		expect((await previewFiles(app, sparseLog)).rejections[0]).toBe(
			"Row 2: Dose is required. Grind is required",
		);
	});

	it("uses a fallback only where the cell is empty", async () => {
		const file = buildCsvFile("dose,yield,time,grind", "17,36,28,12", ",38,30,12");

		const { shots } = await previewFiles(app, file, { fallbacks: { dose: "18,5" } });

		expect(shots.map((shot) => shot.dose_g)).toEqual([17, 18.5]);
	});

	it("creates the bag that the user describes", async () => {
		const fallbacks = {
			dose: "18",
			grind: "12",
			coffee: "House blend",
			roaster: "Harbour Lane",
			bagWeight: "1000",
		};

		const { bags } = await previewFiles(app, sparseLog, { fallbacks });

		expect(bags).toMatchObject([{ name: "House blend", roaster: "Harbour Lane", weight_g: 1000 }]);
	});

	it("puts the shots into the journal's bag that the user picks", async () => {
		const bagId = await addBag(app);

		const { plan } = await previewFiles(app, sparseLog, {
			fallbacks: { dose: "18", grind: "12" },
			fallbackBagId: bagId,
		});

		expect(plan.newRecords).toMatchObject([{ fields: { bag_id: bagId } }, { fields: { bag_id: bagId } }]);
	});

	it("keeps the order of one day's shots in a log that runs newest first", async () => {
		const { shots } = await previewFiles(app, buildDatedLog("2026-03-02", "2026-03-02", "2026-03-01"));

		expect(Date.parse(shots[0]!.pulled_at)).toBeGreaterThan(Date.parse(shots[1]!.pulled_at));
	});
});

describe("bags and equipment that a log implies", () => {
	it("makes one bag for each coffee and roast date", async () => {
		const rows = ["Guji,2026-02-01", "GUJI,2026-02-01", "Guji,2026-02-20"].map((bag) => `${bag},18,36,28,12`);

		const { bags } = await previewFiles(app, buildCsvFile("bean,roast date,dose,yield,time,grind", ...rows));

		expect(bags.map((bag) => bag.roast_date)).toEqual(["2026-02-01", "2026-02-20"]);
	});

	it.each([
		["2026-03-01", "open"],
		["2025-03-01", "completed"],
	])("marks a bag last used on %s as %s", async (date, status) => {
		expect((await previewFiles(app, buildDatedLog(date))).bags).toMatchObject([{ status }]);
	});

	it("reuses the journal's grinder of the same name", async () => {
		const grinderId = await addEquipment(app, { brand: "Niche", model: "Zero" });

		const { shots } = await previewFiles(
			app,
			buildCsvFile("grinder,dose,yield,time,grind", "niche zero,18,36,28,12"),
		);

		expect(shots[0]?.equipment_ids).toEqual([grinderId]);
	});
});
