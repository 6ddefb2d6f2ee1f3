import { awaitAll } from "@/app/core/concurrency/awaitAll";
import { hasErrorCode } from "@/app/core/errors/GatewayError";
import { selectWorkspaces } from "@/app/core/team/team.selector";
import { refreshTeams, tryRefreshTeams } from "@/app/core/team/usecases/refreshTeams";
import { loadTeamCache } from "@/app/core/team/usecases/teamCache";
import type { AppThunk } from "@/app/store/types";

import { runJob } from "../engine/runJob";
import type { SyncRun } from "../engine/SyncRun";
import { selectOtherWorkspaceSummaries } from "../sync.selector";
import { loadSyncSummary } from "./loadSyncSummary";
import { syncNow } from "./syncNow";

async function syncOtherWorkspace({ dispatch, scope }: SyncRun, teamId: string): Promise<void> {
	try {
		await dispatch(syncNow({ ...scope, teamId }));
	} catch (error) {
		if (!hasErrorCode(error, "not_a_member")) throw error;
		// A retry cannot succeed. The refresh shows the removal, and takes the workspace out of sync.
		await dispatch(refreshTeams());
	}
}

function syncOtherWorkspaces() {
	return runJob("otherWorkspaces", async (run) => {
		const { dispatch, getState } = run;
		// The first sync of a session starts before these have loaded.
		if (!getState().sync.isSummaryLoaded) await dispatch(loadSyncSummary());
		if (getState().sync.otherWorkspaces.length === 0) return;
		if (selectWorkspaces(getState()) === null) await dispatch(loadTeamCache());

		const summaries = selectOtherWorkspaceSummaries(getState()).filter(
			({ pendingCount }) => pendingCount > 0,
		);
		await awaitAll(summaries.map(({ teamId }) => syncOtherWorkspace(run, teamId)));
	});
}

/** Syncs the open workspace, and every other that has pending changes. */
export function syncAllWorkspaces(): AppThunk<Promise<void>> {
	return async (dispatch) => {
		await awaitAll([dispatch(syncNow()), dispatch(syncOtherWorkspaces())]);
	};
}

/** As `syncAllWorkspaces`, and also fetches the account's invitations and memberships. */
export function syncAccount(): AppThunk<Promise<void>> {
	return async (dispatch) => {
		await awaitAll([dispatch(syncAllWorkspaces()), dispatch(tryRefreshTeams())]);
	};
}
