import Papa from "papaparse";

import { exportStockCsv } from "@/app/core/transfer/usecases/exportStockCsv";
import { addBag, addCoffeeUse, addPortionBatch, addShot, findBag } from "@/test/support/app/journalActions";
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

async function exportStockRows() {
	const file = await app.store.dispatch(exportStockCsv({ id: app.scope.teamId, name: "Home" }));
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

describe("the stock CSV", () => {
	it("lists each batch and use", async () => {
		expect(await exportStockRows()).toMatchObject([
			{
				Date: "2026-01-15",
				Coffee: "Guji Hambela",
				What: "Froze portions",
				"Frozen (g)": "180",
				Portions: "10",
			},
			{ Date: "2026-01-04", Coffee: "Guji Hambela", What: "Filter", "Used (g)": "16", Note: "'=V60" },
		]);
	});

	it("omits a left-out brew that has since become a shot", async () => {
		await addCoffeeUse(app, bagId, { shot_id: shotId });
		expect(await exportStockRows()).toHaveLength(2);
	});
});
