import { isAnyOf } from "@reduxjs/toolkit";

import { sessionOpened } from "@/app/core/account/account.reducer";
import { selectIsSessionExpired, selectSession } from "@/app/core/account/account.selector";
import { downloadAttachments } from "@/app/core/attachments/usecases/downloadAttachments";
import {
	appBackgrounded,
	appForegrounded,
	connectionChanged,
	meteringChanged,
	selectIsMetered,
	selectIsOnline,
	serverReached,
} from "@/app/core/device/device.reducer";
import { recordsChanged } from "@/app/core/journal/journal.events";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import { deleteUnusedAttachmentFilesDaily } from "@/app/core/attachments/usecases/deleteUnusedAttachmentFiles";
import { runAfterUpNext } from "@/app/core/upNext/usecases/runAfterUpNext";
import type { AppThunk, StartListening } from "@/app/store/types";

import {
	failuresCleared,
	jobFailed,
	jobStarted,
	jobSucceeded,
	progressChanged,
	selectIsSyncPaused,
	syncStalled,
} from "./sync.reducer";
import { selectPendingCount } from "./sync.selector";
import type { SyncJob } from "./syncQueues";
import { loadSyncSummary } from "./usecases/loadSyncSummary";
import { syncAllWorkspaces } from "./usecases/syncAllWorkspaces";

const WRITE_DEBOUNCE_MS = 3000;
const STALL_TIMEOUT_MS = 10_000;
const FIRST_RETRY_DELAYS_MS = [5000, 30_000];
const LATER_RETRY_DELAY_MS = 5 * 60 * 1000;

const isJobOutcome = isAnyOf(jobSucceeded, jobFailed);

/**
 * Attempts a sync even if the system reports no connection, because that report can be wrong. A job reports
 * its own failure through `jobFailed`, so nothing here handles a rejection.
 */
function triggerSync(): AppThunk<Promise<void>> {
	return runAfterUpNext((dispatch, getState) => {
		const state = getState();
		if (!selectSession(state) || selectIsSessionExpired(state)) return;
		dispatch(syncAllWorkspaces()).catch(() => undefined);
	});
}

export function registerSyncListeners(startListening: StartListening): void {
	let cancelDebounce: (() => void) | undefined;
	let cancelStallTimer: (() => void) | undefined;
	const cancelRetryByJob: Partial<Record<SyncJob, () => void>> = {};

	startListening({
		matcher: isAnyOf(sessionOpened, recordsChanged),
		effect: (_action, { dispatch }) => dispatch(loadSyncSummary()),
	});

	startListening({
		matcher: isAnyOf(sessionOpened, appForegrounded),
		effect: (_action, { dispatch }) => dispatch(triggerSync()),
	});

	// The system suspends timers in the background, so the debounce would wait until the app is opened again.
	startListening({
		actionCreator: appBackgrounded,
		async effect(_action, { dispatch, getState }) {
			await dispatch(loadSyncSummary());
			if (selectPendingCount(getState()) > 0) void dispatch(triggerSync());
		},
	});

	startListening({
		actionCreator: connectionChanged,
		effect({ payload }, { dispatch, getOriginalState }) {
			if (!payload.isOnline) return;
			const previousState = getOriginalState();
			if (!selectIsOnline(previousState)) dispatch(failuresCleared());
			// A change between two networks also counts after a failure: the first may have had no internet.
			if (!selectIsOnline(previousState) || selectIsSyncPaused(previousState)) void dispatch(triggerSync());
		},
	});

	startListening({
		actionCreator: meteringChanged,
		effect({ payload }, { dispatch, getState, getOriginalState }) {
			const isNewlyUnmetered = !payload.isMetered && selectIsMetered(getOriginalState());
			// Downloads follow each sync of records, so one that is running or about to start is enough.
			const isSyncExpected = getState().sync.jobs.records.isRunning || !selectIsOnline(getState());
			if (isNewlyUnmetered && !isSyncExpected) void dispatch(triggerSync());
		},
	});

	// Only a sync that starts after an offline report disproves it. An earlier one may have had its response.
	startListening({
		actionCreator: jobStarted,
		async effect({ payload: job }, { dispatch, getState, take }) {
			if (job !== "records" || selectIsOnline(getState())) return;
			const [outcome] = await take((action) => isJobOutcome(action) && action.payload === job);
			if (jobSucceeded.match(outcome)) dispatch(serverReached());
		},
	});

	// A request's timeout allows for a slow connection, which is too long to show a silent server as syncing.
	startListening({
		predicate: (action, state, previousState) =>
			progressChanged.match(action) ||
			state.sync.jobs.records.isRunning !== previousState.sync.jobs.records.isRunning,
		effect(_action, { dispatch, getState, extra: { clock } }) {
			cancelStallTimer?.();
			if (!getState().sync.jobs.records.isRunning) return;
			cancelStallTimer = clock.startTimer(() => dispatch(syncStalled()), STALL_TIMEOUT_MS);
		},
	});

	startListening({
		actionCreator: recordsChanged,
		effect({ payload }, { dispatch, extra: { clock } }) {
			if (payload.origin !== "user") return;
			cancelDebounce?.();
			cancelDebounce = clock.startTimer(() => void dispatch(triggerSync()), WRITE_DEBOUNCE_MS);
		},
	});

	startListening({
		actionCreator: jobFailed,
		effect({ payload: job }, { dispatch, getState, extra: { clock } }) {
			const delayMs =
				FIRST_RETRY_DELAYS_MS[getState().sync.jobs[job].failureCount - 1] ?? LATER_RETRY_DELAY_MS;
			cancelRetryByJob[job]?.();
			cancelRetryByJob[job] = clock.startTimer(() => void dispatch(triggerSync()), delayMs);
		},
	});

	startListening({
		actionCreator: jobSucceeded,
		effect({ payload: job }, { dispatch }) {
			cancelRetryByJob[job]?.();
			if (job !== "records") return;
			// A failed clean-up is still due after the next sync.
			dispatch(deleteUnusedAttachmentFilesDaily()).catch((error) =>
				dispatch(logFailure("file clean-up", error)),
			);
			dispatch(downloadAttachments()).catch(() => undefined);
		},
	});
}
