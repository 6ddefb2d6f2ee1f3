import { useController } from "react-hook-form";

import { useRecordForm } from "@/app/adapters/primary/react/features/records/viewModels/useRecordForm";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import type { CareTask } from "@/app/core/care/care.gateway";
import { careQueries } from "@/app/core/care/care.queries";
import { buildCareTaskValues, careTaskFormSchema } from "@/app/core/care/careTaskForm";
import { saveCareTask } from "@/app/core/care/usecases/saveCareTask";

export function useCareTaskQuery(taskId: string) {
	return careQueries.useFindCareTaskQuery(taskId);
}

export function useCareTaskForm(equipmentId: string, task: CareTask | null) {
	const navigation = useStackNavigation();
	const { form, submission, closeForm } = useRecordForm({
		record: task,
		schema: careTaskFormSchema,
		defaultValues: buildCareTaskValues(task),
		saveRecord: (id, originalTask, output) =>
			saveCareTask(id, originalTask, { ...output, equipment_id: equipmentId }),
		onSaved: () => navigation.goBack(),
	});
	const { control } = form;
	return {
		control,
		submission,
		closeForm,
		unitField: useController({ control, name: "interval_unit" }).field,
	};
}
