import { maxIndex } from "d3-array";
import { scaleBand, scaleLinear, scaleQuantize } from "d3-scale";
import { useState } from "react";
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { G, Rect, Text as SvgText } from "react-native-svg";

import { AXIS_LABEL_PROPS, CHART_FONT_SIZE } from "@/app/adapters/primary/react/theme/charts";
import { colors, opacities } from "@/app/adapters/primary/react/theme/colors";
import { fontFamilies } from "@/app/adapters/primary/react/theme/typography";
import { useBlockSecondTap } from "@/app/adapters/primary/react/ui/DoubleTapGuard";
import { useLayoutWidth } from "@/app/adapters/primary/react/ui/useLayoutWidth";
import type { Bar, Timeline } from "@/app/core/insights/insights.model";
import { clampNumber } from "@/contract/clampNumber";

import { describeChart, formatBarName, listAxisLabels, type Series } from "../chartSeries";

const PLOT_HEIGHT = 64;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_RADIUS = 5;
const MAX_FONT_SCALE = 1.3;
const LABEL_HEIGHT = 20;
const HEIGHT = PLOT_HEIGHT + 2 * LABEL_HEIGHT;
const CHARACTER_WIDTH_EM = 0.6;

interface BarChartProps {
	timeline: Timeline;
	series: Series;
	onBarPress: (bar: Bar) => void;
}

interface PlotProps extends Omit<BarChartProps, "onBarPress"> {
	width: number;
	pressedBar: Bar | null;
}

/** The whole chart is one touch target, because a bar is narrower than a finger. A screen reader gets an action per bar. */
export function BarChart({ timeline, series, onBarPress }: BarChartProps) {
	const { width, onLayout } = useLayoutWidth();
	const [pressedBar, setPressedBar] = useState<Bar | null>(null);
	const blockSecondTap = useBlockSecondTap();
	const usedBars = timeline.bars.filter((bar) => series.getValue(bar) > 0);
	const findBar = (event: GestureResponderEvent) =>
		scaleQuantize([0, width], timeline.bars)(event.nativeEvent.locationX);

	function openBar(date: string) {
		const bar = usedBars.find((usedBar) => usedBar.date === date);
		if (bar) onBarPress(bar);
	}

	function handleRelease(event: GestureResponderEvent) {
		setPressedBar(null);
		blockSecondTap();
		openBar(findBar(event).date);
	}

	return (
		<View
			accessible
			role="img"
			aria-label={describeChart(timeline, series)}
			accessibilityActions={usedBars.map((bar) => ({
				name: bar.date,
				label: `Open ${formatBarName(timeline.unit, bar)}`,
			}))}
			onAccessibilityAction={(event) => openBar(event.nativeEvent.actionName)}
			onLayout={onLayout}
			onStartShouldSetResponder={() => true}
			onResponderGrant={(event) => setPressedBar(findBar(event))}
			onResponderMove={(event) => setPressedBar(findBar(event))}
			onResponderRelease={handleRelease}
			onResponderTerminate={() => setPressedBar(null)}
			style={styles.chart}
		>
			{width > 0 && <Plot timeline={timeline} series={series} width={width} pressedBar={pressedBar} />}
		</View>
	);
}

function Plot({ timeline, series, width, pressedBar }: PlotProps) {
	const fontSize = CHART_FONT_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
	const { bars } = timeline;
	const peakIndex = maxIndex(bars, series.getValue);
	const peakValue = Math.max(...bars.map(series.getValue));
	const xScale = scaleBand(bars.keys(), [0, width]).paddingInner(0.28);
	const heightScale = scaleLinear([0, peakValue || 1], [MIN_BAR_HEIGHT, PLOT_HEIGHT]);

	function getFill(bar: Bar): string {
		if (series.getValue(bar) === 0) return colors.line;
		return bar.endDate === null ? colors.crema : colors.copper;
	}

	/** Centres `text` on its bar, or as near to that as the chart's edges allow. */
	function renderLabel(text: string, barIndex: number, y: number) {
		const halfTextWidth = (text.length * CHARACTER_WIDTH_EM * fontSize) / 2;
		const barCentre = (xScale(barIndex) ?? 0) + xScale.bandwidth() / 2;
		return (
			<SvgText
				key={barIndex}
				x={clampNumber(barCentre, { min: halfTextWidth, max: width - halfTextWidth })}
				y={y}
				textAnchor="middle"
			>
				{text}
			</SvgText>
		);
	}

	return (
		<Svg aria-hidden width={width} height={HEIGHT}>
			{bars.map((bar, index) => {
				const height = heightScale(series.getValue(bar));
				return (
					<Rect
						key={bar.date}
						x={xScale(index)}
						y={LABEL_HEIGHT + PLOT_HEIGHT - height}
						width={xScale.bandwidth()}
						height={height}
						rx={Math.min(MAX_BAR_RADIUS, xScale.bandwidth() / 2, height / 2)}
						fill={getFill(bar)}
						opacity={bar === pressedBar ? opacities.pressed : 1}
					/>
				);
			})}
			<G fontFamily={fontFamilies.bold} fontSize={fontSize} fill={colors.soft}>
				{peakValue > 0 && renderLabel(series.formatValue(peakValue), peakIndex, LABEL_HEIGHT - 6)}
			</G>
			<G {...AXIS_LABEL_PROPS} fontSize={fontSize}>
				{listAxisLabels(timeline).map((label, index) =>
					label ? renderLabel(label, index, HEIGHT - 4) : null,
				)}
			</G>
		</Svg>
	);
}

const styles = StyleSheet.create({
	// "box-only" makes `locationX` relative to the chart, and not to the shape under the finger.
	chart: { height: HEIGHT, pointerEvents: "box-only" },
});
