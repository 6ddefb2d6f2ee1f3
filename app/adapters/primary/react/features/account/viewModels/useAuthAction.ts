import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { selectIsOnline } from "@/app/core/device/device.reducer";
import { hasErrorCode } from "@/app/core/errors/GatewayError";

export function isRetryableError(error: unknown): boolean {
	return hasErrorCode(
		error,
		"timeout",
		"network",
		"unexpected_response",
		"internal_error",
		"unavailable",
		"mail_unavailable",
	);
}

/** `useAsyncAction` for a sign-in form. It runs even if the system reports no connection. */
export function useAuthAction<Arguments extends unknown[]>(
	action: (...actionArguments: Arguments) => Promise<void>,
) {
	const asyncAction = useAsyncAction(action);
	const hasServerResponded =
		asyncAction.error !== null && !hasErrorCode(asyncAction.error, "network", "timeout");
	const isOnline = useAppSelector(selectIsOnline) || hasServerResponded;
	const canRetry = isRetryableError(asyncAction.error);
	return { ...asyncAction, status: { isOnline, errorMessage: asyncAction.errorMessage, canRetry } };
}
