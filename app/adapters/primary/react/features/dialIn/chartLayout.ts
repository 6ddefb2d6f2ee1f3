import { getMeasuredTime } from "@/app/core/dialIn/timedShots";
import { clampNumber } from "@/contract/clampNumber";
import { formatDecimal } from "@/contract/decimal";
import { computeRatio, formatRatio } from "@/contract/ratio";
import type { ShotFields } from "@/contract/shot";

export interface ChartMetric {
	label: string;
	/** Null for a shot on which it was not measured. */
	getValue: (shot: ShotFields) => number | null;
	formatValue: (shot: ShotFields) => string;
	/** The least range of the y axis, so that noise does not fill the chart. */
	minSpan: number;
}

export const TIME_METRIC: ChartMetric = {
	label: "Time",
	getValue: getMeasuredTime,
	formatValue: (shot) => `${formatDecimal(shot.time_s, 0)} s`,
	minSpan: 8,
};

export const RATIO_METRIC: ChartMetric = {
	label: "Ratio",
	getValue: computeRatio,
	formatValue: formatRatio,
	minSpan: 0.4,
};

const INSETS = { top: 42, bottom: 38, side: 22 };
const LABEL = { width: 32, height: 13, offsetAbove: -9, offsetBelow: 17 };
const DOT_RADIUS = { min: 1.5, max: 4 };

interface Position {
	x: number;
	y: number;
}

/** Keeps the first of the labels that overlap. */
function omitOverlappingLabels<Label extends Position>(labels: Label[]): Label[] {
	const keptLabels: Label[] = [];
	for (const label of labels) {
		const overlapsLabel = ({ x, y }: Position) =>
			Math.abs(x - label.x) < LABEL.width && Math.abs(y - label.y) < LABEL.height;
		if (!keptLabels.some(overlapsLabel)) keptLabels.push(label);
	}
	return keptLabels;
}

/**
 * Positions one point per measured shot. Where there is no room to label every point,
 * only the highest and lowest get a value, and only the first, middle and latest get a tick.
 */
export function computeChartLayout(
	shots: readonly ShotFields[],
	metric: ChartMetric,
	width: number,
	height: number,
) {
	const readings = shots.flatMap((shot, index) => {
		const value = metric.getValue(shot);
		return value === null ? [] : [{ shot, index, value }];
	});
	const values = readings.map(({ value }) => value);
	const minValue = Math.min(...values);
	const maxValue = Math.max(...values);
	const span = Math.max(maxValue - minValue, metric.minSpan);
	const topValue = (minValue + maxValue + span) / 2;
	const lastIndex = shots.length - 1;
	const pointSpacing = (width - 2 * INSETS.side) / Math.max(lastIndex, 2);

	const getX = (index: number) => width / 2 + (index - lastIndex / 2) * pointSpacing;
	const points = readings.map((reading) => ({
		...reading,
		x: getX(reading.index),
		y: INSETS.top + ((topValue - reading.value) / span) * (height - INSETS.top - INSETS.bottom),
	}));
	const isDense = pointSpacing < LABEL.width;

	const extremePoints = [maxValue, minValue].flatMap(
		(extreme) => points.findLast(({ value }) => value === extreme) ?? [],
	);
	const labels = (isDense ? extremePoints : points).map(({ shot, index, value, x, y }) => {
		const isBelow = isDense && minValue < maxValue && value === minValue;
		return {
			index,
			x,
			y: y + (isBelow ? LABEL.offsetBelow : LABEL.offsetAbove),
			text: metric.formatValue(shot),
		};
	});
	const tickIndexes = isDense ? [0, lastIndex, Math.floor(lastIndex / 2)] : [...shots.keys()];
	const ticks = tickIndexes.map((index) => ({ index, x: getX(index), y: height - 8 }));

	return {
		points,
		labels: omitOverlappingLabels(labels),
		ticks: omitOverlappingLabels(ticks),
		dotRadius: clampNumber(pointSpacing / 3, DOT_RADIUS),
	};
}
