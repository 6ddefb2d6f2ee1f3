import { sql } from "kysely";

import { INITIAL_CURSOR } from "@/contract/api/sync";
import { SYNC_LIMITS } from "@/contract/limits";
import { TABLE_NAMES } from "@/contract/records";
import type { Database } from "@/server/db/database";
import { findPageEnd } from "@/server/sync/pullRecords";
import type { TestAccount } from "@/test/support/server/accounts";
import type { TestServer } from "@/test/support/server/testServer";
import { registerServerHooks } from "@/test/support/sync/serverFixture";

let server: TestServer;
let owner: TestAccount;
registerServerHooks((fixture) => ({ server, owner } = fixture));

async function countShotReads(transaction: Database): Promise<number> {
	const { rows } = await sql<{ read_count: string }>`
		select seq_tup_read + idx_tup_fetch as read_count from pg_stat_xact_user_tables where relname = 'shots'
	`.execute(transaction);
	return Number(rows[0]?.read_count);
}

it("reads only one page of a large import that PostgreSQL has no statistics for", async () => {
	await sql`
		insert into shots (team_id, id, changed_at, updated_at, deleted_at)
		select ${owner.teamId}, gen_random_uuid(), to_timestamp(row_index), now(), now()
		from generate_series(1, 5000) as row_index
	`.execute(server.database);

	const readCount = await server.database.transaction().execute(async (transaction) => {
		const initialCount = await countShotReads(transaction);
		await findPageEnd(
			{ snapshot: transaction, teamId: owner.teamId, tables: TABLE_NAMES },
			INITIAL_CURSOR,
			SYNC_LIMITS.pullRowCount,
		);
		return (await countShotReads(transaction)) - initialCount;
	});

	expect(readCount).toBeLessThanOrEqual(SYNC_LIMITS.pullRowCount);
});
