import { z } from "zod";

import type { JournalWriter } from "@/app/core/journal/JournalWriter";
import type { Gateways } from "@/app/store/gateways";
import { roundDecimal } from "@/contract/decimal";
import type { RecordContent } from "@/contract/records";

import type { ImportBatch } from "./ImportBatch";

// A new bag's `adjustment_g` covers the coffee of its rejected brews. The device remembers their ids, so that
// a brew that is fixed and imported later is not deducted from the bag a second time.

const STORAGE_KEY = "deductedShotIds";

export function sumDosesByBagId(shots: RecordContent<"shots">[]): Map<string, number> {
	const gramsByBagId = new Map<string, number>();
	for (const { fields } of shots)
		gramsByBagId.set(fields.bag_id, (gramsByBagId.get(fields.bag_id) ?? 0) + fields.dose_g);
	return gramsByBagId;
}

/** Stores the deducted brews of the bags that `batch` is about to create. Resolves to all stored shot ids. */
export async function rememberDeductedBrews(
	batch: ImportBatch,
	{ journal, keyValues }: Pick<Gateways, "journal" | "keyValues">,
): Promise<Set<string>> {
	const { scope } = batch.context;
	const shotIds = new Set(await keyValues.readValue(scope, STORAGE_KEY, z.array(z.string())));
	if (batch.deductedShotIdsByBagId.size === 0) return shotIds;

	const bagKeys = [...batch.deductedShotIdsByBagId.keys()].map((id) => ({ table: "bags", id }) as const);
	const storedBags = await journal.runTransaction(scope, (transaction) => transaction.findRecords(bagKeys));
	const storedBagIds = new Set(storedBags.map((bag) => bag.id));
	for (const [bagId, bagShotIds] of batch.deductedShotIdsByBagId) {
		if (!storedBagIds.has(bagId)) bagShotIds.forEach((shotId) => shotIds.add(shotId));
	}
	await keyValues.writeValue(scope, STORAGE_KEY, [...shotIds]);
	return shotIds;
}

/** Call it before `newRecords` are written, so that it changes only the bags of earlier imports. */
export async function offsetDeductedDoses(
	writer: JournalWriter,
	newRecords: RecordContent[],
	deductedShotIds: Set<string>,
): Promise<void> {
	const newShots = newRecords.filter((record) => record.table === "shots");
	const gramsByBagId = sumDosesByBagId(newShots.filter((shot) => deductedShotIds.has(shot.id)));
	for (const [id, grams] of gramsByBagId) {
		const [bag] = await writer.transaction.findRecords([{ table: "bags", id }]);
		if (bag)
			await writer.updateRecord("bags", id, {
				adjustment_g: roundDecimal(Number(bag.fields.adjustment_g) + grams),
			});
	}
}
