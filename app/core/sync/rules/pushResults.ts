import type { StoredRecord } from "@/app/core/journal/journal.model";
import { buildEditIds, pickVersion } from "@/app/core/journal/recordVersions";
import type { PushRecord, RecordVersion } from "@/contract/api/sync";
import { listUnknownConflicts, takeNewestConflicts } from "@/contract/conflicts";
import { SYNC_LIMITS } from "@/contract/limits";
import { computeEditTimestamp, undeleteRecord } from "@/contract/versions";

/** Lists the conflicts that the device made, and as many of the server's as fit in a push. */
function listPushedConflicts(record: StoredRecord) {
	if (!record.conflicts) return undefined;
	const newestConflicts = takeNewestConflicts(record.conflicts, SYNC_LIMITS.conflictCount);
	return [...new Set([...listUnknownConflicts(record, record), ...newestConflicts])];
}

export function toPushRecord(record: StoredRecord): PushRecord {
	return {
		id: record.id,
		table: record.table,
		...pickVersion(record),
		base_updated_at: record.baseUpdatedAt ?? undefined,
		conflicts: listPushedConflicts(record),
		resolved_edit_ids: record.resolvedEditIds,
	};
}

/** False when the user changed the record while its push was in flight. The response must then not settle it. */
export function isUnchangedSincePush(local: StoredRecord, sent: PushRecord): boolean {
	return (
		local.updated_at === sent.updated_at &&
		local.edit_id === sent.edit_id &&
		local.resolvedEditIds?.length === sent.resolved_edit_ids?.length
	);
}

/** Records that the server accepted `sent`, the version from which the pending `local` was edited. */
export function rebaseRecord(local: StoredRecord, sent: PushRecord): StoredRecord {
	return { ...local, baseUpdatedAt: sent.updated_at, serverVersion: pickVersion(sent) };
}

export function markRejected(local: StoredRecord, reason: string): StoredRecord {
	return { ...local, syncStatus: "error", rejectionReason: reason };
}

/** Replaces timestamps that the server refused as too far ahead. */
export function restampRecord(local: StoredRecord, correctedTimeMs: number): StoredRecord {
	const timestamp = computeEditTimestamp(correctedTimeMs, local.baseUpdatedAt);
	return { ...local, updated_at: timestamp, deleted_at: local.deleted_at && timestamp };
}

/** Turns the device's copy of a record that the server lacks into an edit that wins over its tombstone. */
export function reviveRecord(
	local: StoredRecord,
	tombstone: Partial<RecordVersion>,
	correctedTimeMs: number,
	editId: string,
): StoredRecord {
	const baseUpdatedAt = tombstone.updated_at ?? local.updated_at;
	return {
		...undeleteRecord(local),
		...buildEditIds(editId, tombstone, local),
		updated_at: computeEditTimestamp(correctedTimeMs, baseUpdatedAt),
		baseUpdatedAt,
		syncStatus: "pending",
	};
}
