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

/**
 * `originalBag` is the bag as the form loaded it, or null for a new bag. A bag that was deleted during the
 * edit is created again.
 */
export function saveBag(
	bagId: string,
	originalBag: Bag | null,
	{ remaining_g, ...fields }: BagFormOutput,
): AppThunk<Promise<void>> {
	return async (dispatch, getState, { bags }) => {
		// Read again, because sync can add shots or change the weight while the form is open.
		const currentBag = await bags.findBag(selectJournalScope(getState()), bagId);

		if (!originalBag || !currentBag) {
			const adjustment = buildAdjustmentField({ ...fields, adjustment_g: 0, dosedGrams: 0 }, remaining_g);
			return dispatch(
				writeJournal((writer) => writer.createRecord("bags", bagId, { ...fields, ...adjustment })),
			);
		}

		const changes = pickChangedFields<BagFields>(originalBag, fields);
		const adjustment = buildAdjustmentField({ ...currentBag, ...changes }, remaining_g);
		return dispatch(
			writeJournal((writer) =>
				writer.saveFormChanges("bags", bagId, { ...changes, ...adjustment }, originalBag),
			),
		);
	};
}
