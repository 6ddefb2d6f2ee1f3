import { formatRecordKey, getRecordNoun } from "@/contract/records";
import { listParentKeys, type ParentKey, unlinkParents } from "@/contract/references";

import type { RejectedRow } from "../import.model";
import type { ProgressTracker } from "../ProgressTracker";
import { type BatchRecord, STEP_LABEL, type StoredStates } from "./plan.model";

// In this module, `records` lists parents before their children.

/** Lists the deleted records to offer. An implied one is listed only if a new record requires it. */
export function listDeletedRecords(records: BatchRecord[], states: StoredStates): BatchRecord[] {
	const deletedRecords = records.filter((record) => states.get(formatRecordKey(record)) === "deleted");
	if (deletedRecords.length === 0) return [];
	const requiredKeys = new Set(
		records
			.filter((record) => !states.has(formatRecordKey(record)))
			.flatMap(listParentKeys)
			.filter(({ reference }) => reference.isRequired)
			.map(formatRecordKey),
	);
	return deletedRecords.filter((record) => !record.isImplied || requiredKeys.has(formatRecordKey(record)));
}

/** Returns the keys of the deleted records among `chosenKeys`, and of the deleted records that they refer to. */
export function listRestoredKeys(records: BatchRecord[], states: StoredStates, chosenKeys: string[]) {
	const neededKeys = new Set(chosenKeys);
	const restoredKeys = new Set<string>();
	for (const record of [...records].reverse()) {
		const key = formatRecordKey(record);
		if (!neededKeys.has(key) || states.get(key) !== "deleted") continue;
		restoredKeys.add(key);
		for (const parentKey of listParentKeys(record)) neededKeys.add(formatRecordKey(parentKey));
	}
	return restoredKeys;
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
async function resolveReferences(records: BatchRecord[], states: StoredStates, progress: ProgressTracker) {
	const availability = new Map([...states].map(([key, state]) => [key, state === "live"]));
	const candidates: { record: BatchRecord; lostParents: ParentKey[] }[] = [];
	const orphanedRows: RejectedRow[] = [];
	await progress.processItems(STEP_LABEL, records, (record) => {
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
			candidates.push({ record: unlinkParents(record, lostParents), lostParents });
		}
	});
	return { candidates, orphanedRows };
}

export async function selectNewRecords(
	records: BatchRecord[],
	states: StoredStates,
	progress: ProgressTracker,
) {
	const { candidates, orphanedRows } = await resolveReferences(records, states, progress);
	const referencedKeys = new Set<string>();
	const newRecords: BatchRecord[] = [];
	const unlinkedParents: ParentKey[] = [];

	// Children first, so that `referencedKeys` is complete when an implied parent is reached.
	await progress.processItems(STEP_LABEL, candidates.reverse(), ({ record, lostParents }) => {
		if (record.isImplied && !referencedKeys.has(formatRecordKey(record))) return;
		for (const parentKey of listParentKeys(record)) referencedKeys.add(formatRecordKey(parentKey));
		unlinkedParents.push(...lostParents);
		newRecords.push(record);
	});
	return { newRecords: newRecords.reverse(), orphanedRows, unlinkedParents };
}
