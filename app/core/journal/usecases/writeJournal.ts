import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";

import { recordsChanged } from "../journal.events";
import { JournalWriter } from "../JournalWriter";

/** Runs a user's writes in one transaction. The promise resolves once they are on disk. */
export function writeJournal(write: (writer: JournalWriter) => Promise<void>): AppThunk<Promise<void>> {
	return async (dispatch, getState, { journal, clock, ids }) => {
		const scope = selectJournalScope(getState());
		const tables = await journal.runTransaction(scope, async (transaction) => {
			const { clockOffsetMs } = await transaction.readSyncState();
			const writer = new JournalWriter(transaction, clock.getTime() + clockOffsetMs, ids, scope.accountId);
			await write(writer);
			return [...writer.changedTables];
		});
		if (tables.length > 0) dispatch(recordsChanged({ tables, origin: "user" }));
	};
}
