import { selectJournalScope } from "@/app/core/account/account.selector";
import type { Gateways } from "@/app/store/gateways";
import type { AppThunk } from "@/app/store/types";

import { recordsChanged } from "../journal.events";
import type { JournalTransaction } from "../journal.gateway";
import type { JournalScope } from "../journal.model";
import { JournalWriter } from "../JournalWriter";

export async function createJournalWriter(
	transaction: JournalTransaction,
	scope: JournalScope,
	{ clock, ids }: Pick<Gateways, "clock" | "ids">,
): Promise<JournalWriter> {
	const { clockOffsetMs } = await transaction.readSyncState();
	return new JournalWriter(transaction, clock.getTime() + clockOffsetMs, ids, scope.accountId);
}

/** Runs a user's writes in one transaction. The promise resolves once they are on disk. */
export function writeJournal(write: (writer: JournalWriter) => Promise<void>): AppThunk<Promise<void>> {
	return async (dispatch, getState, { journal, clock, ids }) => {
		const scope = selectJournalScope(getState());
		const tables = await journal.runTransaction(scope, async (transaction) => {
			const writer = await createJournalWriter(transaction, scope, { clock, ids });
			await write(writer);
			return [...writer.changedTables];
		});
		if (tables.length > 0) dispatch(recordsChanged({ tables, origin: "user" }));
	};
}
