import Papa from "papaparse";

import { BAGS_CSV } from "@/app/core/transfer/csvFormats/bagsCsv";
import { exportCsv } from "@/app/core/transfer/usecases/exportCsv";
import {
	addBag,
	addCoffeeUse,
	addPortionBatch,
	addShot,
	editRecord,
	findBag,
} from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import {
	getLastSharedFile,
	importFiles,
	shareBackup,
	shareCsv,
} from "@/test/support/transfer/transferActions";

let app: TestApp;
let bagId: string;
let shotId: string;

beforeEach(async () => {
	app = await startTestApp();
	bagId = await addBag(app, { weight_g: 250, roast_date: "2026-01-01" });
	const portion_batch_id = await addPortionBatch(app, bagId, { freeze_date: "2026-01-15" });
	shotId = await addShot(app, bagId, { portion_batch_id });
	await addCoffeeUse(app, bagId, { amount_g: 16, use_date: "2026-01-04", notes: "=V60" });
});

function parseRows({ content }: { content: Buffer }) {
	return Papa.parse(content.toString(), { header: true, skipEmptyLines: true }).data;
}

async function exportBagRows() {
	const file = await app.store.dispatch(exportCsv(BAGS_CSV, { id: app.scope.teamId, name: "Home" }));
	await file.openShareSheet();
	return parseRows(getLastSharedFile(app));
}

it("a backup restores a bag's uses and portions", async () => {
	const otherApp = await startTestApp();
	await importFiles(otherApp, await shareBackup(app));
	expect(await findBag(otherApp, bagId)).toMatchObject({
		remainingGrams: 216,
		usedGrams: 16,
		portionBatches: [{ portion_count: 10, takenCount: 1 }],
	});
});

it("the shots CSV gives a portion's freeze date, and its age without the frozen days", async () => {
	expect(parseRows(await shareCsv(app))).toMatchObject([
		{ "Portion frozen on": "2026-01-15", "Unfrozen age (days)": "14" },
	]);
});

describe("the bags CSV", () => {
	it("lists each batch and use", async () => {
		expect(await exportBagRows()).toMatchObject([
			{ What: "Added" },
			{
				Date: "2026-01-15",
				Coffee: "Guji Hambela",
				What: "Froze portions",
				"Frozen (g)": "180",
				Portions: "10",
			},
			{ Date: "2026-01-04", Coffee: "Guji Hambela", What: "Filter", "Used (g)": "16", Notes: "'=V60" },
		]);
	});

	it("lists a bag that has no shots, with its price", async () => {
		await addBag(app, { name: "Nyeri", price: 20, currency: "EUR" });
		expect(await exportBagRows()).toContainEqual(
			expect.objectContaining({ What: "Added", Coffee: "Nyeri", "Bag price": "20", Currency: "EUR" }),
		);
	});

	it("lists each period that a bag was frozen", async () => {
		const past_freezes = [{ freeze_date: "2026-01-05", thaw_date: "2026-02-01" }];
		await editRecord(app, "bags", bagId, { past_freezes, freeze_date: "2026-02-10" });
		expect((await exportBagRows()).slice(1, 3)).toMatchObject([
			{ Date: "2026-01-05", Coffee: "Guji Hambela", What: "Froze bag", "Thawed on": "2026-02-01" },
			{ Date: "2026-02-10", Coffee: "Guji Hambela", What: "Froze bag", "Thawed on": "" },
		]);
	});

	it("omits a left-out brew that has since become a shot", async () => {
		await addCoffeeUse(app, bagId, { shot_id: shotId });
		expect(await exportBagRows()).toHaveLength(3);
	});
});
