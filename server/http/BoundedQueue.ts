import fastq from "fastq";

import type { ApiError } from "./apiError";

export interface QueueLimits {
	concurrency: number;
	maxWaitingCount: number;
}

/** Runs tasks in order of arrival, and refuses a task that would exceed `maxWaitingCount`. */
export class BoundedQueue {
	private readonly queue: fastq.queueAsPromised<() => Promise<unknown>, unknown>;

	constructor(
		private readonly limits: QueueLimits,
		private readonly createOverflowError: () => ApiError,
	) {
		this.queue = fastq.promise((task) => task(), limits.concurrency);
	}

	async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
		if (this.waitingCount >= this.limits.maxWaitingCount) throw this.createOverflowError();
		return this.queue.push(task) as Promise<Result>;
	}

	get waitingCount(): number {
		return this.queue.length();
	}

	get isIdle(): boolean {
		return this.queue.idle();
	}
}
