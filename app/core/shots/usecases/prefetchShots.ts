import { bagQueries } from "@/app/core/bags/bags.queries";
import { PREFETCH_OPTIONS } from "@/app/store/queryApi";
import type { AppThunk } from "@/app/store/types";

import type { ShotFilter } from "../shots.gateway";
import { shotQueries } from "../shots.queries";

/** Caches the first page of `filter`, and the bag that labels it. Never rejects. */
export function prefetchShots(filter: ShotFilter): AppThunk<Promise<void>> {
	return async (dispatch) => {
		await Promise.all([
			dispatch(shotQueries.endpoints.listShots.initiate(filter, PREFETCH_OPTIONS)),
			filter.bagId && dispatch(bagQueries.endpoints.findBag.initiate(filter.bagId, PREFETCH_OPTIONS)),
		]);
	};
}
