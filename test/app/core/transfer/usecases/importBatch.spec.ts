import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { importBatch } from "@/app/core/transfer/usecases/importBatch";
import { editRecord, listShots } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import {
	buildCsvFile,
	countRecords,
	importFiles,
	previewFiles,
} from "@/test/support/transfer/transferActions";

const HEADER = "date,coffee,dose,yield,time,grind,grinder";
const FIRST_ROW = "2026-03-01,Guji,18,36,28,12,Niche Zero";
const SECOND_ROW = "2026-03-02,Guji,18,38,30,11,Niche Zero";
const LOG = buildCsvFile(HEADER, FIRST_ROW);
const EXTENDED_LOG = buildCsvFile(HEADER, SECOND_ROW, FIRST_ROW);

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

async function importFirstShot() {
	await importFiles(app, LOG);
	return (await listShots(app))[0]!;
}

describe("an import", () => {
	it("writes nothing during the preview", async () => {
		await previewFiles(app, LOG);

		expect(await countRecords(app)).toMatchObject({ shots: 0, bags: 0, equipment: 0, setups: 0 });
	});

	it("stores pending records that are older than any edit", async () => {
		const { id } = await importFirstShot();

		const records = await app.gateways.journal.runTransaction(app.scope, (transaction) =>
			transaction.findRecords([{ table: "shots", id }]),
		);

		expect(records).toMatchObject([
			{ updated_at: expect.stringMatching(/^2000-01/), baseUpdatedAt: null, syncStatus: "pending" },
		]);
	});

	it("derives an id that no release may change", async () => {
		expect((await importFirstShot()).id).toBe("acb59a8d-5444-5d29-a618-fe61a1058cd3");
	});

	it("adds nothing when the database fails after several chunks", async () => {
		const preview = await previewFiles(app, buildCsvFile(HEADER, ...Array(1200).fill(FIRST_ROW)));
		app.sqliteDriver.failingStatement = /COMMIT/;

		await expect(app.store.dispatch(importBatch(preview, "log.csv"))).rejects.toThrow("SQLITE_FULL");

		expect(await countRecords(app)).toMatchObject({ shots: 0, bags: 0 });
	});

	it("adds nothing when it is cancelled", async () => {
		const preview = await previewFiles(app, LOG);

		await expect(
			app.store.dispatch(importBatch(preview, "log.csv", { signal: AbortSignal.abort() })),
		).rejects.toThrow("aborted");

		expect(await listShots(app)).toEqual([]);
	});

	it("is refused while the order of day and month is unanswered", async () => {
		const file = buildCsvFile(HEADER, FIRST_ROW.replace("2026-03-01", "09.02.2024"));

		await expect(importFiles(app, file)).rejects.toThrow("Choose whether the day or the month comes first");
	});

	it("reuses the preview's plan while the journal is unchanged", async () => {
		const preview = await previewFiles(app, LOG);

		const result = await app.store.dispatch(importBatch(preview, "log.csv"));

		expect(result.rejectedRows).toBe(preview.plan.rejectedRows);
	});

	it("does not overwrite a record that arrived after the preview", async () => {
		const preview = await previewFiles(app, LOG);
		await editRecord(app, "shots", (await importFirstShot()).id, { notes: "edited" });

		await app.store.dispatch(importBatch(preview, "log.csv"));

		expect(await listShots(app)).toMatchObject([{ notes: "edited" }]);
	});

	it("makes two shots of two identical rows", async () => {
		await importFiles(app, buildCsvFile(HEADER, FIRST_ROW, FIRST_ROW));

		expect(await listShots(app)).toHaveLength(2);
	});
});

describe("importing a file again", () => {
	it("adds nothing", async () => {
		await importFirstShot();

		expect((await previewFiles(app, LOG)).plan).toMatchObject({ newRecords: [], existingShotCount: 1 });
	});

	it("adds nothing under other fallbacks", async () => {
		const file = buildCsvFile("yield,time,grind", "36,28,12");
		await importFiles(app, file, { fallbacks: { dose: "18" } });

		const { plan } = await previewFiles(app, file, {
			fallbacks: { dose: "17", date: "2025-01-01", coffee: "Huila" },
		});

		expect(plan.newRecords).toEqual([]);
	});

	it("adds nothing after a spreadsheet saved it in another locale", async () => {
		await importFirstShot();

		const { plan } = await previewFiles(
			app,
			buildCsvFile(HEADER.replaceAll(",", ";"), "01.03.2026;Guji;18,0;36,0;28;12;Niche Zero"),
		);

		expect(plan.newRecords).toEqual([]);
	});

	it("adds only the rows that were added to it", async () => {
		await importFirstShot();

		expect((await previewFiles(app, EXTENDED_LOG)).plan.newRecords).toMatchObject([
			{ fields: { yield_g: 38 } },
		]);
	});

	it("does not bring back a deleted shot", async () => {
		await app.store.dispatch(deleteRecord({ table: "shots", id: (await importFirstShot()).id }));

		await importFiles(app, LOG);

		expect(await listShots(app)).toEqual([]);
	});

	it("leaves out a new shot whose bag was deleted", async () => {
		const shot = await importFirstShot();
		await app.store.dispatch(deleteRecord({ table: "shots", id: shot.id }));
		await app.store.dispatch(deleteRecord({ table: "bags", id: shot.bag_id }));

		const { plan, rejections } = await previewFiles(app, EXTENDED_LOG);

		expect(plan.newRecords).toEqual([]);
		expect(rejections).toEqual(["Row 2: Its bag was deleted from your journal"]);
	});

	it("does not link a new shot to a deleted setup", async () => {
		const shot = await importFirstShot();
		await app.store.dispatch(deleteRecord({ table: "shots", id: shot.id }));
		await app.store.dispatch(deleteRecord({ table: "setups", id: shot.setup_id! }));

		expect((await previewFiles(app, EXTENDED_LOG)).shots).toMatchObject([
			{ setup_id: null, equipment_ids: shot.equipment_ids },
		]);
	});
});
