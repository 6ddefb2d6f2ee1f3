import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useConfirmation } from "@/app/adapters/primary/react/hooks/useConfirmation";
import { countLocalWork } from "@/app/core/team/usecases/localWork";

import { describeLocalWork } from "../teamLabels";

/** A confirmation of `action` that describes the local work of `teamId`, or of all the account's workspaces. */
export function useLocalWorkConfirmation(action: () => Promise<void>, teamId?: string) {
	const dispatch = useAppDispatch();
	const { target, requestConfirmation, sheetProps } = useConfirmation<{ localWork: string | null }>(action);

	async function openSheet() {
		// A count that cannot be read must not be presented as zero.
		const localWork = await dispatch(countLocalWork(teamId)).then(
			describeLocalWork,
			() => "any changes waiting to sync",
		);
		requestConfirmation({ localWork });
	}

	return { localWork: target?.localWork ?? null, openSheet, sheetProps };
}
