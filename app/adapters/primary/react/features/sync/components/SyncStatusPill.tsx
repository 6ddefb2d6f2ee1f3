import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import type { SyncStatus } from "@/app/core/journal/journal.model";

const PILL_PROPS = {
	pending: { label: "Waiting to sync", tone: "crema" },
	error: { label: "Needs review", tone: "danger", icon: "alert-circle-outline" },
} as const;

/** Renders nothing for "synced". For a record with attachments, pass the result of `combineSyncStatuses`. */
export function SyncStatusPill({ syncStatus }: { syncStatus: SyncStatus }) {
	return syncStatus === "synced" ? null : <Pill {...PILL_PROPS[syncStatus]} />;
}
