import type { SyncStatus } from "@/app/core/journal/journal.model";

/** Returns the status of a record together with its attachments. A null part is an empty slot. */
export function combineSyncStatuses(...parts: ({ syncStatus: SyncStatus } | null)[]): SyncStatus {
	const statuses = parts.map((part) => part?.syncStatus);
	if (statuses.includes("error")) return "error";
	return statuses.includes("pending") ? "pending" : "synced";
}
