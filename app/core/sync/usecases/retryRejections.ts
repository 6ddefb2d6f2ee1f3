import { selectJournalScope } from "@/app/core/account/account.selector";
import { NO_FAILURES } from "@/app/core/attachments/attachment.model";
import { markMissingFilesDue } from "@/app/core/attachments/missingFileRetries";
import { recordsChanged } from "@/app/core/journal/journal.events";
import type { AppThunk } from "@/app/store/types";
import { TABLE_NAMES } from "@/contract/records";

import type { SyncTransaction } from "../syncStore.gateway";
import { syncNow } from "./syncNow";

async function markRejectionsPending(transaction: SyncTransaction): Promise<void> {
	const { rejectedCount } = await transaction.readSyncCounts();
	const keys = (await transaction.listUnsyncedKeys()).filter(({ syncStatus }) => syncStatus === "error");
	const records = await transaction.findRecords(keys);
	await transaction.putRecords(
		records.map((record) => ({ ...record, syncStatus: "pending", rejectionReason: null })),
	);
	const attachments = await transaction.listRejectedAttachments(rejectedCount);
	await transaction.putAttachments(
		attachments.map((attachment) => ({ ...attachment, ...NO_FAILURES, syncStatus: "pending" })),
	);
	await markMissingFilesDue(transaction);
}

/** Sends every rejected record and attachment again unchanged, as when a full team has space again. */
export function retryRejections(): AppThunk<Promise<void>> {
	return async (dispatch, getState, { syncStore }) => {
		await syncStore.runTransaction(selectJournalScope(getState()), markRejectionsPending);
		dispatch(recordsChanged({ tables: TABLE_NAMES, origin: "user" }));
		await dispatch(syncNow());
	};
}
