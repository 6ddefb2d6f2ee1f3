import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { SegmentedControl } from "@/app/adapters/primary/react/ui/SegmentedControl";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { useIsNarrowWindow } from "@/app/adapters/primary/react/ui/useIsNarrowWindow";
import { useLayoutWidth } from "@/app/adapters/primary/react/ui/useLayoutWidth";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { getCompassPoint } from "@/contract/compass";

import { RATIO_METRIC, TIME_METRIC } from "../chartLayout";
import { describeProgress } from "../dialInProgress";
import { CompassPath } from "./CompassPath";
import { ShotChart } from "./ShotChart";

const TILE_SIZES = { regular: 136, narrow: 112 };
const METRICS = { time: TIME_METRIC, ratio: RATIO_METRIC };
const METRIC_OPTIONS = [
	{ value: "time", label: TIME_METRIC.label },
	{ value: "ratio", label: RATIO_METRIC.label },
] as const;

interface DialInCardProps {
	/** The bag's latest shots, oldest first. */
	shots: readonly Shot[];
	bagShotCount: number;
}

export const DialInCard = memo(function DialInCard({ shots, bagShotCount }: DialInCardProps) {
	const { openComparison } = useOpenScreen();
	const tileSize = useIsNarrowWindow() ? TILE_SIZES.narrow : TILE_SIZES.regular;
	const [metricName, setMetricName] = useState<keyof typeof METRICS>("time");
	const { width: chartWidth, onLayout } = useLayoutWidth();
	const latestShot = shots.at(-1);
	if (!latestShot) return null;

	const firstShotNumber = Math.max(0, bagShotCount - shots.length) + 1;
	const progress = describeProgress(shots, firstShotNumber);
	return (
		<Card aria-label="Dial-in" style={styles.card}>
			<WrapRow variant="heading">
				<Eyebrow role="heading">{firstShotNumber > 1 ? `Dial-in · last ${shots.length}` : "Dial-in"}</Eyebrow>
				<Text variant="captionStrong" tone={progress.isDialledIn ? "balanced" : "faint"}>
					{progress.text}
				</Text>
			</WrapRow>
			<View style={styles.row}>
				<CompassPath size={tileSize} points={shots.flatMap((shot) => getCompassPoint(shot) ?? [])} />
				<View testID="shot-chart" style={styles.chartColumn} onLayout={onLayout}>
					{chartWidth > 0 && (
						<ShotChart
							shots={shots}
							firstShotNumber={firstShotNumber}
							metric={METRICS[metricName]}
							width={chartWidth}
							height={tileSize}
						/>
					)}
				</View>
			</View>
			<View style={styles.controls}>
				<Button
					variant="secondary"
					size="compact"
					label="Compare"
					aria-label="Compare shots"
					onPress={() => openComparison(latestShot.id)}
					style={{ minWidth: tileSize }}
				/>
				<View style={styles.metricControl}>
					<SegmentedControl
						label="Chart"
						options={METRIC_OPTIONS}
						value={metricName}
						onChange={setMetricName}
					/>
				</View>
			</View>
		</Card>
	);
});

const styles = StyleSheet.create({
	card: { gap: 10 },
	row: { flexDirection: "row", gap: 10 },
	chartColumn: { flex: 1 },
	controls: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
	metricControl: { flexGrow: 1, flexBasis: 130 },
});
