import { OverdueUploads } from "@/app/core/attachments/OverdueUploads";
import { CoalescingQueue } from "@/app/core/concurrency/CoalescingQueue";
import type { JournalScope } from "@/app/core/journal/journal.model";

/** The jobs run beside each other, so that a slow photo or another workspace holds back no record. */
export type SyncJob = "records" | "uploads" | "downloads" | "otherWorkspaces";

/** One queue for each job of each workspace. */
export class SyncQueues {
	private readonly queuesByKey = new Map<string, CoalescingQueue>();
	private readonly overdueUploadsByKey = new Map<string, OverdueUploads>();

	getQueue(job: SyncJob, { accountId, teamId }: JournalScope): CoalescingQueue {
		const key = `${accountId}/${teamId}/${job}`;
		const queue = this.queuesByKey.get(key) ?? new CoalescingQueue();
		this.queuesByKey.set(key, queue);
		return queue;
	}

	getOverdueUploads({ accountId, teamId }: JournalScope): OverdueUploads {
		const key = `${accountId}/${teamId}`;
		const uploads = this.overdueUploadsByKey.get(key) ?? new OverdueUploads();
		this.overdueUploadsByKey.set(key, uploads);
		return uploads;
	}
}
