import { skipToken } from "@reduxjs/toolkit/query/react";
import { useRef, useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { usePagedItems } from "@/app/adapters/primary/react/hooks/usePagedItems";
import { bagQueries } from "@/app/core/bags/bags.queries";
import { equipmentQueries } from "@/app/core/equipment/equipment.queries";
import type { ShotFilter } from "@/app/core/shots/shots.gateway";
import { shotQueries } from "@/app/core/shots/shots.queries";
import { prefetchShots } from "@/app/core/shots/usecases/prefetchShots";

/** A blank search shares the cache entry of no search. */
function trimSearchQuery(filter: ShotFilter): ShotFilter {
	return { ...filter, searchQuery: filter.searchQuery?.trim() || undefined };
}

export function useShotList() {
	const dispatch = useAppDispatch();
	const [filter, setFilter] = useState<ShotFilter>({});
	// Ahead of `filter` while `updateFilter` waits.
	const requestedFilterRef = useRef(filter);
	const queryFilter = trimSearchQuery(filter);
	const query = shotQueries.useListShotsInfiniteQuery(queryFilter);
	const { items, loadNextPage } = usePagedItems(query);
	// The rows of the previous filter stay while the next ones load. Its empty state would be wrong.
	const isPreviousResultUsable = !query.error && items?.length !== 0;

	/** Waits for the rows, so that the list is laid out once and never shows old rows under a new chip. */
	async function updateFilter(changes: ShotFilter) {
		const nextFilter = { ...requestedFilterRef.current, ...changes };
		requestedFilterRef.current = nextFilter;
		await dispatch(prefetchShots(trimSearchQuery(nextFilter)));
		if (requestedFilterRef.current === nextFilter) setFilter(nextFilter);
	}

	/** Does not wait, since the search field shows `searchQuery`. */
	function replaceFilter(nextFilter: ShotFilter) {
		requestedFilterRef.current = nextFilter;
		void dispatch(prefetchShots(trimSearchQuery(nextFilter)));
		setFilter(nextFilter);
	}

	return {
		filter,
		isFiltered: Boolean(filter.bagId ?? filter.setupId ?? filter.authorId ?? queryFilter.searchQuery),
		updateFilter,
		setSearchQuery: (searchQuery: string | undefined) =>
			replaceFilter({ ...requestedFilterRef.current, searchQuery }),
		clearFilter: () => replaceFilter({}),
		shotsQuery: {
			data: query.currentData || isPreviousResultUsable ? items : undefined,
			error: query.error,
			refetch: query.refetch,
		},
		loadNextPage,
	};
}

export function useFilterLabels({ bagId, setupId }: ShotFilter) {
	const { currentData: bag } = bagQueries.useFindBagQuery(bagId ?? skipToken);
	const { data: setups } = equipmentQueries.useListSetupsQuery(setupId ? undefined : skipToken);
	return {
		bagLabel: bagId ? (bag?.name ?? "One bag") : "All bags",
		setupLabel: setupId ? (setups?.find(({ id }) => id === setupId)?.name ?? "One setup") : "All setups",
	};
}

export function useEmptyJournal() {
	const { data: bagCounts } = bagQueries.useCountBagsByStatusQuery();
	return { isBagNeeded: bagCounts?.open === 0 && bagCounts.unopened === 0 };
}

export function useLatestShotDraft() {
	return shotQueries.useListShotDraftsQuery().data?.[0];
}
