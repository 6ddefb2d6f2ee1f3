import { StyleSheet } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { useAnnouncement } from "@/app/adapters/primary/react/ui/useAnnouncement";
import { formatDecimal } from "@/contract/decimal";

import type { BrewPlan } from "../viewModels/useBrewPlan";
import type { ScaleTimerModel } from "../viewModels/useScaleTimer";

const COUNTDOWN_SECONDS = 5;
const PROMPT_HEIGHT = 60;
const STOP_TEXT = "Stop the pump";

interface ScalePromptProps {
	model: ScaleTimerModel;
	isRunning: boolean;
	recipe: BrewPlan["recipe"];
}

function describeCountdown({ isStopDue, shot: { secondsUntilStop } }: ScaleTimerModel): string | null {
	if (isStopDue) return STOP_TEXT;
	if (!secondsUntilStop || secondsUntilStop > COUNTDOWN_SECONDS) return null;
	return `${STOP_TEXT} in ${Math.ceil(secondsUntilStop)} s`;
}

function describeStep({ model: { shot }, isRunning, recipe }: ScalePromptProps): string {
	if (!isRunning) return "Start the timer with the pump";
	if (shot.phase === "waiting") return "Waiting for the first drip";
	return recipe ? `Pouring to ${formatDecimal(recipe.yield_g)} g` : "Pouring";
}

/** The next thing to do at the machine. Every state has the same height, so no button moves. */
export function ScalePrompt(props: ScalePromptProps) {
	const { isStopDue, mayBeDose, weighedDose, saveDose } = props.model;
	const countdown = describeCountdown(props.model);
	useAnnouncement(isStopDue ? STOP_TEXT : null);

	if (weighedDose !== null && (mayBeDose || weighedDose !== props.recipe?.dose_g)) {
		const label = `Use ${formatDecimal(weighedDose)} g as the dose`;
		return (
			<Button variant="accent" label={label} onPress={() => saveDose(weighedDose)} style={styles.prompt} />
		);
	}
	if (countdown) {
		return (
			<Card variant="accent" style={[styles.prompt, isStopDue && styles.stop]}>
				<Text
					variant="title"
					tone={isStopDue ? "onCopper" : "crema"}
					align="center"
					maxFontSizeMultiplier={1.2}
				>
					{countdown}
				</Text>
			</Card>
		);
	}
	return (
		<Card style={styles.prompt}>
			<Text variant="subheading" tone="soft" align="center" maxFontSizeMultiplier={1.2}>
				{describeStep(props)}
			</Text>
		</Card>
	);
}

const styles = StyleSheet.create({
	prompt: { minHeight: PROMPT_HEIGHT, justifyContent: "center", paddingVertical: 0 },
	stop: { borderColor: colors.crema, backgroundColor: colors.crema },
});
