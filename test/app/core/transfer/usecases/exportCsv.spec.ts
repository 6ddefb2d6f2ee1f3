import Papa from "papaparse";

import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import { addBag, addEquipment, addSetup, addShot, listShots } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { importFiles, previewFiles, shareCsv } from "@/test/support/transfer/transferActions";

const NOTES = 'Sweet, "jammy"\nand thick';

let app: TestApp;
let bagId: string;
beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app);
});

async function exportRows() {
	const { content } = await shareCsv(app);
	return Papa.parse<Record<string, string>>(content.toString(), { header: true, skipEmptyLines: true }).data;
}

describe("the CSV export", () => {
	it("starts with a byte order mark, so that Excel reads it as UTF-8", async () => {
		expect((await shareCsv(app)).content.toString()).toMatch(/^\uFEFFDate,/);
	});

	it("names each shot's bag and equipment", async () => {
		await addShot(app, bagId, { setup_id: await addSetup(app), equipment_ids: [await addEquipment(app)] });

		expect(await exportRows()).toMatchObject([
			{ Roaster: "Harbour Lane", Coffee: "Guji Hambela", Setup: "Morning bar", Grinder: "Niche Zero" },
		]);
	});

	it.each(["=1+1", "+finer", "-1 click", "@home", "=A1\nsecond line"])(
		"keeps the note %j from running as a formula",
		async (notes) => {
			await addShot(app, bagId, { notes });

			expect(await exportRows()).toMatchObject([{ Notes: `'${notes}` }]);
		},
	);

	it("keeps a grind of 1/2 from becoming a date", async () => {
		await addShot(app, bagId, { grind: "1/2" });

		expect(await exportRows()).toMatchObject([{ Grind: "'1/2" }]);
	});

	it("writes a negative compass value as a number", async () => {
		await addShot(app, bagId, { strength: -2, extraction: 1 });

		expect(await exportRows()).toMatchObject([{ "Compass strength": "-2" }]);
	});

	it("omits deleted shots", async () => {
		await app.store.dispatch(deleteRecord({ table: "shots", id: await addShot(app, bagId) }));

		expect(await exportRows()).toEqual([]);
	});

	it("adds nothing when it comes back to the same journal", async () => {
		await addShot(app, bagId, {
			notes: NOTES,
			setup_id: await addSetup(app),
			equipment_ids: [await addEquipment(app)],
		});

		const { plan } = await previewFiles(app, await shareCsv(app));

		expect(plan).toMatchObject({ newRecords: [], existingShotCount: 1 });
	});

	it("carries a note with a comma, a quote and a line break into another journal", async () => {
		await addShot(app, bagId, { notes: NOTES });
		const otherApp = await startTestApp();

		await importFiles(otherApp, await shareCsv(app));

		const [shot] = await listShots(app);
		expect(await listShots(otherApp)).toEqual([{ ...shot, author_id: otherApp.scope.accountId }]);
	});
});
