import type { JournalScope, Page, PageRequest } from "@/app/core/journal/journal.model";

import type {
	BagCounts,
	BagSelection,
	Coffee,
	DialInCounts,
	Dimension,
	InsightsFilter,
	RatingGroup,
	SelectedBag,
	Usage,
} from "./insights.model";

export interface DatedUsage extends Usage {
	/** The first date of the day or month. */
	date: string;
	currency: string | null;
}

/** Only `summarizeBags` reads shots. The figures come from the stored summaries. */
export interface InsightsGateway {
	/** The bags without a current summary that may have been used since `startDate`. Most recently used first. */
	listStaleBagIds(scope: JournalScope, startDate: string | null): Promise<string[]>;
	/** Stores `summarizeBag` for each of `bagIds`, in one transaction. */
	summarizeBags(scope: JournalScope, bagIds: string[]): Promise<void>;
	/** One row per date and currency, oldest first. */
	listUsage(scope: JournalScope, filter: InsightsFilter): Promise<DatedUsage[]>;
	countBags(scope: JournalScope, filter: InsightsFilter, dimension: Dimension): Promise<BagCounts>;
	listRatingGroups(scope: JournalScope, filter: InsightsFilter, dimension: Dimension): Promise<RatingGroup[]>;
	/** The coffees whose latest verdict is "would buy again", or that have none and reach `minRating`. Best first. */
	listCoffeesToBuy(
		scope: JournalScope,
		filter: InsightsFilter,
		options: { minRating: number; limit: number },
	): Promise<Coffee[]>;
	/** Null if no bag was dialled in. */
	countDialInShots(
		scope: JournalScope,
		filter: InsightsFilter,
		trendBagCount: number,
	): Promise<DialInCounts | null>;
	/** Most recently used first. */
	listSelectedBags(
		scope: JournalScope,
		filter: InsightsFilter,
		selection: BagSelection,
		page: PageRequest,
	): Promise<Page<SelectedBag>>;
}
