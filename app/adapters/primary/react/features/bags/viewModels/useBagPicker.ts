import { skipToken } from "@reduxjs/toolkit/query/react";
import { useState } from "react";

import { useIsJournalIncomplete } from "@/app/adapters/primary/react/features/sync/viewModels/useFirstSyncStatus";
import { usePagedItems } from "@/app/adapters/primary/react/hooks/usePagedItems";
import { pinSelectedItem } from "@/app/adapters/primary/react/ui/picker/pinSelectedItem";
import { bagQueries } from "@/app/core/bags/bags.queries";
import { PREFETCH_OPTIONS } from "@/app/store/queryApi";
import type { BagStatus } from "@/contract/bag";

const MAX_BAG_COUNT_WITHOUT_SEARCH = 7;

export type BagPickerPurpose = "shot" | "filter";

export const PICKER_STATUSES: Record<BagPickerPurpose, BagStatus[]> = {
	shot: ["open", "unopened"],
	filter: ["open", "completed"],
};

export function prefetchBagPicker(purpose: BagPickerPurpose) {
	const filter = { statuses: PICKER_STATUSES[purpose], searchQuery: "" };
	return bagQueries.endpoints.listBagOptions.initiate(filter, PREFETCH_OPTIONS);
}

export function useBagPicker(purpose: BagPickerPurpose, selectedId?: string | null) {
	// Null until the user types. From then on, few results must not remove the search field.
	const [typedQuery, setSearchQuery] = useState<string | null>(null);
	const searchQuery = typedQuery ?? "";
	const query = bagQueries.useListBagOptionsInfiniteQuery({
		statuses: PICKER_STATUSES[purpose],
		searchQuery,
	});
	const { items: bags = [], loadNextPage } = usePagedItems(query);

	const pinnedId = searchQuery ? null : selectedId;
	const listedBag = bags.find(({ id }) => id === pinnedId);
	const unlistedBagQuery = bagQueries.useFindBagQuery(
		pinnedId && query.isSuccess && !listedBag ? pinnedId : skipToken,
	);

	// A row that is inserted after the sheet opens moves the others under the user's finger.
	const isFetching = query.isLoading || unlistedBagQuery.isLoading;
	const [isLoading, setIsLoading] = useState(isFetching);
	if (isLoading && !isFetching) setIsLoading(false);

	return {
		isLoading,
		hasError: query.isError,
		isJournalIncomplete: useIsJournalIncomplete(),
		bags: pinSelectedItem(bags, listedBag ?? unlistedBagQuery.currentData),
		loadNextPage,
		isSearchable: bags.length > MAX_BAG_COUNT_WITHOUT_SEARCH || typedQuery !== null,
		searchQuery,
		setSearchQuery,
	};
}
