import { type BaseQueryApi, type BaseQueryFn, createApi } from "@reduxjs/toolkit/query/react";

import { selectJournalScope } from "@/app/core/account/account.selector";
import { reportRequestFailure } from "@/app/core/account/usecases/reportRequestFailure";
import { describeError } from "@/app/core/errors/describeError";
import type { JournalScope, Page } from "@/app/core/journal/journal.model";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import { TABLE_NAMES } from "@/contract/records";

import type { Gateways } from "./gateways";
import type { AppDispatch, AppState } from "./types";

export interface QueryError {
	/** Shown to the user. */
	message: string;
}

const rejectBaseQuery: BaseQueryFn<unknown, never, QueryError> = (_arguments, { endpoint }) => {
	throw new Error(`Endpoint "${endpoint}" must define queryFn`);
};

/** The one read path. Each context injects its endpoints, tagged with the tables that they read. */
export const queryApi = createApi({
	reducerPath: "queries",
	baseQuery: rejectBaseQuery,
	tagTypes: [...TABLE_NAMES, "shotDrafts"],
	endpoints: () => ({}),
});

export const PAGING_OPTIONS = {
	initialPageParam: null,
	getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

/** For `initiate`: caches a result that no component has subscribed to yet. */
export const PREFETCH_OPTIONS = { subscribe: false };
export const REFETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** Adapts a gateway read in the current journal to RTK Query's `queryFn`. */
export function createQueryFn<Argument, Result>(
	read: (
		gateways: Gateways,
		scope: JournalScope,
		argument: Argument,
		dispatch: AppDispatch,
	) => Promise<Result>,
) {
	return async (argument: Argument, api: BaseQueryApi): Promise<{ data: Result } | { error: QueryError }> => {
		let scope: JournalScope | undefined;
		try {
			// RTK Query types the store's state and extra argument as unknown.
			scope = selectJournalScope(api.getState() as AppState);
			return { data: await read(api.extra as Gateways, scope, argument, api.dispatch) };
		} catch (error) {
			api.dispatch(logFailure("query", error));
			if (scope) api.dispatch(reportRequestFailure(scope, error));
			return { error: { message: describeError(error, "This couldn’t be loaded. Nothing has been lost.") } };
		}
	};
}
