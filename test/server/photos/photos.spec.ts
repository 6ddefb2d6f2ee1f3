import sharp from "sharp";

import { PHOTO_LIMITS } from "@/contract/limits";
import type { TestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import {
	buildBag,
	buildDelete,
	buildEdit,
	buildShot,
	buildTimestamp,
	pullPage,
	pushRecords,
} from "@/test/support/server/syncClient";
import { drawJpeg } from "@/test/support/sync/drawJpeg";
import { registerServerHooks } from "@/test/support/sync/serverFixture";

let owner: TestAccount;
registerServerHooks((fixture) => ({ owner } = fixture));

const bag = buildBag();
const shot = buildShot(bag);
const photoUrl = `/photos/${shot.id}`;

beforeEach(() => pushRecords(owner, [bag, shot]));

async function uploadPhoto(width: number, minute: number) {
	return (
		await owner.request("PUT", `${photoUrl}?at=${buildTimestamp(minute)}`, await drawJpeg(width))
	).json();
}

async function downloadMetadata(url = photoUrl) {
	return sharp((await owner.request("GET", url)).rawPayload).metadata();
}

describe("an upload", () => {
	it("is served at its photo_path", async () => {
		const { photo_path } = await uploadPhoto(40, 1);
		expect(await downloadMetadata(photo_path)).toMatchObject({ format: "jpeg", width: 40 });
	});

	it("reaches other devices as a change of the shot that keeps updated_at", async () => {
		const { cursor } = await pullPage(owner);
		const { photo_path } = await uploadPhoto(40, 1);
		expect((await pullPage(owner, { since: cursor })).rows).toMatchObject([
			{ updated_at: shot.updated_at, fields: { photo_path } },
		]);
	});

	it.each([
		["", 1600],
		["?size=thumb", 192],
	])("is reduced: query '%s' gives %d px", async (query, width) => {
		await owner.request("PUT", photoUrl, await drawJpeg(2000, 1000));
		expect((await downloadMetadata(photoUrl + query)).width).toBe(width);
	});

	it("loses its EXIF and location", async () => {
		const exif = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } };
		await owner.request(
			"PUT",
			photoUrl,
			await sharp(await drawJpeg(40))
				.withExif(exif)
				.toBuffer(),
		);
		expect((await downloadMetadata()).exif).toBeUndefined();
	});

	it("stays upright without its orientation tag", async () => {
		await owner.request(
			"PUT",
			photoUrl,
			await sharp(await drawJpeg(40, 20))
				.withMetadata({ orientation: 6 })
				.toBuffer(),
		);
		expect(await downloadMetadata()).toMatchObject({ width: 20, height: 40 });
	});

	it.each([
		[
			"a PNG",
			async () =>
				sharp(await drawJpeg(8))
					.png()
					.toBuffer(),
			"400 invalid_photo",
		],
		["a truncated JPEG", async () => (await drawJpeg(800, 800)).subarray(0, 1000), "400 invalid_photo"],
		["too many bytes", async () => Buffer.alloc(PHOTO_LIMITS.uploadBytes + 1), "413 too_large"],
		["too many pixels", () => drawJpeg(4097, 4096), "413 too_large"],
		["JSON", async () => ({}), "415 unsupported_media_type"],
	])("of %s is refused", async (_name, createBody, outcome) => {
		expect(formatOutcome(await owner.request("PUT", photoUrl, await createBody()))).toBe(outcome);
	});

	it("is not stored when its timestamp is a day ahead", async () => {
		await uploadPhoto(40, 2 * 24 * 60);
		expect(formatOutcome(await owner.request("GET", photoUrl))).toBe("404 not_found");
	});
});

describe("a stored photo", () => {
	let photoPath: string;
	beforeEach(async () => {
		photoPath = (await uploadPhoto(40, 2)).photo_path;
	});

	it.each([
		["an earlier upload", () => uploadPhoto(50, 1)],
		["an earlier removal", () => owner.request("DELETE", `${photoUrl}?at=${buildTimestamp(1)}`)],
		["a later edit of the shot", () => pushRecords(owner, [buildEdit(shot, 3, { photo_path: null })])],
	])("survives %s", async (_name, sendWrite) => {
		await sendWrite();
		expect((await downloadMetadata()).width).toBe(40);
	});

	it("is replaced by a later upload", async () => {
		await uploadPhoto(50, 3);
		expect((await downloadMetadata()).width).toBe(50);
	});

	it("is not served to a request that expects its predecessor", async () => {
		await uploadPhoto(50, 3);
		expect(
			formatOutcome(await owner.request("GET", `${photoUrl}?path=${encodeURIComponent(photoPath)}`)),
		).toBe("404 not_found");
	});

	it("stays removed when its upload is retried", async () => {
		await owner.request("DELETE", photoUrl);
		await uploadPhoto(40, 2);
		expect(formatOutcome(await owner.request("GET", photoUrl))).toBe("404 not_found");
	});

	it("is not served once its shot is deleted", async () => {
		await pushRecords(owner, [buildDelete(shot, 3)]);
		expect(formatOutcome(await owner.request("GET", photoUrl))).toBe("404 not_found");
	});
});

it("states a download's length, so that a phone can detect a cut-off body", async () => {
	await uploadPhoto(40, 1);
	const { headers, rawPayload } = await owner.request("GET", photoUrl);
	expect(headers["x-byte-counts"]).toBe(String(rawPayload.length));
});

describe("a request for several thumbnails", () => {
	const key = { table: "shots", id: shot.id, slot: "photo" };

	it("returns them in order, with a length of 0 for a replaced one", async () => {
		const replacedPath = (await uploadPhoto(40, 1)).photo_path;
		const currentPath = (await uploadPhoto(50, 2)).photo_path;
		const thumbnail = (await owner.request("GET", `${photoUrl}?size=thumb`)).rawPayload;

		const response = await owner.request("POST", "/thumbnails", [
			{ ...key, path: replacedPath },
			{ ...key, path: currentPath },
		]);

		expect(response.headers["x-byte-counts"]).toBe(`0,${thumbnail.length}`);
		expect(response.rawPayload).toEqual(thumbnail);
	});

	it("leaves out a deleted shot's", async () => {
		const path = (await uploadPhoto(40, 1)).photo_path;
		await pushRecords(owner, [buildDelete(shot, 2)]);
		expect((await owner.request("POST", "/thumbnails", [{ ...key, path }])).rawPayload).toHaveLength(0);
	});

	it("is refused above 50", async () => {
		const response = await owner.request("POST", "/thumbnails", Array(51).fill({ ...key, path: "" }));
		expect(formatOutcome(response)).toBe("400 invalid_request");
	});
});
