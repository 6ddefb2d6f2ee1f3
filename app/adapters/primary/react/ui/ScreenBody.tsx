import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";

type ScreenBodyProps = { children: ReactNode; isScrollable: boolean; paddingBottom: number };

export function ScreenBody({ children, isScrollable, paddingBottom }: ScreenBodyProps) {
	if (!isScrollable) return <View style={[styles.content, styles.fixed]}>{children}</View>;
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[styles.content, { paddingBottom }]}
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.margin },
	fixed: { flex: 1 },
});
