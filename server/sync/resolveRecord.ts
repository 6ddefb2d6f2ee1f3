import { z } from "zod";

import type { PushRecord, Rejection, ServerRecord } from "@/contract/api/sync";
import { pickAttachmentFields } from "@/contract/attachments";
import { appendFieldEdit, hasFieldEdits, listUnknownConflicts } from "@/contract/conflicts";
import { FIELD_NAMES, FIELD_SCHEMAS } from "@/contract/records";
import { isClockAhead, listDifferingFields, PINNED_IMPORT_TIMESTAMP } from "@/contract/versions";
import { addResentFileConflict } from "@/server/attachments/conflictFiles";

import { isRepeatedImport, isUndoOfOtherImport } from "./concurrentImports";
import {
	addConflict,
	dismissConflicts,
	dropResolvedConflicts,
	getEditId,
	hashVersion,
	isConcurrent,
	mergeEditIds,
} from "./conflicts";
import { createRejection } from "./rejections";

// Nearly every pushed record is a shot, and a compiled schema validates it in less than half the time.
const SERVER_FIELD_SCHEMAS = { ...FIELD_SCHEMAS, shots: z.compile(FIELD_SCHEMAS.shots) };

type Fields = ServerRecord["fields"];

export interface PushContext {
	userId: string;
	memberIds: string[];
	serverTimeMs: number;
}

/** `record` is the row's next state. It is the stored record itself when nothing changes. */
export type Resolution = { record: ServerRecord } | { rejection: Rejection };

/** A shot with a `base_updated_at` has synced before, so it keeps an author whose membership a restore ended. */
function getServerOwnedShotFields(
	pushed: PushRecord,
	fields: Fields,
	storedFields: Fields,
	context: PushContext,
): Fields {
	const namedAuthorId = pushed.base_updated_at
		? fields.author_id
		: context.memberIds.find((memberId) => memberId === fields.author_id);
	return { author_id: storedFields.author_id ?? namedAuthorId ?? context.userId };
}

/** An edit made before the bag was opened must not close it again. */
function getServerOwnedBagFields(fields: Fields, storedFields: Fields): Fields {
	if (!storedFields.opened_at) return {};
	return {
		status: fields.status === "unopened" ? "open" : fields.status,
		opened_at: fields.opened_at ?? storedFields.opened_at,
	};
}

/** Completes and validates a pushed record. A field that it leaves out keeps its stored value. */
function buildVersion(pushed: PushRecord, storedFields: Fields, context: PushContext): Resolution {
	const { id, table, updated_at, deleted_at, prior_edit_ids } = pushed;
	const field_edits = pushed.field_edits?.map((edit) => ({
		...edit,
		field_names: FIELD_NAMES[table].filter((name) => edit.field_names.includes(name)),
	}));
	const version = {
		id,
		table,
		updated_at,
		deleted_at,
		edit_id: getEditId(pushed),
		prior_edit_ids,
		field_edits,
	};
	const result = SERVER_FIELD_SCHEMAS[table].safeParse({
		created_at: updated_at,
		...storedFields,
		...pushed.fields,
	});
	if (!result.success) {
		// A delete needs no valid fields: a purged tombstone has none.
		if (deleted_at !== null) return { record: { ...version, fields: storedFields } };
		return { rejection: createRejection(pushed, "invalid", result.error.issues[0]?.message) };
	}
	const fields: Fields = Object.assign(result.data, pickAttachmentFields(table, storedFields));
	if (table === "shots")
		Object.assign(fields, getServerOwnedShotFields(pushed, fields, storedFields, context));
	if (table === "bags") Object.assign(fields, getServerOwnedBagFields(fields, storedFields));
	return { record: { ...version, fields } };
}

/** Derives `field_edits` for a client that keeps none. Without the `base` that it edited, any field may have changed. */
function deriveFieldEdits(
	version: ServerRecord & { edit_id: string },
	base: ServerRecord | undefined,
	editor_id: string | undefined,
) {
	const { table, edit_id } = version;
	if (!base) return [{ edit_id, editor_id, field_names: FIELD_NAMES[table] }];
	return appendFieldEdit(base, {
		edit_id,
		editor_id,
		field_names: listDifferingFields(table, base, version),
	});
}

/**
 * The later `updated_at` wins, and the stored version on a tie, but an undo removes only its own import. The loser
 * of concurrent edits is kept.
 */
function chooseWinner(pushed: PushRecord, stored: ServerRecord, context: PushContext): Resolution {
	if (isUndoOfOtherImport(pushed, stored)) return { record: stored };
	// A second device's import changes no field, and keeps the record from the undo of either.
	if (stored.updated_at < PINNED_IMPORT_TIMESTAMP && isRepeatedImport(pushed, stored))
		return { record: { ...stored, updated_at: PINNED_IMPORT_TIMESTAMP } };
	const isWinner = isUndoOfOtherImport(stored, pushed) || pushed.updated_at > stored.updated_at;
	const isConflict = isConcurrent(pushed, stored);
	if (!isWinner && !isConflict) return { record: stored };

	const resolution = buildVersion(pushed, stored.fields, context);
	if ("rejection" in resolution) return resolution;
	const version = { ...resolution.record, edit_id: resolution.record.edit_id ?? hashVersion(pushed) };
	if (!hasFieldEdits(version)) {
		// A device that sends a synced version again may not be the one that made it.
		const editorId = pushed.base_updated_at === pushed.updated_at ? undefined : context.userId;
		version.field_edits = deriveFieldEdits(version, isConflict ? undefined : stored, editorId);
	}
	const [winner, loser] = isWinner
		? [{ ...version, conflicts: stored.conflicts }, stored]
		: [stored, version];
	return { record: isConflict ? addConflict(winner, loser) : mergeEditIds(winner, loser) };
}

/** Returns `record` with the valid conflicts of `pushed` of which `stored` has no trace. */
function addUnknownConflicts(
	record: ServerRecord,
	pushed: PushRecord,
	stored: ServerRecord | undefined,
	context: PushContext,
): ServerRecord {
	const { id, table, base_updated_at } = pushed;
	// After a restore, `stored` can come from a device that lists a conflict's edit without holding the conflict.
	const resentConflicts = pushed.conflicts?.filter(({ is_resent }) => is_resent) ?? [];
	return [...new Set([...resentConflicts, ...listUnknownConflicts(pushed, stored)])].reduce(
		(result, loser) => {
			if (loser.attachment) return loser.is_resent ? addResentFileConflict(result, loser) : result;
			const resolution = buildVersion({ id, table, base_updated_at, ...loser }, {}, context);
			if ("rejection" in resolution) return result;
			return addConflict(result, { ...resolution.record, replacement: loser.replacement });
		},
		record,
	);
}

export function resolveRecord(
	pushed: PushRecord,
	stored: ServerRecord | undefined,
	context: PushContext,
): Resolution {
	if (isClockAhead(pushed.updated_at, context.serverTimeMs)) {
		return { rejection: createRejection(pushed, "clock_ahead", "This phone’s clock is ahead") };
	}
	const resolution = stored ? chooseWinner(pushed, stored, context) : buildVersion(pushed, {}, context);
	if ("rejection" in resolution) return resolution;
	const record = addUnknownConflicts(resolution.record, pushed, stored, context);
	return { record: dismissConflicts(dropResolvedConflicts(record), pushed.resolved_edit_ids ?? [], context) };
}
