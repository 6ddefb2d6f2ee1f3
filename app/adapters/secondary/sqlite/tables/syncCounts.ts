import type { SyncCounts, UnsyncedWork } from "@/app/core/sync/syncStore.gateway";
import type { AttachmentKey } from "@/contract/attachments";

import { buildColumnList, type Selection } from "../select";
import { type ExecuteSql, sql, type Sql } from "../sql";
import { SENDABLE_ATTACHMENTS } from "./attachments";

const COUNT_UNSYNCED_RECORDS = sql`SELECT count(*) FROM records WHERE sync_status <> 'synced'`;
const COUNT_UNSYNCED_ATTACHMENTS = sql`SELECT count(*) FROM ${SENDABLE_ATTACHMENTS} WHERE attachment.sync_status <> 'synced'`;

function buildChangeCount(teamId: string | Sql, syncStatus: "pending" | "error"): Sql {
	return sql`
		(${COUNT_UNSYNCED_RECORDS} AND team_id = ${teamId} AND sync_status = ${syncStatus}) +
		(${COUNT_UNSYNCED_ATTACHMENTS} AND attachment.team_id = ${teamId} AND attachment.sync_status = ${syncStatus}
			AND record.sync_status = 'synced')`;
}

/** `teamId` is a value, or a column of the outer query. */
export function buildSyncCountSelection(teamId: string | Sql): Selection<SyncCounts> {
	return {
		pendingCount: buildChangeCount(teamId, "pending"),
		rejectedCount: buildChangeCount(teamId, "error"),
		conflictCount: sql`(
			SELECT count(*) FROM records CROSS JOIN json_each(conflicts)
			WHERE team_id = ${teamId} AND conflicts IS NOT NULL AND value ->> '$.dismissed_by' IS NULL
		)`,
	};
}

export async function readSyncCounts(executeSql: ExecuteSql, teamId: string): Promise<SyncCounts> {
	const columns = buildColumnList(buildSyncCountSelection(teamId));
	const [counts] = await executeSql<SyncCounts>(sql`SELECT ${columns}`);
	return counts as SyncCounts;
}

export async function countUnsyncedWork(
	executeSql: ExecuteSql,
	teamId: string | null = null,
): Promise<UnsyncedWork> {
	const attachmentCount = sql`${COUNT_UNSYNCED_ATTACHMENTS} AND attachment.team_id = coalesce(${teamId}, attachment.team_id)`;
	// To the user, a curve is a part of its shot, so the two are one change.
	const [counts] = await executeSql<UnsyncedWork>(sql`
		SELECT (${COUNT_UNSYNCED_RECORDS} AND team_id = coalesce(${teamId}, team_id)) +
			(${attachmentCount} AND slot <> 'photo' AND record.sync_status = 'synced') AS recordCount,
			(${attachmentCount} AND slot = 'photo') AS photoCount`);
	return counts as UnsyncedWork;
}

export function listUnsentFiles(executeSql: ExecuteSql, teamId: string): Promise<AttachmentKey[]> {
	return executeSql(sql`
		SELECT record.table_name AS "table", record.id, attachment.slot FROM ${SENDABLE_ATTACHMENTS}
		WHERE attachment.team_id = ${teamId} AND attachment.sync_status <> 'synced' AND attachment.file_name IS NOT NULL`);
}
