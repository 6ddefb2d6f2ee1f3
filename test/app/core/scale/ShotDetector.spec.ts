import { computeSecondsUntilStop } from "@/app/core/scale/pumpStop";
import { ShotDetector, type ShotProgress } from "@/app/core/scale/ShotDetector";
import { summarizeCurve } from "@/contract/weightCurve";
import { SeededRandom } from "@/dev/bench/SeededRandom";
import { computePouredGrams, type Pour } from "@/dev/sample/sampleCurves";
import { replayRecording } from "@/dev/scale/replayRecording";

const SEED_COUNT = 25;
const CUP_GRAMS = 140;
const POUR: Pour = { yield_g: 36, time_s: 28, first_drip_s: 7 };

type ReadScale = (timeSeconds: number) => number;

interface Scene extends Pour {
	getCoffee: ReadScale;
	/** A time in the middle of the pour. */
	eventSeconds: number;
}

/** Rises from 0 to 1 in 0.3 s, as a scale smooths a sudden load. */
function computeStep(elapsedSeconds: number): number {
	return Math.min(Math.max(elapsedSeconds / 0.3, 0), 1);
}

function computePulse(elapsedSeconds: number, durationSeconds: number): number {
	return computeStep(elapsedSeconds) - computeStep(elapsedSeconds - durationSeconds);
}

const DISTURBANCES: Record<string, (scene: Scene, time: number) => number> = {
	"no disturbance": () => 0,
	"an untared cup": () => CUP_GRAMS,
	"a cup set down": (_scene, time) => CUP_GRAMS * computeStep(time - 1) + 30 * computePulse(time - 1, 0.3),
	"a paper cup set down": (_scene, time) => 8 * computeStep(time - 1),
	"a tare before the first drip": (_scene, time) => (time < 2 ? CUP_GRAMS : 0),
	"a tare of a small residue": (_scene, time) => (time < 0.6 ? -1.5 : 0),
	"a tare during the pour": ({ getCoffee, eventSeconds }, time) =>
		time < eventSeconds ? CUP_GRAMS : -getCoffee(eventSeconds),
	"a second tare during the pour": ({ getCoffee, eventSeconds }, time) =>
		time < eventSeconds ? 0 : -getCoffee(eventSeconds),
	"a bump before the first drip": (_scene, time) => 40 * computePulse(time - 2, 0.3),
	"a finger resting on an untared cup": (_scene, time) => CUP_GRAMS + 8 * computePulse(time - 1, 1.5),
	"a bump during the pour": ({ eventSeconds }, time) => 60 * computePulse(time - eventSeconds, 0.3),
	"a light bump after the pour": ({ time_s }, time) => 3 * computePulse(time - time_s - 2, 0.4),
	"a hand resting on the cup": ({ eventSeconds }, time) => 45 * computePulse(time - eventSeconds, 2),
	"a cup lifted and put back": ({ eventSeconds }, time) => -170 * computePulse(time - eventSeconds, 1),
	"a cup lifted at the end": ({ time_s }, time) => -190 * computeStep(time - time_s - 2),
	"a cup pressed and lifted": ({ time_s }, time) =>
		3 * computeStep(time - time_s - 2.5) - 190 * computeStep(time - time_s - 3),
	"an untared cup lifted": ({ time_s, getCoffee }, time) =>
		CUP_GRAMS - (CUP_GRAMS + getCoffee(time)) * computeStep(time - time_s - 2),
};

function runDetector(readScale: ReadScale, { hz = 10, isStartedByTap = true, endSeconds = 120 } = {}) {
	const detector = new ShotDetector({ isStartedByTap });
	let progress = detector.getProgress();
	for (let index = 0; index <= endSeconds * hz && progress.phase !== "ended"; index += 1) {
		progress = detector.addSample({ timeSeconds: index / hz, grams: readScale(index / hz) });
	}
	return { detector, progress };
}

function readCleanShot(timeSeconds: number): number {
	return computePouredGrams(POUR, timeSeconds);
}

describe.each([2, 5, 10, 20])("at %i samples a second, with noise", (hz) => {
	it.each(Object.entries(DISTURBANCES))("ends within 0.3 g with %s", (_name, getDisturbance) => {
		const results = Array.from({ length: SEED_COUNT }, (_value, seed) => {
			const random = new SeededRandom(seed);
			const pour = {
				yield_g: random.pickInteger(18, 55),
				time_s: random.pickNumber(22, 45),
				first_drip_s: random.pickNumber(5, 11),
			};
			const getCoffee = (time: number) => computePouredGrams(pour, time);
			const scene = { ...pour, getCoffee, eventSeconds: random.pickNumber(15, 18) };
			const readScale = (time: number) =>
				Math.round((getCoffee(time) + getDisturbance(scene, time) + random.pickNumber(-0.08, 0.08)) * 10) /
				10;
			return { seed, expected: pour.yield_g, actual: runDetector(readScale, { hz }).progress.yieldGrams };
		});
		expect(results.filter(({ expected, actual }) => Math.abs((actual ?? 0) - expected) > 0.301)).toEqual([]);
	});
});

describe("at the start of a flow of 4 g/s", () => {
	const readFastShot = (time: number) => Math.min(4 * Math.max(time - 6, 0), 36);

	it.each<[string, ReadScale]>([
		["a second tare", (time) => (time < 6.8 ? 0 : -readFastShot(6.8))],
		["a finger that rests until after the first drip", (time) => 8 * computePulse(time - 4, 2.8)],
		["a hand that rests until the pour is detected", (time) => 40 * computePulse(time - 4, 5)],
		[
			"an unsteady hand that hides the first 10 g",
			(time) => (time > 6 && time < 8.9 ? 40 + 30 * Math.sin(10 * time) : 0),
		],
	])("ends within 0.3 g with %s", (_name, getDisturbance) => {
		const { progress } = runDetector((time) => readFastShot(time) + getDisturbance(time));
		expect(Math.abs(progress.yieldGrams! - 36)).toBeLessThanOrEqual(0.3);
	});
});

it("continues through a pre-infusion pause of 30 s with 8 g in the cup", () => {
	const readScale = (time: number) => readCleanShot(time < 14 ? time : Math.max(time - 30, 14));
	expect(runDetector(readScale).progress.yieldGrams).toBe(36);
});

it("follows a choked shot that only drips", () => {
	const { progress } = runDetector((time) =>
		computePouredGrams({ yield_g: 8, time_s: 70, first_drip_s: 20 }, time),
	);
	expect(progress.yieldGrams).toBe(8);
});

it("ignores what lands on the scale after the cup is pulled from the stream", () => {
	const { progress } = runDetector((time) => readCleanShot(time) - (time > 25 ? 170 : 0));
	expect(progress.yieldGrams).toBeCloseTo(readCleanShot(25), 0);
});

it("times a tapped shot from the tap to the end of the stream", () => {
	const { progress } = runDetector(readCleanShot);
	expect(Math.abs(progress.timeSeconds - POUR.time_s)).toBeLessThan(1);
	expect(Math.abs(progress.firstDripSeconds! - POUR.first_drip_s)).toBeLessThan(1);
});

it("times a shot without a tap from its first drip", () => {
	const { progress } = runDetector((time) => readCleanShot(time - 60), { isStartedByTap: false });
	expect(Math.abs(progress.timeSeconds - (POUR.time_s - POUR.first_drip_s))).toBeLessThan(1);
	expect(progress.firstDripSeconds).toBeNull();
});

it.each([8, 18, CUP_GRAMS])("does not start when %i g is put on the scale", (grams) => {
	const { progress } = runDetector((time) => grams * computeStep(time - 3), { isStartedByTap: false });
	expect(progress).toMatchObject({ phase: "waiting", timeSeconds: 0 });
});

it("leaves a bump out of the curve", () => {
	const { detector } = runDetector((time) => readCleanShot(time) + 80 * computePulse(time - 15, 0.3));
	expect(summarizeCurve(detector.buildCurve()!).maxGrams).toBe(36);
});

it("adds what will drip when finished by hand during the pour", () => {
	const { detector } = runDetector((time) => 2 * Math.max(time - 5, 0), { endSeconds: 20 });
	expect(detector.finish().yieldGrams).toBe(31.2);
});

it("measures a yield that is finished by hand during the pour", () => {
	const { detector } = runDetector(readCleanShot, { endSeconds: 20 });
	detector.finish();
	expect(detector.isYieldEstimated()).toBe(false);
});

it("only estimates the yield of a shot that was pouring when the tap tared it", () => {
	const { detector } = runDetector((time) => readCleanShot(time + 9) - readCleanShot(9));
	expect(detector.isYieldEstimated()).toBe(true);
});

it("has no yield when finished before the first drip", () => {
	const { detector } = runDetector(readCleanShot, { endSeconds: 5 });
	expect(detector.finish()).toMatchObject({ phase: "ended", yieldGrams: null, timeSeconds: 5 });
});

it("replays a recording that stops early by holding its last reading", () => {
	const weights_g = Array.from({ length: 101 }, (_value, index) => Math.max(index - 25, 0) * 0.4);
	expect(replayRecording({ hz: 5, weights_g })).toEqual({ yield_g: 30, time_s: 20, first_drip_s: 5.2 });
});

it.each([
	{ netGrams: 30, flowGramsPerSecond: 2, expected: 2 },
	{ netGrams: 34, flowGramsPerSecond: 2, expected: 0 },
	{ netGrams: 8, flowGramsPerSecond: 0, expected: null },
])(
	"for 36 g, stops the pump in $expected s at $netGrams g and $flowGramsPerSecond g/s",
	({ expected, ...values }) => {
		const progress: ShotProgress = {
			...values,
			phase: "pouring",
			timeSeconds: 20,
			firstDripSeconds: 7,
			yieldGrams: null,
		};
		expect(computeSecondsUntilStop(progress, 36)).toBe(expected);
	},
);
