import { type Progress, ProgressTracker } from "@/app/core/transfer/ProgressTracker";
import { FakeClock } from "@/test/fakes/FakeClock";

const ITEM_DURATION_MS = 30;

function startTask(signal?: AbortSignal) {
	const clock = new FakeClock();
	const processedItems: number[] = [];
	const reports: Progress[] = [];
	const tracker = new ProgressTracker(clock, { signal, onProgress: (progress) => reports.push(progress) });
	const completion = tracker.processItems("Reading", [1, 2, 3, 4], (item) => {
		processedItems.push(item);
		clock.timeMs += ITEM_DURATION_MS;
	});
	return { clock, processedItems, reports, completion };
}

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

describe("a long task", () => {
	it("reports progress and yields once its time slice is used up", async () => {
		const { processedItems, reports } = startTask();

		await flushPromises();

		expect(processedItems).toEqual([1, 2]);
		expect(reports).toEqual([{ stepLabel: "Reading", fraction: 0.5 }]);
	});

	it("yields without a report when the last one was recent", async () => {
		const { clock, processedItems, reports } = startTask();

		clock.advanceTime(0);
		await flushPromises();

		expect(processedItems).toEqual([1, 2, 3, 4]);
		expect(reports).toHaveLength(1);
	});

	it("processes no further item after an abort", async () => {
		const controller = new AbortController();
		const { clock, processedItems, completion } = startTask(controller.signal);
		await flushPromises();

		controller.abort();
		clock.advanceTime(0);

		await expect(completion).rejects.toThrow("aborted");
		expect(processedItems).toEqual([1, 2]);
	});
});

describe("a loop over bytes", () => {
	it.each([
		{ length: 0, expectedRanges: ["0-0"] },
		{ length: 8, expectedRanges: ["0-4", "4-8"] },
		{ length: 9, expectedRanges: ["0-4", "4-8", "8-9"] },
	])("splits a length of $length into $expectedRanges", async ({ length, expectedRanges }) => {
		const ranges: string[] = [];

		await new ProgressTracker(new FakeClock()).processRanges(
			length,
			(...offsets) => ranges.push(offsets.join("-")),
			4,
		);

		expect(ranges).toEqual(expectedRanges);
	});

	it("yields once its time slice is used up", async () => {
		const clock = new FakeClock();
		const processRange = jest.fn(() => (clock.timeMs += ITEM_DURATION_MS));

		void new ProgressTracker(clock).processRanges(100, processRange, 4);
		await flushPromises();

		expect(processRange).toHaveBeenCalledTimes(2);
	});
});
