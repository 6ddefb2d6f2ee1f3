import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import type { SyncStatus } from "@/app/core/journal/journal.model";

const PILL_PROPS = {
	synced: { label: "Synced", tone: "balanced" },
	pending: { label: "Waiting to sync", tone: "crema" },
	error: { label: "Needs review", tone: "danger", icon: "alert-circle-outline" },
} as const;

export function SyncStatusPill({ syncStatus }: { syncStatus: SyncStatus }) {
	return <Pill {...PILL_PROPS[syncStatus]} />;
}
