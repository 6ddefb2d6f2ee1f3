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
const MIN_TYPICAL_RATIO_SHOT_COUNT = 3;
/** Ratios that differ by more are different drinks. */
export const SIMILAR_RATIO_FRACTION = 0.15;

export type FlowFault = "fast" | "slow";

/** The sign of the change in time that corrects each fault. */
export const CORRECTION_SIGNS = { fast: 1, slow: -1 };

/** A shot of another `ratio` may take the target's time, or flow at the target's rate. */
function convertTarget(target: Target, ratio: number): Target {
	const timeFactor = Math.sqrt(ratio / target.ratio);
	return {
		ratio,
		low_s: Math.round(target.low_s * Math.min(1, timeFactor)),
		high_s: Math.round(target.high_s * Math.max(1, timeFactor)),
	};
}

export function findFlowFault(
	shot: Pick<ShotFields, "dose_g" | "yield_g" | "time_s">,
	target: Target,
	tolerance = TIME_TOLERANCES.usual,
): FlowFault | null {
	const { low_s, high_s } = convertTarget(target, computeRatio(shot));
	if (shot.time_s * tolerance < low_s) return "fast";
	return shot.time_s / tolerance > high_s ? "slow" : null;
}

/** Null if the time was carried over. */
export function findMeasuredFlowFault(
	shot: ShotFields,
	target: Target,
	tolerance?: number,
): FlowFault | null {
	return getMeasuredTime(shot) === null ? null : findFlowFault(shot, target, tolerance);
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

/** The times of `timedShots` must all start at the same event. Null if there are none. */
export function summarizeTimedShots(timedShots: readonly ShotFields[]): Target | null {
	const times = timedShots.map(({ time_s }) => time_s);
	const median = findMedian(times);
	const ratio = findMedian(timedShots.map(computeRatio));
	if (median === undefined || ratio === undefined) return null;
	return {
		ratio,
		low_s: Math.min(median / MIN_TIME_SPREAD, findQuantile(times, 0.25) ?? median),
		high_s: Math.max(median * MIN_TIME_SPREAD, findQuantile(times, 0.75) ?? median),
	};
}

/** False for a miss, a gusher that ran over, and a choked shot that was cut short. */
function hasIntendedRatio(shot: ShotFields, target: Target): boolean {
	const accidentalFault = computeRatio(shot) > target.ratio ? "fast" : "slow";
	return getVerdict(shot) !== "missed" && findMeasuredFlowFault(shot, target) !== accidentalFault;
}

function findTypicalRatio(ratios: readonly number[]): number | undefined {
	return ratios.length >= MIN_TYPICAL_RATIO_SHOT_COUNT ? findMedian(ratios) : undefined;
}

export function selectGoodShots(
	bagShots: readonly ShotFields[],
	setupShots: readonly ShotFields[],
): ShotFields[] {
	const goodBagShots = bagShots.filter(isGoodShot);
	const goodSetupShots = setupShots.filter(isGoodShot);
	const usesSetup = goodBagShots.length === 0 && goodSetupShots.length >= MIN_GOOD_SHOT_COUNT;
	return usesSetup ? goodSetupShots : goodBagShots;
}

/**
 * Follows the bag's good shots, else the user's on the setup, else convention. People also pull ristrettos and
 * lungos without rating them, so a ratio like `shotRatio` that they often pull becomes the target's.
 */
export function findTarget(
	bagShots: readonly ShotFields[],
	setupShots: readonly ShotFields[],
	shotRatio?: number,
): Target {
	const goodShots = selectGoodShots(bagShots, setupShots);
	const timedShots = goodShots.filter((shot) => getMeasuredTime(shot) !== null);
	const target = summarizeTimedShots(timedShots) ?? CONVENTIONAL_TARGET;

	const ratios = setupShots.filter((shot) => hasIntendedRatio(shot, target)).map(computeRatio);
	const similarRatios = ratios.filter(
		(other) => shotRatio && Math.abs(other / shotRatio - 1) <= SIMILAR_RATIO_FRACTION,
	);
	const ratio =
		findTypicalRatio(similarRatios) ??
		findMedian(goodShots.map(computeRatio)) ??
		findTypicalRatio(ratios) ??
		target.ratio;
	return convertTarget(target, ratio);
}
