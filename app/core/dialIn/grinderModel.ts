import { parseGrindNumber } from "@/app/core/shots/grindSettings";
import type { ShotFields } from "@/contract/shot";

import { computeLogFlowChange, getSeriesKey, hasSameDose } from "./comparability";

const MIN_AGREEING_PAIR_COUNT = 3;
/** In a long history, noise alone yields `MIN_AGREEING_PAIR_COUNT` pairs in either direction. */
const MIN_AGREEING_FRACTION = 0.75;

export interface GrinderModel {
	/** The median change in log flow for +1 on the dial. Positive when a lower number is finer. */
	logFlowSlope: number;
	/** The median distance between the two settings of a pair. */
	typicalAdjustment: number;
}

function computeMedian(values: readonly number[]): number {
	const sorted = [...values].sort((first, second) => first - second);
	const middleValues = sorted.slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1);
	return middleValues.reduce((sum, value) => sum + value, 0) / middleValues.length;
}

/** Null unless both settings are numbers. */
function computeSettingChange(from: ShotFields, to: ShotFields): number | null {
	const fromSetting = parseGrindNumber(from.grind);
	const toSetting = parseGrindNumber(to.grind);
	return fromSetting === null || toSetting === null ? null : toSetting - fromSetting;
}

/** Measures each pair of consecutive shots of one bag, equipment and dose in which the setting changed. */
function measurePairs(shotsFromNewest: readonly ShotFields[]) {
	const laterShotsBySeries = new Map<string, ShotFields>();
	const pairs: { slope: number; adjustment: number }[] = [];
	for (const shot of shotsFromNewest) {
		const seriesKey = getSeriesKey(shot);
		const laterShot = laterShotsBySeries.get(seriesKey);
		laterShotsBySeries.set(seriesKey, shot);
		if (!laterShot || !hasSameDose(shot, laterShot)) continue;

		const settingChange = computeSettingChange(shot, laterShot);
		const logFlowChange = computeLogFlowChange(shot, laterShot);
		// An identical flow usually means that the pre-filled time was saved without being measured.
		if (!settingChange || logFlowChange === 0) continue;
		pairs.push({ slope: logFlowChange / settingChange, adjustment: Math.abs(settingChange) });
	}
	return pairs;
}

/** Fits the shots of one grinder. Returns null unless they agree on which direction is finer. */
export function fitGrinderModel(shotsFromNewest: readonly ShotFields[]): GrinderModel | null {
	const pairs = measurePairs(shotsFromNewest);
	const positiveCount = pairs.filter((pair) => pair.slope > 0).length;
	const agreeingCount = Math.max(positiveCount, pairs.length - positiveCount);
	if (agreeingCount < Math.max(MIN_AGREEING_PAIR_COUNT, pairs.length * MIN_AGREEING_FRACTION)) return null;
	// The median includes the pairs of opposite sign, since dropping them would overstate the slope.
	return {
		logFlowSlope: computeMedian(pairs.map((pair) => pair.slope)),
		typicalAdjustment: computeMedian(pairs.map((pair) => pair.adjustment)),
	};
}

/** Negative when `to` has the finer setting. Null without a model or numeric settings. */
export function predictLogFlowChange(model: GrinderModel | null, from: ShotFields, to: ShotFields) {
	const settingChange = computeSettingChange(from, to);
	return model === null || settingChange === null ? null : model.logFlowSlope * settingChange;
}
