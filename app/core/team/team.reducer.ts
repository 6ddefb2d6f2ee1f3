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
	/** Workspaces that may be on this device. A removal from the team of one is due a notice. */
	knownWorkspaces: Workspace[];
	/** Inherited teams whose notice the user has dismissed. */
	acknowledgedTeamIds: string[];
}

interface TeamState extends TeamCache {
	/** The refreshes that started after the last applied one, oldest first. Any other's response is stale. */
	pendingRefreshIds: string[];
	refreshedAtMs: number | null;
	/** Authors outside `details.members` that have already caused a refresh. */
	lookedUpAuthorIds: string[];
}

interface RefreshResult {
	refreshId: string;
	account: AccountResponse;
	details: TeamResponse | null;
	timeMs: number;
}

const initialState: TeamState = {
	account: null,
	details: null,
	knownWorkspaces: [],
	acknowledgedTeamIds: [],
	pendingRefreshIds: [],
	refreshedAtMs: null,
	lookedUpAuthorIds: [],
};

function mergeWorkspaces(olderWorkspaces: Workspace[], newerWorkspaces: Workspace[]): Workspace[] {
	return [...new Map([...olderWorkspaces, ...newerWorkspaces].map((team) => [team.id, team])).values()];
}

// A slice and not an RTK Query endpoint: a query that waits on the network delays every tag invalidation.
export const teamSlice = createSlice({
	name: "team",
	initialState,
	reducers: {
		teamCacheLoaded(state, { payload }: PayloadAction<TeamCache>) {
			state.account ??= payload.account;
			state.details ??= payload.details;
			state.knownWorkspaces = mergeWorkspaces(payload.knownWorkspaces, state.knownWorkspaces);
			state.acknowledgedTeamIds = payload.acknowledgedTeamIds;
		},
		refreshStarted(state, { payload }: PayloadAction<{ refreshId: string }>) {
			state.pendingRefreshIds.push(payload.refreshId);
		},
		refreshSucceeded(state, { payload }: PayloadAction<RefreshResult>) {
			state.pendingRefreshIds.splice(0, state.pendingRefreshIds.indexOf(payload.refreshId) + 1);
			state.account = payload.account;
			state.details = payload.details;
			state.refreshedAtMs = payload.timeMs;
			state.knownWorkspaces = mergeWorkspaces(state.knownWorkspaces, payload.account.teams);
		},
		workspaceErased(state, { payload }: PayloadAction<{ teamId: string }>) {
			state.knownWorkspaces = state.knownWorkspaces.filter(({ id }) => id !== payload.teamId);
			state.acknowledgedTeamIds = state.acknowledgedTeamIds.filter((id) => id !== payload.teamId);
		},
		ownershipAcknowledged(state, { payload }: PayloadAction<{ teamId: string }>) {
			state.acknowledgedTeamIds.push(payload.teamId);
		},
		authorLookedUp(state, { payload }: PayloadAction<{ authorId: string }>) {
			state.lookedUpAuthorIds.push(payload.authorId);
		},
	},
	extraReducers(builder) {
		builder.addMatcher(isAnyOf(sessionOpened, sessionClosed), () => initialState);
	},
});

export const {
	teamCacheLoaded,
	refreshStarted,
	refreshSucceeded,
	workspaceErased,
	ownershipAcknowledged,
	authorLookedUp,
} = teamSlice.actions;
