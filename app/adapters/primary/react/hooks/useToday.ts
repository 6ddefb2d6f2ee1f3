import { endOfDay } from "date-fns/endOfDay";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { getCalendarDate } from "@/app/adapters/primary/react/format/dates";
import { getCurrentTime, startTimer } from "@/app/core/device/usecases/clock";

import { useAppDispatch } from "./storeHooks";

/** Returns the local calendar date, such as "2027-01-07". It updates at midnight and on foreground. */
export function useToday(): string {
	const dispatch = useAppDispatch();
	const [timeMs, setTimeMs] = useState(() => dispatch(getCurrentTime()));

	useEffect(() => {
		const updateTime = () => setTimeMs(dispatch(getCurrentTime()));
		const delayUntilMidnightMs = endOfDay(timeMs).getTime() + 1 - timeMs;
		const cancelTimer = dispatch(startTimer(updateTime, delayUntilMidnightMs));
		// Timers are suspended in the background.
		const subscription = AppState.addEventListener("change", updateTime);
		return () => {
			cancelTimer();
			subscription.remove();
		};
	}, [dispatch, timeMs]);

	return getCalendarDate(timeMs);
}
