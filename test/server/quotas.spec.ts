import { MEGABYTE } from "@/contract/byteCounts";
import { TEXT_LIMITS } from "@/contract/limits";
import { purgeTombstones } from "@/server/sync/purgeTombstones";
import { createTestAccount, type TestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { buildBag, buildDelete, buildEdit, buildShot, pushRecords } from "@/test/support/server/syncClient";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";
import { drawJpeg } from "@/test/support/sync/drawJpeg";

const bag = buildBag();
const shot = buildShot(bag);
const otherShot = buildShot(bag);

let server: TestServer;
let owner: TestAccount;
beforeAll(async () => {
	server = await startTestServer({ settings: { quotaBytes: { records: MEGABYTE, attachments: 100 } } });
});
beforeEach(async () => {
	owner = await createTestAccount(server);
	await pushRecords(owner, [bag, shot, otherShot]);
});
afterAll(() => server.stop());

describe("a team that has used its quota for records", () => {
	const largeFields = { notes: "甘".repeat(TEXT_LIMITS.notes) };
	const largeBags = Array.from({ length: 170 }, () => buildBag(largeFields));
	beforeEach(() => pushRecords(owner, largeBags));

	it.each([
		["a new record", buildShot(bag)],
		["an edit that makes a record large", buildEdit(bag, 1, largeFields)],
	])("is refused %s", async (_description, record) => {
		expect((await pushRecords(owner, [record])).rejected).toMatchObject([
			{
				id: record.id,
				code: "quota_exceeded",
				reason: "Your team has used its 1 MB for shots and bags. Deleting some frees space after 30 days.",
			},
		]);
	});

	it.each([
		["correct a shot", [buildEdit(shot, 1, { notes: "Sweeter than yesterday" })]],
		["delete a large record", largeBags.map((largeBag) => buildDelete(largeBag, 1))],
		["repeat a push whose response was lost", largeBags],
	])("can %s", async (_description, records) => {
		expect((await pushRecords(owner, records)).rejected).toEqual([]);
	});

	it("has space again once its deleted records are purged", async () => {
		const deleted_at = "2020-01-01T00:00:00.000Z";
		await pushRecords(
			owner,
			largeBags.map((largeBag) => ({ ...buildDelete(largeBag, 1), deleted_at })),
		);

		await purgeTombstones(server.dependencies);

		expect((await pushRecords(owner, [buildShot(bag)])).rejected).toEqual([]);
	});

	it("does not affect another team", async () => {
		expect((await pushRecords(await createTestAccount(server), [bag])).rejected).toEqual([]);
	});
});

describe("a team that has used its quota for photos", () => {
	const uploadPhoto = async ({ id }: { id: string }) =>
		owner.request("PUT", `/photos/${id}`, await drawJpeg(8));
	beforeEach(() => uploadPhoto(shot));

	it("is refused another", async () => {
		expect(formatOutcome(await uploadPhoto(otherShot))).toBe("409 quota_exceeded");
	});

	it("can still log shots", async () => {
		expect((await pushRecords(owner, [buildShot(bag)])).rejected).toEqual([]);
	});

	it("has space again as soon as a photo is removed", async () => {
		await owner.request("DELETE", `/photos/${shot.id}`);

		expect(formatOutcome(await uploadPhoto(otherShot))).toBe("200");
	});
});
