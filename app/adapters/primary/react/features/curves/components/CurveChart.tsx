import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, type LineProps } from "react-native-svg";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { useLayoutWidth } from "@/app/adapters/primary/react/ui/useLayoutWidth";
import { describeCurve } from "@/contract/weightCurve";

import { CURVE_STROKE, CurvePlot, type CurvePlotProps, REFERENCE_STROKE } from "./CurvePlot";

export const CURVE_CHART_HEIGHT = 140;

type CurveChartProps = CurvePlotProps & { label?: string; referenceLabel?: string; height?: number };

export function CurveChart({
	label = "This shot",
	referenceLabel = "Best shot",
	height = CURVE_CHART_HEIGHT,
	...plotProps
}: CurveChartProps) {
	const { curve, referenceCurve, isLive } = plotProps;
	const { width, onLayout } = useLayoutWidth();
	const sentences = [
		"Weight over time",
		// A screen reader restarts a focused label at each change.
		curve && !isLive && `${label}: ${describeCurve(curve)}`,
		referenceCurve && `${referenceLabel}: ${describeCurve(referenceCurve)}`,
	];
	return (
		<View accessible role="img" aria-label={sentences.filter(Boolean).join(". ")} style={styles.chart}>
			<View onLayout={onLayout} style={{ height }}>
				{width > 0 && <CurvePlot {...plotProps} width={width} height={height} />}
			</View>
			{referenceCurve && (
				<View style={styles.legend}>
					{(curve || isLive) && <LegendItem label={label} stroke={CURVE_STROKE} />}
					<LegendItem label={referenceLabel} stroke={REFERENCE_STROKE} />
				</View>
			)}
		</View>
	);
}

const LegendItem = memo(function LegendItem({ label, stroke }: { label: string; stroke: LineProps }) {
	return (
		<View style={styles.legendItem}>
			<Svg aria-hidden width={16} height={4}>
				<Line x1={2} x2={14} y1={2} y2={2} {...stroke} />
			</Svg>
			<Text variant="caption" tone="faint">
				{label}
			</Text>
		</View>
	);
});

const styles = StyleSheet.create({
	chart: { gap: spacing.xs },
	legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.gap },
	legendItem: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
