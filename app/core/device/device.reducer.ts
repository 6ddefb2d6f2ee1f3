import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { requestFailed } from "@/app/core/account/account.reducer";

export const appForegrounded = createAction("device/appForegrounded");
export const appBackgrounded = createAction("device/appBackgrounded");

export const deviceSlice = createSlice({
	name: "device",
	initialState: {
		/** The system's last report. It is also false when the system's state is unknown or stale. */
		isReportedOnline: true,
		/** A sync succeeded although `isReportedOnline` is false. */
		isServerReachable: false,
		/** True unless the system reports an unmetered connection. */
		isMetered: true,
		/** The unreleased calls of the `preventScreenLock` use case. */
		screenLockPreventionCount: 0,
	},
	reducers: {
		connectionChanged(state, action: PayloadAction<{ isOnline: boolean }>) {
			state.isReportedOnline = action.payload.isOnline;
			if (action.payload.isOnline) state.isServerReachable = false;
		},
		meteringChanged(state, action: PayloadAction<{ isMetered: boolean }>) {
			state.isMetered = action.payload.isMetered;
		},
		screenLockPrevented(state) {
			state.screenLockPreventionCount++;
		},
		screenLockAllowed(state) {
			state.screenLockPreventionCount--;
		},
		serverReached(state) {
			state.isServerReachable = !state.isReportedOnline;
		},
	},
	extraReducers: (builder) =>
		builder.addCase(requestFailed, (state, { payload }) => {
			if (payload.code === "network") state.isServerReachable = false;
		}),
	selectors: {
		selectIsOnline: (state) => state.isReportedOnline || state.isServerReachable,
		selectIsMetered: (state) => state.isMetered,
		selectIsScreenLockPrevented: (state) => state.screenLockPreventionCount > 0,
	},
});

export const { connectionChanged, meteringChanged, screenLockAllowed, screenLockPrevented, serverReached } =
	deviceSlice.actions;
export const { selectIsOnline, selectIsMetered, selectIsScreenLockPrevented } = deviceSlice.selectors;
