import type { FieldEdit, LosingVersion, RecordVersion, ServerRecord } from "./api/sync";
import { readAttachmentState } from "./attachments";
import { SYNC_LIMITS } from "./limits";
import { getRecordKind } from "./records";
import { isPurged, listDifferingFields } from "./versions";

/** False for an edit by a client that keeps no `field_edits`. */
export function hasFieldEdits({ edit_id, field_edits }: RecordVersion): boolean {
	return field_edits?.at(-1)?.edit_id === edit_id;
}

/** A version without `field_edits` of its own counts as one edit of every field. */
export function listFieldEdits(version: RecordVersion): FieldEdit[] {
	const { edit_id, field_edits = [], fields } = version;
	if (edit_id === undefined) return [];
	return hasFieldEdits(version) ? field_edits : [{ edit_id, field_names: Object.keys(fields) }];
}

/** Keeps the most recent edits and, however old, the last edit of each field. */
export function appendFieldEdit(previous: RecordVersion, edit: FieldEdit): FieldEdit[] {
	const edits = [...listFieldEdits(previous), edit];
	return edits.filter(({ field_names }, index) => {
		const laterEdits = edits.slice(index + 1);
		const laterNames = new Set(laterEdits.flatMap((laterEdit) => laterEdit.field_names));
		return (
			laterEdits.length < SYNC_LIMITS.recentFieldEditCount ||
			field_names.some((name) => !laterNames.has(name))
		);
	});
}

/** Lists the edits in `loser` that `record` does not derive from. */
function listLostEdits(record: ServerRecord, loser: RecordVersion): FieldEdit[] {
	const keptEditIds = new Set(listFieldEdits(record).map(({ edit_id }) => edit_id));
	return listFieldEdits(loser).filter(({ edit_id }) => !keptEditIds.has(edit_id));
}

/** Lists the fields that restoring `loser` changes: those that its lost edits set, or all for a purged record. */
export function listLostFields(record: ServerRecord, loser: RecordVersion): string[] {
	const differingNames = listDifferingFields(record.table, record, loser);
	if (isPurged(record)) return differingNames;
	const editedNames = listLostEdits(record, loser).flatMap(({ field_names }) => field_names);
	const { fieldGroups = [] } = getRecordKind(record.table);
	const groupedNames = fieldGroups.filter((group) => group.some((name) => editedNames.includes(name))).flat();
	return differingNames.filter((name) => editedNames.includes(name) || groupedNames.includes(name));
}

/** Lists the users whose work `loser` holds. It is empty if they are unknown. */
export function listEditorIds(record: ServerRecord, loser: LosingVersion): string[] {
	const lostNames = listLostFields(record, loser);
	const edits = listLostEdits(record, loser).filter(
		({ edit_id, field_names }) =>
			edit_id === loser.edit_id || field_names.some((name) => lostNames.includes(name)),
	);
	return [...new Set(edits.flatMap(({ editor_id }) => editor_id ?? []))];
}

/** False once restoring `loser` would change nothing. */
export function isOpenConflict(record: ServerRecord, loser: LosingVersion): boolean {
	if (record.deleted_at !== null) return loser.deleted_at === null;
	const { attachment } = loser;
	if (attachment?.is_missing) return true;
	if (attachment) return attachment.path !== readAttachmentState(record.fields, attachment.slot).path;
	return loser.deleted_at !== null || listLostFields(record, loser).length > 0;
}

/** Lists the conflicts of which `serverVersion` has no trace: a device made them, or a restore lost them. */
export function listUnknownConflicts(
	{ conflicts = [] }: ServerRecord,
	serverVersion: RecordVersion | undefined,
): LosingVersion[] {
	return conflicts.filter(({ edit_id }) => !serverVersion?.prior_edit_ids?.includes(edit_id));
}

/** Returns the newest of `conflicts` that fit in a push beside the largest valid record. */
export function takeNewestConflicts(conflicts: LosingVersion[], maxCount: number): LosingVersion[] {
	const newestConflicts = [];
	let byteCount = 0;
	for (const conflict of conflicts.slice(-maxCount).reverse()) {
		byteCount += new TextEncoder().encode(JSON.stringify(conflict)).length;
		if (byteCount > SYNC_LIMITS.conflictBytes) break;
		newestConflicts.unshift(conflict);
	}
	return newestConflicts;
}
