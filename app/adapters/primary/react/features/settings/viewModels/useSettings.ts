import { useProfile } from "@/app/adapters/primary/react/features/account/viewModels/useProfile";
import { useTeam } from "@/app/adapters/primary/react/features/team/viewModels/useTeam";
import { useWorkspaces } from "@/app/adapters/primary/react/features/team/viewModels/useWorkspaces";
import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectNewlyOwnedTeams, selectReceivedInvitations } from "@/app/core/team/team.selector";

export function useSettings() {
	const profile = useProfile();
	const newlyOwnedTeams = useAppSelector(selectNewlyOwnedTeams);
	const invitations = useAppSelector(selectReceivedInvitations);
	const { teamName, isOwner, details } = useTeam();
	const workspaces = useWorkspaces();
	const hasLostAccess = workspaces.some((workspace) => workspace.isOpen && workspace.hasLostAccess);
	const otherWorkspaces = workspaces.filter(({ isOpen }) => !isOpen);
	return {
		profile,
		newlyOwnedTeams,
		invitations,
		hasLostAccess,
		teamName,
		isOwner,
		details,
		otherWorkspaces,
	};
}
