import { useState } from "react";

const INITIAL_ITEM_COUNT = 5;
const PAGE_SIZE = 50;

/** Reveals a long list a page at a time. */
export function useVisibleItems<Item>(items: Item[]) {
	const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
	return {
		visibleItems: items.slice(0, visibleCount),
		hiddenCount: Math.max(0, items.length - visibleCount),
		showMore: () => setVisibleCount(visibleCount + PAGE_SIZE),
	};
}
