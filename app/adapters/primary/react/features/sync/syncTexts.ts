import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

import type { SyncProgress } from "@/app/core/sync/sync.reducer";
import type { SyncCounts } from "@/app/core/sync/syncStore.gateway";
import { formatCount } from "@/contract/counts";
import { formatInteger } from "@/contract/decimal";

const JUST_NOW_MS = 60_000;

export const PAUSED_TEXT = "Sync paused — will retry";
export const ACCESS_LOST_TEXT = "Not syncing with this team";

export function formatPendingText(pendingCount: number): string {
	return `${formatCount(pendingCount, "change")} waiting to sync`;
}

export function formatProgressText({ direction, completedCount, totalCount }: SyncProgress): string {
	const activity = direction === "push" ? "Sending your changes" : "Fetching your journal";
	const outOf = totalCount === null ? "so far" : `of ${formatInteger(Math.max(totalCount, completedCount))}`;
	return `${activity} · ${formatInteger(completedCount)} ${outOf}`;
}

/** Null when there is nothing to review. */
export function formatReviewText({ rejectedCount, conflictCount }: SyncCounts): string | null {
	if (conflictCount === 0)
		return rejectedCount === 0 ? null : `${formatCount(rejectedCount, "change")} couldn’t sync`;
	if (rejectedCount === 0) return formatCount(conflictCount, "conflicting change");
	return `${formatCount(rejectedCount + conflictCount, "change")} need a look`;
}

export function formatLastSyncText(lastSyncedAt: string | null, nowMs: number): string {
	if (lastSyncedAt === null) return "Not synced yet";
	if (nowMs - Date.parse(lastSyncedAt) < JUST_NOW_MS) return "Last synced just now";
	return `Last synced ${formatDistanceStrict(lastSyncedAt, nowMs, { addSuffix: true, roundingMethod: "floor" })}`;
}
