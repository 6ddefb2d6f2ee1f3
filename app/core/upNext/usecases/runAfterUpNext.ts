import type { AppThunk } from "@/app/store/types";

import { upNextQueries } from "../upNext.queries";

/** Defers `thunk` while Up next loads, because its statements would queue between Up next's dependent queries. */
export function runAfterUpNext(thunk: AppThunk<unknown>): AppThunk<Promise<void>> {
	return async (dispatch) => {
		const runningQuery = dispatch(upNextQueries.util.getRunningQueryThunk("findUpNext", null));
		if (runningQuery) await runningQuery;
		await dispatch(thunk);
	};
}
