import type { StoredRecord } from "@/app/core/journal/journal.model";
import { getServerVersion } from "@/app/core/journal/recordVersions";
import { SYNC_LIMITS } from "@/contract/limits";
import { computeEditTimestamp, IMPORT_TIMESTAMP, listEditIds } from "@/contract/versions";

/**
 * Builds the version that an import or its undo writes over `previous`. It is only a millisecond later and is no
 * edit, so it loses without a conflict to whatever a user has done to the record on any device.
 */
export function buildImportVersion(
	{ table, id, fields, deleted_at }: Pick<StoredRecord, "table" | "id" | "fields" | "deleted_at">,
	previous: StoredRecord | undefined,
): StoredRecord {
	return {
		table,
		id,
		fields,
		updated_at: computeEditTimestamp(Date.parse(IMPORT_TIMESTAMP), previous?.updated_at ?? null),
		deleted_at,
		prior_edit_ids: previous && listEditIds(previous).slice(-SYNC_LIMITS.priorEditCount),
		syncStatus: "pending",
		baseUpdatedAt: null,
		serverVersion: previous ? getServerVersion(previous) : null,
		rejectionReason: null,
	};
}
