import type { StoredAttachment } from "@/app/core/attachments/attachment.model";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import { formatAttachmentKey } from "@/contract/attachments";
import { formatRecordKey, indexByRecordKey, type RecordKey } from "@/contract/records";
import { listParentKeys } from "@/contract/references";
import { isUndoableTimestamp } from "@/contract/versions";

import { listPastImports, listWrittenVersions } from "../importHistory";
import { type BatchAttachment, LOOKUP_CHUNK_SIZE, type PlanContext, STEP_LABEL } from "./plan.model";

/** Returns the formatted keys of the records and attachments that this device can undo. */
async function listOwnKeys({ lookup, progress }: PlanContext): Promise<Set<string>> {
	const ownKeys = new Set<string>();
	await progress.processItems(STEP_LABEL, await listPastImports(lookup), async ({ id }) => {
		for (const { slot, ...key } of await listWrittenVersions(lookup, id))
			ownKeys.add(slot ? formatAttachmentKey({ ...key, slot }) : formatRecordKey(key));
	});
	return ownKeys;
}

async function findRecordsToPin(keys: RecordKey[], ownKeys: Set<string>, { lookup, progress }: PlanContext) {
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

/** Finds those of `keys`, their parents and `attachments` that an undo on another device could remove. */
export async function findPins(
	keys: RecordKey[],
	attachments: (BatchAttachment & { stored: StoredAttachment })[],
	context: PlanContext,
) {
	if (keys.length === 0 && attachments.length === 0) return { pinnedRecords: [], pinnedAttachments: [] };
	const ownKeys = await listOwnKeys(context);
	return {
		pinnedRecords: await findRecordsToPin(keys, ownKeys, context),
		pinnedAttachments: attachments.flatMap(({ stored, ...attachment }) =>
			isUndoableTimestamp(stored.updatedAt) && !ownKeys.has(formatAttachmentKey(stored)) ? attachment : [],
		),
	};
}
