import type { JournalScope, Page, PageRequest, RecordView } from "@/app/core/journal/journal.model";
import type { BagStatus } from "@/contract/bag";
import type { PortionStock } from "@/contract/portionStock";

/** A bag stored as unopened reads as open, since its first shot, once it has a live shot. */
export type Bag = RecordView<"bags"> &
	PortionStock & {
		shotCount: number;
		dosedGrams: number;
		/** The grams used elsewhere. */
		usedGrams: number;
		/** The argument of `computeRemainingGrams`. */
		consumedGrams: number;
		isLastShotFromPortion: boolean;
	};

export interface BagFilter {
	status?: BagStatus;
	searchQuery?: string;
}

export interface BagGateway {
	/** Newest `created_at` first. */
	listBags(scope: JournalScope, filter: BagFilter, page: PageRequest): Promise<Page<Bag>>;
	findBag(scope: JournalScope, id: string): Promise<Bag | null>;
	countBagsByStatus(scope: JournalScope, searchQuery?: string): Promise<Record<BagStatus, number>>;
	/** The newest of the bag's shots with the highest rating. Null when none is rated. */
	findTopRatedShotId(scope: JournalScope, bagId: string, authorId?: string): Promise<string | null>;
}
