import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { AppThunk } from "@/app/store/types";

import { sessionOpened } from "../account.reducer";
import { selectIsAccountDeleted, selectIsSessionExpired, selectJournalScope } from "../account.selector";
import { eraseAccountFiles } from "./signOut";

/** Asks the server whether the expired session's account was deleted. Never rejects. */
export function detectAccountDeletion(): AppThunk<Promise<void>> {
	return async (dispatch, getState, { session }) => {
		if (!selectIsSessionExpired(getState()) || selectIsAccountDeleted(getState())) return;
		const { accountId } = selectJournalScope(getState());
		try {
			if (await session.isAccountDeleted(accountId)) {
				dispatch(sessionOpened(await session.markAccountDeleted(accountId)));
			}
		} catch (error) {
			dispatch(logFailure("account status", error));
		}
	};
}

/** Nobody can sign in to a deleted account, so its files could otherwise be neither opened nor erased. */
export function eraseDeletedSuspendedAccounts(): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { session }) => {
		for (const accountId of await session.listSuspendedAccountIds()) {
			if (!(await session.isAccountDeleted(accountId))) continue;
			await dispatch(eraseAccountFiles(accountId));
			await session.removeSuspendedAccount(accountId);
		}
	};
}
