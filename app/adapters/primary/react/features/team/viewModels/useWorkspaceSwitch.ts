import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import { openWorkspace } from "@/app/core/team/usecases/openWorkspace";
import type { TeamSummary } from "@/contract/api/accounts";

export function useWorkspaceSwitch() {
	const runWithToast = useToastAction();
	return (team: TeamSummary) => runWithToast(openWorkspace(team), `You’re now in “${team.name}”`);
}
