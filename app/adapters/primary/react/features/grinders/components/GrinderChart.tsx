import { scaleLinear } from "d3-scale";
import { area, curveMonotoneX, line } from "d3-shape";
import { View } from "react-native";
import Svg, { Circle, G, Path, Text as SvgText } from "react-native-svg";

import { AXIS_LABEL_PROPS, CHART_FONT_SIZE } from "@/app/adapters/primary/react/theme/charts";
import { colors } from "@/app/adapters/primary/react/theme/colors";
import { useLayoutWidth } from "@/app/adapters/primary/react/ui/useLayoutWidth";
import type { GrinderCurve } from "@/app/core/dialIn/grinderCurve";
import { formatTimeRange } from "@/app/core/dialIn/suggestionText";
import type { Dial } from "@/app/core/grinders/dial.model";
import { formatPosition, snapPosition } from "@/app/core/grinders/dialPositions";

const HEIGHT = 160;
const INSETS = { top: 8, right: 16, bottom: 26, left: 38 };
const TICK_COUNT = 4;

type CurvePoint = GrinderCurve["curve"][number];
type GrinderChartProps = Pick<GrinderCurve, "points" | "curve"> & { dial: Dial };

function createScale(values: number[], range: [number, number]) {
	return scaleLinear([Math.min(...values), Math.max(...values)], range);
}

function describeChart({ dial, curve }: GrinderChartProps): string {
	const spokenIndexes = [0, Math.floor(curve.length / 2), curve.length - 1];
	const predictions = curve
		.filter((_point, index) => spokenIndexes.includes(index))
		.map((point) => `${formatTimeRange(point)} at ${formatPosition(dial, point.position)}`);
	return `Time by grind setting. Expect ${predictions.join(", ")}`;
}

export function GrinderChart(props: GrinderChartProps) {
	const { width, onLayout } = useLayoutWidth();
	return (
		<View
			accessible
			role="img"
			aria-label={describeChart(props)}
			onLayout={onLayout}
			style={{ height: HEIGHT }}
		>
			{width > 0 && <Plot {...props} width={width} />}
		</View>
	);
}

function Plot({ dial, points, curve, width }: GrinderChartProps & { width: number }) {
	const positions = curve.map(({ position }) => position);
	const times = [
		...points.map(({ time_s }) => time_s),
		...curve.flatMap(({ low_s, high_s }) => [low_s, high_s]),
	];
	const xScale = createScale(positions, [INSETS.left, width - INSETS.right]);
	const yScale = createScale(times, [HEIGHT - INSETS.bottom, INSETS.top]);
	const getX = ({ position }: CurvePoint) => xScale(position);
	const buildRangePath = area(
		getX,
		({ low_s }) => yScale(low_s),
		({ high_s }) => yScale(high_s),
	).curve(curveMonotoneX);
	const buildMedianPath = line(getX, ({ time_s }) => yScale(time_s)).curve(curveMonotoneX);
	const positionTicks = new Set(xScale.ticks(TICK_COUNT).map((tick) => snapPosition(dial, tick)));

	return (
		<Svg aria-hidden width={width} height={HEIGHT}>
			<Path d={buildRangePath(curve) ?? ""} fill={colors.selected} />
			<Path d={buildMedianPath(curve) ?? ""} fill="none" stroke={colors.copper} strokeWidth={2} />
			<G fill={colors.crema} fillOpacity={0.7}>
				{points.map(({ position, time_s }, index) => (
					<Circle key={index} cx={xScale(position)} cy={yScale(time_s)} r={3} />
				))}
			</G>
			<G {...AXIS_LABEL_PROPS}>
				{yScale.ticks(TICK_COUNT).map((time) => (
					<SvgText key={time} x={0} y={yScale(time) + CHART_FONT_SIZE / 3}>
						{`${time} s`}
					</SvgText>
				))}
				{[...positionTicks].map((position) => (
					<SvgText key={position} x={xScale(position)} y={HEIGHT - CHART_FONT_SIZE / 3} textAnchor="middle">
						{formatPosition(dial, position)}
					</SvgText>
				))}
			</G>
		</Svg>
	);
}
