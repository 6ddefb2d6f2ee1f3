import { GatewayError } from "@/app/core/errors/GatewayError";
import type { JournalScope } from "@/app/core/journal/journal.model";
import type { AppThunk } from "@/app/store/types";

import { selectIsCurrentScope, selectIsSessionExpired, selectJournalScope } from "../account.selector";
import { reportRequestFailure } from "./reportRequestFailure";

/**
 * Runs an authenticated `request` in the open workspace and reports its failure. It rejects with
 * `session_changed` if the account or the workspace changed before the response arrived.
 */
export function sendRequest<Result>(
	request: (scope: JournalScope) => Promise<Result>,
): AppThunk<Promise<Result>> {
	return async (dispatch, getState) => {
		const scope = selectJournalScope(getState());
		if (selectIsSessionExpired(getState())) throw new GatewayError("unauthorized", "The session has expired");
		const result = await request(scope).catch((error: unknown) => {
			dispatch(reportRequestFailure(scope, error));
			throw error;
		});
		if (!selectIsCurrentScope(getState(), scope)) {
			throw new GatewayError("session_changed", `teamId ${scope.teamId} is no longer the open workspace`);
		}
		return result;
	};
}
