import { selectJournalScope } from "@/app/core/account/account.selector";
import { uploadAttachments } from "@/app/core/attachments/usecases/uploadAttachments";
import type { JournalScope } from "@/app/core/journal/journal.model";
import type { AppThunk } from "@/app/store/types";

import { syncRecords } from "./syncRecords";

/**
 * Resolves once the pending records and attachments of `targetScope`, by default the open workspace, are sent
 * and its changes are pulled. It does not wait for an overdue upload.
 */
export function syncNow(targetScope?: JournalScope): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const scope = targetScope ?? selectJournalScope(getState());
		await dispatch(syncRecords(scope));
		await dispatch(uploadAttachments(scope));
	};
}
