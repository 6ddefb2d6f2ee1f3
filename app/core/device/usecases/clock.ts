import type { AppThunk } from "@/app/store/types";

export function getCurrentTime(): AppThunk<number> {
	return (_dispatch, _getState, { clock }) => clock.getTime();
}

/** The thunk returns a function that cancels the timer. */
export function startTimer(callback: () => void, delayMs: number): AppThunk<() => void> {
	return (_dispatch, _getState, { clock }) => clock.startTimer(callback, delayMs);
}

/** Settles with `promise`, or calls `onTimeout` and resolves after `timeoutMs` if that is sooner. */
export function waitWithTimeout(
	promise: Promise<unknown>,
	timeoutMs: number,
	onTimeout?: () => void,
): AppThunk<Promise<void>> {
	return (_dispatch, _getState, { clock }) =>
		new Promise((resolve, reject) => {
			const cancelTimer = clock.startTimer(() => {
				onTimeout?.();
				resolve();
			}, timeoutMs);
			promise.finally(cancelTimer).then(() => resolve(), reject);
		});
}
