import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";

/** Resolves to null when the file does not exist. */
export function resolvePhotoUri(fileName: string): AppThunk<Promise<string | null>> {
	return async (_dispatch, getState, { attachmentFiles }) =>
		attachmentFiles.resolveUri(selectJournalScope(getState()).accountId, fileName);
}
