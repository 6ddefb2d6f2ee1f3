import { describeError } from "@/app/core/errors/describeError";
import type { AppThunk } from "@/app/store/types";

import { sessionClosed, startFailed } from "../account.reducer";
import { openSession } from "./openSession";

const UNREADABLE_MESSAGE = "Nothing has been erased. Check that your phone has free storage, then try again.";

/** Opens the stored session's journal. It makes no network request. */
export function startApp(): AppThunk<Promise<void>> {
	return async (dispatch, _getState, gateways) => {
		try {
			const session = await gateways.session.restoreSession();
			if (session) await dispatch(openSession(session));
			else dispatch(sessionClosed());
		} catch (error) {
			dispatch(startFailed({ message: describeError(error, UNREADABLE_MESSAGE) }));
		}
	};
}
