import { selectIsCurrentScope, selectJournalScope } from "@/app/core/account/account.selector";
import { GatewayError } from "@/app/core/errors/GatewayError";
import { uploadPhotos } from "@/app/core/photos/usecases/uploadPhotos";
import type { AppThunk } from "@/app/store/types";

import { syncRecords } from "./syncRecords";

/** Resolves once the open journal's pending records and photos are sent and its changes are pulled. */
export function syncNow(): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const scope = selectJournalScope(getState());
		await dispatch(syncRecords());
		await dispatch(uploadPhotos());
		if (!selectIsCurrentScope(getState(), scope)) {
			throw new GatewayError("session_changed", `teamId ${scope.teamId} was closed during the sync`);
		}
	};
}
