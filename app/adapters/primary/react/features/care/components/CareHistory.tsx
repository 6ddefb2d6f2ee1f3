import { IconButton } from "@/app/adapters/primary/react/ui/IconButton";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";

import { useCareHistory } from "../viewModels/useCareHistory";

export function CareHistory({ taskId }: { taskId: string }) {
	const { entries, hasNextPage, fetchNextPage, removeEntry } = useCareHistory(taskId);
	if (entries.length === 0) return null;
	return (
		<>
			<SectionHeading title="History" />
			<ListGroup>
				{entries.map(({ id, dateText }) => (
					<ListRow
						key={id}
						icon="checkmark"
						title={dateText}
						action={
							<IconButton
								variant="plain"
								tone="faint"
								icon="close-circle"
								label={`Remove ${dateText}`}
								onPress={() => removeEntry(id)}
							/>
						}
					/>
				))}
				{hasNextPage && <ListRow tone="crema" title="Show earlier" chevron="down" onPress={fetchNextPage} />}
			</ListGroup>
		</>
	);
}
