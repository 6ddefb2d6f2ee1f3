import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import type { Action } from "@/app/adapters/primary/react/ui/Button";
import type { CareStatus } from "@/app/core/care/careStatus";
import { completeCareTask } from "@/app/core/care/usecases/completeCareTask";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";

import { describeCareStatus } from "../careText";

export function useCareTaskRow(status: CareStatus) {
	const navigation = useStackNavigation();
	const runWithToast = useToastAction();
	const { id: taskId, lastCompletion } = status.task;
	const action: Action =
		status.isJustDone && lastCompletion
			? {
					label: "Undo",
					icon: "arrow-undo-outline",
					onPress: () => runWithToast(deleteRecord({ table: "care_completions", id: lastCompletion.id })),
				}
			: { label: "Done", icon: "checkmark", onPress: () => runWithToast(completeCareTask(taskId)) };
	return {
		statusText: describeCareStatus(status, useToday()),
		action,
		editTask: () => navigation.navigate("CareTaskForm", { taskId }),
	};
}
