import type { AttachmentView, StoredAttachment } from "@/app/core/attachments/attachment.model";
import type {
	AttachmentTransaction,
	UploadedAttachment,
} from "@/app/core/attachments/attachmentStore.gateway";
import type { LosingVersion } from "@/contract/api/sync";
import type { AttachmentKey, AttachmentSlot } from "@/contract/attachments";
import type { RecordKey } from "@/contract/records";

import { type ExecuteSql, sql, type Sql } from "../sql";
import { KEY_ID } from "./records";

const KEY_COLUMNS = sql`attachment.table_name AS "table", record_id AS id, slot`;

const COLUMNS = sql`
	${KEY_COLUMNS}, file_name AS fileName, thumbnail_file_name AS thumbnailFileName, attachment.path,
	attachment.updated_at AS updatedAt, attachment.sync_status AS syncStatus, failure_count AS failureCount,
	attachment.rejection_reason AS rejectionReason, retry_at AS retryAt, byte_count AS byteCount, opened_at AS openedAt,
	base_path AS basePath, resend_count AS resendCount`;

const SELECT_UPLOADED = sql`SELECT ${COLUMNS}, used_at AS usedAt`;

const ATTACHMENTS_WITH_RECORDS = sql`
	attachments attachment CROSS JOIN records record
		ON record.id = attachment.record_id AND record.table_name = attachment.table_name
		AND record.team_id = attachment.team_id`;

export const ATTACHMENTS_OF_LIVE_RECORDS = sql`${ATTACHMENTS_WITH_RECORDS} AND record.deleted_at IS NULL`;

/** As `isUnsentUpload`. */
export const IS_UNSENT_UPLOAD = sql`(file_name IS NOT NULL AND path IS NULL AND base_path IS NOT NULL)`;

/** A file is also sent if another device deleted its record, so that the server keeps it for Review. */
export const SENDABLE_ATTACHMENTS = sql`
	${ATTACHMENTS_WITH_RECORDS} AND (record.deleted_at IS NULL OR ${IS_UNSENT_UPLOAD})`;

/** A column for a query over `record`. Read it with `parseAttachmentView`. */
export function buildAttachmentViewColumn(slot: AttachmentSlot): Sql {
	return sql`(
		SELECT json_object(
			'table', attachment.table_name, 'id', record_id, 'slot', slot,
			'fileName', file_name, 'thumbnailFileName', thumbnail_file_name, 'syncStatus', attachment.sync_status
		)
		FROM attachments attachment
		WHERE record_id = record.id AND attachment.table_name = record.table_name AND slot = ${slot}
			AND attachment.team_id = record.team_id AND coalesce(file_name, path) IS NOT NULL
	)`;
}

export function parseAttachmentView(column: string | null): AttachmentView | null {
	return column === null ? null : (JSON.parse(column) as AttachmentView);
}

function buildKeyJoin(teamId: string, keys: AttachmentKey[]): Sql {
	const keysJson = JSON.stringify(keys.map(({ id, table, slot }) => `${id}/${table}/${slot}`));
	return sql`
		json_each(${keysJson}) CROSS JOIN attachments attachment
			ON record_id = ${KEY_ID} AND concat_ws('/', record_id, table_name, slot) = value AND team_id = ${teamId}`;
}

export async function findAttachments(executeSql: ExecuteSql, teamId: string, keys: AttachmentKey[]) {
	if (keys.length === 0) return [];
	return executeSql<StoredAttachment>(sql`SELECT ${COLUMNS} FROM ${buildKeyJoin(teamId, keys)}`);
}

export async function putAttachments(
	executeSql: ExecuteSql,
	teamId: string,
	attachments: StoredAttachment[],
) {
	if (attachments.length === 0) return;
	await executeSql(sql`
		REPLACE INTO attachments (
			team_id, table_name, record_id, slot, file_name, thumbnail_file_name, path, updated_at, sync_status,
			failure_count, rejection_reason, retry_at, byte_count, opened_at, base_path, resend_count, sort_value
		)
		SELECT ${teamId}, value ->> '$.table', value ->> '$.id', value ->> '$.slot', value ->> '$.fileName',
			value ->> '$.thumbnailFileName', value ->> '$.path', value ->> '$.updatedAt', value ->> '$.syncStatus',
			value ->> '$.failureCount', value ->> '$.rejectionReason', value ->> '$.retryAt', value ->> '$.byteCount',
			value ->> '$.openedAt', value ->> '$.basePath', value ->> '$.resendCount', record.sort_value
		FROM json_each(${JSON.stringify(attachments)}) LEFT JOIN records record
			ON record.id = value ->> '$.id' AND table_name = value ->> '$.table' AND team_id = ${teamId}`);
}

export async function eraseAttachments(executeSql: ExecuteSql, teamId: string, keys: AttachmentKey[]) {
	if (keys.length === 0) return;
	await executeSql(sql`
		DELETE FROM attachments WHERE rowid IN (SELECT attachment.rowid FROM ${buildKeyJoin(teamId, keys)})`);
}

export async function markAttachmentsPending(executeSql: ExecuteSql, teamId: string) {
	await executeSql(sql`
		UPDATE attachments SET sync_status = 'pending', failure_count = 0, rejection_reason = NULL, retry_at = NULL
		WHERE team_id = ${teamId} AND (file_name IS NOT NULL OR path IS NULL)`);
	await executeSql(sql`
		UPDATE attachments SET resend_count = resend_count + 1 WHERE rowid IN (
			SELECT attachment.rowid FROM ${ATTACHMENTS_OF_LIVE_RECORDS}
			WHERE attachment.team_id = ${teamId} AND file_name IS NOT NULL AND path IS NOT NULL AND base_path IS NOT NULL
		)`);
}

export function createAttachmentTransaction(executeSql: ExecuteSql, teamId: string): AttachmentTransaction {
	// SQLite uses a partial index only when the query repeats its condition.
	const fromUnsynced = sql`
		FROM ${SENDABLE_ATTACHMENTS}
		WHERE attachment.team_id = ${teamId} AND attachment.sync_status <> 'synced' AND record.sync_status = 'synced'`;
	const fromCached = sql`
		FROM attachments attachment WHERE team_id = ${teamId} AND file_name IS NOT NULL AND sync_status = 'synced'`;
	const buildFromUploaded = (excludedPaths: string[]) => sql`
		FROM ${ATTACHMENTS_OF_LIVE_RECORDS}
		WHERE attachment.team_id = ${teamId} AND attachment.sync_status = 'synced' AND attachment.path IS NOT NULL
			AND attachment.path NOT IN (SELECT value FROM json_each(${JSON.stringify(excludedPaths)}))`;

	return {
		listDueUploads: (currentTimestamp) =>
			executeSql(sql`
				SELECT ${KEY_COLUMNS} ${fromUnsynced} AND coalesce(retry_at, '') <= ${currentTimestamp}
				ORDER BY failure_count, attachment.updated_at DESC, attachment.sort_value DESC`),

		listRejectedAttachments: (limit) =>
			executeSql(sql`
				SELECT ${COLUMNS} ${fromUnsynced} AND attachment.sync_status = 'error'
				ORDER BY attachment.updated_at DESC LIMIT ${limit}`),

		listMissingThumbnails: (slot, excludedPaths, limit) =>
			executeSql(sql`
				${SELECT_UPLOADED} ${buildFromUploaded(excludedPaths)} AND slot = ${slot} AND thumbnail_file_name IS NULL
				ORDER BY failure_count, attachment.sort_value DESC LIMIT ${limit}`),

		async findMissingAttachment(excludedPaths) {
			const [attachment] = await executeSql<UploadedAttachment>(sql`
				${SELECT_UPLOADED} ${buildFromUploaded(excludedPaths)} AND file_name IS NULL
				ORDER BY failure_count, used_at DESC LIMIT 1`);
			return attachment;
		},

		listEvictableAttachments: ({ openedBefore, addedBefore }, limit) =>
			executeSql(sql`
				${SELECT_UPLOADED} ${fromCached} AND coalesce(opened_at, '') < ${openedBefore}
					AND (base_path IS NULL OR updated_at < ${addedBefore})
				ORDER BY used_at LIMIT ${limit}`),

		listUnmeasuredAttachments: (limit) =>
			executeSql(sql`${SELECT_UPLOADED} ${fromCached} AND byte_count IS NULL LIMIT ${limit}`),

		async sumCachedBytes() {
			const [row] = await executeSql<{ bytes: number }>(sql`SELECT total(byte_count) AS bytes ${fromCached}`);
			return row?.bytes ?? 0;
		},

		async listFileConflicts() {
			const rows = await executeSql<Record<"teamId" | "loserJson", string> & RecordKey>(sql`
				SELECT team_id AS teamId, table_name AS "table", record.id, loser.value AS loserJson
				FROM sync_states CROSS JOIN records record USING (team_id) CROSS JOIN json_each(conflicts) loser
				WHERE conflicts IS NOT NULL AND loser.value ->> '$.attachment' IS NOT NULL`);
			return rows.map(({ loserJson, ...row }) => ({ ...row, loser: JSON.parse(loserJson) as LosingVersion }));
		},

		async listAttachmentFileNames() {
			const rows = await executeSql<Record<string, string | null>>(
				sql`SELECT file_name, thumbnail_file_name FROM attachments`,
			);
			return rows.flatMap((row) => Object.values(row)).filter((name) => name !== null);
		},
	};
}
