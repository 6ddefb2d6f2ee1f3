import type { UnsyncedRecordKey } from "@/app/core/sync/syncStore.gateway";
import type { RecordKey } from "@/contract/records";
import { listParentKeys } from "@/contract/references";

import { type ExecuteSql, sql } from "../sql";
import { IS_UNSENT_UPLOAD } from "./attachments";
import { buildKeyJoin, selectRecords } from "./records";

export function listUnsyncedKeys(executeSql: ExecuteSql, teamId: string) {
	return executeSql<UnsyncedRecordKey>(sql`
		SELECT table_name AS "table", id, deleted_at, sync_status AS syncStatus FROM records
		WHERE team_id = ${teamId} AND sync_status <> 'synced' ORDER BY sort_value`);
}

export async function listUnsyncedChildren(executeSql: ExecuteSql, teamId: string, parent: RecordKey) {
	const candidates = await selectRecords(
		executeSql,
		sql`
		records record
		WHERE team_id = ${teamId} AND sync_status <> 'synced' AND deleted_at IS NULL
			AND instr(fields, json_quote(${parent.id}))
		ORDER BY sort_value DESC`,
	);
	return candidates.filter((child) => listParentKeys(child).some(({ id }) => id === parent.id));
}

export async function markRecordsSynced(executeSql: ExecuteSql, teamId: string, keys: RecordKey[]) {
	await executeSql(sql`
		UPDATE records SET sync_status = 'synced', base_updated_at = updated_at,
			server_version = NULL, rejection_reason = NULL, resolved_edit_ids = NULL
		WHERE rowid IN (SELECT record.rowid FROM ${buildKeyJoin(teamId, keys)})`);
}

export async function markRecordsPending(executeSql: ExecuteSql, teamId: string) {
	await executeSql(
		sql`UPDATE records SET sync_status = 'pending', rejection_reason = NULL WHERE team_id = ${teamId}`,
	);
	await executeSql(sql`
		UPDATE records SET conflicts = (
			SELECT json_group_array(json_set(value, '$.is_resent', json('true'))) FROM json_each(conflicts)
		) WHERE team_id = ${teamId} AND conflicts IS NOT NULL`);
}

export async function listRecordsToReview(executeSql: ExecuteSql, teamId: string, limit: number) {
	// SQLite uses a partial index only when the query repeats its condition.
	const rejectedRecords = await selectRecords(
		executeSql,
		sql`
		records record WHERE team_id = ${teamId} AND sync_status <> 'synced' AND sync_status = 'error'
		ORDER BY updated_at DESC LIMIT ${limit}`,
	);
	const conflictedRecords = await selectRecords(
		executeSql,
		sql`
		records record WHERE team_id = ${teamId} AND conflicts IS NOT NULL AND sync_status <> 'error'
		ORDER BY updated_at DESC LIMIT ${limit - rejectedRecords.length}`,
	);
	return [...rejectedRecords, ...conflictedRecords];
}

export function listExpiredTombstones(
	executeSql: ExecuteSql,
	teamId: string,
	threshold: string,
	limit: number,
) {
	return selectRecords(
		executeSql,
		sql`
		records record
		WHERE team_id = ${teamId} AND deleted_at < ${threshold} AND fields <> '{}' AND sync_status = 'synced'
			AND conflicts IS NULL
			AND NOT EXISTS (SELECT 1 FROM attachments WHERE record_id = record.id AND ${IS_UNSENT_UPLOAD})
		LIMIT ${limit}`,
	);
}

export async function eraseRecords(executeSql: ExecuteSql, teamId: string, keys: RecordKey[]) {
	await executeSql(
		sql`DELETE FROM records WHERE rowid IN (SELECT record.rowid FROM ${buildKeyJoin(teamId, keys)})`,
	);
}
