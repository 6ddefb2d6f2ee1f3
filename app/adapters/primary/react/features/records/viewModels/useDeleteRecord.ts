import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import type { RecordKey } from "@/contract/records";

export function useDeleteRecord(recordKey: RecordKey, onDeleted: () => void) {
	const dispatch = useAppDispatch();
	return useAsyncAction(async () => {
		await dispatch(deleteRecord(recordKey));
		onDeleted();
	}, "This couldn’t be deleted. Try again.");
}
