/** Runs asynchronous tasks one at a time, in the order of their submission. */
export class TaskQueue {
	private tail: Promise<unknown> = Promise.resolve();

	runTask<Result>(task: () => Promise<Result>): Promise<Result> {
		const result = this.tail.then(task);
		// The caller handles a rejection through `result`; later tasks still run.
		this.tail = result.catch(() => undefined);
		return result;
	}
}
