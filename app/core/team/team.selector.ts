import { createSelector } from "@reduxjs/toolkit";

import { selectSession } from "@/app/core/account/account.selector";
import type { AppState } from "@/app/store/types";
import type { TeamSummary } from "@/contract/api/accounts";
import type { TeamResponse } from "@/contract/api/team";

import type { ReceivedInvitation, RemovedTeam, Workspace } from "./team.model";

const NO_INVITATIONS: ReceivedInvitation[] = [];

/** The user's own workspace is first. Null until the account has been fetched once on this device. */
export function selectWorkspaces({ team }: AppState): Workspace[] | null {
	return team.account?.teams ?? null;
}

export function selectOwnWorkspace(state: AppState): Workspace | null {
	return selectWorkspaces(state)?.[0] ?? null;
}

export function selectIsRemovedFrom({ team }: AppState, teamId: string | undefined): boolean {
	return team.account?.removed_teams.some(({ id }) => id === teamId) ?? false;
}

/** Workspaces on this device whose membership the server lost to a restore, and so has no removal for. */
export const selectUnlistedWorkspaces = createSelector(
	[({ team }: AppState) => team.knownWorkspaces, ({ team }: AppState) => team.account],
	(knownWorkspaces, account) => {
		const listedTeams = account ? [...account.teams, ...account.removed_teams] : knownWorkspaces;
		return knownWorkspaces.filter((team) => listedTeams.every(({ id }) => id !== team.id));
	},
);

/** Inherited teams whose notice has not been dismissed on this device. */
export const selectNewlyOwnedTeams = createSelector(
	[selectWorkspaces, ({ team }: AppState) => team.acknowledgedTeamIds],
	(workspaces, acknowledgedTeamIds) =>
		(workspaces ?? []).filter(({ id, is_inherited }) => is_inherited && !acknowledgedTeamIds.includes(id)),
);

export function selectDisplayName({ team }: AppState): string | null {
	return team.account?.user.display_name ?? null;
}

export function selectReceivedInvitations({ team }: AppState): ReceivedInvitation[] {
	return team.account?.invitations ?? NO_INVITATIONS;
}

export function selectTeamDetails({ team }: AppState): TeamResponse | null {
	return team.details;
}

/** Null unless the cached account lists the open workspace. */
export function selectOpenWorkspace(state: AppState): Workspace | null {
	const teamId = selectSession(state)?.team.id;
	return selectWorkspaces(state)?.find(({ id }) => id === teamId) ?? null;
}

/** The open workspace's team, with its latest name and role. The session's copy dates from when it was opened. */
export function selectOpenTeam(state: AppState): TeamSummary | null {
	return selectOpenWorkspace(state) ?? selectSession(state)?.team ?? null;
}

/** True when the server no longer lists the open workspace, with or without a recorded removal. */
export function selectHasLostAccess(state: AppState): boolean {
	const teamId = selectSession(state)?.team.id;
	return selectWorkspaces(state)?.every(({ id }) => id !== teamId) ?? false;
}

/** A team with a recorded removal whose journal has not been erased from this device. */
export function selectPendingRemoval(state: AppState): RemovedTeam | null {
	const { account, knownWorkspaces } = state.team;
	const deviceTeamIds = [
		selectSession(state)?.team.id,
		...knownWorkspaces.map(({ id }) => id),
		...state.sync.otherWorkspaces.map(({ teamId }) => teamId),
	];
	return account?.removed_teams.find(({ id }) => deviceTeamIds.includes(id)) ?? null;
}
