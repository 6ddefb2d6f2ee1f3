import { selectJournalScope } from "@/app/core/account/account.selector";
import type { UnsyncedWork } from "@/app/core/sync/syncStore.gateway";
import { countUnsyncedWork } from "@/app/core/sync/usecases/countUnsyncedWork";
import type { AppThunk } from "@/app/store/types";

/** Everything that exists only on this device. */
export interface LocalWork extends UnsyncedWork {
	draftCount: number;
}

/** Counts the local work of `teamId`, or of all the account's workspaces. */
export function countLocalWork(teamId?: string): AppThunk<Promise<LocalWork>> {
	return async (dispatch, getState, { shots }) => {
		const scope = selectJournalScope(getState());
		const knownTeamIds = getState().team.knownWorkspaces.map(({ id }) => id);
		const teamIds = teamId ? [teamId] : new Set([scope.teamId, ...knownTeamIds]);
		let draftCount = 0;
		for (const id of teamIds) draftCount += (await shots.listDraftShotIds({ ...scope, teamId: id })).length;
		return { ...(await dispatch(countUnsyncedWork(teamId))), draftCount };
	};
}
