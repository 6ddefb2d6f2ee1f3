import { File, Paths } from "expo-file-system";

import { expoPhotoFiles } from "@/app/adapters/secondary/device/expoPhotoFiles";

const OWNER_ID = "owner";
const MEMBER_ID = "member";
const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 1);
const REPLACEMENT_BYTES = Uint8Array.of(0xff, 0xd8, 2);

describe("photo files on a phone", () => {
	afterEach(async () => {
		jest.restoreAllMocks();
		await expoPhotoFiles.deleteDirectory(OWNER_ID);
		await expoPhotoFiles.deleteDirectory(MEMBER_ID);
	});

	it("keeps an imported photo after the system clears the picker's copy", async () => {
		const pickedFile = new File(Paths.cache, "picked.jpg");
		pickedFile.write(PHOTO_BYTES);

		await expoPhotoFiles.importFile(OWNER_ID, "shot.jpg", pickedFile.uri);
		pickedFile.delete();

		expect(await expoPhotoFiles.readFile(OWNER_ID, "shot.jpg")).toEqual(PHOTO_BYTES);
	});

	it("stores a photo in the account's directory under the documents directory", async () => {
		await expoPhotoFiles.writeFile(OWNER_ID, "shot.jpg", PHOTO_BYTES);

		expect(await expoPhotoFiles.resolveUri(OWNER_ID, "shot.jpg")).toBe(
			`${Paths.document.uri}photos/owner/shot.jpg`,
		);
	});

	it("replaces a file of the same name", async () => {
		await expoPhotoFiles.writeFile(OWNER_ID, "shot.jpg", PHOTO_BYTES);
		await expoPhotoFiles.writeFile(OWNER_ID, "shot.jpg", REPLACEMENT_BYTES);

		expect(await expoPhotoFiles.readFile(OWNER_ID, "shot.jpg")).toEqual(REPLACEMENT_BYTES);
	});

	it("leaves no truncated file when a write fails midway", async () => {
		jest.spyOn(File.prototype, "write").mockImplementation(function (this: File) {
			this.create();
			throw new Error("No space left on device");
		});

		await expect(expoPhotoFiles.writeFile(OWNER_ID, "shot.jpg", PHOTO_BYTES)).rejects.toThrow(
			"No space left",
		);

		expect(await expoPhotoFiles.listFileNames(OWNER_ID)).toEqual([]);
	});

	it("measures a file in bytes", async () => {
		await expoPhotoFiles.writeFile(OWNER_ID, "shot.jpg", PHOTO_BYTES);

		expect(await expoPhotoFiles.readFileSize(OWNER_ID, "shot.jpg")).toBe(PHOTO_BYTES.length);
	});

	it("resolves to null for a missing file", async () => {
		expect(await expoPhotoFiles.readFileSize(OWNER_ID, "missing.jpg")).toBeNull();
		expect(await expoPhotoFiles.readFile(OWNER_ID, "missing.jpg")).toBeNull();
		expect(await expoPhotoFiles.resolveUri(OWNER_ID, "missing.jpg")).toBeNull();
	});

	it("deletes only the named file", async () => {
		await expoPhotoFiles.writeFile(OWNER_ID, "first.jpg", PHOTO_BYTES);
		await expoPhotoFiles.writeFile(OWNER_ID, "second.jpg", PHOTO_BYTES);

		await expoPhotoFiles.deleteFile(OWNER_ID, "first.jpg");

		expect(await expoPhotoFiles.listFileNames(OWNER_ID)).toEqual(["second.jpg"]);
	});

	it("ignores the deletion of a missing file", async () => {
		await expect(expoPhotoFiles.deleteFile(OWNER_ID, "missing.jpg")).resolves.toBeUndefined();
	});

	it("deletes one account's photos and keeps another's", async () => {
		await expoPhotoFiles.writeFile(OWNER_ID, "shot.jpg", PHOTO_BYTES);
		await expoPhotoFiles.writeFile(MEMBER_ID, "shot.jpg", PHOTO_BYTES);

		await expoPhotoFiles.deleteDirectory(OWNER_ID);

		expect(await expoPhotoFiles.listFileNames(OWNER_ID)).toEqual([]);
		expect(await expoPhotoFiles.listFileNames(MEMBER_ID)).toEqual(["shot.jpg"]);
	});
});
