import type { ServerRecord } from "@/contract/api/sync";
import { formatAttachmentKey, listAttachmentKeys, readAttachmentState } from "@/contract/attachments";
import { formatRecordKey, indexByRecordKey } from "@/contract/records";

import { mergeServerAttachment } from "../rules/serverAttachments";
import { mergeServerRecord } from "../rules/serverRecords";
import type { SyncTransaction } from "../syncStore.gateway";

export async function storeServerAttachments(transaction: SyncTransaction, remoteRecords: ServerRecord[]) {
	const localAttachments = await transaction.findAttachments(remoteRecords.flatMap(listAttachmentKeys));
	const localByKey = new Map(localAttachments.map((local) => [formatAttachmentKey(local), local]));
	const changedAttachments = [];
	const erasedKeys = [];
	for (const record of remoteRecords) {
		for (const key of listAttachmentKeys(record)) {
			const local = localByKey.get(formatAttachmentKey(key));
			const merged = mergeServerAttachment(key, local, readAttachmentState(record.fields, key.slot));
			if (merged && merged !== local) changedAttachments.push(merged);
			if (!merged && local) erasedKeys.push(key);
		}
	}
	await transaction.putAttachments(changedAttachments);
	await transaction.eraseAttachments(erasedKeys);
}

export async function storeServerRecords(transaction: SyncTransaction, remoteRecords: ServerRecord[]) {
	if (remoteRecords.length === 0) return;
	const localByKey = indexByRecordKey(await transaction.findRecords(remoteRecords));
	await transaction.putRecords(
		remoteRecords.map((remote) => mergeServerRecord(localByKey.get(formatRecordKey(remote)), remote)),
	);
	await storeServerAttachments(transaction, remoteRecords);
}
