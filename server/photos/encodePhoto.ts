import sharp from "sharp";

import { formatInteger } from "@/contract/decimal";
import { PHOTO_LIMITS } from "@/contract/limits";
import { ApiError } from "@/server/http/apiError";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
// Above the app's own quality, so that the second encoding adds no visible loss.
const JPEG_QUALITY = 80;

export interface EncodedPhoto {
	image: Buffer;
	thumbnail: Buffer;
}

function throwInvalidJpeg(): never {
	throw new ApiError("invalid_photo", "The photo must be a valid JPEG image.");
}

/** Re-encodes `upload` upright. sharp writes no metadata, so EXIF and location are dropped. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
	const { longEdgePixels, thumbnailEdgePixels, uploadPixelCount } = PHOTO_LIMITS;
	// Checked first, so that no other format's decoder ever reads an upload.
	if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) throwInvalidJpeg();
	const source = sharp(upload, { autoOrient: true, failOn: "error" }).jpeg({ quality: JPEG_QUALITY });
	const { width, height } = await source.metadata().catch(throwInvalidJpeg);
	if (width * height > uploadPixelCount) {
		throw new ApiError("too_large", `A photo can have at most ${formatInteger(uploadPixelCount)} pixels.`);
	}
	const resizeSource = (edgePixels: number, fit: "inside" | "cover") =>
		source.clone().resize(edgePixels, edgePixels, { fit, withoutEnlargement: true }).toBuffer();
	const [image, thumbnail] = await Promise.all([
		resizeSource(longEdgePixels, "inside"),
		resizeSource(thumbnailEdgePixels, "cover"),
	]).catch(throwInvalidJpeg);
	return { image, thumbnail };
}
