import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";
import { Text } from "@/app/adapters/primary/react/ui/Text";

import { useTeamNoticeBadge } from "../viewModels/useTeamNoticeBadge";

/** Overlaps the top right corner of the Settings tab's icon. */
export function TeamNoticeBadge() {
	const { noticeCount, label } = useTeamNoticeBadge();
	if (noticeCount === 0) return null;
	return (
		<View role="img" aria-label={label} style={styles.badge}>
			<Text variant="captionStrong" tone="onCopper" align="center" maxFontSizeMultiplier={1.2}>
				{noticeCount}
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
