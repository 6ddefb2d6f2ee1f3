import { requestFailed, sessionOpened } from "@/app/core/account/account.reducer";
import { selectSession } from "@/app/core/account/account.selector";
import { appForegrounded, selectIsOnline } from "@/app/core/device/device.reducer";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import { runAfterUpNext } from "@/app/core/upNext/usecases/runAfterUpNext";
import type { StartListening } from "@/app/store/types";

import { tryRefreshTeams } from "./usecases/refreshTeams";
import { loadTeamCache } from "./usecases/teamCache";

const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

export function registerTeamListeners(startListening: StartListening): void {
	startListening({
		actionCreator: sessionOpened,
		async effect(_action, { dispatch }) {
			// If the cache cannot be read, the refresh replaces it.
			await dispatch(loadTeamCache()).catch((error) => dispatch(logFailure("team cache", error)));
			await dispatch(runAfterUpNext(tryRefreshTeams()));
		},
	});

	startListening({
		predicate: (action, state, previousState) =>
			appForegrounded.match(action) || (selectIsOnline(state) && !selectIsOnline(previousState)),
		async effect(_action, { dispatch, getState, extra: { clock } }) {
			const { refreshedAtMs } = getState().team;
			const isFresh =
				refreshedAtMs !== null && Math.abs(clock.getTime() - refreshedAtMs) < REFRESH_INTERVAL_MS;
			if (selectSession(getState()) && !isFresh) await dispatch(runAfterUpNext(tryRefreshTeams()));
		},
	});

	// Neither code proves a removal. Only the account's `removed_teams` does.
	startListening({
		actionCreator: requestFailed,
		async effect({ payload: { code } }, { dispatch, subscribe, unsubscribe }) {
			if (code !== "not_a_member" && code !== "wrong_team") return;
			// The refresh can fail with the same code, which must not trigger another.
			unsubscribe();
			await dispatch(tryRefreshTeams());
			subscribe();
		},
	});
}
