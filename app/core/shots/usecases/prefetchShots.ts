import type { AppThunk } from "@/app/store/types";

import type { ShotFilter } from "../shots.gateway";
import { shotQueries } from "../shots.queries";

/** Starts reading the first page of `filter`, so that the database works while React renders. */
export function prefetchShots(filter: ShotFilter): AppThunk {
	return (dispatch) => void dispatch(shotQueries.endpoints.listShots.initiate(filter, { subscribe: false }));
}
