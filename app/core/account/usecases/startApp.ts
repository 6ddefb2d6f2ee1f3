import { describeError } from "@/app/core/errors/describeError";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { AppThunk } from "@/app/store/types";

import { sessionOpened, startFailed } from "../account.reducer";
import { finishSignOut } from "./signOut";

const UNREADABLE_MESSAGE = "Nothing has been erased. Check that your phone has free storage, then try again.";

/** Opens the stored session's journal. It waits for no network request. */
export function startApp(): AppThunk<Promise<void>> {
	return async (dispatch, _getState, gateways) => {
		try {
			const session = await gateways.session.restoreSession();
			if (!session) return await dispatch(finishSignOut());
			// Queries queue behind the opening, so the screens can render in the meantime.
			const opening = gateways.database.openDatabase(session.user.id);
			dispatch(sessionOpened(session));
			await opening;
		} catch (error) {
			dispatch(logFailure("start", error));
			dispatch(startFailed({ message: describeError(error, UNREADABLE_MESSAGE) }));
		}
	};
}
