import type { AppThunk } from "@/app/store/types";

import { ownershipAcknowledged } from "../team.reducer";
import { saveTeamCache } from "./teamCache";

export function acknowledgeOwnership(teamId: string): AppThunk<Promise<void>> {
	return (dispatch) => {
		dispatch(ownershipAcknowledged({ teamId }));
		return dispatch(saveTeamCache());
	};
}
