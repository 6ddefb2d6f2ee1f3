import type { JournalScope, Page, PageCursor } from "@/app/core/journal/journal.model";
import type { Gateways } from "@/app/store/gateways";
import type { BagStatus } from "@/contract/bag";

import type { Bag } from "./bags.gateway";

/** For each status. It fills a phone's screen. */
const PAGE_SIZE = 15;

export interface BagOptionFilter {
	statuses: BagStatus[];
	searchQuery: string;
}

/** Reads a page of the bags that have the first of `statuses`, followed by those that have the next. */
export async function readBagOptions(
	{ bags }: Gateways,
	scope: JournalScope,
	{ statuses, searchQuery }: BagOptionFilter,
	cursor: PageCursor | null,
): Promise<Page<Bag>> {
	const firstGroupIndex = cursor?.groupIndex ?? 0;
	const pages = await Promise.all(
		statuses
			.slice(firstGroupIndex)
			.map((status, index) =>
				bags.listBags(
					scope,
					{ status, searchQuery },
					{ cursor: index === 0 ? cursor : null, limit: PAGE_SIZE },
				),
			),
	);
	const items: Bag[] = [];
	for (const [index, page] of pages.entries()) {
		items.push(...page.items);
		if (page.nextCursor)
			return { items, nextCursor: { ...page.nextCursor, groupIndex: firstGroupIndex + index } };
	}
	return { items, nextCursor: null };
}
