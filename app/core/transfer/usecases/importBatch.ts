import { buildFileName, buildPendingAttachment } from "@/app/core/attachments/attachment.model";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { recordsChanged } from "@/app/core/journal/journal.events";
import type { JournalTransaction } from "@/app/core/journal/journal.gateway";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import type { JournalWriter } from "@/app/core/journal/JournalWriter";
import { createJournalWriter } from "@/app/core/journal/usecases/writeJournal";
import type { AppThunk } from "@/app/store/types";
import type { AttachmentKey } from "@/contract/attachments";
import { formatRecordKey, indexByRecordKey, type RecordContent, TABLE_NAMES } from "@/contract/records";
import { isImportTimestamp, isUndone, PINNED_IMPORT_TIMESTAMP } from "@/contract/versions";

import { countAttachments, formatJournalCounts } from "../counts";
import { DamagedFileError, type SourceFile } from "../files/sourceFile";
import { addPastImport, type PastImport, type WrittenVersion } from "../importHistory";
import {
	buildImportVersion,
	buildPinnedVersion,
	computeAttachmentTimestamp,
	computeImportOffsetMs,
	computePinnedAttachmentTimestamp,
	isAttachmentRemovedByUser,
} from "../importVersions";
import type { BatchAttachment } from "../plan/plan.model";
import { type ImportPlan, planImport } from "../planImport";
import { ProgressTracker, type TaskOptions } from "../ProgressTracker";
import type { ImportPreview } from "./previewImport";

const WRITE_CHUNK_SIZE = 1000;
const PIN_STEP_LABEL = "Keeping what is already here";

export interface ImportResult extends Pick<ImportPlan, "newCounts" | "rejectedRows"> {
	damagedAttachments: AttachmentKey[];
	/** Null when nothing was written. */
	pastImport: PastImport | null;
}

/** `records` are of one table. Restoring a record that the user deleted is an edit, which wins over that delete. */
async function writeRecords(
	writer: JournalWriter,
	records: RecordContent[],
	offsetMs: number,
): Promise<WrittenVersion[]> {
	const { transaction } = writer;
	const tombstones = indexByRecordKey(await transaction.findRecords(records));
	const importedRecords: StoredRecord[] = [];
	const restoredRecords: RecordContent[] = [];
	for (const record of records) {
		const tombstone = tombstones.get(formatRecordKey(record));
		if (tombstone && !isUndone(tombstone)) restoredRecords.push(record);
		else importedRecords.push(buildImportVersion({ ...record, deleted_at: null }, tombstone, offsetMs));
	}
	await transaction.putRecords(importedRecords);
	for (const { table, id, fields } of restoredRecords) await writer.createRecord(table, id, fields);
	const versions = [...importedRecords, ...(await transaction.findRecords(restoredRecords))];
	return versions.map(({ table, id, updated_at }) => ({ table, id, updated_at }));
}

/** Resolves to null for a damaged attachment, which must not make the rest of a backup impossible to restore. */
async function readIntactFile(file: SourceFile, progress: ProgressTracker) {
	try {
		return await file.readContent(progress);
	} catch (error) {
		if (error instanceof DamagedFileError) return null;
		throw error;
	}
}

/**
 * Writes what is new in `batch` in one transaction, and lists it under `title` for an undo.
 * A failure or an abort leaves the journal unchanged.
 */
export function importBatch(
	{ batch, plan: previewPlan, revision }: ImportPreview,
	title: string,
	task?: TaskOptions,
): AppThunk<Promise<ImportResult>> {
	return async (dispatch, _getState, { journal, attachmentFiles, ids, clock, screenLock }) => {
		if (batch.needsDateOrder)
			throw new RuleViolationError("Choose whether the day or the month comes first.");
		const { scope } = batch.context;
		const progress = new ProgressTracker(clock, task);
		const importId = ids.createId();
		const offsetMs = computeImportOffsetMs(importId);
		const writtenFileNames: string[] = [];

		/**
		 * Resolves to the stored timestamp, or null if `file` is damaged. A null `importTimestamp` writes an edit, which
		 * wins over the user's removal of the attachment.
		 */
		async function writeAttachment(
			writer: JournalWriter,
			{ file, ...key }: BatchAttachment,
			importTimestamp: string | null,
		) {
			const bytes = await readIntactFile(file, progress);
			if (!bytes) return null;
			const fileName = buildFileName(ids.createId(), key.slot);
			writtenFileNames.push(fileName);
			await attachmentFiles.writeFile(scope.accountId, fileName, bytes);
			if (importTimestamp === null) {
				await writer.setAttachment(key, fileName);
				const [restored] = await writer.transaction.findAttachments([key]);
				return restored!.updatedAt;
			}
			await writer.transaction.putAttachments([buildPendingAttachment(key, fileName, importTimestamp)]);
			return importTimestamp;
		}

		async function writeNewRecords(transaction: JournalTransaction): Promise<ImportResult> {
			// Sync may have pulled some of these records since the preview.
			const isPreviewCurrent = (await transaction.readRevision()) === revision;
			const plan = isPreviewCurrent ? previewPlan : await planImport(batch, transaction, progress);
			const { newRecords, pinnedRecords, newAttachments, pinnedAttachments, newCounts, rejectedRows } = plan;
			const writer = await createJournalWriter(transaction, scope, { clock, ids });
			const versions: WrittenVersion[] = [];
			for (const table of TABLE_NAMES) {
				const tableRecords = newRecords.filter((record) => record.table === table);
				await progress.processChunks(
					"Adding to your journal",
					tableRecords,
					WRITE_CHUNK_SIZE,
					async (chunk) => versions.push(...(await writeRecords(writer, chunk, offsetMs))),
				);
			}
			await progress.processChunks(PIN_STEP_LABEL, pinnedRecords, WRITE_CHUNK_SIZE, (chunk) =>
				transaction.putRecords(chunk.map(buildPinnedVersion)),
			);
			await progress.processItems(PIN_STEP_LABEL, pinnedAttachments, (attachment) =>
				writeAttachment(writer, attachment, PINNED_IMPORT_TIMESTAMP),
			);
			const newRecordIds = new Set(versions.map(({ id }) => id));
			const restoredVersions = versions.filter(({ updated_at }) => !isImportTimestamp(updated_at));
			const restoredRecordIds = new Set(restoredVersions.map(({ id }) => id));
			const addedKeys: AttachmentKey[] = [];
			const damagedAttachments: AttachmentKey[] = [];
			await progress.processItems(
				"Adding photos and curves",
				newAttachments,
				async ({ file, previous, ...key }) => {
					// An undo removes the attachment of a new record only with that record.
					const isUndoable = !newRecordIds.has(key.id);
					const importTimestamp = isUndoable
						? computeAttachmentTimestamp(previous, offsetMs)
						: computePinnedAttachmentTimestamp(previous);
					// A delete erases an unsent attachment's row, so without `previous` the server may still hold a removal.
					const isRestored = previous ? isAttachmentRemovedByUser(previous) : restoredRecordIds.has(key.id);
					const updated_at = await writeAttachment(
						writer,
						{ ...key, file },
						isRestored ? null : importTimestamp,
					);
					const isWritten = updated_at !== null;
					(isWritten ? addedKeys : damagedAttachments).push(key);
					if (isWritten && isUndoable) versions.push({ ...key, updated_at });
				},
			);
			const addedCounts = { ...newCounts, ...countAttachments(addedKeys) };
			let pastImport: PastImport | null = null;
			if (versions.length > 0) {
				const summary = formatJournalCounts(addedCounts);
				pastImport = { id: importId, title, importedAt: writer.currentTimestamp, summary };
				await addPastImport(transaction, pastImport, versions);
			}
			return { newCounts: addedCounts, rejectedRows, damagedAttachments, pastImport };
		}

		const allowScreenLock = screenLock.preventScreenLock();
		const result = await journal
			.runTransaction(scope, writeNewRecords)
			.catch(async (error: unknown) => {
				for (const fileName of writtenFileNames) await attachmentFiles.deleteFile(scope.accountId, fileName);
				throw error;
			})
			.finally(allowScreenLock);
		dispatch(recordsChanged({ tables: TABLE_NAMES, origin: "user" }));
		return result;
	};
}
