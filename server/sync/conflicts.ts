import { createHash } from "node:crypto";

import {
	DEFAULT_CONFLICT_COUNT,
	type LosingVersion,
	type PushRecord,
	type RecordVersion,
	type ServerRecord,
	type SyncQuery,
} from "@/contract/api/sync";
import { isOpenConflict, listEditorIds, takeNewestConflicts } from "@/contract/conflicts";
import { SYNC_LIMITS } from "@/contract/limits";
import { isImportTimestamp, listEditIds } from "@/contract/versions";

/** Every write of a record reads all its conflicts, so their size needs a bound. */
const MAX_STORED_CONFLICT_BYTES = 4 * 1024 * 1024;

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
	// An import or an undo is no edit, although the server stores it with a hash as `edit_id`.
	if (isImportTimestamp(stored.updated_at)) return false;
	if (pushed.updated_at <= stored.updated_at) return !listEditIds(stored).includes(pushedEditId);
	if (listEditIds(pushed).includes(stored.edit_id)) return false;
	// Two devices can choose the same timestamp, so the base decides only where the edit ids cannot.
	const hasAllEditIds =
		pushed.prior_edit_ids !== undefined && pushed.prior_edit_ids.length < SYNC_LIMITS.priorEditCount;
	return hasAllEditIds || pushed.base_updated_at !== stored.updated_at;
}

/** Makes `winner` account for the edits of `loser`, so that a late retry of any of them is not a conflict. */
export function mergeEditIds(winner: ServerRecord, loser: Partial<RecordVersion>): ServerRecord {
	const editIds = [...new Set([...listEditIds(winner), ...listEditIds(loser)])];
	const priorEditIds = editIds.filter((editId) => editId !== winner.edit_id);
	return { ...winner, prior_edit_ids: priorEditIds.slice(-SYNC_LIMITS.priorEditCount) };
}

export function addConflict(
	record: ServerRecord,
	loser: RecordVersion & Partial<LosingVersion>,
): ServerRecord {
	const {
		fields,
		updated_at,
		deleted_at,
		edit_id = hashVersion(loser),
		field_edits,
		attachment,
		replacement,
	} = loser;
	const { conflicts = [] } = record;
	if (conflicts.some((conflict) => conflict.edit_id === edit_id)) return record;
	const conflict = { fields, updated_at, deleted_at, edit_id, field_edits, attachment, replacement };
	return { ...mergeEditIds(record, loser), conflicts: [...conflicts, conflict] };
}

/** Returns `record` itself if `isKept` is true for all its conflicts. */
export function filterConflicts(
	record: ServerRecord,
	isKept: (conflict: LosingVersion) => boolean,
): ServerRecord {
	const { conflicts = [] } = record;
	const keptConflicts = conflicts.filter(isKept);
	if (keptConflicts.length === conflicts.length) return record;
	return { ...record, conflicts: keptConflicts.length > 0 ? keptConflicts : undefined };
}

/** Drops the losing versions whose changes `record` already has. */
export function dropResolvedConflicts(record: ServerRecord): ServerRecord {
	return filterConflicts(record, (conflict) => isOpenConflict(record, conflict));
}

/**
 * Hides the conflicts `editIds` from `userId`. One is dropped once each of its editors in the team has dismissed
 * it, or every member if its editors are unknown.
 */
export function dismissConflicts(
	record: ServerRecord,
	editIds: string[],
	{ userId, memberIds }: { userId: string; memberIds: string[] },
): ServerRecord {
	if (!record.conflicts?.some(({ edit_id }) => editIds.includes(edit_id))) return record;
	const conflicts = record.conflicts.flatMap((conflict) => {
		if (!editIds.includes(conflict.edit_id)) return [conflict];
		const dismissedBy = new Set(conflict.dismissed_by).add(userId);
		const editorIds = listEditorIds(record, conflict);
		const reviewerIds = memberIds.filter((id) => editorIds.length === 0 || editorIds.includes(id));
		return reviewerIds.every((id) => dismissedBy.has(id))
			? []
			: [{ ...conflict, dismissed_by: [...dismissedBy] }];
	});
	return { ...record, conflicts: conflicts.length > 0 ? conflicts : undefined };
}

function omitDismissals(conflict: LosingVersion): LosingVersion {
	return { ...conflict, dismissed_by: undefined };
}

/** Returns `record` with only the conflicts that a response to `userId` carries. */
export function restrictConflicts(record: ServerRecord, userId: string, query: SyncQuery = {}): ServerRecord {
	if (!record.conflicts) return record;
	const isAll = query.conflicts === "all";
	const conflicts = takeNewestConflicts(
		record.conflicts.filter(
			({ attachment, dismissed_by }) => (isAll || !attachment) && !dismissed_by?.includes(userId),
		),
		isAll ? SYNC_LIMITS.conflictCount : DEFAULT_CONFLICT_COUNT,
	).map(omitDismissals);
	return { ...record, conflicts: conflicts.length > 0 ? conflicts : undefined };
}

/** Leaves out `dismissed_by`, so that no limit refuses a dismissal. */
export function countConflictBytes(record: ServerRecord | undefined): number {
	const conflicts = record?.conflicts?.map(omitDismissals);
	return conflicts ? Buffer.byteLength(JSON.stringify(conflicts)) : 0;
}

/** Returns the refusal's text if `record` grows the conflicts of `stored` past their limit, and otherwise null. */
export function findConflictLimitMessage(
	record: ServerRecord,
	stored: ServerRecord | undefined,
): string | null {
	if (countConflictBytes(record) <= Math.max(countConflictBytes(stored), MAX_STORED_CONFLICT_BYTES))
		return null;
	return "It has too many conflicting changes. Restore or dismiss them, then try again.";
}
