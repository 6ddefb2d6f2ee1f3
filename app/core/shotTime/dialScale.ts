import type { Dial } from "@/app/core/grinders/dial.model";
import { isPositionInRange, parsePosition } from "@/app/core/grinders/dialPositions";
import { clampNumber } from "@/contract/clampNumber";

import { convertToLogTime, USUAL_TIME_S } from "./logTime";
import type { DialScale, TimedShot } from "./shotTime.model";
import { findMedian } from "./statistics";

/** Most dials count from near the point where the burrs touch, so adjustments scale with the setting. */
const ADJUSTMENT_FRACTION = { usual: 0.1, max: 0.3 };
/** A typo such as 125 for 12.5 is far from the median setting, both as a factor and in adjustments. */
const TYPO_DISTANCE = { factor: 4, adjustmentCount: 6 };
/** A setting is no typo if more shots of one bag than this were pulled near it. */
const MAX_TYPO_SHOT_COUNT = 2;

/** A shot that misses the usual time by more than this, in log time, gets more than an ordinary adjustment. */
const ORDINARY_MISS = 0.3;

type PositionedShot = Pick<TimedShot, "bag_id" | "measuredTime_s"> & { position: number };

/** The distances between consecutive settings of each bag, scaled down where they corrected a large miss. */
function listAdjustments(shots: readonly PositionedShot[]): number[] {
	const lastShots = new Map<string, PositionedShot>();
	return shots.flatMap((shot) => {
		const { position, measuredTime_s } = lastShots.get(shot.bag_id) ?? shot;
		lastShots.set(shot.bag_id, shot);
		if (position === shot.position) return [];
		const miss = Math.abs(convertToLogTime(measuredTime_s ?? USUAL_TIME_S) - convertToLogTime(USUAL_TIME_S));
		return [Math.abs(shot.position - position) / Math.max(1, miss / ORDINARY_MISS)];
	});
}

/** Finds the scale of a dial from how it has been used, since one unit can be a micron or a full turn. */
export function inferDialScale(shots: readonly TimedShot[], dial: Dial): DialScale {
	const positionedShots = shots.flatMap(({ bag_id, grind, measuredTime_s }) => {
		const position = parsePosition(dial, grind);
		return position === null ? [] : [{ bag_id, measuredTime_s, position }];
	});
	const medianPosition = findMedian(positionedShots.map(({ position }) => position)) ?? 0;
	const defaultSize = Math.max(dial.step, ADJUSTMENT_FRACTION.usual * medianPosition);
	const adjustmentSize = clampNumber(findMedian([defaultSize, ...listAdjustments(positionedShots)]) ?? 0, {
		min: dial.step,
		max: (defaultSize * ADJUSTMENT_FRACTION.max) / ADJUSTMENT_FRACTION.usual,
	});

	const isFar = (first: number, second: number) =>
		Math.abs(first - second) > TYPO_DISTANCE.adjustmentCount * defaultSize &&
		Math.max(first, second) > TYPO_DISTANCE.factor * Math.min(first, second);
	const isUsedByBag = (position: number) => {
		const bagIds = positionedShots
			.filter((shot) => !isFar(position, shot.position))
			.map((shot) => shot.bag_id);
		return bagIds.some((bagId) => bagIds.filter((other) => other === bagId).length > MAX_TYPO_SHOT_COUNT);
	};
	const isTypo = (position: number) =>
		!isPositionInRange(dial, position) || (isFar(position, medianPosition) && !isUsedByBag(position));
	return {
		adjustmentSize,
		medianPosition,
		findPosition(setting) {
			const position = parsePosition(dial, setting);
			return position === null || isTypo(position) ? null : position;
		},
	};
}
