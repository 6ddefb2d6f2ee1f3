import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useConfirmation } from "@/app/adapters/primary/react/hooks/useConfirmation";
import { selectUserEmail } from "@/app/core/account/account.selector";
import { signOut } from "@/app/core/account/usecases/signOut";

export function useDeletedAccount() {
	const dispatch = useAppDispatch();
	return {
		email: useAppSelector(selectUserEmail),
		workspaceCount: useAppSelector(({ team }) => team.knownWorkspaces.length),
		erasure: useConfirmation<string>(() => dispatch(signOut())),
	};
}
