import { setImmediate as waitForNextTick } from "node:timers/promises";

/** One launch of the app. Once it is killed, none of its operations reaches the disk or the network. */
export class AppProcess {
	remainingOperationCount = Infinity;
	private readonly runningOperations = new Set<Promise<unknown>>();

	get isKilled(): boolean {
		return this.remainingOperationCount < 0;
	}

	killProcess(): void {
		this.remainingOperationCount = -1;
	}

	/** Makes every method of `target` an operation of this process. The methods must be asynchronous. */
	guardOperations<Target extends object>(target: Target): Target {
		return new Proxy(target, {
			get: (_target, name) => {
				const member: unknown = Reflect.get(target, name);
				if (typeof member !== "function") return member;
				return (...parameters: unknown[]) => this.runOperation(() => member.apply(target, parameters));
			},
		});
	}

	/** Resolves once the app has no operation in progress and starts no other. */
	async waitUntilIdle(): Promise<void> {
		do {
			await Promise.allSettled(this.runningOperations);
			await waitForNextTick();
		} while (this.runningOperations.size > 0);
	}

	private async runOperation(startOperation: () => Promise<unknown>): Promise<unknown> {
		this.remainingOperationCount -= 1;
		if (this.isKilled) throw new Error("The app process was killed");
		const operation = startOperation();
		this.runningOperations.add(operation);
		return operation.finally(() => this.runningOperations.delete(operation));
	}
}
