import { CONVENTIONAL_TARGET, getTargetTime } from "@/app/core/dialIn/target";
import { SeededRandom } from "@/dev/bench/SeededRandom";

import {
	computeTrueTime,
	findIndexOfMin,
	findSettingIndex,
	SIMULATED_GRINDERS,
	type SimulatedCoffee,
	type SimulatedGrinder,
} from "./simulatedGrinders";
import { addNoise, getFirstTimeFactor, NOISE, pickCoffee, type SimulatedShot } from "./simulation";

const CANDIDATE_COFFEE_COUNT = 300;

type ObservedShot = SimulatedShot & { settingIndex: number };

/** One element for each of the grinder's settings. */
function listTrueTimes(grinder: SimulatedGrinder, coffee: SimulatedCoffee): number[] {
	return grinder.settings.map((_, settingIndex) => computeTrueTime(grinder, coffee, { settingIndex }));
}

/** Proportional to the probability that `addNoise` turns `trueTime_s` into `time_s`. */
function computeLikelihood(time_s: number, trueTime_s: number): number {
	const computeDensity = (median_s: number) =>
		Math.exp(-((Math.log(time_s / median_s) / NOISE.time) ** 2) / 2);
	return (
		(100 - NOISE.channelPercentage) * computeDensity(trueTime_s) +
		NOISE.channelPercentage * computeDensity(trueTime_s * NOISE.channelTimeFactor)
	);
}

/** Minimises the expected squared log error, with each candidate coffee weighted by the likelihood of `shots`. */
function chooseSettingIndex(candidateTimes: readonly number[][], shots: readonly ObservedShot[]): number {
	const target_s = getTargetTime(CONVENTIONAL_TARGET);
	const weights = candidateTimes.map((times) =>
		shots.reduce((weight, shot) => weight * computeLikelihood(shot.time_s, times[shot.settingIndex]!), 1),
	);
	const errors = candidateTimes[0]!.map((_, settingIndex) =>
		candidateTimes.reduce(
			(sum, times, index) => sum + weights[index]! * Math.log(times[settingIndex]! / target_s) ** 2,
			0,
		),
	);
	return findIndexOfMin(errors);
}

/**
 * Like `simulateDialIns`, with an adviser that knows the grinder's true curve, the noise and the distribution
 * of coffees. Its misses are those that noise causes.
 */
export function simulateIdealDialIns(shotCount: number, seed: number, runCount: number): SimulatedShot[][] {
	const random = new SeededRandom(seed);
	const candidates = Array.from({ length: CANDIDATE_COFFEE_COUNT }, () => pickCoffee(random));
	const grinders = SIMULATED_GRINDERS.map((grinder) => ({
		grinder,
		candidateTimes: candidates.map((coffee) => listTrueTimes(grinder, coffee)),
	}));
	return Array.from({ length: runCount }, (_, runIndex) => {
		const { grinder, candidateTimes } = grinders[runIndex % grinders.length]!;
		const coffee = pickCoffee(random);
		const shots: ObservedShot[] = [];
		while (shots.length < shotCount) {
			const settingIndex =
				shots.length === 0
					? findSettingIndex(grinder, coffee, getFirstTimeFactor(runIndex))
					: chooseSettingIndex(candidateTimes, shots);
			const trueTime_s = computeTrueTime(grinder, coffee, { settingIndex });
			shots.push({ settingIndex, time_s: addNoise(random, trueTime_s), trueTime_s: Math.round(trueTime_s) });
		}
		return shots;
	});
}
