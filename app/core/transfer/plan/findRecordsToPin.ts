import type { StoredRecord } from "@/app/core/journal/journal.model";
import { formatRecordKey, indexByRecordKey, type RecordKey } from "@/contract/records";
import { listParentKeys } from "@/contract/references";
import { isUndoableTimestamp } from "@/contract/versions";

import { listPastImports, listWrittenVersions } from "../importHistory";
import type { ProgressTracker } from "../ProgressTracker";
import { type JournalLookup, LOOKUP_CHUNK_SIZE, STEP_LABEL } from "./plan.model";

/** Finds those of `keys`, and of the records that they refer to, that an undo on another device could remove. */
export async function findRecordsToPin(
	keys: RecordKey[],
	lookup: JournalLookup,
	progress: ProgressTracker,
): Promise<StoredRecord[]> {
	if (keys.length === 0) return [];
	const ownKeys = new Set<string>();
	await progress.processItems(STEP_LABEL, await listPastImports(lookup), async ({ id }) => {
		for (const version of await listWrittenVersions(lookup, id)) {
			if (!version.slot) ownKeys.add(formatRecordKey(version));
		}
	});

	const recordsByKey = new Map<string, StoredRecord>();
	async function addRecords(recordKeys: RecordKey[]) {
		const otherKeys = recordKeys.filter((key) => !ownKeys.has(formatRecordKey(key)));
		await progress.processChunks(STEP_LABEL, otherKeys, LOOKUP_CHUNK_SIZE, async (chunk) => {
			for (const record of await lookup.findRecords(chunk)) {
				if (record.deleted_at === null && isUndoableTimestamp(record.updated_at))
					recordsByKey.set(formatRecordKey(record), record);
			}
		});
	}
	await addRecords(keys);
	await addRecords([...indexByRecordKey([...recordsByKey.values()].flatMap(listParentKeys)).values()]);
	return [...recordsByKey.values()];
}
