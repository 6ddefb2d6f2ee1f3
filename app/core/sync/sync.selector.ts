import { selectIsSessionExpired } from "@/app/core/account/account.selector";
import { selectIsOnline } from "@/app/core/device/device.reducer";
import { selectHasLostAccess } from "@/app/core/team/team.selector";
import type { AppState } from "@/app/store/types";

import { selectIsSyncing, selectIsSyncPaused } from "./sync.reducer";

export type SyncPhase = "expired" | "offline" | "accessLost" | "paused" | "syncing" | "idle";

export function selectSyncPhase(state: AppState): SyncPhase {
	if (selectIsSessionExpired(state)) return "expired";
	if (!selectIsOnline(state)) return "offline";
	if (selectIsSyncPaused(state) && selectHasLostAccess(state)) return "accessLost";
	// A retry stays "paused" until it makes progress, so that the banner does not flicker.
	if (selectIsSyncPaused(state) && state.sync.progress === null) return "paused";
	return selectIsSyncing(state) ? "syncing" : "idle";
}
