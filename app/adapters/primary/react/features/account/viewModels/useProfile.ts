import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectUserEmail } from "@/app/core/account/account.selector";
import { selectDisplayName } from "@/app/core/team/team.selector";

export function useProfile() {
	return { email: useAppSelector(selectUserEmail), display_name: useAppSelector(selectDisplayName) };
}
