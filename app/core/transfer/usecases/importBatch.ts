import { buildFileName, buildPendingAttachment } from "@/app/core/attachments/attachment.model";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { recordsChanged } from "@/app/core/journal/journal.events";
import type { JournalTransaction } from "@/app/core/journal/journal.gateway";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import type { AppThunk } from "@/app/store/types";
import type { AttachmentKey } from "@/contract/attachments";
import { type RecordContent, TABLE_NAMES } from "@/contract/records";
import { IMPORT_TIMESTAMP } from "@/contract/versions";

import { countAttachments } from "../counts";
import { DamagedFileError, type SourceFile } from "../files/sourceFile";
import type { ImportBatch } from "../ImportBatch";
import { type ImportPlan, planImport } from "../planImport";
import { ProgressTracker, type TaskOptions } from "../ProgressTracker";

const WRITE_CHUNK_SIZE = 500;

export interface ImportResult extends Pick<ImportPlan, "newCounts" | "rejectedRows"> {
	damagedAttachments: AttachmentKey[];
}

function buildStoredRecord({ table, id, fields }: RecordContent): StoredRecord {
	return {
		table,
		id,
		fields,
		updated_at: IMPORT_TIMESTAMP,
		deleted_at: null,
		syncStatus: "pending",
		baseUpdatedAt: null,
		serverVersion: null,
		rejectionReason: null,
	};
}

/** Resolves to null for a damaged attachment, which must not make the rest of a backup impossible to restore. */
async function readIntactFile(file: SourceFile) {
	try {
		return await file.readContent();
	} catch (error) {
		if (error instanceof DamagedFileError) return null;
		throw error;
	}
}

/** Writes what is new in `batch` in one transaction. A failure or an abort leaves the journal unchanged. */
export function importBatch(batch: ImportBatch, task?: TaskOptions): AppThunk<Promise<ImportResult>> {
	return async (dispatch, _getState, { journal, attachmentFiles, ids, clock, screenLock }) => {
		if (batch.needsDateOrder)
			throw new RuleViolationError("Choose whether the day or the month comes first.");
		const { scope } = batch.context;
		const progress = new ProgressTracker(clock, task);
		const writtenFileNames: string[] = [];

		async function writeNewRecords(transaction: JournalTransaction): Promise<ImportResult> {
			// Planned again, because sync may have pulled some of these records since the preview.
			const { newRecords, newAttachments, newCounts, rejectedRows } = await planImport(
				batch,
				transaction,
				progress,
			);
			await progress.processChunks("Adding to your journal", newRecords, WRITE_CHUNK_SIZE, (records) =>
				transaction.putRecords(records.map(buildStoredRecord)),
			);
			const addedKeys: AttachmentKey[] = [];
			const damagedAttachments: AttachmentKey[] = [];
			await progress.processItems("Adding photos", newAttachments, async ({ file, ...key }) => {
				const bytes = await readIntactFile(file);
				(bytes ? addedKeys : damagedAttachments).push(key);
				if (!bytes) return;
				const fileName = buildFileName(ids.createId(), key.slot);
				writtenFileNames.push(fileName);
				await attachmentFiles.writeFile(scope.accountId, fileName, bytes);
				await transaction.putAttachments([buildPendingAttachment(key, fileName, IMPORT_TIMESTAMP)]);
			});
			return {
				newCounts: { ...newCounts, ...countAttachments(addedKeys) },
				rejectedRows,
				damagedAttachments,
			};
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
