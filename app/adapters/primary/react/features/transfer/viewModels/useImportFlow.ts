import { useEffect, useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import type { ImportResult } from "@/app/core/transfer/usecases/importBatch";
import {
	type PickedSource,
	pickImportSource,
	releasePickedFiles,
} from "@/app/core/transfer/usecases/pickImportSource";

import { useCancellableTask } from "./useCancellableTask";

export function useImportFlow() {
	const dispatch = useAppDispatch();
	const [source, setSource] = useState<PickedSource | null>(null);
	const [result, setResult] = useState<ImportResult | null>(null);

	const pickTask = useCancellableTask(
		async (task) => setSource(await dispatch(pickImportSource(task))),
		"This file couldn’t be read. Check that it’s on this phone and try again.",
	);

	useEffect(() => () => dispatch(releasePickedFiles()), [dispatch]);

	function resetFlow() {
		setSource(null);
		setResult(null);
	}

	return { source, result, pickTask, setResult, resetFlow };
}
