import { renameTeam } from "@/app/core/team/usecases/manageTeam";
import { renameTeamRequestSchema } from "@/contract/api/team";

import { useNameForm } from "./useNameForm";

export function useRenameTeamForm(teamName: string) {
	return useNameForm({
		currentName: teamName,
		nameSchema: renameTeamRequestSchema.shape.name,
		saveName: renameTeam,
		successMessage: "Team renamed",
	});
}
