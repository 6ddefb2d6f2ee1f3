import type { JournalTransaction } from "@/app/core/journal/journal.gateway";
import type { RecordVersion } from "@/contract/api/sync";
import { formatRecordKey, indexByRecordKey, type RecordKey, type TableName } from "@/contract/records";
import { isImportTimestamp } from "@/contract/versions";

import type { ImportBatch } from "../ImportBatch";
import type { ProgressTracker } from "../ProgressTracker";

export const LOOKUP_CHUNK_SIZE = 1000;
export const STEP_LABEL = "Comparing with your journal";

export type JournalLookup = Pick<
	JournalTransaction,
	"findRecords" | "findAttachments" | "listLiveBags" | "listStoredShots" | "readValue"
>;

export interface PlanContext {
	batch: ImportBatch;
	lookup: JournalLookup;
	progress: ProgressTracker;
}

export type BatchRecords = ImportBatch["records"];
export type BatchRecord = BatchRecords[TableName][number];
export type SheetShot = BatchRecords["shots"][number];

/** By `formatRecordKey`. A record that an undo removed has no entry, like one that was never imported. */
export type StoredStates = Map<string, "live" | "deleted">;

/** A user's delete has the current time as `updated_at`. An undo keeps an import's: see `buildImportVersion`. */
export function isUndone({ deleted_at, updated_at }: RecordVersion): boolean {
	return deleted_at !== null && isImportTimestamp(updated_at);
}

export async function findStoredStates(keys: RecordKey[], lookup: JournalLookup, progress: ProgressTracker) {
	const states: StoredStates = new Map();
	const distinctKeys = [...indexByRecordKey(keys).values()];
	await progress.processChunks(STEP_LABEL, distinctKeys, LOOKUP_CHUNK_SIZE, async (chunk) => {
		for (const record of await lookup.findRecords(chunk)) {
			if (!isUndone(record))
				states.set(formatRecordKey(record), record.deleted_at === null ? "live" : "deleted");
		}
	});
	return states;
}
