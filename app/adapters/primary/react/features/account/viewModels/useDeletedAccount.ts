import { useWorkspaces } from "@/app/adapters/primary/react/features/team/viewModels/useWorkspaces";
import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useConfirmation } from "@/app/adapters/primary/react/hooks/useConfirmation";
import { selectUserEmail } from "@/app/core/account/account.selector";
import { signOut } from "@/app/core/account/usecases/signOut";
import { openWorkspace } from "@/app/core/team/usecases/switchWorkspace";
import type { TeamSummary } from "@/contract/api/accounts";

export function useDeletedAccount() {
	const dispatch = useAppDispatch();
	return {
		email: useAppSelector(selectUserEmail),
		workspaces: useWorkspaces(),
		selecting: useAsyncAction((team: TeamSummary) => dispatch(openWorkspace(team))),
		erasure: useConfirmation<string>(() => dispatch(signOut())),
	};
}
