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
	},
	reducers: {
		connectionChanged(state, action: PayloadAction<{ isOnline: boolean }>) {
			state.isReportedOnline = action.payload.isOnline;
			if (action.payload.isOnline) state.isServerReachable = false;
		},
		serverReached(state) {
			state.isServerReachable = !state.isReportedOnline;
		},
	},
	extraReducers: (builder) =>
		builder.addCase(requestFailed, (state, { payload }) => {
			if (payload.code === "network") state.isServerReachable = false;
		}),
	selectors: { selectIsOnline: (state) => state.isReportedOnline || state.isServerReachable },
});

export const { connectionChanged, serverReached } = deviceSlice.actions;
export const { selectIsOnline } = deviceSlice.selectors;
