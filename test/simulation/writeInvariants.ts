import assert from "node:assert/strict";

import { milliseconds } from "date-fns";

import type { ServerRecord } from "@/contract/api/sync";
import { listParentKeysByRule } from "@/contract/references";
import { isPurged } from "@/contract/versions";

import type { TeamOutcome } from "./invariants";
import type { World } from "./World";
import { getMarker, getVersionId, type SavedWrite, type WriteLog } from "./WriteLog";

// The cache's 30 days, less the day by which a device's clock can be ahead.
const MIN_EVICTION_AGE_MS = milliseconds({ days: 29 });

/** A write that is not the final version must have lost to a later one, and been shown in Review. */
function assertLostVisibly(log: WriteLog, write: SavedWrite, record: ServerRecord): void {
	const { versionId, content, updatedAt } = write;
	assert(
		!log.listLineage(versionId).includes(getVersionId(record)),
		`Write ${versionId} lost to a version that it edited`,
	);
	assert(updatedAt <= record.updated_at, `Write ${versionId} lost to an earlier one`);

	if (content === "deleted" && log.revivedIds.has(record.id)) return;
	// The purge of an ancestor erases a version with no notice.
	if (log.hasDeletedAncestor(write)) return;
	if (log.rolledBackIds.has(versionId)) return;
	const isInReview = record.conflicts?.some(({ edit_id }) => edit_id === versionId);
	const hasEqualWrite = log
		.listWrites(record.id)
		.some((other) => other !== write && other.content === content);
	assert(isInReview || log.resolvedIds.has(versionId) || hasEqualWrite, `Write ${versionId} vanished unseen`);
}

export function assertNoWriteLost(log: WriteLog, { records }: TeamOutcome): void {
	const keptWrites = [...log.writes.values()].filter(({ versionId }) => !log.discardedIds.has(versionId));
	const editedIds = keptWrites.flatMap(({ parentId }) => log.listLineage(parentId));
	const usedIds = records
		.filter(({ deleted_at }) => deleted_at === null)
		.flatMap((record) => listParentKeysByRule(record, "restrict").map(({ id }) => id));
	for (const write of keptWrites.filter(({ versionId }) => !editedIds.includes(versionId))) {
		const record = records.find(({ id }) => id === write.recordId);
		assert(record, `Record ${write.recordId} never reached the server`);
		// The server undoes the delete of a record in use, which leaves nothing to restore.
		if (write.content === "deleted" && usedIds.includes(record.id)) continue;
		const survivingIds = log.listLineage(getVersionId(record));
		if (!survivingIds.includes(write.versionId)) assertLostVisibly(log, write, record);
	}
}

/** Also shows that nothing crossed teams, since each team has a log of its own. */
export function assertOnlySavedContent(log: WriteLog, { records }: TeamOutcome): void {
	for (const record of records) {
		const write = log.writes.get(getVersionId(record));
		assert(write && log.writes.has(record.id), `No user of this team saved record ${record.id}`);
		if (isPurged(record) && log.hasDeletedAncestor(write)) continue;
		// A deleted record that is in use comes back.
		if (write.content !== "deleted") assert.equal(record.deleted_at ?? getMarker(record), write.content);
	}
}

export function assertNoFalseConflict(log: WriteLog, { records }: TeamOutcome): void {
	const openIds = records
		.flatMap(({ conflicts = [] }) => conflicts)
		.filter(({ attachment, replacement }) => !attachment && !replacement)
		.map(({ edit_id }) => edit_id);
	for (const loserId of [...openIds, ...log.resolvedIds]) {
		const isConcurrent = ({ versionId }: SavedWrite) =>
			!log.listLineage(loserId).includes(versionId) && !log.listLineage(versionId).includes(loserId);
		const writes = log.listWrites(log.writes.get(loserId)!.recordId);
		assert(writes.some(isConcurrent), `Write ${loserId} is shown as a conflict, but no write was concurrent`);
	}
}

export function assertNoPhotoLost({ devices, timeMs }: World, log: WriteLog, { records }: TeamOutcome): void {
	const writes = [...log.photoWrites.values()];
	const evictableWrites = writes.filter(
		({ state, deviceIndex, updatedAt }) =>
			state === "sentBeforeRestore" &&
			devices[deviceIndex]?.wasDiskFull &&
			timeMs - Date.parse(updatedAt) > MIN_EVICTION_AGE_MS,
	);
	for (const { recordId, updatedAt } of writes) {
		// A restored server gets back neither a photo that the cache has evicted nor those that it replaced.
		if (evictableWrites.some((write) => write.recordId === recordId && write.updatedAt >= updatedAt))
			continue;
		// The purge and Discard erase a photo with its record.
		if (
			log.discardedIds.has(recordId) ||
			log.listWrites(recordId).some(({ content }) => content === "deleted")
		)
			continue;
		const storedAt = records.find(({ id }) => id === recordId)?.fields.photo_updated_at;
		assert(
			typeof storedAt === "string" && storedAt >= updatedAt,
			`A photo write of record ${recordId} is lost`,
		);
	}
}
