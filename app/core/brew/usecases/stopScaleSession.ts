import { storeDraftCurve } from "@/app/core/curves/usecases/draftCurve";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { ShotTracker } from "@/app/core/scale/ShotTracker";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { addTouchedInputs } from "@/app/core/shots/shotFormValues";
import type { AppThunk } from "@/app/store/types";
import { formatDecimal } from "@/contract/decimal";
import { SHOT_RANGES } from "@/contract/shot";

import { computeElapsedSeconds, getTimeSource } from "../brew.model";
import { stopBrewSession, updateDraft } from "./brewSession";

/** Moves the scale's measurements into `draft.values`. Without a valid yield, the shot counts as timed by hand. */
export function stopScaleSession(draft: ShotDraft, tracker: ShotTracker): AppThunk<Promise<ShotDraft>> {
	return async (dispatch, _getState, { clock }) => {
		if (computeElapsedSeconds(draft.brewSession, clock.getTime()) < SHOT_RANGES.time_s.min) return draft;
		const { yieldGrams, timeSeconds, firstDripSeconds, curve } = tracker.finish();
		if (yieldGrams === null || yieldGrams < SHOT_RANGES.yield_g.min) return dispatch(stopBrewSession(draft));

		const draftCurveFileName =
			curve &&
			(await dispatch(storeDraftCurve(draft.shotId, curve)).catch((error: unknown) => {
				dispatch(logFailure("curve save", error));
				return null;
			}));
		const isEstimated = tracker.isYieldEstimated();
		return dispatch(
			updateDraft(draft, null, {
				yield_g: isEstimated ? "" : formatDecimal(yieldGrams),
				estimatedYieldGrams: isEstimated ? Math.round(yieldGrams) : null,
				target_yield_g: tracker.targetGrams,
				time_s: String(Math.round(timeSeconds)),
				time_source: getTimeSource(draft.brewSession, "scale"),
				first_drip_s: firstDripSeconds,
				draftCurveFileName,
				touchedInputs: addTouchedInputs(draft.values, ["yield_g", "time_s"]),
			}),
		);
	};
}
