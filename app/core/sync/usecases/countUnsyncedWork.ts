import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";

import type { UnsyncedWork } from "../syncStore.gateway";

/** Counts the pending and rejected work of `teamId`, or of all the account's workspaces. */
export function countUnsyncedWork(teamId?: string): AppThunk<Promise<UnsyncedWork>> {
	return async (_dispatch, getState, { syncStore }) =>
		syncStore.countUnsyncedWork(selectJournalScope(getState()).accountId, teamId);
}
