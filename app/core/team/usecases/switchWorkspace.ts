import { sessionOpened } from "@/app/core/account/account.reducer";
import { selectJournalScope } from "@/app/core/account/account.selector";
import { countUnsyncedWork } from "@/app/core/sync/usecases/countUnsyncedWork";
import { syncNow } from "@/app/core/sync/usecases/syncNow";
import type { AppThunk } from "@/app/store/types";
import type { TeamSummary } from "@/contract/api/accounts";

export function hasUnsyncedWork(teamId: string): AppThunk<Promise<boolean>> {
	return async (dispatch) => {
		const { recordCount, photoCount } = await dispatch(countUnsyncedWork(teamId));
		return recordCount + photoCount > 0;
	};
}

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
	return async (dispatch, getState) => {
		const { teamId } = selectJournalScope(getState());
		if (await dispatch(hasUnsyncedWork(teamId))) await dispatch(syncNow());
		if (isCancelled()) return "cancelled";
		await dispatch(openWorkspace(team));
		return "switched";
	};
}
