import { useEffect, useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import type { ImportResult } from "@/app/core/transfer/usecases/importBatch";
import {
	type PickedSource,
	pickImportSource,
	releasePickedFiles,
} from "@/app/core/transfer/usecases/pickImportSource";
import type { UndoResult } from "@/app/core/transfer/usecases/undoImport";

import { useCancellableTask } from "./useCancellableTask";
import type { OnImported } from "./useImportPreview";
import { useUndoImport } from "./useUndoImport";

export function useImportFlow() {
	const dispatch = useAppDispatch();
	const [source, setSource] = useState<PickedSource | null>(null);
	const [result, setResult] = useState<ImportResult | null>(null);
	const [undoResult, setUndoResult] = useState<UndoResult | null>(null);
	const undo = useUndoImport(setUndoResult);

	const pickTask = useCancellableTask(
		async (task) => setSource(await dispatch(pickImportSource(task))),
		"This file couldn’t be read. Check that it’s on this phone and try again.",
	);

	useEffect(() => () => dispatch(releasePickedFiles()), [dispatch]);

	// The source keeps the user's answers, for rows that are fixed after the import.
	const finishImport: OnImported = (importResult, options) => {
		setSource(source && { ...source, defaultOptions: options });
		setResult(importResult);
	};

	function resetFlow() {
		setSource(null);
		setResult(null);
		setUndoResult(null);
	}

	return {
		source,
		result,
		undoResult,
		pickTask,
		undo,
		finishImport,
		reopenPreview: () => setResult(null),
		resetFlow,
	};
}
