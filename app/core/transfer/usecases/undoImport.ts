import { buildPendingAttachment } from "@/app/core/attachments/attachment.model";
import type { JournalWriter } from "@/app/core/journal/JournalWriter";
import type { JournalTransaction } from "@/app/core/journal/journal.gateway";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import type { AppThunk } from "@/app/store/types";
import { type AttachmentKey, listAttachmentKeys } from "@/contract/attachments";
import { TABLE_NAMES } from "@/contract/records";
import { computeImportTimestamp, isImportTimestamp } from "@/contract/versions";

import { createEmptyCounts } from "../counts";
import { deletePastImport, listWrittenVersions, type WrittenVersion } from "../importHistory";
import { buildImportVersion, UNDO_OFFSET_MS } from "../importVersions";
import { ProgressTracker, type TaskOptions } from "../ProgressTracker";
import type { JournalCounts } from "../snapshot.gateway";

const CHUNK_SIZE = 500;
const STEP_LABEL = "Undoing the import";

export interface UndoResult {
	removedCounts: JournalCounts;
	/** The records that were edited since the import, or that another record uses. */
	keptCounts: JournalCounts;
}

/** `versions` are of one table. Records that are already deleted are in neither list. */
async function partitionRecords(transaction: JournalTransaction, versions: WrittenVersion[]) {
	const timestampsById = new Map(versions.map(({ id, updated_at }) => [id, updated_at]));
	const isAfterImport = (id: string, timestamp: string) => timestamp > (timestampsById.get(id) ?? "");
	const attachments = await transaction.findAttachments(versions.flatMap(listAttachmentKeys));
	const idsWithEditedAttachment = new Set(
		attachments
			.filter(({ id, updatedAt }) => !isImportTimestamp(updatedAt) && isAfterImport(id, updatedAt))
			.map(({ id }) => id),
	);

	const removable: StoredRecord[] = [];
	const kept: StoredRecord[] = [];
	for (const record of await transaction.findRecords(versions)) {
		if (record.deleted_at !== null) continue;
		const isImportedVersion = record.updated_at === timestampsById.get(record.id);
		const isEdited = !isImportedVersion || idsWithEditedAttachment.has(record.id);
		const isKept = isEdited || (await transaction.isReferenced(record, ["restrict", "cascade", "unlink"]));
		(isKept ? kept : removable).push(record);
	}
	return { removable, kept };
}

async function removeRecords(writer: JournalWriter, records: StoredRecord[]) {
	const tombstones: StoredRecord[] = [];
	for (const record of records) {
		writer.changedTables.add(record.table);
		if (isImportTimestamp(record.updated_at)) {
			const content = { ...record, deleted_at: writer.currentTimestamp };
			tombstones.push(buildImportVersion(content, record, UNDO_OFFSET_MS));
		} else {
			// The import restored it, so it returns to being a record that the user deleted.
			await writer.deleteRecord({ table: record.table, id: record.id });
		}
	}
	await writer.transaction.putRecords(tombstones);
}

/** Resolves to false if the attachment was replaced, removed or pinned since `timestamp`, and so stays as it is. */
async function removeAttachment(
	writer: JournalWriter,
	key: AttachmentKey,
	timestamp: string,
): Promise<boolean> {
	const [stored] = await writer.transaction.findAttachments([key]);
	if (stored?.updatedAt !== timestamp) return false;
	const updatedAt = computeImportTimestamp(timestamp, UNDO_OFFSET_MS);
	// A restored attachment's removal can win over another device's file, which `basePath` then keeps for Review.
	const basePath = isImportTimestamp(timestamp) ? null : (stored.path ?? stored.basePath);
	await writer.transaction.putAttachments([{ ...buildPendingAttachment(key, null, updatedAt), basePath }]);
	writer.changedTables.add(key.table);
	return true;
}

/** Deletes, in one transaction, what the import `importId` wrote and nobody has edited or used since. */
export function undoImport(importId: string, task?: TaskOptions): AppThunk<Promise<UndoResult>> {
	return async (dispatch, _getState, { clock, screenLock }) => {
		const progress = new ProgressTracker(clock, task);
		const result = { removedCounts: createEmptyCounts(), keptCounts: createEmptyCounts() };

		async function removeImport(writer: JournalWriter) {
			const versions = await listWrittenVersions(writer.transaction, importId);
			// Children first, so that a parent is in use only if something that stays refers to it.
			for (const table of [...TABLE_NAMES].reverse()) {
				const tableVersions = versions.filter((version) => version.table === table && !version.slot);
				await progress.processChunks(STEP_LABEL, tableVersions, CHUNK_SIZE, async (chunk) => {
					const { removable, kept } = await partitionRecords(writer.transaction, chunk);
					await removeRecords(writer, removable);
					result.removedCounts[table] += removable.length;
					result.keptCounts[table] += kept.length;
				});
			}
			const attachments = versions.flatMap(({ slot, ...version }) => (slot ? { ...version, slot } : []));
			await progress.processItems(STEP_LABEL, attachments, async ({ updated_at, ...key }) => {
				if (await removeAttachment(writer, key, updated_at)) result.removedCounts[`${key.slot}s`] += 1;
			});
			await deletePastImport(writer.transaction, importId);
		}

		const allowScreenLock = screenLock.preventScreenLock();
		await dispatch(writeJournal(removeImport)).finally(allowScreenLock);
		return result;
	};
}
