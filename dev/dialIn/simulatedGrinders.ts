import { formatDecimal } from "@/contract/decimal";

/** Positions are counted in the dial's smallest steps. The app is told none of this. */
export interface SimulatedGrinder {
	name: string;
	settings: string[];
	/** Where an average coffee runs on target. */
	usualIndex: number;
	/** The change of the burr gap for one step up, as a fraction of the gap at `usualIndex`. */
	gapPerStep: number;
}

function listSettings(count: number, formatIndex: (index: number) => string): string[] {
	return Array.from({ length: count }, (_, index) => formatIndex(index));
}

export const SIMULATED_GRINDERS: SimulatedGrinder[] = [
	{
		name: "0 to 50 in halves",
		settings: listSettings(101, (index) => formatDecimal(index / 2)),
		usualIndex: 30,
		gapPerStep: 0.02,
	},
	{
		name: "0 to 10 in tenths",
		settings: listSettings(101, (index) => (index / 10).toFixed(1)),
		usualIndex: 30,
		gapPerStep: 0.03,
	},
	{
		name: "40 clicks",
		settings: listSettings(40, (index) => String(index + 1)),
		usualIndex: 12,
		gapPerStep: 0.05,
	},
	{ name: "higher is finer", settings: listSettings(81, String), usualIndex: 50, gapPerStep: -0.025 },
	{
		name: "microns",
		settings: listSettings(160, (index) => String(5 * index + 5)),
		usualIndex: 50,
		gapPerStep: 0.02,
	},
	{
		name: "turn.number.click",
		settings: listSettings(160, (index) =>
			[Math.floor(index / 40), Math.floor(index / 4) % 10, index % 4].join("."),
		),
		usualIndex: 54,
		gapPerStep: 0.03,
	},
	{
		name: "number and letter",
		settings: listSettings(180, (index) => `${Math.floor(index / 9) + 1}${"ABCDEFGHI".charAt(index % 9)}`),
		usualIndex: 58,
		gapPerStep: 0.015,
	},
];

export interface SimulatedCoffee {
	/** The burr gap at which it runs on target, where 1 is the gap at `usualIndex`. */
	idealGap: number;
	/** How steeply its resistance rises as the gap closes. */
	gapExponent: number;
}

const IDEAL_TIME_S = 28.3;
const PREINFUSION_S = 7;
/** Channels open in a very fine puck, so its resistance levels off at this multiple of the ideal. */
const MAX_RESISTANCE = 6;

/** A power law of the burr gap that saturates. The app's model is exponential, with other constants. */
export function computeTrueTime(
	grinder: SimulatedGrinder,
	coffee: SimulatedCoffee,
	{ settingIndex, dose_g = 18, yield_g = 36 }: { settingIndex: number; dose_g?: number; yield_g?: number },
): number {
	const gap = Math.max(0.05, 1 + grinder.gapPerStep * (settingIndex - grinder.usualIndex));
	const resistance = (coffee.idealGap / gap) ** coffee.gapExponent * (dose_g / 18) ** 2;
	const saturatedResistance = (resistance * MAX_RESISTANCE) / (resistance + MAX_RESISTANCE - 1);
	return PREINFUSION_S + (IDEAL_TIME_S - PREINFUSION_S) * saturatedResistance * (yield_g / 36) ** 0.7;
}

/** The index of the setting whose true time is nearest to `timeFactor` times the ideal. */
export function findSettingIndex(
	grinder: SimulatedGrinder,
	coffee: SimulatedCoffee,
	timeFactor: number,
): number {
	const errors = grinder.settings.map((_, settingIndex) =>
		Math.abs(Math.log(computeTrueTime(grinder, coffee, { settingIndex }) / (IDEAL_TIME_S * timeFactor))),
	);
	return findIndexOfMin(errors);
}

export function findIndexOfMin(values: readonly number[]): number {
	return values.indexOf(Math.min(...values));
}
