import { StyleSheet } from "react-native";

import { colors, shadows } from "@/app/adapters/primary/react/theme/colors";
import { radii, sizes, spacing } from "@/app/adapters/primary/react/theme/layout";

import type { Action } from "./Button";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** Floats over a list's right edge, so use it only where the rows have no figures there. */
export function FloatingButton({ label, onPress, icon = "add" }: Action) {
	return (
		<Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
			<Icon name={icon} size={28} tone="crema" />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		position: "absolute",
		right: spacing.margin,
		bottom: spacing.margin,
		width: sizes.control,
		height: sizes.control,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radii.pill,
		borderWidth: 1,
		borderColor: colors.accentEdge,
		backgroundColor: colors.selected,
		boxShadow: shadows.floating,
	},
});
