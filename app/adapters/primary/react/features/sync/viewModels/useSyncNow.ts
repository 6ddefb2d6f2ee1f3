import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { describeError } from "@/app/core/errors/describeError";
import { syncAccount } from "@/app/core/sync/usecases/syncAllWorkspaces";

export function useSyncNow(startSync = syncAccount) {
	const dispatch = useAppDispatch();
	const { showErrorToast } = useToast();
	return useAsyncAction(async () => {
		try {
			await dispatch(startSync());
		} catch (error) {
			showErrorToast(describeError(error, "Sync didn’t finish. Your changes are safe on this phone."));
		}
	});
}
