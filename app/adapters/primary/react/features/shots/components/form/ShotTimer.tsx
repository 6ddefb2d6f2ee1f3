import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, sizes, spacing } from "@/app/adapters/primary/react/theme/layout";
import { Icon } from "@/app/adapters/primary/react/ui/Icon";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { Touchable } from "@/app/adapters/primary/react/ui/Touchable";

import { useRunningTimer } from "../../viewModels/useRunningTimer";
import type { ShotEditor } from "../../viewModels/useShotEditor";
import { useTimerButton } from "../../viewModels/useTimerButton";

const ELAPSED_TIME_WIDTH = 112;

/** One control for both states, so a screen reader's focus is already on Stop. */
export function ShotTimer({ editor }: { editor: ShotEditor }) {
	const { startedAtMs, toggleTimer } = useTimerButton(editor);
	const isRunning = startedAtMs !== null;
	const label = isRunning ? "Stop timer" : "Start timer";

	return (
		<View>
			<Touchable
				aria-label={label}
				onPress={toggleTimer}
				style={[styles.button, isRunning && styles.running]}
			>
				<Icon name={isRunning ? "stop-circle" : "stopwatch-outline"} tone="crema" />
				<Text variant="button" style={styles.label}>
					{label}
				</Text>
			</Touchable>
			{isRunning && <ElapsedTime startedAtMs={startedAtMs} />}
		</View>
	);
}

/** Overlays the button, so that a screen reader reads the time without the button's name changing. */
function ElapsedTime({ startedAtMs }: { startedAtMs: number }) {
	const elapsedSeconds = useRunningTimer(startedAtMs);
	return (
		<View style={styles.elapsedTime}>
			<Text variant="figure" tone="crema" maxFontSizeMultiplier={1}>
				{elapsedSeconds.toFixed(1)} s
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	button: {
		minHeight: sizes.control,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.sm,
		paddingHorizontal: spacing.card,
		borderRadius: radii.control,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.raised,
	},
	running: {
		justifyContent: "flex-start",
		paddingRight: ELAPSED_TIME_WIDTH,
		borderColor: colors.copper,
		backgroundColor: colors.selected,
	},
	label: { flexShrink: 1 },
	elapsedTime: {
		position: "absolute",
		top: 0,
		bottom: 0,
		right: spacing.card,
		justifyContent: "center",
		pointerEvents: "none",
	},
});
