import { useEffect, useState } from "react";

import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { getCurrentTime, startTimer } from "@/app/core/device/usecases/clock";

import { formatLastSyncText } from "../syncTexts";

const UPDATE_INTERVAL_MS = 30_000;

export function useLastSyncText(): string {
	const dispatch = useAppDispatch();
	const lastSyncedAt = useAppSelector(({ sync }) => sync.lastSyncedAt);
	const [timeMs, setTimeMs] = useState(() => dispatch(getCurrentTime()));

	useEffect(
		() => dispatch(startTimer(() => setTimeMs(dispatch(getCurrentTime())), UPDATE_INTERVAL_MS)),
		[dispatch, timeMs],
	);

	return formatLastSyncText(lastSyncedAt, timeMs);
}
