import { encodePhoto, ENCODING_QUEUE_LIMITS } from "@/server/photos/encodePhoto";
import { drawJpeg } from "@/test/support/sync/drawJpeg";

const QUEUE_CAPACITY = ENCODING_QUEUE_LIMITS.concurrency + ENCODING_QUEUE_LIMITS.maxWaitingCount;

function encodeConcurrently(photoCount: number, jpeg: Buffer) {
	return Promise.allSettled(Array.from({ length: photoCount }, () => encodePhoto(jpeg)));
}

describe("the encoding queue", () => {
	it("refuses only the photo that overflows it", async () => {
		const results = await encodeConcurrently(QUEUE_CAPACITY + 1, await drawJpeg(8));

		expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
			{ reason: { code: "unavailable", headers: { "retry-after": "5" } } },
		]);
	});

	it("accepts a photo after damaged ones have filled it", async () => {
		const jpeg = await drawJpeg(8);
		await encodeConcurrently(QUEUE_CAPACITY, jpeg.subarray(0, 20));

		expect(await encodeConcurrently(1, jpeg)).toMatchObject([{ status: "fulfilled" }]);
	});
});
