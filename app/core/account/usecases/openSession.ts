import type { AppThunk } from "@/app/store/types";

import { sessionOpened } from "../account.reducer";
import type { Session } from "../session.gateway";

export function openSession(session: Session): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { database }) => {
		await database.openDatabase(session.user.id);
		dispatch(sessionOpened(session));
	};
}
