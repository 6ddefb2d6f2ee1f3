import type { Dial } from "@/app/core/grinders/dial.model";
import { isPositionInRange, parsePosition } from "@/app/core/grinders/dialPositions";

import type { DialScale, ShotConditions } from "./shotTime.model";
import { clamp, findMedian } from "./statistics";

/** Most dials count from near the point where the burrs touch, so adjustments scale with the setting. */
const ADJUSTMENT_FRACTION = { usual: 0.1, max: 0.3 };
/** A typo such as 125 for 12.5 is far from the median setting, both as a factor and in adjustments. */
const TYPO_DISTANCE = { factor: 4, adjustmentCount: 6 };
/** A setting is no typo if more shots than this were pulled near it. */
const MAX_TYPO_SHOT_COUNT = 2;

/** The distances between consecutive settings of each bag. */
function listAdjustments(shots: readonly { bag_id: string; position: number }[]): number[] {
	const lastPositions = new Map<string, number>();
	return shots.flatMap(({ bag_id, position }) => {
		const distance = Math.abs(position - (lastPositions.get(bag_id) ?? position));
		lastPositions.set(bag_id, position);
		return distance > 0 ? [distance] : [];
	});
}

/** Finds the scale of a dial from how it has been used, since one unit can be a micron or a full turn. */
export function inferDialScale(shots: readonly ShotConditions[], dial: Dial): DialScale {
	const positionedShots = shots.flatMap(({ bag_id, grind }) => {
		const position = parsePosition(dial, grind);
		return position === null ? [] : [{ bag_id, position }];
	});
	const positions = positionedShots.map(({ position }) => position);
	const medianPosition = findMedian(positions) ?? 0;
	const defaultSize = Math.max(dial.step, ADJUSTMENT_FRACTION.usual * medianPosition);
	const adjustmentSize = clamp(findMedian([defaultSize, ...listAdjustments(positionedShots)]) ?? 0, {
		min: dial.step,
		max: (defaultSize * ADJUSTMENT_FRACTION.max) / ADJUSTMENT_FRACTION.usual,
	});

	const isFar = (first: number, second: number) =>
		Math.abs(first - second) > TYPO_DISTANCE.adjustmentCount * defaultSize &&
		Math.max(first, second) > TYPO_DISTANCE.factor * Math.min(first, second);
	const isTypo = (position: number) =>
		!isPositionInRange(dial, position) ||
		(isFar(position, medianPosition) &&
			positions.filter((other) => !isFar(position, other)).length <= MAX_TYPO_SHOT_COUNT);
	return {
		adjustmentSize,
		medianPosition,
		findPosition(setting) {
			const position = parsePosition(dial, setting);
			return position === null || isTypo(position) ? null : position;
		},
	};
}
