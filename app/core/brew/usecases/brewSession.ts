import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { addTouchedInputs, type ShotFormValues } from "@/app/core/shots/shotFormValues";
import { storeShotDraft } from "@/app/core/shots/usecases/storeShotDraft";
import type { AppThunk } from "@/app/store/types";
import { formatDecimal } from "@/contract/decimal";
import { SHOT_RANGES } from "@/contract/shot";

import { type BrewSession, computeElapsedSeconds, getBrewPhase, getTimeSource } from "../brew.model";

/** Returns the updated draft without waiting for its write, so that storage never delays or blocks the timer. */
export function updateDraft(
	draft: ShotDraft,
	brewSession: BrewSession | null,
	changes: Partial<ShotFormValues> = {},
): AppThunk<ShotDraft> {
	return (dispatch) => {
		const updatedDraft = { ...draft, brewSession, values: { ...draft.values, ...changes } };
		dispatch(storeShotDraft(updatedDraft)).catch((error: unknown) =>
			dispatch(logFailure("brew session save", error)),
		);
		return updatedDraft;
	};
}

function hasOwnTime({ isNewShot, values }: ShotDraft): boolean {
	return !isNewShot || (values.touchedInputs.includes("time_s") && values.time_source !== "carried_over");
}

export function startBrewSession(draft: ShotDraft): AppThunk<ShotDraft> {
	return (dispatch, _getState, { clock }) => {
		if (draft.brewSession) return draft;
		// A shot that is timed now is pulled now, even in a restored draft.
		return dispatch(updateDraft(draft, { startedAtMs: clock.getTime() }, { interruptedAt: null }));
	};
}

/** `elapsedSeconds` is the time since the first drip, which takes a moment to detect. */
export function startDripSession(draft: ShotDraft, elapsedSeconds: number): AppThunk<ShotDraft> {
	return (dispatch, _getState, { clock }) => {
		const session = { startedAtMs: clock.getTime() - elapsedSeconds * 1000, isStartedByDrip: true };
		return dispatch(updateDraft(draft, session, { interruptedAt: null }));
	};
}

/** Also ends the session, which coffee that was poured onto the scale may have started. */
export function saveWeighedDose(draft: ShotDraft, doseGrams: number): AppThunk<ShotDraft> {
	const touchedInputs = addTouchedInputs(draft.values, ["dose_g"]);
	return updateDraft(draft, null, { dose_g: formatDecimal(doseGrams), touchedInputs });
}

/**
 * Moves the session's result into `draft.values`. The session continues if it is shorter than any valid shot,
 * as after a double tap on Start.
 */
export function stopBrewSession(draft: ShotDraft): AppThunk<ShotDraft> {
	return (dispatch, _getState, { clock }) => {
		const timeMs = clock.getTime();
		const elapsedSeconds = computeElapsedSeconds(draft.brewSession, timeMs);
		if (elapsedSeconds < SHOT_RANGES.time_s.min) return draft;
		if (getBrewPhase(draft.brewSession, timeMs) === "expired") {
			// The duration is unknown, and a pre-filled time_s belongs to another shot.
			return dispatch(updateDraft(draft, null, hasOwnTime(draft) ? {} : { time_s: "", time_source: null }));
		}
		return dispatch(
			updateDraft(draft, null, {
				time_s: String(Math.round(elapsedSeconds)),
				time_source: getTimeSource(draft.brewSession, "timer"),
				// If set, these belong to an earlier timing.
				estimatedYieldGrams: null,
				first_drip_s: null,
				draftCurveFileName: null,
				touchedInputs: addTouchedInputs(draft.values, ["time_s"]),
			}),
		);
	};
}

/** Ends the session and leaves `draft.values` unchanged. */
export function cancelBrewSession(draft: ShotDraft): AppThunk<ShotDraft> {
	return updateDraft(draft, null);
}
