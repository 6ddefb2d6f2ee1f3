import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";

/** Replaces a list that has no rows. It scrolls and dismisses the keyboard as the list does. */
export function EmptyListView({ children }: { children: ReactNode }) {
	return (
		<ScrollView
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, paddingBottom: spacing.margin },
});
