import { bagQueries } from "@/app/core/bags/bags.queries";
import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import type { AppThunk } from "@/app/store/types";

import { shotQueries } from "../shots.queries";

const PREFETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** Starts the reads of Shot detail together. Resolves once the shot is cached, and never rejects. */
export function prefetchShotDetail(shotId: string, bagId: string): AppThunk<Promise<void>> {
	return async (dispatch) => {
		const shotRequest = dispatch(shotQueries.endpoints.findShot.initiate(shotId, PREFETCH_OPTIONS));
		void dispatch(bagQueries.endpoints.findBag.initiate(bagId, { subscribe: false }));
		void dispatch(dialInQueries.endpoints.findShotSuggestion.initiate(shotId, PREFETCH_OPTIONS));
		await shotRequest;
	};
}
