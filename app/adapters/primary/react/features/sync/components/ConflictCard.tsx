import { StyleSheet, View } from "react-native";

import { formatDayAndTime } from "@/app/adapters/primary/react/format/dates";
import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { getLosingFile } from "@/app/core/sync/review/losingFiles";
import type { ConflictItem } from "@/app/core/sync/review/review.model";

import { describeConflict, listDifferences } from "../conflictTexts";
import type { DisplayContext } from "../fieldTexts";
import { describeRecord } from "../reviewTexts";
import { useConflictEditors } from "../viewModels/useConflictEditors";
import { ConflictPhotos } from "./ConflictPhotos";
import { ReviewCard } from "./ReviewCard";

type DifferenceTableProps = { item: ConflictItem; context: DisplayContext };
type ConflictCardProps = DifferenceTableProps & { onRestore: () => void; onDismiss: () => void };

function DifferenceTable({ item, context }: DifferenceTableProps) {
	const differences = listDifferences(item, context);
	const file = getLosingFile(item.record, item.loser);
	const isPhoto = file?.slot === "photo";
	if (differences.length === 0 && !isPhoto) return null;
	const { keptHeading, otherHeading } = describeConflict(item);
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
			{isPhoto && <ConflictPhotos item={item} file={file} />}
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
	const { verb, explanation, restoreLabel } = describeConflict(item);
	const { editorNames, teammateNames } = useConflictEditors(item);
	const changedAt = loser.replacement?.replaced_at ?? loser.deleted_at ?? loser.updated_at;
	return (
		<ReviewCard
			{...describeRecord(record.deleted_at ? { ...record, ...loser } : record, context)}
			primaryAction={{ label: restoreLabel, onPress: onRestore }}
			secondaryAction={{ label: "Dismiss", onPress: onDismiss }}
		>
			<View style={styles.summary}>
				<Text variant="label" tone="crema">
					{verb}
					{editorNames && ` by ${editorNames}`} · {formatDayAndTime(changedAt, context.today)}
				</Text>
				<Text variant="detail" tone="soft">
					{explanation}
				</Text>
			</View>
			<DifferenceTable item={item} context={context} />
			{teammateNames !== "" && (
				<Text variant="caption" tone="faint">
					If you dismiss it, it stays in Review for {teammateNames}.
				</Text>
			)}
		</ReviewCard>
	);
}

const styles = StyleSheet.create({
	summary: { gap: 2 },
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
