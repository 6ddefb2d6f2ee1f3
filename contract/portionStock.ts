import { roundDecimal } from "./decimal";
import type { PortionBatchFields } from "./portionBatch";

/** `takenCount` is the number of portions that live shots and uses took. */
export type PortionBatch = PortionBatchFields & { id: string; takenCount: number };

export type PortionStock = {
	/** Includes the frozen portions. */
	remainingGrams: number;
	/** Earliest `freeze_date` first, empty batches included. */
	portionBatches: PortionBatch[];
};

/** Two offline phones can both take a batch's last portion. The excess then counts against the next batches. */
export function carryOverExcessPortions(batches: PortionBatch[]): PortionBatch[] {
	let excessCount = 0;
	return batches.map((batch) => {
		const takenCount = Math.min(batch.takenCount + excessCount, batch.portion_count);
		excessCount += batch.takenCount - takenCount;
		return { ...batch, takenCount };
	});
}

export function countPortionsLeft(batches: PortionBatch[]): number {
	return batches.reduce((count, batch) => count + batch.portion_count - batch.takenCount, 0);
}

export function hasPortionsLeft(batch: PortionBatch): boolean {
	return batch.takenCount < batch.portion_count;
}

export function computeFrozenGrams(batches: PortionBatch[]): number {
	return roundDecimal(
		batches.reduce((grams, batch) => grams + countPortionsLeft([batch]) * batch.portion_g, 0),
	);
}

/** The remaining grams that are in no frozen portion. */
export function computeLooseGrams({ remainingGrams, portionBatches }: PortionStock): number {
	return Math.max(0, roundDecimal(remainingGrams - computeFrozenGrams(portionBatches)));
}

/** Null for a null `batchId`, and for a batch that is deleted or belongs to another bag. */
export function findPortionBatch(stock: Pick<PortionStock, "portionBatches">, batchId: string | null) {
	return stock.portionBatches.find(({ id }) => id === batchId) ?? null;
}
