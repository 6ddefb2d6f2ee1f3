import { buildPendingAttachment, type StoredAttachment } from "@/app/core/attachments/attachment.model";
import type { JournalWriter } from "@/app/core/journal/JournalWriter";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import { getServerVersion } from "@/app/core/journal/recordVersions";
import type { AttachmentKey } from "@/contract/attachments";
import { SYNC_LIMITS } from "@/contract/limits";
import {
	computeImportTimestamp,
	formatImportVersionId,
	isImportTimestamp,
	listEditIds,
	PINNED_IMPORT_TIMESTAMP,
} from "@/contract/versions";

/**
 * Builds the version that an import or its undo writes over `previous`. It is no edit, so it loses
 * without a conflict to whatever a user has done to the record on any device.
 */
export function buildImportVersion(
	{ table, id, fields, deleted_at }: Pick<StoredRecord, "table" | "id" | "fields" | "deleted_at">,
	previous: StoredRecord | undefined,
	correctedTimeMs: number,
): StoredRecord {
	return {
		table,
		id,
		fields,
		updated_at: computeImportTimestamp(correctedTimeMs, previous?.updated_at ?? null),
		deleted_at,
		prior_edit_ids:
			previous &&
			[...listEditIds(previous), formatImportVersionId(previous)].slice(-SYNC_LIMITS.priorEditCount),
		syncStatus: "pending",
		baseUpdatedAt: null,
		serverVersion: previous ? getServerVersion(previous) : null,
		rejectionReason: null,
	};
}

/** A first version stays one, so that the server takes it for a repeated import and not for an edit. */
export function buildPinnedVersion(record: StoredRecord, correctedTimeMs: number): StoredRecord {
	const version = buildImportVersion(record, record, correctedTimeMs);
	const prior_edit_ids = record.edit_id === undefined ? undefined : version.prior_edit_ids;
	return { ...version, updated_at: PINNED_IMPORT_TIMESTAMP, prior_edit_ids };
}

/** Stores an import's file, or its undo if `fileName` is null. Resolves to the attachment's `updatedAt`. */
export async function writeImportAttachment(
	{ transaction, correctedTimeMs }: JournalWriter,
	key: AttachmentKey,
	fileName: string | null,
	previousTimestamp: string | null,
): Promise<string> {
	const updatedAt = computeImportTimestamp(correctedTimeMs, previousTimestamp);
	await transaction.putAttachments([buildPendingAttachment(key, fileName, updatedAt)]);
	return updatedAt;
}

export function isAttachmentUndone({ fileName, path, updatedAt }: StoredAttachment): boolean {
	return fileName === null && path === null && isImportTimestamp(updatedAt);
}
