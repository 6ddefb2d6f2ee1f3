import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";

import { Text } from "./Text";

/** Overlaps the top right corner of a tab's icon. */
export function TabBadge({ count, label }: { count: number; label: string }) {
	if (count === 0) return null;
	return (
		<View role="img" aria-label={label} style={styles.badge}>
			<Text variant="captionStrong" tone="onCopper" align="center" maxFontSizeMultiplier={1.2}>
				{count}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		position: "absolute",
		top: spacing.xs,
		left: "55%",
		minWidth: 18,
		paddingHorizontal: spacing.xs,
		borderRadius: radii.pill,
		backgroundColor: colors.copper,
	},
});
