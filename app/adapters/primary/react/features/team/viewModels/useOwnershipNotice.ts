import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { acknowledgeOwnership } from "@/app/core/team/usecases/acknowledgeOwnership";

export function useOwnershipNotice(teamId: string) {
	const dispatch = useAppDispatch();
	const { runAction } = useAsyncAction(() => dispatch(acknowledgeOwnership(teamId)));
	return { dismissNotice: runAction };
}
