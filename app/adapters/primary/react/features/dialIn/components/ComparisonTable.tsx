import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { Text } from "@/app/adapters/primary/react/ui/Text";

import type { ComparisonRow } from "../comparisonRows";

export function ComparisonTable({ rows }: { rows: readonly ComparisonRow[] }) {
	return (
		<ListGroup>
			{rows.map((row) => (
				<ComparisonTableRow key={row.label} {...row} />
			))}
		</ListGroup>
	);
}

function ComparisonTableRow({ label, left, right, difference }: ComparisonRow) {
	const isEqual = left === right;
	const spokenValues = isEqual ? `both ${left}` : `${left ?? "none"} versus ${right ?? "none"}`;
	const renderValue = (value: string | null) => (
		<Text
			variant={isEqual ? "body" : "bodyStrong"}
			tone={isEqual ? "soft" : "ink"}
			align="center"
			style={styles.value}
		>
			{value ?? "–"}
		</Text>
	);
	return (
		<View accessible role="group" aria-label={`${label}: ${spokenValues}`} style={styles.row}>
			<Text variant="caption" tone="faint" align="center">
				{label}
				{difference && <Text variant="captionStrong" tone="crema">{` ${difference}`}</Text>}
			</Text>
			<View style={styles.values}>
				{renderValue(left)}
				{renderValue(right)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { padding: spacing.sm },
	values: { flexDirection: "row", gap: spacing.gap + 2 * spacing.sm },
	value: { flex: 1, minWidth: 0 },
});
