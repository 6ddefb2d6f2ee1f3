import type { AppThunk } from "@/app/store/types";

import { upNextQueries } from "../upNext.queries";

/** Defers `thunk` while Up next loads and renders, because its statements and requests would delay both. */
export function runAfterUpNext(thunk: AppThunk<unknown>): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { clock }) => {
		const runningQuery = dispatch(upNextQueries.util.getRunningQueryThunk("findUpNext", null));
		if (runningQuery) {
			await runningQuery;
			await clock.waitForIdle();
		}
		await dispatch(thunk);
	};
}
