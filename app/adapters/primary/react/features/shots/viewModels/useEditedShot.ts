import { skipToken } from "@reduxjs/toolkit/query/react";

import { shotQueries } from "@/app/core/shots/shots.queries";

import type { ShotEditor } from "./useShotEditor";

/** The stored version of the shot being edited: null once it is deleted, undefined for a new shot. */
export function useEditedShot({ isNewShot, shotId }: ShotEditor) {
	return shotQueries.useFindShotQuery(isNewShot ? skipToken : shotId).currentData;
}
