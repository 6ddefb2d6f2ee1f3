import type { RecordVersion } from "@/contract/api/sync";
import { SYNC_LIMITS } from "@/contract/limits";
import { listEditIds } from "@/contract/versions";

import type { StoredRecord } from "./journal.model";

export function pickVersion({
	fields,
	updated_at,
	deleted_at,
	edit_id,
	prior_edit_ids,
}: RecordVersion): RecordVersion {
	return { fields, updated_at, deleted_at, edit_id, prior_edit_ids };
}

export function getServerVersion(record: StoredRecord): RecordVersion | null {
	return record.syncStatus === "synced" ? pickVersion(record) : record.serverVersion;
}

/** The ids by which the server recognizes that the edit `editId` was made with knowledge of `knownVersions`. */
export function buildEditIds(editId: string, ...knownVersions: Partial<RecordVersion>[]) {
	return {
		edit_id: editId,
		prior_edit_ids: knownVersions.flatMap(listEditIds).slice(-SYNC_LIMITS.priorEditCount),
	};
}
