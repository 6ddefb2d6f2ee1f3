import { countFractionDigits, findCommonStep, parseGrindNumber } from "@/app/core/shots/grindSettings";
import { formatDecimal } from "@/contract/decimal";

const LARGE_STEPS = [10, 5];

// A few low settings such as 10, 15 and 20 are round by habit, and do not imply a large step.
const LARGE_STEP_EVIDENCE = { settingCount: 4, lowestSetting: 30 };

/** The coarsest step that reaches every numeric setting in `grinds`. */
export function inferGrindStep(grinds: readonly string[]): number {
	const settings = [...new Set(grinds.map(parseGrindNumber))].filter((setting) => setting !== null);
	const allowsLargeStep =
		settings.length >= LARGE_STEP_EVIDENCE.settingCount ||
		Math.min(...settings) >= LARGE_STEP_EVIDENCE.lowestSetting;
	return findCommonStep(settings, allowsLargeStep ? LARGE_STEPS : []);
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
