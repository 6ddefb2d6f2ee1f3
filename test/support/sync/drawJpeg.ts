import sharp from "sharp";

/** A plain image. Its size tells it apart from another. */
export async function drawJpeg(width: number, height = 8): Promise<Buffer<ArrayBuffer>> {
	const image = sharp({ create: { width, height, channels: 3, background: "brown" } });
	return Buffer.from(await image.jpeg().toBuffer());
}
