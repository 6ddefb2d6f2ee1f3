import { selectJournalScope } from "@/app/core/account/account.selector";
import { reportRequestFailure } from "@/app/core/account/usecases/reportRequestFailure";
import type { JournalScope } from "@/app/core/journal/journal.model";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { AppThunk } from "@/app/store/types";

import { jobFailed, jobStarted, jobSucceeded } from "../sync.reducer";
import type { SyncJob } from "../syncQueues";
import { SyncRun } from "./SyncRun";

/**
 * Runs `work` after the job's current run in `targetScope`, by default the open workspace. Only a run in the open
 * workspace reports its outcome to the store.
 */
export function runJob(
	job: SyncJob,
	work: (run: SyncRun) => Promise<void>,
	targetScope?: JournalScope,
): AppThunk<Promise<void>> {
	return async (dispatch, getState, gateways) => {
		const scope = targetScope ?? selectJournalScope(getState());
		return gateways.syncQueues.getQueue(job, scope).requestRun(async () => {
			const run = new SyncRun(dispatch, getState, gateways, scope);
			if (run.isJournalOpen) dispatch(jobStarted(job));
			try {
				await work(run).finally(() => run.flushChanges());
			} catch (error) {
				if (run.isJournalOpen) {
					dispatch(logFailure(`sync ${job}`, error));
					dispatch(reportRequestFailure(run.scope, error));
					dispatch(jobFailed(job));
				}
				throw error;
			}
			if (run.isJournalOpen) dispatch(jobSucceeded(job));
		});
	};
}
