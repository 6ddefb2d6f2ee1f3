import { selectIsCurrentScope, selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";
import { accountResponseSchema } from "@/contract/api/accounts";
import { teamResponseSchema } from "@/contract/api/team";
import { idSchema } from "@/contract/primitives";

import { teamCacheLoaded } from "../team.reducer";

const ACCOUNT_KEY = "account";
const DETAILS_KEY = "teamDetails";
const KNOWN_WORKSPACES_KEY = "knownTeams";
const ACKNOWLEDGED_TEAMS_KEY = "acknowledgedTeamIds";

export function loadTeamCache(): AppThunk<Promise<void>> {
	return async (dispatch, getState, { keyValues }) => {
		const scope = selectJournalScope(getState());
		const { accountId } = scope;
		const [account, knownWorkspaces, acknowledgedTeamIds, details] = await Promise.all([
			keyValues.readValue({ accountId }, ACCOUNT_KEY, accountResponseSchema),
			keyValues.readValue({ accountId }, KNOWN_WORKSPACES_KEY, accountResponseSchema.shape.teams),
			keyValues.readValue({ accountId }, ACKNOWLEDGED_TEAMS_KEY, idSchema.array()),
			keyValues.readValue(scope, DETAILS_KEY, teamResponseSchema),
		]);
		if (selectIsCurrentScope(getState(), scope)) {
			dispatch(
				teamCacheLoaded({
					account,
					details,
					knownWorkspaces: knownWorkspaces ?? [],
					acknowledgedTeamIds: acknowledgedTeamIds ?? [],
				}),
			);
		}
	};
}

export function saveTeamCache(): AppThunk<Promise<void>> {
	return async (_dispatch, getState, { keyValues }) => {
		const scope = selectJournalScope(getState());
		const { accountId } = scope;
		const { account, details, knownWorkspaces, acknowledgedTeamIds } = getState().team;
		await Promise.all([
			keyValues.writeValue({ accountId }, KNOWN_WORKSPACES_KEY, knownWorkspaces),
			keyValues.writeValue({ accountId }, ACKNOWLEDGED_TEAMS_KEY, acknowledgedTeamIds),
			keyValues.writeValue({ accountId }, ACCOUNT_KEY, account),
			details ? keyValues.writeValue(scope, DETAILS_KEY, details) : keyValues.deleteValue(scope, DETAILS_KEY),
		]);
	};
}
