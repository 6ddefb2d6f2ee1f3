import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";

type WrapRowProps = { children: ReactNode; variant?: "pills" | "chips" | "heading" };

export function WrapRow({ children, variant = "pills" }: WrapRowProps) {
	return <View style={[styles.row, styles[variant]]}>{children}</View>;
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
	pills: { gap: 6 },
	// A chip's touch target is taller than its outline, which already separates the lines.
	chips: { columnGap: spacing.sm, marginVertical: -spacing.xs },
	heading: { justifyContent: "space-between", columnGap: spacing.sm },
});
