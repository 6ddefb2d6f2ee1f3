import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { AppThunk } from "@/app/store/types";

import { SyncRun } from "../engine/SyncRun";
import { summariesLoaded } from "../sync.reducer";

/** Reads every workspace's counts into the store. */
export function loadSyncSummary(): AppThunk<Promise<void>> {
	return async (dispatch, getState, gateways) => {
		try {
			const run = new SyncRun(dispatch, getState, gateways);
			const summaries = await gateways.syncStore.listWorkspaceSummaries(run.scope.accountId);
			if (run.isJournalOpen) dispatch(summariesLoaded({ summaries, openTeamId: run.scope.teamId }));
		} catch (error) {
			// The previous counts stay until the next change.
			dispatch(logFailure("sync summary", error));
		}
	};
}
