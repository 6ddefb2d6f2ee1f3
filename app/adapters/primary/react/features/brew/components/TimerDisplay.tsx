import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Tone } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { useAnnouncement } from "@/app/adapters/primary/react/ui/useAnnouncement";
import type { BrewPhase } from "@/app/core/brew/brew.model";
import type { TimeTarget } from "@/app/core/brew/timeTarget";
import { formatTimeRange } from "@/app/core/dialIn/suggestionText";
import { SHOT_RANGES } from "@/contract/shot";

import { getTargetLabel } from "../brewText";
import { LargeFigure } from "./LargeFigure";
import { TargetBar } from "./TargetBar";

/** The digits' font size as a fraction of the window's width, at which "88.8 s" fits. */
const DIGIT_SIZE_FRACTION = 0.35;
const MAX_DIGIT_SIZE = 180;
/** From here, tenths of a second would not fit. */
const WHOLE_SECONDS_THRESHOLD = 99.9;

interface TimerDisplayProps {
	phase: BrewPhase;
	elapsedSeconds: number;
	target: TimeTarget;
}

function formatElapsedTime({ phase, elapsedSeconds }: TimerDisplayProps): string {
	if (phase === "expired") return "–";
	return elapsedSeconds.toFixed(elapsedSeconds < WHOLE_SECONDS_THRESHOLD ? 1 : 0);
}

function describeProgress({ phase, elapsedSeconds, target }: TimerDisplayProps): {
	text: string;
	tone: Tone;
} {
	if (phase === "ready") return { text: "Start the timer with the pump", tone: "ink" };
	if (phase === "expired") {
		return { text: `The timer ran past ${SHOT_RANGES.time_s.max} s, so it won’t be used`, tone: "crema" };
	}
	if (Math.round(elapsedSeconds) > target.high_s) return { text: "Running long", tone: "crema" };
	if (Math.round(elapsedSeconds) >= target.low_s) return { text: "In range", tone: "balanced" };
	return { text: "Stop the timer with the pump", tone: "ink" };
}

export function TimerDisplay(props: TimerDisplayProps) {
	const { elapsedSeconds, target } = props;
	const fontSize = Math.min(MAX_DIGIT_SIZE, useWindowDimensions().width * DIGIT_SIZE_FRACTION);
	const progress = describeProgress(props);
	const elapsedTime = formatElapsedTime(props);
	useAnnouncement(progress.text);
	return (
		<View style={styles.display}>
			<LargeFigure
				role="timer"
				aria-label={`${elapsedTime} seconds`}
				value={elapsedTime}
				unit="s"
				tone={progress.tone}
				fontSize={fontSize}
			/>
			<Text variant="title" tone="soft" align="center">
				{getTargetLabel(target)} {formatTimeRange(target)}
			</Text>
			<TargetBar elapsedSeconds={elapsedSeconds} target={target} />
			<Text variant="heading" tone={progress.tone} align="center" maxFontSizeMultiplier={1.2}>
				{progress.text}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	display: { flexGrow: 1, justifyContent: "center", gap: spacing.sm },
});
