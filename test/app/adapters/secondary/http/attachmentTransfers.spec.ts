import type { Fetch } from "@/app/adapters/secondary/http/HttpClient";
import { createTestGateways } from "@/test/support/app/startTestApp";
import { flushBackgroundWork, getPhotoKey } from "@/test/support/app/syncActions";

const VERSION = { ...getPhotoKey("00000000-0000-4000-8000-000000000001"), path: "/photos/1?v=1" };
const UPDATED_AT = "2026-03-11T08:00:00.000Z";
const PHOTO_BYTES = 300_000;
const BYTES_PER_SECOND_AT_16_KBITS = 2000;
const PHOTO_HEADERS = { "content-type": "image/jpeg", "x-byte-counts": String(PHOTO_BYTES) };

async function createClient(fetch: Fetch) {
	const { gateways, scope, device } = createTestGateways({ fetch });
	await gateways.session.restoreSession();
	return {
		clock: device.clock,
		downloadPhoto: () => gateways.sync.downloadAttachment(scope, VERSION),
		downloadThumbnails: (count: number) =>
			gateways.sync.downloadThumbnails(scope, Array(count).fill(VERSION)),
		uploadPhoto: () =>
			gateways.sync.uploadAttachment(
				scope,
				{ ...VERSION, updatedAt: UPDATED_AT, basePath: null },
				new Uint8Array(PHOTO_BYTES),
			),
	};
}

/** Starts a download whose body the test writes. */
async function startStreamedDownload() {
	let body!: ReadableStreamDefaultController<Uint8Array>;
	const client = await createClient(async (_url, { signal }) => {
		signal?.addEventListener("abort", () => body.error(signal.reason));
		const stream = new ReadableStream({ start: (controller) => void (body = controller) });
		return new Response(stream, { headers: PHOTO_HEADERS });
	});
	const download = client.downloadPhoto();
	await flushBackgroundWork();
	return { clock: client.clock, download, body };
}

describe("a download", () => {
	it("fails when its body ends early without an error, as on Android", async () => {
		const client = await createClient(
			async () => new Response(new Uint8Array(16), { headers: PHOTO_HEADERS }),
		);
		await expect(client.downloadPhoto()).rejects.toMatchObject({ code: "network" });
	});

	it("fails on a Wi-Fi login page", async () => {
		const client = await createClient(async () => new Response("<h1>Hotel Wi-Fi</h1>"));
		await expect(client.downloadPhoto()).rejects.toMatchObject({ code: "unexpected_response" });
	});

	it("completes at 16 kbit/s", async () => {
		const { clock, download, body } = await startStreamedDownload();
		for (let sentBytes = 0; sentBytes < PHOTO_BYTES; sentBytes += BYTES_PER_SECOND_AT_16_KBITS) {
			clock.advanceTime(1000);
			body.enqueue(new Uint8Array(BYTES_PER_SECOND_AT_16_KBITS));
			await flushBackgroundWork();
		}
		body.close();
		expect(await download).toHaveLength(PHOTO_BYTES);
	});

	it("times out 30 s after its last byte", async () => {
		const { clock, download, body } = await startStreamedDownload();
		body.enqueue(new Uint8Array(16));
		await flushBackgroundWork();
		clock.advanceTime(30_000);
		await expect(download).rejects.toMatchObject({ code: "timeout" });
	});

	it("splits thumbnails by their lengths", async () => {
		const headers = { "x-byte-counts": "2,0,1" };
		const client = await createClient(async () => new Response(Uint8Array.of(1, 2, 3), { headers }));
		expect(await client.downloadThumbnails(3)).toEqual([Uint8Array.of(1, 2), null, Uint8Array.of(3)]);
	});
});

describe("an upload", () => {
	it("completes at 16 kbit/s", async () => {
		const client = await createClient(async (_url, { signal }) => {
			client.clock.advanceTime((PHOTO_BYTES / BYTES_PER_SECOND_AT_16_KBITS) * 1000);
			signal?.throwIfAborted();
			return Response.json({ upload_path: VERSION.path });
		});
		expect(await client.uploadPhoto()).toBe(VERSION.path);
	});

	it("is refused by a proxy's HTML 413", async () => {
		const client = await createClient(async () => new Response("<h1>Too Large</h1>", { status: 413 }));
		await expect(client.uploadPhoto()).rejects.toMatchObject({ code: "too_large" });
	});
});
