import { isGoodShot, hasRatingOrTaste } from "@/app/core/dialIn/verdict";
import type { ShotFields } from "@/contract/shot";

/** `shots` are oldest first, numbered from `firstShotNumber`. Shots without a taste or a rating are skipped. */
export function describeProgress(shots: readonly ShotFields[], firstShotNumber: number) {
	const readings = shots.flatMap((shot, index) => {
		return hasRatingOrTaste(shot) ? [{ shotNumber: firstShotNumber + index, isGood: isGoodShot(shot) }] : [];
	});
	if (readings.length === 0) return { text: "Not tasted yet", isDialledIn: false };

	const lastGood = readings.findLast((reading) => reading.isGood);
	if (!lastGood) return { text: "Not dialled in yet", isDialledIn: false };

	const streakStart = readings[readings.findLastIndex((reading) => !reading.isGood) + 1];
	if (!streakStart) return { text: `Last good on shot ${lastGood.shotNumber}`, isDialledIn: false };

	const preposition = streakStart === lastGood ? "on" : "since";
	return { text: `Dialled in ${preposition} shot ${streakStart.shotNumber}`, isDialledIn: true };
}
