import type { LosingVersion, RecordVersion } from "@/contract/api/sync";
import { appendFieldEdit, listFieldEdits } from "@/contract/conflicts";
import { SYNC_LIMITS } from "@/contract/limits";
import { listDifferingFields, listEditIds } from "@/contract/versions";

import type { StoredRecord } from "./journal.model";

export function pickVersion({
	fields,
	updated_at,
	deleted_at,
	edit_id,
	prior_edit_ids,
	field_edits,
}: RecordVersion): RecordVersion {
	return { fields, updated_at, deleted_at, edit_id, prior_edit_ids, field_edits };
}

export function getServerVersion(record: StoredRecord): RecordVersion | null {
	return record.syncStatus === "synced" ? pickVersion(record) : record.serverVersion;
}

export function listOpenConflicts({ conflicts = [] }: StoredRecord): LosingVersion[] {
	return conflicts.filter(({ dismissed_by }) => dismissed_by === undefined);
}

/** The ids by which the server recognizes that the edit `editId` was made with knowledge of `knownVersions`. */
export function buildEditIds(editId: string, ...knownVersions: Partial<RecordVersion>[]) {
	return {
		edit_id: editId,
		prior_edit_ids: knownVersions.flatMap(listEditIds).slice(-SYNC_LIMITS.priorEditCount),
	};
}

/** Returns the properties that mark `version` as the edit `edit_id` of `previous`. */
export function buildEdit(
	previous: StoredRecord,
	version: RecordVersion,
	edit_id: string,
	editor_id: string,
) {
	const field_names = listDifferingFields(previous.table, previous, version);
	return {
		...buildEditIds(edit_id, previous),
		field_edits: appendFieldEdit(previous, { edit_id, editor_id, field_names }),
	};
}

/**
 * Builds the conflict `edit_id`, which keeps the values of `fieldNames` that `userId` overwrites in `stored`.
 * Each value belongs to its last editor, or to `userId` if it has none.
 */
export function buildOverwrittenVersion(
	stored: RecordVersion,
	fieldNames: string[],
	edit_id: string,
	userId: string,
): LosingVersion {
	const { fields, updated_at, deleted_at } = stored;
	const newestEdits = [...listFieldEdits(stored)].reverse();
	const field_edits = fieldNames.map((name) => ({
		edit_id,
		editor_id: newestEdits.find(({ field_names }) => field_names.includes(name))?.editor_id ?? userId,
		field_names: [name],
	}));
	return { fields, updated_at, deleted_at, edit_id, field_edits };
}
