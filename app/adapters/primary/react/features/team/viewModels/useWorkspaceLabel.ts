import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectOpenTeam } from "@/app/core/team/team.selector";

/** The open workspace's name, or null when there is no other to tell it from. */
export function useWorkspaceLabel(): string | null {
	return useAppSelector((state) =>
		state.team.knownWorkspaces.length > 1 ? (selectOpenTeam(state)?.name ?? null) : null,
	);
}
