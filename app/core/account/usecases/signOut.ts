import type { AppThunk } from "@/app/store/types";

import { sessionClosed, startFailed } from "../account.reducer";
import { selectJournalScope } from "../account.selector";

const ERASE_FAILED_MESSAGE =
	"You’re signed out, but this phone’s copy of your journal couldn’t be erased yet.";

/** Ends the session and erases the account's database, photos and temporary files from the device. */
export function signOut(): AppThunk<Promise<void>> {
	return async (dispatch, getState, { session }) => {
		await session.beginSignOut(selectJournalScope(getState()).accountId);
		await dispatch(finishSignOut());
	};
}

/** Also runs at every signed-out start, which completes a sign-out that was interrupted by a kill. */
export function finishSignOut(): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { documents, photoPicker, session }) => {
		try {
			const accountId = await session.findPendingSignOut();
			if (accountId) {
				await dispatch(eraseAccountFiles(accountId));
				await photoPicker.deleteTemporaryFiles();
				documents.deleteExportFiles();
				documents.deletePickedFiles();
				await session.completeSignOut();
			}
			dispatch(sessionClosed());
		} catch {
			dispatch(startFailed({ message: ERASE_FAILED_MESSAGE }));
		}
	};
}

/** Can be repeated after an interruption. */
export function eraseAccountFiles(accountId: string): AppThunk<Promise<void>> {
	return async (_dispatch, _getState, { database, attachmentFiles }) => {
		await database.deleteDatabase(accountId);
		await attachmentFiles.deleteDirectory(accountId);
	};
}
