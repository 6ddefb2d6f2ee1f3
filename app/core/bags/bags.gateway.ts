import type { AttachmentView } from "@/app/core/attachments/attachment.model";
import type { JournalScope, Page, PageRequest, RecordView } from "@/app/core/journal/journal.model";
import type { BagStatus } from "@/contract/bag";
import type { Money } from "@/contract/money";
import type { PortionStock } from "@/contract/portionStock";

/** A bag stored as unopened reads as open, since its first shot, once it has a live shot. */
export type Bag = RecordView<"bags"> &
	PortionStock & {
		photo: AttachmentView | null;
		/** The verdict's stars, or else the mean rating of the shots since the bag was dialled in. */
		overallRating: number | null;
		/** At the mean dose of the bag's shots or, if it has none, at that of `STARTER_RECIPE`. */
		shotCost: Money | null;
		lastDoseGrams: number | null;
		shotCount: number;
		dosedGrams: number;
		/** The grams used elsewhere. */
		usedGrams: number;
		/** The argument of `computeRemainingGrams`. */
		consumedGrams: number;
		isLastShotFromPortion: boolean;
	};

export type BagVerdict = Pick<Bag, "rating" | "would_buy_again">;

/** Each is descending, and lists the bags without a value last. */
export type BagSortOrder = "added" | "roastDate" | "rating" | "lastUse";

export type SuggestedBagField = "roaster" | "origin" | "process" | "variety" | "currency";

export interface BagFilter {
	/** Defaults to "added". */
	sortOrder?: BagSortOrder;
	status?: BagStatus;
	searchQuery?: string;
}

export interface BagGateway {
	listBags(scope: JournalScope, filter: BagFilter, page: PageRequest): Promise<Page<Bag>>;
	/** The distinct values of a field among the newest `bagCount` bags, newest first. */
	listRecentValues(scope: JournalScope, fieldName: SuggestedBagField, bagCount: number): Promise<string[]>;
	findBag(scope: JournalScope, id: string): Promise<Bag | null>;
	countBagsByStatus(scope: JournalScope, searchQuery?: string): Promise<Record<BagStatus, number>>;
	/** The newest of the bag's shots with the highest rating. Null when none is rated. */
	findTopRatedShotId(scope: JournalScope, bagId: string, authorId?: string): Promise<string | null>;
}
