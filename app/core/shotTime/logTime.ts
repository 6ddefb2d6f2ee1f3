import { clampNumber } from "@/contract/clampNumber";
import { SHOT_RANGES } from "@/contract/shot";

export const USUAL_TIME_S = 28;

/** The pump needs about this long to fill the basket, however coarse the grind. */
const FILL_TIME_S = 4;
/** The least share of a very short shot that counts as flow. */
const MIN_FLOW_FRACTION = 1 / 3;

/** The logarithm of the time that the puck's resistance adds. Effects on a shot add up on this scale. */
export function convertToLogTime(time_s: number): number {
	return Math.log(Math.max(time_s - FILL_TIME_S, time_s * MIN_FLOW_FRACTION));
}

export function convertFromLogTime(logTime: number): number {
	const flowTime_s = Math.exp(logTime);
	return clampNumber(Math.min(flowTime_s + FILL_TIME_S, flowTime_s / MIN_FLOW_FRACTION), SHOT_RANGES.time_s);
}
