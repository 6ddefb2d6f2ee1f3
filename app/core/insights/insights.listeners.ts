import { selectJournalScope, selectSession } from "@/app/core/account/account.selector";
import { selectIsScreenLockPrevented } from "@/app/core/device/device.reducer";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import { selectIsSyncing } from "@/app/core/sync/sync.reducer";
import type { StartListening } from "@/app/store/types";

import { refreshSummariesWhileIdle } from "./refreshSummaries";

export const IDLE_TIMEOUT_MS = 5000;

/**
 * Summarizes stale bags from `IDLE_TIMEOUT_MS` after the latest action until the next one. Every query and every save
 * dispatches an action. A sync and a brew session, which prevents the screen lock, can run longer without one.
 */
export function registerIdleSummaryListener(startListening: StartListening): void {
	let actionCount = 0;
	let cancelIdleTimer: (() => void) | undefined;

	startListening({
		predicate: () => true,
		effect(_action, { dispatch, getState, extra: gateways }) {
			const actionNumber = ++actionCount;
			cancelIdleTimer?.();
			const state = getState();
			if (!selectSession(state) || selectIsSyncing(state) || selectIsScreenLockPrevented(state)) return;

			const isIdle = () => actionCount === actionNumber;
			cancelIdleTimer = gateways.clock.startTimer(() => {
				refreshSummariesWhileIdle(gateways, selectJournalScope(state), isIdle).catch((error) =>
					dispatch(logFailure("bag summaries", error)),
				);
			}, IDLE_TIMEOUT_MS);
		},
	});
}
