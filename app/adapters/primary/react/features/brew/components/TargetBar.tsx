import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";
import type { TimeTarget } from "@/app/core/brew/timeTarget";

/** The bar's length as a multiple of the target's end, which leaves room to show a slow shot. */
const LENGTH_FACTOR = 1.25;
const BAR_HEIGHT = 14;

/** Decorative: the text around it gives the same figures. */
export function TargetBar({ elapsedSeconds, target }: { elapsedSeconds: number; target: TimeTarget }) {
	const convertToWidth = (seconds: number) =>
		`${Math.min(100, (100 * seconds) / (target.high_s * LENGTH_FACTOR))}%` as const;
	return (
		<View aria-hidden style={styles.track}>
			<View style={[styles.fill, { width: convertToWidth(elapsedSeconds) }]} />
			<View
				style={[
					styles.target,
					{ left: convertToWidth(target.low_s), width: convertToWidth(target.high_s - target.low_s) },
				]}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	track: { marginVertical: spacing.gap, borderRadius: radii.pill, backgroundColor: colors.raised },
	fill: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.copper },
	target: {
		position: "absolute",
		top: -6,
		bottom: -6,
		borderWidth: 2,
		borderRadius: 7,
		borderColor: colors.balanced,
	},
});
