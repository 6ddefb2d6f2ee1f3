import { selectJournalScope } from "@/app/core/account/account.selector";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { countUnsyncedWork } from "@/app/core/sync/usecases/countUnsyncedWork";
import { syncNow } from "@/app/core/sync/usecases/syncNow";
import type { AppThunk } from "@/app/store/types";

import { removeMember } from "./manageTeam";
import { moveLocalWork } from "./moveLocalWork";

/** Syncs and leaves the open workspace. Local work that remains moves to the user's own workspace. */
export function leaveTeam(): AppThunk<Promise<{ isErased: boolean }>> {
	return async (dispatch, getState, { syncQueues }) => {
		const { accountId, teamId } = selectJournalScope(getState());
		const { recordCount, photoCount } = await dispatch(countUnsyncedWork(teamId));
		if (recordCount + photoCount > 0) await dispatch(syncNow());
		if (syncQueues.getOverdueUploads({ accountId, teamId }).listKeys().length > 0) {
			throw new RuleViolationError("A photo is still uploading. Try again when it has synced.");
		}
		await dispatch(removeMember(accountId));
		await dispatch(moveLocalWork(teamId));
		return { isErased: selectJournalScope(getState()).teamId !== teamId };
	};
}
