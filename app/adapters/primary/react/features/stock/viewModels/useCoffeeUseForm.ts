import { useController, useWatch } from "react-hook-form";

import { useRecordForm } from "@/app/adapters/primary/react/features/records/viewModels/useRecordForm";
import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import type { Bag } from "@/app/core/bags/bags.gateway";
import {
	buildCoffeeUseValues,
	countAvailablePortions,
	createCoffeeUseFormSchema,
} from "@/app/core/stock/coffeeUseForm";
import type { CoffeeUse } from "@/app/core/stock/stock.gateway";
import { deleteCoffeeUse } from "@/app/core/stock/usecases/deleteCoffeeUse";
import { saveStockRecord } from "@/app/core/stock/usecases/saveStockRecord";

export function useCoffeeUseForm(bag: Bag, coffeeUse: CoffeeUse | null) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const { form, submission, closeForm } = useRecordForm({
		record: coffeeUse,
		schema: createCoffeeUseFormSchema(bag, coffeeUse),
		defaultValues: buildCoffeeUseValues(bag, coffeeUse, useToday()),
		saveRecord: (id, originalFields, fields) =>
			saveStockRecord(bag, { table: "coffee_uses", id, originalFields, fields }),
		onSaved: () => navigation.goBack(),
	});
	const { control } = form;

	function selectSource(batchId: string | null) {
		form.setValue("source", batchId === null ? "bag" : "portions");
		form.setValue("portion_batch_id", batchId, { shouldDirty: true });
	}

	async function deleteUse() {
		if (coffeeUse) await dispatch(deleteCoffeeUse(coffeeUse));
		closeForm();
	}

	return {
		control,
		submission,
		purposeField: useController({ control, name: "purpose" }).field,
		source: {
			batches: bag.portionBatches.filter((batch) => countAvailablePortions(batch, coffeeUse) > 0),
			selectedBatchId: useWatch({ control, name: "portion_batch_id" }),
			onSelect: selectSource,
		},
		deleteUse,
	};
}
