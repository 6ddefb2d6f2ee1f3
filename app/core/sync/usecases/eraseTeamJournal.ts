import { selectJournalScope } from "@/app/core/account/account.selector";
import { recordsChanged } from "@/app/core/journal/journal.events";
import { deleteUnusedAttachmentFiles } from "@/app/core/attachments/usecases/deleteUnusedAttachmentFiles";
import type { AppThunk } from "@/app/store/types";
import { TABLE_NAMES } from "@/contract/records";

/** Erases the device's copy of the journal of `teamId`, unsynced work included. */
export function eraseTeamJournal(teamId: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, { syncQueues, syncStore }) => {
		const scope = { ...selectJournalScope(getState()), teamId };
		// Between two syncs, so that a response in flight cannot write rows back.
		await syncQueues
			.getQueue("records", scope)
			.runExclusively(() => syncStore.runTransaction(scope, (transaction) => transaction.eraseTeam()));
		dispatch(recordsChanged({ tables: TABLE_NAMES, origin: "sync" }));
		await dispatch(deleteUnusedAttachmentFiles());
	};
}
