import { useLocalWorkConfirmation } from "@/app/adapters/primary/react/features/team/viewModels/useLocalWorkConfirmation";
import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { signOut } from "@/app/core/account/usecases/signOut";

export function useSignOut() {
	const dispatch = useAppDispatch();
	return useLocalWorkConfirmation(() => dispatch(signOut()));
}
