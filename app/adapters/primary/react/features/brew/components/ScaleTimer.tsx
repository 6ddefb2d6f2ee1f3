import { StyleSheet, View } from "react-native";

import { ScaleProblemBanner } from "@/app/adapters/primary/react/features/scale/components/ScaleProblemBanner";
import { describeConnection } from "@/app/adapters/primary/react/features/scale/scaleText";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { useAnnouncement } from "@/app/adapters/primary/react/ui/useAnnouncement";

import { describeDoseAndGrind } from "../brewText";
import { type ScaleTimerProps, useScaleTimer } from "../viewModels/useScaleTimer";
import { ScaleDisplay } from "./ScaleDisplay";
import { ScalePrompt } from "./ScalePrompt";
import { TimerScreen } from "./TimerScreen";

const INTERRUPTION_TEXT =
	"The scale missed part of this shot. Stop the timer yourself, then enter the yield.";

export function ScaleTimer(props: ScaleTimerProps) {
	const { scale, entry, plan, timer } = props;
	const model = useScaleTimer(props);
	const { scaleState, shot } = model;
	const session = entry.draft.brewSession;
	const recipeLabel = plan.recipe ? describeDoseAndGrind(plan.recipe) : "No recipe";
	useAnnouncement(shot.isInterrupted ? INTERRUPTION_TEXT : null);

	const scaleStatus = (
		<>
			<View style={styles.pills}>
				<Pill
					icon="bluetooth"
					tone={scaleState.status === "connected" ? "balanced" : "soft"}
					label={describeConnection(scale.peripheral, scaleState)}
				/>
				{session ? (
					<Pill label={recipeLabel} />
				) : (
					<Chip
						variant="action"
						icon="create-outline"
						label={recipeLabel}
						aria-label={`${recipeLabel}. Edit`}
						onPress={timer.openForm}
					/>
				)}
			</View>
			{shot.isInterrupted && <Banner icon="alert-circle-outline" text={INTERRUPTION_TEXT} />}
			{!session && <ScaleProblemBanner status={scaleState.status} />}
		</>
	);
	const scaleView =
		scaleState.grams === null || shot.isInterrupted
			? undefined
			: {
					display: (
						<ScaleDisplay
							draft={entry.draft}
							plan={plan}
							shot={shot}
							grams={session ? shot.netGrams : scaleState.grams}
							isStopDue={model.isStopDue}
						/>
					),
					prompt: <ScalePrompt model={model} isRunning={session !== null} recipe={plan.recipe} />,
					canTare: shot.phase !== "pouring" || model.mayBeDose,
					onTare: model.tareScale,
				};
	return (
		<TimerScreen
			session={session}
			plan={plan}
			timer={{ ...model, openForm: timer.openForm }}
			scaleStatus={scaleStatus}
			scaleView={scaleView}
		/>
	);
}

const styles = StyleSheet.create({
	pills: {
		minHeight: 44,
		flexDirection: "row",
		flexWrap: "wrap",
		alignContent: "center",
		alignItems: "center",
		justifyContent: "center",
		columnGap: spacing.sm,
		marginBottom: -spacing.gap,
	},
});
