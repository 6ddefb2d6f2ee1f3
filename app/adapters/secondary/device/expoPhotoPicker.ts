import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
	getPendingResultAsync,
	type ImagePickerResult,
	launchCameraAsync,
	launchImageLibraryAsync,
} from "expo-image-picker";

import type { PhotoPickerGateway } from "@/app/core/photos/photoCapture.gateway";
import { PHOTO_LIMITS } from "@/contract/limits";

const { longEdgePixels, jpegQuality } = PHOTO_LIMITS;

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
		const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
		return compressPickedPhoto(await launchPicker({ mediaTypes: ["images"] }));
	},

	async recoverInterruptedPhoto() {
		const result = await getPendingResultAsync();
		return result && "assets" in result ? compressPickedPhoto(result) : null;
	},
};
