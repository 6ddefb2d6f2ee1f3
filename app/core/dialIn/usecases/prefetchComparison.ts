import { equipmentQueries } from "@/app/core/equipment/equipment.queries";
import { shotQueries } from "@/app/core/shots/shots.queries";
import { PREFETCH_OPTIONS } from "@/app/store/queryApi";
import type { AppThunk } from "@/app/store/types";

import { dialInQueries } from "../dialIn.queries";

/** Caches what the first render of Compare shots reads. Never rejects. */
export function prefetchComparison(shotId: string): AppThunk<Promise<unknown>> {
	return (dispatch) =>
		Promise.all([
			dispatch(dialInQueries.endpoints.findComparisonShot.initiate(shotId, PREFETCH_OPTIONS)),
			dispatch(shotQueries.endpoints.findShot.initiate(shotId, PREFETCH_OPTIONS)),
			dispatch(equipmentQueries.endpoints.listSetups.initiate(undefined, PREFETCH_OPTIONS)),
			dispatch(equipmentQueries.endpoints.listEquipment.initiate(undefined, PREFETCH_OPTIONS)),
		]);
}
