import { useEffect, useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { describeError } from "@/app/core/errors/describeError";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import { listFallbackErrors } from "@/app/core/transfer/fallbacks";
import type { ImportOptions } from "@/app/core/transfer/import.model";
import type { Progress } from "@/app/core/transfer/ProgressTracker";
import { importBatch, type ImportResult } from "@/app/core/transfer/usecases/importBatch";
import type { PickedSource } from "@/app/core/transfer/usecases/pickImportSource";
import { type ImportPreview, previewImport } from "@/app/core/transfer/usecases/previewImport";

import { useCancellableTask } from "./useCancellableTask";

const DEBOUNCE_MS = 300;

export type ChangeOptions = (changes: Partial<ImportOptions>) => void;

export type OnImported = (result: ImportResult, options: ImportOptions) => void;

export function useImportPreview(source: PickedSource, onImported: OnImported) {
	const dispatch = useAppDispatch();
	const [options, setOptions] = useState(source.defaultOptions);
	const [preview, setPreview] = useState<ImportPreview | null>(null);
	const [previewProgress, setPreviewProgress] = useState<Progress | null>(null);
	const [previewError, setPreviewError] = useState<string>();
	const [submitCount, setSubmitCount] = useState(0);

	useEffect(() => {
		const controller = new AbortController();
		const { signal } = controller;
		async function refreshPreview() {
			try {
				const nextPreview = await dispatch(
					previewImport(source, options, { signal, onProgress: setPreviewProgress }),
				);
				if (!signal.aborted) setPreview(nextPreview);
			} catch (error) {
				if (signal.aborted) return;
				dispatch(logFailure("import preview", error));
				setPreviewError(describeError(error, "This file couldn’t be checked. Try again."));
			}
		}
		const timer = setTimeout(refreshPreview, options === source.defaultOptions ? 0 : DEBOUNCE_MS);
		return () => {
			clearTimeout(timer);
			controller.abort();
		};
	}, [dispatch, source, options]);

	const changeOptions: ChangeOptions = (changes) => {
		setPreviewError(undefined);
		setOptions((previousOptions) => ({ ...previousOptions, ...changes }));
	};

	const currentPreview = preview?.batch.options === options ? preview : null;
	const fallbackErrors = listFallbackErrors(options, preview?.batch.missingCounts ?? {});

	const importTask = useCancellableTask(async (task) => {
		setSubmitCount((count) => count + 1);
		if (!currentPreview || currentPreview.batch.needsDateOrder || Object.keys(fallbackErrors).length > 0)
			return;
		onImported(await dispatch(importBatch(currentPreview, source.title, task)), options);
	}, "The import failed, so nothing was added. Check that your phone has free space and try again.");

	return {
		options,
		changeOptions,
		hasChangedOptions: options !== source.defaultOptions,
		fallbackErrors,
		preview,
		previewProgress,
		previewError,
		retryPreview: () => changeOptions({}),
		isPreviewCurrent: currentPreview !== null,
		importTask,
		submitCount,
	};
}
