import { skipToken } from "@reduxjs/toolkit/query/react";
import { useEffect, useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { careQueries } from "@/app/core/care/care.queries";
import { startTimer } from "@/app/core/device/usecases/clock";

/** Keeps the query out of the database queue while the first screen loads. */
const QUERY_DELAY_MS = 2000;

export function useDueTaskCount(): number {
	const dispatch = useAppDispatch();
	const today = useToday();
	const [isEnabled, setIsEnabled] = useState(false);
	useEffect(() => dispatch(startTimer(() => setIsEnabled(true), QUERY_DELAY_MS)), [dispatch]);

	const { data: statuses = [] } = careQueries.useListCareStatusesQuery(isEnabled ? { today } : skipToken);
	return statuses.filter((status) => status.isDue).length;
}
