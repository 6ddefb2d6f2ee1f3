import { useEffect, useEffectEvent, useRef, useState } from "react";

import { usePagedItems } from "@/app/adapters/primary/react/hooks/usePagedItems";
import type { BagSortOrder } from "@/app/core/bags/bags.gateway";
import { bagQueries } from "@/app/core/bags/bags.queries";
import { BAG_STATUSES, type BagStatus } from "@/contract/bag";

import { BAG_STATUS_LABELS } from "../bagText";

export const INITIAL_BAG_FILTER = { status: "open", searchQuery: "", sortOrder: "added" } as const;

/** Calls `onOpened` when the last unopened bag becomes an open one. */
function useLastBagOpened(onOpened: () => void) {
	const { data: counts } = bagQueries.useCountBagsByStatusQuery("");
	const previousCountsRef = useRef(counts);
	const handleOpened = useEffectEvent(onOpened);

	useEffect(() => {
		const previousCounts = previousCountsRef.current;
		previousCountsRef.current = counts;
		if (!counts || !previousCounts) return;
		if (previousCounts.unopened > 0 && counts.unopened === 0 && counts.open > previousCounts.open)
			handleOpened();
	}, [counts]);
}

/** Without `selectedStatus` the list shows the open bags, or the unopened ones if none is open. */
export function useBagList(selectedStatus: BagStatus | undefined, selectStatus: (status: BagStatus) => void) {
	// Null while the search field is hidden.
	const [searchText, setSearchText] = useState<string | null>(null);
	const searchQuery = searchText?.trim() ?? INITIAL_BAG_FILTER.searchQuery;
	const [sortOrder, setSortOrder] = useState<BagSortOrder>(INITIAL_BAG_FILTER.sortOrder);

	const countsQuery = bagQueries.useCountBagsByStatusQuery(searchQuery);
	const counts = countsQuery.data;
	const status =
		selectedStatus ?? (counts?.open === 0 && counts.unopened > 0 ? "unopened" : INITIAL_BAG_FILTER.status);
	useLastBagOpened(() => {
		if (selectedStatus === "unopened") selectStatus("open");
	});

	const bagsQuery = bagQueries.useListBagsInfiniteQuery({ status, searchQuery, sortOrder });
	const { items, loadNextPage } = usePagedItems(bagsQuery);
	// After a failed load, `items` still holds the previous segment's bags.
	const hasLoadFailed = bagsQuery.isError && !bagsQuery.currentData;

	return {
		status,
		segments: BAG_STATUSES.map((value) => ({
			value,
			label: counts ? `${BAG_STATUS_LABELS[value]} ${counts[value]}` : BAG_STATUS_LABELS[value],
		})),
		query: {
			data: hasLoadFailed ? undefined : items,
			error: bagsQuery.error,
			refetch: () => Promise.all([countsQuery.refetch(), bagsQuery.refetch()]),
		},
		loadNextPage,
		searchText,
		setSearchText,
		sortOrder,
		setSortOrder,
	};
}
