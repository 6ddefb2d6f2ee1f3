import { randomUUID } from "node:crypto";

import { INITIAL_CURSOR } from "@/contract/api/sync";
import { SYNC_LIMITS } from "@/contract/limits";
import { createTestAccount, createTestMember, type TestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import {
	buildBag,
	buildEdit,
	buildReturnedBag,
	buildShot,
	buildTimestamp,
	pullPage,
	pullRecord,
	pushRecords,
	pushSequentially,
} from "@/test/support/server/syncClient";
import type { TestServer } from "@/test/support/server/testServer";
import { registerServerHooks } from "@/test/support/sync/serverFixture";

let server: TestServer;
let owner: TestAccount;
const bag = buildBag({ origin: "Ethiopia", roast_date: "2026-03-01", freeze_date: "2026-03-11" });

registerServerHooks((fixture) => ({ server, owner } = fixture));

describe("storing a record", () => {
	it("returns every field of a bag as it was sent", async () => {
		await pushRecords(owner, [bag]);
		expect(await pullRecord(owner, bag)).toEqual(buildReturnedBag(bag));
	});

	it("returns every field of a shot as it was sent", async () => {
		const descriptors = ['a "quoted", {braced}', "NULL", "back\\slash"];
		const shot = buildShot(bag, {
			dose_g: 18.1,
			grind: "1.00",
			rating: 4,
			descriptors,
			author_id: owner.userId,
		});
		await pushRecords(owner, [bag, shot]);
		expect((await owner.request("GET", `/shots/${shot.id}`)).json()).toMatchObject(shot);
	});

	it("accepts a bag without created_at and adjustment_g", async () => {
		const fields = { roaster: "Harbour Lane", name: "Guji", weight_g: 250, remaining_g: 250 };
		await pushRecords(owner, [{ ...bag, fields }]);
		expect((await pullRecord(owner, bag)).fields).toMatchObject({
			adjustment_g: 0,
			created_at: bag.updated_at,
		});
	});

	it("keeps a field that an edit leaves out, and clears one that is null", async () => {
		await pushSequentially(owner, bag, { ...buildEdit(bag, 1), fields: { roast_date: null } });
		expect((await pullRecord(owner, bag)).fields).toMatchObject({ origin: "Ethiopia", roast_date: null });
	});

	it("stores text that holds NUL and half an emoji", async () => {
		const notedBag = buildBag({ notes: "a\0b\ud83d" });
		await pushRecords(owner, [notedBag]);
		expect((await pullRecord(owner, notedBag)).fields.notes).toBe("ab\uFFFD");
	});

	it("keeps two teams' records with the same id apart", async () => {
		await pushRecords(owner, [bag]);
		await pushRecords(await createTestAccount(server), [buildEdit(bag, 1, { origin: "Kenya" })]);
		expect((await pullRecord(owner, bag)).fields.origin).toBe("Ethiopia");
	});
});

describe("last write wins", () => {
	it("replaces a record with a later version", async () => {
		await pushRecords(owner, [bag]);
		const { accepted } = await pushRecords(owner, [buildEdit(bag, 1, { origin: "Kenya" })]);
		expect(accepted).toEqual([{ id: bag.id, table: "bags" }]);
		expect((await pullRecord(owner, bag)).fields.origin).toBe("Kenya");
	});

	it.each([
		["earlier", -1],
		["equal", 0],
	])("returns the stored record as the winner over an %s version", async (_name, minute) => {
		await pushRecords(owner, [bag]);
		const { accepted } = await pushRecords(owner, [
			{ ...bag, fields: { origin: "Kenya" }, updated_at: buildTimestamp(minute) },
		]);
		expect(accepted[0]?.winner).toEqual(buildReturnedBag(bag));
	});

	it("changes nothing when a push is repeated", async () => {
		const records = [bag, buildShot(bag)];
		const { checkpoint } = await pushRecords(owner, records);
		expect(await pushRecords(owner, records)).toMatchObject({ checkpoint, rejected: [] });
	});

	it("keeps the latest of several versions in one push", async () => {
		await pushRecords(owner, [buildEdit(bag, 1, { origin: "Kenya" }), bag]);
		expect((await pullRecord(owner, bag)).fields.origin).toBe("Kenya");
	});
});

describe("rejections", () => {
	it("gives the reason for an invalid record and accepts the rest", async () => {
		const shot = buildShot(bag, { dose_g: 45 });
		expect(await pushRecords(owner, [shot, bag])).toMatchObject({
			accepted: [{ id: bag.id }],
			rejected: [{ id: shot.id, table: "shots", code: "invalid", reason: "Dose must be between 5 and 30 g" }],
		});
	});

	it.each([null, 7, { ...bag, table: "users" }, { ...bag, id: "1" }, { ...bag, updated_at: "soon" }])(
		"rejects malformed record %# alone",
		async (item) => {
			expect(await pushRecords(owner, [item, bag])).toMatchObject({
				accepted: [{ id: bag.id }],
				rejected: [{ code: "invalid" }],
			});
		},
	);

	it("rejects a timestamp more than 5 minutes ahead", async () => {
		const updated_at = new Date(Date.now() + 2 * SYNC_LIMITS.clockAheadMs).toISOString();
		expect((await pushRecords(owner, [{ ...bag, updated_at }])).rejected).toMatchObject([
			{ code: "clock_ahead" },
		]);
	});

	it("refuses a push of too many records", async () => {
		const records = Array(SYNC_LIMITS.pushRecordCount + 1).fill(bag);
		expect(formatOutcome(await owner.request("POST", "/sync/push", records))).toBe("413 too_large");
	});

	it("refuses a push of too many bytes", async () => {
		const records = [buildBag({ notes: "x".repeat(SYNC_LIMITS.pushBodyBytes) })];
		expect(formatOutcome(await owner.request("POST", "/sync/push", records))).toBe("413 too_large");
	});

	it("refuses a push that names another team", async () => {
		expect(formatOutcome(await owner.request("POST", `/sync/push?team=${randomUUID()}`, [bag]))).toBe(
			"409 wrong_team",
		);
	});
});

describe("fields that the server owns", () => {
	it("lets a new shot name another member as its author", async () => {
		const member = await createTestMember(server, owner);
		const shot = buildShot(bag, { author_id: member.userId });
		await pushRecords(owner, [bag, shot]);
		expect((await pullRecord(owner, shot)).fields.author_id).toBe(member.userId);
	});

	it("makes the sender the author when the named one is not a member", async () => {
		const shot = buildShot(bag, { author_id: randomUUID() });
		await pushRecords(owner, [bag, shot]);
		expect((await pullRecord(owner, shot)).fields.author_id).toBe(owner.userId);
	});

	it("keeps the author of a shot that is resent after a restore, although not a member", async () => {
		const authorId = randomUUID();
		const shot = buildShot(bag, { author_id: authorId });
		await pushRecords(owner, [bag, { ...shot, base_updated_at: shot.updated_at }]);
		expect((await pullRecord(owner, shot)).fields.author_id).toBe(authorId);
	});

	it("keeps that author in the losing versions of a resent shot", async () => {
		const authorId = randomUUID();
		const shot = buildShot(bag, { author_id: authorId });
		const loser = {
			...shot,
			edit_id: randomUUID(),
			fields: { ...shot.fields, notes: "Lost edit" },
			is_resent: true,
		};
		await pushRecords(owner, [bag, { ...shot, base_updated_at: shot.updated_at, conflicts: [loser] }]);
		expect((await pullRecord(owner, shot)).conflicts).toMatchObject([{ fields: { author_id: authorId } }]);
	});

	it("ignores an edit of the author and the photo path", async () => {
		const member = await createTestMember(server, owner);
		const shot = buildShot(bag);
		await pushRecords(owner, [bag, shot]);
		await pushRecords(member, [
			buildEdit(shot, 1, { author_id: member.userId, photo_path: "/photos/other" }),
		]);
		expect((await pullRecord(owner, shot)).fields).toMatchObject({
			author_id: owner.userId,
			photo_path: null,
		});
	});

	it("opens a bag at its first shot, without changing updated_at", async () => {
		const shot = buildShot(bag);
		await pushRecords(owner, [bag, shot]);
		expect(await pullRecord(owner, bag)).toMatchObject({
			updated_at: bag.updated_at,
			fields: { status: "open", opened_at: shot.fields.pulled_at },
		});
	});

	it("keeps a bag open under an edit that was made while it was unopened", async () => {
		await pushSequentially(owner, bag, buildShot(bag), buildEdit(bag, 1, { origin: "Kenya" }));
		expect((await pullRecord(owner, bag)).fields).toMatchObject({ status: "open", origin: "Kenya" });
	});
});

describe("a push that names the device's cursor", () => {
	it("returns only what the server changed, and a cursor past the push", async () => {
		const shot = buildShot(bag, { author_id: owner.userId });
		const { changes } = await pushRecords(owner, [bag, shot], { since: INITIAL_CURSOR });
		expect(changes?.rows).toMatchObject([{ id: bag.id, fields: { status: "open" } }]);
		expect((await pullPage(owner, { since: changes?.cursor })).rows).toEqual([]);
	});

	it("returns a record whose conflict the push ended", async () => {
		await pushSequentially(owner, bag, buildEdit(bag, 1, { origin: "Kenya" }), buildEdit(bag, 2));
		const { rows, cursor } = await pullPage(owner);
		const { changes } = await pushRecords(owner, [buildEdit(rows[0]!, 3, { origin: "Kenya" })], {
			since: cursor,
		});
		expect(changes?.rows.map(({ conflicts }) => conflicts)).toEqual([undefined]);
	});

	it("does not move the cursor past a change that the device has not pulled", async () => {
		await pushRecords(owner, [buildBag()]);
		expect((await pushRecords(owner, [bag], { since: INITIAL_CURSOR })).changes).toBeUndefined();
	});
});
