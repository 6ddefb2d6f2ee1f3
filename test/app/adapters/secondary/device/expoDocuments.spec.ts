import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { expoDocuments } from "@/app/adapters/secondary/device/expoDocuments";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function pickFile(bytes: Uint8Array) {
	const cachedCopy = new File(Paths.cache, "picker-copy.csv");
	cachedCopy.write(bytes);
	jest.mocked(getDocumentAsync).mockResolvedValue({
		canceled: false,
		assets: [{ name: "log.csv", uri: cachedCopy.uri, lastModified: 0 }],
	});
	const [file] = await expoDocuments.pickFiles();
	return file!;
}

function getSharedFile() {
	return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

describe("documents on a phone", () => {
	it("picks no file when the user cancels", async () => {
		jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

		expect(await expoDocuments.pickFiles()).toEqual([]);
	});

	it("reports the name and size of a picked file", async () => {
		expect(await pickFile(Uint8Array.of(1, 2, 3))).toMatchObject({ name: "log.csv", byteCount: 3 });
	});

	it("reads a byte range of a picked file", async () => {
		const file = await pickFile(Uint8Array.of(1, 2, 3, 4));

		expect(await file.readBytes(1, 2)).toEqual(Uint8Array.of(2, 3));
	});

	it("leaves no copy of a picked file in the cache", async () => {
		await pickFile(Uint8Array.of(1));

		expoDocuments.deletePickedFiles();

		expect(new Directory(Paths.cache).list()).toEqual([]);
	});

	it("shares everything that was appended to an export", async () => {
		const file = expoDocuments.createExportFile("backup", "zip");
		file.appendBytes(Uint8Array.of(1, 2));
		file.appendBytes(Uint8Array.of(3));

		await file.openShareSheet();

		expect(await getSharedFile().bytes()).toEqual(Uint8Array.of(1, 2, 3));
	});

	it("tells the share sheet the type of an export", async () => {
		await expoDocuments.createExportFile("shots", "csv").openShareSheet();

		expect(shareAsync).toHaveBeenLastCalledWith(
			expect.stringMatching(/shots\.csv$/),
			expect.objectContaining({ mimeType: "text/csv" }),
		);
	});

	it("deletes earlier exports", async () => {
		await expoDocuments.createExportFile("shots", "csv").openShareSheet();

		expoDocuments.deleteExportFiles();

		expect(getSharedFile().exists).toBe(false);
	});
});
