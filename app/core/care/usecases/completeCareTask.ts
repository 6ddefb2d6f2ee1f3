import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import type { AppThunk } from "@/app/store/types";

export function completeCareTask(taskId: string): AppThunk<Promise<void>> {
	return (dispatch, _getState, { ids }) =>
		dispatch(
			writeJournal((writer) => writer.createRecord("care_completions", ids.createId(), { task_id: taskId })),
		);
}
