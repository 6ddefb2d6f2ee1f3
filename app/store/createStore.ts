import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";

import type { Gateways } from "./gateways";
import { listenerRegistrations } from "./listeners";
import { queryApi } from "./queryApi";
import { queryCacheMiddleware } from "./queryCacheMiddleware";
import { stateReducers } from "./state";
import type { AppDispatch, AppState } from "./types";

export function createStore(gateways: Gateways, registrations = listenerRegistrations) {
	const listeners = createListenerMiddleware<AppState, AppDispatch, Gateways>({ extra: gateways });
	for (const registerListeners of registrations) registerListeners(listeners.startListening);

	return configureStore({
		reducer: { ...stateReducers, [queryApi.reducerPath]: queryApi.reducer },
		middleware: (getDefaultMiddleware) =>
			// Both checks walk every cached page on every action.
			getDefaultMiddleware({
				thunk: { extraArgument: gateways },
				immutableCheck: false,
				serializableCheck: false,
			})
				.prepend(listeners.middleware)
				.concat(queryCacheMiddleware, queryApi.middleware),
		// The default notifies subscribers on the next animation frame, which delays every query result.
		enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: "tick" } }),
	});
}

export type AppStore = ReturnType<typeof createStore>;
