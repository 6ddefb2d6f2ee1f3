import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";

const MIN_FIELD_WIDTH = 150;

/** Lays out its children in equal columns, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
	const { fontScale } = useWindowDimensions();
	const columnStyle = [styles.column, { flexBasis: MIN_FIELD_WIDTH * fontScale }];
	return (
		<View style={styles.row}>
			{Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
	column: { flexGrow: 1, flexShrink: 1 },
});
