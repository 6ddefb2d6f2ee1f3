import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import { preferenceQueries } from "@/app/core/preferences/preferences.queries";
import { PREFETCH_OPTIONS } from "@/app/store/queryApi";
import type { AppThunk } from "@/app/store/types";

import { bagDetailQueries } from "../bagDetail.queries";

/** Caches what the first render of Bag detail reads. Never rejects. */
export function prefetchBagDetail(bagId: string): AppThunk<Promise<unknown>> {
	return (dispatch) =>
		Promise.all([
			dispatch(bagDetailQueries.endpoints.findBagWithRecipes.initiate(bagId, PREFETCH_OPTIONS)),
			dispatch(dialInQueries.endpoints.getBagDialIn.initiate(bagId, PREFETCH_OPTIONS)),
			dispatch(preferenceQueries.endpoints.readTemperatureUnit.initiate(undefined, PREFETCH_OPTIONS)),
		]);
}
