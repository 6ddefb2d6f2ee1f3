import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectReceivedInvitations } from "@/app/core/team/team.selector";

export function useInvitationCount(): number {
	return useAppSelector((state) => selectReceivedInvitations(state).length);
}
