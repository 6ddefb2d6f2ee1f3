import { scaleLinear } from "d3-scale";
import { line } from "d3-shape";
import { memo } from "react";
import Svg, { Circle, G, Line, Path, Text as SvgText } from "react-native-svg";

import { AXIS_LABEL_PROPS, CHART_FONT_SIZE } from "@/app/adapters/primary/react/theme/charts";
import { colors } from "@/app/adapters/primary/react/theme/colors";
import { formatDecimal } from "@/contract/decimal";
import {
	listCurveSamples,
	summarizeCurve,
	type WeightCurve,
	type WeightSample,
} from "@/contract/weightCurve";

const INSETS = { top: 18, right: 8, bottom: 20, left: 2 };
const TICK_COUNT = 4;
// Live axes grow in steps, so that most samples redraw only the curve.
const LIVE_AXES = { minSeconds: 30, stepSeconds: 5, stepGrams: 5 };

export const CURVE_STROKE = {
	stroke: colors.copper,
	strokeWidth: 3,
	strokeLinecap: "round",
	strokeLinejoin: "round",
} as const;
export const REFERENCE_STROKE = { stroke: colors.balanced, strokeWidth: 2, strokeDasharray: "4 4" } as const;

export type CurvePlotProps = {
	curve: WeightCurve | null;
	referenceCurve?: WeightCurve | null;
	/** Drawn as a labelled horizontal line. */
	targetGrams?: number | null;
	isLive?: boolean;
};

type Size = { width: number; height: number };
type Frame = Size & { maxSeconds: number; maxGrams: number };

function computeExtent({ curve, referenceCurve, targetGrams, isLive }: CurvePlotProps) {
	const summaries = [curve, referenceCurve].flatMap((item) => (item ? [summarizeCurve(item)] : []));
	const maxSeconds = Math.max(1, ...summaries.map((summary) => summary.durationSeconds));
	const maxGrams = Math.max(1, targetGrams ?? 0, ...summaries.map((summary) => summary.maxGrams));
	if (!isLive) return { maxSeconds, maxGrams };
	const { minSeconds, stepSeconds, stepGrams } = LIVE_AXES;
	return {
		maxSeconds: Math.max(minSeconds, Math.ceil(maxSeconds / stepSeconds) * stepSeconds),
		maxGrams: Math.ceil(maxGrams / stepGrams) * stepGrams,
	};
}

function createScales({ width, height, maxSeconds, maxGrams }: Frame) {
	const xScale = scaleLinear([0, maxSeconds], [INSETS.left, width - INSETS.right]);
	const yScale = scaleLinear([0, maxGrams], [height - INSETS.bottom, INSETS.top]);
	const buildPath = line<WeightSample>(
		({ timeSeconds }) => xScale(timeSeconds),
		({ grams }) => yScale(grams),
	).digits(1);
	return { xScale, yScale, buildPath };
}

const Guides = memo(function Guides({
	referenceCurve,
	targetGrams,
	...frame
}: Frame & Pick<CurvePlotProps, "referenceCurve" | "targetGrams">) {
	const { xScale, yScale, buildPath } = createScales(frame);
	const getAnchor = (x: number) =>
		x < CHART_FONT_SIZE ? "start" : x > frame.width - 2 * CHART_FONT_SIZE ? "end" : "middle";
	return (
		<G {...AXIS_LABEL_PROPS}>
			{(targetGrams ? [0, targetGrams] : [0]).map((grams) => (
				<Line
					key={grams}
					x1={0}
					x2={frame.width}
					y1={yScale(grams)}
					y2={yScale(grams)}
					stroke={colors.line}
				/>
			))}
			{targetGrams ? (
				<SvgText
					x={0}
					y={yScale(targetGrams) - CHART_FONT_SIZE / 2}
				>{`${formatDecimal(targetGrams)} g`}</SvgText>
			) : null}
			{xScale.ticks(TICK_COUNT).map((seconds) => (
				<SvgText
					key={seconds}
					x={xScale(seconds)}
					y={frame.height - CHART_FONT_SIZE / 3}
					textAnchor={getAnchor(xScale(seconds))}
				>
					{`${seconds} s`}
				</SvgText>
			))}
			{referenceCurve && (
				<Path d={buildPath(listCurveSamples(referenceCurve)) ?? ""} fill="none" {...REFERENCE_STROKE} />
			)}
		</G>
	);
});

export function CurvePlot({ width, height, ...props }: CurvePlotProps & Size) {
	const frame = { width, height, ...computeExtent(props) };
	const { xScale, yScale, buildPath } = createScales(frame);
	const samples = props.curve ? listCurveSamples(props.curve) : [];
	const lastSample = samples.at(-1);
	const path = buildPath(samples);
	return (
		<Svg aria-hidden width={width} height={height}>
			{path !== null && <Path d={`${path}V${yScale(0)}H${xScale(0)}Z`} fill={colors.selected} />}
			<Guides {...frame} referenceCurve={props.referenceCurve} targetGrams={props.targetGrams} />
			{path !== null && <Path d={path} fill="none" {...CURVE_STROKE} />}
			{props.isLive && lastSample && (
				<Circle cx={xScale(lastSample.timeSeconds)} cy={yScale(lastSample.grams)} r={6} fill={colors.crema} />
			)}
		</Svg>
	);
}
