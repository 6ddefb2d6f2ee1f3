import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import type { ActionTile } from "@/app/adapters/primary/react/ui/ActionTiles";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { freezeBag, thawBag } from "@/app/core/bags/usecases/freezeBag";
import { isFrozen } from "@/contract/roastAge";

/** Returns Freeze or Thaw, dated `today`. A bag stores one frozen period, so a thawed bag has neither. */
export function useFreezeAction(bag: Bag, today: string): ActionTile | null {
	const runWithToast = useToastAction();
	// A period of zero days, as Thaw after a mistaken Freeze records, can be replaced without loss.
	const hasPastFrozenPeriod = bag.thaw_date !== null && bag.thaw_date !== bag.freeze_date;
	if (bag.status === "completed" || hasPastFrozenPeriod) return null;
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
		onPress: () => runWithToast(freezeBag(bag.id, today), "Frozen today"),
	};
}
