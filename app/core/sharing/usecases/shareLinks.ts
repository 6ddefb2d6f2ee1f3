import { selectJournalScope } from "@/app/core/account/account.selector";
import { sendRequest } from "@/app/core/account/usecases/sendRequest";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { syncNow } from "@/app/core/sync/usecases/syncNow";
import type { AppThunk } from "@/app/store/types";

import { linkChanged, linkLoaded } from "../sharing.reducer";

export function loadShareLink(shotId: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, { shareLinks }) => {
		const { revision } = getState().sharing;
		const url = await dispatch(sendRequest((scope) => shareLinks.findLink(scope, shotId)));
		dispatch(linkLoaded({ shotId, url, revision }));
	};
}

/** Syncs a pending shot or photo first, because the public page shows the server's copy. */
export function createShareLink(shotId: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, { shareLinks, shots }) => {
		async function isShotSynced() {
			const shot = await shots.findShot(selectJournalScope(getState()), shotId);
			if (!shot) throw new RuleViolationError("This shot has been deleted.");
			return [shot, shot.photo, shot.curve].every((part) => part === null || part.syncStatus === "synced");
		}

		if (!(await isShotSynced())) {
			// Loaded first, so that an existing link can be disabled even if the sync fails.
			await dispatch(loadShareLink(shotId));
			await dispatch(syncNow());
			if (!(await isShotSynced())) {
				throw new RuleViolationError("This shot couldn’t be synced. Review it in Settings, then share it.");
			}
		}
		const url = await dispatch(sendRequest((scope) => shareLinks.createLink(scope, shotId)));
		dispatch(linkChanged({ shotId, url }));
	};
}

export function disableShareLink(shotId: string): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { shareLinks }) => {
		await dispatch(sendRequest((scope) => shareLinks.disableLink(scope, shotId)));
		dispatch(linkChanged({ shotId, url: null }));
	};
}

export function copyShareLink(url: string): AppThunk<Promise<void>> {
	return (_dispatch, _getState, { clipboard }) => clipboard.copyText(url);
}
