import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import { bagQueries } from "@/app/core/bags/bags.queries";
import { changeBagStatus } from "@/app/core/bags/usecases/changeBagStatus";

export function useCompleteBagPrompt(bagId: string) {
	const { currentData: bag } = bagQueries.useFindBagQuery(bagId);
	const runWithToast = useToastAction();
	return {
		emptyBag: bag?.status === "open" && bag.remainingGrams === 0 ? bag : null,
		completeBag: () => runWithToast(changeBagStatus(bagId, "completed"), "Bag completed"),
	};
}
