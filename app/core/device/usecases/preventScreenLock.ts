import type { AppThunk } from "@/app/store/types";

import { screenLockAllowed, screenLockPrevented } from "../device.reducer";

/** The thunk returns a function that allows the screen to lock again. */
export function preventScreenLock(): AppThunk<() => void> {
	return (dispatch, _getState, { screenLock }) => {
		const allowScreenLock = screenLock.preventScreenLock();
		dispatch(screenLockPrevented());
		return () => {
			allowScreenLock();
			dispatch(screenLockAllowed());
		};
	};
}
