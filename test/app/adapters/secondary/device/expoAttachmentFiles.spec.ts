import { File, Paths } from "expo-file-system";

import { expoAttachmentFiles } from "@/app/adapters/secondary/device/expoAttachmentFiles";

const OWNER_ID = "owner";
const MEMBER_ID = "member";
const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 1);
const REPLACEMENT_BYTES = Uint8Array.of(0xff, 0xd8, 2);

describe("photo files on a phone", () => {
	afterEach(async () => {
		jest.restoreAllMocks();
		await expoAttachmentFiles.deleteDirectory(OWNER_ID);
		await expoAttachmentFiles.deleteDirectory(MEMBER_ID);
	});

	it("keeps an imported photo after the system clears the picker's copy", async () => {
		const pickedFile = new File(Paths.cache, "picked.jpg");
		pickedFile.write(PHOTO_BYTES);

		await expoAttachmentFiles.importFile(OWNER_ID, "shot.jpg", pickedFile.uri);
		pickedFile.delete();

		expect(await expoAttachmentFiles.readFile(OWNER_ID, "shot.jpg")).toEqual(PHOTO_BYTES);
	});

	it("stores a photo in the account's directory under the documents directory", async () => {
		await expoAttachmentFiles.writeFile(OWNER_ID, "shot.jpg", PHOTO_BYTES);

		expect(await expoAttachmentFiles.resolveUri(OWNER_ID, "shot.jpg")).toBe(
			`${Paths.document.uri}photos/owner/shot.jpg`,
		);
	});

	it("replaces a file of the same name", async () => {
		await expoAttachmentFiles.writeFile(OWNER_ID, "shot.jpg", PHOTO_BYTES);
		await expoAttachmentFiles.writeFile(OWNER_ID, "shot.jpg", REPLACEMENT_BYTES);

		expect(await expoAttachmentFiles.readFile(OWNER_ID, "shot.jpg")).toEqual(REPLACEMENT_BYTES);
	});

	describe("a write that fails midway", () => {
		let truncatedFile: File;

		beforeEach(async () => {
			jest.spyOn(File.prototype, "write").mockImplementation(function (this: File) {
				this.create();
				truncatedFile = new File(this.uri);
				throw new Error("No space left on device");
			});
			await expect(expoAttachmentFiles.writeFile(OWNER_ID, "shot.jpg", PHOTO_BYTES)).rejects.toThrow(
				"No space left",
			);
		});

		it("leaves no truncated file in the account's directory", async () => {
			expect(await expoAttachmentFiles.listFileNames(OWNER_ID)).toEqual([]);
		});

		it("leaves no truncated file in the cache", () => {
			expect(truncatedFile.exists).toBe(false);
		});
	});

	it("measures a file in bytes", async () => {
		await expoAttachmentFiles.writeFile(OWNER_ID, "shot.jpg", PHOTO_BYTES);

		expect(await expoAttachmentFiles.readFileSize(OWNER_ID, "shot.jpg")).toBe(PHOTO_BYTES.length);
	});

	it("resolves to null for a missing file", async () => {
		expect(await expoAttachmentFiles.readFileSize(OWNER_ID, "missing.jpg")).toBeNull();
		expect(await expoAttachmentFiles.readFile(OWNER_ID, "missing.jpg")).toBeNull();
		expect(await expoAttachmentFiles.resolveUri(OWNER_ID, "missing.jpg")).toBeNull();
	});

	it("deletes only the named file", async () => {
		await expoAttachmentFiles.writeFile(OWNER_ID, "first.jpg", PHOTO_BYTES);
		await expoAttachmentFiles.writeFile(OWNER_ID, "second.jpg", PHOTO_BYTES);

		await expoAttachmentFiles.deleteFile(OWNER_ID, "first.jpg");

		expect(await expoAttachmentFiles.listFileNames(OWNER_ID)).toEqual(["second.jpg"]);
	});

	it("ignores the deletion of a missing file", async () => {
		await expect(expoAttachmentFiles.deleteFile(OWNER_ID, "missing.jpg")).resolves.toBeUndefined();
	});

	it("deletes one account's photos and keeps another's", async () => {
		await expoAttachmentFiles.writeFile(OWNER_ID, "shot.jpg", PHOTO_BYTES);
		await expoAttachmentFiles.writeFile(MEMBER_ID, "shot.jpg", PHOTO_BYTES);

		await expoAttachmentFiles.deleteDirectory(OWNER_ID);

		expect(await expoAttachmentFiles.listFileNames(OWNER_ID)).toEqual([]);
		expect(await expoAttachmentFiles.listFileNames(MEMBER_ID)).toEqual(["shot.jpg"]);
	});
});
