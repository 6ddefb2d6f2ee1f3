import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";

import { alignCurve, type CurveTiming } from "@/app/core/curves/alignCurve";
import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import { formatCount } from "@/contract/counts";

import { useShotCurve } from "./useShotCurve";

/** The curve of the bag's best shot unless that is `exceptShotId`, on the time axis of the shot drawn over it. */
export function useBestShotCurve(
	bagId: string | null | undefined,
	exceptShotId?: string,
	{ time_source = null, first_drip_s = null }: Partial<CurveTiming> = {},
) {
	const { currentData: bestShot } = dialInQueries.useFindBestShotQuery(bagId ?? skipToken);
	const shot = bestShot && bestShot.id !== exceptShotId ? bestShot : null;
	const { curve } = useShotCurve(shot);
	const referenceCurve = useMemo(
		() => shot && curve && alignCurve(curve, shot, { time_source, first_drip_s }),
		[shot, curve, time_source, first_drip_s],
	);
	return {
		referenceCurve,
		referenceLabel: shot?.rating ? `Best shot, ${formatCount(shot.rating, "star")}` : "Best shot",
	};
}
