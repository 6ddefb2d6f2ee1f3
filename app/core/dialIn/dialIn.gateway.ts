import type { JournalScope, PageCursor, RecordView } from "@/app/core/journal/journal.model";
import type { BagFields } from "@/contract/bag";

export type Coffee = Pick<BagFields, "roaster" | "name" | "roast_level">;

/** A bag's coffee, and the bag's latest shot on one setup. */
export interface RecipeCandidate {
	coffee: Coffee;
	shot: RecordView<"shots">;
}

/** A null `setupId` selects the shots that have no setup. Lists are newest first. */
export interface DialInGateway {
	listGrinderShots(
		scope: JournalScope,
		grinderId: string,
		page: { cursor: PageCursor; limit: number },
	): Promise<RecordView<"shots">[]>;
	/** Covers the bags recently used on the setup, and bags of any age that may hold `coffee`. */
	listRecipeCandidates(
		scope: JournalScope,
		coffee: Coffee,
		setupId: string | null,
	): Promise<RecipeCandidate[]>;
}
