import { StyleSheet, View } from "react-native";

import { colors, type Tone } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";

import { Icon, type IconName } from "./Icon";

export function IconBadge({ icon, tone = "crema" }: { icon: IconName; tone?: Tone }) {
	return (
		<View style={styles.badge}>
			<Icon name={icon} size={30} tone={tone} />
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		width: 84,
		height: 84,
		alignItems: "center",
		justifyContent: "center",
		marginBottom: spacing.sm,
		borderRadius: radii.pill,
		borderWidth: 10,
		borderColor: colors.card,
		backgroundColor: colors.selected,
	},
});
