import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectPendingRemoval } from "@/app/core/team/team.selector";

export function usePendingRemoval() {
	return useAppSelector(selectPendingRemoval);
}
