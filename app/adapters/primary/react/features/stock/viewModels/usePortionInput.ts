import { skipToken } from "@reduxjs/toolkit/query/react";
import { useWatch } from "react-hook-form";

import type { ShotEditor } from "@/app/adapters/primary/react/features/shots/viewModels/useShotEditor";
import { bagQueries } from "@/app/core/bags/bags.queries";
import { getOriginalBatchId, resolvePortionBatchId } from "@/app/core/stock/shotPortion";
import { findPortionBatch, hasPortionsLeft } from "@/contract/portionStock";

/** Null until the shot's bag has loaded. */
export function usePortionInput(editor: ShotEditor) {
	const [bagId, portionChoice, dose_g, pulled_at, interruptedAt] = useWatch({
		control: editor.form.control,
		name: ["bag_id", "portionChoice", "dose_g", "pulled_at", "interruptedAt"],
	});
	const { currentData: bag } = bagQueries.useFindBagQuery(bagId ?? skipToken);
	if (!bag) return null;

	const draft = { ...editor.getDraft(), values: { portionChoice, dose_g, pulled_at, interruptedAt } };
	const selectedBatch = findPortionBatch(bag, resolvePortionBatchId(draft, bag));
	const ownBatchIds = [selectedBatch?.id, getOriginalBatchId(draft)];
	return {
		selectedBatch,
		batches: bag.portionBatches.filter((batch) => hasPortionsLeft(batch) || ownBatchIds.includes(batch.id)),
		selectBatch: (batchId: string | null) =>
			editor.updateValues({ portionChoice: { bagId: bag.id, batchId } }),
	};
}
