import type { ComponentProps } from "react";

import { ConfirmSheet } from "@/app/adapters/primary/react/ui/ConfirmSheet";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import type { RejectionItem } from "@/app/core/sync/review/review.model";
import { formatInteger } from "@/contract/decimal";

import type { DisplayContext } from "../fieldTexts";
import { describeRecord, explainDiscard } from "../reviewTexts";

const LISTED_RECORD_COUNT = 4;

type DiscardRejectionSheetProps = Omit<ComponentProps<typeof ConfirmSheet>, "title" | "confirmLabel"> & {
	item: RejectionItem | null;
	context: DisplayContext;
};

export function DiscardRejectionSheet({ item, context, ...sheetProps }: DiscardRejectionSheetProps) {
	const { listedRecords = [], ...texts } = item ? explainDiscard(item) : { title: "Discard" };
	const unlistedCount = listedRecords.length - LISTED_RECORD_COUNT;
	return (
		<ConfirmSheet {...sheetProps} {...texts} confirmLabel="Discard" isDestructive>
			{listedRecords.length > 0 && (
				<ListGroup>
					{listedRecords.slice(0, LISTED_RECORD_COUNT).map((record) => {
						const { name, label } = describeRecord(record, context);
						return <ListRow key={record.id} title={name} subtitle={label} />;
					})}
					{unlistedCount > 0 && <ListRow tone="soft" title={`And ${formatInteger(unlistedCount)} more`} />}
				</ListGroup>
			)}
		</ConfirmSheet>
	);
}
