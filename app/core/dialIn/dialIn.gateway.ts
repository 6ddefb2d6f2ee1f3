import type { JournalScope } from "@/app/core/journal/journal.model";
import type { BagFields } from "@/contract/bag";

/** What a bag holds. `id` is the bag's. */
export type BagCoffee = Pick<BagFields, "roaster" | "name" | "roast_level"> & { id: string };

export interface DialInGateway {
	/** Lists the bags in `bagIds`, and bags of any age that may hold `coffee`. Newest first. */
	listBagCoffees(scope: JournalScope, coffee: BagCoffee, bagIds: readonly string[]): Promise<BagCoffee[]>;
}
