import type { GrinderShotFilter } from "@/app/core/grinders/grinders.gateway";
import type { JournalScope, PageRequest } from "@/app/core/journal/journal.model";
import type { BagFields } from "@/contract/bag";
import type { BagDates } from "@/contract/roastAge";

/** What a bag holds. `id` is the bag's. */
export type BagCoffee = Pick<BagFields, "roaster" | "name" | "roast_level"> & { id: string };

/** When a bag and its portions were frozen. `id` is the bag's. */
export type BagFreezeDates = BagDates & { id: string; freezeDatesByBatchId: Record<string, string> };

export interface DialInGateway {
	/** Covers the bags of the shots that `listGrinderShots` returns for the same arguments. */
	listFreezeDates(
		scope: JournalScope,
		filter: GrinderShotFilter,
		page: PageRequest,
	): Promise<BagFreezeDates[]>;
	/** Lists the bags in `bagIds`, and bags of any age that may hold `coffee`. Newest first. */
	listBagCoffees(scope: JournalScope, coffee: BagCoffee, bagIds: readonly string[]): Promise<BagCoffee[]>;
}
