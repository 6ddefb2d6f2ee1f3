import { BALANCED_POINT } from "@/app/core/shots/tasteWords";
import { clampNumber } from "@/contract/clampNumber";
import { COMPASS_EXTENT, type CompassPoint } from "@/contract/compass";

export interface PlotPosition {
	x: number;
	y: number;
}

/** The share of a plot's side that the axes span. The rest is margin, for the labels and the marker. */
const AXIS_SPAN_RATIO = 0.8;

/** In steps. Below 1, so that the points next to the centre stay selectable. */
const CENTER_SNAP_DISTANCE = 0.8;

function getStepLength(plotSize: number): number {
	return (plotSize * AXIS_SPAN_RATIO) / (2 * COMPASS_EXTENT);
}

/** Every position within this distance of the centre selects the centre. */
export function getCenterRadius(plotSize: number): number {
	return CENTER_SNAP_DISTANCE * getStepLength(plotSize);
}

export function clampAxisValue(value: number): number {
	// Adding 0 turns -0 into 0.
	return clampNumber(value, { min: -COMPASS_EXTENT, max: COMPASS_EXTENT }) + 0;
}

/** Maps `point` to a position in a square plot whose origin is its top left corner. */
export function getPlotPosition({ extraction, strength }: CompassPoint, plotSize: number): PlotPosition {
	const stepLength = getStepLength(plotSize);
	return { x: plotSize / 2 + extraction * stepLength, y: plotSize / 2 - strength * stepLength };
}

/** The inverse of `getPlotPosition`, for any position inside or outside the plot. */
export function findNearestPoint({ x, y }: PlotPosition, plotSize: number): CompassPoint {
	if (Math.hypot(x - plotSize / 2, y - plotSize / 2) <= getCenterRadius(plotSize)) return BALANCED_POINT;
	const stepLength = getStepLength(plotSize);
	return {
		extraction: clampAxisValue(Math.round((x - plotSize / 2) / stepLength)),
		strength: clampAxisValue(Math.round((plotSize / 2 - y) / stepLength)),
	};
}
