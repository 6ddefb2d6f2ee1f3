import { sessionOpened } from "@/app/core/account/account.reducer";
import { upNextQueries } from "@/app/core/upNext/upNext.queries";
import { PREFETCH_OPTIONS } from "@/app/store/queryApi";
import type { StartListening } from "@/app/store/types";

import { shotQueries } from "./shots.queries";
import { prefetchShots } from "./usecases/prefetchShots";

/** Reads the Shots tab's Up next, first page, authors and drafts as soon as a journal opens, before the tab renders. */
export function registerShotPrefetchListener(startListening: StartListening): void {
	startListening({
		actionCreator: sessionOpened,
		effect: (_action, { dispatch }) => {
			void dispatch(upNextQueries.endpoints.findUpNext.initiate(null, PREFETCH_OPTIONS));
			void dispatch(prefetchShots({}));
			void dispatch(shotQueries.endpoints.listAuthorIds.initiate(undefined, PREFETCH_OPTIONS));
			void dispatch(shotQueries.endpoints.listShotDrafts.initiate(undefined, PREFETCH_OPTIONS));
		},
	});
}
