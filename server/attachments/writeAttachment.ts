import type { ServerRecord } from "@/contract/api/sync";
import {
	type AttachmentKey,
	type AttachmentSlot,
	type AttachmentState,
	buildAttachmentFields,
	readAttachmentState,
} from "@/contract/attachments";
import { computeEditTimestamp, isClockAhead } from "@/contract/versions";
import { decodeWeightCurve, encodeWeightCurve } from "@/contract/weightCurve";
import type { Database } from "@/server/db/database";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";
import { encodePhoto } from "@/server/photos/encodePhoto";
import { findQuotaMessage } from "@/server/quotas";
import { resolveAttachmentState } from "@/server/sync/concurrentImports";
import { dropResolvedConflicts, filterConflicts, findConflictLimitMessage } from "@/server/sync/conflicts";
import { createNotFoundError } from "@/server/sync/liveRecord";
import { findRecords } from "@/server/sync/recordRows";
import { type TeamWriter, writeTeam } from "@/server/sync/writeTeam";
import type { MembershipKey } from "@/server/teams/membership";

import {
	addFileConflict,
	deleteResolvedFiles,
	type FileEdit,
	getFileEditId,
	isFileMissing,
	keepUnseenFile,
} from "./conflictFiles";
import { buildAttachmentPath, isAttachmentPath } from "./paths";

interface EncodedAttachment {
	content: Buffer;
	thumbnail: Buffer | null;
}

interface AttachmentWrite {
	caller: MembershipKey;
	key: AttachmentKey;
	/** The attachment's own timestamp. Without it, the write is later than the stored one. */
	at?: string;
	/** The path that the client replaces knowingly, or "" for none. Without it, the write makes no conflict. */
	basePath?: string;
	/** The path that the file had before a restore. */
	path?: string;
}

/** Each slot's content check. It returns the bytes to store, or throws an `ApiError`. */
const ENCODERS: Record<AttachmentSlot, (upload: Buffer) => Promise<EncodedAttachment>> = {
	async photo(upload) {
		const { image, thumbnail } = await encodePhoto(upload);
		return { content: image, thumbnail };
	},
	async curve(upload) {
		const curve = decodeWeightCurve(upload);
		if (!curve) throw new ApiError("invalid_request", "This file is not a weight curve.");
		return { content: Buffer.from(encodeWeightCurve(curve)), thumbnail: null };
	},
};

type StoredFile = EncodedAttachment & { path: string; editor_id: string };

async function replaceFile(
	transaction: Database,
	teamId: string,
	key: AttachmentKey,
	file: StoredFile | null,
) {
	const keyColumns = { team_id: teamId, table_name: key.table, record_id: key.id, slot: key.slot };
	await transaction
		.deleteFrom("attachments")
		.where((builder) => builder.and(keyColumns))
		.execute();
	if (!file) return;
	const byte_count = file.content.length + (file.thumbnail?.length ?? 0);
	await transaction
		.insertInto("attachments")
		.values({ ...keyColumns, ...file, byte_count })
		.execute();
}

/** A deleted record accepts only a write that can become a conflict. */
async function getWritableRecord(database: Database, { caller, key, basePath, path }: AttachmentWrite) {
	const [record] = await findRecords(database, caller.teamId, key.table, [key.id]);
	const isWritable =
		record && (record.deleted_at === null || basePath !== undefined || isFileMissing(record, path));
	if (!isWritable) throw createNotFoundError(key);
	return record;
}

/** Returns `stored` with a conflict for the file that loses: the stored one if `isWinner`, and otherwise `edit`. */
async function keepLosingFile(
	writer: TeamWriter,
	stored: ServerRecord,
	{ key, basePath }: AttachmentWrite,
	{ edit, isWinner }: { edit: FileEdit | null; isWinner: boolean },
): Promise<ServerRecord> {
	const storedPath = readAttachmentState(stored.fields, key.slot).path;
	if (isWinner) {
		if (basePath === undefined && !isFileMissing(stored, storedPath)) return stored;
		return keepUnseenFile(writer, stored, key.slot, basePath ?? null);
	}
	if (!edit || (edit.path === storedPath && stored.deleted_at === null)) return stored;
	const isNewFile = basePath !== undefined && !stored.prior_edit_ids?.includes(getFileEditId(edit));
	return isNewFile || isFileMissing(stored, edit.path) ? addFileConflict(writer, stored, edit) : stored;
}

function writeAttachment(
	dependencies: Dependencies,
	write: AttachmentWrite,
	file: StoredFile | null,
): Promise<AttachmentState> {
	const { caller, key, at, basePath } = write;
	return writeTeam(dependencies, caller, async (writer) => {
		const { transaction, teamId, now } = writer;
		const stored = await getWritableRecord(transaction, write);
		if (at && isClockAhead(at, now.getTime())) {
			throw new ApiError("clock_ahead", "This phone’s clock is ahead.");
		}

		const storedState = readAttachmentState(stored.fields, key.slot);
		const updatedAt = at ?? computeEditTimestamp(now.getTime(), storedState.updatedAt);
		const written = { path: file?.path ?? null, updatedAt };
		const state = stored.deleted_at === null ? resolveAttachmentState(written, storedState) : storedState;
		const isWinner = state === written || state.path !== storedState.path;
		const edit = file && { ...file, slot: key.slot, updatedAt, editorId: caller.userId };
		const withLoser = await keepLosingFile(writer, stored, write, { edit, isWinner });
		const record = dropResolvedConflicts({
			// A winner also settles the conflict of the file that it replaces knowingly, as after Restore.
			...filterConflicts(
				withLoser,
				({ attachment }) => !isWinner || !attachment || attachment.path !== basePath,
			),
			fields: { ...stored.fields, ...(state !== storedState && buildAttachmentFields(key.slot, state)) },
		});
		const conflictLimitMessage = findConflictLimitMessage(record, stored);
		if (conflictLimitMessage) throw new ApiError("quota_exceeded", conflictLimitMessage);

		if (isWinner) await replaceFile(transaction, teamId, key, file);
		await deleteResolvedFiles(writer, withLoser, record);
		// Also when the write lost: its sender learns the outcome from the next pull, under a checkpoint.
		await writer.putRecords([record]);
		return state;
	});
}

export async function storeAttachment(dependencies: Dependencies, write: AttachmentWrite, upload: Buffer) {
	const { caller, key } = write;
	const { database, settings } = dependencies;
	const { path = buildAttachmentPath(key, upload) } = write;
	if (!isAttachmentPath(key, path))
		throw new ApiError("invalid_request", `path: Not a path of this ${key.slot}`);
	// Refuses an unknown record or a full team before the cost of decoding.
	await getWritableRecord(database, write);
	const quotaMessage = await findQuotaMessage(database, settings, caller.teamId, "attachments");
	if (quotaMessage) throw new ApiError("quota_exceeded", quotaMessage);
	const file = { ...(await ENCODERS[key.slot](upload)), path, editor_id: caller.userId };
	const state = await writeAttachment(dependencies, write, file);
	return { ...buildAttachmentFields(key.slot, state), upload_path: path };
}

export async function removeAttachment(dependencies: Dependencies, write: AttachmentWrite): Promise<void> {
	await writeAttachment(dependencies, write, null);
}
