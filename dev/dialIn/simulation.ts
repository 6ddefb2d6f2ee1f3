import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import type { HistoryShot } from "@/app/core/dialIn/dialIn.model";
import { suggestNextShot } from "@/app/core/dialIn/suggestNextShot";
import { CONVENTIONAL_TARGET, TIME_TOLERANCES } from "@/app/core/dialIn/target";
import type { Dial } from "@/app/core/grinders/dial.model";
import { parsePosition } from "@/app/core/grinders/dialPositions";
import { inferDial } from "@/app/core/grinders/inferDial";
import { clampNumber } from "@/contract/clampNumber";
import { roundDecimal } from "@/contract/decimal";
import { SHOT_RANGES, shotFieldsSchema } from "@/contract/shot";
import { SeededRandom } from "@/dev/bench/SeededRandom";

import {
	computeTrueTime,
	findIndexOfMin,
	findSettingIndex,
	SIMULATED_GRINDERS,
	type SimulatedCoffee,
	type SimulatedGrinder,
} from "./simulatedGrinders";

export const NOISE = { time: 0.1, yield: 0.03, channelPercentage: 4, channelTimeFactor: 0.7 };
const KNOWN_GRINDER = { bagCount: 3, shotsPerBag: 10 };
const START_TIME_MS = Date.UTC(2026, 0, 1);

/** The conventional target, widened by the noise that the advice leaves uncorrected. */
export const TOLERATED_WINDOW = {
	low_s: Math.ceil(CONVENTIONAL_TARGET.low_s / TIME_TOLERANCES.usual),
	high_s: Math.floor(CONVENTIONAL_TARGET.high_s * TIME_TOLERANCES.usual),
};

export interface SimulatedShot {
	time_s: number;
	/** What the setting gives without noise. */
	trueTime_s: number;
}

export function pickCoffee(random: SeededRandom): SimulatedCoffee {
	return { idealGap: random.pickFactor(0.1), gapExponent: random.pickNumber(2.5, 3.5) };
}

export function addNoise(random: SeededRandom, time_s: number): number {
	const channelFactor = random.pickBoolean(NOISE.channelPercentage) ? NOISE.channelTimeFactor : 1;
	return clampNumber(Math.round(time_s * channelFactor * random.pickFactor(NOISE.time)), SHOT_RANGES.time_s);
}

/** The app is not told where the dial ends, so a turn past the end stops there. */
function findNearestSetting({ settings }: SimulatedGrinder, dial: Dial, advisedSetting: string): number {
	if (settings.includes(advisedSetting)) return settings.indexOf(advisedSetting);
	const getPosition = (setting: string) => parsePosition(dial, setting) ?? Infinity;
	const advisedPosition = getPosition(advisedSetting);
	return findIndexOfMin(settings.map((setting) => Math.abs(getPosition(setting) - advisedPosition)));
}

/** Follows every suggestion, and records no taste. */
class SimulatedBarista {
	private readonly shots: HistoryShot[] = [];
	private timeMs = START_TIME_MS;

	constructor(
		private readonly grinder: SimulatedGrinder,
		private readonly random: SeededRandom,
	) {}

	/** Starts a new coffee at the setting where it takes `timeFactor` times the ideal time. */
	pullBag(timeFactor: number, shotCount: number, intervalMs: number): SimulatedShot[] {
		const { grinder, random, shots } = this;
		const coffee = pickCoffee(random);
		const bag_id = random.createId();
		let recipe = { settingIndex: findSettingIndex(grinder, coffee, timeFactor), dose_g: 18, yield_g: 36 };
		return Array.from({ length: shotCount }, () => {
			const { settingIndex, dose_g } = recipe;
			const trueTime_s = Math.round(computeTrueTime(grinder, coffee, recipe));
			const yield_g = roundDecimal(recipe.yield_g * random.pickFactor(NOISE.yield), 1);
			const time_s = addNoise(random, computeTrueTime(grinder, coffee, { ...recipe, yield_g }));
			const pulled_at = new Date((this.timeMs += intervalMs)).toISOString();
			const fields = { bag_id, dose_g, yield_g, time_s, grind: grinder.settings[settingIndex], pulled_at };
			const shot = { ...shotFieldsSchema.parse({ ...fields, created_at: pulled_at }), id: random.createId() };

			const dial = inferDial([shot, ...shots].map(({ grind }) => grind));
			const advised = suggestNextShot(shot, { grinderId: null, dial, shots, brewerIds: [] }).recipe;
			shots.unshift(shot);
			recipe = { ...advised, settingIndex: findNearestSetting(grinder, dial, advised.grind) };
			return { time_s, trueTime_s };
		});
	}
}

export interface Scenario {
	isGrinderKnown: boolean;
	shotCount: number;
}

export const SCENARIOS = {
	"known grinder": { isGrinderKnown: true, shotCount: 3 },
	"new grinder": { isGrinderKnown: false, shotCount: 5 },
} satisfies Record<string, Scenario>;

/** Runs alternate between a first shot that is twice too fast and one that is twice too slow. */
export function getFirstTimeFactor(runIndex: number): number {
	return runIndex % 2 === 0 ? 0.5 : 2;
}

/** Each run dials in one bag. Returns the shots of each run. */
export function simulateDialIns(
	{ isGrinderKnown, shotCount }: Scenario,
	seed: number,
	runCount: number,
): SimulatedShot[][] {
	const random = new SeededRandom(seed);
	return Array.from({ length: runCount }, (_, runIndex) => {
		const barista = new SimulatedBarista(SIMULATED_GRINDERS[runIndex % SIMULATED_GRINDERS.length]!, random);
		for (let bagIndex = 0; isGrinderKnown && bagIndex < KNOWN_GRINDER.bagCount; bagIndex++) {
			barista.pullBag(random.pickFactor(0.4), KNOWN_GRINDER.shotsPerBag, millisecondsInDay);
		}
		return barista.pullBag(getFirstTimeFactor(runIndex), shotCount, 10 * millisecondsInMinute);
	});
}

/** The share of `runs` in which the `measure` of some shot lies within `window`. */
export function computeHitRate(
	runs: readonly SimulatedShot[][],
	measure: "time_s" | "trueTime_s",
	{ low_s, high_s }: { low_s: number; high_s: number },
): number {
	return (
		runs.filter((shots) => shots.some((shot) => shot[measure] >= low_s && shot[measure] <= high_s)).length /
		runs.length
	);
}
