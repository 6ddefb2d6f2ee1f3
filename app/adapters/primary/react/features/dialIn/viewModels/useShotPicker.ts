import { useState } from "react";

import { usePagedItems } from "@/app/adapters/primary/react/hooks/usePagedItems";
import { pinSelectedItem } from "@/app/adapters/primary/react/ui/picker/pinSelectedItem";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { shotQueries } from "@/app/core/shots/shots.queries";

/** Lists the shots of `selectedShot`'s bag. A search covers the whole journal. */
export function useShotPicker(selectedShot: Shot | null) {
	const [searchQuery, setSearchQuery] = useState("");
	const isSearching = searchQuery.trim() !== "";
	const query = shotQueries.useListShotsInfiniteQuery(
		isSearching ? { searchQuery } : { bagId: selectedShot?.bag_id },
	);
	const { items: shots = [], loadNextPage } = usePagedItems(query);
	return {
		shots: isSearching || query.isError ? shots : pinSelectedItem(shots, selectedShot),
		loadNextPage,
		isLoading: query.isLoading,
		hasError: query.isError,
		setSearchQuery,
	};
}
