import type { JournalTransaction } from "@/app/core/journal/journal.gateway";
import type { AttachmentKey } from "@/contract/attachments";
import { formatRecordKey, type RecordKey, type TableName } from "@/contract/records";
import { isUndone } from "@/contract/versions";

import type { SourceFile } from "../files/sourceFile";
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
	findStoredStates: ReturnType<typeof createStateFinder>;
	progress: ProgressTracker;
}

export type BatchRecords = ImportBatch["records"];
export type BatchRecord = BatchRecords[TableName][number];
export type BatchAttachment = AttachmentKey & { file: SourceFile };
export type SheetShot = BatchRecords["shots"][number];

/** By `formatRecordKey`. A record that an undo removed has no entry, like one that was never imported. */
export type StoredStates = Map<string, "live" | "deleted">;

/** The returned function reads each key once. It resolves to the states of all the keys that it has been given. */
export function createStateFinder(lookup: JournalLookup, progress: ProgressTracker) {
	const states: StoredStates = new Map();
	const readKeys = new Set<string>();
	return async (keys: RecordKey[]): Promise<StoredStates> => {
		const unreadKeys = keys.filter((key) => {
			const formattedKey = formatRecordKey(key);
			const isUnread = !readKeys.has(formattedKey);
			readKeys.add(formattedKey);
			return isUnread;
		});
		await progress.processChunks(STEP_LABEL, unreadKeys, LOOKUP_CHUNK_SIZE, async (chunk) => {
			for (const record of await lookup.findRecords(chunk)) {
				if (!isUndone(record))
					states.set(formatRecordKey(record), record.deleted_at === null ? "live" : "deleted");
			}
		});
		return states;
	};
}
