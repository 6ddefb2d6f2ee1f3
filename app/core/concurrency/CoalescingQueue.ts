import { TaskQueue } from "./TaskQueue";

/** Runs one repeatable task at a time. Calls made before a queued run starts share that run. */
export class CoalescingQueue {
	private readonly queue = new TaskQueue();
	private queuedRun: Promise<void> | null = null;

	requestRun(task: () => Promise<void>): Promise<void> {
		this.queuedRun ??= this.queue.runTask(() => {
			this.queuedRun = null;
			return task();
		});
		return this.queuedRun;
	}

	/** Runs another `task` between two runs. */
	runExclusively(task: () => Promise<void>): Promise<void> {
		return this.queue.runTask(task);
	}
}
