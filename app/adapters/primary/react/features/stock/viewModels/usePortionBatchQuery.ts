import { useMemo } from "react";

import { bagQueries } from "@/app/core/bags/bags.queries";
import { findPortionBatch } from "@/contract/portionStock";

/** `data` is undefined while it loads, and null when the bag or the batch is deleted. */
export function usePortionBatchQuery(bagId: string, batchId: string | null) {
	const { data: bag, error, isFetching, refetch } = bagQueries.useFindBagQuery(bagId);
	const data = useMemo(() => {
		if (!bag) return bag;
		const batch = findPortionBatch(bag, batchId);
		return batchId !== null && batch === null ? null : { bag, batch };
	}, [bag, batchId]);
	return { data, error, isFetching, refetch };
}
