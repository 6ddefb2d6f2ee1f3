import { selectIsCurrentScope, selectJournalScope } from "@/app/core/account/account.selector";
import { uploadAttachments } from "@/app/core/attachments/usecases/uploadAttachments";
import { GatewayError } from "@/app/core/errors/GatewayError";
import type { AppThunk } from "@/app/store/types";

import { syncRecords } from "./syncRecords";

/** Resolves once the open journal's pending records and attachments are sent and its changes are pulled. */
export function syncNow(): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const scope = selectJournalScope(getState());
		await dispatch(syncRecords());
		await dispatch(uploadAttachments());
		if (!selectIsCurrentScope(getState(), scope)) {
			throw new GatewayError("session_changed", `teamId ${scope.teamId} was closed during the sync`);
		}
	};
}
