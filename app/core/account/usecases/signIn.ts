import type { AppThunk } from "@/app/store/types";
import { sessionResponseSchema } from "@/contract/api/accounts";

import { sessionOpened } from "../account.reducer";
import { selectSession } from "../account.selector";
import type { SignInRequest } from "../session.gateway";

const SUSPENDED_TEAM_KEY = "suspendedTeam";

/**
 * Signs in, and keeps the database of the session that it replaces. An account that still has a database
 * resumes the workspace that holds its pending work, although the server names the one last used on any device.
 */
export function signIn(request: SignInRequest): AppThunk<Promise<void>> {
	return async (dispatch, getState, gateways) => {
		const { database, keyValues } = gateways;
		const previousSession = selectSession(getState());
		if (previousSession) {
			await keyValues.writeValue(
				{ accountId: previousSession.user.id },
				SUSPENDED_TEAM_KEY,
				previousSession.team,
			);
		}

		const session = await gateways.session.signIn(request);
		const accountId = session.user.id;
		await database.openDatabase(accountId);
		const suspendedTeam = await keyValues.readValue(
			{ accountId },
			SUSPENDED_TEAM_KEY,
			sessionResponseSchema.shape.team,
		);
		// A phone restored from a backup has the database without the session, and must not read a stale value.
		await keyValues.deleteValue({ accountId }, SUSPENDED_TEAM_KEY);
		dispatch(
			sessionOpened(suspendedTeam ? await gateways.session.setTeam(accountId, suspendedTeam) : session),
		);
	};
}
