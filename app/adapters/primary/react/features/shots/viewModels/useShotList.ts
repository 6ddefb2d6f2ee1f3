import { useCallback, useRef, useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { usePagedItems } from "@/app/adapters/primary/react/hooks/usePagedItems";
import { bagQueries } from "@/app/core/bags/bags.queries";
import type { ShotFilter } from "@/app/core/shots/shots.gateway";
import { shotQueries } from "@/app/core/shots/shots.queries";
import { prefetchShots } from "@/app/core/shots/usecases/prefetchShots";

export function useShotList() {
	const dispatch = useAppDispatch();
	const [filter, setFilter] = useState<ShotFilter>({});
	// Ahead of `filter` while `applyFilter` waits.
	const requestedFilterRef = useRef(filter);
	const query = shotQueries.useListShotsInfiniteQuery(filter);
	const { items, loadNextPage } = usePagedItems(query);

	/** Waits for the rows, so that the list is laid out once and never shows old rows under a new chip. */
	const applyFilter = useCallback(
		async (nextFilter: ShotFilter) => {
			requestedFilterRef.current = nextFilter;
			await dispatch(prefetchShots(nextFilter));
			if (requestedFilterRef.current === nextFilter) setFilter(nextFilter);
		},
		[dispatch],
	);

	const updateFilter = useCallback(
		(changes: ShotFilter) => applyFilter({ ...requestedFilterRef.current, ...changes }),
		[applyFilter],
	);

	return {
		filter,
		isFiltered: Boolean(filter.bagId ?? filter.setupId ?? filter.authorId ?? filter.searchQuery),
		updateFilter,
		// A blank search shares the cache entry of no search.
		setSearchQuery: (text: string) => updateFilter({ searchQuery: text.trim() || undefined }),
		clearFilter: () => applyFilter({}),
		// After a failed read, `items` are the previous filter's.
		shotsQuery: { data: query.currentData && items, error: query.error, refetch: query.refetch },
		loadNextPage,
	};
}

export function useEmptyJournal() {
	const { data: bagCounts } = bagQueries.useCountBagsByStatusQuery();
	return { isBagNeeded: bagCounts?.open === 0 && bagCounts.unopened === 0 };
}

export function useLatestShotDraft() {
	return shotQueries.useListShotDraftsQuery().data?.[0];
}
