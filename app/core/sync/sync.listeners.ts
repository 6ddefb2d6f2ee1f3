import { isAnyOf } from "@reduxjs/toolkit";

import { sessionOpened } from "@/app/core/account/account.reducer";
import { selectIsSessionExpired, selectSession } from "@/app/core/account/account.selector";
import { appForegrounded, connectionChanged, selectIsOnline } from "@/app/core/device/device.reducer";
import { recordsChanged } from "@/app/core/journal/journal.events";
import { deleteUnusedPhotoFilesDaily } from "@/app/core/photos/usecases/deleteUnusedPhotoFiles";
import { downloadPhotos } from "@/app/core/photos/usecases/downloadPhotos";
import type { AppThunk, StartListening } from "@/app/store/types";

import { jobFailed, jobSucceeded } from "./sync.reducer";
import { loadSyncSummary } from "./usecases/loadSyncSummary";
import { syncNow } from "./usecases/syncNow";

const WRITE_DEBOUNCE_MS = 3000;
const FIRST_RETRY_DELAYS_MS = [5000, 30_000];
const LATER_RETRY_DELAY_MS = 5 * 60 * 1000;

/** A job reports its own failure through `jobFailed`, so nothing here handles a rejection. */
function syncInBackground(): AppThunk {
	return (dispatch, getState) => {
		const state = getState();
		if (!selectSession(state) || selectIsSessionExpired(state) || !selectIsOnline(state)) return;
		dispatch(syncNow()).catch(() => undefined);
	};
}

export function registerSyncListeners(startListening: StartListening): void {
	let cancelDebounce: (() => void) | undefined;
	let cancelRetry: (() => void) | undefined;

	startListening({
		matcher: isAnyOf(sessionOpened, recordsChanged),
		effect: (_action, { dispatch }) => dispatch(loadSyncSummary()),
	});

	startListening({
		matcher: isAnyOf(sessionOpened, appForegrounded),
		effect: (_action, { dispatch }) => dispatch(syncInBackground()),
	});

	startListening({
		actionCreator: connectionChanged,
		effect(_action, { dispatch, getOriginalState }) {
			const { device, sync } = getOriginalState();
			// A change between two networks also counts after a failure: the first may have had no internet.
			if (!device.isOnline || sync.jobs.records.failureCount > 0) dispatch(syncInBackground());
		},
	});

	startListening({
		actionCreator: recordsChanged,
		effect({ payload }, { dispatch, extra: { clock } }) {
			if (payload.origin !== "user") return;
			cancelDebounce?.();
			cancelDebounce = clock.startTimer(() => dispatch(syncInBackground()), WRITE_DEBOUNCE_MS);
		},
	});

	startListening({
		actionCreator: jobFailed,
		effect({ payload: job }, { dispatch, getState, extra: { clock } }) {
			const delayMs =
				FIRST_RETRY_DELAYS_MS[getState().sync.jobs[job].failureCount - 1] ?? LATER_RETRY_DELAY_MS;
			cancelRetry?.();
			cancelRetry = clock.startTimer(() => dispatch(syncInBackground()), delayMs);
		},
	});

	startListening({
		actionCreator: jobSucceeded,
		effect({ payload: job }, { dispatch, getState }) {
			if (Object.values(getState().sync.jobs).every(({ failureCount }) => failureCount === 0))
				cancelRetry?.();
			if (job === "records") dispatch(downloadPhotos()).catch(() => undefined);
			// A failed clean-up is still due after the next sync.
			if (job === "downloads") dispatch(deleteUnusedPhotoFilesDaily()).catch(() => undefined);
		},
	});
}
