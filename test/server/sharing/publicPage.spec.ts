import type { BagFields } from "@/contract/bag";
import type { EquipmentFields } from "@/contract/equipment";
import type { ShotFields } from "@/contract/shot";
import { generateToken } from "@/server/secrets";
import { createTestAccount, type TestAccount } from "@/test/support/server/accounts";
import { createSharedShot, shareShot } from "@/test/support/server/sharedShots";
import {
	buildBag,
	buildDelete,
	buildEdit,
	buildEquipment,
	buildShot,
	pushRecords,
} from "@/test/support/server/syncClient";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

interface PageFields {
	shot?: Partial<ShotFields>;
	bag?: Partial<BagFields>;
	grinder?: Partial<EquipmentFields>;
}

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

let owner: TestAccount;
beforeEach(async () => {
	owner = await createTestAccount(server);
});

async function getPageHtml(fields: PageFields = {}): Promise<string> {
	const grinder = buildEquipment(fields.grinder);
	const bag = buildBag(fields.bag);
	const shot = buildShot(bag, { equipment_ids: [grinder.id], ...fields.shot });
	await pushRecords(owner, [grinder, bag, shot]);
	return (await server.request("GET", await shareShot(owner, shot))).body;
}

function stripTags(html: string): string {
	return html.replace(/<[^>]*>/g, " ").replace(/\s+/g, " ");
}

describe("the public page", () => {
	it.each<[string, PageFields, string]>([
		[
			"recipe",
			{ shot: { temp_c: 93 } },
			"Dose 18 g Yield 36 g Ratio 1:2.0 Time 28 s Grind 12 Temperature 93 °C · 199.4 °F",
		],
		["carried-over time", { shot: { time_source: "carried_over" } }, "Carried over 28 s"],
		["bag", {}, "Harbour Lane Guji Hambela"],
		[
			"coffee's details",
			{ bag: { origin: "Ethiopia", process: "Natural", roast_level: "light", roast_date: "2026-03-01" } },
			"Origin Ethiopia Process Natural Roast Light Roasted 1 March 2026",
		],
		[
			"equipment, even when retired",
			{ grinder: { retired_at: "2026-04-01T08:00:00.000Z" } },
			"Grinder Niche Zero",
		],
		["compass label", { shot: { extraction: -2, strength: 3 } }, "Under-extracted, strong"],
		["compass's centre", { shot: { extraction: 0, strength: 0 } }, "Balanced"],
		[
			"descriptors and notes",
			{ shot: { descriptors: ["sour", "berry"], notes: "Sharp." } },
			"sour berry Sharp.",
		],
	])("shows the %s", async (_description, fields, expectedText) => {
		expect(stripTags(await getPageHtml(fields))).toContain(expectedText);
	});

	it("draws an under-extracted, strong shot in the compass's top left", async () => {
		expect(await getPageHtml({ shot: { extraction: -2, strength: 3 } })).toContain(
			'class="under" transform="translate(-44 -66)"',
		);
	});

	it("labels a time from the first drip in its link preview", async () => {
		expect(await getPageHtml({ shot: { time_s: 21, time_source: "first_drip" } })).toContain(
			'content="18 → 36 g · 1:2.0 · 21 s from drip"',
		);
	});

	it("shows the rating", async () => {
		expect(await getPageHtml({ shot: { rating: 4 } })).toContain("Rated 4 out of 5");
	});

	it("leaves out the sections that have no content", async () => {
		expect(await getPageHtml()).not.toMatch(/Taste|Coffee|Rated|photo|null|undefined/);
	});

	it("discloses no address, team, id, bag notes or equipment notes", async () => {
		await owner.request("PATCH", "/team", { name: "Private team" });

		const html = await getPageHtml({ bag: { notes: "Private bag" }, grinder: { notes: "Private grinder" } });

		expect(html).not.toMatch(/Private|@|[\da-f]{8}-[\da-f]{4}/);
	});

	it("keeps markup in every text field as text", async () => {
		const markup = `"><x-tag>'<%=1%>&`;

		const html = await getPageHtml({
			shot: { grind: markup, descriptors: [markup], notes: markup },
			bag: { roaster: markup, name: markup, origin: markup, process: markup },
			grinder: { brand: markup, model: markup },
		});

		expect(html).not.toContain("<x-tag");
		// Nine fields, with the bag's name and roaster repeated in <title> and og:title.
		expect(html.match(/&quot;&gt;&lt;x-tag&gt;&#39;&lt;%=1%&gt;&amp;/g)).toHaveLength(13);
	});

	it("has no script", async () => {
		expect(await getPageHtml()).not.toMatch(/<script|\son\w+=/i);
	});

	it("loads its font from this server", async () => {
		const [, stylesheetPath = ""] = /rel="stylesheet" href="([^"]+)"/.exec(await getPageHtml()) ?? [];
		const [, fontPath] = /url\(\.\/([^)]+)\)/.exec((await server.request("GET", stylesheetPath)).body) ?? [];

		const font = await server.request("GET", `/assets/${fontPath}`);

		expect(font.rawPayload.subarray(0, 4).toString()).toBe("wOF2");
	});

	it.each(["", "/photo", "/unknown"])("is sent with privacy headers at /s/:token%s", async (suffix) => {
		const { pagePath } = await createSharedShot(owner);

		expect((await server.request("GET", pagePath + suffix)).headers).toMatchObject({
			"cache-control": "no-store",
			"referrer-policy": "no-referrer",
			"x-robots-tag": "noindex, nofollow",
			"x-content-type-options": "nosniff",
			"content-security-policy":
				"default-src 'none';style-src 'self';font-src 'self';img-src 'self';base-uri 'none';form-action 'none';frame-ancestors 'none'",
		});
	});

	it("is the same for a disabled, a deleted, an unknown and a malformed link", async () => {
		const disabled = await createSharedShot(owner);
		await owner.request("DELETE", `/shots/${disabled.shot.id}/share`);
		const deleted = await createSharedShot(owner);
		await pushRecords(owner, [buildDelete(deleted.shot, 1)]);
		const { body } = await server.request("GET", `/s/${generateToken()}`);

		expect(body).toContain("This shot is no longer shared");
		for (const path of [disabled.pagePath, deleted.pagePath, "/s/", "/s/%00", `/s/${"a".repeat(500)}`]) {
			const response = await server.request("GET", path);
			expect([response.statusCode, response.body]).toEqual([404, body]);
		}
	});
});

describe("the public photo", () => {
	it("is the shot's photo, linked from the page", async () => {
		const { shot, pagePath } = await createSharedShot(owner);

		const photo = await server.request("GET", `${pagePath}/photo`);

		expect((await server.request("GET", pagePath)).body).toContain(`src="${pagePath}/photo"`);
		expect(photo.rawPayload).toEqual((await owner.request("GET", `/photos/${shot.id}`)).rawPayload);
	});

	it("is gone once the link is disabled", async () => {
		const { shot, pagePath } = await createSharedShot(owner);

		await owner.request("DELETE", `/shots/${shot.id}/share`);

		expect((await server.request("GET", `${pagePath}/photo`)).statusCode).toBe(404);
	});
});

describe("the page of a shot from a priced bag", () => {
	it("does not differ from that of a bag without a price", async () => {
		const bag = buildBag();
		const shot = buildShot(bag);
		await pushRecords(owner, [bag, shot]);
		const pagePath = await shareShot(owner, shot);
		const unpricedHtml = (await server.request("GET", pagePath)).body;

		await pushRecords(owner, [buildEdit(bag, 1, { price: 987.65, currency: "CHF" })]);

		expect((await server.request("GET", pagePath)).body).toBe(unpricedHtml);
	});

	it("shows neither the price nor the cost of the shot", async () => {
		const html = await getPageHtml({
			bag: { price: 987.65, currency: "EUR", weight_g: 250 },
			shot: { dose_g: 18 },
		});

		expect(html).toContain("Guji Hambela");
		expect(html).not.toMatch(/987\.65|71\.11|€|\bEUR\b/);
	});
});
