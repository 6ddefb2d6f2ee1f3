import { useState } from "react";

import { DeleteRecordSheet } from "@/app/adapters/primary/react/features/records/components/DeleteRecordSheet";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";

import { type RetirementTarget, useRetirement } from "../viewModels/useRetirement";

interface RetirementSectionProps extends RetirementTarget {
	isRetired: boolean;
	/** Why the record cannot be deleted. Null when it can. */
	deleteRestriction: string | null;
	onDeleted: () => void;
}

/** Retire and Restore write only `retired_at`, at once, so the form around them keeps its unsaved values. */
export function RetirementSection({
	isRetired,
	deleteRestriction,
	onDeleted,
	...target
}: RetirementSectionProps) {
	const { retireRecord, restoreRecord } = useRetirement(target);
	const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
	return (
		<>
			<SectionHeading title="Status" />
			<ListGroup>
				{isRetired ? (
					<ListRow
						icon="archive-outline"
						title="Retired"
						subtitle="Hidden from pickers. Past shots still show it."
						action={<Button variant="accent" size="pill" label="Restore" onPress={restoreRecord} />}
					/>
				) : (
					<ListRow
						icon="checkmark-circle-outline"
						title="Active"
						subtitle="Retiring hides it from pickers and keeps its history."
						action={<Button variant="secondary" size="pill" label="Retire" onPress={retireRecord} />}
					/>
				)}
				{deleteRestriction ? (
					<ListRow
						icon="lock-closed-outline"
						tone="soft"
						title="Can’t be deleted"
						subtitle={deleteRestriction}
					/>
				) : (
					<ListRow
						icon="trash-outline"
						tone="danger"
						title="Delete"
						chevron="none"
						onPress={() => setIsDeleteSheetOpen(true)}
					/>
				)}
			</ListGroup>
			<DeleteRecordSheet
				{...target}
				isOpen={isDeleteSheetOpen}
				onClose={() => setIsDeleteSheetOpen(false)}
				onDeleted={onDeleted}
			/>
		</>
	);
}
