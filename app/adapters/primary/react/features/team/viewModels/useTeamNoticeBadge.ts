import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectNewlyOwnedTeams, selectReceivedInvitations } from "@/app/core/team/team.selector";
import { formatCount } from "@/contract/counts";

/** Counts the cards at the top of Settings: invitations and newly inherited teams. */
export function useTeamNoticeBadge() {
	const invitationCount = useAppSelector((state) => selectReceivedInvitations(state).length);
	const newTeamCount = useAppSelector((state) => selectNewlyOwnedTeams(state).length);
	const noticeCount = invitationCount + newTeamCount;
	return { noticeCount, label: formatCount(noticeCount, newTeamCount > 0 ? "team notice" : "invitation") };
}
