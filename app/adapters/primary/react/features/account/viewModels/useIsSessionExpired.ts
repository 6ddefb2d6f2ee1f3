import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectIsSessionExpired } from "@/app/core/account/account.selector";

export function useIsSessionExpired(): boolean {
	return useAppSelector(selectIsSessionExpired);
}
