import type { JournalTransaction } from "@/app/core/journal/journal.gateway";
import { type AttachmentKey, formatAttachmentKey, listAttachmentKeys } from "@/contract/attachments";
import { formatCount } from "@/contract/counts";
import {
	formatRecordKey,
	getRecordNoun,
	indexByRecordKey,
	type RecordContent,
	type RecordKey,
	TABLE_NAMES,
	type TableName,
} from "@/contract/records";
import { listParentKeys, unlinkParents } from "@/contract/references";

import { countAttachments, createEmptyCounts } from "./counts";
import type { SourceFile } from "./files/sourceFile";
import type { RejectedRow } from "./import.model";
import type { ImportBatch } from "./ImportBatch";
import type { ProgressTracker } from "./ProgressTracker";
import type { JournalCounts } from "./snapshot.gateway";

const LOOKUP_CHUNK_SIZE = 1000;
const SAMPLE_SHOT_COUNT = 3;
const STEP_LABEL = "Comparing with your journal";

export type JournalLookup = Pick<JournalTransaction, "findRecords" | "findAttachments">;
type StoredStates = Map<string, "live" | "deleted">;
type BatchRecord = ImportBatch["records"][TableName][number];

/** What importing a batch changes in one journal. */
export interface ImportPlan {
	newRecords: RecordContent[];
	newAttachments: (AttachmentKey & { file: SourceFile })[];
	newCounts: JournalCounts;
	sampleShots: RecordContent<"shots">[];
	/** The batch's shots that the journal has, or had until the user deleted them. */
	existingShotCount: number;
	rejectedRows: RejectedRow[];
	notices: string[];
}

function listParentsFirst(batch: ImportBatch) {
	return TABLE_NAMES.flatMap((table): BatchRecord[] => batch.records[table]);
}

async function findStoredStates(batch: ImportBatch, lookup: JournalLookup, progress: ProgressTracker) {
	const keys = indexByRecordKey<RecordKey>(batch.rejectedRows);
	await progress.processItems(STEP_LABEL, listParentsFirst(batch), (record) => {
		for (const key of [record, ...listParentKeys(record)]) keys.set(formatRecordKey(key), key);
	});

	const states: StoredStates = new Map();
	await progress.processChunks(STEP_LABEL, [...keys.values()], LOOKUP_CHUNK_SIZE, async (chunk) => {
		for (const record of await lookup.findRecords(chunk)) {
			states.set(formatRecordKey(record), record.deleted_at === null ? "live" : "deleted");
		}
	});
	return states;
}

/** The key, as a shot, of the brew that `record` deducts. Null unless it is a use with no other effect. */
function findLeftOutBrewKey({ table, fields }: BatchRecord): string | null {
	if (table !== "coffee_uses" || fields.shot_id === null || fields.offset_g > 0) return null;
	return formatRecordKey({ table: "shots", id: fields.shot_id });
}

/**
 * Leaves out a record whose required parent is deleted or absent, and unlinks any other such parent. The server
 * would otherwise restore a deleted record that is in use, which would undo the user's delete.
 */
async function resolveReferences(batch: ImportBatch, states: StoredStates, progress: ProgressTracker) {
	const availability = new Map([...states].map(([key, state]) => [key, state === "live"]));
	const candidates: { record: BatchRecord; isUnlinked: boolean }[] = [];
	const orphanedRows: RejectedRow[] = [];
	await progress.processItems(STEP_LABEL, listParentsFirst(batch), (record) => {
		const key = formatRecordKey(record);
		const lostParents = listParentKeys(record).filter((parent) => !availability.get(formatRecordKey(parent)));
		if (states.has(key)) {
			// A stored record that cascades from a deleted parent counts as deleted.
			if (lostParents.some(({ reference }) => reference.onDelete === "cascade")) availability.set(key, false);
			return;
		}
		const requiredParent = lostParents.find(({ reference }) => reference.isRequired);
		const brewKey = findLeftOutBrewKey(record);
		// The brew's own row reports a lost bag, and a stored shot already deducts its dose.
		if (brewKey && (requiredParent || states.has(brewKey))) return;
		if (requiredParent) {
			const isDeleted = states.has(formatRecordKey(requiredParent));
			const cause = isDeleted ? "was deleted from your journal" : "can’t be imported";
			orphanedRows.push({ ...record, reason: `Its ${getRecordNoun(requiredParent.table)} ${cause}` });
		} else {
			availability.set(key, true);
			candidates.push({ record: unlinkParents(record, lostParents), isUnlinked: lostParents.length > 0 });
		}
	});
	return { candidates, orphanedRows };
}

async function selectNewRecords(batch: ImportBatch, states: StoredStates, progress: ProgressTracker) {
	const { candidates, orphanedRows } = await resolveReferences(batch, states, progress);
	const referencedKeys = new Set<string>();
	const newRecords: RecordContent[] = [];
	let hasUnlinkedRecords = false;

	// Children first, so that `referencedKeys` is complete when an implied parent is reached.
	await progress.processItems(STEP_LABEL, candidates.reverse(), ({ record, isUnlinked }) => {
		if (record.isImplied && !referencedKeys.has(formatRecordKey(record))) return;
		for (const parentKey of listParentKeys(record)) referencedKeys.add(formatRecordKey(parentKey));
		hasUnlinkedRecords ||= isUnlinked;
		newRecords.push(record);
	});
	return { newRecords: newRecords.reverse(), orphanedRows, hasUnlinkedRecords };
}

async function selectNewAttachments(
	batch: ImportBatch,
	liveKeys: RecordKey[],
	lookup: JournalLookup,
	progress: ProgressTracker,
): Promise<ImportPlan["newAttachments"]> {
	const attachments = liveKeys.flatMap(listAttachmentKeys).flatMap((key) => {
		const file = batch.attachmentFiles.get(formatAttachmentKey(key));
		return file ? [{ ...key, file }] : [];
	});
	// A stored row also records a removal, so an attachment that the user removed stays removed.
	const storedKeys = new Set<string>();
	await progress.processChunks(STEP_LABEL, attachments, LOOKUP_CHUNK_SIZE, async (chunk) => {
		for (const stored of await lookup.findAttachments(chunk)) storedKeys.add(formatAttachmentKey(stored));
	});
	return attachments.filter((attachment) => !storedKeys.has(formatAttachmentKey(attachment)));
}

/** An id that the journal already stores, even as a tombstone, is never written again. */
export async function planImport(
	batch: ImportBatch,
	lookup: JournalLookup,
	progress: ProgressTracker,
): Promise<ImportPlan> {
	const states = await findStoredStates(batch, lookup, progress);
	const { newRecords, orphanedRows, hasUnlinkedRecords } = await selectNewRecords(batch, states, progress);

	const shotKeys = [...batch.records.shots, ...batch.rejectedRows].filter((key) => key.table === "shots");
	const liveShots = shotKeys.filter((key) => states.get(formatRecordKey(key)) === "live");
	const deletedShotCount = shotKeys.filter((key) => states.get(formatRecordKey(key)) === "deleted").length;
	const newShots = newRecords.filter((record) => record.table === "shots");
	const batchKeys = [...Object.values(batch.records).flat(), ...batch.rejectedRows];
	const liveKeys = batchKeys.filter((key) => states.get(formatRecordKey(key)) === "live");
	const newAttachments = await selectNewAttachments(batch, [...newRecords, ...liveKeys], lookup, progress);

	const newCounts = { ...createEmptyCounts(), ...countAttachments(newAttachments) };
	for (const { table } of newRecords) newCounts[table] += 1;

	const notices = [...batch.notices];
	if (deletedShotCount > 0) {
		notices.unshift(`${formatCount(deletedShotCount, "shot")} that you deleted won’t be brought back.`);
	}
	if (hasUnlinkedRecords) {
		notices.unshift(
			"Setups, equipment and anything else that you deleted, or that can’t be imported, are left off new shots.",
		);
	}

	return {
		newRecords,
		newAttachments,
		newCounts,
		sampleShots: newShots.slice(0, SAMPLE_SHOT_COUNT),
		existingShotCount: liveShots.length + deletedShotCount,
		rejectedRows: [...orphanedRows, ...batch.rejectedRows.filter((key) => !states.has(formatRecordKey(key)))],
		notices,
	};
}
