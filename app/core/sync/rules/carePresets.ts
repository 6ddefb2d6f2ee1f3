import type { StoredRecord } from "@/app/core/journal/journal.model";
import type { ServerRecord } from "@/contract/api/sync";
import { computeImportTimestamp } from "@/contract/versions";

/** A preset's timestamp derives from its `created_at`, which tells it from the same task in an imported backup. */
export function computePresetOffsetMs(createdAt: string): number {
	return Math.floor(Date.parse(createdAt) / 1000);
}

function isUnsyncedPreset({ table, fields, updated_at, baseUpdatedAt }: StoredRecord): boolean {
	if (table !== "care_tasks" || baseUpdatedAt !== null) return false;
	return updated_at === computeImportTimestamp(null, computePresetOffsetMs(String(fields.created_at)));
}

/** True when `winner` is the tombstone of another device's task, which shares the id of the preset `local`. */
export function isPresetDeletedUnseen(local: StoredRecord, winner: ServerRecord): boolean {
	return (
		winner.deleted_at !== null &&
		winner.fields.created_at !== local.fields.created_at &&
		isUnsyncedPreset(local)
	);
}
