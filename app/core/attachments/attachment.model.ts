import type { SyncStatus } from "@/app/core/journal/journal.model";
import { ATTACHMENT_SLOTS, type AttachmentKey, type AttachmentSlot } from "@/contract/attachments";

export interface StoredAttachment extends AttachmentKey {
	/** Null when the attachment was removed, or is only on the server. */
	fileName: string | null;
	thumbnailFileName: string | null;
	/** The server's path for this content. Null until it is uploaded. */
	path: string | null;
	/** The path of the file that the user replaced, or "" for none. Null for an import or a download. */
	basePath: string | null;
	/** For a file that the user added, the restores of the server since a response last showed its slot. */
	resendCount: number;
	updatedAt: string;
	/** "pending" covers both an upload and a removal that no pull has confirmed yet. */
	syncStatus: SyncStatus;
	/** Failed uploads, or failed downloads once it is synced. Transfers start with the lowest count. */
	failureCount: number;
	/** Shown in Review, while `syncStatus` is "error". */
	rejectionReason: string | null;
	/** No upload starts before this time, by the device's clock. */
	retryAt: string | null;
	/** The size of `fileName`. Null until the cache has measured it. */
	byteCount: number | null;
	openedAt: string | null;
}

/** An attachment as screens read it. Both file names are null while it exists only on the server. */
export type AttachmentView = AttachmentKey &
	Pick<StoredAttachment, "fileName" | "thumbnailFileName" | "syncStatus">;

export const NO_FAILURES = { failureCount: 0, rejectionReason: null, retryAt: null };

/** A null `fileName` is a removal. */
export function buildPendingAttachment(
	{ table, id, slot }: AttachmentKey,
	fileName: string | null,
	updatedAt: string,
): StoredAttachment {
	const files = { fileName, thumbnailFileName: null, byteCount: null, openedAt: null };
	return {
		table,
		id,
		slot,
		...files,
		...NO_FAILURES,
		path: null,
		basePath: null,
		resendCount: 0,
		updatedAt,
		syncStatus: "pending",
	};
}

/** True for a file that the user added, and of which the device may hold the only copy. */
export function isUnsentUpload({ fileName, path, basePath }: StoredAttachment): boolean {
	return fileName !== null && path === null && basePath !== null;
}

export function buildFileName(baseName: string, slot: AttachmentSlot): string {
	return `${baseName}.${ATTACHMENT_SLOTS[slot].fileExtension}`;
}
