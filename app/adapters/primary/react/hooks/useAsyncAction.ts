import { useRef, useState } from "react";

import { describeError } from "@/app/core/errors/describeError";
import { logFailure } from "@/app/core/log/usecases/logFailure";

import { useAppDispatch } from "./storeHooks";

/**
 * Tracks one user action, such as Save. A call made while the previous one runs is ignored, and a failure
 * becomes `errorMessage`. `fallbackMessage` is shown for an error that has no message for users.
 */
export function useAsyncAction<Arguments extends unknown[]>(
	action: (...actionArguments: Arguments) => Promise<void>,
	fallbackMessage?: string,
) {
	const dispatch = useAppDispatch();
	// A ref, because a second tap can arrive before the next render.
	const isRunningRef = useRef(false);
	const [isRunning, setIsRunning] = useState(false);
	const [error, setError] = useState<unknown>(null);

	async function runAction(...actionArguments: Arguments): Promise<void> {
		if (isRunningRef.current) return;
		isRunningRef.current = true;
		setIsRunning(true);
		setError(null);
		try {
			await action(...actionArguments);
		} catch (caughtError) {
			dispatch(logFailure("user action", caughtError));
			setError(caughtError);
		}
		isRunningRef.current = false;
		setIsRunning(false);
	}

	const errorMessage = error === null ? undefined : describeError(error, fallbackMessage);
	return { runAction, isRunning, error, errorMessage, clearError: () => setError(null) };
}
