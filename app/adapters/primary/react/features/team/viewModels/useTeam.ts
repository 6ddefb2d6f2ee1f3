import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectOpenTeam, selectTeamDetails } from "@/app/core/team/team.selector";

import { useTeamRefresh } from "./useTeamRefresh";

/** The open workspace, from the cache. `details` is null until it has been fetched once on this device. */
export function useTeam() {
	const team = useAppSelector(selectOpenTeam);
	const details = useAppSelector(selectTeamDetails);
	const refresh = useTeamRefresh();
	return { teamName: team?.name ?? "", isOwner: team?.role === "owner", details, refresh };
}
