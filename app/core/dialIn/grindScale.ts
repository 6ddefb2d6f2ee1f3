import { findCommonStep, parseGrindNumber } from "@/app/core/shots/grindSettings";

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
