import { tryRefreshTeams } from "@/app/core/team/usecases/refreshTeams";
import type { AppThunk } from "@/app/store/types";

import { sendRequest } from "./sendRequest";

export function saveDisplayName(displayName: string): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { account }) => {
		await dispatch(sendRequest(({ accountId }) => account.setDisplayName(accountId, displayName)));
		await dispatch(tryRefreshTeams());
	};
}
