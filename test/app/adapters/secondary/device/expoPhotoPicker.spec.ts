import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import {
	getPendingResultAsync,
	type ImagePickerResult,
	launchCameraAsync,
	launchImageLibraryAsync,
	type PermissionResponse,
	requestCameraPermissionsAsync,
	requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";

import { expoPhotoPicker } from "@/app/adapters/secondary/device/expoPhotoPicker";
import { PhotoAccessDeniedError } from "@/app/core/photos/photoCapture.gateway";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
	SaveFormat: { JPEG: "jpeg" },
	ImageManipulator: { manipulate: jest.fn() },
}));

const COMPRESSED_URI = "file:///cache/compressed.jpg";

/** The size is 0, as when the system does not report one. */
function createPickerResult(uri: string): ImagePickerResult {
	return { canceled: false, assets: [{ uri, width: 0, height: 0 }] };
}

function stubDecodedImage(width: number, height: number) {
	const image = {
		width,
		height,
		release: jest.fn(),
		saveAsync: jest.fn(async () => ({ uri: COMPRESSED_URI })),
	};
	const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
	(ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
	return { image, context };
}

function setCameraPermission(granted: boolean) {
	jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
}

describe("the photo picker on a phone", () => {
	beforeEach(() => {
		setCameraPermission(true);
		jest.mocked(launchCameraAsync).mockResolvedValue(createPickerResult("file:///camera.heic"));
		jest.mocked(launchImageLibraryAsync).mockResolvedValue(createPickerResult("file:///library.heic"));
		stubDecodedImage(800, 600);
	});

	it.each(["camera", "library"] as const)("returns a compressed copy of the %s photo", async (source) => {
		expect(await expoPhotoPicker.pickPhoto(source)).toBe(COMPRESSED_URI);
		expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(`file:///${source}.heic`);
	});

	it.each([
		{ width: 4032, height: 3024, expected: { width: 1600 } },
		{ width: 3024, height: 4032, expected: { height: 1600 } },
		{ width: 1601, height: 1601, expected: { width: 1600 } },
	])("limits the long edge of a $width × $height photo to 1600 px", async ({ width, height, expected }) => {
		const { context } = stubDecodedImage(width, height);

		await expoPhotoPicker.pickPhoto("camera");

		expect(context.resize.mock.calls).toStrictEqual([[expected]]);
	});

	it.each([
		[1600, 1200],
		[640, 480],
	])("does not resize a %d × %d photo", async (width, height) => {
		const { context } = stubDecodedImage(width, height);

		await expoPhotoPicker.pickPhoto("library");

		expect(context.resize).not.toHaveBeenCalled();
	});

	it("saves a JPEG at quality 0.7", async () => {
		const { image } = stubDecodedImage(800, 600);

		await expoPhotoPicker.pickPhoto("library");

		expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.7 });
	});

	it("opens the library without any permission", async () => {
		setCameraPermission(false);

		expect(await expoPhotoPicker.pickPhoto("library")).toBe(COMPRESSED_URI);
		expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
	});

	it("reports a denied camera permission", async () => {
		setCameraPermission(false);

		await expect(expoPhotoPicker.pickPhoto("camera")).rejects.toThrow(PhotoAccessDeniedError);
	});

	it("reports a picker that the system refuses as denied", async () => {
		jest.mocked(launchCameraAsync).mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });

		await expect(expoPhotoPicker.pickPhoto("camera")).rejects.toThrow(PhotoAccessDeniedError);
	});

	it("does not report another failure as denied", async () => {
		jest.mocked(launchCameraAsync).mockRejectedValue(new Error("No camera"));

		await expect(expoPhotoPicker.pickPhoto("camera")).rejects.toThrow("No camera");
	});

	it("deletes the originals and the compressed copies from the cache, and nothing else", async () => {
		for (const directoryName of ["ImagePicker", "ImageManipulator", "exports"]) {
			new File(Paths.cache, directoryName, "file").create({ intermediates: true });
		}

		await expoPhotoPicker.deleteTemporaryFiles();

		expect(new Directory(Paths.cache).list().map(({ name }) => name)).toEqual(["exports"]);
	});

	it("resolves to null when the user cancels", async () => {
		jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

		expect(await expoPhotoPicker.pickPhoto("camera")).toBeNull();
	});

	it("recovers the photo that was taken while the system destroyed the activity", async () => {
		jest.mocked(getPendingResultAsync).mockResolvedValue(createPickerResult("file:///pending.jpg"));

		expect(await expoPhotoPicker.recoverInterruptedPhoto()).toBe(COMPRESSED_URI);
		expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith("file:///pending.jpg");
	});

	it.each([null, { code: "ERR_FAILED_TO_PICK_MEDIA", message: "Failed" }])(
		"recovers nothing from the pending result %j",
		async (pendingResult) => {
			jest.mocked(getPendingResultAsync).mockResolvedValue(pendingResult);

			expect(await expoPhotoPicker.recoverInterruptedPhoto()).toBeNull();
		},
	);
});
