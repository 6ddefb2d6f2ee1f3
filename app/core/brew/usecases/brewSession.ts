import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { addTouchedInputs, type ShotFormValues } from "@/app/core/shots/shotFormValues";
import { storeShotDraft } from "@/app/core/shots/usecases/storeShotDraft";
import type { AppThunk } from "@/app/store/types";
import { SHOT_RANGES } from "@/contract/shot";

import { type BrewSession, computeElapsedSeconds, getBrewPhase } from "../brew.model";

/** Returns the updated draft without waiting for its write, so that storage never delays or blocks the timer. */
function updateDraft(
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
				time_source: "timer",
				touchedInputs: addTouchedInputs(draft.values, ["time_s"]),
			}),
		);
	};
}

/** Ends the session and leaves `draft.values` unchanged. */
export function cancelBrewSession(draft: ShotDraft): AppThunk<ShotDraft> {
	return updateDraft(draft, null);
}
