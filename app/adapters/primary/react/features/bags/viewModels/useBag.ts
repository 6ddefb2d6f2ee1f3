import { bagQueries } from "@/app/core/bags/bags.queries";

/** Undefined while the bag loads, and null if it is deleted. */
export function useBag(bagId: string) {
	return bagQueries.useFindBagQuery(bagId).currentData;
}
