import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii } from "@/app/adapters/primary/react/theme/layout";

type ProgressBarProps = {
	/** From 0 to 1. */
	progress: number;
	label: string;
};

export function ProgressBar({ progress, label }: ProgressBarProps) {
	const percent = progress > 0 ? Math.min(100, Math.round(progress * 100)) : 0;
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.track}
		>
			<View style={[styles.fill, { width: `${percent}%` }]} />
		</View>
	);
}

const styles = StyleSheet.create({
	track: { alignSelf: "stretch", borderRadius: radii.pill, backgroundColor: colors.line },
	fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.copper },
});
