import { useTeam } from "@/app/adapters/primary/react/features/team/viewModels/useTeam";
import { useWorkspaces } from "@/app/adapters/primary/react/features/team/viewModels/useWorkspaces";
import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectUserEmail } from "@/app/core/account/account.selector";
import { selectHasLostAccess, selectReceivedInvitations } from "@/app/core/team/team.selector";

export function useSettings() {
	const email = useAppSelector(selectUserEmail);
	const invitations = useAppSelector(selectReceivedInvitations);
	const hasLostAccess = useAppSelector(selectHasLostAccess);
	const { teamName, isOwner, details } = useTeam();
	const otherWorkspaces = useWorkspaces().filter(({ isOpen }) => !isOpen);
	return { email, invitations, hasLostAccess, teamName, isOwner, details, otherWorkspaces };
}
