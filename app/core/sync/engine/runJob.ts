import { reportRequestFailure } from "@/app/core/account/usecases/reportRequestFailure";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { AppThunk } from "@/app/store/types";

import { jobFailed, jobStarted, jobSucceeded } from "../sync.reducer";
import type { SyncJob } from "../syncQueues";
import { SyncRun } from "./SyncRun";

/** Runs `work` after the job's current run, and reports its outcome. */
export function runJob(job: SyncJob, work: (run: SyncRun) => Promise<void>): AppThunk<Promise<void>> {
	return (dispatch, getState, gateways) =>
		gateways.syncQueues[job].requestRun(async () => {
			const run = new SyncRun(dispatch, getState, gateways);
			dispatch(jobStarted(job));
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
}
