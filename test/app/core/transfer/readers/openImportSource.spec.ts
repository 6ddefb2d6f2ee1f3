import { strToU8, zipSync } from "fflate";

import { IMPORT_LIMITS, JSON_FILE_LIMITS } from "@/app/core/transfer/importLimits";
import { pickImportSource } from "@/app/core/transfer/usecases/pickImportSource";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { buildCsvFile, previewFiles } from "@/test/support/transfer/transferActions";

let app: TestApp;
beforeEach(async () => {
	app = await startTestApp();
});

describe("choosing files to import", () => {
	it("opens nothing when the user cancels the picker", async () => {
		expect(await app.store.dispatch(pickImportSource())).toBeNull();
	});

	it.each([
		["Windows-1252 text", Buffer.from("dose,notes\n18,süß", "latin1")],
		["UTF-16 text", Buffer.from("\uFEFFdose,yield\n18,36", "utf16le")],
		["an OpenDocument file", zipSync({ "content.xml": strToU8("<document/>") })],
		["an empty file", ""],
	])("says that the workbook itself can be chosen when given %s", async (_description, content) => {
		await expect(previewFiles(app, { name: "log", content })).rejects.toThrow(
			"Choose the Excel workbook (.xlsx) itself",
		);
	});

	it("refuses truncated JSON", async () => {
		await expect(previewFiles(app, { name: "backup.json", content: '{"BREWS":[' })).rejects.toThrow(
			"backup.json is damaged",
		);
	});

	it("refuses JSON of an unknown format", async () => {
		await expect(previewFiles(app, { name: "notes.json", content: "{}" })).rejects.toThrow(
			"notes.json isn’t a Visualizer or Decent shot",
		);
	});

	it("refuses two spreadsheets at once", async () => {
		const file = buildCsvFile("dose,yield", "18,36");

		await expect(previewFiles(app, [file, file])).rejects.toThrow(
			"Choose one backup or spreadsheet at a time",
		);
	});

	it("refuses an oversized file after reading only its signature", async () => {
		const file = { name: "log.csv", content: new Uint8Array(IMPORT_LIMITS.textFileBytes + 1) };

		await expect(previewFiles(app, file)).rejects.toThrow(
			"A spreadsheet, shot or JSON file can be up to 50 MB",
		);
		expect(app.device.documents.readByteCounts).toEqual([4]);
	});

	it("refuses a small zip file that unpacks past the limit", async () => {
		const content = zipSync(
			{ "Beanconqueror.json": new Uint8Array(IMPORT_LIMITS.textFileBytes + 1) },
			{ level: 1 },
		);

		await expect(previewFiles(app, { name: "backup.zip", content })).rejects.toThrow("up to 50 MB, unpacked");
	});

	it("refuses a zip file of deeply nested JSON", async () => {
		const content = zipSync({ "Beanconqueror.json": strToU8("[".repeat(10_000) + "]".repeat(10_000)) });

		await expect(previewFiles(app, { name: "backup.zip", content })).rejects.toThrow(
			"Beanconqueror.json is nested too deeply. A JSON file can have up to 64 levels.",
		);
	});

	it("refuses JSON with too many objects", async () => {
		const content = `[${Array(JSON_FILE_LIMITS.containerCount).fill("{}")}]`;

		await expect(previewFiles(app, { name: "shots.json", content })).rejects.toThrow(
			"shots.json is too large. A JSON file can hold up to 1,000,000 lists and objects.",
		);
	});

	it("refuses a row that never ends", async () => {
		const file = buildCsvFile("dose,yield", "18,".repeat(IMPORT_LIMITS.rowLength));

		await expect(previewFiles(app, file)).rejects.toThrow("A row can have up to 1,000,000 characters");
	});

	it("refuses a spreadsheet with too many rows", async () => {
		const file = buildCsvFile("dose,yield", "18,36\n".repeat(IMPORT_LIMITS.rowCount + 1));

		await expect(previewFiles(app, file)).rejects.toThrow("up to 100,000 rows");
	});
});
