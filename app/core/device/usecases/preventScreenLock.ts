import type { AppThunk } from "@/app/store/types";

/** The thunk returns a function that allows the screen to lock again. */
export function preventScreenLock(): AppThunk<() => void> {
	return (_dispatch, _getState, { screenLock }) => screenLock.preventScreenLock();
}
