import type { StoredPhoto } from "@/app/core/journal/journal.model";
import type { PhotoState } from "@/contract/api/photos";

/** Keeps the device's files only if they are the server's photo. Null when the shot never had a photo. */
function adoptServerPhoto(
	shotId: string,
	local: StoredPhoto | undefined,
	remote: PhotoState,
): StoredPhoto | null {
	const { photo_path: photoPath, photo_updated_at: updatedAt } = remote;
	if (updatedAt === null) return null;
	const { fileName = null, thumbnailFileName = null } =
		photoPath !== null && local?.photoPath === photoPath ? local : {};
	return { shotId, fileName, thumbnailFileName, photoPath, updatedAt, syncStatus: "synced" };
}

/**
 * Returns the device's next photo row, given the photo state of a shot from the server. The later write wins.
 * Only this function marks a photo as synced, so that a checkpoint always covers the acknowledgement.
 */
export function mergeServerPhoto(
	shotId: string,
	local: StoredPhoto | undefined,
	remote: PhotoState,
): StoredPhoto | null {
	if (!local) return adoptServerPhoto(shotId, local, remote);

	const isLocalLater = remote.photo_updated_at === null || local.updatedAt > remote.photo_updated_at;
	const isRemoval = local.fileName === null && local.photoPath === null;
	if (isLocalLater && (local.fileName !== null || isRemoval)) {
		// A synced photo can be later only if the server lost it, to a restore or a purge.
		return local.syncStatus === "synced" ? { ...local, syncStatus: "pending" } : local;
	}

	// On a tie, the server's photo may be this upload or another device's. The upload's response tells which.
	const isUnacknowledgedUpload = local.fileName !== null && local.photoPath === null;
	if (isUnacknowledgedUpload && local.updatedAt === remote.photo_updated_at) return local;
	return adoptServerPhoto(shotId, local, remote);
}
