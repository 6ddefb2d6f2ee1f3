import { useProfile } from "@/app/adapters/primary/react/features/account/viewModels/useProfile";
import { useTeam } from "@/app/adapters/primary/react/features/team/viewModels/useTeam";
import { useWorkspaces } from "@/app/adapters/primary/react/features/team/viewModels/useWorkspaces";
import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import {
	selectHasLostAccess,
	selectNewlyOwnedTeams,
	selectReceivedInvitations,
} from "@/app/core/team/team.selector";

export function useSettings() {
	const profile = useProfile();
	const newlyOwnedTeams = useAppSelector(selectNewlyOwnedTeams);
	const invitations = useAppSelector(selectReceivedInvitations);
	const { teamName, isOwner, details } = useTeam();
	const workspaces = useWorkspaces();
	const isUnlisted = workspaces.some((workspace) => workspace.isOpen && workspace.hasLostAccess);
	const roleText = isOwner ? "You are the owner" : "You are a member";
	const membershipText = useAppSelector(selectHasLostAccess) ? "You’re no longer a member" : roleText;
	const otherWorkspaces = workspaces.filter(({ isOpen }) => !isOpen);
	return {
		profile,
		newlyOwnedTeams,
		invitations,
		isUnlisted,
		teamName,
		membershipText,
		details,
		otherWorkspaces,
	};
}
