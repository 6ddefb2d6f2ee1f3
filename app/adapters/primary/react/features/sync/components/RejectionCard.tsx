import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { RejectionItem } from "@/app/core/sync/review/review.model";

import type { DisplayContext } from "../fieldTexts";
import { describeRecord, explainRejection } from "../reviewTexts";
import { ReviewCard } from "./ReviewCard";

type RejectionCardProps = {
	item: RejectionItem;
	context: DisplayContext;
	onFix: () => void;
	onDiscard: () => void;
};

export function RejectionCard({ item, context, onFix, onDiscard }: RejectionCardProps) {
	const { reason, hint } = explainRejection(item);
	return (
		<ReviewCard
			{...describeRecord(item.record, context)}
			primaryAction={{ label: "Fix", onPress: onFix }}
			secondaryAction={{ label: "Discard", onPress: onDiscard }}
		>
			<Text variant="bodyStrong" tone="danger">
				{reason}
			</Text>
			<Text variant="detail" tone="soft">
				{hint}
			</Text>
		</ReviewCard>
	);
}
