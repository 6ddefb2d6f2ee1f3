import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { formatCurveFigures } from "@/contract/weightCurve";

import { useBestShotCurve } from "../viewModels/useBestShotCurve";
import { useShotCurve } from "../viewModels/useShotCurve";
import { CURVE_CHART_HEIGHT, CurveChart } from "./CurveChart";

export function ShotCurveCard({ shot }: { shot: Shot }) {
	const curveState = useShotCurve(shot);
	const { curve } = curveState;
	const reference = useBestShotCurve(shot.bag_id, shot.id, shot);
	return (
		<Card aria-label="Weight">
			<WrapRow variant="heading">
				<Eyebrow>Weight</Eyebrow>
				{curve && (
					<Text variant="caption" tone="faint">
						{formatCurveFigures(curve, shot.first_drip_s)}
					</Text>
				)}
			</WrapRow>
			{curve ? (
				<CurveChart curve={curve} targetGrams={shot.yield_g} {...reference} />
			) : (
				<MissingCurve {...curveState} />
			)}
		</Card>
	);
}

function describeMissingCurve({
	isUnreadable,
	isOnline,
	hasFailed,
}: ReturnType<typeof useShotCurve>): string {
	if (isUnreadable) return "This curve can’t be read.";
	if (!hasFailed) return "Loading the curve…";
	return isOnline ? "The curve couldn’t be downloaded." : "Connect to see this shot’s curve.";
}

function MissingCurve(curveState: ReturnType<typeof useShotCurve>) {
	const { hasFailed, isOnline, retryDownload } = curveState;
	return (
		<View style={styles.placeholder}>
			<Text variant="detail" tone="soft" align="center">
				{describeMissingCurve(curveState)}
			</Text>
			{hasFailed && isOnline && (
				<Button variant="secondary" label="Try again" onPress={() => void retryDownload()} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	placeholder: { minHeight: CURVE_CHART_HEIGHT, justifyContent: "center", gap: spacing.sm },
});
