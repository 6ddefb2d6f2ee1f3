import { bagQueries } from "@/app/core/bags/bags.queries";

/** `bag` is null if it is deleted. After a failed read it is undefined, and `isLoading` is false. */
export function useBag(bagId: string) {
	const { currentData: bag, isLoading } = bagQueries.useFindBagQuery(bagId);
	return { bag, isLoading };
}
