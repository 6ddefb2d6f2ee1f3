import type {
	StateFromReducersMapObject,
	ThunkAction,
	ThunkDispatch,
	TypedStartListening,
	UnknownAction,
} from "@reduxjs/toolkit";

import type { Gateways } from "./gateways";
import type { stateReducers } from "./state";

export type AppState = StateFromReducersMapObject<typeof stateReducers>;
export type AppDispatch = ThunkDispatch<AppState, Gateways, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, Gateways, UnknownAction>;
export type StartListening = TypedStartListening<AppState, AppDispatch, Gateways>;
