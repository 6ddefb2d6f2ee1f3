import type { FinerDirection } from "@/app/core/grinders/dial.model";
import { convertFromLogTime, convertToLogTime } from "@/app/core/shotTime/logTime";
import type { TimePrediction } from "@/app/core/shotTime/shotTime.model";
import { findMedian } from "@/app/core/shotTime/statistics";
import { roundDecimal } from "@/contract/decimal";

import type { GrinderHistory } from "./dialIn.model";
import { convertToTimedShot, fitShots } from "./timedShots";

/** Time against setting, for the bag of the grinder's latest timed shot, at the median dose and yield. */
export interface GrinderCurve {
	dose_g: number;
	yield_g: number;
	finer: FinerDirection;
	isDirectionKnown: boolean;
	shotCount: number;
	/** What an ordinary adjustment finer, of `size` positions, adds at that shot's setting. */
	adjustment: { size: number; gain_s: number };
	/** The shots, each with its time adjusted to that bag and recipe. */
	points: { position: number; time_s: number }[];
	/** One element for each position used, lowest first. */
	curve: (TimePrediction & { position: number })[];
}

/** Null until shots have been timed at two settings that have a position. */
export function buildGrinderCurve(history: GrinderHistory): GrinderCurve | null {
	const { slope, shotCount, adjustmentSize, findPosition, predictTime } = fitShots(history.shots, history);
	const samples = history.shots.flatMap((historyShot) => {
		const shot = convertToTimedShot(historyShot, history);
		const position = findPosition(shot.grind);
		if (position === null || shot.measuredTime_s === null) return [];
		const residual = convertToLogTime(shot.measuredTime_s) - convertToLogTime(predictTime(shot).time_s);
		return [{ shot, position, residual }];
	});
	const settingsByPosition = new Map(samples.map(({ shot, position }) => [position, shot.grind]));
	const latestShot = samples[0]?.shot;
	if (!latestShot || settingsByPosition.size < 2) return null;

	// The latest shot's own recipe would let one aborted shot rescale the whole curve.
	const referenceShot = {
		...latestShot,
		dose_g: findMedian(samples.map(({ shot }) => shot.dose_g)) ?? latestShot.dose_g,
		yield_g: findMedian(samples.map(({ shot }) => shot.yield_g)) ?? latestShot.yield_g,
	};
	const predictAtSetting = (grind: string) => predictTime({ ...referenceShot, grind });
	// The model holds today's drift, so an older bag's residuals share an offset.
	const findBagOffset = (bagId: string) =>
		findMedian(samples.filter(({ shot }) => shot.bag_id === bagId).map(({ residual }) => residual)) ?? 0;
	const { step } = history.dial;
	const size = roundDecimal(Math.round(adjustmentSize / step) * step);
	const { time_s } = predictTime(referenceShot);
	return {
		dose_g: referenceShot.dose_g,
		yield_g: referenceShot.yield_g,
		finer: slope.mean < 0 ? "lower" : "higher",
		isDirectionKnown: slope.isDirectionKnown,
		shotCount,
		adjustment: {
			size,
			gain_s: convertFromLogTime(convertToLogTime(time_s) + Math.abs(slope.mean) * size) - time_s,
		},
		points: samples.map(({ shot, position, residual }) => ({
			position,
			time_s: convertFromLogTime(
				convertToLogTime(predictAtSetting(shot.grind).time_s) + residual - findBagOffset(shot.bag_id),
			),
		})),
		curve: [...settingsByPosition]
			.map(([position, grind]) => ({ position, ...predictAtSetting(grind) }))
			.sort((first, second) => first.position - second.position),
	};
}
