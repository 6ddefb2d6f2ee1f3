import { randomUUID } from "node:crypto";

import { purgeTombstones } from "@/server/sync/purgeTombstones";
import type { TestAccount } from "@/test/support/server/accounts";
import { findTablesContaining } from "@/test/support/server/databaseContent";
import {
	buildBag,
	buildDelete,
	buildShot,
	pullPage,
	pullRecord,
	pushRecords,
} from "@/test/support/server/syncClient";
import type { TestServer } from "@/test/support/server/testServer";
import { drawJpeg } from "@/test/support/sync/drawJpeg";
import { registerServerHooks } from "@/test/support/sync/serverFixture";

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

const MINUTES_PER_DAY = 24 * 60;

/** Stores a shot with a photo and a unique note, deleted `dayCount` days ago. */
async function pushDeletedShot(dayCount: number) {
	const bag = buildBag();
	const shot = { ...buildShot(bag, { notes: randomUUID() }), updated_at: "2000-01-01T00:00:00.000Z" };
	await pushRecords(owner, [bag, shot]);
	await owner.request("PUT", `/photos/${shot.id}`, await drawJpeg(8));
	// `buildDelete` counts from yesterday.
	const tombstone = buildDelete(await pullRecord(owner, shot), (1 - dayCount) * MINUTES_PER_DAY);
	await pushRecords(owner, [tombstone]);
	return tombstone;
}

it("erases the fields of a tombstone after 30 days", async () => {
	const { fields } = await pushDeletedShot(31);
	await purgeTombstones(server.dependencies);
	expect(await findTablesContaining(server.database, String(fields.notes))).toEqual([]);
});

it("erases its photo", async () => {
	const { id } = await pushDeletedShot(31);
	await purgeTombstones(server.dependencies);
	expect(await findTablesContaining(server.database, id)).toEqual(["shots"]);
});

it("keeps its id and timestamps, so that a device still learns of the delete", async () => {
	const { id, updated_at, deleted_at } = await pushDeletedShot(31);
	await purgeTombstones(server.dependencies);
	expect(await pullRecord(owner, { id })).toEqual(
		expect.objectContaining({ updated_at, deleted_at, fields: {} }),
	);
});

it("leaves a younger tombstone", async () => {
	const tombstone = await pushDeletedShot(29);
	await purgeTombstones(server.dependencies);
	expect((await pullRecord(owner, tombstone)).fields.notes).toBe(tombstone.fields.notes);
});

it("commits once when several purges run concurrently", async () => {
	await pushDeletedShot(31);
	const { checkpoint } = await pullPage(owner);
	await Promise.all(Array.from({ length: 4 }, () => purgeTombstones(server.dependencies)));
	const laterCheckpoints = server.database
		.selectFrom("checkpoints")
		.selectAll()
		.where("changed_at", ">", checkpoint);
	expect(await laterCheckpoints.execute()).toHaveLength(1);
});

it("accepts a purged tombstone as a record", async () => {
	const tombstone = { ...buildDelete(buildBag(), 1), fields: {} };
	await pushRecords(owner, [tombstone]);
	expect((await pullRecord(owner, tombstone)).deleted_at).toBe(tombstone.deleted_at);
});
