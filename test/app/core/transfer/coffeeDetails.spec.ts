import Papa from "papaparse";

import { addBag, addShot, findBag, listShots } from "@/test/support/app/journalActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { importFiles, shareBackup, shareCsv } from "@/test/support/transfer/transferActions";

const DETAILS = {
	variety: "SL28",
	is_decaf: true,
	tasting_notes: "Blackcurrant, cane sugar",
	price: 1250.5,
	currency: "CZK",
	rating: 4,
	would_buy_again: false,
};

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

describe.each([
	["backup", shareBackup],
	["CSV", shareCsv],
])("a %s imported into an empty account", (_format, shareExport) => {
	it("has the bag's details and verdict", async () => {
		const bagId = await addBag(app, DETAILS);
		await addShot(app, bagId);
		const emptyApp = await startTestApp();

		await importFiles(emptyApp, await shareExport(app));

		expect(await findBag(emptyApp, bagId)).toMatchObject(DETAILS);
	});

	it("has the shot's TDS", async () => {
		await addShot(app, await addBag(app), { tds_percent: 9.45 });
		const emptyApp = await startTestApp();

		await importFiles(emptyApp, await shareExport(app));

		expect(await listShots(emptyApp)).toMatchObject([{ tds_percent: 9.45 }]);
	});
});

it("exports an extraction yield of 20 for 18 → 36 g at 10% TDS", async () => {
	await addShot(app, await addBag(app), { dose_g: 18, yield_g: 36, tds_percent: 10 });

	const [row] = Papa.parse((await shareCsv(app)).content.toString(), { header: true }).data;

	expect(row).toMatchObject({ "Extraction yield (%)": "20" });
});

describe("a spreadsheet", () => {
	async function importColumn(header: string, cell: string) {
		const content = `Date;Coffee;Dose;Yield;Time;Grind;${header}\n2026-03-01;Nyeri;18;36;28;12;${cell}`;
		await importFiles(app, { name: "log.csv", content });
		const [shot] = await listShots(app);
		return { shot, bag: await findBag(app, shot!.bag_id) };
	}

	it("gives its bag the price 12,50 €", async () => {
		expect((await importColumn("Price", "12,50 €")).bag).toMatchObject({ price: 12.5, currency: "EUR" });
	});

	it("keeps a price without a currency in the bag's notes", async () => {
		expect((await importColumn("Price", "12,50")).bag).toMatchObject({ price: null, notes: "Price: 12,50" });
	});

	it("gives its shot the TDS 9,4%", async () => {
		expect((await importColumn("TDS", "9,4%")).shot).toMatchObject({ tds_percent: 9.4 });
	});

	it("does not take the TDS of water, in ppm, for that of the shot", async () => {
		expect((await importColumn("TDS", "120")).shot).toMatchObject({ tds_percent: null });
	});
});
