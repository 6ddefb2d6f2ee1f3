import { Directory, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
	getPendingResultAsync,
	type ImagePickerResult,
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
} from "expo-image-picker";

import {
	PhotoAccessDeniedError,
	type PhotoPickerGateway,
	type PhotoSource,
} from "@/app/core/photos/photoCapture.gateway";
import { PHOTO_LIMITS } from "@/contract/limits";

import { deleteIfExists } from "./deleteIfExists";

const { longEdgePixels, jpegQuality } = PHOTO_LIMITS;

/** Where the two libraries write their output, on both platforms. */
const CACHE_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator"];

/** Up to Android 9 the camera also asks for the storage permission, and rejects with this code without it. */
const PERMISSION_ERROR_CODE = "ERR_USER_REJECTED_PERMISSIONS";

/** The system's photo picker runs outside the app, so only the camera needs a permission. */
async function launchPicker(source: PhotoSource): Promise<ImagePickerResult> {
	if (source === "library") return launchImageLibraryAsync({ mediaTypes: ["images"] });
	const { granted } = await requestCameraPermissionsAsync();
	if (!granted) throw new PhotoAccessDeniedError(source);
	return launchCameraAsync({ mediaTypes: ["images"] });
}

async function compressPhoto(sourceUri: string): Promise<string> {
	const context = ImageManipulator.manipulate(sourceUri);
	// Measure the decoded image: it has its EXIF rotation applied, and the picker may report a size of 0.
	const original = await context.renderAsync();
	const { width, height } = original;
	if (Math.max(width, height) > longEdgePixels) {
		context.resize(width >= height ? { width: longEdgePixels } : { height: longEdgePixels });
	}
	const resized = await context.renderAsync();
	const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });

	// A decoded camera photo holds about 50 MB of native memory until it is released or garbage collected.
	context.release();
	original.release();
	resized.release();
	return uri;
}

function compressPickedPhoto(result: ImagePickerResult) {
	const asset = result.assets?.[0];
	return asset ? compressPhoto(asset.uri) : null;
}

export const expoPhotoPicker: PhotoPickerGateway = {
	async pickPhoto(source) {
		const result = await launchPicker(source).catch((error: { code?: string }) => {
			throw error.code === PERMISSION_ERROR_CODE ? new PhotoAccessDeniedError(source) : error;
		});
		return compressPickedPhoto(result);
	},

	async recoverInterruptedPhoto() {
		const result = await getPendingResultAsync();
		return result && "assets" in result ? compressPickedPhoto(result) : null;
	},

	async deleteTemporaryFiles() {
		for (const name of CACHE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
	},
};
