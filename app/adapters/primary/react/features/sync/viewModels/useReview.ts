import { useTemperatureUnit } from "@/app/adapters/primary/react/features/shots/viewModels/useTemperatureUnit";
import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useConfirmation } from "@/app/adapters/primary/react/hooks/useConfirmation";
import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import type { ConflictItem, RejectionItem } from "@/app/core/sync/review/review.model";
import { reviewQueries } from "@/app/core/sync/review/review.queries";
import { discardRejectedAttachment, discardRejectedRecord } from "@/app/core/sync/usecases/discardRejection";
import { dismissConflict, restoreConflict } from "@/app/core/sync/usecases/resolveConflict";
import { retryRejections } from "@/app/core/sync/usecases/retryRejections";
import type { TableName } from "@/contract/records";

import { useSyncNow } from "./useSyncNow";

export function useReview() {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const { openShotForm } = useOpenScreen();
	const runWithToast = useToastAction();
	const query = reviewQueries.useReadReviewQuery();
	const { rejections = [], conflicts = [], names = {} } = query.data ?? {};
	const totalCount = useAppSelector(({ sync }) => sync.rejectedCount + sync.conflictCount);

	const deletion = useConfirmation(({ record, loser }: ConflictItem) =>
		dispatch(restoreConflict(record, loser.edit_id)),
	);

	function restoreLoser(item: ConflictItem) {
		if (item.loser.deleted_at) deletion.requestConfirmation(item);
		else
			void runWithToast(
				restoreConflict(item.record, item.loser.edit_id),
				item.loser.replacement ? "Undone" : "Restored",
			);
	}

	const formOpeners: Record<TableName, (record: StoredRecord) => void> = {
		equipment: ({ id }) => navigation.navigate("EquipmentForm", { equipmentId: id }),
		setups: ({ id }) => navigation.navigate("SetupForm", { setupId: id }),
		bags: ({ id }) => navigation.navigate("BagForm", { bagId: id }),
		shots: ({ id }) => openShotForm({ shotId: id }),
		portion_batches: ({ id, fields }) =>
			navigation.navigate("PortionBatchForm", { bagId: String(fields.bag_id), batchId: id }),
		coffee_uses: ({ id, fields }) =>
			navigation.navigate("CoffeeUseForm", { bagId: String(fields.bag_id), coffeeUseId: id }),
		care_tasks: ({ id }) => navigation.navigate("CareTaskForm", { taskId: id }),
		care_completions: ({ fields }) => navigation.navigate("CareTaskForm", { taskId: String(fields.task_id) }),
	};

	return {
		query,
		hiddenCount: totalCount - rejections.length - conflicts.length,
		context: { names, today: useToday(), temperatureUnit: useTemperatureUnit() },
		openForm: ({ record }: RejectionItem) => formOpeners[record.table](record),
		retry: useSyncNow(retryRejections),
		discard: useConfirmation(({ attachment, record }: RejectionItem) =>
			dispatch(attachment ? discardRejectedAttachment(attachment) : discardRejectedRecord(record)),
		),
		deletion,
		restoreLoser,
		dismissLoser: ({ record, loser }: ConflictItem) =>
			runWithToast(dismissConflict(record, loser.edit_id), "Dismissed"),
	};
}
