import { selectJournalScope } from "@/app/core/account/account.selector";
import { deleteDraftPhoto, recoverDraftPhoto } from "@/app/core/photos/usecases/draftPhoto";
import type { AppThunk } from "@/app/store/types";

import { BAG_DRAFT_KEY, type BagDraft, readBagDraft } from "../bagDraft";

export function storeBagDraft(draft: BagDraft): AppThunk<Promise<void>> {
	return async (_dispatch, getState, { keyValues }) => {
		const { accountId } = selectJournalScope(getState());
		await keyValues.writeValue({ accountId }, BAG_DRAFT_KEY, draft);
	};
}

/** Resolves to the input of a form that was open when the app was killed, with the photo that was being picked. */
export function recoverBagDraft(formId: string): AppThunk<Promise<BagDraft["changes"] | null>> {
	return async (dispatch, getState, { keyValues }) => {
		const draft = await readBagDraft(keyValues, selectJournalScope(getState()).accountId);
		if (draft?.formId !== formId) return null;
		const draftPhotoFileName = draft.isPickingPhoto ? await dispatch(recoverDraftPhoto()) : null;
		if (draftPhotoFileName === null) return draft.changes;
		const changes = { ...draft.changes, draftPhotoFileName };
		await dispatch(storeBagDraft({ formId, changes, isPickingPhoto: false }));
		return changes;
	};
}

export function deleteBagDraft(formId: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, { keyValues }) => {
		const { accountId } = selectJournalScope(getState());
		const draft = await readBagDraft(keyValues, accountId);
		if (draft?.formId !== formId) return;
		await keyValues.deleteValue({ accountId }, BAG_DRAFT_KEY);
		await dispatch(deleteDraftPhoto(draft.changes.draftPhotoFileName ?? null));
	};
}
