import type { RecordVersion } from "./api/sync";
import { ATTACHMENT_FIELD_NAMES } from "./attachments";
import { SYNC_LIMITS } from "./limits";
import { FIELD_DEFAULTS, FIELD_NAMES, TABLE_NAMES, type TableName } from "./records";

/** Older than any edit, so an import on any device loses to every later edit or delete of the same record. */
export const IMPORT_TIMESTAMP = "2000-01-01T00:00:00.000Z";

/** The timestamp of what more than one device imported. No undo removes it. */
export const PINNED_IMPORT_TIMESTAMP = "2000-02-29T00:00:00.000Z";

export const IMPORT_TIMESTAMP_LIMIT = "2000-03-01T00:00:00.000Z";

const MAX_IMPORT_SPAN_MS = 8;

/** The timestamp of an import or its undo, which loses to any edit. It is at least 1 ms after `previousTimestamp`. */
export function computeImportTimestamp(previousTimestamp: string | null, offsetMs: number): string {
	const baseTimestamp = previousTimestamp ?? IMPORT_TIMESTAMP;
	return computeEditTimestamp(Date.parse(baseTimestamp) + offsetMs, baseTimestamp);
}

/**
 * True when two timestamps of an attachment belong to different imports, and neither is pinned. An import has a random
 * offset, whereas its undo, and the device's further imports and undos until that has synced, each add 1 ms.
 */
export function areDifferentImports(leftTimestamp: string, rightTimestamp: string): boolean {
	const isUnpinned = leftTimestamp < PINNED_IMPORT_TIMESTAMP && rightTimestamp < PINNED_IMPORT_TIMESTAMP;
	return isUnpinned && Math.abs(Date.parse(leftTimestamp) - Date.parse(rightTimestamp)) > MAX_IMPORT_SPAN_MS;
}

export function isImportTimestamp(timestamp: string): boolean {
	return timestamp < IMPORT_TIMESTAMP_LIMIT;
}

/** True for the timestamp of an import that the device that made it may still undo. */
export function isUndoableTimestamp(timestamp: string): boolean {
	return timestamp > IMPORT_TIMESTAMP && timestamp < PINNED_IMPORT_TIMESTAMP;
}

/** A user's delete has the current time as `updated_at`. An undo has an import's. */
export function isUndone({ deleted_at, updated_at }: RecordVersion): boolean {
	return deleted_at !== null && isImportTimestamp(updated_at);
}

/** The version of an import or an undo has no `edit_id`, so a later one lists it in `prior_edit_ids` by this id. */
export function formatImportVersionId({ updated_at }: RecordVersion): string {
	return `import-${Date.parse(updated_at)}`;
}

/** A purged tombstone keeps only its id and its timestamps. */
export function isPurged({ fields, deleted_at }: RecordVersion): boolean {
	return deleted_at !== null && Object.keys(fields).length === 0;
}

/** Tombstones that were deleted before the returned timestamp are due to be purged. */
export function computePurgeThreshold(nowMs: number): string {
	return new Date(nowMs - SYNC_LIMITS.tombstoneRetentionDays * 24 * 60 * 60 * 1000).toISOString();
}

/** An edit is always later than the version it replaces, whatever the device's clock says. */
export function computeEditTimestamp(correctedTimeMs: number, previousTimestamp: string | null): string {
	const earliestMs = previousTimestamp === null ? 0 : Date.parse(previousTimestamp) + 1;
	return new Date(Math.max(correctedTimeMs, earliestMs)).toISOString();
}

export function isClockAhead(timestamp: string, serverTimeMs: number): boolean {
	return Date.parse(timestamp) > serverTimeMs + SYNC_LIMITS.clockAheadMs;
}

/** Lists the edits that a version accounts for, its own last. */
export function listEditIds({ edit_id, prior_edit_ids = [] }: Partial<RecordVersion>): string[] {
	return edit_id === undefined ? prior_edit_ids : [...prior_edit_ids, edit_id];
}

function isArrayOrObject(value: unknown): value is Record<string, unknown> {
	return typeof value === "object" && value !== null;
}

/** Compares two JSON values at every depth. A missing value equals null, and the order of keys is ignored. */
export function isSameValue(left: unknown = null, right: unknown = null): boolean {
	if (!isArrayOrObject(left) || !isArrayOrObject(right)) return left === right;
	if (Array.isArray(left) && Array.isArray(right)) {
		return left.length === right.length && left.every((item, index) => isSameValue(item, right[index]));
	}
	if (Array.isArray(left) || Array.isArray(right)) return false;
	return Object.keys({ ...left, ...right }).every((key) => isSameValue(left[key], right[key]));
}

/** Lists the fields, known or not, that saving `version` would change in `current`. */
export function listDifferingFields(table: TableName, current: RecordVersion, version: RecordVersion) {
	const currentFields = { ...FIELD_DEFAULTS[table], ...current.fields };
	return Object.keys(version.fields).filter(
		(name) =>
			!ATTACHMENT_FIELD_NAMES.includes(name) && !isSameValue(currentFields[name], version.fields[name]),
	);
}

/** Undoes the deletion of a record that is still in use. A kind that can be retired comes back retired. */
export function undeleteRecord<Version extends RecordVersion & { table: TableName }>(
	record: Version,
): Version {
	const { table, fields, deleted_at } = record;
	if (!FIELD_NAMES[table].includes("retired_at")) return { ...record, deleted_at: null };
	return { ...record, deleted_at: null, fields: { ...fields, retired_at: fields.retired_at ?? deleted_at } };
}

/** Records are pushed by ascending rank: a parent is written before its children, and deleted after them. */
export function getPushRank({ table, deleted_at }: { table: TableName; deleted_at: string | null }): number {
	const tableIndex = TABLE_NAMES.indexOf(table);
	return deleted_at === null ? tableIndex : 2 * TABLE_NAMES.length - tableIndex;
}
