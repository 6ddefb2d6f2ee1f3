import type { WorkspaceSummary } from "@/app/core/sync/syncStore.gateway";

import { type ExecuteSql, sql } from "../sql";
import { buildSyncCountColumns } from "./syncCounts";

export function listWorkspaceSummaries(executeSql: ExecuteSql): Promise<WorkspaceSummary[]> {
	return executeSql(sql`
		SELECT team.teamId, team.lastSyncedAt, ${buildSyncCountColumns(sql`team.teamId`)}
		FROM (
			SELECT team_id AS teamId, last_synced_at AS lastSyncedAt FROM sync_states
			UNION ALL
			SELECT DISTINCT team_id, NULL FROM records
			WHERE sync_status <> 'synced' AND team_id NOT IN (SELECT team_id FROM sync_states)
		) team`);
}
