import { isBalanced } from "@/app/core/dialIn/taste";
import { getCompassPoint } from "@/contract/compass";
import type { ShotFields } from "@/contract/shot";

/** `shots` are oldest first, numbered from `firstShotNumber`. Shots without a compass reading are skipped. */
export function describeProgress(shots: readonly ShotFields[], firstShotNumber: number) {
	const readings = shots.flatMap((shot, index) => {
		const point = getCompassPoint(shot);
		return point ? [{ shotNumber: firstShotNumber + index, isBalanced: isBalanced(point) }] : [];
	});
	if (readings.length === 0) return { text: "No compass marks yet", isBalanced: false };

	const lastBalanced = readings.findLast((reading) => reading.isBalanced);
	if (!lastBalanced) return { text: "Not balanced yet", isBalanced: false };

	const streakStart = readings[readings.findLastIndex((reading) => !reading.isBalanced) + 1];
	if (!streakStart) return { text: `Last balanced on shot ${lastBalanced.shotNumber}`, isBalanced: false };

	const preposition = streakStart === lastBalanced ? "on" : "since";
	return { text: `Balanced ${preposition} shot ${streakStart.shotNumber}`, isBalanced: true };
}
