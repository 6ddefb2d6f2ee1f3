import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { AppThunk } from "@/app/store/types";

import { SyncRun } from "../engine/SyncRun";
import { summaryLoaded } from "../sync.reducer";

/** Reads the open journal's counts into the store. */
export function loadSyncSummary(): AppThunk<Promise<void>> {
	return async (dispatch, getState, gateways) => {
		try {
			const run = new SyncRun(dispatch, getState, gateways);
			const summary = await run.runTransaction(async (transaction) => {
				const { lastSyncedAt } = await transaction.readSyncState();
				return { ...(await transaction.readSyncCounts()), lastSyncedAt };
			});
			if (run.isJournalOpen) dispatch(summaryLoaded(summary));
		} catch (error) {
			// The previous counts stay until the next change.
			dispatch(logFailure("sync summary", error));
		}
	};
}
