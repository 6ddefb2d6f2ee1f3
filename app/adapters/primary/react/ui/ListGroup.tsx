import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";

import { Card } from "./Card";

export function ListGroup({ children }: { children: ReactNode }) {
	const rows = Children.toArray(children).filter(isValidElement);
	return (
		<Card style={styles.group}>
			{rows.map((row, index) => (
				<View key={row.key} style={index > 0 && styles.divided}>
					{row}
				</View>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	group: { padding: 0, gap: 0 },
	divided: { borderTopWidth: 1, borderTopColor: colors.line },
});
