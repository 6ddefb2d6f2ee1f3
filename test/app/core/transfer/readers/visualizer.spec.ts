import { ProgressTracker } from "@/app/core/transfer/ProgressTracker";
import { decodeWeightCurve } from "@/contract/weightCurve";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { previewFiles } from "@/test/support/transfer/transferActions";

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

function buildShotFile(id: string, fields: object = {}) {
	const recipe = { bean_weight: "18.2", drink_weight: "37.4", duration: 29.349, grinder_setting: "3.0" };
	const shot = {
		id,
		...recipe,
		bean_brand: "Harbour Lane",
		bean_type: "Guji",
		start_time: "2026-03-01T07:30:00.000Z",
		...fields,
	};
	return { name: `${id}.json`, content: JSON.stringify(shot) };
}

describe("Visualizer shots", () => {
	it("reads the recipe and the enjoyment", async () => {
		const { shots } = await previewFiles(app, buildShotFile("first", { espresso_enjoyment: 75 }));

		expect(shots).toMatchObject([
			{
				dose_g: 18.2,
				yield_g: 37.4,
				time_s: 29.3,
				grind: "3.0",
				rating: 4,
				pulled_at: "2026-03-01T07:30:00.000Z",
			},
		]);
	});

	it("reads the weight curve", async () => {
		const series = { timeframe: ["0.0", "0.2", "0.4"], data: { espresso_weight: ["0.0", null, 1.2] } };
		const { plan } = await previewFiles(app, buildShotFile("first", series));

		const bytes = await plan.newAttachments[0]!.file.readContent(new ProgressTracker(app.device.clock));
		expect(decodeWeightCurve(bytes)?.weights_dg).toEqual([0, 6, 12]);
	});

	it("puts many files of one coffee into one bag", async () => {
		const { plan } = await previewFiles(app, [buildShotFile("first"), buildShotFile("second")]);

		expect(plan.newCounts).toMatchObject({ shots: 2, bags: 1 });
	});

	it("adds a shot once when two files hold it", async () => {
		const { shots } = await previewFiles(app, [
			buildShotFile("first"),
			{ ...buildShotFile("first"), name: "copy.json" },
		]);

		expect(shots).toHaveLength(1);
	});

	it("reports one damaged file among many", async () => {
		const { shots, rejections } = await previewFiles(app, [
			buildShotFile("first"),
			{ name: "cut.json", content: "{" },
		]);

		expect(shots).toHaveLength(1);
		expect(rejections).toEqual([expect.stringContaining("cut.json is damaged")]);
	});

	it("converts HTML notes to text", async () => {
		const file = buildShotFile("first", {
			espresso_notes: "<p>Sweet &amp; <b>thick</b></p><p>time &lt; 30</p>",
		});

		expect((await previewFiles(app, file)).shots[0]?.notes).toBe("Sweet & thick\ntime < 30");
	});

	it("leaves private notes out and says so", async () => {
		const { plan } = await previewFiles(app, buildShotFile("first", { private_notes: "confidential" }));

		expect(JSON.stringify(plan.newRecords)).not.toContain("confidential");
		expect(plan.notices).toContainEqual(expect.stringContaining("private notes of 1 shot stay behind"));
	});

	it("asks about an ambiguous roast date", async () => {
		const { batch } = await previewFiles(app, buildShotFile("first", { roast_date: "01.02.2026" }));

		expect(batch.ambiguousDate?.cell).toBe("01.02.2026");
	});

	it("keeps a free-text roast level and date in the bag's notes", async () => {
		const { bags } = await previewFiles(
			app,
			buildShotFile("first", { roast_level: "Omni", roast_date: "last week" }),
		);

		expect(bags).toMatchObject([
			{ roast_level: null, roast_date: null, notes: "Roast level: Omni\nRoast date: last week" },
		]);
	});

	it("needs a date for a shot without a start time", async () => {
		const { rejections } = await previewFiles(app, buildShotFile("first", { start_time: undefined }));

		expect(rejections).toEqual(["first.json: Date is required"]);
	});
});
