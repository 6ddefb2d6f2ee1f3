import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { addBag, addCoffeeUse, addPortionBatch, addShot, listShots } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import {
	buildCsvFile,
	importFiles,
	previewFiles,
	shareBackup,
} from "@/test/support/transfer/transferActions";

describe("the notice of unlinked references", () => {
	const expectedNotice = expect.stringContaining("are left off new shots");

	let app: TestApp;
	let otherApp: TestApp;
	let bagId: string;
	let batchId: string;
	beforeEach(async () => {
		app = await startTestApp();
		otherApp = await startTestApp();
		bagId = await addBag(app);
		batchId = await addPortionBatch(app, bagId);
	});

	function deleteBatch({ store }: TestApp) {
		return store.dispatch(deleteRecord({ table: "portion_batches", id: batchId }));
	}

	async function listBackupNotices() {
		return (await previewFiles(otherApp, await shareBackup(app))).plan.notices;
	}

	it("is absent for a shot whose batch was deleted before the export", async () => {
		await addShot(app, bagId, { portion_batch_id: batchId });
		await deleteBatch(app);

		expect(await listBackupNotices()).toEqual([]);
	});

	it("is absent for a use whose batch was deleted before the export", async () => {
		await addCoffeeUse(app, bagId, { portion_batch_id: batchId, portion_count: 1 });
		await deleteBatch(app);

		expect(await listBackupNotices()).toEqual([]);
	});

	it("is present for a shot whose batch is in the backup and deleted in the journal", async () => {
		await importFiles(otherApp, await shareBackup(app));
		await deleteBatch(otherApp);
		await addShot(app, bagId, { portion_batch_id: batchId });

		expect(await listBackupNotices()).toEqual([expectedNotice]);
	});

	it("is present for a shot whose setup is deleted in the journal", async () => {
		const lines = ["date,dose,yield,time,grind,grinder", "2026-03-01,18,36,28,12,Niche Zero"];
		await importFiles(app, buildCsvFile(...lines));
		const shot = (await listShots(app))[0]!;
		await app.store.dispatch(deleteRecord({ table: "shots", id: shot.id }));
		await app.store.dispatch(deleteRecord({ table: "setups", id: shot.setup_id! }));

		const { plan } = await previewFiles(app, buildCsvFile(...lines, "2026-03-02,18,38,30,11,Niche Zero"));

		expect(plan.notices).toContainEqual(expectedNotice);
	});
});
