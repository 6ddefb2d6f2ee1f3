import type { SyncState } from "@/app/core/journal/journal.model";

import { type ExecuteSql, sql } from "../sql";

const INITIAL_SYNC_STATE: SyncState = {
	cursor: null,
	checkpoint: null,
	clockOffsetMs: 0,
	lastSyncedAt: null,
};

export async function readSyncState(executeSql: ExecuteSql, teamId: string): Promise<SyncState> {
	const [state] = await executeSql<SyncState>(sql`
		SELECT cursor, checkpoint, clock_offset_ms AS clockOffsetMs, last_synced_at AS lastSyncedAt
		FROM sync_states WHERE team_id = ${teamId}`);
	return state ?? INITIAL_SYNC_STATE;
}

export async function writeSyncState(executeSql: ExecuteSql, teamId: string, state: SyncState) {
	await executeSql(sql`
		REPLACE INTO sync_states (team_id, cursor, checkpoint, clock_offset_ms, last_synced_at)
		VALUES (${teamId}, ${state.cursor}, ${state.checkpoint}, ${state.clockOffsetMs}, ${state.lastSyncedAt})`);
}
