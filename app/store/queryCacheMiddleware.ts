import type { Middleware } from "@reduxjs/toolkit";

import { selectJournalKey } from "@/app/core/account/account.selector";
import { recordsChanged } from "@/app/core/journal/journal.events";

import { queryApi } from "./queryApi";
import type { AppState } from "./types";

/** Refreshes queries after a write, and empties the cache before another journal can render from it. */
export const queryCacheMiddleware: Middleware<object, AppState> = (store) => (next) => (action) => {
	const previousJournalKey = selectJournalKey(store.getState());
	const result = next(action);
	if (selectJournalKey(store.getState()) !== previousJournalKey) {
		store.dispatch(queryApi.util.resetApiState());
	} else if (recordsChanged.match(action)) {
		store.dispatch(queryApi.util.invalidateTags([...action.payload.tables]));
	}
	return result;
};
