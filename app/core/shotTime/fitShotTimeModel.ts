import type { Dial } from "@/app/core/grinders/dial.model";

import { inferDialScale } from "./dialScale";
import { convertFromLogTime, convertToLogTime } from "./logTime";
import type { ShotTimeModel, TimedShot, TimePrediction } from "./shotTime.model";
import { estimateSlope } from "./slope";
import type { Gaussian } from "./statistics";
import { TimeRegression } from "./TimeRegression";

/** How many of a grinder's latest shots to fit. It bounds the cost, and lets the slope follow burr wear. */
export const MODEL_SHOT_COUNT = 100;

/** 80% of a normal distribution lies within this many standard deviations of its mean. */
const RANGE_SCORE = 1.2816;

function convertToPrediction({ mean, variance }: Gaussian): TimePrediction {
	const getTime = (score: number) => convertFromLogTime(mean + score * Math.sqrt(variance));
	return { time_s: getTime(0), low_s: getTime(-RANGE_SCORE), high_s: getTime(RANGE_SCORE) };
}

/** Imported shots do not say whether a time was carried over, so each repeat of one time counts for less. */
function listMeasurements(shots: readonly TimedShot[]) {
	const lastRuns = new Map<string, { time_s: number; length: number }>();
	return shots.flatMap((shot) => {
		const time_s = shot.measuredTime_s;
		if (time_s === null) return [];
		const lastRun = lastRuns.get(shot.bag_id);
		const length = lastRun?.time_s === time_s ? lastRun.length + 1 : 1;
		lastRuns.set(shot.bag_id, { time_s, length });
		return [{ shot, time_s, weight: 1 / length ** 2 }];
	});
}

/** Fits the shots of one grinder. */
export function fitShotTimeModel(shotsFromNewest: readonly TimedShot[], dial: Dial): ShotTimeModel {
	const shots = [...shotsFromNewest].reverse();
	const scale = inferDialScale(shots, dial);
	const measurements = listMeasurements(shots);
	const regression = new TimeRegression(scale);
	for (const { shot, time_s, weight } of measurements) {
		regression.observeShot(shot, convertToLogTime(time_s), weight);
	}
	const slope = estimateSlope(regression.getSlope(), scale.adjustmentSize, dial.finer);
	regression.setSlope(slope);
	return {
		...scale,
		shotCount: measurements.length,
		slope,
		predictTime: (conditions) => convertToPrediction(regression.predictLogTime(conditions)),
	};
}
