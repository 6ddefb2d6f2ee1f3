import { useEffect, useMemo, useRef } from "react";

import type { Page } from "@/app/core/journal/journal.model";

interface PagedQuery<Item> {
	data?: { pages: Page<Item>[] };
	hasNextPage: boolean;
	isFetching: boolean;
	fetchNextPage(): unknown;
}

/** Flattens an infinite query for a list. `items` is undefined until the first page has loaded. */
export function usePagedItems<Item>({ data, hasNextPage, isFetching, fetchNextPage }: PagedQuery<Item>) {
	const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
	// RTK Query drops fetchNextPage during a refetch, and a list reports its end only once.
	const isLoadDeferredRef = useRef(false);

	useEffect(() => {
		if (isFetching || !isLoadDeferredRef.current) return;
		isLoadDeferredRef.current = false;
		if (hasNextPage) fetchNextPage();
	}, [isFetching, hasNextPage, fetchNextPage]);

	function loadNextPage() {
		if (isFetching) isLoadDeferredRef.current = true;
		else if (hasNextPage) fetchNextPage();
	}

	return { items, loadNextPage };
}
