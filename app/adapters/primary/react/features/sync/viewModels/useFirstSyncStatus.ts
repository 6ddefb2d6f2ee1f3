import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import {
	selectIsJournalIncomplete,
	selectLastSyncedAt,
	selectSyncPhase,
} from "@/app/core/sync/sync.selector";

export function useFirstSyncStatus() {
	return useAppSelector((state) => {
		if (selectLastSyncedAt(state) !== null) return "finished";
		return selectSyncPhase(state) === "syncing" || !state.sync.isSummaryLoaded ? "running" : "interrupted";
	});
}

export function useIsJournalIncomplete(): boolean {
	return useAppSelector(selectIsJournalIncomplete);
}

/** The text for a bag or an item without shots, whose shots may be in the part of the journal not yet fetched. */
export function useNoShotsText(): string {
	return useIsJournalIncomplete() ? "No shots fetched yet" : "No shots yet";
}
