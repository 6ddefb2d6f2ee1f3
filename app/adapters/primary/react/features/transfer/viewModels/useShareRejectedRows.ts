import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import type { RejectedRow } from "@/app/core/transfer/import.model";
import { shareRejectedRows } from "@/app/core/transfer/usecases/shareRejectedRows";

export function useShareRejectedRows(headers: string[], rejectedRows: RejectedRow[]) {
	const dispatch = useAppDispatch();
	return useAsyncAction(
		() => dispatch(shareRejectedRows(headers, rejectedRows)),
		"The file couldn’t be saved. Check that your phone has free space and try again.",
	);
}
