import {
	buildPendingAttachment,
	isUnsentUpload,
	NO_FAILURES,
	type StoredAttachment,
} from "@/app/core/attachments/attachment.model";
import type { AttachmentKey, AttachmentState } from "@/contract/attachments";
import { areDifferentImports } from "@/contract/versions";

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

	const isUnacknowledgedUpload = local.fileName !== null && local.path === null;
	const isRemoval = local.fileName === null && local.path === null;
	if (remote.updatedAt !== null && areDifferentImports(local.updatedAt, remote.updatedAt)) {
		// The upload makes the server pin the slot against either device's undo.
		if (isUnacknowledgedUpload) return local;
		if (isRemoval && remote.path !== null) return adoptServerAttachment(key, local, remote);
	}

	const isLocalLater = remote.updatedAt === null || local.updatedAt > remote.updatedAt;
	if (isLocalLater && (local.fileName !== null || isRemoval)) {
		// A synced attachment can be later only if the server lost it, to a restore or a purge.
		return local.syncStatus === "synced" ? { ...local, syncStatus: "pending" } : local;
	}

	// On a tie, the server's content may be this upload or another device's. The upload's response tells which.
	if (isUnacknowledgedUpload && local.updatedAt === remote.updatedAt) return local;
	return adoptServerAttachment(key, local, remote);
}
