import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { buildCsvFile, importFiles, previewFiles } from "@/test/support/transfer/transferActions";

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

const START_TIME = "2026-03-01T07:30:00.000Z";
const CLOCK = String(Date.parse(START_TIME) / 1000);

function buildTclFile(...settingLines: string[]) {
	const lines = [
		`clock ${CLOCK}`,
		"espresso_elapsed {0.0 14.0 27.54}",
		"espresso_weight {0.0 12.0 36.0}",
		"settings {",
		"\tbean_brand {Harbour Lane}",
		"\tbean_type Guji",
		"\tgrinder_dose_weight 18.5",
		"\tdrink_weight 36",
		"\tgrinder_setting 2.0",
		...settingLines,
		"}",
	];
	return { name: "morning.shot", content: lines.join("\n") };
}

const JSON_FILE = {
	name: "morning.json",
	content: JSON.stringify({
		version: "2",
		clock: CLOCK,
		elapsed: ["0.0", "27.54"],
		totals: { weight: ["0.0", "36.0"] },
		meta: {
			bean: { brand: "Harbour Lane", type: "Guji" },
			shot: { notes: "sweet thick" },
			grinder: { setting: "2.0" },
			in: "18.5",
			out: "36",
		},
	}),
};

const CSV_FILE = buildCsvFile(
	"information_type,elapsed,current_total_shot_weight,metatype,metadata",
	"meta,,,Date,2026-03-01T07:30:00Z",
	"meta,,,Roastery,Harbour Lane",
	"meta,,,Beans,Guji",
	"meta,,,Grinder Setting,2.0",
	"meta,,,Weight,36",
	"moment,0,0,,",
	"moment,27.54,36,,",
);

describe("a file of one shot", () => {
	it.each([
		["Decent's .shot", buildTclFile(), ""],
		["Decent's JSON", JSON_FILE, ""],
		["Visualizer's CSV", CSV_FILE, "18.5"],
	])("gives the shot, its bag and its curve from %s", async (_format, file, dose) => {
		const { shots, bags, plan } = await previewFiles(app, file, { fallbacks: { dose } });

		expect(shots).toMatchObject([
			{ dose_g: 18.5, yield_g: 36, time_s: 27.5, grind: "2.0", pulled_at: START_TIME },
		]);
		expect(bags).toMatchObject([{ roaster: "Harbour Lane", name: "Guji" }]);
		expect(plan.newAttachments).toMatchObject([{ slot: "curve" }]);
	});

	it("is recognized after it was imported from Visualizer's JSON", async () => {
		const recipe = { bean_weight: "18.5", drink_weight: "36", duration: 27.54, grinder_setting: "2.0" };
		const shot = { id: "shot-1", start_time: START_TIME, bean_type: "Guji", timeframe: [], ...recipe };
		await importFiles(app, { name: "shot.json", content: JSON.stringify(shot) });

		const { plan } = await previewFiles(app, buildTclFile());

		expect(plan).toMatchObject({ newRecords: [], existingShotCount: 1 });
	});

	it("is added once, from the fullest of its formats", async () => {
		const { shots } = await previewFiles(app, [buildTclFile(), JSON_FILE, CSV_FILE]);

		expect(shots).toMatchObject([{ notes: "sweet thick" }]);
	});

	it("keeps a note that spans lines and holds braces", async () => {
		const { shots } = await previewFiles(
			app,
			buildTclFile("\tespresso_notes {sweet {very}", "drink_weight 99}"),
		);

		expect(shots).toMatchObject([{ yield_g: 36, notes: "sweet {very}\ndrink_weight 99" }]);
	});

	it("keeps the TDS and the profile's name", async () => {
		const { shots } = await previewFiles(
			app,
			buildTclFile("\tdrink_tds 9.4", "\tprofile_title {Long bloom}"),
		);

		expect(shots).toMatchObject([{ tds_percent: 9.4, notes: "Profile: Long bloom" }]);
	});

	it("takes no equipment from the machine's nickname", async () => {
		expect((await previewFiles(app, buildTclFile("\tmachine_name {kitchen}"))).equipment).toEqual([]);
	});

	it("can have its keys in any order in Decent's JSON", async () => {
		const content = JSON.stringify({ app: { app_name: "Other" }, ...JSON.parse(JSON_FILE.content) });

		expect((await previewFiles(app, { ...JSON_FILE, content })).shots).toHaveLength(1);
	});

	it("can have an unescaped line break in Decent's JSON", async () => {
		const content = JSON_FILE.content.replace("sweet thick", "sweet\nthick");

		expect((await previewFiles(app, { ...JSON_FILE, content })).shots).toHaveLength(1);
	});

	it("is left out when the machine made no espresso", async () => {
		const { rejections } = await previewFiles(app, buildTclFile("\tbeverage_type cleaning"));

		expect(rejections).toEqual(["morning.shot: Not espresso: cleaning"]);
	});

	it.each([
		["truncated", "\tbean_notes {", "morning.shot is damaged"],
		["nested too deeply", "{".repeat(65), "up to 64 levels"],
	])("is refused when it is %s", async (_description, line, message) => {
		await expect(previewFiles(app, buildTclFile(line))).rejects.toThrow(message);
	});
});
