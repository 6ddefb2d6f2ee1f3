import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";

export function RowSeparator() {
	return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
	separator: { height: spacing.gap },
});
