import { isAnyOf } from "@reduxjs/toolkit";

import { appForegrounded, selectIsOnline } from "@/app/core/device/device.reducer";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { StartListening } from "@/app/store/types";

import { sessionClosed, sessionOpened } from "./account.reducer";
import { selectIsSessionExpired } from "./account.selector";
import { detectAccountDeletion, eraseDeletedSuspendedAccounts } from "./usecases/deletedAccounts";

const isLifecycleAction = isAnyOf(sessionOpened, sessionClosed, appForegrounded);

/** Each step sends a request only if it has work left, and is retried at the next trigger. */
export function registerAccountListeners(startListening: StartListening): void {
	startListening({
		predicate: (action, state, previousState) =>
			isLifecycleAction(action) ||
			(selectIsOnline(state) && !selectIsOnline(previousState)) ||
			(selectIsSessionExpired(state) && !selectIsSessionExpired(previousState)),
		async effect(_action, { dispatch, extra: { session } }) {
			await Promise.all([
				dispatch(detectAccountDeletion()),
				session.revokeEndedSessions(),
				dispatch(eraseDeletedSuspendedAccounts()),
			]).catch((error) => dispatch(logFailure("session clean-up", error)));
		},
	});
}
