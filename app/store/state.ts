import { accountSlice } from "@/app/core/account/account.reducer";
import { deviceSlice } from "@/app/core/device/device.reducer";
import { sharingSlice } from "@/app/core/sharing/sharing.reducer";
import { syncSlice } from "@/app/core/sync/sync.reducer";
import { teamSlice } from "@/app/core/team/team.reducer";

/** Client state. The journal itself stays in SQLite and is read through `queryApi`. */
export const stateReducers = {
	account: accountSlice.reducer,
	device: deviceSlice.reducer,
	sharing: sharingSlice.reducer,
	sync: syncSlice.reducer,
	team: teamSlice.reducer,
};
