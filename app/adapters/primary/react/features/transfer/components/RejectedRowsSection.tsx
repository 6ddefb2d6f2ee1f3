import { useState } from "react";

import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { RejectedRow } from "@/app/core/transfer/import.model";
import { formatCount } from "@/contract/counts";

import { formatRecipe } from "../transferText";
import type { FixableRow, PreviewProps } from "../viewModels/useRowFix";
import { useVisibleItems } from "../viewModels/useVisibleItems";
import { RowFixModal } from "./RowFixModal";

function RejectedListRow({ rejectedRow, onPress }: { rejectedRow: RejectedRow; onPress: () => void }) {
	const { table, row, reason, isSkipped } = rejectedRow;
	if (table !== "shots" || row.cells.length === 0) return <ListRow title={row.label} subtitle={reason} />;
	const actionLabel = (
		<Text variant="detailStrong" tone="crema">
			{isSkipped ? "Review" : "Fix"}
		</Text>
	);
	return <ListRow title={row.label} subtitle={reason} trailing={actionLabel} onPress={onPress} />;
}

export function RejectedRowsSection(props: PreviewProps) {
	const { batch, plan } = props.preview;
	const { visibleItems, hiddenCount, showMore } = useVisibleItems(plan.rejectedRows);
	const [openRow, setOpenRow] = useState<FixableRow | null>(null);
	const fixedShots = batch.records.shots.filter(({ id }) => batch.options.rowFixes[id]);

	return (
		<>
			{visibleItems.length > 0 && (
				<>
					<SectionHeading title="Left out" />
					<ListGroup>
						{visibleItems.map((rejectedRow, index) => (
							<RejectedListRow
								key={index}
								rejectedRow={rejectedRow}
								onPress={() => setOpenRow(rejectedRow)}
							/>
						))}
						{hiddenCount > 0 && (
							<ListRow
								title="Show more"
								subtitle={formatCount(hiddenCount, "more row")}
								tone="crema"
								chevron="down"
								onPress={showMore}
							/>
						)}
					</ListGroup>
				</>
			)}
			{fixedShots.length > 0 && (
				<>
					<SectionHeading title="Fixed" />
					<ListGroup>
						{fixedShots.map((shot) => (
							<ListRow
								key={shot.id}
								title={shot.row.label}
								subtitle={formatRecipe(shot.fields)}
								onPress={() => setOpenRow(shot)}
							/>
						))}
					</ListGroup>
				</>
			)}
			{openRow && <RowFixModal {...props} fixableRow={openRow} onClose={() => setOpenRow(null)} />}
		</>
	);
}
