import { StyleSheet, View } from "react-native";

import { colors, type Tone } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type PillProps = { label: string; tone?: Tone; icon?: IconName };

export function Pill({ label, tone = "soft", icon }: PillProps) {
	return (
		<View style={styles.pill}>
			{icon && <Icon name={icon} size={13} tone={tone} />}
			<Text variant="captionStrong" tone={tone} numberOfLines={1} style={styles.label}>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	pill: {
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.xs,
		paddingHorizontal: 9,
		paddingVertical: 3,
		borderRadius: radii.pill,
		backgroundColor: colors.raised,
	},
	label: { flexShrink: 1 },
});
