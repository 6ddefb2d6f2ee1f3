import { selectJournalScope } from "@/app/core/account/account.selector";
import { queryApi } from "@/app/store/queryApi";
import type { AppThunk } from "@/app/store/types";

import { getShotDraftKey, hasUnsavedChanges, type ShotDraft } from "../shotDraft";
import { deleteDraftFiles } from "./deleteDraftFiles";

/** Writes `draft` to disk, or deletes it once it has no unsaved changes. */
export function storeShotDraft(draft: ShotDraft): AppThunk<Promise<void>> {
	return async (_dispatch, getState, { keyValues, clock }) => {
		const scope = selectJournalScope(getState());
		const key = getShotDraftKey(draft.shotId);
		if (!hasUnsavedChanges(draft)) return keyValues.deleteValue(scope, key);
		return keyValues.writeValue(scope, key, { ...draft, updatedAt: new Date(clock.getTime()).toISOString() });
	};
}

export function discardShotDraft({ shotId, values }: ShotDraft): AppThunk<Promise<void>> {
	return async (dispatch, getState, { keyValues }) => {
		await keyValues.deleteValue(selectJournalScope(getState()), getShotDraftKey(shotId));
		dispatch(refreshShotDrafts());
		await dispatch(deleteDraftFiles(values));
	};
}

export function refreshShotDrafts() {
	return queryApi.util.invalidateTags(["shotDrafts"]);
}
