import { StyleSheet, useWindowDimensions, View } from "react-native";

import { CurveChart } from "@/app/adapters/primary/react/features/curves/components/CurveChart";
import { useBestShotCurve } from "@/app/adapters/primary/react/features/curves/viewModels/useBestShotCurve";
import { formatScaleWeight } from "@/app/adapters/primary/react/features/scale/scaleText";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { FigureRow } from "@/app/adapters/primary/react/ui/FigureRow";
import { ProgressBar } from "@/app/adapters/primary/react/ui/ProgressBar";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { getTimeSource } from "@/app/core/brew/brew.model";
import { formatTimeRange } from "@/app/core/dialIn/suggestionText";
import type { TrackedShot } from "@/app/core/scale/ShotTracker";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { formatDecimal } from "@/contract/decimal";
import { formatRatio } from "@/contract/ratio";
import { getTimeLabel } from "@/contract/shot";

import { getTargetLabel } from "../brewText";
import type { BrewPlan } from "../viewModels/useBrewPlan";
import { LargeFigure } from "./LargeFigure";

/** The digits' font size as a fraction of the window's height. */
const DIGIT_SIZE_FRACTION = 0.1;
/** The window's height that the parts other than the chart take, safe areas included. */
const RESERVED_HEIGHT = 670;
const MIN_CHART_HEIGHT = 88;

interface ScaleDisplayProps {
	draft: ShotDraft;
	plan: BrewPlan;
	shot: TrackedShot;
	grams: number;
	isStopDue: boolean;
}

function describeTarget({ draft, plan: { recipe, timeTarget }, shot }: ScaleDisplayProps): string {
	const timeText = `${getTargetLabel(timeTarget)} ${formatTimeRange(timeTarget)}`;
	if (!recipe) return timeText;
	const yieldText = `${formatDecimal(recipe.yield_g)} g`;
	if (!draft.brewSession || shot.netGrams === 0) return `Stop at ${yieldText} · ${timeText}`;
	return `of ${yieldText} · ${formatRatio({ ...recipe, yield_g: shot.netGrams })}`;
}

export function ScaleDisplay(props: ScaleDisplayProps) {
	const { draft, shot, grams, isStopDue } = props;
	const { recipe } = props.plan;
	const { height } = useWindowDimensions();
	const timing = {
		time_source: getTimeSource(draft.brewSession, "scale"),
		first_drip_s: shot.firstDripSeconds,
	};
	const bestShotProps = useBestShotCurve(draft.values.bag_id, draft.shotId, timing);
	const weight = formatScaleWeight(grams);
	const figures = (
		<FigureRow
			figures={[
				{
					label: getTimeLabel(timing),
					value: shot.timeSeconds.toFixed(1),
					unit: "s",
				},
				{ label: "Flow", value: formatScaleWeight(shot.flowGramsPerSecond), unit: "g/s" },
				{ label: "First drip", value: shot.firstDripSeconds?.toFixed(1) ?? "–", unit: "s" },
			]}
		/>
	);
	const chart = (
		<CurveChart
			isLive
			curve={shot.curve}
			targetGrams={recipe?.yield_g}
			height={Math.max(MIN_CHART_HEIGHT, height - RESERVED_HEIGHT)}
			{...bestShotProps}
		/>
	);
	// In a short window, the cards' padding would push the chart under the footer.
	const isShortWindow = height < RESERVED_HEIGHT + MIN_CHART_HEIGHT;
	return (
		<>
			<View style={styles.weight}>
				<LargeFigure
					role="img"
					aria-label={`${weight} grams`}
					value={weight}
					unit="g"
					tone={isStopDue ? "crema" : "ink"}
					fontSize={height * DIGIT_SIZE_FRACTION}
				/>
				<Text tone="soft" align="center" style={styles.target}>
					{describeTarget(props)}
				</Text>
				{recipe && <ProgressBar label="Yield" progress={shot.netGrams / recipe.yield_g} />}
			</View>
			{isShortWindow ? (
				<View role="group" aria-label="This shot">
					{figures}
					{chart}
				</View>
			) : (
				<>
					<Card aria-label="This shot">{figures}</Card>
					<Card>{chart}</Card>
				</>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	weight: { flexGrow: 1, justifyContent: "center" },
	target: { marginBottom: spacing.sm },
});
