import { startTestServer, type TestServer } from "@/test/support/server/testServer";
import { drawJpeg } from "@/test/support/sync/drawJpeg";
import { readImageWidth } from "@/test/support/upgrade/readJournal";
import { buildError, ReleaseClient, TIMESTAMP } from "@/test/support/upgrade/ReleaseClient";

const CREATED_AT = "2026-03-10T08:00:00.000Z";
const EDITED_AT = "2026-03-10T09:00:00.000Z";

function buildRecord(table: string, id: string, fields: object) {
	return {
		id,
		table,
		fields: { ...fields, created_at: CREATED_AT },
		updated_at: CREATED_AT,
		deleted_at: null,
	};
}

const GRINDER = buildRecord("equipment", "00000000-0000-4000-8000-000000000001", {
	kind: "grinder",
	brand: "Niche",
	model: "Zero",
});
const SETUP = buildRecord("setups", "00000000-0000-4000-8000-000000000002", {
	name: "Morning bar",
	grinder_id: GRINDER.id,
});
const BAG = buildRecord("bags", "00000000-0000-4000-8000-000000000003", {
	roaster: "Harbour Lane",
	name: "Guji Hambela",
	roast_date: "2026-02-26",
	weight_g: 250,
});
const SHOT = buildRecord("shots", "00000000-0000-4000-8000-000000000004", {
	bag_id: BAG.id,
	setup_id: SETUP.id,
	dose_g: 18,
	yield_g: 36,
	time_s: 28,
	grind: "12",
	notes: "Apricot",
	pulled_at: CREATED_AT,
});
const RECORDS = [GRINDER, SETUP, BAG, SHOT];
const SYNC_POSITION = { checkpoint: expect.any(String), server_time: TIMESTAMP };

let server: TestServer;
let client: ReleaseClient;
let visitor: ReleaseClient;

beforeAll(async () => {
	server = await startTestServer();
	visitor = new ReleaseClient(server);
});
afterAll(() => server.stop());
beforeEach(async () => {
	client = await new ReleaseClient(server).signUp();
	await client.sendRequest("POST /sync/push", RECORDS);
});

function pushShotEdit(fields: object, query = "") {
	const record = { ...SHOT, fields: { ...SHOT.fields, ...fields }, updated_at: EDITED_AT };
	return client.sendRequest(`POST /sync/push${query}`, [record]);
}

describe("POST /sync/push", () => {
	it("lists an accepted record", async () => {
		expect(await pushShotEdit({ rating: 4 })).toMatchObject({
			status: 200,
			body: { accepted: [{ id: SHOT.id, table: "shots" }], rejected: [], ...SYNC_POSITION },
		});
	});

	it("lists a rejected record with its reason", async () => {
		expect((await pushShotEdit({ dose_g: 45 })).body).toMatchObject({
			accepted: [],
			rejected: [{ id: SHOT.id, table: "shots", code: "invalid", reason: expect.stringContaining("Dose") }],
		});
	});

	it("returns changes when since is up to date", async () => {
		const { cursor, checkpoint } = (await client.sendRequest("GET /sync/pull")).body;
		const { body } = await pushShotEdit({ rating: 4 }, `?checkpoint=${checkpoint}&since=${cursor}`);
		expect(body.changes).toMatchObject({ rows: expect.any(Array), cursor: TIMESTAMP });
	});
});

describe("GET /sync/pull", () => {
	it("returns the records of all four tables", async () => {
		expect(await client.sendRequest("GET /sync/pull")).toMatchObject({
			status: 200,
			body: { rows: RECORDS, cursor: TIMESTAMP, has_more: false, ...SYNC_POSITION },
		});
	});

	it("pages with limit and since", async () => {
		const { body: firstPage } = await client.sendRequest("GET /sync/pull?limit=3");
		const query = `checkpoint=${firstPage.checkpoint}&since=${firstPage.cursor}&limit=3`;
		const { body: lastPage } = await client.sendRequest(`GET /sync/pull?${query}`);
		expect([firstPage, lastPage]).toMatchObject([
			{ rows: [GRINDER, SETUP, BAG], has_more: true, preview: { total_count: 4 } },
			{ rows: [SHOT], has_more: false },
		]);
	});

	it("answers history_changed for an unknown checkpoint", async () => {
		const response = await client.sendRequest("GET /sync/pull?checkpoint=2026-01-01T00:00:00.000000Z");
		expect(response).toMatchObject(buildError(409, "history_changed"));
	});

	it("needs an access token", async () => {
		expect(await visitor.sendRequest("GET /sync/pull")).toMatchObject(buildError(401, "unauthorized"));
	});
});

describe("GET /shots/:id", () => {
	it("returns the record", async () => {
		expect(await client.sendRequest(`GET /shots/${SHOT.id}`)).toMatchObject({ status: 200, body: SHOT });
	});

	it("answers 404 to another team", async () => {
		const outsider = await new ReleaseClient(server).signUp();
		expect(await outsider.sendRequest(`GET /shots/${SHOT.id}`)).toMatchObject(buildError(404, "not_found"));
	});
});

describe("/photos/:id", () => {
	async function uploadPhoto(at = CREATED_AT) {
		return client.sendRequest(`PUT /photos/${SHOT.id}?at=${at}`, await drawJpeg(800, 800));
	}

	it("PUT returns the photo's path and time", async () => {
		const { body } = await uploadPhoto();
		expect(body).toMatchObject({
			photo_path: expect.any(String),
			photo_updated_at: CREATED_AT,
			upload_path: body.photo_path,
		});
	});

	it("PUT refuses a time far ahead", async () => {
		expect(await uploadPhoto("2099-01-01T00:00:00.000Z")).toMatchObject(buildError(409, "clock_ahead"));
	});

	it.each([
		{ body: Buffer.from("Not a JPEG"), status: 400, code: "invalid_photo" },
		{ body: { photo: "" }, status: 415, code: "unsupported_media_type" },
	])("PUT answers $code", async ({ body, status, code }) => {
		expect(await client.sendRequest(`PUT /photos/${SHOT.id}`, body)).toMatchObject(buildError(status, code));
	});

	it("GET returns the JPEG", async () => {
		await uploadPhoto();
		expect(await readImageWidth((await client.sendRequest(`GET /photos/${SHOT.id}`)).bytes)).toBe(800);
	});

	it("GET returns the thumbnail of the named path", async () => {
		const path = encodeURIComponent((await uploadPhoto()).body.photo_path);
		const { bytes } = await client.sendRequest(`GET /photos/${SHOT.id}?size=thumb&path=${path}`);
		expect(await readImageWidth(bytes)).toBeLessThan(800);
	});

	it("DELETE removes the photo", async () => {
		await uploadPhoto();
		expect((await client.sendRequest(`DELETE /photos/${SHOT.id}?at=${EDITED_AT}`)).status).toBe(204);
		expect(await client.sendRequest(`GET /photos/${SHOT.id}`)).toMatchObject(buildError(404, "not_found"));
	});
});

describe("a share link", () => {
	let link: { url: string; token: string };

	beforeEach(async () => {
		link = (await client.sendRequest(`POST /shots/${SHOT.id}/share`)).body;
	});

	it("has a token of 32 bytes in base64url", () => {
		expect(link).toMatchObject({
			url: `https://pucknote.example.com/s/${link.token}`,
			token: expect.stringMatching(/^[\w-]{43}$/),
		});
	});

	it.each(["GET", "POST"])("is returned again by %s", async (method) => {
		expect((await client.sendRequest(`${method} /shots/${SHOT.id}/share`)).body).toEqual(link);
	});

	it("opens the shot's page without an account", async () => {
		expect(await visitor.sendRequest(`GET /s/${link.token}`)).toMatchObject({
			status: 200,
			body: expect.stringContaining("Apricot"),
			headers: {
				"cache-control": "no-store",
				"referrer-policy": "no-referrer",
				"x-robots-tag": expect.stringContaining("noindex"),
			},
		});
	});

	it("opens the shot's photo without an account", async () => {
		await client.sendRequest(`PUT /photos/${SHOT.id}`, await drawJpeg(16));
		expect(await readImageWidth((await visitor.sendRequest(`GET /s/${link.token}/photo`)).bytes)).toBe(16);
	});

	describe("that was disabled", () => {
		beforeEach(() => client.sendRequest(`DELETE /shots/${SHOT.id}/share`));

		it("can be disabled again", async () => {
			expect((await client.sendRequest(`DELETE /shots/${SHOT.id}/share`)).status).toBe(204);
		});

		it("is not returned", async () => {
			expect(await client.sendRequest(`GET /shots/${SHOT.id}/share`)).toMatchObject(
				buildError(404, "not_found"),
			);
		});

		it("opens a 404 page", async () => {
			expect((await visitor.sendRequest(`GET /s/${link.token}`)).status).toBe(404);
		});
	});
});

it.each(["/health", "/assets/page.css", "/assets/mark.svg"])("GET %s needs no account", async (path) => {
	expect((await visitor.sendRequest(`GET ${path}`)).status).toBe(200);
});

it("GET /openapi.json returns an OpenAPI 3.1 document", async () => {
	expect((await visitor.sendRequest("GET /openapi.json")).body.openapi).toMatch(/^3\.1\./);
});
