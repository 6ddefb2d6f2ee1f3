import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectOpenTeam, selectOpenWorkspace, selectTeamDetails } from "@/app/core/team/team.selector";

import { useTeamRefresh } from "./useTeamRefresh";

/** The open workspace's team, from the cache. `details` is null until it has been fetched once on this device. */
export function useTeam() {
	const team = useAppSelector(selectOpenTeam);
	const workspace = useAppSelector(selectOpenWorkspace);
	const details = useAppSelector(selectTeamDetails);
	const refresh = useTeamRefresh();
	return {
		teamName: team?.name ?? "",
		isOwner: team?.role === "owner",
		isInherited: workspace?.is_inherited ?? false,
		successor: details?.members.find(({ email }) => email === workspace?.successor_email),
		details,
		refresh,
	};
}
