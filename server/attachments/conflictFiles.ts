import type { LosingVersion, PushRecord, ServerRecord } from "@/contract/api/sync";
import { type AttachmentSlot, listSlots, readAttachmentState } from "@/contract/attachments";
import type { RecordKey } from "@/contract/records";
import type { Database } from "@/server/db/database";
import { addConflict, filterConflicts, hashVersion, mergeEditIds } from "@/server/sync/conflicts";
import type { TeamWriter } from "@/server/sync/writeTeam";

import { isAttachmentPath } from "./paths";

/** One write of a file to a slot. */
export interface FileEdit {
	slot: AttachmentSlot;
	path: string;
	updatedAt: string;
	editorId: string | undefined;
	content: Buffer;
}

function buildRecordColumns(teamId: string, { table, id }: RecordKey) {
	return { team_id: teamId, table_name: table, record_id: id };
}

/** A retry has the same id. */
export function getFileEditId({ path, updatedAt }: Pick<FileEdit, "path" | "updatedAt">): string {
	return hashVersion({ fields: { path }, updated_at: updatedAt, deleted_at: null });
}

function buildFileConflict(
	record: ServerRecord,
	edit: Omit<FileEdit, "content">,
	is_missing?: true,
): LosingVersion {
	const edit_id = getFileEditId(edit);
	return {
		fields: record.fields,
		updated_at: edit.updatedAt,
		deleted_at: null,
		edit_id,
		field_edits: [{ edit_id, editor_id: edit.editorId, field_names: [] }],
		attachment: { slot: edit.slot, path: edit.path, is_missing },
	};
}

function isConflictMissingFile({ attachment }: LosingVersion, path: string | null): boolean {
	return attachment?.is_missing === true && attachment.path === path;
}

/** True if a conflict of `record` waits for the file `path`. */
export function isFileMissing({ conflicts = [] }: ServerRecord, path: string | null = null): boolean {
	return conflicts.some((conflict) => isConflictMissingFile(conflict, path));
}

/** Adds the file conflict `resent`, which a device pushed after a restore, unless `record` has it. Its file follows. */
export function addResentFileConflict(record: ServerRecord, resent: LosingVersion): ServerRecord {
	const { attachment, updated_at: updatedAt, field_edits } = resent;
	const slot = listSlots(record.table).find((name) => name === attachment?.slot);
	if (!attachment || !slot || !isAttachmentPath({ ...record, slot }, attachment.path)) return record;
	const edit = { slot, path: attachment.path, updatedAt, editorId: field_edits?.[0]?.editor_id };
	return addConflict(record, buildFileConflict(record, edit, true));
}

/** Stores the file of `edit`, and returns `record` with a conflict that refers to it. */
export async function addFileConflict(
	{ transaction, teamId }: TeamWriter,
	record: ServerRecord,
	edit: FileEdit,
): Promise<ServerRecord> {
	const { path, content } = edit;
	await transaction
		.insertInto("conflict_files")
		.values({ ...buildRecordColumns(teamId, record), path, content, byte_count: content.length })
		.onConflict((conflict) => conflict.doNothing())
		.execute();
	const withoutMissing = filterConflicts(record, (conflict) => !isConflictMissingFile(conflict, path));
	return addConflict(withoutMissing, buildFileConflict(record, edit));
}

/** Adds a conflict for the file in `slot`, unless it is `seenPath`, which the client replaces knowingly. */
export async function keepUnseenFile(
	writer: TeamWriter,
	record: ServerRecord,
	slot: AttachmentSlot,
	seenPath: string | null,
): Promise<ServerRecord> {
	const { path, updatedAt } = readAttachmentState(record.fields, slot);
	if (path === null || updatedAt === null) return record;
	// With its edit id listed, a late upload of the same file is not a conflict.
	if (path === seenPath) return mergeEditIds(record, { edit_id: getFileEditId({ path, updatedAt }) });
	const { content, editor_id } = await writer.transaction
		.selectFrom("attachments")
		.select(["content", "editor_id"])
		.where((builder) => builder.and({ ...buildRecordColumns(writer.teamId, record), slot }))
		.executeTakeFirstOrThrow();
	return addFileConflict(writer, record, {
		slot,
		path,
		updatedAt,
		content,
		editorId: editor_id ?? undefined,
	});
}

/** Adds a conflict for each file of `tombstone` that the device had not pulled when it made the delete `pushed`. */
export async function keepUnseenFiles(writer: TeamWriter, tombstone: ServerRecord, pushed: PushRecord) {
	let record = tombstone;
	for (const slot of listSlots(record.table)) {
		record = await keepUnseenFile(writer, record, slot, readAttachmentState(pushed.fields, slot).path);
	}
	return record;
}

function listConflictPaths(record: ServerRecord | undefined): string[] {
	return record?.conflicts?.flatMap(({ attachment }) => attachment?.path ?? []) ?? [];
}

/** Deletes the files of the conflicts that `previous` has and `record` does not. */
export async function deleteResolvedFiles(
	{ transaction, teamId }: TeamWriter,
	previous: ServerRecord | undefined,
	record: ServerRecord,
): Promise<void> {
	const openPaths = new Set(listConflictPaths(record));
	const resolvedPaths = listConflictPaths(previous).filter((path) => !openPaths.has(path));
	if (resolvedPaths.length === 0) return;
	await transaction
		.deleteFrom("conflict_files")
		.where((builder) => builder.and(buildRecordColumns(teamId, record)))
		.where("path", "in", resolvedPaths)
		.execute();
}

export async function readConflictFile(database: Database, teamId: string, key: RecordKey, path: string) {
	const row = await database
		.selectFrom("conflict_files")
		.select("content")
		.where((builder) => builder.and({ ...buildRecordColumns(teamId, key), path }))
		.executeTakeFirst();
	return row?.content;
}
