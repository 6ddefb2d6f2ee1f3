import { roundDecimal } from "@/contract/decimal";
import { DIAL_NOTATION, FINER_DIRECTION } from "@/contract/dial";

import type { Dial, DialCorrections, DialNotation, SettingFormat } from "./dial.model";
import { parsePosition } from "./dialPositions";
import { LETTERS, type ParsedSetting, parseSetting } from "./notations";

/** For each ring, the sizes that grinders are commonly made with, smallest first. */
const COMMON_RING_SIZES: Record<DialNotation, number[][]> = {
	number: [],
	dotted: [[10], [4, 10]],
	lettered: [[9, 11, 23, 26]],
	text: [],
};
/** From this many settings on, a single one beyond a ring's end counts as a typo. */
const MIN_SETTING_COUNT_FOR_TYPO = 6;

const STEPS_FROM_LARGEST = [10, 5, 1, 0.5, 0.25, 0.1, 0.05, 0.01];
/** Steps above 1 belong to dials in microns. Settings such as 15, 20 and 25 are round by habit. */
const MAX_STEP_TO_SETTING_RATIO = 0.05;
const TYPO_LIKELIHOOD = 0.0005;

const COMMON_MAX_NUMBERS = [3, 5, 10, 11, 15, 16, 18, 20, 25, 30, 40, 50, 60, 80, 90, 100];

/** Of equally frequent values, returns the first. */
function findMostFrequent<Value>(values: readonly Value[]): Value | undefined {
	const counts = new Map<Value, number>();
	for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
	const maxCount = Math.max(...counts.values());
	return values.find((value) => counts.get(value) === maxCount);
}

function findMajority(values: readonly string[]): string | undefined {
	const candidate = findMostFrequent(values);
	return values.filter((value) => value === candidate).length > values.length / 2 ? candidate : undefined;
}

function listParts(settings: readonly ParsedSetting[], partIndex: number): number[] {
	return settings.map(({ parts }) => parts[partIndex] ?? 0);
}

/** Each distinct setting counts once, so an import's repeated placeholder cannot outnumber real settings. */
function inferNotation(settings: readonly string[]): DialNotation {
	const notations = [...new Set(settings)].map((setting) => parseSetting(setting)?.notation ?? "text");
	const textLast = notations.sort((first, second) => Number(first === "text") - Number(second === "text"));
	return findMostFrequent(textLast) ?? "number";
}

function inferRingSize(parts: readonly number[], commonSizes: readonly number[]): number {
	const typoCount = parts.length >= MIN_SETTING_COUNT_FOR_TYPO ? 1 : 0;
	const highestPart = [...parts].sort((first, second) => second - first)[typoCount] ?? 0;
	// A part that directly follows the others continues the ring, and is no typo.
	const minSize = highestPart + (parts.includes(highestPart + 1) ? 2 : 1);
	return commonSizes.find((size) => size >= minSize) ?? minSize;
}

/**
 * The maximum-likelihood step. The larger the step, the fewer positions a dial has and the likelier each
 * one is; a setting between two positions is explained as a typo.
 */
function inferNumberStep(settings: readonly ParsedSetting[], format: SettingFormat): number {
	const positions = [...new Set(listParts(settings, 0))];
	if (positions.length === 0) return 1;
	const maxStep =
		format.minFractionDigits > 0 ? 0.5 : Math.max(1, Math.min(...positions) * MAX_STEP_TO_SETTING_RATIO);
	const computeLogLikelihood = (step: number) =>
		positions.reduce((sum, position) => {
			const isOnStep = Number.isInteger(roundDecimal(position / step, 6));
			return sum + Math.log(isOnStep ? step : TYPO_LIKELIHOOD);
		}, 0);
	return STEPS_FROM_LARGEST.filter((step) => step <= maxStep).reduce((bestStep, step) =>
		computeLogLikelihood(step) > computeLogLikelihood(bestStep) ? step : bestStep,
	);
}

function inferFormat(settings: readonly ParsedSetting[], notation: DialNotation): SettingFormat {
	const integerSettings = settings.filter(({ parts }) => parts.every(Number.isInteger));
	const separators = settings.map(({ separator }) => separator).filter((separator) => separator !== null);
	return {
		separator: findMostFrequent(separators) ?? (notation === "lettered" ? "" : "."),
		// Only an integer shows whether the user pads it: "3" or "3.0".
		minFractionDigits: findMostFrequent(integerSettings.map(({ fractionDigits }) => fractionDigits)) ?? 0,
		isLowerCase: findMostFrequent(settings.map(({ isLowerCase }) => isLowerCase)) ?? false,
		prefix: findMajority(settings.map(({ prefix }) => prefix)) ?? "",
		suffix: findMajority(settings.map(({ suffix }) => suffix)) ?? "",
	};
}

/** Numbers start at 0 or at 1, so a dial is taken to start at 1 until a lower setting has been used. */
function inferMin(settings: readonly ParsedSetting[], dial: Pick<Dial, "notation" | "ringSizes" | "step">) {
	const lowestNumber = Math.min(...listParts(settings, 0));
	if (lowestNumber < 0)
		return roundDecimal(Math.floor(roundDecimal(lowestNumber / dial.step, 6)) * dial.step, 6);
	const startsAtZero =
		dial.notation === "dotted" ||
		(dial.notation === "number" && !Number.isInteger(roundDecimal(1 / dial.step, 6))) ||
		lowestNumber < 1;
	return startsAtZero ? 0 : (dial.ringSizes[0] ?? 1);
}

/** Espresso rarely reaches a dial's top, so the settings must span it from 1 to a common maximum. */
function inferLikelyMax(settings: readonly ParsedSetting[]): number | null {
	const numbers = listParts(settings, 0);
	const highestNumber = Math.max(...numbers);
	return Math.min(...numbers) <= 1 && COMMON_MAX_NUMBERS.includes(highestNumber) ? highestNumber : null;
}

function listStatedRingSizes(notation: DialNotation, corrections: DialCorrections) {
	if (notation === "dotted") return [corrections.dial_numbers_per_turn, corrections.dial_clicks_per_number];
	return corrections.dial_last_letter ? [LETTERS.indexOf(corrections.dial_last_letter) + 1] : [];
}

/** Describes one grinder's dial from the settings of its shots. `corrections` take precedence. */
export function inferDial(settingsFromNewest: readonly string[], corrections: DialCorrections = {}): Dial {
	const notation =
		DIAL_NOTATION.values.find((value) => value === corrections.dial_notation) ??
		inferNotation(settingsFromNewest);
	const minSetting = corrections.dial_min ?? "";
	const maxSetting = corrections.dial_max ?? "";
	const parseSettings = (texts: readonly string[]) =>
		texts
			.map((text) => parseSetting(text))
			.filter((setting): setting is ParsedSetting => setting?.notation === notation);
	const usedSettings = parseSettings(settingsFromNewest);
	const knownSettings = [...usedSettings, ...parseSettings([minSetting, maxSetting])];

	const format = inferFormat(usedSettings.length > 0 ? usedSettings : knownSettings, notation);
	const step = notation === "number" ? (corrections.dial_step ?? inferNumberStep(usedSettings, format)) : 1;
	const statedRingSizes = listStatedRingSizes(notation, corrections);
	const ringSizes = COMMON_RING_SIZES[notation].map(
		(commonSizes, index) =>
			statedRingSizes[index] ?? inferRingSize(listParts(knownSettings, index + 1), commonSizes),
	);
	const scale = { notation, ringSizes, step };
	const max = parsePosition(scale, maxSetting);
	return {
		...scale,
		min: parsePosition(scale, minSetting) ?? inferMin(knownSettings, scale),
		max,
		likelyMax: max === null && notation === "number" ? inferLikelyMax(knownSettings) : null,
		finer: FINER_DIRECTION.values.find((value) => value === corrections.dial_finer) ?? null,
		format,
	};
}
