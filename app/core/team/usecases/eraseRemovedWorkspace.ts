import { selectJournalScope } from "@/app/core/account/account.selector";
import { eraseTeamJournal } from "@/app/core/sync/usecases/eraseTeamJournal";
import type { AppThunk } from "@/app/store/types";

import { workspaceErased } from "../team.reducer";
import { selectIsRemovedFrom, selectOwnWorkspace } from "../team.selector";
import { openWorkspace } from "./openWorkspace";
import { saveTeamCache } from "./teamCache";

/**
 * Erases the journal of `teamId` from the device. Does nothing unless the server has recorded a removal.
 * The removal stays pending until the last step, so its notice returns after a kill.
 */
export function eraseRemovedWorkspace(teamId: string): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		if (!selectIsRemovedFrom(getState(), teamId)) return;

		await dispatch(eraseTeamJournal(teamId));
		dispatch(workspaceErased({ teamId }));
		await dispatch(saveTeamCache());
		const ownTeam = selectOwnWorkspace(getState());
		if (ownTeam && selectJournalScope(getState()).teamId === teamId) await dispatch(openWorkspace(ownTeam));
	};
}
