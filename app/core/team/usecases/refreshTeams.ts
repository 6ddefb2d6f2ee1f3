import { nanoid } from "@reduxjs/toolkit";

import { selectJournalScope } from "@/app/core/account/account.selector";
import { sendRequest } from "@/app/core/account/usecases/sendRequest";
import { selectIsOnline } from "@/app/core/device/device.reducer";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { AppThunk } from "@/app/store/types";

import { selectIsAuthorLookupDue } from "../author.selector";
import { authorLookedUp, refreshStarted, refreshSucceeded } from "../team.reducer";
import { saveTeamCache } from "./teamCache";

/** Fetches and caches the account's workspaces, invitations and removals, and the open workspace's members. */
export function refreshTeams(): AppThunk<Promise<void>> {
	return async (dispatch, getState, gateways) => {
		const { accountId, teamId } = selectJournalScope(getState());
		const refreshId = nanoid();
		dispatch(refreshStarted({ refreshId }));
		const account = await dispatch(sendRequest(() => gateways.account.getAccount(accountId)));
		const isMember = account.teams.some(({ id }) => id === teamId);
		const details = isMember ? await dispatch(sendRequest((scope) => gateways.team.getTeam(scope))) : null;
		if (!getState().team.pendingRefreshIds.includes(refreshId)) return;
		dispatch(refreshSucceeded({ refreshId, account, details, timeMs: gateways.clock.getTime() }));
		await dispatch(saveTeamCache());
	};
}

/** Never rejects: after a failure, the cached data stays in use until the next refresh. */
export function tryRefreshTeams(): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		if (!selectIsOnline(getState())) return;
		await dispatch(refreshTeams()).catch((error) => dispatch(logFailure("team refresh", error)));
	};
}

/** Refreshes once for an author who is not in the cached member list, and may have joined since. */
export function lookUpAuthor(authorId: string): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		if (!selectIsAuthorLookupDue(getState(), authorId)) return;
		dispatch(authorLookedUp({ authorId }));
		await dispatch(tryRefreshTeams());
	};
}
