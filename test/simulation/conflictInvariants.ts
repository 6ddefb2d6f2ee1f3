import assert from "node:assert/strict";

import type { LosingVersion, ServerRecord } from "@/contract/api/sync";
import { listLostFields } from "@/contract/conflicts";
import { getRecordKind } from "@/contract/records";
import { isPurged, listDifferingFields } from "@/contract/versions";

import type { TeamOutcome } from "./invariants";
import { getMarker, getVersionId, type WriteLog } from "./WriteLog";

/** By the log, the fields that differ because of writes from which `loser` derives and `record` does not. */
function listExpectedLostFields(log: WriteLog, record: ServerRecord, loser: LosingVersion): string[] {
	const keptIds = log.listLineage(getVersionId(record));
	const lostIds = log.listLineage(loser.edit_id).filter((id) => !keptIds.includes(id));
	const changedNames = lostIds.flatMap((id) => log.writes.get(id)?.changedNames ?? []);
	const { fieldGroups = [] } = getRecordKind(record.table);
	const groups = fieldGroups.filter((group) => group.some((name) => changedNames.includes(name)));
	const expectedNames = changedNames.concat(...groups);
	return listDifferingFields(record.table, record, loser).filter((name) => expectedNames.includes(name));
}

/** Restore must offer all that the losing writes changed, and nothing else. */
export function assertExactLostFields(log: WriteLog, record: ServerRecord): void {
	// A purged or revived record is restored whole.
	if (isPurged(record) || log.revivedIds.has(record.id)) return;
	for (const loser of record.conflicts ?? []) {
		if (!log.writes.has(loser.edit_id)) continue;
		assert.equal(
			listLostFields(record, loser).join(),
			listExpectedLostFields(log, record, loser).join(),
			`Restoring write ${loser.edit_id} would change the wrong fields`,
		);
	}
}

/** A Restore that replaces the marker of `previous` must leave a conflict that brings it back. */
export function assertRestoreUndoable(previous: ServerRecord, restored: ServerRecord): void {
	const marker = getMarker(previous);
	const isReplaced = restored.deleted_at !== null || getMarker(restored) !== marker;
	if (previous.deleted_at !== null || marker === "null" || !isReplaced) return;
	assert(
		restored.conflicts?.some(({ fields }) => getMarker({ ...restored, fields }) === marker),
		`Restore replaced write ${getVersionId(previous)} for good`,
	);
}

/** Each photo is on its live record or in Review, unless a user who had it replaced, deleted or dismissed it. */
export function assertNoPhotoVanished(log: WriteLog, { records }: TeamOutcome): void {
	const keptPaths = records.flatMap(({ deleted_at, fields, conflicts = [] }) => [
		deleted_at === null && fields.photo_path,
		...conflicts.map(({ attachment }) => attachment?.path),
	]);
	for (const path of log.addedPhotoPaths) {
		// Discard erases a photo with its record.
		if ([...log.discardedIds].some((recordId) => path.includes(recordId))) continue;
		assert(keptPaths.includes(path) || log.releasedPhotoPaths.has(path), `Photo ${path} vanished unseen`);
	}
}
