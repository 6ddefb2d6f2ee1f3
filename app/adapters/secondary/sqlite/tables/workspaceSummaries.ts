import type { WorkspaceSummary } from "@/app/core/sync/syncStore.gateway";

import { type ExecuteSql, sql } from "../sql";
import { readSyncCounts } from "./syncCounts";

export async function listWorkspaceSummaries(executeSql: ExecuteSql): Promise<WorkspaceSummary[]> {
	const teams = await executeSql<Pick<WorkspaceSummary, "teamId" | "lastSyncedAt">>(sql`
		SELECT team_id AS teamId, last_synced_at AS lastSyncedAt FROM sync_states
		UNION ALL
		SELECT DISTINCT team_id, NULL FROM records
		WHERE sync_status <> 'synced' AND team_id NOT IN (SELECT team_id FROM sync_states)`);
	const summaries = [];
	for (const team of teams) summaries.push({ ...team, ...(await readSyncCounts(executeSql, team.teamId)) });
	return summaries;
}
