import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const appForegrounded = createAction("device/appForegrounded");
export const appBackgrounded = createAction("device/appBackgrounded");

export const deviceSlice = createSlice({
	name: "device",
	initialState: { isOnline: true },
	reducers: {
		connectionChanged(state, action: PayloadAction<{ isOnline: boolean }>) {
			state.isOnline = action.payload.isOnline;
		},
	},
	selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { connectionChanged } = deviceSlice.actions;
export const { selectIsOnline } = deviceSlice.selectors;
