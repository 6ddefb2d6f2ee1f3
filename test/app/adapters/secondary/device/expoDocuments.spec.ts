import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, type FileHandle, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { expoDocuments } from "@/app/adapters/secondary/device/expoDocuments";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

/** The file that the system picker returns. */
const getSourceFile = () => new File(Paths.document, "source.csv");

async function pickFile(bytes: Uint8Array) {
	getSourceFile().write(bytes);
	jest.mocked(getDocumentAsync).mockResolvedValue({
		canceled: false,
		assets: [{ name: "log.csv", uri: getSourceFile().uri, lastModified: 0 }],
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

	it("does not let the picker copy the file on the main thread", async () => {
		await pickFile(Uint8Array.of(1));

		expect(getDocumentAsync).toHaveBeenLastCalledWith(
			expect.objectContaining({ copyToCacheDirectory: false }),
		);
	});

	it("keeps the source only on Android, where it is the user's original", async () => {
		await pickFile(Uint8Array.of(1));

		expoDocuments.deletePickedFiles();

		expect(getSourceFile().exists).toBe(Platform.OS === "android");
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

	it("reports a full disk as an error, and closes the export's file handle", () => {
		const handle = {
			writeBytes() {
				throw new Error("No space left on device");
			},
			close: jest.fn(),
		};
		const file = expoDocuments.createExportFile("backup", "zip");
		jest.spyOn(File.prototype, "open").mockReturnValueOnce(handle as unknown as FileHandle);

		expect(() => file.appendBytes(Uint8Array.of(1))).toThrow("No space left on device");
		expect(handle.close).toHaveBeenCalled();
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
