import { useEffect, useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { type BrewSession, computeElapsedSeconds, getBrewPhase } from "@/app/core/brew/brew.model";
import { getCurrentTime, startTimer } from "@/app/core/device/usecases/clock";
import { preventScreenLock } from "@/app/core/device/usecases/preventScreenLock";

const TICK_MS = 100;

/** Ticks while `session` runs. The screen stays awake from puck preparation until the session expires. */
export function useBrewClock(session: BrewSession | null) {
	const dispatch = useAppDispatch();
	// An object, so that a tick schedules the next one even if the clock's value is unchanged.
	const [tick, setTick] = useState(() => ({ timeMs: dispatch(getCurrentTime()) }));
	const phase = getBrewPhase(session, tick.timeMs);
	const isExpired = phase === "expired";

	useEffect(() => (isExpired ? undefined : dispatch(preventScreenLock())), [dispatch, isExpired]);
	useEffect(() => {
		if (phase !== "running") return;
		// Each tick reads the clock, so the time spent in the background counts.
		return dispatch(startTimer(() => setTick({ timeMs: dispatch(getCurrentTime()) }), TICK_MS));
	}, [dispatch, phase, tick]);

	return { phase, elapsedSeconds: computeElapsedSeconds(session, tick.timeMs) };
}
