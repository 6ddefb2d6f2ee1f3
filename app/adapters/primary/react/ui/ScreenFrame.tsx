import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";

/** Applies the top and side insets. The bottom inset belongs to the scroll content, footer or tab bar. */
export function ScreenFrame({ children }: { children: ReactNode }) {
	const { top, left, right } = useSafeAreaInsets();
	const padding = {
		paddingTop: Math.max(top + spacing.xs, spacing.margin),
		paddingLeft: left,
		paddingRight: right,
	};
	return <View style={[styles.frame, padding]}>{children}</View>;
}

const styles = StyleSheet.create({
	frame: { flex: 1, backgroundColor: colors.ground },
});
