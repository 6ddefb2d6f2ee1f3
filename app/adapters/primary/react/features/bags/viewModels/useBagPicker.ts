import { useState } from "react";

import { useIsJournalIncomplete } from "@/app/adapters/primary/react/features/sync/viewModels/useFirstSyncStatus";
import { usePagedItems } from "@/app/adapters/primary/react/hooks/usePagedItems";
import { bagQueries } from "@/app/core/bags/bags.queries";

const MAX_BAG_COUNT_WITHOUT_SEARCH = 7;

/** Lists the open bags, followed by the bags with `secondStatus`. */
export function useBagPicker(secondStatus: "unopened" | "completed") {
	const [searchQuery, setSearchQuery] = useState("");
	const countsQuery = bagQueries.useCountBagsByStatusQuery();
	const openQuery = bagQueries.useListBagsInfiniteQuery({ status: "open", searchQuery });
	const secondQuery = bagQueries.useListBagsInfiniteQuery({ status: secondStatus, searchQuery });
	const { items: openBags = [], loadNextPage: loadOpenPage } = usePagedItems(openQuery);
	const { items: secondBags = [], loadNextPage: loadSecondPage } = usePagedItems(secondQuery);

	const queries = [countsQuery, openQuery, secondQuery];
	const bagCount = countsQuery.data ? countsQuery.data.open + countsQuery.data[secondStatus] : 0;

	return {
		isLoading: queries.some((query) => query.isLoading),
		hasError: queries.some((query) => query.isError),
		isJournalIncomplete: useIsJournalIncomplete(),
		bags: openQuery.hasNextPage ? openBags : [...openBags, ...secondBags],
		loadNextPage: openQuery.hasNextPage ? loadOpenPage : loadSecondPage,
		isSearchable: bagCount > MAX_BAG_COUNT_WITHOUT_SEARCH || searchQuery !== "",
		searchQuery,
		setSearchQuery,
	};
}
