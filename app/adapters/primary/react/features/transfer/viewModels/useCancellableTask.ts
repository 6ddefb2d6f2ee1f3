import { useEffect, useRef, useState } from "react";

import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import type { Progress, TaskOptions } from "@/app/core/transfer/ProgressTracker";

/** `useAsyncAction` for a long task. It tracks progress, and aborts the task on `cancelTask` or on unmount. */
export function useCancellableTask(action: (task: TaskOptions) => Promise<void>, fallbackMessage: string) {
	const controllerRef = useRef<AbortController | null>(null);
	const [progress, setProgress] = useState<Progress | null>(null);

	const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
		const controller = new AbortController();
		controllerRef.current = controller;
		try {
			await action({ signal: controller.signal, onProgress: setProgress });
		} catch (error) {
			if (!controller.signal.aborted) throw error;
		} finally {
			setProgress(null);
		}
	}, fallbackMessage);

	useEffect(() => () => controllerRef.current?.abort(), []);

	return {
		runTask: runAction,
		cancelTask: () => controllerRef.current?.abort(),
		isRunning,
		progress,
		errorMessage,
	};
}

export type CancellableTask = ReturnType<typeof useCancellableTask>;
