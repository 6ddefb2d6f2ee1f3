import { selectJournalScope } from "@/app/core/account/account.selector";
import type { Shot } from "@/app/core/shots/shots.gateway";
import type { AppThunk } from "@/app/store/types";

/** Lists the live shots of `teamId` that are pending or rejected, oldest first. */
export function listUnsyncedShots(teamId: string): AppThunk<Promise<Shot[]>> {
	return async (_dispatch, getState, { shots, syncStore }) => {
		const scope = { ...selectJournalScope(getState()), teamId };
		const keys = await syncStore.runTransaction(scope, (transaction) => transaction.listUnsyncedKeys());
		const shotKeys = keys.filter(({ table }) => table === "shots");
		const foundShots = await Promise.all(shotKeys.map(({ id }) => shots.findShot(scope, id)));
		return foundShots.filter((shot) => shot !== null);
	};
}
