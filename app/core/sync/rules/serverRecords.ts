import type { StoredRecord } from "@/app/core/journal/journal.model";
import { pickVersion } from "@/app/core/journal/recordVersions";
import type { ServerRecord } from "@/contract/api/sync";
import { listUnknownConflicts } from "@/contract/conflicts";
import { isPurged } from "@/contract/versions";

/** Replaces the device's record with the server's. */
function adoptServerRecord(local: StoredRecord | undefined, remote: ServerRecord): StoredRecord {
	return {
		...remote,
		// A shot saved here may still need a purged parent's fields. The device's own purge erases them.
		fields: local && isPurged(remote) ? local.fields : remote.fields,
		syncStatus: "synced",
		baseUpdatedAt: remote.updated_at,
		serverVersion: null,
		rejectionReason: null,
	};
}

function mergeConflicts(local: StoredRecord, remote: ServerRecord) {
	const { conflicts = [] } = remote;
	const unsentConflicts = listUnknownConflicts(local, remote).filter(({ edit_id }) =>
		conflicts.every((conflict) => conflict.edit_id !== edit_id),
	);
	return [
		...conflicts.filter(({ edit_id }) => !local.resolvedEditIds?.includes(edit_id)),
		...unsentConflicts,
	];
}

/** A synced record is replaced without comparing timestamps. Any other keeps the server's version beside it. */
export function mergeServerRecord(local: StoredRecord | undefined, remote: ServerRecord): StoredRecord {
	if (!local || local.syncStatus === "synced") return adoptServerRecord(local, remote);
	const { serverVersion } = local;
	// A restored server can lack a version that it once acknowledged, which Discard would send back.
	const isRolledBack = serverVersion !== null && serverVersion.updated_at > remote.updated_at;
	return {
		...local,
		serverVersion: isRolledBack ? serverVersion : pickVersion(remote),
		conflicts: mergeConflicts(local, remote),
	};
}
