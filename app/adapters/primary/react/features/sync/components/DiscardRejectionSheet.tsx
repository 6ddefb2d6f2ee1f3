import type { ComponentProps } from "react";

import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import type { RejectionItem } from "@/app/core/sync/review/review.model";
import { formatInteger } from "@/contract/decimal";

import type { DisplayContext } from "../fieldTexts";
import { describeRecord, explainDiscard } from "../reviewTexts";

const LISTED_DEPENDENT_COUNT = 4;

type DiscardRejectionSheetProps = Omit<ComponentProps<typeof ConfirmSheet>, "title" | "confirmLabel"> & {
	item: RejectionItem | null;
	context: DisplayContext;
};

export function DiscardRejectionSheet({ item, context, ...sheetProps }: DiscardRejectionSheetProps) {
	const dependents = item?.dependents ?? [];
	const unlistedCount = dependents.length - LISTED_DEPENDENT_COUNT;
	return (
		<ConfirmSheet
			{...sheetProps}
			{...(item ? explainDiscard(item) : { title: "Discard" })}
			confirmLabel="Discard"
			isDestructive
		>
			{dependents.length > 0 && (
				<ListGroup>
					{dependents.slice(0, LISTED_DEPENDENT_COUNT).map((dependent) => {
						const { name, label } = describeRecord(dependent, context);
						return <ListRow key={dependent.id} title={name} subtitle={label} />;
					})}
					{unlistedCount > 0 && <ListRow tone="soft" title={`And ${formatInteger(unlistedCount)} more`} />}
				</ListGroup>
			)}
		</ConfirmSheet>
	);
}
