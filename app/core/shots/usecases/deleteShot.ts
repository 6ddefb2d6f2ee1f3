import { selectJournalScope } from "@/app/core/account/account.selector";
import { deleteRecord } from "@/app/core/journal/usecases/deleteRecord";
import type { AppThunk } from "@/app/store/types";

import { readShotDraft } from "../shotDraft";
import { discardShotDraft } from "./storeShotDraft";

/** Deletes the shot and any unfinished edit of it. */
export function deleteShot(shotId: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, gateways) => {
		const draft = await readShotDraft(gateways, selectJournalScope(getState()), shotId);
		if (draft) await dispatch(discardShotDraft(draft));
		await dispatch(deleteRecord({ table: "shots", id: shotId }));
	};
}
