import { useEffect, useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { getCurrentTime, startTimer } from "@/app/core/device/usecases/clock";
import { preventScreenLock } from "@/app/core/device/usecases/preventScreenLock";
import { isTimerExpired } from "@/app/core/shots/measurements";

const TICK_MS = 100;

/** Returns the seconds since `startedAtMs`, and keeps the screen awake until the timer stops or expires. */
export function useRunningTimer(startedAtMs: number): number {
	const dispatch = useAppDispatch();
	const [timeMs, setTimeMs] = useState(() => dispatch(getCurrentTime()));
	const isExpired = isTimerExpired(startedAtMs, timeMs);

	useEffect(() => (isExpired ? undefined : dispatch(preventScreenLock())), [dispatch, isExpired]);
	// Each tick reads the clock, so the time spent in the background counts.
	useEffect(
		() => dispatch(startTimer(() => setTimeMs(dispatch(getCurrentTime())), TICK_MS)),
		[dispatch, timeMs],
	);

	return Math.max(0, timeMs - startedAtMs) / 1000;
}
