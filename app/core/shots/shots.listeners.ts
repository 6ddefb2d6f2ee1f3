import { sessionOpened } from "@/app/core/account/account.reducer";
import { upNextQueries } from "@/app/core/upNext/upNext.queries";
import type { StartListening } from "@/app/store/types";

import { prefetchShots } from "./usecases/prefetchShots";

/** Reads the Shots tab's first page and Up next as soon as a journal opens, before the tab renders. */
export function registerShotPrefetchListener(startListening: StartListening): void {
	startListening({
		actionCreator: sessionOpened,
		effect: (_action, { dispatch }) => {
			dispatch(prefetchShots({}));
			void dispatch(upNextQueries.endpoints.findUpNext.initiate(null, { subscribe: false }));
		},
	});
}
