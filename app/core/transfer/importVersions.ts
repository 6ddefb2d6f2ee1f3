import type { StoredAttachment } from "@/app/core/attachments/attachment.model";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import { getServerVersion } from "@/app/core/journal/recordVersions";
import { SYNC_LIMITS } from "@/contract/limits";
import {
	computeEditTimestamp,
	computeImportTimestamp,
	formatImportVersionId,
	isImportTimestamp,
	listEditIds,
	PINNED_IMPORT_TIMESTAMP,
} from "@/contract/versions";

export const UNDO_OFFSET_MS = 1;

/**
 * Sync identifies an import by its timestamp, so the offset is the last 24 bits of the random UUID `importId`. That
 * leaves room below `PINNED_IMPORT_TIMESTAMP` for about 600 imports and undos of one record.
 */
export function computeImportOffsetMs(importId: string): number {
	return Number.parseInt(importId.slice(-6), 16);
}

/**
 * Builds the version that an import or its undo writes over `previous`. It is no edit, so it loses
 * without a conflict to whatever a user has done to the record on any device.
 */
export function buildImportVersion(
	{ table, id, fields, deleted_at }: Pick<StoredRecord, "table" | "id" | "fields" | "deleted_at">,
	previous: StoredRecord | undefined,
	offsetMs: number,
): StoredRecord {
	return {
		table,
		id,
		fields,
		updated_at: computeImportTimestamp(previous?.updated_at ?? null, offsetMs),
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
export function buildPinnedVersion(record: StoredRecord): StoredRecord {
	const version = buildImportVersion(record, record, 0);
	const prior_edit_ids = record.edit_id === undefined ? undefined : version.prior_edit_ids;
	return { ...version, updated_at: PINNED_IMPORT_TIMESTAMP, prior_edit_ids };
}

/** Over an unsynced `undo` it continues that import, whose file the server may still hold. See `areDifferentImports`. */
export function computeAttachmentTimestamp(undo: StoredAttachment | undefined, offsetMs: number): string {
	if (!undo) return computeImportTimestamp(null, offsetMs);
	return computeImportTimestamp(undo.updatedAt, undo.syncStatus === "synced" ? offsetMs : UNDO_OFFSET_MS);
}

/** Over `previous` it is above `PINNED_IMPORT_TIMESTAMP`, at which the server would keep the file that it has. */
export function computePinnedAttachmentTimestamp(previous: StoredAttachment | undefined): string {
	if (!previous) return PINNED_IMPORT_TIMESTAMP;
	return computeEditTimestamp(Date.parse(PINNED_IMPORT_TIMESTAMP) + 1, previous.updatedAt);
}

export function isAttachmentUndone({ fileName, path, updatedAt }: StoredAttachment): boolean {
	return fileName === null && path === null && isImportTimestamp(updatedAt);
}

export function isAttachmentRemovedByUser({ fileName, path, updatedAt }: StoredAttachment): boolean {
	return fileName === null && path === null && !isImportTimestamp(updatedAt);
}
