import { selectJournalScope } from "@/app/core/account/account.selector";
import { eraseTeamJournal } from "@/app/core/sync/usecases/eraseTeamJournal";
import type { AppThunk } from "@/app/store/types";

import { workspaceErased } from "../team.reducer";
import { openWorkspace } from "./switchWorkspace";
import { saveTeamCache } from "./teamCache";

/**
 * Erases the journal of `teamId` from the device. Does nothing unless the server has recorded a removal.
 * The removal stays pending until the last step, so its notice returns after a kill.
 */
export function eraseRemovedWorkspace(teamId: string): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const { account } = getState().team;
		if (!account?.removed_teams.some(({ id }) => id === teamId)) return;

		await dispatch(eraseTeamJournal(teamId));
		dispatch(workspaceErased({ teamId }));
		await dispatch(saveTeamCache());
		const [ownTeam] = account.teams;
		if (ownTeam && selectJournalScope(getState()).teamId === teamId) await dispatch(openWorkspace(ownTeam));
	};
}
