import { GatewayError } from "@/app/core/errors/GatewayError";
import type { JournalScope } from "@/app/core/journal/journal.model";
import type { AppThunk } from "@/app/store/types";

import { requestFailed } from "../account.reducer";
import { selectIsCurrentScope } from "../account.selector";

/** Lets the account context react to an expired session or a lost membership. A stale `scope` is ignored. */
export function reportRequestFailure(scope: JournalScope, error: unknown): AppThunk {
	return (dispatch, getState) => {
		if (error instanceof GatewayError && selectIsCurrentScope(getState(), scope)) {
			dispatch(requestFailed({ code: error.code }));
		}
	};
}
