import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";

import { eraseRemovedWorkspace } from "./eraseRemovedWorkspace";
import { countLocalWork, syncPendingWork } from "./localWork";
import { removeMember } from "./manageTeam";

/** Syncs and leaves the open workspace. If local work remains, the removal notice precedes the erasure. */
export function leaveTeam(): AppThunk<Promise<{ isErased: boolean }>> {
	return async (dispatch, getState) => {
		const { accountId, teamId } = selectJournalScope(getState());
		await dispatch(syncPendingWork());
		await dispatch(removeMember(accountId));
		const { recordCount, photoCount, draftCount } = await dispatch(countLocalWork(teamId));
		if (recordCount + photoCount + draftCount === 0) await dispatch(eraseRemovedWorkspace(teamId));
		return { isErased: selectJournalScope(getState()).teamId !== teamId };
	};
}
