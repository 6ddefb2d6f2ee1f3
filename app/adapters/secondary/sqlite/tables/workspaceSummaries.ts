import type { WorkspaceSummary } from "@/app/core/sync/syncStore.gateway";

import type { Select } from "../select";
import { sql } from "../sql";
import { buildSyncCountSelection } from "./syncCounts";

export const SELECT_WORKSPACE_SUMMARIES: Select<WorkspaceSummary> = {
	columns: {
		teamId: sql`team.teamId`,
		lastSyncedAt: sql`team.lastSyncedAt`,
		...buildSyncCountSelection(sql`team.teamId`),
	},
	clauses: sql`
		FROM (
			SELECT team_id AS teamId, last_synced_at AS lastSyncedAt FROM sync_states
			UNION ALL
			SELECT DISTINCT team_id, NULL FROM records
			WHERE sync_status <> 'synced' AND team_id NOT IN (SELECT team_id FROM sync_states)
		) team`,
};
