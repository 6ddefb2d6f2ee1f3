import { sessionOpened } from "@/app/core/account/account.reducer";
import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";
import type { TeamSummary } from "@/contract/api/accounts";

/** Needs no connection: the pending work of the previous workspace syncs in the background. */
export function openWorkspace({ id, name, role }: TeamSummary): AppThunk<Promise<void>> {
	return async (dispatch, getState, { session }) => {
		const { accountId } = selectJournalScope(getState());
		dispatch(sessionOpened(await session.setTeam(accountId, { id, name, role })));
	};
}
