import { useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import type { PastImport } from "@/app/core/transfer/importHistory";
import { transferQueries } from "@/app/core/transfer/transfer.queries";
import { undoImport, type UndoResult } from "@/app/core/transfer/usecases/undoImport";

import { useCancellableTask } from "./useCancellableTask";

export function usePastImports(): PastImport[] {
	return transferQueries.useListPastImportsQuery(undefined, { refetchOnMountOrArgChange: true }).data ?? [];
}

/** The state of the sheet that confirms an undo. Closing it cancels an undo that is running. */
export function useUndoImport(onUndone: (result: UndoResult) => void) {
	const dispatch = useAppDispatch();
	const [pastImport, setPastImport] = useState<PastImport | null>(null);

	const undoTask = useCancellableTask(async (task) => {
		if (pastImport) onUndone(await dispatch(undoImport(pastImport.id, task)));
		setPastImport(null);
	}, "The import couldn’t be undone, so nothing was removed. Try again.");

	function closeSheet() {
		undoTask.cancelTask();
		setPastImport(null);
	}

	return { pastImport, requestUndo: setPastImport, undoTask, closeSheet };
}
