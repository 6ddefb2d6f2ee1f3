import { selectJournalScope } from "@/app/core/account/account.selector";
import { sendRequest } from "@/app/core/account/usecases/sendRequest";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { syncNow } from "@/app/core/sync/usecases/syncNow";
import type { AppThunk } from "@/app/store/types";
import { getRecordNoun } from "@/contract/records";
import { listParentKeys } from "@/contract/references";

import { linkChanged, linkLoaded } from "../sharing.reducer";

export function loadShareLink(shotId: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, { shareLinks }) => {
		const { revision } = getState().sharing;
		const url = await dispatch(sendRequest((scope) => shareLinks.findLink(scope, shotId)));
		dispatch(linkLoaded({ shotId, url, revision }));
	};
}

function describeRejection(subject: string): string {
	return `${subject} couldn’t be synced. Review it in Settings, then share the shot.`;
}

/** Resolves to the reason why the server lacks the shot, its photo or its curve, or to null if all are synced. */
function findUnsyncedReason(shotId: string): AppThunk<Promise<string | null>> {
	return async (_dispatch, getState, { journal, shots }) => {
		const scope = selectJournalScope(getState());
		const shot = await shots.findShot(scope, shotId);
		if (!shot) throw new RuleViolationError("This shot has been deleted.");
		const statuses = [shot, shot.photo, shot.curve].map((part) => part?.syncStatus);
		if (statuses.includes("error")) return describeRejection("This shot");
		if (shot.syncStatus === "pending") {
			const parentKeys = listParentKeys({ table: "shots", fields: shot });
			const parents = await journal.runTransaction(scope, (transaction) =>
				transaction.findRecords(parentKeys),
			);
			const rejectedParent = parents.find(({ syncStatus }) => syncStatus === "error");
			if (rejectedParent) return describeRejection(`This shot’s ${getRecordNoun(rejectedParent.table)}`);
		}
		return statuses.includes("pending") ? "This shot is still syncing. Try again when it has synced." : null;
	};
}

/** Syncs a pending shot or photo first, because the public page shows the server's copy. */
export function createShareLink(shotId: string): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { shareLinks }) => {
		if (await dispatch(findUnsyncedReason(shotId))) {
			// Loaded first, so that an existing link can be disabled even if the sync fails.
			await dispatch(loadShareLink(shotId));
			await dispatch(syncNow());
			const unsyncedReason = await dispatch(findUnsyncedReason(shotId));
			if (unsyncedReason) throw new RuleViolationError(unsyncedReason);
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
