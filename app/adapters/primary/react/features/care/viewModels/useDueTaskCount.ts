import { skipToken } from "@reduxjs/toolkit/query/react";
import { useEffect, useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { careQueries } from "@/app/core/care/care.queries";
import { waitForIdle } from "@/app/core/device/usecases/clock";

export function useDueTaskCount(): number {
	const dispatch = useAppDispatch();
	const today = useToday();
	const [isEnabled, setIsEnabled] = useState(false);
	// Keeps the query out of the database queue while the first screen loads.
	useEffect(() => void dispatch(waitForIdle()).then(() => setIsEnabled(true)), [dispatch]);

	const { data: statuses = [] } = careQueries.useListCareStatusesQuery(isEnabled ? { today } : skipToken);
	return statuses.filter((status) => status.isDue).length;
}
