import { sum } from "d3-array";

import type { Bag } from "@/app/core/bags/bags.gateway";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import type { JournalWriter } from "@/app/core/journal/JournalWriter";
import { computeAdjustmentGrams } from "@/contract/bagStock";

function sumField(records: StoredRecord[], fieldName: string): number {
	return sum(records, ({ fields }) => Number(fields[fieldName]));
}

/**
 * Gives the copy of `bag` its original's remaining grams and frozen portions. Only the shots and uses among
 * `movedChildren` count against the copy, since the others stay with the team.
 */
export async function copyBagStock(writer: JournalWriter, bag: Bag, movedChildren: StoredRecord[]) {
	const shots = movedChildren.filter(({ table }) => table === "shots");
	const uses = movedChildren.filter(({ table }) => table === "coffee_uses");
	const shotIds = new Set<unknown>(shots.map(({ id }) => id));
	const unsupersededUses = uses.filter(({ fields }) => !shotIds.has(fields.shot_id));

	const consumedGrams =
		sumField(shots, "dose_g") + sumField(unsupersededUses, "amount_g") - sumField(uses, "offset_g");
	const adjustment_g = computeAdjustmentGrams(bag.weight_g, consumedGrams, bag.remainingGrams);
	await writer.updateRecord("bags", bag.id, { adjustment_g });

	for (const { id, takenCount, ...batch } of bag.portionBatches) {
		const isFromBatch = ({ fields }: StoredRecord) => fields.portion_batch_id === id;
		const movedCount = shots.filter(isFromBatch).length + sumField(uses.filter(isFromBatch), "portion_count");
		const portion_count = batch.portion_count - takenCount + movedCount;
		if (portion_count > 0) await writer.createRecord("portion_batches", id, { ...batch, portion_count });
		else await writer.deleteRecord({ table: "portion_batches", id });
	}
}
