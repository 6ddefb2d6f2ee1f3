import { createHash } from "node:crypto";

import type { LosingVersion, PushRecord, RecordVersion, ServerRecord } from "@/contract/api/sync";
import { SYNC_LIMITS } from "@/contract/limits";
import { hasSameContent, listEditIds } from "@/contract/versions";

/** Stands in for the `edit_id` of a client that sends none. A retry has the same hash. */
export function hashVersion({ updated_at, deleted_at, fields }: RecordVersion): string {
	return createHash("sha256")
		.update(JSON.stringify([updated_at, deleted_at, fields]))
		.digest("base64url");
}

/** Undefined for a record's first version, imports included. Every edit derives from it, so it never conflicts. */
export function getEditId(pushed: PushRecord): string | undefined {
	const isEdit = pushed.base_updated_at != null && pushed.base_updated_at !== pushed.updated_at;
	return pushed.edit_id ?? (isEdit ? hashVersion(pushed) : undefined);
}

/** True when both versions are edits, and neither was made with knowledge of the other. */
export function isConcurrent(pushed: PushRecord, stored: ServerRecord): boolean {
	const pushedEditId = getEditId(pushed);
	if (pushedEditId === undefined || stored.edit_id === undefined) return false;
	if (pushed.updated_at <= stored.updated_at) return !listEditIds(stored).includes(pushedEditId);
	if (listEditIds(pushed).includes(stored.edit_id)) return false;
	// Two devices can choose the same timestamp, so the base decides only where the edit ids cannot.
	const hasAllEditIds =
		pushed.prior_edit_ids !== undefined && pushed.prior_edit_ids.length < SYNC_LIMITS.priorEditCount;
	return hasAllEditIds || pushed.base_updated_at !== stored.updated_at;
}

/** Makes `winner` account for the edits of `loser`, so that a late retry of any of them is not a conflict. */
export function mergeEditIds(winner: ServerRecord, loser: RecordVersion): ServerRecord {
	const editIds = [...new Set([...listEditIds(winner), ...listEditIds(loser)])];
	const priorEditIds = editIds.filter((editId) => editId !== winner.edit_id);
	return { ...winner, prior_edit_ids: priorEditIds.slice(-SYNC_LIMITS.priorEditCount) };
}

export function addConflict(record: ServerRecord, loser: RecordVersion): ServerRecord {
	const { fields, updated_at, deleted_at, edit_id = hashVersion(loser) } = loser;
	const conflict: LosingVersion = { fields, updated_at, deleted_at, edit_id };
	const otherConflicts = record.conflicts?.filter((other) => other.edit_id !== edit_id) ?? [];
	const conflicts = [...otherConflicts, conflict].slice(-SYNC_LIMITS.conflictCount);
	return { ...mergeEditIds(record, loser), conflicts };
}

/** Drops the losing versions that a user resolved or that equal `record`. Returns `record` itself if none is. */
export function dropResolvedConflicts(record: ServerRecord, resolvedEditIds: string[] = []): ServerRecord {
	const { conflicts = [] } = record;
	const openConflicts = conflicts.filter(
		(conflict) => !resolvedEditIds.includes(conflict.edit_id) && !hasSameContent(record, conflict),
	);
	if (openConflicts.length === conflicts.length) return record;
	return { ...record, conflicts: openConflicts.length > 0 ? openConflicts : undefined };
}
