import { selectJournalScope } from "@/app/core/account/account.selector";
import { pickChangedFields } from "@/app/core/journal/changedFields";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import type { AppThunk } from "@/app/store/types";
import type { BagFields } from "@/contract/bag";
import { computeAdjustmentGrams, computeRemainingGrams } from "@/contract/bagStock";

import type { BagFormOutput } from "../bagForm";
import type { Bag } from "../bags.gateway";

type BagStock = Pick<Bag, "weight_g" | "adjustment_g" | "dosedGrams">;

function buildAdjustmentField(stock: BagStock, remainingGrams: number | null): Partial<BagFields> {
	if (remainingGrams === null || remainingGrams === computeRemainingGrams(stock, stock.dosedGrams)) return {};
	return { adjustment_g: computeAdjustmentGrams(stock.weight_g, stock.dosedGrams, remainingGrams) };
}

/** `originalBag` is the bag as the form loaded it, or null for a new bag. */
export function saveBag(
	bagId: string,
	originalBag: Bag | null,
	{ remaining_g, ...fields }: BagFormOutput,
): AppThunk<Promise<void>> {
	return async (dispatch, getState, { bags }) => {
		// Read again, because sync can add shots or change the weight while the form is open.
		const currentBag = await bags.findBag(selectJournalScope(getState()), bagId);
		const changes = originalBag ? pickChangedFields<BagFields>(originalBag, fields) : fields;
		// A bag that is new, or was deleted during the edit, starts from its full weight.
		const newStock = { weight_g: fields.weight_g, adjustment_g: 0 };
		const stockFields = currentBag
			? buildAdjustmentField({ ...currentBag, ...changes }, remaining_g)
			: { ...newStock, ...buildAdjustmentField({ ...newStock, dosedGrams: 0 }, remaining_g) };
		const edit = originalBag && { originalFields: originalBag, changes: { ...changes, ...stockFields } };
		await dispatch(
			writeJournal((writer) => writer.saveForm("bags", bagId, { ...fields, ...stockFields }, edit)),
		);
	};
}
