import type { StoredRecord } from "@/app/core/journal/journal.model";
import { formatRecordKey, indexByRecordKey } from "@/contract/records";
import { isParentTable, listParentKeys, unlinkParents } from "@/contract/references";

import type { SyncTransaction } from "../syncStore.gateway";
import type { DiscardEffects } from "./review.model";

/** Finds the unsynced records whose references would dangle once `record` is discarded. */
export async function findDiscardEffects(
	transaction: SyncTransaction,
	record: StoredRecord,
): Promise<DiscardEffects> {
	const erasedKeys = new Set<string>();
	const listErasedParents = (child: StoredRecord) =>
		listParentKeys(child).filter((key) => erasedKeys.has(formatRecordKey(key)));
	const needsErasedParent = (child: StoredRecord) =>
		listErasedParents(child).some(({ reference }) => reference.isRequired);

	async function listAffectedRecords(discarded: StoredRecord): Promise<StoredRecord[]> {
		// A record that the server has goes back to that version, and is not erased.
		if (discarded.serverVersion !== null || !isParentTable(discarded.table)) return [];
		erasedKeys.add(formatRecordKey(discarded));
		const children = await transaction.listUnsyncedChildren(discarded);
		const descendants = [];
		for (const child of children.filter(needsErasedParent))
			descendants.push(await listAffectedRecords(child));
		return children.concat(descendants.flat());
	}

	const affectedRecords = [...indexByRecordKey(await listAffectedRecords(record)).values()];
	return {
		dependents: affectedRecords.filter(needsErasedParent),
		unlinkedRecords: affectedRecords
			.filter((child) => !needsErasedParent(child))
			.map((child) => unlinkParents(child, listErasedParents(child))),
	};
}
