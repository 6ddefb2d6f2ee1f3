import { z } from "zod";

import { selectJournalScope } from "@/app/core/account/account.selector";
import { readBagDraft } from "@/app/core/bags/bagDraft";
import { listLosingFiles } from "@/app/core/sync/review/losingFiles";
import type { AppThunk } from "@/app/store/types";

export const DRAFT_FILE_PREFIX = "draft-";
const LAST_CLEANUP_KEY = "lastPhotoCleanupMs";
const CLEANUP_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Deletes the account's files that no row, conflict or draft refers to. */
export function deleteUnusedAttachmentFiles(): AppThunk<Promise<void>> {
	return async (_dispatch, getState, { attachmentFiles, keyValues, shots, syncStore }) => {
		const scope = selectJournalScope(getState());
		// Files first: each is written inside the transaction that adds its row, which the read below waits for.
		const fileNames = await attachmentFiles.listFileNames(scope.accountId);
		const usedNames = await syncStore.runTransaction(scope, async (transaction) => {
			const losingNames = (await listLosingFiles(transaction)).map(({ fileName }) => fileName);
			return new Set([...losingNames, ...(await transaction.listAttachmentFileNames())]);
		});
		const bagDraft = await readBagDraft(keyValues, scope.accountId);
		const isInBagDraft = (fileName: string) =>
			bagDraft?.isPickingPhoto || bagDraft?.changes.draftPhotoFileName === fileName;
		for (const fileName of fileNames) {
			const isUsed = fileName.startsWith(DRAFT_FILE_PREFIX)
				? isInBagDraft(fileName) || (await shots.isDraftFileInUse(scope.accountId, fileName))
				: usedNames.has(fileName);
			if (!isUsed) await attachmentFiles.deleteFile(scope.accountId, fileName);
		}
	};
}

/** The clean-up lists every file, which is too slow to do after each sync. */
export function deleteUnusedAttachmentFilesDaily(): AppThunk<Promise<void>> {
	return async (dispatch, getState, { clock, keyValues }) => {
		const { accountId } = selectJournalScope(getState());
		const lastCleanupMs = await keyValues.readValue({ accountId }, LAST_CLEANUP_KEY, z.number());
		if (Math.abs(clock.getTime() - (lastCleanupMs ?? 0)) < CLEANUP_INTERVAL_MS) return;
		await dispatch(deleteUnusedAttachmentFiles());
		await keyValues.writeValue({ accountId }, LAST_CLEANUP_KEY, clock.getTime());
	};
}
