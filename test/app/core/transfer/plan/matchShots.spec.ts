import { addHours } from "date-fns/addHours";

import { listStoredShots } from "@/app/adapters/secondary/sqlite/tables/records";
import type { StoredShotFilter } from "@/app/core/journal/journal.model";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { importBatch } from "@/app/core/transfer/usecases/importBatch";
import { addBag, addShot, editRecord, listShots } from "@/test/support/app/journalActions";
import { explainQuery } from "@/test/support/app/queryPlans";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { buildCsvFile, importFiles, previewFiles } from "@/test/support/transfer/transferActions";

const HEADER = "date,coffee,dose,yield,time,grind,notes";
const RENAMED_HEADER = HEADER.replace("dose", "Dose (g)");
const ROW = "2026-03-01,Guji,18,36,28,12,sour";
const MATCHED_SHOT_PLAN = { newRecords: [], existingShotCount: 1 };

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

async function importRows(...rows: string[]) {
	await importFiles(app, buildCsvFile(HEADER, ...rows));
	return (await listShots(app))[0]!;
}

function previewRenamed(...rows: string[]) {
	return previewFiles(app, buildCsvFile(RENAMED_HEADER, ...rows));
}

function buildTimedRow(timeOfDay: string) {
	return ROW.replace("2026-03-01", `2026-03-01 ${timeOfDay}`).replace("sour", timeOfDay);
}

describe("a spreadsheet's shot is recognized", () => {
	it("after a header is renamed", async () => {
		await importRows(ROW);

		expect((await previewRenamed(ROW)).plan).toMatchObject(MATCHED_SHOT_PLAN);
	});

	it("after the note of one of two equal rows is edited", async () => {
		await importRows(ROW, ROW);

		const { plan } = await previewFiles(app, buildCsvFile(HEADER, ROW.replace("sour", "sweet"), ROW));

		expect(plan).toMatchObject({ newRecords: [], existingShotCount: 2 });
	});

	it("after its recipe was edited in the journal", async () => {
		await editRecord(app, "shots", (await importRows(ROW)).id, { yield_g: 40 });

		expect((await previewRenamed(ROW)).plan).toMatchObject(MATCHED_SHOT_PLAN);
	});

	it("after its bag was renamed in the journal", async () => {
		await editRecord(app, "bags", (await importRows(ROW)).bag_id, { name: "Guji Hambela" });

		expect((await previewRenamed(ROW)).plan).toMatchObject(MATCHED_SHOT_PLAN);
	});

	it("after the row gains a time of day", async () => {
		await importRows(ROW);

		expect((await previewRenamed(buildTimedRow("07:30"))).plan).toMatchObject(MATCHED_SHOT_PLAN);
	});

	it("in a log without dates that is imported on another day", async () => {
		await importFiles(app, buildCsvFile("dose,yield,time,grind", "18,36,28,12"), {
			fallbacks: { date: "2026-01-01" },
		});

		const { plan } = await previewFiles(app, buildCsvFile("Dose (g),yield,time,grind", "18,36,28,12"));

		expect(plan).toMatchObject(MATCHED_SHOT_PLAN);
	});

	it("when it was also logged in the app", async () => {
		const pulled_at = new Date(2026, 2, 1, 7, 30).toISOString();
		await addShot(app, await addBag(app, { name: "Guji" }), {
			dose_g: 18,
			yield_g: 36,
			time_s: 28,
			grind: "12",
			pulled_at,
		});

		expect((await previewRenamed(ROW)).plan).toMatchObject(MATCHED_SHOT_PLAN);
	});

	it("as deleted when the user deleted it", async () => {
		const { id } = await importRows(ROW);
		await app.store.dispatch(deleteRecord({ table: "shots", id }));

		expect((await previewRenamed(ROW)).plan).toMatchObject({ newRecords: [], deletedRecords: [{ id }] });
	});
});

describe.each([-9, 9])("a shot that was imported %i hours away is recognized", (hourCount) => {
	const NEXT_DAY_ROW = ROW.replace("03-01", "03-02");

	async function importInOtherZone(...rows: string[]) {
		const preview = await previewFiles(app, buildCsvFile(HEADER, ...rows));
		for (const { fields } of preview.batch.records.shots) {
			fields.pulled_at = addHours(fields.pulled_at, hourCount).toISOString();
			fields.created_at = fields.pulled_at;
		}
		await app.store.dispatch(importBatch(preview, preview.source.title));
	}

	it.each([
		["without", [ROW, NEXT_DAY_ROW]],
		["with", [buildTimedRow("07:30"), buildTimedRow("18:00")]],
	])("after a header is renamed in a log %s times of day", async (_name, rows) => {
		await importInOtherZone(...rows);

		expect((await previewRenamed(...rows)).plan).toMatchObject({ newRecords: [], existingShotCount: 2 });
	});

	it("after its note is edited", async () => {
		await importInOtherZone(NEXT_DAY_ROW, buildTimedRow("07:30"));

		const { plan } = await previewFiles(
			app,
			buildCsvFile(HEADER, NEXT_DAY_ROW, `${buildTimedRow("07:30")}!`),
		);

		expect(plan).toMatchObject({ newRecords: [], existingShotCount: 2 });
	});
});

describe("a spreadsheet's shot is new", () => {
	it("when it alone is some hours from a shot with its recipe", async () => {
		await importRows(buildTimedRow("07:30"));

		expect((await previewRenamed(buildTimedRow("15:30"))).shots).toHaveLength(1);
	});

	it.each([
		["date", "03-01", "03-02"],
		["coffee", "Guji", "Huila"],
		["yield", ",36,", ",37,"],
		["grind", ",12,", ",11,"],
	])("with another %s", async (_name, oldText, newText) => {
		await importRows(ROW);

		expect((await previewRenamed(ROW.replace(oldText, newText))).shots).toHaveLength(1);
	});

	it("with another coffee than an edited shot", async () => {
		await editRecord(app, "shots", (await importRows(ROW)).id, { rating: 4 });

		expect((await previewRenamed(ROW.replace("Guji", "Huila"))).shots).toHaveLength(1);
	});

	it("when it occurs once more than in the journal", async () => {
		await importRows(ROW, ROW);

		expect((await previewRenamed(ROW, ROW, ROW)).shots).toHaveLength(1);
	});

	it("at another time of the same day", async () => {
		await importRows(buildTimedRow("07:30"));

		const { shots } = await previewRenamed(buildTimedRow("15:00"), buildTimedRow("07:30"));

		expect(shots).toMatchObject([{ notes: "15:00" }]);
	});
});

it.each<[StoredShotFilter, string]>([
	[{ periods: [["2026-03-01", "2026-03-02"]] }, "(team_id=? AND sort_value>? AND sort_value<?)"],
	[{ bagId: "bag" }, "(bag_id=? AND team_id=?)"],
	[{ isDeleted: true }, "unpurged_tombstones"],
])("reads the journal's shots for %j through an index", async (filter, expectedSearch) => {
	const plan = await explainQuery(app, () =>
		listStoredShots(
			async ({ text, parameters }) =>
				app.sqliteDriver.files.get(`${app.scope.accountId}.db`)!.all(text, parameters) as never,
			app.scope.teamId,
			filter,
		),
	);

	expect(plan).toContain(expectedSearch);
});
