import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AttachmentView } from "@/app/core/attachments/attachment.model";
import { pickChangedFields } from "@/app/core/journal/changedFields";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { writeFormPhoto } from "@/app/core/photos/usecases/draftPhoto";
import type { AppThunk } from "@/app/store/types";
import type { BagFields } from "@/contract/bag";
import { changeBagWeight, computeAdjustmentGrams, computeRemainingGrams } from "@/contract/bagStock";

import type { BagFormOutput } from "../bagForm";
import type { Bag } from "../bags.gateway";
import { copyBagPhoto } from "./copyBagPhoto";

type StockInput = Pick<BagFormOutput, "weight_g" | "remaining_g">;

/** `bag` is null for a bag that is new or was deleted during the edit, which starts from its full weight. */
function buildStockFields(bag: Bag | null, { weight_g, remaining_g }: StockInput, timestamp: string) {
	const stock = bag ? changeBagWeight(bag, weight_g) : { weight_g, adjustment_g: 0 };
	if (remaining_g === null) return stock;
	const consumedGrams = bag?.consumedGrams ?? 0;
	const isCurrent = remaining_g === computeRemainingGrams(stock, consumedGrams);
	const adjustment_g = isCurrent
		? stock.adjustment_g
		: computeAdjustmentGrams(weight_g, consumedGrams, remaining_g);
	return { weight_g, adjustment_g, remaining_set_at: timestamp };
}

/** Price and currency are written together, so that an amount never takes a currency that sync changed meanwhile. */
function pickBagChanges(originalBag: Bag, fields: Partial<BagFields>): Partial<BagFields> {
	const changes = pickChangedFields<BagFields>(originalBag, fields);
	const { price, currency } = fields;
	return "price" in changes || "currency" in changes ? { ...changes, price, currency } : changes;
}

/**
 * `originalBag` is the bag as the form loaded it, or null for a new bag.
 * `inheritedPhoto` is the photo of the bag that a new one copies.
 */
export function saveBag(
	bagId: string,
	originalBag: Bag | null,
	{ remaining_g, draftPhotoFileName, isSavedPhotoRemoved, ...fields }: BagFormOutput,
	inheritedPhoto: AttachmentView | null = null,
): AppThunk<Promise<void>> {
	return async (dispatch, getState, { bags, clock }) => {
		// Read again, because sync can add shots or change the weight while the form is open.
		const currentBag = await bags.findBag(selectJournalScope(getState()), bagId);
		const changes = originalBag ? pickBagChanges(originalBag, fields) : fields;
		const { weight_g } = { ...fields, ...currentBag, ...changes };
		const timestamp = new Date(clock.getTime()).toISOString();
		const stockFields = buildStockFields(currentBag, { weight_g, remaining_g }, timestamp);
		const stockChanges = currentBag ? pickChangedFields<BagFields>(currentBag, stockFields) : stockFields;
		// Unless Remaining was typed, the new `adjustment_g` derives from the current one and overwrites nothing.
		const seenFields = currentBag && remaining_g === null && { adjustment_g: currentBag.adjustment_g };
		const edit = originalBag && {
			originalFields: { ...originalBag, ...seenFields },
			changes: { ...changes, ...stockChanges },
		};
		const photoValues = {
			draftPhotoFileName,
			isSavedPhotoRemoved: isSavedPhotoRemoved && originalBag !== null,
		};
		await dispatch(
			writeJournal(async (writer) => {
				await writer.saveForm("bags", bagId, { ...fields, ...stockFields }, edit);
				await dispatch(writeFormPhoto(writer, { table: "bags", id: bagId }, photoValues, { ...originalBag }));
				if (inheritedPhoto && draftPhotoFileName === null && !isSavedPhotoRemoved) {
					await dispatch(copyBagPhoto(writer, inheritedPhoto, bagId));
				}
			}),
		);
	};
}
