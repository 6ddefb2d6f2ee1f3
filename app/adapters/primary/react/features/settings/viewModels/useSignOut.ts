import { useLocalWorkConfirmation } from "@/app/adapters/primary/react/features/team/viewModels/useLocalWorkConfirmation";
import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { signOut } from "@/app/core/account/usecases/signOut";
import { selectUnlistedWorkspaces } from "@/app/core/team/team.selector";

export function useSignOut() {
	const dispatch = useAppDispatch();
	const { localWork, ...confirmation } = useLocalWorkConfirmation(() => dispatch(signOut()));
	// The restored server may lack records that these workspaces still count as synced.
	const unlistedWork = useAppSelector(selectUnlistedWorkspaces).map(
		({ name }) => `anything in “${name}” that only this phone has`,
	);
	return { ...confirmation, localWork: [localWork, ...unlistedWork].filter(Boolean).join(", and ") || null };
}
