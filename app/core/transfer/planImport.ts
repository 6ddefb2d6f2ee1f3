import type { JournalTransaction } from "@/app/core/journal/journal.gateway";
import { type AttachmentKey, formatAttachmentKey, listAttachmentKeys } from "@/contract/attachments";
import { formatCount } from "@/contract/counts";
import {
	formatRecordKey,
	indexByRecordKey,
	type RecordContent,
	type RecordKey,
	type TableName,
} from "@/contract/records";
import { listParentKeys } from "@/contract/references";

import { countAttachments, createEmptyCounts } from "./counts";
import type { SourceFile } from "./files/sourceFile";
import type { ImportRecord, RejectedRow } from "./import.model";
import type { ImportBatch } from "./ImportBatch";
import type { ProgressTracker } from "./ProgressTracker";
import type { JournalCounts } from "./snapshot.gateway";

const LOOKUP_CHUNK_SIZE = 1000;
const SAMPLE_SHOT_COUNT = 3;
const STEP_LABEL = "Comparing with your journal";

export type JournalLookup = Pick<JournalTransaction, "findRecords" | "findAttachments">;
type StoredStates = Map<string, "live" | "deleted">;
type IsAvailable = (table: TableName, id: string) => boolean;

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

async function findStoredStates(batch: ImportBatch, lookup: JournalLookup, progress: ProgressTracker) {
	const { equipment, setups, bags, shots } = batch.records;
	const keys = indexByRecordKey<RecordKey>(batch.rejectedRows);
	await progress.processItems(STEP_LABEL, [...equipment, ...setups, ...bags, ...shots], (record) => {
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

/** The server restores a deleted record that a live one refers to, which would undo the user's delete. */
function unlinkUnavailableParents(
	record: ImportRecord<"setups"> | ImportRecord<"shots">,
	isAvailable: IsAvailable,
): RecordContent {
	const filterId = (table: TableName, id: string | null) =>
		id !== null && isAvailable(table, id) ? id : null;
	const filterEquipmentIds = (ids: string[]) => ids.filter((id) => isAvailable("equipment", id));
	if (record.table === "shots") {
		const { setup_id, equipment_ids } = record.fields;
		const links = {
			setup_id: filterId("setups", setup_id),
			equipment_ids: filterEquipmentIds(equipment_ids),
		};
		return { ...record, fields: { ...record.fields, ...links } };
	}
	const links = {
		grinder_id: filterId("equipment", record.fields.grinder_id),
		basket_id: filterId("equipment", record.fields.basket_id),
		machine_id: filterId("equipment", record.fields.machine_id),
		accessory_ids: filterEquipmentIds(record.fields.accessory_ids),
	};
	return { ...record, fields: { ...record.fields, ...links } };
}

async function selectNewRecords(batch: ImportBatch, states: StoredStates, progress: ProgressTracker) {
	const { equipment, setups, bags, shots } = batch.records;
	const parentKeysInBatch = new Set([...equipment, ...setups, ...bags].map(formatRecordKey));
	const isAvailable: IsAvailable = (table, id) => {
		const key = formatRecordKey({ table, id });
		return states.has(key) ? states.get(key) === "live" : parentKeysInBatch.has(key);
	};
	const referencedKeys = new Set<string>();
	const newRecords: RecordContent[] = [];
	const orphanedRows: RejectedRow[] = [];
	let hasUnlinkedRecords = false;

	// Children first, so that `referencedKeys` is complete when an implied parent is reached.
	await progress.processItems(STEP_LABEL, [...shots, ...bags, ...setups, ...equipment], (record) => {
		const key = formatRecordKey(record);
		if (states.has(key) || (record.isImplied && !referencedKeys.has(key))) return;
		if (record.table === "shots" && !isAvailable("bags", record.fields.bag_id)) {
			const isBagDeleted = states.has(formatRecordKey({ table: "bags", id: record.fields.bag_id }));
			const reason = isBagDeleted ? "Its bag was deleted from your journal" : "Its bag can’t be imported";
			orphanedRows.push({ ...record, reason });
			return;
		}
		const parentKeys = listParentKeys(record);
		for (const parentKey of parentKeys) referencedKeys.add(formatRecordKey(parentKey));
		const needsUnlinking =
			(record.table === "shots" || record.table === "setups") &&
			parentKeys.some(({ table, id }) => !isAvailable(table, id));
		hasUnlinkedRecords ||= needsUnlinking;
		newRecords.push(needsUnlinking ? unlinkUnavailableParents(record, isAvailable) : record);
	});
	return { newRecords, orphanedRows, hasUnlinkedRecords };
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
			"Equipment and setups that you deleted, or that can’t be imported, are left off new shots.",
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
