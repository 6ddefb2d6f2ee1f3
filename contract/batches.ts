import { SYNC_LIMITS } from "./limits";

// A UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_BATCH_LENGTH = Math.floor(SYNC_LIMITS.pushBodyBytes / 3);

/** Returns the longest prefix of `records` whose JSON fits in one sync body, and at least one record. */
export function takeWithinBodyLimit<Item>(records: Item[]): Item[] {
	let batchLength = "[]".length;
	for (const [index, record] of records.entries()) {
		batchLength += JSON.stringify(record).length + ",".length;
		if (batchLength > MAX_BATCH_LENGTH && index > 0) return records.slice(0, index);
	}
	return records;
}
