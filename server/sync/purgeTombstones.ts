import { TABLE_NAMES, type TableName } from "@/contract/records";
import { computePurgeThreshold } from "@/contract/versions";
import type { Database } from "@/server/db/database";
import type { Dependencies } from "@/server/dependencies";

import { toServerRecord } from "./recordRows";
import { detachChildren } from "./references";
import { readRowsUpToBytes } from "./rowBytes";
import { type TeamWriter, writeTeam } from "./writeTeam";

// Bounds the time for which one transaction holds a team's lock.
const PURGE_BATCH_SIZE = 500;

function selectExpiredTombstones(database: Database, table: TableName, threshold: string) {
	return database.selectFrom(table).where("deleted_at", "<", threshold).where("created_at", "is not", null);
}

async function purgeBatch(writer: TeamWriter, table: TableName, threshold: string): Promise<void> {
	const { transaction, teamId } = writer;
	const selectBatch = selectExpiredTombstones(transaction, table, threshold)
		.selectAll()
		.where("team_id", "=", teamId)
		.limit(PURGE_BATCH_SIZE);
	const rows = await readRowsUpToBytes(transaction, selectBatch);
	// Another process purged them during the wait for the lock.
	if (rows.length === 0) return;
	const tombstones = rows.map((row) => ({ ...toServerRecord(table, row), fields: {} }));
	await writer.putRecords(tombstones);
	await detachChildren(writer, table, tombstones);
	const recordIds = rows.map(({ id }) => id);
	await transaction
		.deleteFrom("attachments")
		.where("team_id", "=", teamId)
		.where("table_name", "=", table)
		.where("record_id", "in", recordIds)
		.execute();
}

/** Erases the fields and attachments of each expired tombstone. Safe to run in several processes at once. */
export async function purgeTombstones(dependencies: Dependencies): Promise<void> {
	const threshold = computePurgeThreshold(dependencies.clock.now().getTime());
	// Parents come first, so one run also purges the records that cascade from them.
	for (const table of TABLE_NAMES) {
		const selectNextTeam = selectExpiredTombstones(dependencies.database, table, threshold)
			.select("team_id")
			.limit(1);
		let row = await selectNextTeam.executeTakeFirst();
		while (row) {
			await writeTeam(dependencies, { teamId: row.team_id }, (writer) =>
				purgeBatch(writer, table, threshold),
			);
			row = await selectNextTeam.executeTakeFirst();
		}
	}
}
