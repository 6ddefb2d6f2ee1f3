import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import { sessionClosed, sessionOpened } from "@/app/core/account/account.reducer";

interface SharingState {
	urlsByShotId: Record<string, string | null>;
	/** Increments when the user creates or disables a link, so that an earlier lookup cannot revert that. */
	revision: number;
}

interface LinkStatus {
	shotId: string;
	url: string | null;
}

const initialState: SharingState = { urlsByShotId: {}, revision: 0 };

export const sharingSlice = createSlice({
	name: "sharing",
	initialState,
	reducers: {
		linkLoaded(state, { payload }: PayloadAction<LinkStatus & { revision: number }>) {
			if (payload.revision === state.revision) state.urlsByShotId[payload.shotId] = payload.url;
		},
		linkChanged(state, { payload }: PayloadAction<LinkStatus>) {
			state.urlsByShotId[payload.shotId] = payload.url;
			state.revision += 1;
		},
	},
	extraReducers(builder) {
		builder.addMatcher(isAnyOf(sessionOpened, sessionClosed), () => initialState);
	},
	selectors: { selectShareUrl: (state, shotId: string) => state.urlsByShotId[shotId] ?? null },
});

export const { linkLoaded, linkChanged } = sharingSlice.actions;
export const { selectShareUrl } = sharingSlice.selectors;
