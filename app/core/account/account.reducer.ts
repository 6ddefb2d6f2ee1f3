import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { GatewayErrorCode } from "@/app/core/errors/GatewayError";

import type { Session } from "./session.gateway";

export type AccountState =
	| { status: "starting" }
	| { status: "startFailed"; message: string }
	| { status: "signedOut" }
	| { status: "signedIn"; session: Session; isExpired: boolean };

export const accountSlice = createSlice({
	name: "account",
	initialState: (): AccountState => ({ status: "starting" }),
	reducers: {
		startFailed: (_state, action: PayloadAction<{ message: string }>): AccountState => ({
			status: "startFailed",
			message: action.payload.message,
		}),
		/** The session's database is open: after a start, a sign-in or a workspace switch. */
		sessionOpened: (_state, action: PayloadAction<Session>): AccountState => ({
			status: "signedIn",
			session: action.payload,
			isExpired: action.payload.isAccountDeleted ?? false,
		}),
		sessionClosed: (): AccountState => ({ status: "signedOut" }),
		/** An authenticated request of the current session failed. */
		requestFailed(state, action: PayloadAction<{ code: GatewayErrorCode }>) {
			if (state.status === "signedIn" && action.payload.code === "unauthorized") state.isExpired = true;
		},
	},
});

export const { startFailed, sessionOpened, sessionClosed, requestFailed } = accountSlice.actions;
