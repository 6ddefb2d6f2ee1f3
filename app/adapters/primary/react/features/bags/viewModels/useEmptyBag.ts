import { bagQueries } from "@/app/core/bags/bags.queries";

/** Returns the bag only while it is open with 0 g remaining. */
export function useEmptyBag(bagId: string) {
	const { currentData: bag } = bagQueries.useFindBagQuery(bagId);
	return bag?.status === "open" && bag.remainingGrams === 0 ? bag : null;
}
