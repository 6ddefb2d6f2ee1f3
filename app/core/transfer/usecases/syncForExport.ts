import { selectIsSessionExpired, selectJournalScope } from "@/app/core/account/account.selector";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import { selectLastSyncedAt } from "@/app/core/sync/sync.selector";
import { syncRecords } from "@/app/core/sync/usecases/syncRecords";
import type { AppThunk } from "@/app/store/types";

/** What the device holds of a journal that could not be synced. */
export interface StaleJournal {
	/** Null when its first sync has not finished. */
	lastSyncedAt: string | null;
	shotCount: number;
}

function rejectOnAbort(signal?: AbortSignal): Promise<never> {
	return new Promise((_resolve, reject) =>
		signal?.addEventListener("abort", () => reject(new Error("signal aborted during the sync"))),
	);
}

/** Resolves to null once the device's copy of `teamId` is up to date. An abort of `signal` ends the wait. */
export function syncForExport(teamId: string, signal?: AbortSignal): AppThunk<Promise<StaleJournal | null>> {
	return async (dispatch, getState, { snapshots }) => {
		const scope = { ...selectJournalScope(getState()), teamId };
		if (!selectIsSessionExpired(getState())) {
			try {
				await Promise.race([dispatch(syncRecords(scope)), rejectOnAbort(signal)]);
				return null;
			} catch (error) {
				dispatch(logFailure("sync for export", error));
			}
		}
		const lastSyncedAt = selectLastSyncedAt(getState(), teamId);
		return { lastSyncedAt, shotCount: (await snapshots.countRecords(scope)).shots };
	};
}
