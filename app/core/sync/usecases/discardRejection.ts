import { selectJournalScope } from "@/app/core/account/account.selector";
import { recordsChanged } from "@/app/core/journal/journal.events";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import { pickVersion } from "@/app/core/journal/recordVersions";
import type { AppThunk } from "@/app/store/types";
import { type AttachmentKey, listAttachmentKeys } from "@/contract/attachments";
import { type RecordKey, TABLE_NAMES } from "@/contract/records";

import { storeServerAttachments } from "../engine/storeServerRecords";
import { findDiscardEffects } from "../review/dependents";
import type { SyncTransaction } from "../syncStore.gateway";

/** Returns each record to the server's version, or erases it if the server has none. */
async function revertRecords(transaction: SyncTransaction, records: StoredRecord[]): Promise<void> {
	const revertedRecords = records.flatMap(({ serverVersion, ...record }): StoredRecord[] => {
		if (serverVersion === null) return [];
		// Pending with its original timestamp, in case a restored server has lost that version.
		const syncState = {
			syncStatus: "pending",
			rejectionReason: null,
			baseUpdatedAt: serverVersion.updated_at,
		} as const;
		return [{ ...record, ...pickVersion(serverVersion), ...syncState, serverVersion }];
	});
	const newRecords = records.filter(({ serverVersion }) => serverVersion === null);
	await transaction.putRecords(revertedRecords);
	await transaction.eraseRecords(newRecords);
	await transaction.eraseAttachments(newRecords.flatMap(listAttachmentKeys));
}

function runDiscard(discard: (transaction: SyncTransaction) => Promise<void>): AppThunk<Promise<void>> {
	return async (dispatch, getState, { syncStore }) => {
		await syncStore.runTransaction(selectJournalScope(getState()), discard);
		dispatch(recordsChanged({ tables: TABLE_NAMES, origin: "user" }));
	};
}

export function discardRejectedRecord(key: RecordKey) {
	return runDiscard(async (transaction) => {
		const [record] = await transaction.findRecords([key]);
		if (record?.syncStatus !== "error") return;
		const { dependents, unlinkedRecords } = await findDiscardEffects(transaction, record);
		await revertRecords(transaction, [record, ...dependents]);
		await transaction.putRecords(unlinkedRecords);
	});
}

export function discardRejectedAttachment(key: AttachmentKey) {
	return runDiscard(async (transaction) => {
		const [attachment] = await transaction.findAttachments([key]);
		if (attachment?.syncStatus !== "error") return;
		await transaction.eraseAttachments([key]);
		await storeServerAttachments(transaction, await transaction.findRecords([key]));
	});
}
