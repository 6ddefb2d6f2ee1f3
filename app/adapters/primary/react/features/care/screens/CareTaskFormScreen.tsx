import { RecordLoader } from "@/app/adapters/primary/react/features/records/components/RecordLoader";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";

import { CareTaskForm } from "../components/CareTaskForm";
import { useCareTaskQuery } from "../viewModels/useCareTaskForm";

function StoredTaskForm({ taskId }: { taskId: string }) {
	const query = useCareTaskQuery(taskId);
	return (
		<RecordLoader noun="task" query={query}>
			{(task, isDeleted) => (
				<CareTaskForm equipmentId={task.equipment_id} task={task} isDeleted={isDeleted} />
			)}
		</RecordLoader>
	);
}

export function CareTaskFormScreen({ route: { params } }: ScreenProps<"CareTaskForm">) {
	if ("taskId" in params) return <StoredTaskForm taskId={params.taskId} />;
	return <CareTaskForm equipmentId={params.equipmentId} task={null} />;
}
