import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import { sessionClosed, sessionOpened } from "@/app/core/account/account.reducer";
import type { AccountResponse } from "@/contract/api/accounts";
import type { TeamResponse } from "@/contract/api/team";

import type { Workspace } from "./team.model";

/** The part of the state that is stored on the device, for use offline. */
interface TeamCache {
	account: AccountResponse | null;
	/** The open workspace's members and invitations. */
	details: TeamResponse | null;
	/** Teams whose journal may be on this device. A removal from one of them is due a notice. */
	knownTeams: Workspace[];
}

interface TeamState extends TeamCache {
	/** Only the response to this refresh is applied. */
	latestRefreshId: string | null;
	refreshedAtMs: number | null;
	/** Authors outside `details.members` that have already caused a refresh. */
	lookedUpAuthorIds: string[];
}

const initialState: TeamState = {
	account: null,
	details: null,
	knownTeams: [],
	latestRefreshId: null,
	refreshedAtMs: null,
	lookedUpAuthorIds: [],
};

function mergeTeams(olderTeams: Workspace[], newerTeams: Workspace[]): Workspace[] {
	return [...new Map([...olderTeams, ...newerTeams].map((team) => [team.id, team])).values()];
}

// A slice and not an RTK Query endpoint: a query that waits on the network delays every tag invalidation.
export const teamSlice = createSlice({
	name: "team",
	initialState,
	reducers: {
		teamCacheLoaded(state, { payload }: PayloadAction<TeamCache>) {
			state.account ??= payload.account;
			state.details ??= payload.details;
			state.knownTeams = mergeTeams(payload.knownTeams, state.knownTeams);
		},
		refreshStarted(state, { payload }: PayloadAction<{ refreshId: string }>) {
			state.latestRefreshId = payload.refreshId;
		},
		refreshSucceeded(
			state,
			{ payload }: PayloadAction<{ account: AccountResponse; details: TeamResponse | null; timeMs: number }>,
		) {
			state.account = payload.account;
			state.details = payload.details;
			state.refreshedAtMs = payload.timeMs;
			state.knownTeams = mergeTeams(state.knownTeams, payload.account.teams);
		},
		teamErased(state, { payload }: PayloadAction<{ teamId: string }>) {
			state.knownTeams = state.knownTeams.filter(({ id }) => id !== payload.teamId);
		},
		authorLookedUp(state, { payload }: PayloadAction<{ authorId: string }>) {
			state.lookedUpAuthorIds.push(payload.authorId);
		},
	},
	extraReducers(builder) {
		builder.addMatcher(isAnyOf(sessionOpened, sessionClosed), () => initialState);
	},
});

export const { teamCacheLoaded, refreshStarted, refreshSucceeded, teamErased, authorLookedUp } =
	teamSlice.actions;
