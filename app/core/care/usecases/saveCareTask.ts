import { endOfDay } from "date-fns/endOfDay";
import { min } from "date-fns/min";
import { parseISO } from "date-fns/parseISO";

import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import type { AppThunk } from "@/app/store/types";

import type { CareTask } from "../care.gateway";
import type { CareTaskFormOutput } from "../careTaskForm";

/** `originalFields` is the task as the form loaded it, or null for a new one. */
export function saveCareTask(
	id: string,
	originalFields: CareTask | null,
	{ completionDate, ...fields }: CareTaskFormOutput & { equipment_id: string },
): AppThunk<Promise<void>> {
	return (dispatch, _getState, { ids }) =>
		dispatch(
			writeJournal(async (writer) => {
				await writer.saveForm("care_tasks", id, fields, originalFields && { originalFields });
				if (completionDate === null) return;
				const created_at = min([endOfDay(parseISO(completionDate)), writer.currentTimestamp]).toISOString();
				await writer.createRecord("care_completions", ids.createId(), { task_id: id, created_at });
			}),
		);
}
