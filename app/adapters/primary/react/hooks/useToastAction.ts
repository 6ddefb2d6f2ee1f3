import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { describeError } from "@/app/core/errors/describeError";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { AppThunk } from "@/app/store/types";

import { useAppDispatch } from "./storeHooks";

/** Returns a function that runs a one-tap write, reports its result in a toast and resolves to true on success. */
export function useToastAction() {
	const dispatch = useAppDispatch();
	const { showToast, showErrorToast } = useToast();

	return async function runWithToast(
		write: AppThunk<Promise<void>>,
		successMessage?: string,
		failureMessage = "That change couldn’t be saved. Try again.",
	): Promise<boolean> {
		try {
			await dispatch(write);
			if (successMessage) showToast(successMessage);
			return true;
		} catch (error) {
			dispatch(logFailure("user action", error));
			showErrorToast(describeError(error, failureMessage));
			return false;
		}
	};
}
