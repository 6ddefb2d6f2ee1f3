import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, sizes, spacing } from "@/app/adapters/primary/react/theme/layout";

type FieldBoxProps = { children: ReactNode; hasError: boolean; isFocused?: boolean };

export function FieldBox({ children, hasError, isFocused }: FieldBoxProps) {
	return (
		<View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>{children}</View>
	);
}

const styles = StyleSheet.create({
	box: {
		minHeight: sizes.control,
		flexDirection: "row",
		alignItems: "center",
		paddingRight: spacing.xs,
		borderRadius: radii.control,
		borderWidth: 1,
		borderColor: colors.fieldEdge,
		backgroundColor: colors.card,
	},
	focused: { borderColor: colors.crema },
	invalid: { borderColor: colors.danger },
});
