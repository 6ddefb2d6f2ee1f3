import { StyleSheet } from "react-native";

import { shadows } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";

import { Button, type Action } from "./Button";

export function FloatingButton({ label, onPress, icon = "add" }: Action) {
	return <Button label={label} icon={icon} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
	button: {
		position: "absolute",
		bottom: spacing.margin,
		alignSelf: "center",
		paddingHorizontal: 26,
		borderRadius: radii.pill,
		boxShadow: shadows.floating,
	},
});
