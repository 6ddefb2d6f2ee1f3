import type { ClockGateway } from "@/app/core/device/device.gateway";
import { sleep } from "@/app/core/device/sleep";

const TIME_SLICE_MS = 50;

export interface Progress {
	/** Shown to the user. */
	stepLabel: string;
	/** The completed part of the step, from 0 to 1. */
	fraction: number;
}

export interface TaskOptions {
	onProgress?: (progress: Progress) => void;
	signal?: AbortSignal;
}

/** Splits a long task into time slices, between which the screen renders and handles touches. */
export class ProgressTracker {
	private sliceStartMs: number;

	constructor(
		private readonly clock: ClockGateway,
		private readonly options: TaskOptions = {},
	) {
		this.sliceStartMs = clock.getTime();
	}

	/** Rejects once `options.signal` is aborted. */
	async reportProgress(stepLabel: string, fraction: number): Promise<void> {
		if (this.clock.getTime() - this.sliceStartMs >= TIME_SLICE_MS) {
			this.options.onProgress?.({ stepLabel, fraction });
			await sleep(this.clock, 0);
			this.sliceStartMs = this.clock.getTime();
		}
		if (this.options.signal?.aborted) throw new Error(`Task aborted at step "${stepLabel}"`);
	}

	async processItems<Item>(
		stepLabel: string,
		items: readonly Item[],
		processItem: (item: Item, index: number) => unknown,
	): Promise<void> {
		for (const [index, item] of items.entries()) {
			await processItem(item, index);
			await this.reportProgress(stepLabel, (index + 1) / items.length);
		}
	}

	async processChunks<Item>(
		stepLabel: string,
		items: readonly Item[],
		chunkSize: number,
		processChunk: (chunk: Item[]) => unknown,
	): Promise<void> {
		for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
			const chunk = items.slice(startIndex, startIndex + chunkSize);
			await processChunk(chunk);
			await this.reportProgress(stepLabel, (startIndex + chunk.length) / items.length);
		}
	}
}
