import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useConfirmation } from "@/app/adapters/primary/react/hooks/useConfirmation";
import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import type { RemovedTeam } from "@/app/core/team/team.model";
import { teamQueries } from "@/app/core/team/team.queries";
import { eraseRemovedWorkspace } from "@/app/core/team/usecases/eraseRemovedWorkspace";
import { moveLocalWork } from "@/app/core/team/usecases/moveLocalWork";

import { describeMovableWork } from "../teamLabels";
import { useTeamRefresh } from "./useTeamRefresh";

/** Reports through toasts, because either choice unmounts the notice. */
export function useRemovalNotice({ id, name }: RemovedTeam) {
	const dispatch = useAppDispatch();
	const runWithToast = useToastAction();
	// A new invitation lets the user rejoin with the workspace intact.
	useTeamRefresh();
	const workQuery = teamQueries.useCountMovableWorkQuery(id);

	return {
		workQuery,
		workText: workQuery.data ? describeMovableWork(workQuery.data) : "",
		moving: useAsyncAction(async () => {
			await runWithToast(
				moveLocalWork(id),
				"Moved to your workspace",
				"That couldn’t be moved. Nothing has been erased.",
			);
		}),
		erasing: useAsyncAction(async () => {
			await runWithToast(eraseRemovedWorkspace(id), `“${name}” has been erased from this phone`);
		}),
		confirmation: useConfirmation<string>(() => dispatch(eraseRemovedWorkspace(id))),
	};
}
