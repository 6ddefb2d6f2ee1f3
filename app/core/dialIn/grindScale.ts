import { parseGrindNumber } from "@/app/core/shots/grindSettings";
import { formatDecimal, roundDecimal } from "@/contract/decimal";

const FINEST_STEP = 0.01;
const SMALL_STEPS = [1, 0.5, 0.25, 0.1, 0.05];
const LARGE_STEPS = [10, 5];

// A few low settings such as 10, 15 and 20 are round by habit, and do not imply a large step.
const LARGE_STEP_EVIDENCE = { settingCount: 4, lowestSetting: 30 };

/** The coarsest step that reaches every numeric setting in `grinds`. */
export function inferGrindStep(grinds: readonly string[]): number {
	const settings = [...new Set(grinds.map(parseGrindNumber))].filter((setting) => setting !== null);
	const allowsLargeStep =
		settings.length >= LARGE_STEP_EVIDENCE.settingCount ||
		Math.min(...settings) >= LARGE_STEP_EVIDENCE.lowestSetting;
	const steps = allowsLargeStep ? [...LARGE_STEPS, ...SMALL_STEPS] : SMALL_STEPS;
	const reachesAllSettings = (step: number) =>
		settings.every((setting) => Number.isInteger(roundDecimal(setting / step, 6)));
	return steps.find(reachesAllSettings) ?? FINEST_STEP;
}

function countFractionDigits(numberText: string): number {
	return numberText.trim().split(/[.,]/)[1]?.length ?? 0;
}

/** Spells `setting` with the decimal separator and trailing zeros of `grinds`, which are newest first. */
export function formatGrindSetting(setting: number, grinds: readonly string[]): string {
	const numericGrinds = grinds.filter((grind) => parseGrindNumber(grind) !== null);
	const knownSpelling = numericGrinds.find((grind) => parseGrindNumber(grind) === setting);
	if (knownSpelling) return knownSpelling;

	const decimalGrinds = numericGrinds.filter((grind) => countFractionDigits(grind) > 0);
	const paddedGrind = decimalGrinds.find((grind) => grind.endsWith("0")) ?? "";
	const text = setting.toFixed(
		Math.max(countFractionDigits(paddedGrind), countFractionDigits(formatDecimal(setting))),
	);
	return decimalGrinds[0]?.includes(",") ? text.replace(".", ",") : text;
}
