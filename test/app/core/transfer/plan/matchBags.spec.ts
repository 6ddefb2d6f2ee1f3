import type { BagFields } from "@/contract/bag";
import { addBag } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { buildCsvFile, previewFiles } from "@/test/support/transfer/transferActions";

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
	app.device.clock.timeMs = Date.parse("2026-03-20T12:00:00Z");
});

function addGuji(overrides: Partial<BagFields> = {}) {
	const opened_at = "2026-03-01T12:00:00.000Z";
	return addBag(app, {
		name: "Guji",
		roaster: "Oak",
		roast_date: "2026-02-20",
		status: "open",
		opened_at,
		...overrides,
	});
}

function previewRows(...rows: string[]) {
	const lines = rows.map((row) => `${row},18,36,28,12`);
	return previewFiles(app, buildCsvFile("date,roaster,coffee,roast date,dose,yield,time,grind", ...lines));
}

it.each([
	"2026-03-10,Oak,Guji,2026-02-20",
	"2026-03-10,OAK,guji,",
	"2026-03-10,,Guji,",
	"2026-02-25,Oak,Guji,",
])("puts the row %s into the journal's bag", async (row) => {
	const bagId = await addGuji();

	expect(await previewRows(row)).toMatchObject({ bags: [], shots: [{ bag_id: bagId }] });
});

it.each([
	["another roaster", "2026-03-10,Elm,Guji,"],
	["another roast date", "2026-03-10,Oak,Guji,2026-03-02"],
	["a date before the roast", "2026-02-10,Oak,Guji,"],
])("adds a bag for a row with %s", async (_name, row) => {
	await addGuji();

	expect((await previewRows(row)).bags).toHaveLength(1);
});

it("chooses, among bags of one coffee, the one that was open on each day", async () => {
	const earlierBagId = await addGuji({
		roast_date: null,
		status: "completed",
		opened_at: "2026-01-05T12:00:00.000Z",
		completed_at: "2026-01-25T12:00:00.000Z",
	});
	const laterBagId = await addGuji({ roast_date: null });

	const { shots } = await previewRows("2026-01-10,Oak,Guji,", "2026-03-10,Oak,Guji,");

	expect(shots.map((shot) => shot.bag_id)).toEqual([earlierBagId, laterBagId]);
});

it("puts the shots from before the journal's bag into a completed one", async () => {
	await addGuji();

	const { bags } = await previewRows("2026-02-10,Oak,Guji,", "2026-03-10,Oak,Guji,");

	expect(bags).toMatchObject([{ status: "completed" }]);
});
