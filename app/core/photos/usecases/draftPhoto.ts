import { selectJournalScope } from "@/app/core/account/account.selector";
import { getSeenPath } from "@/app/core/attachments/seenPath";
import { DRAFT_FILE_PREFIX } from "@/app/core/attachments/usecases/deleteUnusedAttachmentFiles";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import type { JournalWriter } from "@/app/core/journal/JournalWriter";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { AppThunk } from "@/app/store/types";
import type { RecordFields, RecordKey } from "@/contract/records";

import type { PhotoFormValues } from "../photo.model";
import type { PhotoSource } from "../photoCapture.gateway";

function importDraftPhoto(getTemporaryUri: () => Promise<string | null>): AppThunk<Promise<string | null>> {
	return async (dispatch, getState, { attachmentFiles, photoPicker, ids }) => {
		try {
			const temporaryUri = await getTemporaryUri();
			if (temporaryUri === null) return null;
			const fileName = `${DRAFT_FILE_PREFIX}${ids.createId()}.jpg`;
			await attachmentFiles.importFile(selectJournalScope(getState()).accountId, fileName, temporaryUri);
			return fileName;
		} finally {
			// After a failure, the next pick or the sign-out deletes them.
			await photoPicker
				.deleteTemporaryFiles()
				.catch((error: unknown) => dispatch(logFailure("photo picker clean-up", error)));
		}
	};
}

/** Resolves to the name of the draft's file, or to null when the user cancels. */
export function pickDraftPhoto(source: PhotoSource): AppThunk<Promise<string | null>> {
	return (dispatch, _getState, { photoPicker }) =>
		dispatch(importDraftPhoto(() => photoPicker.pickPhoto(source)));
}

/** Like `pickDraftPhoto`, for a picker that finished after the system had killed the app. */
export function recoverDraftPhoto(): AppThunk<Promise<string | null>> {
	return (dispatch, _getState, { photoPicker }) =>
		dispatch(importDraftPhoto(() => photoPicker.recoverInterruptedPhoto())).catch((error: unknown) => {
			// The draft must open even when the interrupted photo cannot be read.
			dispatch(logFailure("photo recovery", error));
			return null;
		});
}

/** Resolves to the name of a permanent copy. A draft keeps its file, in case the save then fails. */
export function copyPhotoFile(sourceFileName: string): AppThunk<Promise<string>> {
	return async (_dispatch, getState, { attachmentFiles, ids }) => {
		const { accountId } = selectJournalScope(getState());
		const sourceUri = await attachmentFiles.resolveUri(accountId, sourceFileName);
		if (sourceUri === null) {
			throw new RuleViolationError("The photo is no longer on this phone. Remove it or add it again.");
		}
		const fileName = `${ids.createId()}.jpg`;
		await attachmentFiles.importFile(accountId, fileName, sourceUri);
		return fileName;
	};
}

/** `originalFields` are the record's as its form loaded them. */
export function writeFormPhoto(
	writer: JournalWriter,
	recordKey: RecordKey,
	{ draftPhotoFileName, isSavedPhotoRemoved }: PhotoFormValues,
	originalFields: RecordFields,
): AppThunk<Promise<void>> {
	return async (dispatch) => {
		if (draftPhotoFileName === null && !isSavedPhotoRemoved) return;
		// Copied within the transaction, so the clean-up never finds the copy without its row.
		const fileName = draftPhotoFileName === null ? null : await dispatch(copyPhotoFile(draftPhotoFileName));
		await writer.setAttachment(
			{ ...recordKey, slot: "photo" },
			fileName,
			getSeenPath(originalFields, "photo"),
		);
	};
}

export function deleteDraftPhoto(draftFileName: string | null): AppThunk<Promise<void>> {
	return async (_dispatch, getState, { attachmentFiles }) => {
		if (draftFileName === null) return;
		const { accountId } = selectJournalScope(getState());
		// A leftover file only takes up space, so the action that released it still succeeds.
		await attachmentFiles.deleteFile(accountId, draftFileName).catch(() => undefined);
	};
}
