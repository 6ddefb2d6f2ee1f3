import { CoalescingQueue } from "@/app/core/concurrency/CoalescingQueue";
import type { JournalScope } from "@/app/core/journal/journal.model";

/** The jobs run beside each other, so that a slow photo or another workspace holds back no record. */
export type SyncJob = "records" | "uploads" | "downloads" | "otherWorkspaces";

/** One queue for each job of each workspace. */
export class SyncQueues {
	private readonly queuesByKey = new Map<string, CoalescingQueue>();

	getQueue(job: SyncJob, { accountId, teamId }: JournalScope): CoalescingQueue {
		const key = `${accountId}/${teamId}/${job}`;
		const queue = this.queuesByKey.get(key) ?? new CoalescingQueue();
		this.queuesByKey.set(key, queue);
		return queue;
	}
}
