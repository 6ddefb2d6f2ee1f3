import type { PushRecord, ServerRecord } from "@/contract/api/sync";
import { type AttachmentSlot, listSlots, readAttachmentState } from "@/contract/attachments";
import type { RecordKey } from "@/contract/records";
import type { Database } from "@/server/db/database";
import { addConflict, hashVersion } from "@/server/sync/conflicts";
import type { TeamWriter } from "@/server/sync/writeTeam";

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
export function getFileEditId({ path, updatedAt }: FileEdit): string {
	return hashVersion({ fields: { path }, updated_at: updatedAt, deleted_at: null });
}

/** Stores the file of `edit`, and returns `record` with a conflict that refers to it. */
export async function addFileConflict(
	{ transaction, teamId }: TeamWriter,
	record: ServerRecord,
	edit: FileEdit,
): Promise<ServerRecord> {
	const { slot, path, content } = edit;
	await transaction
		.insertInto("conflict_files")
		.values({ ...buildRecordColumns(teamId, record), path, content, byte_count: content.length })
		.onConflict((conflict) => conflict.doNothing())
		.execute();
	const edit_id = getFileEditId(edit);
	return addConflict(record, {
		fields: record.fields,
		updated_at: edit.updatedAt,
		deleted_at: null,
		edit_id,
		field_edits: [{ edit_id, editor_id: edit.editorId, field_names: [] }],
		attachment: { slot, path },
	});
}

/** Adds a conflict for the file in `slot`, unless it is `seenPath`, which the client replaces knowingly. */
export async function keepUnseenFile(
	writer: TeamWriter,
	record: ServerRecord,
	slot: AttachmentSlot,
	seenPath: string | null,
): Promise<ServerRecord> {
	const { path, updatedAt } = readAttachmentState(record.fields, slot);
	if (path === null || updatedAt === null || path === seenPath) return record;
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
