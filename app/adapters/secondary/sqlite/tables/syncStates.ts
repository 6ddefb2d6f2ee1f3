import type { SyncState } from "@/app/core/journal/journal.model";
import { TABLE_NAMES } from "@/contract/records";

import { type ExecuteSql, sql } from "../sql";

const INITIAL_SYNC_STATE: SyncState = {
	cursor: null,
	checkpoint: null,
	pulledTables: TABLE_NAMES,
	clockOffsetMs: 0,
	lastSyncedAt: null,
};

export async function readSyncState(executeSql: ExecuteSql, teamId: string): Promise<SyncState> {
	const [row] = await executeSql<Omit<SyncState, "pulledTables"> & { pulledTables: string }>(sql`
		SELECT cursor, checkpoint, pulled_tables AS pulledTables,
			clock_offset_ms AS clockOffsetMs, last_synced_at AS lastSyncedAt
		FROM sync_states WHERE team_id = ${teamId}`);
	return row ? { ...row, pulledTables: JSON.parse(row.pulledTables) as string[] } : INITIAL_SYNC_STATE;
}

export async function writeSyncState(executeSql: ExecuteSql, teamId: string, state: SyncState) {
	await executeSql(sql`
		REPLACE INTO sync_states (team_id, cursor, checkpoint, pulled_tables, clock_offset_ms, last_synced_at)
		VALUES (
			${teamId}, ${state.cursor}, ${state.checkpoint}, ${JSON.stringify(state.pulledTables)},
			${state.clockOffsetMs}, ${state.lastSyncedAt}
		)`);
}
