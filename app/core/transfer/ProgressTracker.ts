import type { ClockGateway } from "@/app/core/device/device.gateway";
import { sleep } from "@/app/core/device/sleep";

const TIME_SLICE_MS = 50;
// Each report renders the screen.
const MIN_REPORT_INTERVAL_MS = 200;
// An interpreter, as Hermes is, deflates this many bytes within a time slice.
const DEFAULT_RANGE_LENGTH = 32 * 1024;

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

function isThenable(value: unknown): value is PromiseLike<unknown> {
	return typeof value === "object" && value !== null && "then" in value;
}

/** Splits a long task into time slices, between which the screen renders and handles touches. */
export class ProgressTracker {
	private sliceStartMs: number;
	private lastReportMs = -Infinity;
	private latestProgress: Progress | null = null;

	constructor(
		private readonly clock: ClockGateway,
		private readonly options: TaskOptions = {},
	) {
		this.sliceStartMs = clock.getTime();
	}

	/** Rejects once `options.signal` is aborted, as every method does. */
	async reportProgress(stepLabel: string, fraction: number): Promise<void> {
		this.latestProgress = { stepLabel, fraction };
		if (this.isSliceOver) await this.endSlice();
	}

	async processItems<Item>(
		stepLabel: string,
		items: readonly Item[],
		processItem: (item: Item, index: number) => unknown,
	): Promise<void> {
		for (let index = 0; index < items.length; index++) {
			const result = processItem(items[index]!, index);
			// An `await` costs more than most items do, so only a promise gets one.
			if (isThenable(result)) await result;
			this.latestProgress = { stepLabel, fraction: (index + 1) / items.length };
			if (this.isSliceOver) await this.endSlice();
		}
	}

	async mapItems<Item, Result>(
		stepLabel: string,
		items: readonly Item[],
		mapItem: (item: Item) => Result,
	): Promise<Result[]> {
		const results: Result[] = [];
		await this.processItems(stepLabel, items, (item) => results.push(mapItem(item)));
		return results;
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

	/** Splits a loop over `length` bytes or characters within the current step. An empty input has one empty range. */
	async processRanges(
		length: number,
		processRange: (startOffset: number, endOffset: number) => void,
		rangeLength = DEFAULT_RANGE_LENGTH,
	): Promise<void> {
		for (let offset = 0; offset < Math.max(1, length); offset += rangeLength) {
			processRange(offset, Math.min(offset + rangeLength, length));
			if (this.isSliceOver) await this.endSlice();
		}
	}

	private get isSliceOver(): boolean {
		return this.options.signal?.aborted || this.clock.getTime() - this.sliceStartMs >= TIME_SLICE_MS;
	}

	private async endSlice(): Promise<void> {
		this.assertNotAborted();
		if (this.latestProgress && this.clock.getTime() - this.lastReportMs >= MIN_REPORT_INTERVAL_MS) {
			this.lastReportMs = this.clock.getTime();
			this.options.onProgress?.(this.latestProgress);
		}
		await sleep(this.clock, 0);
		this.sliceStartMs = this.clock.getTime();
		this.assertNotAborted();
	}

	private assertNotAborted(): void {
		if (this.options.signal?.aborted)
			throw new Error(`Task aborted at step "${this.latestProgress?.stepLabel ?? ""}"`);
	}
}
