import type { StoredRecord } from "@/app/core/journal/journal.model";

import type { SyncTransaction } from "../syncStore.gateway";

/** Lists the unsynced records whose reference would dangle once `record` is discarded. */
export async function listDependents(
	transaction: SyncTransaction,
	record: StoredRecord,
): Promise<StoredRecord[]> {
	return record.serverVersion === null ? transaction.listUnsyncedChildren(record) : [];
}

export function removeReference(fields: StoredRecord["fields"], id: string): StoredRecord["fields"] {
	const removeId = (value: unknown) => {
		if (Array.isArray(value)) return value.filter((item) => item !== id);
		return value === id ? null : value;
	};
	return Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, removeId(value)]));
}
