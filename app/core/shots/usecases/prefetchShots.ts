import { bagQueries } from "@/app/core/bags/bags.queries";
import { PREFETCH_OPTIONS } from "@/app/store/queryApi";
import type { AppThunk } from "@/app/store/types";

import type { ShotFilter } from "../shots.gateway";
import { shotQueries } from "../shots.queries";

/** Caches the first page of `filter`, and its bag if no shot supplies that name. Never rejects. */
export function prefetchShots(filter: ShotFilter): AppThunk<Promise<void>> {
	return async (dispatch) => {
		const { data } = await dispatch(shotQueries.endpoints.listShots.initiate(filter, PREFETCH_OPTIONS));
		if (filter.bagId && !data?.pages[0]?.items.length) {
			await dispatch(bagQueries.endpoints.findBag.initiate(filter.bagId, PREFETCH_OPTIONS));
		}
	};
}
