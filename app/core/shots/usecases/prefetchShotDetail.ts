import { bagQueries } from "@/app/core/bags/bags.queries";
import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import { equipmentQueries } from "@/app/core/equipment/equipment.queries";
import { preferenceQueries } from "@/app/core/preferences/preferences.queries";
import { PREFETCH_OPTIONS, REFETCH_OPTIONS } from "@/app/store/queryApi";
import type { AppThunk } from "@/app/store/types";

import { shotQueries } from "../shots.queries";

interface ShotDetailRequests {
	summary: Promise<unknown>;
	advice: Promise<unknown>;
}

/** Starts the reads of Shot detail together. Neither request rejects. */
export function prefetchShotDetail(shotId: string, bagId: string): AppThunk<ShotDetailRequests> {
	return (dispatch) => ({
		summary: Promise.all([
			dispatch(shotQueries.endpoints.findShot.initiate(shotId, REFETCH_OPTIONS)),
			dispatch(bagQueries.endpoints.findBag.initiate(bagId, PREFETCH_OPTIONS)),
			dispatch(equipmentQueries.endpoints.listSetups.initiate(undefined, PREFETCH_OPTIONS)),
			dispatch(preferenceQueries.endpoints.readTemperatureUnit.initiate(undefined, PREFETCH_OPTIONS)),
		]),
		advice: dispatch(dialInQueries.endpoints.findShotSuggestion.initiate(shotId, REFETCH_OPTIONS)),
	});
}
