import { describeUnsyncedWork } from "@/app/adapters/primary/react/features/team/teamLabels";
import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useConfirmation } from "@/app/adapters/primary/react/hooks/useConfirmation";
import { signOut } from "@/app/core/account/usecases/signOut";
import { countUnsyncedWork } from "@/app/core/sync/usecases/countUnsyncedWork";

export function useSignOut() {
	const dispatch = useAppDispatch();
	const { target, requestConfirmation, sheetProps } = useConfirmation<{ unsyncedWork: string | null }>(() =>
		dispatch(signOut()),
	);

	async function requestSignOut() {
		// A count that cannot be read must not be presented as zero.
		const unsyncedWork = await dispatch(countUnsyncedWork()).then(describeUnsyncedWork, () => "Any changes");
		requestConfirmation({ unsyncedWork });
	}

	return { unsyncedWork: target?.unsyncedWork ?? null, requestSignOut, sheetProps };
}
