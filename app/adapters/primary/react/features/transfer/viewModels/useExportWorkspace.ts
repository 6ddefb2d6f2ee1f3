import { useState } from "react";

import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectOpenTeam } from "@/app/core/team/team.selector";

/** The workspace to export: at first `initialTeamId`, or else the open one. */
export function useExportWorkspace(initialTeamId?: string) {
	const [teamId, selectTeamId] = useState(initialTeamId);
	const workspaces = useAppSelector(({ team }) => team.knownWorkspaces);
	const openTeam = useAppSelector(selectOpenTeam);
	return { workspaces, team: workspaces.find(({ id }) => id === teamId) ?? openTeam, selectTeamId };
}
