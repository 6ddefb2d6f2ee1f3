import type { TestAccount } from "@/test/support/server/accounts";
import {
	buildBag,
	buildDelete,
	buildEdit,
	buildShot,
	pullRecord,
	pushRecords,
} from "@/test/support/server/syncClient";
import type { TestServer } from "@/test/support/server/testServer";
import { registerServerHooks } from "@/test/support/sync/serverFixture";

const LAST_TIMESTAMP = "9999-12-31T23:59:59.000Z";

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

const bag = buildBag();
const shot = buildShot(bag);
beforeEach(() => pushRecords(owner, [bag, shot]));

describe("a pushed date", () => {
	it.each([
		["a new shot", buildShot(bag, { pulled_at: LAST_TIMESTAMP }), "Pulled"],
		["an edited shot", buildEdit(shot, 1, { pulled_at: "2100-01-01T00:00:00Z" }), "Pulled"],
		["a bag", buildBag({ roast_date: "2100-01-01" }), "Roast date"],
	])("after 2099 rejects %s", async (_description, record, label) => {
		expect((await pushRecords(owner, [record])).rejected).toMatchObject([
			{ code: "invalid", reason: `${label}: the year must be between 1900 and 2099` },
		]);
	});

	it("is accepted at the end of 2099", async () => {
		const record = buildShot(bag, { pulled_at: "2099-12-31T23:59:59.999Z" });

		expect((await pushRecords(owner, [record])).rejected).toEqual([]);
	});
});

describe("a stored shot of the year 9999", () => {
	const storedShot = { ...shot, fields: { ...shot.fields, pulled_at: LAST_TIMESTAMP } };
	beforeEach(() =>
		server.database
			.updateTable("shots")
			.set({ pulled_at: LAST_TIMESTAMP })
			.where("team_id", "=", owner.teamId)
			.execute(),
	);

	it("is pulled unchanged", async () => {
		expect((await pullRecord(owner, shot)).fields.pulled_at).toBe(LAST_TIMESTAMP);
	});

	it.each([
		["edited", buildEdit(storedShot, 1, { notes: "Sweet" })],
		["deleted", buildDelete(storedShot, 1)],
	])("can be %s", async (_description, record) => {
		expect((await pushRecords(owner, [record])).rejected).toEqual([]);
	});
});
