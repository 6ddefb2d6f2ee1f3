import { createSelector } from "@reduxjs/toolkit";

import { selectIsSessionExpired, selectSession } from "@/app/core/account/account.selector";
import { selectIsOnline } from "@/app/core/device/device.reducer";
import { selectHasLostAccess, selectIsRemovedFrom, selectWorkspaces } from "@/app/core/team/team.selector";
import type { AppState } from "@/app/store/types";

import { selectIsSyncing, selectIsSyncPaused } from "./sync.reducer";

/** "idle" alone means that every workspace's changes are sent and the open journal is complete. */
export type SyncPhase =
	| "expired"
	| "removed"
	| "offline"
	| "accessLost"
	| "paused"
	| "syncing"
	| "pending"
	| "needsReview"
	| "idle";

/** The workspaces on this device that are not open and can still sync. */
export const selectOtherWorkspaceSummaries = createSelector(
	[({ sync }: AppState) => sync.otherWorkspaces, selectWorkspaces],
	(summaries, workspaces) =>
		summaries.flatMap((summary) => {
			const workspace = workspaces?.find(({ id }) => id === summary.teamId);
			return workspace ? [{ ...summary, name: workspace.name }] : [];
		}),
);

/** The pending changes of the open workspace and of every other that can still sync. */
export function selectPendingCount(state: AppState): number {
	return selectOtherWorkspaceSummaries(state).reduce(
		(sum, { pendingCount }) => sum + pendingCount,
		state.sync.pendingCount,
	);
}

function selectNeedsReview(state: AppState): boolean {
	return [state.sync, ...selectOtherWorkspaceSummaries(state)].some(
		({ rejectedCount, conflictCount }) => rejectedCount + conflictCount > 0,
	);
}

/** When a sync of `teamId`, by default the open workspace, last finished. Null while its journal is incomplete. */
export function selectLastSyncedAt(state: AppState, teamId?: string): string | null {
	if (teamId === undefined || teamId === selectSession(state)?.team.id) return state.sync.lastSyncedAt;
	return state.sync.otherWorkspaces.find((summary) => summary.teamId === teamId)?.lastSyncedAt ?? null;
}

/** True when the open journal's first sync has not finished, so that an empty list proves nothing. */
export function selectIsJournalIncomplete({ sync }: AppState): boolean {
	return sync.isSummaryLoaded && sync.lastSyncedAt === null;
}

/** The source of every sync status on screen. */
export function selectSyncPhase(state: AppState): SyncPhase {
	if (selectIsSessionExpired(state)) return "expired";
	if (selectIsRemovedFrom(state, selectSession(state)?.team.id)) return "removed";
	if (!selectIsOnline(state)) return "offline";
	if (selectIsSyncPaused(state) && selectHasLostAccess(state)) return "accessLost";
	// A retry stays "paused" until it makes progress, so that the banner does not flicker.
	if (state.sync.isStalled || (selectIsSyncPaused(state) && state.sync.progress === null)) return "paused";
	if (selectIsSyncing(state) || state.sync.lastSyncedAt === null) return "syncing";
	if (selectPendingCount(state) > 0) return "pending";
	return selectNeedsReview(state) ? "needsReview" : "idle";
}
