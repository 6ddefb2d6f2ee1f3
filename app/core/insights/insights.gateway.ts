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

/** Every read but `refreshSummaries` sees only the stored summaries, and never a shot. */
export interface InsightsGateway {
	/**
	 * Stores `summarizeBag` for a limited number of the changed bags that may have been used since `startDate`.
	 * Returns the count of those that remain.
	 */
	refreshSummaries(scope: JournalScope, startDate: string | null): Promise<number>;
	/** One row per date and currency, oldest first. */
	listUsage(scope: JournalScope, filter: InsightsFilter): Promise<DatedUsage[]>;
	countBags(scope: JournalScope, filter: InsightsFilter, dimension: Dimension): Promise<BagCounts>;
	listRatingGroups(scope: JournalScope, filter: InsightsFilter, dimension: Dimension): Promise<RatingGroup[]>;
	/** The coffees whose latest verdict is "would buy again", or that have none and reach `minRating`. Best first. */
	listCoffeesToBuy(
		scope: JournalScope,
		filter: InsightsFilter,
		options: { minRating: number; limit: number },
	): Promise<Pick<Coffee, "key" | "bagId" | "rating" | "bagCount">[]>;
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
