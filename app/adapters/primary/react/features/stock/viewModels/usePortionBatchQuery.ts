import { useMemo } from "react";

import { bagQueries } from "@/app/core/bags/bags.queries";
import { STARTER_RECIPE } from "@/app/core/shots/recipe";
import { shotQueries } from "@/app/core/shots/shots.queries";
import { findPortionBatch } from "@/contract/portionStock";

import type { PortionBatchFormProps } from "./usePortionBatchForm";

/** `data` is undefined while it loads, and null when the bag or the batch is deleted. */
export function usePortionBatchQuery(bagId: string, batchId: string | null) {
	const bagQuery = bagQueries.useFindBagQuery(bagId);
	const shotsQuery = shotQueries.useListShotsInfiniteQuery({ bagId });
	const bag = bagQuery.data;
	const newestShots = shotsQuery.data?.pages[0]?.items;

	const data = useMemo((): PortionBatchFormProps | null | undefined => {
		if (bag === null) return null;
		if (!bag || !newestShots) return undefined;
		const batch = findPortionBatch(bag, batchId);
		if (batchId !== null && batch === null) return null;
		return { bag, batch, doseGrams: (newestShots[0] ?? STARTER_RECIPE).dose_g };
	}, [bag, batchId, newestShots]);

	return {
		data,
		error: bagQuery.error ?? shotsQuery.error,
		refetch: () => Promise.all([bagQuery.refetch(), shotsQuery.refetch()]),
	};
}
