import {
	buildPendingAttachment,
	isUnsentUpload,
	NO_FAILURES,
	type StoredAttachment,
} from "@/app/core/attachments/attachment.model";
import type { AttachmentKey, AttachmentState } from "@/contract/attachments";
import { isUndoableTimestamp, PINNED_IMPORT_TIMESTAMP } from "@/contract/versions";

/** Keeps the device's files only if they are the server's content. Null when the slot was never written. */
function adoptServerAttachment(
	key: AttachmentKey,
	local: StoredAttachment | undefined,
	{ path, updatedAt }: AttachmentState,
): StoredAttachment | null {
	if (updatedAt === null) return null;
	const base = path !== null && local?.path === path ? local : buildPendingAttachment(key, null, updatedAt);
	return { ...base, ...NO_FAILURES, path, updatedAt, syncStatus: "synced" };
}

/**
 * Returns the device's next row for `key`, given the slot's state on the server. The later write wins.
 * Only this function marks an attachment as synced, so that a checkpoint always covers the acknowledgement.
 */
export function mergeServerAttachment(
	key: AttachmentKey,
	local: StoredAttachment | undefined,
	remote: AttachmentState,
): StoredAttachment | null {
	if (!local) return adoptServerAttachment(key, local, remote);
	if (local.resendCount > 0) {
		// A restored server that shows another file may never have had this one, which is then unsent again.
		const path = local.path === remote.path ? local.path : null;
		return mergeServerAttachment(key, { ...local, path, resendCount: 0 }, remote);
	}
	// It is sent even if it loses, so that the server keeps it for Review.
	if (isUnsentUpload(local)) return local;

	const isLocalLater = remote.updatedAt === null || local.updatedAt > remote.updatedAt;
	const isRemoval = local.fileName === null && local.path === null;
	if (isLocalLater && (local.fileName !== null || isRemoval)) {
		// A synced attachment can be later only if the server lost it, to a restore or a purge.
		return local.syncStatus === "synced" ? { ...local, syncStatus: "pending" } : local;
	}

	const isUnacknowledgedUpload = local.fileName !== null && local.path === null;
	const isRemoteUndone =
		remote.path === null && remote.updatedAt !== null && isUndoableTimestamp(remote.updatedAt);
	// Another device's undo does not remove the file that this one imported.
	if (isUnacknowledgedUpload && isRemoteUndone) return { ...local, updatedAt: PINNED_IMPORT_TIMESTAMP };
	// On a tie, the server's content may be this upload or another device's. The upload's response tells which.
	if (isUnacknowledgedUpload && local.updatedAt === remote.updatedAt) return local;
	return adoptServerAttachment(key, local, remote);
}
