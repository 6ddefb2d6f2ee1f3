import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";

export function ScreenFooter(props: Pick<ViewProps, "children" | "onLayout">) {
	const { bottom } = useSafeAreaInsets();
	return <View style={[styles.footer, { paddingBottom: bottom + spacing.gap }]} {...props} />;
}

const styles = StyleSheet.create({
	footer: {
		gap: spacing.sm,
		paddingTop: spacing.gap,
		paddingHorizontal: spacing.margin,
		borderTopWidth: 1,
		borderTopColor: colors.line,
		backgroundColor: colors.ground,
	},
});
