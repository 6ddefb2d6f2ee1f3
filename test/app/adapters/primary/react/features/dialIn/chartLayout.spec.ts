import { computeChartLayout, TIME_METRIC } from "@/app/adapters/primary/react/features/dialIn/chartLayout";
import { BAG_ID } from "@/test/support/dialInShots";
import { buildShotFields } from "@/test/support/recordFields";

const WIDTH = 180;
const HEIGHT = 136;

function computeTimeLayout(times: number[]) {
	return computeChartLayout(
		times.map((time_s) => buildShotFields(BAG_ID, { time_s })),
		TIME_METRIC,
		WIDTH,
		HEIGHT,
	);
}

function listLabels(times: number[]) {
	return computeTimeLayout(times).labels.map(({ text }) => text);
}

describe("the chart", () => {
	it("centres a single shot", () => {
		expect(computeTimeLayout([28]).points).toMatchObject([
			{ x: WIDTH / 2, y: expect.closeTo(HEIGHT / 2, -1) },
		]);
	});

	it("plots no point for a carried-over time", () => {
		const shots = (["timer", "carried_over", "typed"] as const).map((time_source) =>
			buildShotFields(BAG_ID, { time_source }),
		);
		const { points } = computeChartLayout(shots, TIME_METRIC, WIDTH, HEIGHT);
		expect(points.map(({ index }) => index)).toEqual([0, 2]);
	});

	it("labels each of a few shots", () => {
		expect(listLabels([19, 23, 28, 30])).toEqual(["19 s", "23 s", "28 s", "30 s"]);
	});

	it("labels the highest and lowest of 60 shots", () => {
		expect(listLabels([19, 41, ...Array<number>(58).fill(29)])).toEqual(["41 s", "19 s"]);
	});

	it("labels 60 equal shots once", () => {
		expect(listLabels(Array<number>(60).fill(29))).toEqual(["29 s"]);
	});

	it("does not stretch a difference of one second over its height", () => {
		const [first, second] = computeTimeLayout([28, 29]).points;
		expect(first!.y - second!.y).toBeLessThan(HEIGHT / 10);
	});
});
