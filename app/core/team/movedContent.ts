import type { StoredAttachment } from "@/app/core/attachments/attachment.model";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import type { SyncTransaction } from "@/app/core/sync/syncStore.gateway";
import { listAttachmentKeys } from "@/contract/attachments";
import { formatRecordKey, indexByRecordKey, type RecordKey, TABLE_NAMES } from "@/contract/records";
import { listParentKeys, unlinkParents } from "@/contract/references";
import { isPurged } from "@/contract/versions";

export interface MovedContent {
	/** Parents come before the records that refer to them. */
	records: StoredRecord[];
	/** Only those whose file is on the device. */
	attachments: StoredAttachment[];
}

/** Lists the live records and the files whose latest version is only on this device. */
export async function listUnsentKeys(transaction: SyncTransaction) {
	const unsyncedKeys = await transaction.listUnsyncedKeys();
	return {
		recordKeys: unsyncedKeys.filter(({ deleted_at }) => deleted_at === null),
		attachmentKeys: await transaction.listUnsentFiles(),
	};
}

/** Finds `keys` and every record that they refer to, directly or not. A deleted parent counts until it is purged. */
async function findWithAncestors(transaction: SyncTransaction, keys: RecordKey[]) {
	const recordsByKey = new Map<string, StoredRecord>();
	let nextKeys = keys;
	while (nextKeys.length > 0) {
		const storedRecords = await transaction.findRecords([...indexByRecordKey(nextKeys).values()]);
		const records = storedRecords.filter((record) => !isPurged(record));
		for (const record of records) recordsByKey.set(formatRecordKey(record), record);
		nextKeys = records.flatMap(listParentKeys).filter((key) => !recordsByKey.has(formatRecordKey(key)));
	}
	return recordsByKey;
}

/** Reads a workspace's unsent work and `extraKeys`, with all that they need in another workspace. */
export async function readMovedContent(
	transaction: SyncTransaction,
	extraKeys: RecordKey[],
): Promise<MovedContent> {
	const { recordKeys, attachmentKeys } = await listUnsentKeys(transaction);
	const recordsByKey = await findWithAncestors(transaction, [...recordKeys, ...attachmentKeys, ...extraKeys]);

	function unlinkMissingParents(record: StoredRecord): StoredRecord {
		const missingParents = listParentKeys(record).filter(
			(key) => !key.reference.isRequired && !recordsByKey.has(formatRecordKey(key)),
		);
		return unlinkParents(record, missingParents);
	}

	const records = [...recordsByKey.values()]
		.map(unlinkMissingParents)
		.sort((first, second) => TABLE_NAMES.indexOf(first.table) - TABLE_NAMES.indexOf(second.table));
	const attachments = await transaction.findAttachments(records.flatMap(listAttachmentKeys));
	return { records, attachments: attachments.filter(({ fileName }) => fileName !== null) };
}
