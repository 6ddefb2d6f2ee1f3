import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { ConflictItem } from "@/app/core/sync/review/review.model";

import type { DisplayContext } from "../fieldTexts";
import { describeRecord, explainConflict, listDifferences } from "../reviewTexts";
import { ReviewCard } from "./ReviewCard";

type DifferenceTableProps = { item: ConflictItem; context: DisplayContext };
type ConflictCardProps = DifferenceTableProps & { onRestore: () => void; onDismiss: () => void };

function DifferenceTable({ item, context }: DifferenceTableProps) {
	const differences = listDifferences(item, context);
	if (differences.length === 0) return null;
	const keptHeading = item.record.deleted_at ? "Deleted" : "Kept";
	const otherHeading = item.loser.deleted_at ? "When deleted" : "Other edit";
	return (
		<View style={styles.table}>
			<View aria-hidden style={styles.columns}>
				<Text variant="eyebrow" tone="soft" style={styles.cell}>
					{keptHeading}
				</Text>
				<Text variant="eyebrow" tone="crema" style={styles.cell}>
					{otherHeading}
				</Text>
			</View>
			{differences.map(({ label, kept, other }) => (
				<View
					key={label}
					accessible
					role="group"
					aria-label={`${label}. ${keptHeading}: ${kept}. ${otherHeading}: ${other}`}
					style={styles.row}
				>
					<Text variant="caption" tone="faint">
						{label}
					</Text>
					<View style={styles.columns}>
						<Text variant="label" style={styles.cell}>
							{kept}
						</Text>
						<Text variant="label" tone="crema" style={styles.cell} selectable>
							{other}
						</Text>
					</View>
				</View>
			))}
		</View>
	);
}

export function ConflictCard({ item, context, onRestore, onDismiss }: ConflictCardProps) {
	const { record, loser } = item;
	return (
		<ReviewCard
			{...describeRecord(record.deleted_at ? { ...record, ...loser } : record, context)}
			primaryAction={{ label: loser.deleted_at ? "Delete again" : "Restore", onPress: onRestore }}
			secondaryAction={{ label: "Dismiss", onPress: onDismiss }}
		>
			<Text variant="detail" tone="soft">
				{explainConflict(item)}
			</Text>
			<DifferenceTable item={item} context={context} />
		</ReviewCard>
	);
}

const styles = StyleSheet.create({
	table: {
		gap: spacing.sm,
		padding: spacing.gap,
		borderRadius: radii.control,
		backgroundColor: colors.ground,
	},
	row: { gap: 2, paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.line },
	columns: { flexDirection: "row", gap: spacing.gap },
	cell: { flex: 1, minWidth: 0 },
});
