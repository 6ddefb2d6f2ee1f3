import { formatDecimal, parseDecimal, roundDecimal } from "@/contract/decimal";

const RECENT_GRIND_COUNT = 3;
const PLAIN_NUMBER = /^\d{1,6}([.,]\d{1,2})?$/;
const FINEST_STEP = 0.01;
const STEPS_FROM_COARSEST = [1, 0.5, 0.25, 0.1, 0.05];

/** Returns null unless `grind` is a plain number, so "3E" and "0/26" have no numeric value. */
export function parseGrindNumber(grind: string): number | null {
	return PLAIN_NUMBER.test(grind.trim()) ? parseDecimal(grind) : null;
}

export function listRecentGrinds(shotsFromNewest: readonly { grind: string }[]): string[] {
	return [...new Set(shotsFromNewest.map((shot) => shot.grind))].slice(0, RECENT_GRIND_COUNT);
}

function countFractionDigits(numberText: string): number {
	return numberText.trim().split(/[.,]/)[1]?.length ?? 0;
}

/** The coarsest step that reaches all of `settings`. It is at most 1, unless it is one of `largeSteps`. */
export function findCommonStep(settings: readonly number[], largeSteps: readonly number[] = []): number {
	const reachesAllSettings = (step: number) =>
		settings.every((setting) => Number.isInteger(roundDecimal(setting / step, 6)));
	return [...largeSteps, ...STEPS_FROM_COARSEST].find(reachesAllSettings) ?? FINEST_STEP;
}

/** Spells `setting` with the decimal separator and trailing zeros of `grinds`, which are newest first. */
export function formatGrindSetting(
	setting: number,
	grinds: readonly string[],
	minFractionDigits = 0,
): string {
	const numericGrinds = grinds.filter((grind) => parseGrindNumber(grind) !== null);
	const knownSpelling = numericGrinds.find((grind) => parseGrindNumber(grind) === setting);
	if (knownSpelling) return knownSpelling;

	const decimalGrinds = numericGrinds.filter((grind) => countFractionDigits(grind) > 0);
	const paddedGrind = decimalGrinds.find((grind) => grind.endsWith("0")) ?? "";
	const text = setting.toFixed(
		Math.max(
			minFractionDigits,
			countFractionDigits(paddedGrind),
			countFractionDigits(formatDecimal(setting)),
		),
	);
	return decimalGrinds[0]?.includes(",") ? text.replace(".", ",") : text;
}

/** Without a history, the step is the last digit of `grind`. */
function inferStep(grind: string, recentGrinds: readonly string[]): number {
	if (recentGrinds.length < 2) return roundDecimal(10 ** -countFractionDigits(grind));
	const settings = [grind, ...recentGrinds].map(parseGrindNumber).filter((setting) => setting !== null);
	return findCommonStep(settings);
}

/** Moves a numeric `grind` by one step, in the notation that the user writes it in. */
export function stepGrind(grind: string, direction: 1 | -1, recentGrinds: readonly string[]): string {
	const setting = parseGrindNumber(grind);
	if (setting === null) return grind;
	const step = inferStep(grind, recentGrinds);
	const nextSetting = Math.max(0, roundDecimal(setting + direction * step));
	const fractionDigits = Math.max(countFractionDigits(grind), countFractionDigits(String(step)));
	return formatGrindSetting(nextSetting, [grind, ...recentGrinds], fractionDigits);
}
