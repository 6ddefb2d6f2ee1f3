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
	const hasLostAccess = useAppSelector(selectHasLostAccess);
	const { teamName, isOwner, details } = useTeam();
	const otherWorkspaces = useWorkspaces().filter(({ isOpen }) => !isOpen);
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
