import type { JournalScope, Page, PageRequest, RecordView } from "@/app/core/journal/journal.model";
import type { BagStatus } from "@/contract/bag";

/** A bag stored as unopened reads as open, since its first shot, once it has a live shot. */
export type Bag = RecordView<"bags"> & { shotCount: number; dosedGrams: number; remainingGrams: number };

export interface BagFilter {
	status?: BagStatus;
	searchQuery?: string;
}

export interface BagGateway {
	/** Newest `created_at` first. */
	listBags(scope: JournalScope, filter: BagFilter, page: PageRequest): Promise<Page<Bag>>;
	findBag(scope: JournalScope, id: string): Promise<Bag | null>;
	countBagsByStatus(scope: JournalScope): Promise<Record<BagStatus, number>>;
}
