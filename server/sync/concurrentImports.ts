import type { RecordVersion } from "@/contract/api/sync";
import type { AttachmentState } from "@/contract/attachments";
import {
	areDifferentImports,
	formatImportVersionId,
	isImportTimestamp,
	isUndone,
	PINNED_IMPORT_TIMESTAMP,
} from "@/contract/versions";

function isImported({ deleted_at, updated_at }: RecordVersion): boolean {
	return deleted_at === null && isImportTimestamp(updated_at);
}

/** True when `version` is `imported` itself, or was written over it. */
function derivesFromImport(version: RecordVersion, imported: RecordVersion): boolean {
	const { updated_at, prior_edit_ids = [] } = version;
	return updated_at === imported.updated_at || prior_edit_ids.includes(formatImportVersionId(imported));
}

/** True when two devices have each imported the record. */
export function isRepeatedImport(pushed: RecordVersion, stored: RecordVersion | undefined): boolean {
	if (!stored || !isImported(pushed) || !isImported(stored)) return false;
	const [earlier, later] = pushed.updated_at < stored.updated_at ? [pushed, stored] : [stored, pushed];
	return !derivesFromImport(later, earlier);
}

/** True when `version` is an import, and `tombstone` is the undo of a different import of the record. */
export function isUndoOfOtherImport(tombstone: RecordVersion, version: RecordVersion): boolean {
	return isUndone(tombstone) && isImported(version) && !derivesFromImport(tombstone, version);
}

/**
 * Returns a slot's next state. The later write wins, and `stored` on a tie, but an undo removes only its own import's
 * file, and a second import pins the stored file without replacing it.
 */
export function resolveAttachmentState(
	written: AttachmentState & { updatedAt: string },
	stored: AttachmentState,
): AttachmentState {
	if (stored.updatedAt === null) return written;
	const isLater = written.updatedAt > stored.updatedAt;
	const isOtherImport = areDifferentImports(written.updatedAt, stored.updatedAt);
	const isPin = written.updatedAt === PINNED_IMPORT_TIMESTAMP && isLater;
	if (stored.path !== null && (isOtherImport || isPin))
		return written.path === null ? stored : { ...stored, updatedAt: PINNED_IMPORT_TIMESTAMP };
	// Devices adopt only a later state, so a file that outlives a later undo needs a new timestamp.
	if (isOtherImport && !isLater && written.path !== null)
		return { ...written, updatedAt: PINNED_IMPORT_TIMESTAMP };
	return isLater ? written : stored;
}
