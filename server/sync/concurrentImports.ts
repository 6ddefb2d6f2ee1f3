import type { RecordVersion } from "@/contract/api/sync";
import { formatImportVersionId, isImportTimestamp, isUndone } from "@/contract/versions";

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
