import { sessionOpened } from "@/app/core/account/account.reducer";
import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";
import type { TeamSummary } from "@/contract/api/accounts";

import { syncPendingWork } from "./localWork";

/** Opens `team` without syncing. Pending work stays in its own workspace until that is opened again. */
export function openWorkspace({ id, name, role }: TeamSummary): AppThunk<Promise<void>> {
	return async (dispatch, getState, { session }) => {
		const { accountId } = selectJournalScope(getState());
		dispatch(sessionOpened(await session.setTeam(accountId, { id, name, role })));
	};
}

/** Syncs the open workspace's pending work and then opens `team`, unless `isCancelled` by then. */
export function switchWorkspace(
	team: TeamSummary,
	isCancelled = () => false,
): AppThunk<Promise<"switched" | "cancelled">> {
	return async (dispatch) => {
		await dispatch(syncPendingWork());
		if (isCancelled()) return "cancelled";
		await dispatch(openWorkspace(team));
		return "switched";
	};
}
