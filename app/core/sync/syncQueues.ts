import { CoalescingQueue } from "@/app/core/concurrency/CoalescingQueue";

/** The jobs run beside each other, so that a slow photo holds back no record. */
export type SyncJob = "records" | "uploads" | "downloads";

export type SyncQueues = Record<SyncJob, CoalescingQueue>;

export function createSyncQueues(): SyncQueues {
	return { records: new CoalescingQueue(), uploads: new CoalescingQueue(), downloads: new CoalescingQueue() };
}
