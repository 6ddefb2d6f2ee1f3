import { View } from "react-native";
import Svg, { Circle, G, Polyline, Rect, Text as SvgText } from "react-native-svg";

import { getTasteColor } from "@/app/adapters/primary/react/features/taste/tasteColor";
import { AXIS_LABEL_PROPS, CHART_FONT_SIZE } from "@/app/adapters/primary/react/theme/charts";
import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";
import { fontFamilies } from "@/app/adapters/primary/react/theme/typography";
import { getCompassPoint } from "@/contract/compass";
import type { ShotFields } from "@/contract/shot";

import { type ChartMetric, computeChartLayout } from "../chartLayout";

const SPOKEN_VALUE_COUNT = 6;

interface ShotChartProps {
	/** Oldest first. */
	shots: readonly ShotFields[];
	firstShotNumber: number;
	metric: ChartMetric;
	width: number;
	height: number;
}

function getDotColor(shot: ShotFields): string {
	const point = getCompassPoint(shot);
	return point ? getTasteColor(point) : colors.soft;
}

export function ShotChart({ shots, firstShotNumber, metric, width, height }: ShotChartProps) {
	const { points, labels, ticks, dotRadius } = computeChartLayout(shots, metric, width, height);
	const title = points.length > 0 ? `${metric.label} by shot` : `${metric.label} not measured`;
	const latestValues = points.slice(-SPOKEN_VALUE_COUNT).map(({ shot }) => metric.formatValue(shot));
	const label = points.length > 0 ? `${title}, ending with ${latestValues.join(", ")}` : title;
	return (
		<View accessible role="img" aria-label={label}>
			<Svg aria-hidden width={width} height={height}>
				<Rect width={width} height={height} rx={radii.control} fill={colors.raised} />
				<Polyline
					points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
					fill="none"
					stroke={colors.copper}
					strokeWidth={Math.max(1, dotRadius / 2)}
					strokeLinejoin="round"
				/>
				{points.map(({ shot, index, x, y }) => (
					<Circle key={index} cx={x} cy={y} r={dotRadius} fill={getDotColor(shot)} />
				))}
				<G fontFamily={fontFamilies.bold} fontSize={CHART_FONT_SIZE} fill={colors.ink}>
					{labels.map(({ index, x, y, text }) => (
						<SvgText key={index} x={x} y={y} textAnchor="middle">
							{text}
						</SvgText>
					))}
				</G>
				<G {...AXIS_LABEL_PROPS}>
					<SvgText x={spacing.gap} y={spacing.sm + CHART_FONT_SIZE}>
						{title}
					</SvgText>
					{ticks.map(({ index, x, y }) => (
						<SvgText key={index} x={x} y={y} textAnchor="middle">
							{firstShotNumber + index}
						</SvgText>
					))}
				</G>
			</Svg>
		</View>
	);
}
