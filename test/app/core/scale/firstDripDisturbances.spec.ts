import { ShotDetector } from "@/app/core/scale/ShotDetector";
import { SeededRandom } from "@/dev/bench/SeededRandom";

const SEED_COUNT = 15;
const YIELD_GRAMS = 36;
const CUP_GRAMS = 140;

/** `seconds` counts from the first drip. */
type GetGrams = (seconds: number) => number;
type GetDisturbance = (seconds: number, getCoffee: GetGrams) => number;

function clampSeconds(seconds: number, maxSeconds: number): number {
	return Math.min(Math.max(seconds, 0), maxSeconds);
}

/** The spout releases a surge, the flow stalls from 1.5 s to 3.5 s, and then it is constant. */
function createPour(random: SeededRandom): GetGrams {
	const surgeGrams = random.pickNumber(1.5, 2);
	const flow = random.pickNumber(2, 2.5);
	return (seconds) => {
		const flowSeconds = clampSeconds(seconds, 1.5) + Math.max(seconds - 3.5, 0);
		return Math.min((surgeGrams * clampSeconds(seconds, 0.2)) / 0.2 + flow * flowSeconds, YIELD_GRAMS);
	};
}

function createPress(grams: number, startSeconds: number, endSeconds: number): GetDisturbance {
	return (seconds) => (seconds >= startSeconds && seconds < endSeconds ? grams : 0);
}

function createFinalStep(grams: number, delaySeconds: number): GetDisturbance {
	return (seconds, getCoffee) => (getCoffee(seconds - delaySeconds) === YIELD_GRAMS ? grams : 0);
}

function createTare(tareSeconds: number, cupGrams: number): GetDisturbance {
	return (seconds, getCoffee) => (seconds < tareSeconds ? cupGrams : -getCoffee(tareSeconds));
}

function runSeededShots(hz: number, getDisturbance: GetDisturbance) {
	return Array.from({ length: SEED_COUNT }, (_value, seed) => {
		const random = new SeededRandom(seed);
		const firstDripSeconds = random.pickNumber(5, 11);
		const getCoffee = createPour(random);
		const detector = new ShotDetector({ isStartedByTap: true });
		let progress = detector.getProgress();
		for (let index = 0; index < 60 * hz && progress.phase !== "ended"; index += 1) {
			const seconds = index / hz - firstDripSeconds;
			const grams = getCoffee(seconds) + getDisturbance(seconds, getCoffee) + random.pickNumber(-0.04, 0.04);
			progress = detector.addSample({ timeSeconds: index / hz, grams });
		}
		const errorGrams = Math.abs((progress.yieldGrams ?? 0) - YIELD_GRAMS);
		return { seed, errorGrams, isEstimated: detector.isYieldEstimated() };
	});
}

describe.each([5, 10])("at %i samples a second", (hz) => {
	it.each([
		["across the first drip", createPress(8, -0.6, 0.8)],
		["just after the first drip", createPress(8, 0.3, 1.5)],
		["until the flow stalls", createPress(8, 1, 2.4)],
	])("ends within 0.3 g with a press %s", (_name, getDisturbance) => {
		expect(runSeededShots(hz, getDisturbance).filter(({ errorGrams }) => errorGrams > 0.301)).toEqual([]);
	});

	it("keeps the first surge when the scale is tared 0.45 s after it", () => {
		expect(runSeededShots(hz, createTare(0.45, 0)).filter(({ errorGrams }) => errorGrams > 0.301)).toEqual(
			[],
		);
	});

	it.each<[string, GetDisturbance]>([
		["a first tare at the first drip", createTare(0.1, CUP_GRAMS)],
		["a second tare just after the first drip", createTare(0.3, 0)],
		["a paper cup set down just before the first drip", createPress(8, -0.4, Infinity)],
		["a press that resembles a tared surge", createPress(2, -0.6, -0.2)],
		["a press that may have been on the tare button", createPress(40, -0.8, -0.3)],
		["a tare during constant flow", createTare(8, CUP_GRAMS)],
		["a spoon put in the cup", createPress(6, 8, Infinity)],
		[
			"a tare that takes a second",
			(seconds, getCoffee) => (seconds < 8 ? 0 : -getCoffee(Math.min(seconds, 9))),
		],
		["an object of 2 g set down 3 s before the first drip", createPress(2, -3, Infinity)],
		["an object of 2 g added during constant flow", createPress(2, 8, Infinity)],
		["an object of 2 g added 2 s after the flow ends", createFinalStep(2, 2)],
		["a contact at the zero that ends before the first drip", createPress(-3, -3, Infinity)],
		["a contact at the zero that ends during constant flow", createPress(-3, 8, Infinity)],
		["a contact at the zero that ends with the flow", createFinalStep(-3, 0)],
		["a flow of 20 g/s", (seconds) => 20 * clampSeconds(seconds - 8, 2)],
	])("marks the yield as an estimate after %s", (_name, getDisturbance) => {
		expect(runSeededShots(hz, getDisturbance).filter(({ isEstimated }) => !isEstimated)).toEqual([]);
	});

	it.each<[string, GetDisturbance]>([
		["no disturbance", () => 0],
		["a tare 3 s before the first drip", createTare(-3, CUP_GRAMS)],
		["a cup set down 3 s before the first drip", createPress(CUP_GRAMS, -3, Infinity)],
		["a press 2 s before the first drip", createPress(40, -2.5, -2)],
		["a press during constant flow", createPress(8, 8, 9.5)],
	])("does not mark the yield as an estimate after %s", (_name, getDisturbance) => {
		expect(runSeededShots(hz, getDisturbance).filter(({ isEstimated }) => isEstimated)).toEqual([]);
	});
});
