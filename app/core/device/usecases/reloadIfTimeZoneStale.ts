import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";

/** A reload discards every screen's state, so dispatch this only while none holds unsaved input. */
export function reloadIfTimeZoneStale(): AppThunk<Promise<void>> {
	return async (_dispatch, getState, { runtime, database }) => {
		if (!runtime.isTimeZoneStale()) return;
		const { accountId } = selectJournalScope(getState());
		try {
			// On Android, a connection that is open during a reload can break SQLite for the process (expo/expo#48999).
			await database.closeDatabase();
			await runtime.reloadApp();
		} catch (error) {
			await database.openDatabase(accountId);
			throw error;
		}
	};
}
