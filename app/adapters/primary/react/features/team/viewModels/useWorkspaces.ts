import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { teamQueries } from "@/app/core/team/team.queries";
import { selectOpenTeam, selectUnlistedWorkspaces, selectWorkspaces } from "@/app/core/team/team.selector";

import { describeUnsyncedWork } from "../teamLabels";

export function useWorkspaces() {
	const unlistedWorkspaces = useAppSelector(selectUnlistedWorkspaces);
	const workspaces = [...(useAppSelector(selectWorkspaces) ?? []), ...unlistedWorkspaces];
	const openTeamId = useAppSelector((state) => selectOpenTeam(state)?.id);
	const { currentData: workByTeamId } = teamQueries.useCountUnsyncedWorkByTeamQuery(
		workspaces.map(({ id }) => id),
	);

	return workspaces.map((workspace) => {
		const work = workByTeamId?.[workspace.id];
		return {
			...workspace,
			isOpen: workspace.id === openTeamId,
			hasLostAccess: unlistedWorkspaces.includes(workspace),
			unsyncedWork: work ? describeUnsyncedWork(work) : null,
		};
	});
}
