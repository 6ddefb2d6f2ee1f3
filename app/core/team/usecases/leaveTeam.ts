import { selectJournalScope } from "@/app/core/account/account.selector";
import { syncNow } from "@/app/core/sync/usecases/syncNow";
import type { AppThunk } from "@/app/store/types";

import { eraseRemovedTeam } from "./eraseRemovedTeam";
import { removeMember } from "./manageTeam";
import { hasUnsyncedWork } from "./switchWorkspace";

/** Syncs and leaves the open workspace. If some work could not sync, the removal notice precedes the erasure. */
export function leaveTeam(): AppThunk<Promise<{ isErased: boolean }>> {
	return async (dispatch, getState) => {
		const { accountId, teamId } = selectJournalScope(getState());
		if (await dispatch(hasUnsyncedWork(teamId))) await dispatch(syncNow());
		await dispatch(removeMember(accountId));
		if (!(await dispatch(hasUnsyncedWork(teamId)))) await dispatch(eraseRemovedTeam(teamId));
		return { isErased: selectJournalScope(getState()).teamId !== teamId };
	};
}
