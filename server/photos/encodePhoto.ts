import sharp, { type Sharp } from "sharp";

import { formatInteger } from "@/contract/decimal";
import { PHOTO_LIMITS } from "@/contract/limits";
import { ApiError } from "@/server/http/apiError";
import { BoundedQueue, type QueueLimits } from "@/server/http/BoundedQueue";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
// Above the app's own quality, so that the second encoding adds no visible loss.
const JPEG_QUALITY = 80;

/**
 * A progressive JPEG is decoded whole, in up to 135 MB. Each photo also occupies one of the four libuv threads
 * that gzip and Argon2 share.
 */
export const ENCODING_QUEUE_LIMITS: QueueLimits = { concurrency: 1, maxWaitingCount: 24 };

// No upload is read twice, so the cache would only retain decoders and their memory.
sharp.cache(false);
sharp.concurrency(1);

const encodingQueue = new BoundedQueue(
	ENCODING_QUEUE_LIMITS,
	() => new ApiError("unavailable", "Pucknote is busy. Try again shortly.", { "retry-after": "5" }),
);

export interface EncodedPhoto {
	image: Buffer;
	thumbnail: Buffer;
}

function throwInvalidJpeg(): never {
	throw new ApiError("invalid_photo", "The photo must be a valid JPEG image.");
}

function resizeImage(source: Sharp, edgePixels: number, fit: "inside" | "cover"): Promise<Buffer> {
	return source
		.resize(edgePixels, edgePixels, { fit, withoutEnlargement: true })
		.jpeg({ quality: JPEG_QUALITY })
		.toBuffer()
		.catch(throwInvalidJpeg);
}

async function encodeJpeg(jpeg: Buffer): Promise<EncodedPhoto> {
	const { longEdgePixels, thumbnailEdgePixels, uploadPixelCount } = PHOTO_LIMITS;
	const source = sharp(jpeg, { autoOrient: true, failOn: "error" });
	const { width, height } = await source.metadata().catch(throwInvalidJpeg);
	if (width * height > uploadPixelCount) {
		throw new ApiError("too_large", `A photo can have at most ${formatInteger(uploadPixelCount)} pixels.`);
	}
	const image = await resizeImage(source, longEdgePixels, "inside");
	return { image, thumbnail: await resizeImage(sharp(image), thumbnailEdgePixels, "cover") };
}

/** Re-encodes `upload` upright. sharp writes no metadata, so EXIF and location are dropped. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
	// Checked first, so that no other format's decoder ever reads an upload.
	if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) throwInvalidJpeg();
	return encodingQueue.runTask(() => encodeJpeg(upload));
}
