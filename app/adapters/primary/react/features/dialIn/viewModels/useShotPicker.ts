import { useState } from "react";

import { usePagedItems } from "@/app/adapters/primary/react/hooks/usePagedItems";
import { shotQueries } from "@/app/core/shots/shots.queries";

/** Lists the shots of `bagId`. A search covers the whole journal. */
export function useShotPicker(bagId: string | undefined) {
	const [searchQuery, setSearchQuery] = useState("");
	const query = shotQueries.useListShotsInfiniteQuery(searchQuery.trim() ? { searchQuery } : { bagId });
	const { items: shots = [], loadNextPage } = usePagedItems(query);
	return {
		shots,
		loadNextPage,
		isLoading: query.isLoading,
		hasError: query.isError,
		setSearchQuery,
	};
}
