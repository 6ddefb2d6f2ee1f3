import { sessionOpened } from "@/app/core/account/account.reducer";
import type { StartListening } from "@/app/store/types";

import { prefetchShots } from "./usecases/prefetchShots";

/** Reads the first page of the Shots tab as soon as a journal opens, without waiting for the tab to render. */
export function registerShotPrefetchListener(startListening: StartListening): void {
	startListening({
		actionCreator: sessionOpened,
		effect: (_action, { dispatch }) => dispatch(prefetchShots({})),
	});
}
