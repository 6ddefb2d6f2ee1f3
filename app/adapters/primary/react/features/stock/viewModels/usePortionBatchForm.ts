import { useWatch } from "react-hook-form";

import { formatGrams } from "@/app/adapters/primary/react/features/bags/bagText";
import { useRecordForm } from "@/app/adapters/primary/react/features/records/viewModels/useRecordForm";
import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import {
	buildBatchEditValues,
	buildNewBatchValues,
	computeAvailableGrams,
	createPortionBatchFormSchema,
	type PortionBatchFormOutput,
} from "@/app/core/stock/portionBatchForm";
import { saveStockRecord } from "@/app/core/stock/usecases/saveStockRecord";
import type { PortionBatch } from "@/contract/portionStock";

export interface PortionBatchFormProps {
	bag: Bag;
	/** Null for a new batch. */
	batch: PortionBatch | null;
}

function formatOutcome(bag: Bag, batch: PortionBatch | null, fields: PortionBatchFormOutput): string {
	const frozenGrams = Math.max(0, fields.portion_count - (batch?.takenCount ?? 0)) * fields.portion_g;
	return `${formatGrams(frozenGrams)} frozen, ${formatGrams(computeAvailableGrams(bag, batch) - frozenGrams)} left in the bag`;
}

export function usePortionBatchForm({ bag, batch }: PortionBatchFormProps) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const today = useToday();
	const schema = createPortionBatchFormSchema(bag, batch);
	const { form, submission, closeForm } = useRecordForm({
		record: batch,
		schema,
		defaultValues: batch ? buildBatchEditValues(batch) : buildNewBatchValues(bag, today),
		saveRecord: (id, originalFields, fields) =>
			saveStockRecord(bag, { table: "portion_batches", id, originalFields, fields }),
		onSaved: () => navigation.goBack(),
	});
	const validFields = schema.safeParse(useWatch({ control: form.control })).data;

	async function deleteBatch() {
		if (batch) await dispatch(deleteRecord({ table: "portion_batches", id: batch.id }));
		closeForm();
	}

	return {
		control: form.control,
		submission,
		outcomeText: validFields && formatOutcome(bag, batch, validFields),
		deleteBatch,
	};
}
