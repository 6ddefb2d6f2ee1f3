import type { StoredRecord } from "@/app/core/journal/journal.model";
import type { ServerRecord } from "@/contract/api/sync";
import { computeImportTimestamp } from "@/contract/versions";

/** `addPresetTask` creates its task at the time of its version. A task from a backup was created earlier. */
function isUnsyncedPreset({ table, fields, updated_at, baseUpdatedAt }: StoredRecord): boolean {
	if (table !== "care_tasks" || baseUpdatedAt !== null) return false;
	return updated_at === computeImportTimestamp(Date.parse(String(fields.created_at)), null);
}

/** True when `winner` is the tombstone of another device's task, which shares the id of the preset `local`. */
export function isPresetDeletedUnseen(local: StoredRecord, winner: ServerRecord): boolean {
	return (
		winner.deleted_at !== null &&
		winner.fields.created_at !== local.fields.created_at &&
		isUnsyncedPreset(local)
	);
}
