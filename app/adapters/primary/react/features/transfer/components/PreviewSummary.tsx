import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { FigureRow } from "@/app/adapters/primary/react/ui/FigureRow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { formatJournalCounts } from "@/app/core/transfer/counts";
import { hasPins, type ImportPlan } from "@/app/core/transfer/planImport";
import type { PickedSource } from "@/app/core/transfer/usecases/pickImportSource";
import { formatInteger } from "@/contract/decimal";

import { FORMAT_NAMES } from "../transferText";

function describeAdditions(plan: ImportPlan): string {
	const { newCounts, existingShotCount, deletedRecords, removedAttachments, rejectedRows } = plan;
	const additions = formatJournalCounts(newCounts);
	if (additions) return `Adds ${additions}.`;
	if (hasPins(plan))
		return "This was imported before. Keep it, so that an undo on another phone can’t remove it.";
	if (deletedRecords.length > 0 || removedAttachments.length > 0)
		return "Nothing is new, but you can bring back what you deleted.";
	const isEveryRowRejected = existingShotCount === 0 && rejectedRows.length > 0;
	return isEveryRowRejected
		? "No row can be added yet. See below for what is missing."
		: "There is nothing new to add.";
}

export function PreviewSummary({ source, plan }: { source: PickedSource; plan: ImportPlan }) {
	const figures = [
		{ label: "New shots", count: plan.newCounts.shots, tone: "crema" },
		{ label: "Already here", count: plan.existingShotCount, tone: "ink" },
		{ label: "Left out", count: plan.rejectedRows.length, tone: "danger" },
	] as const;
	return (
		<Card testID="import-summary">
			<Eyebrow>{FORMAT_NAMES[source.format]}</Eyebrow>
			<Text variant="heading" numberOfLines={2}>
				{source.title}
			</Text>
			<FigureRow
				figures={figures.map(({ label, count, tone }) => ({
					label,
					value: formatInteger(count),
					tone: count > 0 ? tone : "faint",
				}))}
			/>
			<Text variant="detail" tone="soft">
				{describeAdditions(plan)}
			</Text>
		</Card>
	);
}
