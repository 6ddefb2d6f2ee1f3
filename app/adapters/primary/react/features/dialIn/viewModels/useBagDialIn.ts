import { useMemo } from "react";

import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";

export function useBagDialIn(bagId: string) {
	const { currentData, error, refetch } = dialInQueries.useGetBagDialInQuery(bagId);
	const hasError = error !== undefined;
	return useMemo(
		() => ({ ...currentData, hasError, isSettled: currentData !== undefined || hasError, refetch }),
		[currentData, hasError, refetch],
	);
}

export type BagDialInState = ReturnType<typeof useBagDialIn>;
