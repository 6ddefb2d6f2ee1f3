import { selectJournalScope } from "@/app/core/account/account.selector";
import { sendRequest } from "@/app/core/account/usecases/sendRequest";
import { hasErrorCode } from "@/app/core/errors/GatewayError";
import type { JournalScope } from "@/app/core/journal/journal.model";
import type { AppThunk } from "@/app/store/types";

import type { TeamGateway } from "../team.gateway";
import type { ReceivedInvitation } from "../team.model";
import { selectWorkspaces } from "../team.selector";
import { eraseRemovedWorkspace } from "./eraseRemovedWorkspace";
import { tryRefreshTeams } from "./refreshTeams";

function changeTeam(
	request: (team: TeamGateway, scope: JournalScope) => Promise<void>,
): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { team }) => {
		try {
			await dispatch(sendRequest((scope) => request(team, scope)));
		} catch (error) {
			// These codes mean that the cached data is stale.
			if (hasErrorCode(error, "not_found", "already_a_member", "owner_cannot_leave", "cannot_delete_team")) {
				await dispatch(tryRefreshTeams());
			}
			throw error;
		}
		await dispatch(tryRefreshTeams());
	};
}

export function renameTeam(name: string) {
	return changeTeam((team, scope) => team.renameTeam(scope, name));
}

/** Deletes the open workspace, which the user has inherited, from the server and from this device. */
export function deleteWorkspace(): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const { teamId } = selectJournalScope(getState());
		await dispatch(changeTeam((team, scope) => team.deleteTeam(scope)));
		await dispatch(eraseRemovedWorkspace(teamId));
	};
}

export function inviteMember(email: string) {
	return changeTeam((team, scope) => team.createInvitation(scope, email));
}

export function acceptInvitation(invitation: ReceivedInvitation): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		try {
			await dispatch(changeTeam((team, scope) => team.acceptInvitation(scope, invitation.id)));
		} catch (error) {
			// A retry gets `not_found` if the first attempt succeeded and its response was lost.
			const isMember = selectWorkspaces(getState())?.some(({ id }) => id === invitation.team_id);
			if (!isMember) throw error;
		}
	};
}

/** Declines a received invitation, or withdraws a sent one. */
export function deleteInvitation(invitationId: string) {
	return changeTeam((team, scope) => team.deleteInvitation(scope, invitationId));
}

export function removeMember(userId: string) {
	return changeTeam((team, scope) => team.removeMember(scope, userId));
}
