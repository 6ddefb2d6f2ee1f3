import type { AppThunk } from "@/app/store/types";

import { sendRequest } from "./sendRequest";
import { signOut } from "./signOut";

export function deleteAccount(password: string): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { account }) => {
		await dispatch(sendRequest(({ accountId }) => account.deleteAccount(accountId, password)));
		await dispatch(signOut());
	};
}
