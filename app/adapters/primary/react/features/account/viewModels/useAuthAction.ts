import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { selectIsOnline } from "@/app/core/device/device.reducer";
import { hasErrorCode } from "@/app/core/errors/GatewayError";

export function isRetryableError(error: unknown): boolean {
	return hasErrorCode(error, "timeout", "network", "unexpected_response", "internal_error", "unavailable");
}

/** `useAsyncAction` for a sign-in form. It does nothing while offline, when the form says to connect. */
export function useAuthAction<Arguments extends unknown[]>(
	action: (...actionArguments: Arguments) => Promise<void>,
) {
	const isOnline = useAppSelector(selectIsOnline);
	const asyncAction = useAsyncAction(async (...actionArguments: Arguments) => {
		if (isOnline) await action(...actionArguments);
	});
	const canRetry = isRetryableError(asyncAction.error);
	return { ...asyncAction, status: { isOnline, errorMessage: asyncAction.errorMessage, canRetry } };
}
