import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import type { ActionTile } from "@/app/adapters/primary/react/ui/ActionTiles";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { freezeBag, thawBag } from "@/app/core/bags/usecases/freezeBag";
import { isFrozen } from "@/contract/roastAge";

/** Returns Freeze or Thaw, dated `today`. */
export function useFreezeAction(bag: Bag, today: string): ActionTile | null {
	const runWithToast = useToastAction();
	if (bag.status === "completed") return null;
	if (isFrozen(bag)) {
		return {
			label: "Thaw",
			icon: "sunny-outline",
			onPress: () => runWithToast(thawBag(bag.id, today), "Thawed today"),
		};
	}
	return {
		label: "Freeze",
		icon: "snow-outline",
		onPress: () => runWithToast(freezeBag(bag, today), "Frozen today"),
	};
}
