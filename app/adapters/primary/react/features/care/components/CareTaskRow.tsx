import { SyncStatusPill } from "@/app/adapters/primary/react/features/sync/components/SyncStatusPill";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { CareStatus } from "@/app/core/care/careStatus";

import { formatInterval } from "../careText";
import { useCareTaskRow } from "../viewModels/useCareTaskRow";

interface CareTaskRowProps {
	status: CareStatus;
	/** For a list that mixes the tasks of several items. */
	equipmentName?: string;
	/** A retired item's task shows only its interval. */
	isRetired?: boolean;
}

export function CareTaskRow({ status, equipmentName, isRetired }: CareTaskRowProps) {
	const { task, isDue } = status;
	const { statusText, action, editTask } = useCareTaskRow(status);
	if (isRetired)
		return <ListRow title={task.name} subtitle={`Every ${formatInterval(task)}`} onPress={editTask} />;
	return (
		<ListRow
			title={task.name}
			subtitle={
				<>
					{equipmentName && `${equipmentName}\n`}
					<Text variant="caption" tone={isDue ? "crema" : "faint"}>
						{statusText}
					</Text>
				</>
			}
			trailing={task.syncStatus === "error" && <SyncStatusPill syncStatus={task.syncStatus} />}
			action={
				<Button
					{...action}
					variant="secondary"
					size="compact"
					aria-label={`${action.label}: ${[task.name, equipmentName].filter(Boolean).join(", ")}`}
				/>
			}
			onPress={editTask}
		/>
	);
}
