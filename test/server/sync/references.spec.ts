import { createTestAccount, type TestAccount } from "@/test/support/server/accounts";
import {
	buildBag,
	buildDelete,
	buildEquipment,
	buildSetup,
	buildShot,
	buildTimestamp,
	pullAllRecords,
	pullRecord,
	pushRecords,
	pushSequentially,
} from "@/test/support/server/syncClient";
import type { TestServer } from "@/test/support/server/testServer";
import { registerServerHooks } from "@/test/support/sync/serverFixture";

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

const grinder = buildEquipment();
const setup = buildSetup({ grinder_id: grinder.id });
const bag = buildBag();
const shot = buildShot(bag, { setup_id: setup.id });
const RETIRED = { deleted_at: null, fields: { retired_at: buildTimestamp(1) } };

beforeEach(() => pushRecords(owner, [grinder, setup, bag]));

it("accepts a child that precedes its parent in the push", async () => {
	const newBag = buildBag();
	expect((await pushRecords(owner, [buildShot(newBag), newBag])).rejected).toEqual([]);
});

it("treats another team's bag as a missing parent", async () => {
	const { rejected } = await pushRecords(await createTestAccount(server), [buildShot(bag)]);
	expect(rejected).toMatchObject([{ code: "missing_parent", missing: [{ table: "bags", id: bag.id }] }]);
});

it("deletes records together with all that use them, in any order", async () => {
	await pushRecords(owner, [shot]);
	await pushRecords(
		owner,
		[grinder, setup, bag, shot].map((record) => buildDelete(record, 1)),
	);
	expect((await pullAllRecords(owner)).filter(({ deleted_at }) => deleted_at === null)).toEqual([]);
});

describe("a delete that arrives after a use", () => {
	beforeEach(() => pushRecords(owner, [shot]));

	it("returns the bag as the winner, with the delete's updated_at", async () => {
		const { accepted } = await pushRecords(owner, [buildDelete(bag, 1)]);
		expect(accepted[0]?.winner).toMatchObject({ deleted_at: null, updated_at: buildTimestamp(1) });
	});

	it.each([grinder, setup])("retires the record in $table", async (record) => {
		await pushRecords(owner, [buildDelete(record, 1)]);
		expect(await pullRecord(owner, record)).toMatchObject(RETIRED);
	});
});

describe("a use that arrives after a delete", () => {
	it("brings the bag back", async () => {
		await pushSequentially(owner, buildDelete(bag, 1), shot);
		expect(await pullRecord(owner, bag)).toMatchObject({ deleted_at: null, fields: { status: "open" } });
	});

	it("brings a setup and its equipment back retired", async () => {
		await pushSequentially(owner, buildDelete(setup, 1), buildDelete(grinder, 1), shot);
		expect([await pullRecord(owner, setup), await pullRecord(owner, grinder)]).toMatchObject([
			RETIRED,
			RETIRED,
		]);
	});
});
