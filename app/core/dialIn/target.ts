import { findMedian, findQuantile } from "@/app/core/shotTime/statistics";
import { computeRatio } from "@/contract/ratio";
import type { ShotFields } from "@/contract/shot";

import type { Target } from "./dialIn.model";
import { getMeasuredTime } from "./timedShots";
import { getVerdict, isGoodShot } from "./verdict";

export const CONVENTIONAL_TARGET: Target = { ratio: 2, low_s: 25, high_s: 32 };

/** How far outside the target a time may lie, as a factor. */
export const TIME_TOLERANCES = { none: 1, usual: 1.12, wide: 1.35 };
/** How far a ratio may stray, as a factor. A gusher overshoots by accident, and a choked shot is cut short. */
const RATIO_TOLERANCES = { usual: 1.55, explainedByFlow: 1.35 };

/** A target reaches at least this factor to each side of the good shots' median time. */
const MIN_TIME_SPREAD = 1.12;
/** One good shot sets its own bag's target, and this many set that of other bags. */
const MIN_GOOD_SHOT_COUNT = 2;
const MIN_HABIT_SHOT_COUNT = 3;

export type FlowFault = "fast" | "slow";

/** The sign of the change in time that corrects each fault. */
export const CORRECTION_SIGNS = { fast: 1, slow: -1 };

/** A shot of another ratio than the target's may take the target's time, or flow at the target's rate. */
export function findFlowFault(
	shot: Pick<ShotFields, "dose_g" | "yield_g" | "time_s">,
	target: Target,
	tolerance = TIME_TOLERANCES.usual,
): FlowFault | null {
	const ratioFactor = Math.sqrt(computeRatio(shot) / target.ratio);
	if (shot.time_s * tolerance < target.low_s * Math.min(1, ratioFactor)) return "fast";
	return shot.time_s / tolerance > target.high_s * Math.max(1, ratioFactor) ? "slow" : null;
}

/** False if the time was not measured. */
export function hasFlowFault(shot: ShotFields, target: Target, tolerance?: number): boolean {
	return getMeasuredTime(shot) !== null && findFlowFault(shot, target, tolerance) !== null;
}

/** Whether the ratio is far from both the target's and the conventional one. */
export function hasRatioFault(shot: ShotFields, target: Target, flowFault: FlowFault | null = null): boolean {
	const getTolerance = (fault: FlowFault) =>
		RATIO_TOLERANCES[flowFault === fault ? "explainedByFlow" : "usual"];
	const ratio = computeRatio(shot);
	return (
		ratio / getTolerance("fast") > Math.max(target.ratio, CONVENTIONAL_TARGET.ratio) ||
		ratio * getTolerance("slow") < Math.min(target.ratio, CONVENTIONAL_TARGET.ratio)
	);
}

export function getTargetTime({ low_s, high_s }: Target): number {
	return Math.sqrt(low_s * high_s);
}

function findTimeWindow(goodShots: readonly ShotFields[]): Omit<Target, "ratio"> {
	const times = goodShots.flatMap((shot) => getMeasuredTime(shot) ?? []);
	const median = findMedian(times);
	if (median === undefined) return CONVENTIONAL_TARGET;
	return {
		low_s: Math.round(Math.min(median / MIN_TIME_SPREAD, findQuantile(times, 0.25) ?? median)),
		high_s: Math.round(Math.max(median * MIN_TIME_SPREAD, findQuantile(times, 0.75) ?? median)),
	};
}

/** Leaves out the shots that tasted or ran badly, whose yield was a trial or an accident. */
function findHabitualRatio(shots: readonly ShotFields[]): number | undefined {
	const ratios = shots
		.filter(
			(shot) =>
				getVerdict(shot) !== "missed" && !hasFlowFault(shot, CONVENTIONAL_TARGET, TIME_TOLERANCES.wide),
		)
		.map(computeRatio);
	return ratios.length >= MIN_HABIT_SHOT_COUNT ? findMedian(ratios) : undefined;
}

/** Follows the bag's shots, else the user's own shots on the setup, else convention. */
export function findTarget(bagShots: readonly ShotFields[], setupShots: readonly ShotFields[]): Target {
	const goodBagShots = bagShots.filter(isGoodShot);
	const goodSetupShots = setupShots.filter(isGoodShot);
	const fallbackShots = goodSetupShots.length >= MIN_GOOD_SHOT_COUNT ? goodSetupShots : [];
	return {
		...findTimeWindow(goodBagShots.length > 0 ? goodBagShots : fallbackShots),
		ratio:
			findMedian(goodBagShots.map(computeRatio)) ??
			findHabitualRatio(bagShots) ??
			findMedian(fallbackShots.map(computeRatio)) ??
			findHabitualRatio(setupShots) ??
			CONVENTIONAL_TARGET.ratio,
	};
}
